import { describe, expect, it } from 'vitest';
import { getExclusionCode } from '../../src/matching/eligibility.ts';
import { applyPremiumPriority, getCandidateIds, selectTopCandidates } from '../../src/matching/ranking.ts';
import { createPlayer, createViewer, getPositionAt } from './support.ts';

describe('exclusion codes', () => {
  const declined = { type: 'declined', until: '2027-03-15T09:00:00Z' };
  const inactive = { status: 'inactive' };
  const far = { ...inactive, ...getPositionAt(16) };
  const busy = { ...far, availabilityMask: 0b1000 };
  const stronger = { ...busy, levelRating: 300 };

  it.each([
    ['blocked', stronger, { type: 'blocked' }],
    ['level_gap', stronger, declined],
    ['no_shared_slot', busy, declined],
    ['too_far', far, declined],
    ['declined_recently', inactive, declined],
    ['inactive', inactive, undefined],
    [null, { levelRating: 299 }, undefined],
  ])('reports %s ahead of every later code', (expected, candidate, relation) => {
    const viewer = createViewer({ relations: new Map(relation && [['candidate', relation]]) });

    expect(getExclusionCode(viewer, createPlayer(candidate))).toBe(expected);
  });
});

describe('selection', () => {
  it('orders by score, then shared slot count, then id', () => {
    const viewer = createViewer({ availabilityMask: 0b1111 });
    const candidates = [
      createPlayer({ id: 'a', levelRating: 190 }),
      createPlayer({ id: 'c' }),
      createPlayer({ id: 'b' }),
      createPlayer({ id: 'd', availabilityMask: 0b1111 }),
    ];

    expect(getCandidateIds(selectTopCandidates(viewer, candidates))).toEqual(['d', 'b', 'c', 'a']);
  });

  it('keeps the best ten', () => {
    const candidates = [...'lkjihgfedcba'].map((id) => createPlayer({ id }));

    expect(getCandidateIds(selectTopCandidates(createViewer(), candidates)).join('')).toBe('abcdefghij');
  });
});

describe('premium priority', () => {
  const toScored = (id, score, isPremium) => ({ candidate: { id, isPremium }, score });

  it.each([
    [
      85,
      [
        ['premium', true],
        ['free', false],
      ],
    ],
    [
      84,
      [
        ['free', false],
        ['premium', false],
      ],
    ],
  ])('orders a premium candidate scoring %i against a free one scoring 90', (score, expected) => {
    const ordered = applyPremiumPriority([toScored('free', 90, false), toScored('premium', score, true)]);

    expect(ordered.map(({ candidate, isPriority }) => [candidate.id, isPriority])).toEqual(expected);
  });

  it('does not tag a premium candidate who was first anyway', () => {
    expect(applyPremiumPriority([toScored('premium', 95, true), toScored('free', 90, false)])[0].isPriority).toBe(
      false,
    );
  });
});
