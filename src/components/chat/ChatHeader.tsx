import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Invite } from '@/api/invites';
import { CancelInviteSheet } from '@/components/invites/CancelInviteSheet';
import { InviteMenu } from '@/components/invites/InviteMenu';
import { useMatchLabels } from '@/components/invites/useMatchLabels';
import { Avatar, IconButton, usePlayerLabels } from '@/components/ui';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

import { MatchCard } from './MatchCard';

/** The partner, their menu and the match. The match gives its room to the messages while the keyboard is open. */
export function ChatHeader({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation(['invites', 'player']);
  const { getLevelLabel } = usePlayerLabels();
  const { name } = useMatchLabels(invite);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [openSheet, setOpenSheet] = useState<'menu' | 'cancel' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { partner } = invite;

  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={partner ? `${getLevelLabel(partner.level)} · ${t(`player:sides.${partner.side}`)}` : undefined}
        leading={<Avatar size="sm" id={invite.partnerId} name={partner && name} />}
        trailing={
          partner && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('menu.open', { name })}
              onPress={() => setOpenSheet('menu')}
            />
          )
        }
      />
      {!isKeyboardVisible && <MatchCard invite={invite} />}
      <InviteMenu
        invite={invite}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        onCancel={() => setOpenSheet('cancel')}
      />
      <CancelInviteSheet invite={invite} isVisible={openSheet === 'cancel'} onClose={closeSheet} />
    </>
  );
}
