import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueuedInvite } from '@/api/invites';
import { Button, Card, Notice, Row, Tag } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { useErrorText } from '@/i18n/useErrorText';
import { useIsOffline } from '@/store/connectivity';
import { removeRequest } from '@/store/offlineQueue';

import { InviteHeadline } from './InviteHeadline';
import { openInvitePaywall } from './useSendInvite';

/** An invite in the offline queue: waiting to be sent, or refused by the server. */
export function QueuedInviteCard({ request }: { request: QueuedInvite }): ReactElement {
  const { t } = useTranslation(['invites', 'common']);
  const getErrorText = useErrorText('invites');
  const { formatDateTime } = useDateFormat();
  const isOffline = useIsOffline();
  const { requestId, body, summary, refusal } = request;
  const discardRequest = (): void => void removeRequest(requestId);

  return (
    <Card testID="queued-invite-card">
      <InviteHeadline
        partnerId={body.toId}
        name={summary.firstName}
        time={formatDateTime(body.slotStart, summary.timeZone)}
        venue={summary.clubName}
        tag={
          refusal ? (
            <Tag tone="danger" label={t('queue.refused')} />
          ) : (
            <Tag tone="neutral" icon="time" label={t('queue.queued')} />
          )
        }
      />
      {refusal ? (
        <>
          <Notice tone="danger" message={getErrorText(refusal)} />
          <Row>
            <Button flex size="sm" variant="secondary" label={t('common:actions.dismiss')} onPress={discardRequest} />
            {refusal.code === 'invite_limit_reached' && (
              <Button flex size="sm" label={t('queue.upgrade')} onPress={openInvitePaywall} />
            )}
          </Row>
        </>
      ) : (
        <Notice
          tone="neutral"
          icon={isOffline ? 'cloud-offline' : 'cloud-upload'}
          message={t(isOffline ? 'queue.waiting' : 'queue.retrying')}
          action={{ label: t('queue.discard'), onPress: discardRequest }}
        />
      )}
    </Card>
  );
}
