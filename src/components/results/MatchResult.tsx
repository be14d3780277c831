import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueuedResult, useSubmitResult, type Match } from '@/api/results';
import { BottomBar, Button, Screen } from '@/components/ui';

import { MatchStatus } from './MatchStatus';
import { returnToToday } from './navigation';
import { QueuedResultStatus } from './QueuedResultStatus';
import { ResultConfirmation } from './ResultConfirmation';
import { ResultForm } from './ResultForm';
import { useMatchText } from './useMatchText';

export function MatchResult({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('results');
  const { getMatchSummary } = useMatchText();
  const submission = useSubmitResult(match);
  const storedRequest = useQueuedResult(match.inviteId);
  // A request is also in the queue while its first attempt is in flight.
  const queuedRequest = submission.isPending ? undefined : storedRequest;
  const { state } = match;

  if (state === 'open' && !queuedRequest) {
    return (
      <ResultForm match={match} isSaving={submission.isPending} error={submission.error} onSubmit={submission.mutate} />
    );
  }

  return (
    <Screen
      title={t('statusTitle')}
      subtitle={getMatchSummary(match)}
      footer={
        <BottomBar>
          <Button label={t('backToToday')} onPress={returnToToday} />
        </BottomBar>
      }
    >
      {queuedRequest && <QueuedResultStatus request={queuedRequest} />}
      {!queuedRequest && state !== 'open' && <MatchStatus match={match} state={state} />}
      {submission.data && <ResultConfirmation match={submission.data} />}
    </Screen>
  );
}
