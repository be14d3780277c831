import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockedPlayers } from '@/api/safety';
import { BlockedPlayerRow } from '@/components/settings/BlockedPlayerRow';
import { EmptyState, navigateBack, PagedList, Screen, SkeletonRows } from '@/components/ui';

export default function BlockedPlayersScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const query = useBlockedPlayers();

  return (
    <Screen title={t('blocked.title')} body="list">
      <PagedList
        query={query}
        items={query.data?.pages.flatMap((page) => page.players) ?? []}
        getKey={(player) => player.id}
        renderItem={(player) => <BlockedPlayerRow player={player} />}
        isGrouped
        skeleton={<SkeletonRows count={3} />}
        empty={
          <EmptyState
            icon="shield-checkmark"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
            action={{ label: t('blocked.emptyAction'), onPress: navigateBack }}
          />
        }
      />
    </Screen>
  );
}
