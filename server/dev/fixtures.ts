import { randomUUID } from 'node:crypto';
import { upsertUserByEmail } from '../src/auth/queries.ts';
import type { Court } from '../src/clubs/schemas.ts';
import { type Database, getOnlyRow } from '../src/db/pool.ts';
import { updateNameAndTimeZone, updatePosition, upsertProfile } from '../src/profiles/queries.ts';
import type { HomePosition, ProfileInput } from '../src/profiles/schemas.ts';

// Row builders shared by the dev seed and the tests.

export interface PlayerFixture extends Omit<ProfileInput, keyof HomePosition> {
  email: string;
  home?: HomePosition;
  /** Defaults to the midpoint of `level`. */
  levelRating?: number;
  isPremium?: boolean;
}

export interface InviteFixture {
  fromId: string;
  toId: string;
  clubId: string;
  courtId?: string;
  slotStart: Date;
  status: 'pending' | 'accepted' | 'declined' | 'cancelled' | 'expired' | 'completed';
  createdAt: Date;
}

/** Inserts one court per entry of `types`, labelled from 1, and returns their ids. */
export async function insertCourts(db: Database, clubId: string, types: Court['type'][]): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `INSERT INTO courts (club_id, label, type, sort_index)
     SELECT $1, number::text, type, number FROM unnest($2::text[]) WITH ORDINALITY AS court (type, number)
     RETURNING id`,
    [clubId, types],
  );
  return rows.map(({ id }) => id);
}

/** Inserts a user with a profile and returns the user's id. */
export async function insertPlayer(db: Database, player: PlayerFixture, now: Date): Promise<string> {
  const userId = await upsertUserByEmail(db, player.email, now);
  await updateNameAndTimeZone(db, userId, player);
  await upsertProfile(db, userId, { isWomenOnly: false, ...player }, now);
  await updatePosition(db, userId, player.home ?? null);
  if (player.levelRating !== undefined) {
    await db.query('UPDATE profiles SET level_rating = $2, initial_level_rating = $2 WHERE user_id = $1', [
      userId,
      player.levelRating,
    ]);
  }
  if (player.isPremium) {
    await db.query(
      `INSERT INTO subscriptions (transaction_id, user_id, product_id, expires_at)
       VALUES ($1, $2, 'premium_yearly', $3::timestamptz + interval '1 year')`,
      [randomUUID(), userId, now],
    );
  }
  return userId;
}

/** Inserts an invite in any status, with its chat when it is accepted or completed. */
export async function insertInviteFixture(
  db: Database,
  invite: InviteFixture,
): Promise<{ inviteId: string; chatId: string | null }> {
  const result = await db.query<{ inviteId: string; chatId: string | null }>(
    `WITH invite AS (
       INSERT INTO invites (request_id, from_id, to_id, club_id, court_id, slot_start, status, created_at,
         status_changed_at, expires_at)
       VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6, $7, $7, least($5, $7::timestamptz + interval '48 hours'))
       RETURNING id, status
     ), chat AS (
       INSERT INTO chats (invite_id) SELECT id FROM invite WHERE status IN ('accepted', 'completed') RETURNING id
     )
     SELECT id AS "inviteId", (SELECT id FROM chat) AS "chatId" FROM invite`,
    [invite.fromId, invite.toId, invite.clubId, invite.courtId, invite.slotStart, invite.status, invite.createdAt],
  );
  return getOnlyRow(result);
}
