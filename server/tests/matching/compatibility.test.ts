import { describe, expect, it } from 'vitest';
import { calculateCompatibility } from '../../src/matching/compatibility.ts';
import { calculateFactorValues } from '../../src/matching/factors.ts';
import { calculateDistanceKm, convertToPosition } from '../../src/matching/geography.ts';
import { getDisplayDistanceKm } from '../../src/matching/player.ts';
import { calculateScore, getDownRankCodes } from '../../src/matching/score.ts';
import { createPlayer, createViewer, getPositionAt } from './support.ts';

const getValues = (viewer, candidate) => calculateFactorValues(createViewer(viewer), createPlayer(candidate));

describe('worked examples', () => {
  it('scores a complementary pair 95 and gives the leftover point to logistics', () => {
    const viewer = createViewer({ style: 'aggressive_baseliner', side: 'right' });
    const candidate = createPlayer({ levelRating: 162, style: 'net_player', side: 'left', ...getPositionAt(3) });

    expect(calculateCompatibility(viewer, candidate)).toEqual({
      score: 95,
      factors: { skill: 28, style: 15, communication: 10, coaching: 8, side: 15, logistics: 19 },
      reasons: [
        { factor: 'style', code: 'style_complementary', viewer: 'aggressive_baseliner', partner: 'net_player' },
        { factor: 'side', code: 'side_opposite', viewer: 'right', partner: 'left' },
        { factor: 'communication', code: 'communication_same', viewer: 'moderate', partner: 'moderate' },
        { factor: 'skill', code: 'skill_close', ratingGap: 12 },
        { factor: 'logistics', code: 'logistics_shared_slots', sharedSlotCount: 3, distanceKm: 3 },
        { factor: 'coaching', code: 'coaching_same', viewer: 'none', partner: 'none' },
      ],
    });
  });

  it('rounds 59.5 up although its floating-point sum is 59.49999999999999', () => {
    const values = { skill: 0.57, style: 1, communication: 1, coaching: 1, side: 0.2, logistics: 0.22 };

    expect(calculateScore(values)).toBe(60);
  });

  it('scores two left-side defenders 59 and breaks the remainder tie in factor order', () => {
    const viewer = createViewer({ style: 'defender', side: 'left' });
    const candidate = createPlayer({
      levelRating: 200,
      style: 'defender',
      side: 'left',
      communication: 'quiet',
      coaching: 'coaches',
      availabilityMask: 0b1,
    });

    expect(calculateCompatibility(viewer, candidate)).toMatchObject({
      score: 59,
      factors: { skill: 23, style: 10, communication: 6, coaching: 5, side: 3, logistics: 12 },
    });
  });
});

describe('factors', () => {
  it.each([
    ['style', 'net_player', 'aggressive_baseliner', 1],
    ['style', 'all_court', 'all_court', 0.8],
    ['style', 'all_court', 'net_player', 0.8],
    ['style', 'defender', 'net_player', 0.8],
    ['style', 'defender', 'aggressive_baseliner', 0.8],
    ['style', 'net_player', 'net_player', 0.7],
    ['side', 'left', 'right', 1],
    ['side', 'either', 'either', 1],
    ['side', 'either', 'left', 1],
    ['side', 'right', 'right', 0.2],
    ['coaching', 'wants_tips', 'coaches', 1],
    ['coaching', 'coaches', 'coaches', 0.8],
    ['coaching', 'none', 'wants_tips', 0.5],
    ['communication', 'quiet', 'quiet', 1],
    ['communication', 'moderate', 'talkative', 0.6],
    ['communication', 'quiet', 'talkative', 0.3],
  ])('values %s %s with %s at %d in both directions', (factor, first, second, expected) => {
    const forward = getValues({ [factor]: first }, { [factor]: second })[factor];
    const backward = getValues({ [factor]: second }, { [factor]: first })[factor];

    expect([forward, backward]).toEqual([expected, expected]);
  });

  it('floors skill at 0', () => {
    expect(getValues({ levelRating: 50 }, { levelRating: 450 }).skill).toBe(0);
  });

  it('floors the distance term at 0 beyond the limit of the viewer', () => {
    expect(getValues({ maxDistanceKm: 5 }, getPositionAt(20)).logistics).toBe(0.6);
  });

  it('caps the slot term at three shared slots', () => {
    expect(getValues({ availabilityMask: 0x1fffff }, { availabilityMask: 0x1fffff }).logistics).toBe(1);
  });
});

describe('reasons', () => {
  it.each([
    [150, 'skill_same'],
    [190, 'skill_close'],
    [191, 'skill_higher'],
    [109, 'skill_lower'],
  ])('describes a rating of %i against 150 as %s', (levelRating, code) => {
    const { reasons } = calculateCompatibility(createViewer(), createPlayer({ levelRating }));

    expect(reasons.find(({ factor }) => factor === 'skill').code).toBe(code);
  });

  it('puts the heavier factor first on a tie', () => {
    const { reasons } = calculateCompatibility(createViewer(), createPlayer());

    expect(reasons.map(({ factor }) => factor)).toEqual([
      'skill',
      'logistics',
      'side',
      'communication',
      'style',
      'coaching',
    ]);
  });
});

describe('down-ranking', () => {
  it.each([
    ['a skill factor of exactly 0.3', { levelRating: 290 }, []],
    ['a skill factor of 0.295', { levelRating: 291 }, ['low_skill']],
    ['a communication factor of 0.3', { communication: 'talkative' }, []],
    ['the same side', { side: 'left' }, ['low_side']],
    ['one slot at 14 of 15 km', { availabilityMask: 0b1, ...getPositionAt(14) }, ['low_logistics']],
  ])('classifies %s', (_title, candidate, expected) => {
    expect(getDownRankCodes(getValues({ side: 'left', communication: 'quiet' }, candidate))).toEqual(expected);
  });
});

describe('distance', () => {
  it.each([
    ['Madrid and Barcelona', { lat: 40.42, lon: -3.7 }, { lat: 41.39, lon: 2.17 }, 505],
    ['two points across the antimeridian', { lat: 0, lon: 179.95 }, { lat: 0, lon: -179.95 }, 11],
    ['antipodes', { lat: 30, lon: 20 }, { lat: -30, lon: -160 }, 20015],
  ])('measures %s', (_title, from, to, expectedKm) => {
    expect(Math.round(calculateDistanceKm(convertToPosition(from), convertToPosition(to)))).toBe(expectedKm);
  });

  it('shows 15.2 km as 16 when the limit is 15', () => {
    expect(getDisplayDistanceKm(createViewer(), createPlayer(getPositionAt(15.2)))).toBe(16);
  });
});
