import { type Database, getOnlyRow } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';
import { getBandMidpoint } from './attributes.ts';
import { encodeAvailability } from './availability.ts';
import type { HomePosition, Me, Profile, ProfileInput, Settings } from './schemas.ts';

type UserRow = Omit<Me, 'plan' | 'premiumSource' | 'role' | 'profile'>;

export interface ProfileRow extends Omit<Profile, 'level' | 'availability' | 'clubs' | 'pause'> {
  availabilityMask: number;
  /** pg parses the timestamp 'infinity' as the number Infinity. */
  pausedUntil: Date | number | null;
}

export async function getUser(db: Database, userId: string): Promise<UserRow> {
  const result = await db.query<UserRow>(
    `SELECT id, email, display_name AS "displayName", admin_club_id AS "adminClubId", time_zone AS "timeZone",
       language, notifications_enabled AS "notificationsEnabled"
     FROM users WHERE id = $1`,
    [userId],
  );
  return getOnlyRow(result);
}

export async function findProfile(db: Database, userId: string): Promise<ProfileRow | undefined> {
  const { rows } = await db.query<ProfileRow>(
    `SELECT level_rating AS "levelRating", style, side, coaching, communication,
       availability_mask AS "availabilityMask", club_ids AS "clubIds", max_distance_km AS "maxDistanceKm",
       country_code AS "countryCode", home_lat AS "homeLat", home_lon AS "homeLon", gender,
       is_women_only AS "isWomenOnly", paused_until AS "pausedUntil"
     FROM profiles WHERE user_id = $1`,
    [userId],
  );
  return rows[0];
}

export async function requireProfile(db: Database, userId: string): Promise<ProfileRow> {
  const profile = await findProfile(db, userId);
  if (!profile) throw new ApiError('profile_required', 'the user has no profile: call PUT /me/profile first');
  return profile;
}

export async function updateNameAndTimeZone(db: Database, userId: string, input: ProfileInput): Promise<void> {
  await db.query('UPDATE users SET display_name = $2, time_zone = $3 WHERE id = $1', [
    userId,
    input.displayName,
    input.timeZone,
  ]);
}

/** Writes every field but the home position. `input.level` is used on insert only. */
export async function upsertProfile(db: Database, userId: string, input: ProfileInput, now: Date): Promise<void> {
  await db.query(
    `INSERT INTO profiles (user_id, level_rating, initial_level_rating, style, side, coaching, communication,
       availability_mask, club_ids, max_distance_km, gender, is_women_only, created_at, country_code, lat, lon)
     SELECT $1, $2, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, country_code, lat, lon
     FROM clubs WHERE id = ($8::uuid[])[1]
     ON CONFLICT (user_id) DO UPDATE SET style = $3, side = $4, coaching = $5, communication = $6,
       availability_mask = $7, club_ids = $8, max_distance_km = $9, gender = $10, is_women_only = $11,
       country_code = excluded.country_code`,
    [
      userId,
      getBandMidpoint(input.level),
      input.style,
      input.side,
      input.coaching,
      input.communication,
      encodeAvailability(input.availability),
      input.clubIds,
      input.maxDistanceKm,
      input.gender,
      input.isWomenOnly,
      now,
    ],
  );
}

/** Stores `home` with 3 decimals, and the matching position (`home`, else the first club) with 2. */
export async function updatePosition(db: Database, userId: string, home: HomePosition | null): Promise<void> {
  await db.query(
    `UPDATE profiles SET home_lat = round($2::numeric, 3), home_lon = round($3::numeric, 3),
       lat = round(coalesce(round($2, 3), clubs.lat::numeric), 2),
       lon = round(coalesce(round($3, 3), clubs.lon::numeric), 2)
     FROM clubs WHERE user_id = $1 AND clubs.id = club_ids[1]`,
    [userId, home?.homeLat, home?.homeLon],
  );
}

export async function updatePausedUntil(db: Database, userId: string, until: Date | 'infinity' | null): Promise<void> {
  await db.query('UPDATE profiles SET paused_until = $2 WHERE user_id = $1', [userId, until]);
}

export async function updateSettings(db: Database, userId: string, settings: Settings): Promise<void> {
  await db.query(
    `UPDATE users SET time_zone = coalesce($2, time_zone), language = coalesce($3, language),
       notifications_enabled = coalesce($4, notifications_enabled)
     WHERE id = $1 AND deleted_at IS NULL`,
    [userId, settings.timeZone, settings.language, settings.notificationsEnabled],
  );
}
