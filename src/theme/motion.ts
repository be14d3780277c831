/** Reanimated skips these animations when the system's Reduce Motion setting is on. */
export const motion = {
  pressMs: 90,
  transitionMs: 220,
  riseMs: 320,
  staggerMs: 45,
  fillMs: 600,
  pulseMs: 800,
  pressedScale: 0.97,
  riseDistance: 12,
} as const;
