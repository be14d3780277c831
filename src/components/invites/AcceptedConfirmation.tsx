import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invite } from '@/api/invites';
import { Button, Confirmation, Row, Stack, Text } from '@/components/ui';

import { useMatchActions } from './useMatchActions';
import { useMatchLabels } from './useMatchLabels';

type AcceptedConfirmationProps = { invite: Invite; isVisible: boolean; onClose: () => void };

export function AcceptedConfirmation({ invite, isVisible, onClose }: AcceptedConfirmationProps): ReactElement {
  const { t } = useTranslation(['invites', 'common']);
  const { name, time, venue } = useMatchLabels(invite);
  const { addToCalendar, shareMatch } = useMatchActions(invite);

  function openChat(): void {
    onClose();
    router.push(`/chat/${invite.id}`);
  }

  return (
    <Confirmation
      isVisible={isVisible}
      onClose={onClose}
      title={t('accepted.title')}
      message={t('accepted.message', { name })}
      primaryAction={{ label: t('chat.open'), icon: 'chatbubble', onPress: openChat }}
      secondaryAction={{ label: t('common:actions.done'), onPress: onClose }}
    >
      <Stack gap="lg" align="center">
        <Stack gap="xxs">
          <Text variant="heading" color="highlight" align="center">
            {time}
          </Text>
          <Text color="onPrimary" align="center">
            {venue}
          </Text>
        </Stack>
        <Row wrap justify="center">
          <Button
            size="sm"
            variant="onPrimary"
            icon="calendar"
            label={t('accepted.calendar')}
            aria-label={t('match.addToCalendar')}
            onPress={addToCalendar}
          />
          <Button
            size="sm"
            variant="onPrimary"
            icon="share-outline"
            label={t('accepted.share')}
            aria-label={t('match.share')}
            onPress={shareMatch}
          />
        </Row>
      </Stack>
    </Confirmation>
  );
}
