import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** Returns the time in epoch milliseconds, and renders again every 30 seconds. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
