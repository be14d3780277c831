import { extractTypedDigit, findSetsError, getNextCell } from '@/lib/resultForm';

function buildInputs(score: string) {
  return [0, 1, 2].map((index) => {
    const [us = '', them = ''] = score.split(' ')[index]?.split('-') ?? [];
    return { us, them };
  });
}

describe('findSetsError', () => {
  it.each(['6-0', '6-5 5-7', '7-6 0-6 6-7'])('accepts %s', (score) => {
    expect(findSetsError(buildInputs(score))).toBeNull();
  });

  it.each([
    ['8-6', 0, 'tooManyGames'],
    ['9-', 0, 'tooManyGames'],
    ['6-6', 0, 'tied'],
    ['6-1 7-7', 1, 'tied'],
    ['6-7 5-3 7-5', 1, 'tooFewGames'],
    ['4-7 6-4 6-1', 0, 'sevenTooEarly'],
    ['', 0, 'incomplete'],
    ['6-3 6-', 1, 'incomplete'],
    ['6-3 - 6-4', 1, 'incomplete'],
  ])('reports "%s" at set index %i as %s', (score, setIndex, code) => {
    expect(findSetsError(buildInputs(score))).toEqual({ setIndex, code });
  });
});

describe('getNextCell', () => {
  it.each([
    ['6-', 0, 'us', { setIndex: 0, team: 'them' }],
    ['6-3', 0, 'them', { setIndex: 1, team: 'us' }],
    ['6-3 3-6', 1, 'them', { setIndex: 2, team: 'us' }],
    ['6-3 6-4', 1, 'them', null],
    ['6-3 3-6 7-5', 2, 'them', null],
    ['5-3', 0, 'them', { setIndex: 0, team: 'them' }],
  ] as const)('after "%s" in set index %i, %s returns %j', (score, setIndex, team, expectedCell) => {
    expect(getNextCell(buildInputs(score), { setIndex, team })).toEqual(expectedCell);
  });
});

describe('extractTypedDigit', () => {
  it.each([
    ['64', '6', '4'],
    ['46', '6', '4'],
    ['66', '6', '6'],
    ['６', '', '6'],
    [',', '', ''],
  ])('reads "%s" typed over "%s" as "%s"', (text, previousDigit, expectedDigit) => {
    expect(extractTypedDigit(text, previousDigit)).toBe(expectedDigit);
  });
});
