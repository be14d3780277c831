import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, motion, opacities, radii, sizes } from '@/theme';

import { Touchable } from './Touchable';
import { useAnimatedNumber } from './useAnimatedNumber';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 22;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

export type SwitchProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function Switch({ label, value, onChange, disabled = false }: SwitchProps): ReactElement {
  const targetOffset = value ? THUMB_TRAVEL : 0;
  const offset = useAnimatedNumber(targetOffset, motion.transitionMs, targetOffset);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      hasHaptic
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  trackOn: { backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colors.card },
});
