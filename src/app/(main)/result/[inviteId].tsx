import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatch } from '@/api/results';
import { QueryScreen } from '@/components/forms/QueryScreen';
import { MatchResult } from '@/components/results/MatchResult';

export default function ResultScreen(): ReactElement {
  const { t } = useTranslation('results');
  const { inviteId } = useLocalSearchParams<{ inviteId: string }>();
  const query = useMatch(inviteId);

  return (
    <QueryScreen title={t('statusTitle')} query={query}>
      {(match) => <MatchResult key={inviteId} match={match} />}
    </QueryScreen>
  );
}
