import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InviteDirection } from '@/api/invites';
import { InviteList } from '@/components/invites/InviteList';
import { useAttentionCounts } from '@/components/invites/useAttentionCounts';
import { Screen, SegmentedControl } from '@/components/ui';
import { spacing } from '@/theme';

const DIRECTIONS: InviteDirection[] = ['incoming', 'outgoing'];

export default function InvitesScreen(): ReactElement {
  const { t } = useTranslation('invites');
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const counts = useAttentionCounts();
  const [defaultDirection] = useState<InviteDirection>(
    counts.incoming === 0 && counts.outgoing > 0 ? 'outgoing' : 'incoming',
  );
  const direction = DIRECTIONS.find((value) => value === tab) ?? defaultDirection;

  function createTab(value: InviteDirection): { value: InviteDirection; label: string } {
    const label = t(`tabs.${value}`);
    return { value, label: counts[value] > 0 ? `${label} · ${counts[value]}` : label };
  }

  return (
    <Screen title={t('title')} body="list">
      <View style={styles.tabs}>
        <SegmentedControl
          role="tab"
          label={t('title')}
          options={DIRECTIONS.map(createTab)}
          value={direction}
          onChange={(value) => router.setParams({ tab: value })}
        />
      </View>
      <InviteList key={direction} direction={direction} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
