import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnalytics } from '@/api/history';
import { Card, ErrorNotice, SectionLabel, Skeleton } from '@/components/ui';
import { sizes } from '@/theme';

import { CHART_HEIGHT } from './LevelChart';
import { LevelTrendCard } from './LevelTrendCard';
import { WinRateCard } from './WinRateCard';

/** `hasListFailed` leaves the error to the list below, so that the screen shows it once. */
export function AnalyticsSection({ hasListFailed }: { hasListFailed: boolean }): ReactElement | null {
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
