import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, sizes, tones, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const SIDE_LENGTHS = { md: sizes.avatar.sm, lg: sizes.tile } as const;

type IconTileProps = {
  icon?: IconName;
  /** One or two characters, drawn instead of an icon. */
  text?: string;
  tone?: Tone;
  size?: keyof typeof SIDE_LENGTHS;
};

export function IconTile({ icon, text, tone = 'primary', size = 'md' }: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  const sideLength = SIDE_LENGTHS[size];

  return (
    <View
      aria-hidden
      style={[styles.tile, { width: sideLength, height: sideLength, backgroundColor: colors[background] }]}
    >
      {icon ? (
        <Icon name={icon} size={size} color={foreground} />
      ) : (
        <Text variant="subheading" color={foreground} allowFontScaling={false}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.tintBorder,
  },
});
