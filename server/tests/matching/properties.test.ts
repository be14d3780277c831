import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateCompatibility } from '../../src/matching/compatibility.ts';
import { getExclusionCode, getVisibility } from '../../src/matching/eligibility.ts';
import { calculateFactorValues, FACTORS } from '../../src/matching/factors.ts';
import { createPrunedSelector } from '../../src/matching/prunedRanking.ts';
import { getCandidateIds, selectTopCandidates } from '../../src/matching/ranking.ts';
import { FACTOR_WEIGHTS } from '../../src/matching/score.ts';
import { createCandidateIndex } from '../../src/matching/candidateIndex.ts';
import { convertToPlayer, createPlayerRowArbitrary, convertToViewer } from './arbitraries.ts';
import { createPlayer, createViewer } from './support.ts';

const SEED = 1;
const rowArbitrary = createPlayerRowArbitrary({ lat: 40.42, lon: -3.7 }, 20);
const populationArbitrary = fc.uniqueArray(rowArbitrary, { maxLength: 300, size: 'max', selector: ({ id }) => id });

/** Gives the viewer one relation of each type, to the first players of the population. */
function createRelations(rows) {
  const types = ['blocked_by', 'blocked', 'declined', 'dismissed'];
  return new Map(rows.slice(0, 4).map(({ id }, index) => [id, { type: types[index] }]));
}

it('allocates points that add up to the score, each within one point of its weighted value', () => {
  const property = fc.property(rowArbitrary, rowArbitrary, (viewerRow, candidateRow) => {
    const pair = [convertToViewer(viewerRow), convertToPlayer(candidateRow)] as const;
    const { score, factors } = calculateCompatibility(...pair);
    const values = calculateFactorValues(...pair);

    expect(FACTORS.reduce((sum, factor) => sum + factors[factor], 0)).toBe(score);
    expect(
      FACTORS.filter((factor) => Math.abs(factors[factor] - FACTOR_WEIGHTS[factor] * values[factor]) >= 1),
    ).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 5_000 });
});

it('rounds as integer arithmetic does for every rating gap and slot count, exact halves included', () => {
  for (let ratingGap = 0; ratingGap <= 200; ratingGap++) {
    for (const slotCount of [1, 2, 3]) {
      const viewer = createViewer({ levelRating: 0, style: 'defender' });
      const candidate = createPlayer({
        levelRating: ratingGap,
        style: 'defender',
        availabilityMask: 2 ** slotCount - 1,
      });
      const hundredths = 3000 - 15 * ratingGap + 1050 + 1000 + 800 + 1500 + 400 * slotCount + 800;

      expect(calculateCompatibility(viewer, candidate).score).toBe(Math.floor((hundredths + 50) / 100));
    }
  }
});

it('ranks no excluded or hidden candidate', () => {
  const property = fc.property(rowArbitrary, populationArbitrary, (viewerRow, rows) => {
    const viewer = convertToViewer(viewerRow, createRelations(rows));

    for (const { candidate } of selectTopCandidates(viewer, rows.map(convertToPlayer))) {
      expect([getVisibility(viewer, candidate), getExclusionCode(viewer, candidate)]).toEqual(['visible', null]);
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 50 });
});

it('selects with pruning exactly what the full scan selects', () => {
  const property = fc.property(populationArbitrary, (rows) => {
    const players = rows.map(convertToPlayer);
    const viewers = rows.map((row) => convertToViewer(row, createRelations(rows)));
    const selectPruned = createPrunedSelector(createCandidateIndex(players));

    expect(viewers.map((viewer) => getCandidateIds(selectPruned(viewer)))).toEqual(
      viewers.map((viewer) => getCandidateIds(selectTopCandidates(viewer, players))),
    );
  });
  fc.assert(property, { seed: SEED, numRuns: 30, endOnFailure: true });
});
