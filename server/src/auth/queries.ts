import { type Database, getOnlyRow } from '../db/pool.ts';

interface SignInCode {
  attemptCount: number;
  expiresAt: Date;
}

/** Replaces the address's previous code, if any. */
export async function upsertSignInCode(db: Database, email: string, codeHash: Buffer, expiresAt: Date): Promise<void> {
  await db.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [email, codeHash, expiresAt],
  );
}

export async function recordCodeAttempt(db: Database, email: string): Promise<SignInCode | undefined> {
  const { rows } = await db.query<SignInCode>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = $1
     RETURNING attempt_count AS "attemptCount", expires_at AS "expiresAt"`,
    [email],
  );
  return rows[0];
}

/** Returns true for exactly one of several concurrent calls with the right `codeHash`. */
export async function consumeSignInCode(db: Database, email: string, codeHash: Buffer): Promise<boolean> {
  const { rowCount } = await db.query('DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2', [
    email,
    codeHash,
  ]);
  return rowCount === 1;
}

/** Returns the id of the user with `email`, creating the user when the address is new. */
export async function upsertUserByEmail(db: Database, email: string, now: Date): Promise<string> {
  const result = await db.query<{ id: string }>(
    `INSERT INTO users (email, created_at, last_active_at) VALUES ($1, $2, $2)
     ON CONFLICT (email) DO UPDATE SET last_active_at = $2 RETURNING id`,
    [email, now],
  );
  return getOnlyRow(result).id;
}

export async function findUserIdByAppleSubject(db: Database, subject: string): Promise<string | undefined> {
  const { rows } = await db.query<{ id: string }>('SELECT id FROM users WHERE apple_subject = $1', [subject]);
  return rows[0]?.id;
}

/** Links `subject` to the user with `verifiedEmail`, or creates a user. Returns the user's id. */
export async function upsertAppleUser(
  db: Database,
  subject: string,
  verifiedEmail: string | null,
  now: Date,
): Promise<string> {
  const result = await db.query<{ id: string }>(
    `INSERT INTO users (apple_subject, email, created_at, last_active_at) VALUES ($1, $2, $3, $3)
     ON CONFLICT (email) DO UPDATE SET apple_subject = $1 RETURNING id`,
    [subject, verifiedEmail, now],
  );
  return getOnlyRow(result).id;
}
