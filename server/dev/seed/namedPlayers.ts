import type { Database } from '../../src/db/pool.ts';
import { getLevel } from '../../src/profiles/attributes.ts';
import type { AvailabilitySlot } from '../../src/profiles/availability.ts';
import { insertPlayer, type PlayerFixture } from '../fixtures.ts';
import type { ClubKey, SeedClub } from './clubs.ts';

interface NamedPlayer extends Partial<PlayerFixture> {
  displayName: string;
  levelRating: number;
  clubKeys: [ClubKey, ...ClubKey[]];
}

const USUAL_WEEK: AvailabilitySlot[] = [
  { day: 1, slot: 'eve' },
  { day: 3, slot: 'eve' },
  { day: 5, slot: 'am' },
  { day: 6, slot: 'am' },
  { day: 6, slot: 'pm' },
];

// The test logins, and the players that their invites, chats and results refer to.
const NAMED_PLAYERS = {
  alex: {
    displayName: 'Alex Moreno',
    levelRating: 150,
    style: 'aggressive_baseliner',
    side: 'right',
    clubKeys: ['norte', 'bandeja'],
  },
  sam: { displayName: 'Sam Rivera', levelRating: 150, side: 'right', isPremium: true, clubKeys: ['norte', 'fabrica'] },
  carmen: { displayName: 'Carmen Vidal', levelRating: 250, style: 'defender', gender: 'woman', clubKeys: ['norte'] },
  noor: { displayName: 'Noor Haddad', levelRating: 150, clubKeys: ['outpost'] },
  marta: {
    displayName: 'Marta Soler',
    levelRating: 162,
    style: 'net_player',
    gender: 'woman',
    clubKeys: ['dehesa', 'norte'],
  },
  diego: { displayName: 'Diego Prat', levelRating: 140, style: 'defender', clubKeys: ['norte'] },
  lucia: {
    displayName: 'Lucía Ferrer',
    levelRating: 171,
    style: 'net_player',
    gender: 'woman',
    clubKeys: ['fabrica', 'norte'],
  },
  omar: { displayName: 'Omar Benali', levelRating: 96, communication: 'talkative', clubKeys: ['dehesa'] },
  sofia: { displayName: 'Sofia Ricci', levelRating: 188, coaching: 'coaches', gender: 'woman', clubKeys: ['bandeja'] },
  jonas: {
    displayName: 'Jonas Berg',
    levelRating: 204,
    side: 'either',
    isPremium: true,
    clubKeys: ['bandeja', 'norte'],
  },
  ines: {
    displayName: 'Inés Roca',
    levelRating: 133,
    style: 'defender',
    gender: 'woman',
    clubKeys: ['azotea', 'norte'],
  },
  maximiliana: {
    displayName: 'Maximiliana-Guadalupe Oyarzun',
    levelRating: 155,
    style: 'net_player',
    communication: 'talkative',
    coaching: 'wants_tips',
    gender: 'woman',
    clubKeys: ['municipal', 'norte'],
  },
} satisfies Record<string, NamedPlayer>;

export type PlayerKey = keyof typeof NAMED_PLAYERS;

export const SEED_EMAIL_DOMAIN = 'dupla.example';

export const TEST_LOGINS = [
  { email: `alex@${SEED_EMAIL_DOMAIN}`, label: 'Alex, free player' },
  { email: `sam@${SEED_EMAIL_DOMAIN}`, label: 'Sam, Premium player' },
  { email: `carmen@${SEED_EMAIL_DOMAIN}`, label: 'Carmen, club admin' },
  { email: `noor@${SEED_EMAIL_DOMAIN}`, label: 'Noor, first in town' },
  { email: `diego@${SEED_EMAIL_DOMAIN}`, label: 'Diego, Alex’s partner' },
];

/** Returns the user id of each named player. */
export async function seedNamedPlayers(
  db: Database,
  clubs: Record<ClubKey, SeedClub>,
  now: Date,
): Promise<Record<PlayerKey, string>> {
  const entries: [string, string][] = [];
  for (const [key, { clubKeys, ...attributes }] of Object.entries<NamedPlayer>(NAMED_PLAYERS)) {
    const player: PlayerFixture = {
      email: `${key}@${SEED_EMAIL_DOMAIN}`,
      level: getLevel(attributes.levelRating),
      style: 'all_court',
      side: 'left',
      coaching: 'none',
      communication: 'moderate',
      availability: USUAL_WEEK,
      clubIds: clubKeys.map((clubKey) => clubs[clubKey].id),
      maxDistanceKm: 15,
      timeZone: clubs[clubKeys[0]].timeZone,
      ...attributes,
    };
    entries.push([key, await insertPlayer(db, player, now)]);
  }
  return Object.fromEntries(entries) as Record<PlayerKey, string>;
}
