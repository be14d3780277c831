import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvite } from '@/api/invites';
import { CancelInviteSheet } from '@/components/invites/CancelInviteSheet';
import { Button } from '@/components/ui';

export function NotPlayedButton({ inviteId }: { inviteId: string }): ReactElement | null {
  const { t } = useTranslation('results');
  const { data: invite } = useInvite(inviteId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!invite) return null;

  return (
    <>
      <Button variant="ghost" size="sm" label={t('notPlayed')} onPress={() => setIsSheetVisible(true)} />
      <CancelInviteSheet invite={invite} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
