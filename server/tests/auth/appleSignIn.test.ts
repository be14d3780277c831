import { UnsecuredJWT } from 'jose';
import { describe, expect, it, vi } from 'vitest';
import { createLocalApple } from '../../dev/appleKeys.ts';
import { createUserWithoutProfile } from '../support/factories.ts';
import { createApiClient, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const NONCE = 'a-random-nonce-value';

function postIdentityToken(identityToken: string) {
  return server.api.post('/auth/apple').send({ identityToken, nonce: NONCE });
}

async function signIn(claims = {}) {
  return postIdentityToken(await server.apple.signIdentityToken(NONCE, { sub: 'apple-1', ...claims }));
}

async function signInAndGetUserId(claims = {}) {
  const { body } = await signIn(claims);
  return (await createApiClient(server.url, body.token).get('/me').expect(200)).body.id;
}

describe('POST /auth/apple', () => {
  it('identifies a returning user by sub when the token has no email', async () => {
    const userId = await signInAndGetUserId({ email: 'ana@example.com', email_verified: true });

    expect(await signInAndGetUserId()).toBe(userId);
  });

  it('creates one account for concurrent first sign-ins', async () => {
    const userIds = await Promise.all(Array.from({ length: 5 }, () => signInAndGetUserId()));

    expect(new Set(userIds).size).toBe(1);
  });

  it.each([true, 'true'])('links to the account of an email with email_verified %j', async (emailVerified) => {
    const user = await createUserWithoutProfile(server, 'ana@example.com');

    expect(await signInAndGetUserId({ email: 'Ana@Example.com', email_verified: emailVerified })).toBe(user.id);
  });

  it.each([false, 'false', undefined])('does not link an email with email_verified %j', async (emailVerified) => {
    const user = await createUserWithoutProfile(server, 'ana@example.com');

    expect(await signInAndGetUserId({ email: user.email, email_verified: emailVerified })).not.toBe(user.id);
  });

  it.each([{ iss: 'https://example.com' }, { aud: 'another.app' }, { exp: 1 }, { nonce: NONCE }, { sub: undefined }])(
    'refuses a token with the claim %o',
    async (claims) => {
      const { body } = await signIn(claims);

      expect(body.code).toBe('apple_token_invalid');
    },
  );

  it('refuses a token signed with another key', async () => {
    const otherSigner = await createLocalApple(server.clock);

    const { body } = await postIdentityToken(await otherSigner.signIdentityToken(NONCE, { sub: 'apple-1' }));

    expect(body.code).toBe('apple_token_invalid');
  });

  it('refuses an unsigned token', async () => {
    const { body } = await postIdentityToken(new UnsecuredJWT({ sub: 'apple-1' }).encode());

    expect(body.code).toBe('apple_token_invalid');
  });

  it('answers 503 when the key set cannot be downloaded', async () => {
    vi.spyOn(server.apple, 'keySet').mockRejectedValue(new TypeError('fetch failed'));

    const response = await signIn();

    expect(response).toMatchObject({ status: 503, body: { code: 'apple_unavailable' } });
  });
});
