import { describe, expect, it } from 'vitest';
import { createTestInvite, createTestUsers } from '../support/factories.ts';
import { countRows } from '../support/testDatabase.ts';
import { startTestServer } from '../support/testServer.ts';
import { getStatus, SLOT_START } from './support.ts';

const server = await startTestServer();

async function createInviteScenario(status) {
  const [sender, recipient, outsider] = await createTestUsers(server, 3);
  const { inviteId } = await createTestInvite(server, sender, recipient, { status });
  return { users: { sender, recipient, outsider }, inviteId };
}

describe('invite actions', () => {
  it.each([
    ['pending', 'recipient', 'accept', 'accepted'],
    ['pending', 'recipient', 'decline', 'declined'],
    ['pending', 'sender', 'cancel', 'cancelled'],
    ['accepted', 'sender', 'cancel', 'cancelled'],
    ['accepted', 'recipient', 'cancel', 'cancelled'],
    ['accepted', 'recipient', 'accept', 'accepted'],
    ['declined', 'recipient', 'decline', 'declined'],
    ['cancelled', 'sender', 'cancel', 'cancelled'],
  ])('an invite that is %s, when its %s calls %s, is %s', async (status, role, action, expectedStatus) => {
    const { users, inviteId } = await createInviteScenario(status);

    const { body } = await users[role].api.post(`/invites/${inviteId}/${action}`);

    expect(body.status).toBe(expectedStatus);
  });

  it.each([
    ['pending', 'sender', 'accept', 'forbidden'],
    ['pending', 'sender', 'decline', 'forbidden'],
    ['pending', 'recipient', 'cancel', 'forbidden'],
    ['pending', 'sender', 'not-played', 'invite_not_open'],
    ['cancelled', 'recipient', 'accept', 'invite_not_open'],
    ['declined', 'recipient', 'accept', 'invite_not_open'],
    ['accepted', 'recipient', 'decline', 'invite_not_open'],
    ['completed', 'sender', 'cancel', 'invite_not_open'],
    ['completed', 'sender', 'not-played', 'invite_not_open'],
    ['pending', 'outsider', 'accept', 'not_found'],
    ['pending', 'outsider', 'decline', 'not_found'],
    ['pending', 'outsider', 'cancel', 'not_found'],
    ['accepted', 'outsider', 'not-played', 'not_found'],
  ])('an invite that is %s refuses its %s calling %s with %s', async (status, role, action, expectedCode) => {
    const { users, inviteId } = await createInviteScenario(status);

    const { body } = await users[role].api.post(`/invites/${inviteId}/${action}`);

    expect(body.code).toBe(expectedCode);
    expect(await getStatus(users.sender, inviteId)).toBe(status);
  });

  it.each([
    ['pending', 'accept', { code: 'invite_expired' }],
    ['accepted', 'cancel', { code: 'match_started' }],
    ['accepted', 'not-played', { status: 'cancelled' }],
  ])('at slotStart, an invite that was %s answers %s with %o', async (status, action, expectedBody) => {
    const { users, inviteId } = await createInviteScenario(status);
    server.clock.setTime(SLOT_START);

    const { body } = await users.recipient.api.post(`/invites/${inviteId}/${action}`);

    expect(body).toMatchObject(expectedBody);
  });

  it('creates one chat when an invite is accepted twice at once', async () => {
    const { users, inviteId } = await createInviteScenario('pending');

    const responses = await Promise.all([1, 2].map(() => users.recipient.api.post(`/invites/${inviteId}/accept`)));

    expect(responses.map(({ body }) => body.chatId)).toEqual([expect.any(String), expect.any(String)]);
    expect(await countRows(server, 'chats')).toBe(1);
  });

  it.each([1, 2, 3, 4, 5])('leaves one consistent state when accept races cancel (run %i)', async () => {
    const { users, inviteId } = await createInviteScenario('pending');

    const [acceptance, cancellation] = await Promise.all([
      users.recipient.api.post(`/invites/${inviteId}/accept`),
      users.sender.api.post(`/invites/${inviteId}/cancel`),
    ]);

    expect(cancellation.status).toBe(200);
    expect(await getStatus(users.recipient, inviteId)).toBe('cancelled');
    expect([
      [200, 1],
      [409, 0],
    ]).toContainEqual([acceptance.status, await countRows(server, 'chats')]);
  });

  it.each([
    ['pending', 'recipient', 'accept', 'sender'],
    ['pending', 'sender', 'cancel', 'recipient'],
    ['accepted', 'recipient', 'cancel', 'sender'],
  ])('an invite that is %s, when its %s calls %s, emails its %s', async (status, role, action, emailedRole) => {
    const { users, inviteId } = await createInviteScenario(status);

    await users[role].api.post(`/invites/${inviteId}/${action}`);
    await server.runJobs();

    expect(server.sentEmails.map(({ to }) => to)).toEqual([users[emailedRole].email]);
  });
});

describe('overlapping matches', () => {
  it.each([
    ['2027-03-02T17:00:00Z', 200],
    ['2027-03-02T17:01:00Z', 409],
    ['2027-03-02T19:59:00Z', 409],
    ['2027-03-02T20:00:00Z', 200],
  ])('beside a match of the sender at 18:30Z, accepting %s returns %i', async (slotStart, expectedStatus) => {
    const { users } = await createInviteScenario('accepted');
    const { inviteId } = await createTestInvite(server, users.sender, users.outsider, {
      slotStart: new Date(slotStart),
    });

    expect((await users.outsider.api.post(`/invites/${inviteId}/accept`)).status).toBe(expectedStatus);
  });

  it('accepts one of 5 overlapping invites from one sender that are accepted at once', async () => {
    const [sender, ...recipients] = await createTestUsers(server, 6);
    const invites = await Promise.all(recipients.map((recipient) => createTestInvite(server, sender, recipient)));

    const responses = await Promise.all(
      recipients.map((recipient, index) => recipient.api.post(`/invites/${invites[index].inviteId}/accept`)),
    );

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'accepted',
      ...Array(4).fill('match_overlap'),
    ]);
  });
});
