export const OUTCOMES = ['win', 'loss', 'draw'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface SetScore {
  us: number;
  them: number;
}

/** Returns the rule that the set breaks, or null for 6-0 to 6-5, 7-5 and 7-6, either way round. */
export function findSetViolation({ us, them }: SetScore): string | null {
  const high = Math.max(us, them);
  const low = Math.min(us, them);
  if (low < 0 || high > 7) return 'each game count must be between 0 and 7';
  if (high === low) return 'the game counts must differ';
  if (high < 6) return 'the winner must have at least 6 games';
  if (high === 7 && low < 5) return '7 games are allowed only against 5 or 6';
  return null;
}

export function getOutcome(sets: SetScore[]): Outcome {
  const setDifference = sets.reduce((sum, { us, them }) => sum + Math.sign(us - them), 0);
  if (setDifference === 0) return 'draw';
  return setDifference > 0 ? 'win' : 'loss';
}
