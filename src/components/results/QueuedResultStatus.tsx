import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueuedResult } from '@/api/results';
import { Notice } from '@/components/ui';
import { useErrorText } from '@/i18n/useErrorText';
import { removeRequest } from '@/store/offlineQueue';

import { ScoreCard } from './ScoreCard';
import { useMatchText } from './useMatchText';

/** A result that waits in the offline queue, or that the server refused after it had waited. */
export function QueuedResultStatus({ request }: { request: QueuedResult }): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const getErrorText = useErrorText('results');
  const { getPartnerName } = useMatchText();
  const { requestId, body, summary, refusal } = request;

  return (
    <>
      {refusal ? (
        <Notice
          tone="danger"
          title={t('queue.refusedTitle')}
          message={getErrorText(refusal)}
          action={{ label: t('common:actions.dismiss'), onPress: () => void removeRequest(requestId) }}
        />
      ) : (
        <Notice tone="premium" icon="cloud-upload" title={t('queue.queuedTitle')} message={t('queue.queuedMessage')} />
      )}
      {body.sets && (
        <ScoreCard sets={body.sets} caption={t('bar.stars', { count: body.stars, name: getPartnerName(summary) })} />
      )}
    </>
  );
}
