import { describe, expect, it } from 'vitest';
import { createTestUser, createUserWithoutProfile } from '../support/factories.ts';
import { createApiClient, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('sessions', () => {
  it('refuses an unknown token', async () => {
    const response = await createApiClient(server.url, 'unknown').get('/me');

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  it('stores the token only as a hash', async () => {
    const user = await createTestUser(server);

    const { rows } = await server.pool.query("SELECT encode(token_hash, 'escape') AS stored FROM sessions");

    expect(rows[0].stored).not.toContain(user.token);
  });

  it('expires after 30 idle days', async () => {
    const user = await createTestUser(server);
    server.clock.advanceTime({ days: 30 });

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('outlives 30 days when it is used', async () => {
    const user = await createTestUser(server);
    server.clock.advanceTime({ days: 29 });
    await user.api.get('/me');
    server.clock.advanceTime({ days: 29 });

    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('records the time of use as the user’s last activity', async () => {
    const user = await createTestUser(server);
    server.clock.setTime('2027-03-20T08:00:00Z');

    await user.api.get('/me');

    const { rows } = await server.pool.query('SELECT last_active_at FROM users');
    expect(rows).toEqual([{ last_active_at: new Date('2027-03-20T08:00:00Z') }]);
  });

  it('is deleted by the clean-up job once expired', async () => {
    await createTestUser(server);
    server.clock.advanceTime({ days: 30 });
    const activeUser = await createTestUser(server);
    await server.pool.query("SELECT graphile_worker.add_job('delete_expired_credentials')");

    await server.runJobs();

    expect((await server.pool.query('SELECT user_id FROM sessions')).rows).toEqual([{ user_id: activeUser.id }]);
  });
});

describe('DELETE /auth/session', () => {
  it('revokes the token', async () => {
    const user = await createTestUser(server);

    await user.api.delete('/auth/session').expect(204);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('leaves the session of another phone in force', async () => {
    const firstPhone = await createUserWithoutProfile(server, 'ana@example.com');
    const secondPhone = await createUserWithoutProfile(server, 'ana@example.com');

    await firstPhone.api.delete('/auth/session');

    expect((await secondPhone.api.get('/me')).status).toBe(200);
  });

  it('erases the push token', async () => {
    const user = await createTestUser(server);
    await server.pool.query("UPDATE users SET push_token = 'token'");

    await user.api.delete('/auth/session');

    expect((await server.pool.query('SELECT push_token FROM users')).rows).toEqual([{ push_token: null }]);
  });
});
