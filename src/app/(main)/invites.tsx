import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { inviteRequests, useInviteSummary, useUnreadMessageCount, type InviteDirection } from '@/api/invites';
import { InviteList } from '@/components/invites/InviteList';
import { Screen, SegmentedControl } from '@/components/ui';
import { spacing } from '@/theme';

export default function InvitesScreen(): ReactElement {
  const { t } = useTranslation('invites');
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const direction = tab === 'outgoing' ? 'outgoing' : 'incoming';
  const waitingCount = useInviteSummary().data?.waitingInviteCount ?? 0;
  const queuedInvites = inviteRequests.useRequests();
  const incomingCount = waitingCount + useUnreadMessageCount('incoming');
  const outgoingCount = queuedInvites.length + useUnreadMessageCount('outgoing');

  function createTab(value: InviteDirection, count: number): { value: InviteDirection; label: string } {
    const label = t(`tabs.${value}`);
    return { value, label: count > 0 ? `${label} · ${count}` : label };
  }

  return (
    <Screen title={t('title')} body="list">
      <View style={styles.tabs}>
        <SegmentedControl
          role="tab"
          label={t('title')}
          options={[createTab('incoming', incomingCount), createTab('outgoing', outgoingCount)]}
          value={direction}
          onChange={(value) => router.setParams({ tab: value })}
        />
      </View>
      <InviteList key={direction} direction={direction} queuedInvites={direction === 'outgoing' ? queuedInvites : []} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
