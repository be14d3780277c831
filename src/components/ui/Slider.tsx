import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { borderWidths, colors, radii, shadows, sizes, spacing } from '@/theme';

import { Stepper, type StepperProps } from './Stepper';

const THUMB_SIZE = 26;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type SliderProps = Omit<StepperProps, 'children'> & { valueText: string };

/** An integer slider between two step buttons, which give the exact value that a drag misses. */
export function Slider({ valueText, ...stepperProps }: SliderProps): ReactElement {
  const { label, value, min, max, onChange } = stepperProps;
  const [width, setWidth] = useState(0);
  const travel = Math.max(width - THUMB_SIZE, 1);
  const thumbOffset = ((value - min) / (max - min)) * travel;

  function selectValue(candidate: number): void {
    const nextValue = Math.min(max, Math.max(min, Math.round(candidate)));
    if (nextValue !== value) onChange(nextValue);
  }

  function selectPosition({ x }: { x: number }): void {
    selectValue(min + ((x - THUMB_SIZE / 2) / travel) * (max - min));
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    selectValue(value + (event.nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-spacing.xs, spacing.xs]).onUpdate(selectPosition),
    Gesture.Tap().runOnJS(true).onEnd(selectPosition),
  );

  return (
    <Stepper {...stepperProps}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={styles.track}>
            <View style={[styles.track, styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]} />
          </View>
          <View style={[styles.thumb, { left: thumbOffset }]} />
        </View>
      </GestureDetector>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: sizes.bar, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thick,
    borderColor: colors.primary,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
