import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitial } from '@/lib/initial';
import { colors, radii, sizes, tones, type Tone } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES = ['primary', 'club', 'premium', 'danger'] as const;
const TEXT_VARIANTS = { sm: 'button', md: 'subheading', lg: 'title' } as const;

type AvatarProps = {
  /** Selects the tint, so that a user has the same one on every screen. */
  id: string;
  /** `null` draws a neutral silhouette, as for a deleted user. */
  name: string | null;
  size?: keyof typeof sizes.avatar;
};

function getAvatarTone(id: string): Tone {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({ id, name, size = 'md' }: AvatarProps): ReactElement {
  const { foreground, background } = tones[name ? getAvatarTone(id) : 'neutral'];
  const initial = getInitial(name ?? '');
  const diameter = sizes.avatar[size];

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: diameter, height: diameter, backgroundColor: colors[background] }]}
    >
      {initial ? (
        <Text variant={TEXT_VARIANTS[size]} color={foreground} allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon name="person" color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
