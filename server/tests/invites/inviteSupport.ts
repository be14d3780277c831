import { randomUUID } from 'node:crypto';
import { createTestUser, type TestUser } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';

/** Tuesday 2 March, 19:30 in Madrid. */
export const SLOT_START = '2027-03-02T18:30:00.000Z';

export function postInvite(sender: TestUser, recipient: { id: string }, overrides = {}) {
  const body = { requestId: randomUUID(), toId: recipient.id, clubId: sender.clubId, slotStart: SLOT_START };
  return sender.api.post('/invites').send({ ...body, ...overrides });
}

export async function createTestUsers(server: TestServer, userCount: number) {
  const users: TestUser[] = [];
  while (users.length < userCount) users.push(await createTestUser(server));
  return users;
}

export async function getRemainingCount(user: TestUser) {
  return (await user.api.get('/invites/summary')).body.remainingInviteCount;
}

export async function getStatus(user: TestUser, inviteId: string) {
  return (await user.api.get(`/invites/${inviteId}`)).body.status;
}

export async function countRows(server: TestServer, table: string) {
  return (await server.pool.query(`SELECT count(*)::int FROM ${table}`)).rows[0].count;
}
