import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmitResult, type Match } from '@/api/results';
import { BottomBar, Button, Screen } from '@/components/ui';

import { MatchStatus } from './MatchStatus';
import { returnToToday } from './navigation';
import { QueuedResultStatus } from './QueuedResultStatus';
import { ResultConfirmation } from './ResultConfirmation';
import { ResultForm } from './ResultForm';
import { useMatchText } from './useMatchText';
import { useResultRequest } from './useResultRequest';

export function MatchResult({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('results');
  const { getMatchSummary } = useMatchText();
  const submission = useSubmitResult(match);
  const { queuedRequest, wasDelivered } = useResultRequest(match, submission.isPending);
  const savedMatch = wasDelivered && match.state === 'rated' ? match : submission.data;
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
      {savedMatch && <ResultConfirmation match={savedMatch} />}
    </Screen>
  );
}
