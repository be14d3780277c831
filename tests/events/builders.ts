import type { PlayerEvent } from '@/api/events';
import { moment } from '@/lib/moment';

import { TEST_CLUB } from '../support';

/** 15 January of next year, when Madrid is one hour ahead of UTC. */
export const EVENT_DATE = `${moment().year() + 1}-01-15`;

/** An open event from 19:00 to 21:00 in Madrid, for levels C to B, with 5 of 8 places taken. */
export function buildEvent(overrides: Partial<PlayerEvent> = {}): PlayerEvent {
  return {
    id: 'event-1',
    club: TEST_CLUB,
    title: 'Americano',
    start: `${EVENT_DATE}T18:00:00.000Z`,
    end: `${EVENT_DATE}T20:00:00.000Z`,
    minLevel: 'C',
    maxLevel: 'B',
    capacity: 8,
    signupCount: 5,
    status: 'open',
    isSignedUp: false,
    signupRefusal: null,
    ...overrides,
  };
}

export const buildEventPage = (...events: PlayerEvent[]) => ({ events, nextCursor: null });
