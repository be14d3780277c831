import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { useHistory } from '@/api/history';
import { invalidateResources } from '@/api/queryClient';
import type { Match } from '@/api/results';
import { useSheetTarget } from '@/components/forms/useSheetTarget';
import { returnToToday } from '@/components/results/navigation';
import { EmptyState, PagedList, Screen, Tag } from '@/components/ui';

import { AnalyticsSection } from './AnalyticsSection';
import { HistoryPreview } from './HistoryPreview';
import { HistoryRow } from './HistoryRow';
import { MatchSheet } from './MatchSheet';

export function PremiumHistory(): ReactElement {
  const { t } = useTranslation('history');
  const history = useHistory();
  const matchSheet = useSheetTarget<Match>();
  const refreshHistory = (): Promise<void> => invalidateResources('history');
  if (getErrorCode(history.error) === 'premium_required') return <HistoryPreview />;

  function openMatch(match: Match): void {
    if (match.levelChange) matchSheet.open(match);
    else router.push(`/result/${match.inviteId}`);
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
            isBelowContent
            icon="stats-chart"
            tone="premium"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: returnToToday }}
          />
        }
      />
      {matchSheet.target && <MatchSheet match={matchSheet.target} {...matchSheet.sheetProps} />}
    </Screen>
  );
}
