import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatch } from '@/api/results';
import { MatchResult } from '@/components/results/MatchResult';
import { QueryView, Screen, SkeletonCards } from '@/components/ui';

export default function ResultScreen(): ReactElement {
  const { t } = useTranslation('results');
  const { inviteId } = useLocalSearchParams<{ inviteId: string }>();
  const query = useMatch(inviteId);
  if (query.data) return <MatchResult key={inviteId} match={query.data} />;

  return (
    <Screen title={t('statusTitle')}>
      <QueryView query={query} skeleton={<SkeletonCards count={2} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
