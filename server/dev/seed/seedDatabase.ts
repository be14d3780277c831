import type { Pool } from 'pg';
import type { Coordinates } from '../../src/coordinates.ts';
import { type Database, runTransaction } from '../../src/db/pool.ts';
import { seedChats } from './chats.ts';
import { seedClubs } from './clubs.ts';
import { seedInvites } from './invites.ts';
import { seedNamedPlayers } from './namedPlayers.ts';
import { refreshSeedActivity, seedPopulation } from './population.ts';
import { seedPortal } from './portal.ts';
import { seedResults } from './results.ts';
import type { SeedContext } from './seedContext.ts';

async function seedCity(db: Database, center: Coordinates, now: Date): Promise<void> {
  const clubs = await seedClubs(db, center);
  const cityClubs = Object.values(clubs).filter((club) => club !== clubs.outpost);
  const context: SeedContext = {
    db,
    now,
    clubs,
    userIds: await seedNamedPlayers(db, clubs, now),
    populationIds: await seedPopulation(db, cityClubs, now),
  };
  await seedResults(context);
  await seedInvites(context);
  await seedChats(context);
  await seedPortal(context);
}

/** Seeds an invented city around `center`, unless the database already has users. */
export async function seedDatabase(pool: Pool, center: Coordinates, now: Date): Promise<void> {
  await runTransaction(pool, async (client) => {
    const { rowCount } = await client.query('SELECT FROM users LIMIT 1');
    if (rowCount === 0) await seedCity(client, center, now);
    await refreshSeedActivity(client, now);
  });
}
