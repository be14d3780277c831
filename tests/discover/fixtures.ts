import type { PartnerDetail } from '@/api/partners';
import type { Suggestion } from '@/api/suggestions';
import type { Schemas } from '@/api/types';

import { mockApi } from '../support';

export function buildPartner(firstName = 'Marta'): Schemas['Partner'] {
  return {
    id: firstName.toLowerCase(),
    firstName,
    level: 'C',
    style: 'net_player',
    side: 'left',
    coaching: 'none',
    communication: 'moderate',
  };
}

export function buildSuggestion(overrides: Partial<Suggestion> = {}): Suggestion {
  return {
    partner: buildPartner(),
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
    sharedSlots: [
      { day: 1, slot: 'eve' },
      { day: 3, slot: 'eve' },
      { day: 5, slot: 'am' },
    ],
    sharedClubs: [{ id: 'club-1', name: 'Club Norte', city: 'Madrid' }],
    distanceKm: 3,
    openInvite: null,
    rank: 1,
    isPriority: false,
    ...overrides,
  };
}

export function buildPartnerDetail(overrides: Partial<PartnerDetail> = {}): PartnerDetail {
  return {
    ...buildSuggestion(),
    canInvite: true,
    exclusionCode: null,
    reputation: { matchCount: 0, ratings: null },
    nextFreeSlot: { slotStart: '2031-01-14T18:30:00.000Z', timeZone: 'Europe/Madrid' },
    ...overrides,
  };
}

export function mockSuggestions(...suggestions: Suggestion[]) {
  mockApi('GET /suggestions', { suggestions, remainingInviteCount: 3 });
}
