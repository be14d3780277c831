import { findSetViolation, getOutcome, MAX_GAME_COUNT, type SetScore, type SetViolation } from './sets';

export const RATING_TAGS = ['punctual', 'good_communication', 'fair_level'] as const;
export const TEAMS = ['us', 'them'] as const;
const MAX_SET_COUNT = 3;

export type RatingTag = (typeof RATING_TAGS)[number];
type Team = (typeof TEAMS)[number];

/** The typed game counts of one set: a digit each, or the empty string. */
export type SetInput = Record<Team, string>;
export type ScoreCell = { setIndex: number; team: Team };
type SetsError = { setIndex: number; code: SetViolation | 'incomplete' };

export interface ResultFormValues {
  sets: SetInput[];
  sidePlayed: 'left' | 'right';
  stars: number;
  tags: RatingTag[];
}

export const EMPTY_SETS: SetInput[] = Array.from({ length: MAX_SET_COUNT }, () => ({ us: '', them: '' }));

function isComplete({ us, them }: SetInput): boolean {
  return us !== '' && them !== '';
}

function parseSet({ us, them }: SetInput): SetScore {
  return { us: Number(us), them: Number(them) };
}

/** Returns the sets up to the last one that has a digit, and at least the first. */
function getEnteredSets(inputs: SetInput[]): SetInput[] {
  const lastIndex = inputs.map(({ us, them }) => us !== '' || them !== '').lastIndexOf(true);
  return inputs.slice(0, Math.max(lastIndex, 0) + 1);
}

function findSetErrorCode(input: SetInput): SetsError['code'] | null {
  const set = parseSet(input);
  const hasTooManyGames = Math.max(set.us, set.them) > MAX_GAME_COUNT;
  return isComplete(input) || hasTooManyGames ? findSetViolation(set) : 'incomplete';
}

/** Returns the error of the first invalid or incomplete set. */
export function findSetsError(inputs: SetInput[]): SetsError | null {
  for (const [setIndex, input] of getEnteredSets(inputs).entries()) {
    const code = findSetErrorCode(input);
    if (code) return { setIndex, code };
  }
  return null;
}

/** Returns the entered sets, or `null` while one of them has an error. */
export function parseSets(inputs: SetInput[]): SetScore[] | null {
  return findSetsError(inputs) ? null : getEnteredSets(inputs).map(parseSet);
}

export function getSetWinner(input: SetInput): Team | null {
  if (findSetErrorCode(input)) return null;
  return Number(input.us) > Number(input.them) ? 'us' : 'them';
}

/** Returns the digit that the user just typed into a cell that held `previousDigit`, wherever the cursor was. */
export function extractTypedDigit(text: string, previousDigit: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  return (digits.length > 1 ? digits.replace(previousDigit, '') : digits).slice(-1);
}

/** Returns the cell to focus after a digit in `cell`: `cell` itself for an invalid set, `null` for a decided match. */
export function getNextCell(inputs: SetInput[], cell: ScoreCell): ScoreCell | null {
  if (cell.team === 'us') return { setIndex: cell.setIndex, team: 'them' };
  const sets = parseSets(inputs.slice(0, cell.setIndex + 1));
  if (!sets) return cell;
  const hasNextSet = sets.length === 1 || getOutcome(sets) === 'draw';
  return hasNextSet ? { setIndex: sets.length, team: 'us' } : null;
}
