import { calculateChartLayout } from '@/lib/levelChart';

const AREA = { left: 0, right: 100, top: 0, bottom: 60 };

function layOutRatings(levelRatings: number[]) {
  const points = levelRatings.map((levelRating, index) => ({ levelRating, time: `2027-01-0${index + 1}T10:00:00Z` }));
  return calculateChartLayout(points, AREA);
}

it.each([
  [[150], [125, 150, 175, 200]],
  [[199], [150, 175, 200]],
  [[500], [450, 475, 500]],
  [[0], [0, 25, 50, 75, 100]],
  [
    [150, 260],
    [100, 150, 200, 250, 300],
  ],
  [
    [0, 500],
    [0, 100, 200, 300, 400, 500],
  ],
])('gives the ratings %j the ticks %j', (levelRatings, expectedTicks) => {
  expect(layOutRatings(levelRatings).ticks.map(({ levelRating }) => levelRating)).toEqual(expectedTicks);
});

it('names the level that starts at each band boundary', () => {
  expect(layOutRatings([0, 500]).ticks.map(({ level }) => level)).toEqual([
    undefined,
    'C',
    'B',
    'A',
    'AElite',
    undefined,
  ]);
});

it('centres a single point', () => {
  expect(layOutRatings([150]).positions).toEqual([{ x: 50, y: 40 }]);
});
