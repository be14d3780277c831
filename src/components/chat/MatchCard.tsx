import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Invite } from '@/api/invites';
import { InviteStatusTag } from '@/components/invites/InviteStatusTag';
import { useCurrentTime } from '@/components/invites/useCurrentTime';
import { useMatchActions } from '@/components/invites/useMatchActions';
import { useMatchLabels } from '@/components/invites/useMatchLabels';
import { Card, DateTile, IconButton, Row, Stack, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { spacing } from '@/theme';

/** The next step of the match: the calendar before it, the result after it. */
function MatchAction({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation('invites');
  const { addToCalendar } = useMatchActions(invite);

  if (invite.phase === 'upcoming') {
    return <IconButton icon="calendar" variant="tint" label={t('match.addToCalendar')} onPress={addToCalendar} />;
  }
  const isResultDue = invite.phase === 'awaiting_result';
  return (
    <IconButton
      icon="trophy"
      variant={isResultDue ? 'primary' : 'tint'}
      label={t(isResultDue ? 'match.enterResult' : 'match.viewResult')}
      onPress={() => router.push(`/result/${invite.id}`)}
    />
  );
}

export function MatchCard({ invite }: { invite: Invite }): ReactElement {
  const nowMs = useCurrentTime();
  const { formatWeekday, formatMonth, formatDayOfMonth, formatTime, getTimeZoneLabel } = useDateFormat();
  const { venue } = useMatchLabels(invite);
  const { status, slotStart, slotEnd } = invite;
  const { timeZone } = invite.club;
  const isAgreed = status === 'accepted' || status === 'completed';
  // The weekday identifies a coming match, and the month a past one.
  const formatTileLabel = invite.phase === 'closed' ? formatMonth : formatWeekday;

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <DateTile
          weekday={formatTileLabel(slotStart, timeZone)}
          day={formatDayOfMonth(slotStart, timeZone)}
          tone={isAgreed ? 'primary' : 'neutral'}
        />
        <Stack flex gap="xxs" accessible>
          <Row wrap>
            <Text variant="subheading" style={styles.time}>
              {`${formatTime(slotStart, timeZone)} – ${formatTime(slotEnd, timeZone)}`}
            </Text>
            {!isAgreed && <InviteStatusTag invite={invite} nowMs={nowMs} />}
          </Row>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {[getTimeZoneLabel(slotStart, timeZone), venue].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        {isAgreed && <MatchAction invite={invite} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm, padding: spacing.md },
  time: { flexShrink: 1 },
});
