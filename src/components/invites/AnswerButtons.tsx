import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invite } from '@/api/invites';
import { Button, Row } from '@/components/ui';

import type { InviteInteractions } from './useInviteInteractions';
import { useMatchLabels } from './useMatchLabels';

type AnswerButtonsProps = { invite: Invite; interactions: InviteInteractions };

export function AnswerButtons({
  invite,
  interactions: { answerInvite, pendingAnswer },
}: AnswerButtonsProps): ReactElement {
  const { t } = useTranslation('invites');
  const { name } = useMatchLabels(invite);
  const pendingAction = pendingAnswer?.inviteId === invite.id ? pendingAnswer.action : null;

  return (
    <Row>
      <Button
        flex
        size="sm"
        variant="secondary"
        label={t('answer.decline')}
        aria-label={t('answer.declineLabel', { name })}
        isLoading={pendingAction === 'decline'}
        onPress={() => answerInvite(invite, 'decline')}
      />
      <Button
        flex
        size="sm"
        label={t('answer.accept')}
        aria-label={t('answer.acceptLabel', { name })}
        isLoading={pendingAction === 'accept'}
        onPress={() => answerInvite(invite, 'accept')}
      />
    </Row>
  );
}
