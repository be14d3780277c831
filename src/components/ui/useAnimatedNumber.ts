import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** A shared value that starts at `initialValue` and animates to each new `target`. */
export function useAnimatedNumber(target: number, durationMs: number, initialValue: number = 0): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs }));
  }, [value, target, durationMs]);
  return value;
}
