import { useEffect, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';

import { motion } from '@/theme';

const exitingModalCount = createStore<number>(() => 0);

/**
 * Whether a modal is mounted. It stays mounted for its exit animation, and mounts only when no other
 * modal is exiting, because iOS refuses to present a modal while a sibling is still presented.
 */
export function useModalPresence(isVisible: boolean): boolean {
  const [isMounted, setIsMounted] = useState(false);
  const isExiting = isMounted && !isVisible;

  // A layout effect, so that the count is current before the effect below runs in any modal.
  useLayoutEffect(() => {
    if (!isExiting) return undefined;
    exitingModalCount.setState((count) => count + 1);
    const timer = setTimeout(() => setIsMounted(false), motion.transitionMs);
    return () => {
      clearTimeout(timer);
      exitingModalCount.setState((count) => count - 1);
    };
  }, [isExiting]);

  useEffect(() => {
    if (!isVisible) return undefined;
    const mountWhenIdle = (count: number): void => {
      if (count === 0) setIsMounted(true);
    };
    mountWhenIdle(exitingModalCount.getState());
    return exitingModalCount.subscribe(mountWhenIdle);
  }, [isVisible]);

  return isMounted;
}
