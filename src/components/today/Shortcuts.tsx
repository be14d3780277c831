import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { inviteRequests, useInviteSummary } from '@/api/invites';
import { Row } from '@/components/ui';

import { Shortcut } from './Shortcut';

export function Shortcuts(): ReactElement {
  const { t } = useTranslation('today');
  const { waitingInviteCount = 0, unreadMessageCount = 0 } = useInviteSummary().data ?? {};
  const refusedCount = inviteRequests.useRequests().filter(({ refusal }) => refusal).length;

  return (
    <Row gap="xxs" align="flex-start">
      <Shortcut
        label={t('shortcuts.invites')}
        icon="paper-plane"
        tone="primary"
        href={refusedCount > 0 && waitingInviteCount === 0 ? '/invites?tab=outgoing' : '/invites'}
        badgeCount={waitingInviteCount + unreadMessageCount + refusedCount}
      />
      <Shortcut label={t('shortcuts.events')} icon="trophy" tone="club" href="/events" />
      <Shortcut label={t('shortcuts.history')} icon="stats-chart" tone="premium" href="/history" />
      <Shortcut label={t('shortcuts.resolution')} icon="help-buoy" tone="danger" href="/resolution" />
    </Row>
  );
}
