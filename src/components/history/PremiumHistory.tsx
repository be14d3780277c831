import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { useAnalytics, useHistory } from '@/api/history';
import { invalidateResources } from '@/api/queryClient';
import type { Match } from '@/api/results';
import { returnToToday } from '@/components/results/navigation';
import { Card, EmptyState, ErrorNotice, PagedList, Screen, SectionLabel, Skeleton, Tag } from '@/components/ui';
import { sizes } from '@/theme';

import { HistoryPreview } from './HistoryPreview';
import { HistoryRow } from './HistoryRow';
import { LevelTrendCard } from './LevelTrendCard';
import { CHART_HEIGHT } from './LevelChart';
import { MatchSheet } from './MatchSheet';
import { WinRateCard } from './WinRateCard';

/** `hasListFailed` leaves the error to the list below, so that the screen shows it once. */
function AnalyticsSection({ hasListFailed }: { hasListFailed: boolean }): ReactElement | null {
  const { t } = useTranslation('history');
  const { data: analytics, error, refetch } = useAnalytics();

  if (analytics) {
    const { matchCount } = analytics.overall;
    return (
      <>
        <LevelTrendCard analytics={analytics} />
        {matchCount > 0 && <WinRateCard analytics={analytics} />}
        {matchCount > 0 && <SectionLabel label={t('matches.heading', { count: matchCount })} />}
      </>
    );
  }
  if (error) return hasListFailed ? null : <ErrorNotice error={error} onRetry={() => void refetch()} />;
  return (
    <Card>
      <Skeleton width="40%" height={sizes.field} />
      <Skeleton height={CHART_HEIGHT} />
    </Card>
  );
}

export function PremiumHistory(): ReactElement {
  const { t } = useTranslation('history');
  const history = useHistory();
  const [selectedMatch, setSelectedMatch] = useState<Match | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const refreshHistory = (): Promise<void> => invalidateResources('history');
  if (getErrorCode(history.error) === 'premium_required') return <HistoryPreview />;

  function openMatch(match: Match): void {
    if (!match.levelChange) return router.push(`/result/${match.inviteId}`);
    setSelectedMatch(match);
    setIsSheetVisible(true);
  }

  return (
    <Screen title={t('title')} trailing={<Tag tone="premium" icon="star" label={t('premiumTag')} />} body="list">
      <PagedList
        query={{ ...history, refetch: refreshHistory }}
        items={history.data ?? []}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <HistoryRow entry={entry} onMatchPress={openMatch} />}
        isGrouped
        header={<AnalyticsSection hasListFailed={history.isError} />}
        empty={
          <EmptyState
            icon="stats-chart"
            tone="premium"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: returnToToday }}
          />
        }
      />
      {selectedMatch && (
        <MatchSheet match={selectedMatch} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
      )}
    </Screen>
  );
}
