import type { Me } from '@/api/me';
import type { Schemas } from '@/api/types';

export const TEST_CLUB: Schemas['Club'] = {
  id: 'club-1',
  name: 'Club Norte',
  city: 'Madrid',
  timeZone: 'Europe/Madrid',
  courtCount: 4,
  lat: 40.45,
  lon: -3.69,
  countryCode: 'ES',
  isPartner: false,
  isImported: false,
};

type MeOverrides = Partial<Omit<Me, 'profile'>> & { profile?: Partial<Schemas['Profile']> | null };

/** A free level C player in Madrid who has finished onboarding, unless `profile` is null. */
export function buildMe({ profile, ...overrides }: MeOverrides = {}): Me {
  const fullProfile: Schemas['Profile'] = {
    level: 'C',
    levelRating: 150,
    style: 'aggressive_baseliner',
    side: 'left',
    coaching: 'none',
    communication: 'moderate',
    availability: [
      { day: 1, slot: 'eve' },
      { day: 5, slot: 'am' },
    ],
    clubIds: [TEST_CLUB.id],
    clubs: [TEST_CLUB],
    maxDistanceKm: 15,
    countryCode: 'ES',
    homeLat: null,
    homeLon: null,
    gender: null,
    isWomenOnly: false,
    pause: null,
    ...profile,
  };
  return {
    id: 'user-ana',
    email: 'ana@example.com',
    displayName: 'Ana Ruiz',
    plan: 'free',
    premiumSource: 'none',
    role: 'player',
    adminClubId: null,
    timeZone: 'Europe/Madrid',
    language: 'en',
    notificationsEnabled: true,
    profile: profile === null ? null : fullProfile,
    ...overrides,
  };
}
