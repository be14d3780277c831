import { describe, expect, it } from 'vitest';
import { getStatus, postInvite } from '../invites/support.ts';
import { createTestInvite, createTestUsers } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('PUT /blocks/:id', () => {
  it.each([
    ['pending', 'cancelled'],
    ['accepted', 'cancelled'],
    ['completed', 'completed'],
    ['declined', 'declined'],
  ] as const)('leaves an invite that was %s %s', async (status, expectedStatus) => {
    const [blocker, blocked] = await createTestUsers(server, 2);
    const { inviteId } = await createTestInvite(server, blocked, blocker, { status });

    await blocker.api.put(`/blocks/${blocked.id}`).expect(204);

    expect(await getStatus(blocked, inviteId)).toBe(expectedStatus);
  });

  it('keeps the invites with other users', async () => {
    const [blocker, blocked, other] = await createTestUsers(server, 3);
    const own = await createTestInvite(server, blocker, other);
    const theirs = await createTestInvite(server, blocked, other);

    await blocker.api.put(`/blocks/${blocked.id}`).expect(204);

    expect([await getStatus(other, own.inviteId), await getStatus(other, theirs.inviteId)]).toEqual([
      'pending',
      'pending',
    ]);
  });

  it('shows the blocked user what an ordinary cancellation shows', async () => {
    const [blocker, blocked] = await createTestUsers(server, 2);
    const { inviteId } = await createTestInvite(server, blocker, blocked, { status: 'accepted' });
    const cancellation = await blocked.api.post(`/invites/${inviteId}/cancel`).expect(200);

    await blocker.api.put(`/blocks/${blocked.id}`).expect(204);

    expect((await blocked.api.get(`/invites/${inviteId}`)).body).toEqual(cancellation.body);
  });

  it.each([1, 2, 3, 4, 5])('leaves no pending invite when an invite races the block (run %i)', async () => {
    const [blocker, blocked] = await createTestUsers(server, 2);

    await Promise.all([postInvite(blocked, blocker), blocker.api.put(`/blocks/${blocked.id}`).expect(204)]);

    expect((await blocker.api.get('/invites/summary')).body.waitingInviteCount).toBe(0);
  });

  it('succeeds for both users when they block each other at once', async () => {
    const [first, second] = await createTestUsers(server, 2);
    await createTestInvite(server, first, second, { status: 'accepted' });

    const responses = await Promise.all([first.api.put(`/blocks/${second.id}`), second.api.put(`/blocks/${first.id}`)]);

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  it('succeeds when repeated', async () => {
    const [blocker, blocked] = await createTestUsers(server, 2);
    await blocker.api.put(`/blocks/${blocked.id}`);

    expect((await blocker.api.put(`/blocks/${blocked.id}`)).status).toBe(204);
  });

  it('refuses the user’s own id', async () => {
    const [user] = await createTestUsers(server, 1);

    expect((await user.api.put(`/blocks/${user.id}`)).status).toBe(404);
  });
});

describe('DELETE /blocks/:id', () => {
  it.each([
    ['blocker', 200],
    ['blocked', 404],
  ])('when the %s user calls it, an invite returns %i', async (role, expectedStatus) => {
    const [blocker, blocked] = await createTestUsers(server, 2);
    await blocker.api.put(`/blocks/${blocked.id}`);
    const [caller, target] = role === 'blocker' ? [blocker, blocked] : [blocked, blocker];

    await caller.api.delete(`/blocks/${target.id}`).expect(204);

    expect((await postInvite(blocker, blocked)).status).toBe(expectedStatus);
  });
});

describe('GET /blocks', () => {
  it('lists first names for the blocker, and nothing for the blocked user', async () => {
    const [blocker, blocked] = await createTestUsers(server, 2);
    await blocker.api.put(`/blocks/${blocked.id}`);

    expect((await blocker.api.get('/blocks')).body.players).toEqual([
      { id: blocked.id, firstName: 'Ana', blockedAt: '2027-03-01T09:00:00.000Z' },
    ]);
    expect((await blocked.api.get('/blocks')).body.players).toEqual([]);
  });

  it('pages through 31 blocks without a gap or a repeat', async () => {
    const [blocker, ...others] = await createTestUsers(server, 32);
    for (const { id } of others) await blocker.api.put(`/blocks/${id}`);

    const first = (await blocker.api.get('/blocks')).body;
    const second = (await blocker.api.get('/blocks').query({ cursor: first.nextCursor })).body;

    expect([first.players.length, second.players.length, second.nextCursor]).toEqual([30, 1, null]);
    expect(new Set([...first.players, ...second.players].map(({ id }) => id)).size).toBe(31);
  });
});
