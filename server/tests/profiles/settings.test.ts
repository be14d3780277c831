import { describe, expect, it } from 'vitest';
import { createTestUser, createUserWithoutProfile } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('PATCH /me/settings', () => {
  it('changes only the given settings', async () => {
    const user = await createTestUser(server);

    const { body } = await user.api.patch('/me/settings').send({ language: 'fr' });

    expect(body).toMatchObject({ language: 'fr', timeZone: 'Europe/Madrid', notificationsEnabled: true });
  });

  it('turns notifications off', async () => {
    const user = await createTestUser(server);

    const { body } = await user.api.patch('/me/settings').send({ notificationsEnabled: false });

    expect(body.notificationsEnabled).toBe(false);
  });
});

describe('/me/location', () => {
  it('rounds the position to 3 decimals', async () => {
    const user = await createTestUser(server);

    const { body } = await user.api.put('/me/location').send({ homeLat: 40.51649, homeLon: -3.60351 });

    expect(body.profile).toMatchObject({ homeLat: 40.516, homeLon: -3.604 });
  });

  it('replaces every stored coordinate with the first club’s when location is turned off', async () => {
    const user = await createTestUser(server, { home: { homeLat: 40.5, homeLon: -3.6 } });

    await user.api.delete('/me/location');

    const { rows } = await server.pool.query('SELECT home_lat, home_lon, lat, lon FROM profiles');
    expect(rows).toEqual([{ home_lat: null, home_lon: null, lat: 40.42, lon: -3.7 }]);
  });

  it('requires a profile', async () => {
    const user = await createUserWithoutProfile(server);

    const { body } = await user.api.put('/me/location').send({ homeLat: 40.5, homeLon: -3.6 });

    expect(body.code).toBe('profile_required');
  });
});

describe('/me/pause', () => {
  it.each(['2027-03-08', null])('pauses until %j', async (until) => {
    const user = await createTestUser(server);

    const { body } = await user.api.put('/me/pause').send({ until });

    expect(body.profile.pause).toEqual({ until });
  });

  it('ends at local midnight of the given date', async () => {
    const user = await createTestUser(server);
    await user.api.put('/me/pause').send({ until: '2027-03-08' });
    server.clock.setTime('2027-03-07T23:00:00Z');

    expect((await user.api.get('/me')).body.profile.pause).toBeNull();
  });

  it('ends when the user resumes', async () => {
    const user = await createTestUser(server);
    await user.api.put('/me/pause').send({ until: null });

    const { body } = await user.api.delete('/me/pause');

    expect(body.profile.pause).toBeNull();
  });

  it.each(['2027-03-01', '2029-01-01'])('refuses the date %s', async (until) => {
    const user = await createTestUser(server);

    const { body } = await user.api.put('/me/pause').send({ until });

    expect(body).toMatchObject({ code: 'invalid_request', fields: [{ path: 'until' }] });
  });
});
