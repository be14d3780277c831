import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnblockPlayer } from '@/api/safety';
import type { Schemas } from '@/api/types';
import { Avatar, Button, ErrorNotice, ListRow } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';

import { RowNotices } from './RowNotices';

export function BlockedPlayerRow({ player }: { player: Schemas['BlockedPlayer'] }): ReactElement {
  const { t } = useTranslation('profile');
  const { formatDateWithYear } = useDateFormat();
  const unblockPlayer = useUnblockPlayer();

  return (
    <>
      <ListRow
        leading={<Avatar size="sm" id={player.id} name={player.firstName} />}
        title={player.firstName}
        subtitle={t('blocked.since', { date: formatDateWithYear(player.blockedAt) })}
        trailing={
          <Button
            size="sm"
            variant="secondary"
            label={t('blocked.unblock')}
            aria-label={t('blocked.unblockPlayer', { name: player.firstName })}
            isLoading={unblockPlayer.isPending}
            onPress={() => unblockPlayer.mutate(player.id)}
          />
        }
      />
      <RowNotices>
        <ErrorNotice error={unblockPlayer.error} />
      </RowNotices>
    </>
  );
}
