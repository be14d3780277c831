import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, gradients, motion, radii, sizes, type ColorName } from '@/theme';

import { useAnimatedNumber } from './useAnimatedNumber';

type ProgressBarProps = {
  label: string;
  value: number;
  max: number;
  /** A flat fill instead of the green gradient. */
  color?: ColorName;
};

export function ProgressBar({ label, value, max, color }: ProgressBarProps): ReactElement {
  const percentage = useAnimatedNumber(max > 0 ? Math.min(value / max, 1) * 100 : 0, motion.fillMs);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.bar, styles.track]}
    >
      <Animated.View style={[styles.bar, color && { backgroundColor: colors[color] }, fillStyle]}>
        {!color && (
          <LinearGradient colors={gradients.progress} start={[0, 0]} end={[1, 0]} style={StyleSheet.absoluteFill} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.bar, borderRadius: radii.pill, overflow: 'hidden' },
  track: { backgroundColor: colors.track },
});
