import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invite } from '@/api/invites';
import { SafetySheet } from '@/components/safety/SafetySheet';
import type { SheetAction } from '@/components/ui';

import { useMatchActions } from './useMatchActions';

type InviteMenuProps = {
  invite: Invite;
  isVisible: boolean;
  onClose: () => void;
  onCancel: () => void;
  /** Listed first. */
  actions?: SheetAction[];
};

export function InviteMenu({
  invite,
  isVisible,
  onClose,
  onCancel,
  actions = [],
}: InviteMenuProps): ReactElement | null {
  const { t } = useTranslation('invites');
  const { addToCalendar, shareMatch } = useMatchActions(invite);
  const { partner } = invite;
  if (!partner) return null;

  function listMatchActions(): SheetAction[] {
    if (invite.phase === 'upcoming') {
      return [
        { label: t('match.addToCalendar'), icon: 'calendar', onPress: addToCalendar },
        { label: t('match.share'), icon: 'share-outline', onPress: shareMatch },
        { label: t('cancel.match.action'), icon: 'close-circle', onPress: onCancel },
      ];
    }
    if (invite.status === 'accepted') {
      return [{ label: t('cancel.notPlayed.action'), icon: 'close-circle', onPress: onCancel }];
    }
    if (invite.status !== 'completed') return [];
    return [{ label: t('match.viewResult'), icon: 'trophy', onPress: () => router.push(`/result/${invite.id}`) }];
  }

  return (
    <SafetySheet
      player={partner}
      isVisible={isVisible}
      onClose={onClose}
      actions={[
        ...actions,
        { label: t('menu.viewProfile'), icon: 'person', onPress: () => router.push(`/partners/${partner.id}`) },
        ...listMatchActions(),
      ]}
    />
  );
}
