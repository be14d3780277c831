import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Analytics } from '@/api/history';
import { BottomBar, Button, Notice, Screen, SectionLabel, Tag } from '@/components/ui';
import { moment } from '@/lib/moment';

import { LevelTrendCard } from './LevelTrendCard';
import { WinRateCard } from './WinRateCard';

const EXAMPLE_LEVEL_RATINGS = [150, 162, 158, 170, 166, 162, 178, 186, 182, 198];

function createExampleAnalytics(): Analytics {
  return {
    levelRating: 198,
    level: 'C',
    points: EXAMPLE_LEVEL_RATINGS.map((levelRating, index) => ({
      levelRating,
      time: moment()
        .subtract(EXAMPLE_LEVEL_RATINGS.length - index, 'weeks')
        .toISOString(),
    })),
    overall: { winCount: 5, matchCount: 9 },
    left: { winCount: 1, matchCount: 3 },
    right: { winCount: 4, matchCount: 6 },
  };
}

/** What a free user sees instead of their history: an example, and the way to the Paywall. */
export function HistoryPreview(): ReactElement {
  const { t } = useTranslation('history');
  const [analytics] = useState(createExampleAnalytics);

  return (
    <Screen
      title={t('title')}
      trailing={<Tag tone="premium" icon="lock-closed" label={t('premiumTag')} />}
      footer={
        <BottomBar>
          <Button icon="star" label={t('preview.action')} onPress={() => router.push('/paywall?reason=history')} />
        </BottomBar>
      }
    >
      <Notice tone="premium" icon="lock-closed" title={t('preview.title')} message={t('preview.message')} />
      <SectionLabel label={t('preview.exampleLabel')} />
      <LevelTrendCard analytics={analytics} />
      <WinRateCard analytics={analytics} />
    </Screen>
  );
}
