import { randomInt } from 'node:crypto';
import type { Database } from '../db/pool.ts';
import { DAY_MS } from '../durations.ts';
import { ApiError } from '../http/errors.ts';
import { requireProfile } from '../profiles/queries.ts';
import type { MembershipCode } from './schemas.ts';

// Crockford's base 32, which omits I, L and O because they are mistaken for 1 and 0.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 8;
const CODE_LIFETIME_MS = DAY_MS;

function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

function normalizeCode(typedCode: string): string {
  return typedCode
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Replaces the user's previous code, if any. */
export async function createMembershipCode(db: Database, userId: string, now: Date): Promise<MembershipCode> {
  await requireProfile(db, userId);
  const code = generateCode();
  const expiresAt = new Date(now.getTime() + CODE_LIFETIME_MS);
  await db.query(
    `INSERT INTO membership_codes (user_id, code, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET code = $2, expires_at = $3`,
    [userId, code, expiresAt],
  );
  return { code, expiresAt };
}

export async function findActiveMembershipCode(
  db: Database,
  userId: string,
  now: Date,
): Promise<MembershipCode | null> {
  const { rows } = await db.query<MembershipCode>(
    'SELECT code, expires_at AS "expiresAt" FROM membership_codes WHERE user_id = $1 AND expires_at > $2',
    [userId, now],
  );
  return rows[0] ?? null;
}

/** Locks the code's owner, deletes the code and returns the owner's id. Exactly one of several concurrent calls succeeds. */
export async function consumeMembershipCode(db: Database, typedCode: string, now: Date): Promise<string> {
  const { rows } = await db.query<{ userId: string }>(
    `WITH owner AS (
       SELECT id FROM membership_codes JOIN users ON id = user_id
       WHERE code = $1 AND suspended_at IS NULL FOR NO KEY UPDATE OF users
     )
     DELETE FROM membership_codes USING owner WHERE user_id = owner.id AND code = $1 AND expires_at > $2
     RETURNING user_id AS "userId"`,
    [normalizeCode(typedCode), now],
  );
  if (!rows[0]) throw new ApiError('membership_code_invalid', 'code is unknown, already used or expired');
  return rows[0].userId;
}
