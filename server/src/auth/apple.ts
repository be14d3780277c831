import { createHash } from 'node:crypto';
import { errors, type JWTPayload, jwtVerify } from 'jose';
import { z } from 'zod';
import { lockKey, runTransaction } from '../db/pool.ts';
import type { AppleSettings, Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { findUserIdByAppleSubject, upsertAppleUser } from './queries.ts';
import { emailSchema } from './schemas.ts';
import { createSession } from './sessions.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';

// Apple sends email_verified as a boolean or as a string.
const verifiedEmailSchema = z.object({ email: emailSchema, email_verified: z.literal([true, 'true']) });

export function hashNonce(nonce: string): string {
  return createHash('sha256').update(nonce).digest('hex');
}

/** jose reports a failed key set download as a timeout, its generic error, or the error of `fetch`. */
function isKeySetUnreachable(error: unknown): boolean {
  return !(error instanceof errors.JOSEError) || ['ERR_JWKS_TIMEOUT', 'ERR_JOSE_GENERIC'].includes(error.code);
}

async function verifyIdentityToken(apple: AppleSettings, identityToken: string, now: Date): Promise<JWTPayload> {
  try {
    const { payload } = await jwtVerify(identityToken, apple.keySet, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: apple.clientId,
      requiredClaims: ['sub', 'exp'],
      currentDate: now,
    });
    return payload;
  } catch (error) {
    const { message } = error as Error;
    if (isKeySetUnreachable(error))
      throw new ApiError('apple_unavailable', `Apple's key set is unreachable: ${message}`);
    throw new ApiError('apple_token_invalid', `identityToken is invalid: ${message}`);
  }
}

/** Exchanges an Apple identity token for a session token, creating or linking the account on first use. */
export async function signInWithApple(
  { pool, clock, apple }: Dependencies,
  identityToken: string,
  nonce: string,
): Promise<string> {
  if (!apple) throw new ApiError('apple_unavailable', 'APPLE_CLIENT_ID is not set');

  const now = clock.now();
  const claims = await verifyIdentityToken(apple, identityToken, now);
  if (claims.nonce !== hashNonce(nonce)) {
    throw new ApiError('apple_token_invalid', 'the nonce claim of identityToken is not the SHA-256 digest of nonce');
  }

  const subject = String(claims.sub);
  const verifiedEmail = verifiedEmailSchema.safeParse(claims).data?.email ?? null;
  return runTransaction(pool, async (client) => {
    await lockKey(client, `apple_subject:${subject}`);
    const knownId = await findUserIdByAppleSubject(client, subject);
    return createSession(client, knownId ?? (await upsertAppleUser(client, subject, verifiedEmail, now)), now);
  });
}
