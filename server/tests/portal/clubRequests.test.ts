import { describe, expect, it } from 'vitest';
import { createTestUser } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTestAdmin } from './support.ts';

const server = await startTestServer();
const REQUEST = { clubName: 'Los Olmos', city: 'Montealba', message: 'Four courts.\nOpen every day.' };

describe('club requests', () => {
  it('returns no request before one is sent', async () => {
    const user = await createTestUser(server);

    expect((await user.api.get('/club-requests/latest')).body).toEqual({ request: null });
  });

  it('stores a request with status new', async () => {
    const user = await createTestUser(server);

    await user.api.post('/club-requests').send(REQUEST);

    expect((await user.api.get('/club-requests/latest')).body.request).toMatchObject({ ...REQUEST, status: 'new' });
  });

  it('accepts one of two concurrent requests from a user', async () => {
    const user = await createTestUser(server);

    const responses = await Promise.all([1, 2].map(() => user.api.post('/club-requests').send(REQUEST)));

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual(['club_request_pending', 'new']);
  });

  it('refuses a user who already administers a club', async () => {
    const admin = await createTestAdmin(server);

    expect((await admin.api.post('/club-requests').send(REQUEST)).body.code).toBe('already_club_admin');
  });

  it.each([
    ['clubName', ' '],
    ['city', ''],
    ['message', 'x'.repeat(1001)],
  ])('names an invalid %s', async (path, value) => {
    const user = await createTestUser(server);

    const { body } = await user.api.post('/club-requests').send({ ...REQUEST, [path]: value });

    expect(body.fields).toMatchObject([{ path }]);
  });
});
