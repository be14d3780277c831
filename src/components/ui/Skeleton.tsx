import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, motion, opacities, radii, spacing, type ColorName } from '@/theme';

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: keyof typeof radii; color?: ColorName };

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  width = '100%',
  height = spacing.md,
  radius = 'xs',
  color = 'track',
}: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(opacities.disabled, { duration: motion.pulseMs }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radii[radius], backgroundColor: colors[color] }, pulseStyle]}
    />
  );
}
