import fc from 'fast-check';
import { toPlayer } from '../../src/matching/playerRows.ts';
import { COACHING_NEEDS, COMMUNICATION_PREFERENCES, SIDES, STYLES } from '../../src/profiles/attributes.ts';

/** Few distinct ratings, slots and positions, so that ties are common. */
export function createPlayerRowArbitrary(center: { lat: number; lon: number }, spreadHundredths: number) {
  const offset = fc.oneof(fc.constantFrom(0, 5, -5), fc.integer({ min: -spreadHundredths, max: spreadHundredths }));
  const wrapLon = (lon: number) => ((lon + 540) % 360) - 180;
  return fc
    .record(
      {
        id: fc.noBias(fc.uuid({ version: 4 })),
        levelRating: fc.oneof(fc.constantFrom(150, 160, 250), fc.integer({ min: 0, max: 500 })),
        availabilityMask: fc.oneof(fc.constantFrom(0b1, 0b111, 0b11110), fc.integer({ min: 1, max: 2 ** 21 - 1 })),
        lat: offset.map((hundredths) => Number(Math.min(90, center.lat + hundredths / 100).toFixed(2))),
        lon: offset.map((hundredths) => Number(wrapLon(center.lon + hundredths / 100).toFixed(2))),
        style: fc.constantFrom(...STYLES),
        side: fc.constantFrom(...SIDES),
        coaching: fc.constantFrom(...COACHING_NEEDS),
        communication: fc.constantFrom(...COMMUNICATION_PREFERENCES),
        status: fc.constantFrom(...Array(9).fill('active'), 'inactive', 'paused', 'suspended'),
        gender: fc.constantFrom('man', 'man', 'man', 'woman', 'woman', 'women_only'),
        maxDistanceKm: fc.integer({ min: 1, max: 50 }),
      },
      { noNullPrototype: true },
    )
    .map(({ gender, ...row }) => ({ ...row, isWoman: gender !== 'man', isWomenOnly: gender === 'women_only' }));
}

export function toViewer(row, relations = new Map()) {
  return { ...toPlayer(row), maxDistanceKm: row.maxDistanceKm, relations };
}
