import { describe, expect, it } from 'vitest';
import {
  createTestBlock,
  createTestInvite,
  createTestUser,
  createTestUsers,
  DEFAULT_PROFILE,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { getSuggestedIds } from './support.ts';

const server = await startTestServer();

const enableWomenOnly = (user) =>
  user.api
    .put('/me/profile')
    .send({ ...DEFAULT_PROFILE, clubIds: [user.clubId], gender: 'woman', isWomenOnly: true })
    .expect(200);

describe.each([
  ['blocked the viewer', (user, viewer) => createTestBlock(server, user, viewer)],
  ['paused', (user) => user.api.put('/me/pause').send({ until: null }).expect(200)],
  ['is suspended', (user) => server.pool.query('UPDATE users SET suspended_at = created_at WHERE id = $1', [user.id])],
  ['deleted their account', (user) => user.api.delete('/me').expect(204)],
  ['matches only with women', enableWomenOnly],
])('a player who %s', (_title, hideUser) => {
  it('leaves a full stored list at once, and the list refills', async () => {
    const [viewer, user] = await createTestUsers(server, 2);
    await createTestUsers(server, 10, { levelRating: 190 });
    expect(await getSuggestedIds(viewer)).toContain(user.id);

    await hideUser(user, viewer);

    const suggestedIds = await getSuggestedIds(viewer);
    expect(suggestedIds).not.toContain(user.id);
    expect(suggestedIds).toHaveLength(10);
  });

  it('is not found by a filter', async () => {
    const [viewer, user] = await createTestUsers(server, 2);
    await hideUser(user, viewer);

    expect(await getSuggestedIds(viewer, { clubId: viewer.clubId })).toEqual([]);
  });

  it('has no Partner detail and cannot be dismissed, even as a past partner', async () => {
    const [viewer, user] = await createTestUsers(server, 2);
    await createTestInvite(server, viewer, user, { status: 'completed', slotStart: new Date('2027-02-20T18:00:00Z') });
    await hideUser(user, viewer);

    expect((await viewer.api.get(`/partners/${user.id}`)).status).toBe(404);
    expect((await viewer.api.put(`/partners/${user.id}/dismissal`)).status).toBe(404);
  });

  it('is in no list, count or tip of the resolution center', async () => {
    const viewer = await createTestUser(server, { availability: [{ day: 0, slot: 'am' }] });
    await hideUser(await createTestUser(server), viewer);

    const { body } = await viewer.api.get('/exclusions');
    const page = await viewer.api.get('/exclusions/no_shared_slot');

    expect(body).toMatchObject({ nearbyCount: 0, countsByCode: { no_shared_slot: 0 }, exclusions: [], tips: [] });
    expect(page.body.exclusions).toEqual([]);
  });
});

it('shows a women-only viewer only women', async () => {
  const viewer = await createTestUser(server, { gender: 'woman', isWomenOnly: true });
  const woman = await createTestUser(server, { gender: 'woman' });
  for (const gender of ['man', 'non_binary', null] as const) await createTestUser(server, { gender });

  expect(await getSuggestedIds(viewer)).toEqual([woman.id]);
  expect((await viewer.api.get('/exclusions')).body.nearbyCount).toBe(1);
});

it('shows a women-only player to a woman', async () => {
  const player = await createTestUser(server, { gender: 'woman', isWomenOnly: true });
  const viewer = await createTestUser(server, { gender: 'woman' });

  expect(await getSuggestedIds(viewer)).toEqual([player.id]);
});

it('hides a player who blocked the viewer back, rather than listing them as blocked', async () => {
  const [viewer, user] = await createTestUsers(server, 2);
  await createTestBlock(server, viewer, user);
  await createTestBlock(server, user, viewer);

  expect((await viewer.api.get('/exclusions')).body.nearbyCount).toBe(0);
});

it('has no Partner detail for a player whom the viewer blocked', async () => {
  const [viewer, user] = await createTestUsers(server, 2);
  await createTestBlock(server, viewer, user);

  expect((await viewer.api.get(`/partners/${user.id}`)).status).toBe(404);
});

it('suggests a paused player again from their chosen date', async () => {
  const [viewer, user] = await createTestUsers(server, 2);
  await user.api.put('/me/pause').send({ until: '2027-03-05' }).expect(200);
  server.clock.setTime('2027-03-04T23:00:00Z');

  expect(await getSuggestedIds(viewer)).toEqual([user.id]);
});
