import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invite } from '@/api/invites';
import { IconButton } from '@/components/ui';
import { spacing } from '@/theme';

import type { InviteInteractions } from './useInviteInteractions';

type InviteMenuButtonProps = { invite: Invite; interactions: InviteInteractions };

export function InviteMenuButton({ invite, interactions }: InviteMenuButtonProps): ReactElement | null {
  const { t } = useTranslation('invites');
  if (!invite.partner) return null;

  return (
    <View style={styles.button}>
      <IconButton
        icon="ellipsis-vertical"
        variant="plain"
        label={t('menu.open', { name: invite.partner.firstName })}
        onPress={() => interactions.openOverlay(invite, 'menu')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding.
  button: { marginRight: -spacing.md },
});
