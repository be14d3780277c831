import { generateKeyPair, type JWTPayload, SignJWT } from 'jose';
import { APPLE_ISSUER, hashNonce } from '../src/auth/apple.ts';
import type { AppleSettings, Clock } from '../src/dependencies.ts';

const CLIENT_ID = 'app.dupla.dev';
const TOKEN_LIFETIME_SECONDS = 600;

export interface LocalApple extends AppleSettings {
  signIdentityToken(nonce: string, claims: JWTPayload): Promise<string>;
}

/** Stands in for Apple with a key pair generated at start-up. */
export async function createLocalApple(clock: Clock): Promise<LocalApple> {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  return {
    clientId: CLIENT_ID,
    keySet: () => publicKey,
    signIdentityToken(nonce: string, claims: JWTPayload): Promise<string> {
      const exp = Math.floor(clock.now().getTime() / 1000) + TOKEN_LIFETIME_SECONDS;
      return new SignJWT({ iss: APPLE_ISSUER, aud: CLIENT_ID, exp, nonce: hashNonce(nonce), ...claims })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey);
    },
  };
}
