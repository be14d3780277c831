import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones, type Tone } from '@/theme';

import { Text } from './Text';

type DateTileProps = { weekday: string; day: string; tone?: Tone };

export function DateTile({ weekday, day, tone = 'primary' }: DateTileProps): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <View accessible style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text variant="overline" color={foreground}>
        {weekday}
      </Text>
      <Text variant="heading" color={foreground}>
        {day}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.tile,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
});
