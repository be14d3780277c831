import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSignUp, type PlayerEvent } from '@/api/events';
import { useMe } from '@/api/me';
import { useAddToCalendar } from '@/components/calendar/useAddToCalendar';
import { Button, Card, IconText, playSuccessHaptic, Row, showToast, Tag, type IconName } from '@/components/ui';
import { useErrorText } from '@/i18n/useErrorText';

import { EventSummary } from './EventSummary';

type PlayerEventCardProps = { event: PlayerEvent; onWithdraw: () => void };
type SignupRefusal = NonNullable<PlayerEvent['signupRefusal']>;

const REFUSAL_ICONS: Record<SignupRefusal, IconName> = {
  event_cancelled: 'close-circle-outline',
  event_started: 'time-outline',
  event_level_mismatch: 'speedometer-outline',
  event_full: 'people-outline',
};

function RefusalLine({ refusal }: { refusal: SignupRefusal }): ReactElement {
  const { t } = useTranslation(['events', 'player']);
  const level = useMe().data?.profile?.level;
  const text = t(`refusals.${refusal}`, { level: level && t(`player:levels.${level}`) });
  return <IconText icon={REFUSAL_ICONS[refusal]} text={text} color="textSecondary" iconColor="textSecondary" />;
}

function SignUpButton({ event }: { event: PlayerEvent }): ReactElement {
  const { t } = useTranslation('events');
  const getErrorText = useErrorText('events');
  const signUp = useSignUp();

  // The refreshed list replaces this button, so the outcome is awaited: a `mutate` callback needs a mounted component.
  async function submitSignup(): Promise<void> {
    try {
      await signUp.mutateAsync(event.id);
      playSuccessHaptic();
      showToast({ message: t('signedUpToast', { title: event.title }), tone: 'success' });
    } catch (error) {
      showToast({ message: getErrorText(error), tone: 'error' });
    }
  }

  return (
    <Button
      size="sm"
      label={t('signUp')}
      aria-label={t('actionLabel', { action: t('signUp'), title: event.title })}
      isLoading={signUp.isPending}
      onPress={submitSignup}
    />
  );
}

function SignedUpActions({ event, onWithdraw }: PlayerEventCardProps): ReactElement {
  const { t } = useTranslation('events');
  const addToCalendar = useAddToCalendar();
  const { title, start, end, club } = event;
  const location = `${club.name}, ${club.city}`;

  return (
    <Row wrap gap="xs">
      <Button
        size="sm"
        variant="secondary"
        style={styles.wrappingButton}
        icon="calendar-outline"
        label={t('addToCalendar')}
        aria-label={t('actionLabel', { action: t('addToCalendar'), title })}
        onPress={() => addToCalendar({ title, location, start, end, timeZone: club.timeZone })}
      />
      <Button
        size="sm"
        variant="dangerGhost"
        style={styles.wrappingButton}
        label={t('withdraw.action')}
        aria-label={t('actionLabel', { action: t('withdraw.action'), title })}
        onPress={onWithdraw}
      />
    </Row>
  );
}

function EventAction({ event, onWithdraw }: PlayerEventCardProps): ReactElement {
  const refusal = event.signupRefusal;
  const isClosed = refusal === 'event_cancelled' || refusal === 'event_started';
  if (event.isSignedUp && !isClosed) return <SignedUpActions event={event} onWithdraw={onWithdraw} />;
  return refusal ? <RefusalLine refusal={refusal} /> : <SignUpButton event={event} />;
}

export function PlayerEventCard({ event, onWithdraw }: PlayerEventCardProps): ReactElement {
  const { t } = useTranslation('events');
  const isAttending = event.isSignedUp && event.status !== 'cancelled';

  return (
    <Card>
      <EventSummary
        event={event}
        hasClubName
        tag={isAttending && <Tag label={t('signedUp')} tone="solid" icon="checkmark" />}
      />
      <EventAction event={event} onWithdraw={onWithdraw} />
    </Card>
  );
}

const styles = StyleSheet.create({
  wrappingButton: { flexGrow: 1 },
});
