import { createHmac, randomInt } from 'node:crypto';
import { runTransaction } from '../db/pool.ts';
import type { Dependencies } from '../dependencies.ts';
import { HOUR_MS, MINUTE_MS } from '../durations.ts';
import { getClientNetwork } from '../http/clientNetwork.ts';
import { ApiError } from '../http/errors.ts';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../http/rateLimit.ts';
import type { Language } from '../profiles/attributes.ts';
import { composeCodeEmail } from './codeEmail.ts';
import { consumeSignInCode, recordCodeAttempt, upsertSignInCode, upsertUserByEmail } from './queries.ts';
import { createSession } from './sessions.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const CODES_PER_ADDRESS: RateLimit = { name: 'codes_per_address', maxCount: 5, windowMs: HOUR_MS };
const CODES_PER_IP: RateLimit = { name: 'codes_per_ip', maxCount: 100, windowMs: HOUR_MS };

interface CodeRequest {
  email: string;
  language: Language;
  ipAddress: string;
}

function calculateKeyedHash(secret: string, value: string): Buffer {
  return createHmac('sha256', secret).update(value).digest();
}

function hashCode(secret: string, email: string, code: string): Buffer {
  return calculateKeyedHash(secret, `${email} ${code}`);
}

export async function sendSignInCode(
  { pool, clock, logger, mailer, sessionSecret }: Dependencies,
  { email, language, ipAddress }: CodeRequest,
): Promise<void> {
  // Keys are hashed so that the rate_limits table holds no address.
  const addressKey = calculateKeyedHash(sessionSecret, email).toString('hex');
  const networkKey = calculateKeyedHash(sessionSecret, getClientNetwork(ipAddress)).toString('hex');
  await consumeRateLimit(pool, CODES_PER_IP, networkKey);
  await consumeRateLimit(pool, CODES_PER_ADDRESS, addressKey);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await mailer.sendEmail(composeCodeEmail(email, language, code, CODE_LIFETIME_MINUTES));
  } catch (error) {
    logger.error(`sending a sign-in code failed: ${(error as Error).message}`);
    await refundRateLimit(pool, CODES_PER_ADDRESS, addressKey);
    throw new ApiError('email_unavailable', 'the SMTP server did not accept the message');
  }

  const expiresAt = new Date(clock.now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS);
  await upsertSignInCode(pool, email, hashCode(sessionSecret, email, code), expiresAt);
}

/** Exchanges a code for a session token, creating the account on first use. */
export async function signInWithCode(
  { pool, clock, sessionSecret }: Dependencies,
  email: string,
  code: string,
): Promise<string> {
  const now = clock.now();
  // Counted outside the transaction, which a wrong code rolls back.
  const storedCode = await recordCodeAttempt(pool, email);
  if (!storedCode || storedCode.expiresAt <= now) {
    throw new ApiError('code_expired', 'email has no unused, unexpired code');
  }
  if (storedCode.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError('code_attempts_exceeded', `a code allows ${MAX_ATTEMPT_COUNT} attempts`);
  }

  return runTransaction(pool, async (client) => {
    // The user is locked before the code, as in an account deletion. A wrong code rolls a new user back.
    const userId = await upsertUserByEmail(client, email, now);
    const isConsumed = await consumeSignInCode(client, email, hashCode(sessionSecret, email, code));
    if (!isConsumed) throw new ApiError('code_invalid', 'code is not the latest one sent to email');
    return createSession(client, userId, now);
  });
}
