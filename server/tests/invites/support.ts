import { randomUUID } from 'node:crypto';
import type { TestUser } from '../support/factories.ts';

/** Tuesday 2 March, 19:30 in Madrid. */
export const SLOT_START = '2027-03-02T18:30:00.000Z';

export function postInvite(sender: TestUser, recipient: { id: string }, overrides = {}) {
  const body = { requestId: randomUUID(), toId: recipient.id, clubId: sender.clubId, slotStart: SLOT_START };
  return sender.api.post('/invites').send({ ...body, ...overrides });
}

export async function getRemainingCount(user: TestUser) {
  return (await user.api.get('/invites/summary')).body.remainingInviteCount;
}

export async function getStatus(user: TestUser, inviteId: string) {
  return (await user.api.get(`/invites/${inviteId}`)).body.status;
}
