import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/** Follows `value` once it has stopped changing, so that a search runs once per pause in typing. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value === debouncedValue) return undefined;
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value, debouncedValue]);

  return debouncedValue;
}
