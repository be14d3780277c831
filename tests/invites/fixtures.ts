import type { Invite } from '@/api/invites';
import type { Schemas } from '@/api/types';
import { moment } from '@/lib/moment';

import { mockApi, TEST_CLUB } from '../support';

/** Monday 1 March, 10:00 in Madrid. */
const NOW = '2027-03-01T09:00:00.000Z';

export const MARTA: Schemas['Partner'] = {
  id: 'marta',
  firstName: 'Marta',
  level: 'C',
  style: 'net_player',
  side: 'right',
  coaching: 'none',
  communication: 'moderate',
};

/** Fixes the clock at `NOW` for each test of the calling file, and leaves timers running. */
export function installTestClock() {
  beforeEach(() => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW));
  });
}

/** A pending invite from Marta for Thursday 4 March, 19:30 in Madrid. */
export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  return {
    id: 'invite-1',
    fromId: MARTA.id,
    toId: 'user-ana',
    clubId: TEST_CLUB.id,
    courtId: null,
    chatId: null,
    direction: 'incoming',
    status: 'pending',
    phase: 'pending',
    slotStart: '2027-03-04T18:30:00.000Z',
    slotEnd: '2027-03-04T20:00:00.000Z',
    createdAt: NOW,
    expiresAt: '2027-03-02T15:30:00.000Z',
    partnerId: MARTA.id,
    partner: MARTA,
    compatibility: {
      score: 95,
      factors: { skill: 28, style: 15, communication: 10, coaching: 8, side: 15, logistics: 19 },
      reasons: [{ factor: 'skill', code: 'skill_close', ratingGap: 12 }],
    },
    club: TEST_CLUB,
    court: null,
    chatPreview: null,
    ...overrides,
  };
}

export function buildMatch(overrides: Partial<Invite> = {}): Invite {
  const chatPreview = { chatId: 'chat-1', lastMessage: null, unreadCount: 0 };
  return buildInvite({
    status: 'accepted',
    phase: 'upcoming',
    chatId: 'chat-1',
    chatPreview,
    compatibility: null,
    ...overrides,
  });
}

/** Offers 19:00 to 21:00 in Madrid. */
export function buildDateOption(date: string, takenTimes: string[] = []): Schemas['InviteDateOption'] {
  const getInstant = (time: string) => moment.tz(`${date} ${time}`, TEST_CLUB.timeZone).toISOString();
  const times = ['19:00', '19:30', '20:00', '21:00'].map((time) => ({
    slotStart: getInstant(time),
    isTaken: takenTimes.includes(time),
  }));
  const isBooked = times.every(({ isTaken }) => isTaken);
  return { date, dayParts: ['eve'], times, suggestedStart: isBooked ? null : getInstant('19:30') };
}

export function buildOptions(
  dates = [buildDateOption('2027-03-04'), buildDateOption('2027-03-06')],
): Schemas['InviteOptions'] {
  return {
    clubs: [
      { ...TEST_CLUB, preferredBy: 'both', distanceKm: 2, courts: [{ id: 'court-3', label: '3', type: 'indoor' }] },
      { ...TEST_CLUB, id: 'club-2', name: 'La Dehesa', preferredBy: 'partner', distanceKm: 4, courts: [] },
    ],
    schedules: [
      {
        timeZone: TEST_CLUB.timeZone,
        dates,
        likeliestStart: dates.find(({ suggestedStart }) => suggestedStart)?.suggestedStart ?? null,
      },
    ],
    hasSharedSlots: true,
  };
}

export function mockSummary(overrides: Partial<Schemas['InviteSummary']> = {}) {
  const summary = {
    nextMatch: null,
    waitingInviteCount: 0,
    unreadMessageCount: 0,
    remainingInviteCount: 2,
    dailyInviteLimit: 3,
  };
  mockApi('GET /invites/summary', { ...summary, ...overrides });
}

export function mockInvites(...invites: Invite[]) {
  mockApi('GET /invites', ({ params }) => ({
    invites: invites.filter(({ direction }) => direction === params.direction),
    nextCursor: null,
  }));
}
