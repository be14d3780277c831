import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme';

const MAX_STAGGERED_INDEX = 5;

type RiseInProps = {
  /** The position in a list, which staggers the start. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function RiseIn({ index = 0, style, children }: RiseInProps): ReactElement {
  const [delayMs] = useState(Math.min(index, MAX_STAGGERED_INDEX) * motion.staggerMs);
  const progress = useSharedValue(0);
  const riseStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * motion.riseDistance }],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: motion.riseMs })));
  }, [progress, delayMs]);

  return <Animated.View style={[style, riseStyle]}>{children}</Animated.View>;
}
