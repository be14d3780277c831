import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlayerEvents, type PlayerEvent } from '@/api/events';
import { PlayerEventCard } from '@/components/events/PlayerEventCard';
import { WithdrawSheet } from '@/components/events/WithdrawSheet';
import { useSheetTarget } from '@/components/forms/useSheetTarget';
import { PortalRow } from '@/components/portal/PortalRow';
import { EmptyState, PagedList, RowGroup, Screen, SkeletonCards } from '@/components/ui';

export default function EventsScreen(): ReactElement {
  const { t } = useTranslation('events');
  const query = usePlayerEvents();
  const withdrawal = useSheetTarget<PlayerEvent>();

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} body="list">
      <PagedList
        query={query}
        items={query.data ?? []}
        getKey={(event) => event.id}
        renderItem={(event) => <PlayerEventCard event={event} onWithdraw={() => withdrawal.open(event)} />}
        skeleton={<SkeletonCards />}
        empty={
          <EmptyState
            icon="trophy"
            tone="club"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => router.push('/profile/clubs') }}
          />
        }
        footer={
          <RowGroup>
            <PortalRow />
          </RowGroup>
        }
      />
      {withdrawal.target && <WithdrawSheet event={withdrawal.target} {...withdrawal.sheetProps} />}
    </Screen>
  );
}
