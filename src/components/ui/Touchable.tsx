import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion, opacities } from '@/theme';

import { playSelectionHaptic } from './haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress' | 'disabled'> & {
  onPress: () => void;
  role?: Role;
  disabled?: boolean;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: scales and dims while pressed. */
export function Touchable({
  onPress,
  role = 'button',
  disabled = false,
  hasHaptic = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - opacities.pressed),
    transform: [{ scale: 1 - pressProgress.get() * (1 - motion.pressedScale) }],
  }));

  function handlePress(): void {
    if (hasHaptic) playSelectionHaptic();
    onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      aria-disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: motion.pressMs }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: motion.pressMs }))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
