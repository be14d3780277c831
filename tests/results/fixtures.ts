import type { LevelChange, Match } from '@/api/results';

export const WON_RESULT: Match['result'] = {
  sets: [
    { us: 6, them: 3 },
    { us: 6, them: 4 },
  ],
  outcome: 'win',
  isSubmittedByViewer: true,
};

/** An open match with Diego, without a result. */
export function buildMatch(overrides: Partial<Match> = {}): Match {
  return {
    inviteId: 'invite-1',
    partner: { id: 'user-diego', firstName: 'Diego' },
    clubName: 'Club Norte',
    timeZone: 'Europe/Madrid',
    slotStart: '2025-03-04T18:30:00.000Z',
    slotEnd: '2025-03-04T20:00:00.000Z',
    ratingDeadline: '2025-03-11T18:30:00.000Z',
    state: 'open',
    result: null,
    sidePlayed: null,
    levelChange: null,
    ...overrides,
  };
}

/** A match won 6-3 6-4 in which the viewer gave 5 stars and rose from 150 to 166. */
export function buildRatedMatch(change: Partial<LevelChange> = {}, overrides: Partial<Match> = {}): Match {
  const levelChange: LevelChange = {
    levelRatingBefore: 150,
    levelRatingAfter: 166,
    levelBefore: 'C',
    levelAfter: 'C',
    outcomeTerm: 8,
    starsTerm: 8,
    clampTerm: 0,
    stars: 5,
    starsSource: 'provisional',
    ...change,
  };
  return buildMatch({ state: 'rated', result: WON_RESULT, sidePlayed: 'left', levelChange, ...overrides });
}
