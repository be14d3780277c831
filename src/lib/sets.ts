export const MAX_GAME_COUNT = 7;

export type SetScore = { us: number; them: number };
export type Outcome = 'win' | 'loss' | 'draw';
export type SetViolation = 'tooManyGames' | 'tied' | 'tooFewGames' | 'sevenTooEarly';

/** Returns the rule that the set breaks, or `null` for 6-0 to 6-5, 7-5 and 7-6, either way round. */
export function findSetViolation({ us, them }: SetScore): SetViolation | null {
  const high = Math.max(us, them);
  const low = Math.min(us, them);
  if (high > MAX_GAME_COUNT) return 'tooManyGames';
  if (high === low) return 'tied';
  if (high < 6) return 'tooFewGames';
  if (high === MAX_GAME_COUNT && low < 5) return 'sevenTooEarly';
  return null;
}

export function getOutcome(sets: SetScore[]): Outcome {
  const setDifference = sets.reduce((sum, { us, them }) => sum + Math.sign(us - them), 0);
  if (setDifference === 0) return 'draw';
  return setDifference > 0 ? 'win' : 'loss';
}

/** "6-3 6-4", with an en space so that the sets read apart. */
export function formatSets(sets: SetScore[]): string {
  return sets.map(({ us, them }) => `${us}-${them}`).join('\u2002');
}
