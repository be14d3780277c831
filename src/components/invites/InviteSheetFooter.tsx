import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInviteAllowance } from '@/api/invites';
import { Button, ErrorNotice, IconText, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { useIsOffline } from '@/store/connectivity';

type InviteSheetFooterProps = {
  slotStart: string;
  timeZone: string;
  isSending: boolean;
  error: Error | null;
  onSend: () => void;
};

export function InviteSheetFooter({
  slotStart,
  timeZone,
  isSending,
  error,
  onSend,
}: InviteSheetFooterProps): ReactElement {
  const { t } = useTranslation('invites');
  const { formatWeekday, formatTime } = useDateFormat();
  const isOffline = useIsOffline();
  const allowance = useInviteAllowance();
  const allowanceText = allowance && t('sheet.remaining', { count: allowance.remainingCount, limit: allowance.limit });

  return (
    <>
      <ErrorNotice error={error} />
      {isOffline && (
        <IconText
          isCentered
          icon="cloud-offline"
          variant="captionStrong"
          iconColor="text"
          text={t('sheet.willQueue')}
        />
      )}
      <Button
        icon="paper-plane"
        label={t('sheet.send', { weekday: formatWeekday(slotStart, timeZone), time: formatTime(slotStart, timeZone) })}
        isLoading={isSending}
        onPress={onSend}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {[allowanceText, t('sheet.noBooking')].filter(Boolean).join(' ')}
      </Text>
    </>
  );
}
