import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInviteAllowance, useInviteOptions } from '@/api/invites';
import { useCalendarClashes } from '@/components/calendar/useCalendarClashes';
import { Notice, Sheet } from '@/components/ui';
import { resolveInviteChoice, type InviteChoice, type InviteSelection } from '@/lib/inviteChoice';

import { InviteDatePicker } from './InviteDatePicker';
import { InviteOptionsFallback } from './InviteOptionsFallback';
import { InviteSheetFooter } from './InviteSheetFooter';
import { InviteTimePicker } from './InviteTimePicker';
import { InviteVenuePicker } from './InviteVenuePicker';
import { useCurrentTime } from './useCurrentTime';
import { useInvitePaywall } from './useInvitePaywall';
import { useSendInvite } from './useSendInvite';

type InviteSheetProps = { partner: { id: string; firstName: string }; isVisible: boolean; onClose: () => void };

/**
 * Fetches its options while it is hidden, so that it works offline.
 * With no invite left it opens the Paywall, and reappears with its selection after a purchase.
 */
export function InviteSheet({ partner, isVisible, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation('invites');
  const optionsQuery = useInviteOptions(partner.id);
  const hasClash = useCalendarClashes();
  const nowMs = useCurrentTime();
  const [selection, setSelection] = useState<InviteSelection>({});
  const { isPaywallOpen, openPaywall } = useInvitePaywall(onClose);
  const { isSending, error, sendInvite, clearError } = useSendInvite({
    onSubmitted: onClose,
    onLimitReached: openPaywall,
  });
  const isLimitReached = useInviteAllowance()?.remainingCount === 0 && !isSending;

  if (isVisible && isLimitReached && !isPaywallOpen) openPaywall();

  const options = optionsQuery.data;
  const choice = options && resolveInviteChoice(options, selection, { nowMs, hasClash });

  function updateSelection(changes: InviteSelection): void {
    clearError();
    setSelection({ ...selection, ...changes });
  }

  function editAvailability(): void {
    onClose();
    router.push('/profile/availability');
  }

  function renderFooter({ club, courtId, slotStart }: InviteChoice): ReactElement | null {
    if (!slotStart) return null;
    const body = { toId: partner.id, clubId: club.id, courtId, slotStart };
    const summary = { firstName: partner.firstName, clubName: club.name, timeZone: club.timeZone };
    return (
      <InviteSheetFooter
        slotStart={slotStart}
        timeZone={club.timeZone}
        isSending={isSending}
        error={error}
        onSend={() => void sendInvite({ body, summary })}
      />
    );
  }

  return (
    <Sheet
      isVisible={isVisible && !isLimitReached && !isPaywallOpen}
      onClose={onClose}
      title={t('sheet.title', { name: partner.firstName })}
      subtitle={t(options?.hasSharedSlots === false ? 'sheet.ownTimes' : 'sheet.sharedTimes')}
      footer={choice && renderFooter(choice)}
    >
      {choice ? (
        <>
          <InviteDatePicker
            dates={choice.dates}
            timeZone={choice.club.timeZone}
            selectedDate={choice.date?.date}
            onChange={(date) => updateSelection({ date })}
          />
          {choice.date && choice.slotStart ? (
            <InviteTimePicker
              times={choice.date.times}
              timeZone={choice.club.timeZone}
              selectedStart={choice.slotStart}
              hasClash={hasClash}
              onChange={(slotStart) => updateSelection({ date: choice.date?.date, slotStart })}
            />
          ) : (
            <Notice
              tone="premium"
              icon="calendar"
              message={t('sheet.noFreeTime')}
              action={{ label: t('sheet.editAvailability'), onPress: editAvailability }}
            />
          )}
          <InviteVenuePicker
            clubs={options.clubs}
            choice={choice}
            partnerName={partner.firstName}
            onChange={updateSelection}
          />
        </>
      ) : (
        <InviteOptionsFallback query={optionsQuery} />
      )}
    </Sheet>
  );
}
