import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, spacing, tones, type Tone } from '@/theme';

import { Text } from './Text';

type StatTileProps = { value: string | number; label: string; tone?: Tone };

export function StatTile({ value, label, tone = 'primary' }: StatTileProps): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <View accessible style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text variant="title" color={foreground}>
        {value}
      </Text>
      <Text variant="caption" color={foreground} align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.tintBorder,
  },
});
