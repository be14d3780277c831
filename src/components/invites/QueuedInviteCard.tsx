import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { inviteRequests, useInviteAllowance, type QueuedInvite } from '@/api/invites';
import { Button, Card, Notice, Row, Tag } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { useErrorText } from '@/i18n/useErrorText';
import { useIsOffline } from '@/store/connectivity';
import { removeRequest } from '@/store/offlineQueue';

import { InviteHeadline } from './InviteHeadline';
import { INVITE_PAYWALL_HREF } from './useInvitePaywall';

/** For an invite that the daily limit refused: the Paywall or, once the user has invites again, another attempt. */
function LimitButton({ request: { requestId, path, body, summary } }: { request: QueuedInvite }): ReactElement {
  const { t } = useTranslation('invites');
  const isLimitReached = useInviteAllowance()?.remainingCount === 0;

  function resendInvite(): void {
    void removeRequest(requestId);
    void inviteRequests.submit({ path, body, summary });
  }

  if (!isLimitReached) return <Button flex size="sm" label={t('queue.resend')} onPress={resendInvite} />;
  return <Button flex size="sm" label={t('queue.upgrade')} onPress={() => router.push(INVITE_PAYWALL_HREF)} />;
}

/** An invite in the offline queue: waiting to be sent, or refused by the server. */
export function QueuedInviteCard({ request }: { request: QueuedInvite }): ReactElement {
  const { t } = useTranslation(['invites', 'common']);
  const getErrorText = useErrorText('invites');
  const { formatDateTime } = useDateFormat();
  const isOffline = useIsOffline();
  const { requestId, body, summary, refusal } = request;
  const isOverLimit = refusal?.code === 'invite_limit_reached';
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
          <Notice tone="danger" message={isOverLimit ? t('queue.overLimit') : getErrorText(refusal)} />
          <Row>
            <Button flex size="sm" variant="secondary" label={t('common:actions.dismiss')} onPress={discardRequest} />
            {isOverLimit && <LimitButton request={request} />}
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
