import { pino } from 'pino';
import { describe, expect, it } from 'vitest';
import { createTestUser } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const logLines: string[] = [];
const server = await startTestServer({ logger: pino({}, { write: (line) => void logLines.push(line) }) });

describe('the HTTP layer', () => {
  it('answers /health with 200', async () => {
    expect((await server.api.get('/health')).status).toBe(200);
  });

  it('answers an unknown path with not_found', async () => {
    expect(await server.api.get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it('answers malformed JSON with invalid_request', async () => {
    const response = await server.api.post('/auth/email/code').type('json').send('{"email":');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it('answers a body over 32 KB with payload_too_large', async () => {
    const response = await server.api.post('/auth/email/code').send({ email: 'a'.repeat(33_000) });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  it('logs a request without its token or query string', async () => {
    const user = await createTestUser(server);

    await user.api.get('/clubs/nearby').query({ lat: 40.4171, lon: -3.7 });

    await expect.poll(() => logLines.at(-1)).toContain('/clubs/nearby');
    expect(logLines.join('')).not.toMatch(new RegExp(`${user.token}|40\\.4171`));
  });
});
