import { describe, expect, it } from 'vitest';
import { suspendUser } from '../../src/operator/users.ts';
import { postInvite } from '../invites/support.ts';
import { createClubPlayer, createMembershipCode, createTestAdmin, createTestEvent } from '../portal/support.ts';
import { DEFAULT_PROFILE } from '../support/factories.ts';
import { countRows } from '../support/testDatabase.ts';
import { holdLocks } from '../support/testLocks.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createScenario() {
  const admin = await createTestAdmin(server);
  const user = await createClubPlayer(server, admin);
  return { admin, user, eventId: await createTestEvent(admin), code: await createMembershipCode(user) };
}

/** Sends the request while `endAccount` holds the user's row lock and has yet to commit. */
async function sendDuring(userId: string, endAccount: () => PromiseLike<unknown>, sendRequest) {
  const locks = await holdLocks(server, 'SELECT FROM sessions WHERE user_id = $1 FOR UPDATE', [userId]);
  const ending = Promise.resolve(endAccount());
  await locks.waitForBlockedConnections(1);
  const response = Promise.resolve(sendRequest());
  await locks.waitForBlockedConnections(2);
  await locks.release();
  await ending;
  return response;
}

const WRITES = [
  ['an invite', ({ user, admin }) => postInvite(user, admin)],
  ['a sign-up', ({ user, eventId }) => user.api.put(`/events/${eventId}/signup`)],
  ['a membership code', ({ user }) => user.api.post('/me/membership-code')],
  ['a club request', ({ user }) => user.api.post('/club-requests').send({ clubName: 'Sur', city: 'Vic', message: '' })],
  ['a profile edit', ({ user }) => user.api.put('/me/profile').send({ ...DEFAULT_PROFILE, clubIds: [user.clubId] })],
] as const;

describe.each([
  ['deletion', (user) => user.api.delete('/me')],
  ['suspension', (user) => suspendUser(server.pool, user.id, server.clock.now())],
])('a write that races the user’s %s', (_name, endAccount) => {
  it.each(WRITES)('is refused when it is %s', async (_write, sendRequest) => {
    const scenario = await createScenario();

    const { body } = await sendDuring(
      scenario.user.id,
      () => endAccount(scenario.user),
      () => sendRequest(scenario),
    );

    expect(body.code).toBe('unauthorized');
  });

  it('does not make the user a club member', async () => {
    const { admin, user, code } = await createScenario();

    await sendDuring(
      user.id,
      () => endAccount(user),
      () => admin.api.post('/portal/members').send({ code }),
    );

    expect(await countRows(server, 'club_memberships')).toBe(0);
  });
});
