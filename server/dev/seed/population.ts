import type { Database } from '../../src/db/pool.ts';
import { COMMUNICATION_PREFERENCES, getBandMidpoint, type Level, STYLES } from '../../src/profiles/attributes.ts';
import { ALL_SLOTS } from '../../src/profiles/availability.ts';
import { insertPlayer, type PlayerFixture } from '../fixtures.ts';
import { createRandom, type Random } from '../random.ts';
import type { SeedClub } from './clubs.ts';
import { SEED_EMAIL_DOMAIN } from './namedPlayers.ts';

const PLAYER_COUNT = 290;
const INACTIVE_PLAYER_COUNT = 8;

const WOMEN_NAMES = `Elena Nora Paula Clara Irene Alba Julia Laura Sara Noa Vera Aitana Chloé Camille Amina Yasmin Freya
  Ingrid Giulia Beatriz Valentina Mei Olga Leire Nuria Rocío Emma Hana Zoe Teresa Ainhoa Lola`.split(/\s+/);
const MEN_NAMES = `Pablo Hugo Mateo Leo Álvaro Iker Nico Bruno Marc Javier Tomás Raúl Théo Louis Karim Yusuf Lars Erik
  Luca João Santiago Kenji Ivan Unai Jordi Rubén Oliver Adam Gael Martín Andrés Sergio`.split(/\s+/);
const SURNAMES = 'Alonso Campos Duarte Esteve Fuentes Gallego Herrera Iglesias Lozano Marín Navarro Ortega'.split(' ');

// Repeated entries weight the draw.
const LEVEL_DRAW: Level[] = ['D', 'D', 'C', 'C', 'C', 'C', 'B', 'B', 'B', 'A', 'A', 'AElite'];
const SLOT_DRAW = [...ALL_SLOTS, ...ALL_SLOTS.filter(({ day, slot }) => slot === 'eve' || day >= 5)];

function generatePlayer(random: Random, index: number, clubs: SeedClub[]): PlayerFixture {
  const isWoman = random.nextFraction() < 0.45;
  const level = random.pickItem(LEVEL_DRAW);
  const firstClub = random.pickItem(clubs);
  const home = random.pickPosition(firstClub, 3);
  return {
    email: `player${index}@${SEED_EMAIL_DOMAIN}`,
    displayName: `${random.pickItem(isWoman ? WOMEN_NAMES : MEN_NAMES)} ${random.pickItem(SURNAMES)}`,
    gender: isWoman ? 'woman' : 'man',
    isWomenOnly: isWoman && random.nextFraction() < 0.08,
    level,
    levelRating: getBandMidpoint(level) + random.nextInteger(-48, 48),
    style: random.pickItem(STYLES),
    side: random.pickItem(['left', 'left', 'right', 'right', 'either'] as const),
    coaching: random.pickItem(['none', 'none', 'none', 'wants_tips', 'wants_tips', 'coaches'] as const),
    communication: random.pickItem(COMMUNICATION_PREFERENCES),
    availability: Array.from({ length: random.nextInteger(3, 8) }, () => random.pickItem(SLOT_DRAW)),
    clubIds: [...new Set([firstClub.id, random.pickItem(clubs).id])],
    maxDistanceKm: random.pickItem([10, 15, 15, 20, 30]),
    timeZone: firstClub.timeZone,
    home: { homeLat: home.lat, homeLon: home.lon },
    isPremium: random.nextFraction() < 0.1,
  };
}

/** Inserts the city's generated players, and returns their user ids. */
export async function seedPopulation(db: Database, clubs: SeedClub[], now: Date): Promise<string[]> {
  const random = createRandom(20_270);
  const userIds: string[] = [];
  for (let index = 0; index < PLAYER_COUNT; index += 1) {
    userIds.push(await insertPlayer(db, generatePlayer(random, index, clubs), now));
  }
  return userIds;
}

/** Marks the seeded players as active today, but for a few, so that an old dev database still has suggestions. */
export async function refreshSeedActivity(db: Database, now: Date): Promise<void> {
  const inactiveEmails = Array.from(
    { length: INACTIVE_PLAYER_COUNT },
    (_value, index) => `player${PLAYER_COUNT - 1 - index}@${SEED_EMAIL_DOMAIN}`,
  );
  await db.query(
    `UPDATE users SET last_active_at = CASE WHEN email = ANY($2) THEN $1::timestamptz - interval '45 days' ELSE $1 END
     WHERE email LIKE $3`,
    [now, inactiveEmails, `%@${SEED_EMAIL_DOMAIN}`],
  );
}
