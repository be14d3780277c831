import { randomInt } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createUserWithoutProfile } from '../support/factories.ts';
import { countRows } from '../support/testDatabase.ts';
import { createApiClient, startTestServer } from '../support/testServer.ts';

vi.mock('node:crypto', async (importOriginal) => {
  const original = await importOriginal<typeof import('node:crypto')>();
  return { ...original, randomInt: vi.fn(original.randomInt) };
});

const server = await startTestServer();
const EMAIL = 'ana@example.com';

function requestCode(email = EMAIL, language?: string) {
  return server.api.post('/auth/email/code').send({ email, language });
}

async function receiveCode(email = EMAIL) {
  await requestCode(email).expect(204);
  return server.sentEmails.at(-1).text.match(/\d{6}/)[0];
}

function verifyCode(code: string, email = EMAIL) {
  return server.api.post('/auth/email/verify').send({ email, code });
}

async function signInAndGetUserId(email: string) {
  const { body } = await verifyCode(await receiveCode(email), email).expect(200);
  return (await createApiClient(server.url, body.token).get('/me').expect(200)).body.id;
}

function getWrongCode(code: string) {
  return code === '111111' ? '222222' : '111111';
}

describe('POST /auth/email/code', () => {
  it.each([
    ['en', 'is your Dupla code'],
    ['es', 'es tu código de Dupla'],
    ['fr', 'est ton code Dupla'],
  ])('writes the email in language %s', async (language, expectedSubject) => {
    await requestCode(EMAIL, language);

    expect(server.sentEmails).toMatchObject([{ to: EMAIL, subject: expect.stringContaining(expectedSubject) }]);
  });

  it('answers an existing account as it answers a new address', async () => {
    await createUserWithoutProfile(server, EMAIL);

    const response = await requestCode();

    expect(response).toMatchObject({ status: 204, text: '' });
  });

  it.each(['ana', 'ana@example', 'ana@example.com, eve@example.com', 'ana@example.com\r\nBcc: eve@example.com'])(
    'refuses the address %j',
    async (email) => {
      const { body } = await requestCode(email);

      expect(body).toMatchObject({ code: 'invalid_request' });
    },
  );

  it('stores the code only as a hash', async () => {
    const code = await receiveCode();

    const { rows } = await server.pool.query("SELECT encode(code_hash, 'escape') AS stored FROM sign_in_codes");

    expect(rows[0].stored).not.toContain(code);
  });

  it('refuses the sixth code in an hour for one address', async () => {
    await Promise.all(Array.from({ length: 5 }, () => requestCode().expect(204)));

    const response = await requestCode(' ANA@example.com');

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it('refuses the 101st code in an hour for one IP address', async () => {
    for (let index = 0; index < 100; index += 1) await requestCode(`user${index}@example.com`).expect(204);

    const response = await requestCode().set('X-Forwarded-For', '203.0.113.7');

    expect(response.status).toBe(429);
  });

  it('does not count codes that the SMTP server refused', async () => {
    const sendEmail = vi.spyOn(server.dependencies.mailer, 'sendEmail').mockRejectedValue(new Error('refused'));
    for (let index = 0; index < 5; index += 1) await requestCode().expect(503);
    sendEmail.mockRestore();

    const response = await requestCode();

    expect(response.status).toBe(204);
  });
});

describe('POST /auth/email/verify', () => {
  it('treats addresses that differ in case and spaces as one account', async () => {
    const firstUserId = await signInAndGetUserId('  Ana@Example.COM ');

    expect(await signInAndGetUserId('ana@example.com')).toBe(firstUserId);
  });

  it('accepts a code that starts with 0', async () => {
    vi.mocked(randomInt).mockImplementationOnce(() => 4217);
    await requestCode();

    const response = await verifyCode('004217');

    expect(response.status).toBe(200);
  });

  it('accepts a code pasted with spaces', async () => {
    const code = await receiveCode();

    const response = await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  });

  it('refuses a wrong code', async () => {
    const { body } = await verifyCode(getWrongCode(await receiveCode()));

    expect(body.code).toBe('code_invalid');
  });

  it('creates no account for a wrong code', async () => {
    await verifyCode(getWrongCode(await receiveCode()));

    expect(await countRows(server, 'users')).toBe(0);
  });

  it('refuses a code sent to another address', async () => {
    vi.mocked(randomInt)
      .mockImplementationOnce(() => 111111)
      .mockImplementationOnce(() => 222222);
    await requestCode(EMAIL);
    await requestCode('eve@example.com');

    const { body } = await verifyCode('222222', EMAIL);

    expect(body.code).toBe('code_invalid');
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await receiveCode();
    server.clock.advanceTime({ minutes: 10 });

    const { body } = await verifyCode(code);

    expect(body.code).toBe('code_expired');
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong attempts with %i', async (wrongAttemptCount, expectedStatus) => {
    const code = await receiveCode();
    for (let index = 0; index < wrongAttemptCount; index += 1) await verifyCode(getWrongCode(code));

    const response = await verifyCode(code);

    expect(response.status).toBe(expectedStatus);
  });

  it('accepts one of two concurrent uses of a code', async () => {
    const code = await receiveCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('refuses a suspended account', async () => {
    await createUserWithoutProfile(server, EMAIL);
    await server.pool.query('UPDATE users SET suspended_at = $1', [server.clock.now()]);

    const response = await verifyCode(await receiveCode());

    expect(response).toMatchObject({ status: 403, body: { code: 'account_suspended' } });
  });
});
