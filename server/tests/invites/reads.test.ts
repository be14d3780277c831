import { describe, expect, it } from 'vitest';
import { createTestInvite, createTestUsers } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { getStatus, SLOT_START } from './support.ts';

const server = await startTestServer();

describe('GET /invites/:id', () => {
  it('returns 404 to a third user', async () => {
    const [sender, recipient, outsider] = await createTestUsers(server, 3);
    const { inviteId } = await createTestInvite(server, sender, recipient);

    expect((await outsider.api.get(`/invites/${inviteId}`)).status).toBe(404);
  });

  it.each([
    ['2027-03-03T08:59:59Z', 'pending'],
    ['2027-03-03T09:00:00Z', 'expired'],
  ])('at %s reads an invite for next week as %s', async (time, expectedStatus) => {
    const [sender, recipient] = await createTestUsers(server, 2);
    const { inviteId } = await createTestInvite(server, sender, recipient, { slotStart: new Date('2027-03-09') });

    server.clock.setTime(time);

    expect(await getStatus(recipient, inviteId)).toBe(expectedStatus);
  });

  it('shows the recipient the score and its reasons before accepting', async () => {
    const [sender, recipient] = await createTestUsers(server, 2);
    const { inviteId } = await createTestInvite(server, sender, recipient);

    const { compatibility } = (await recipient.api.get(`/invites/${inviteId}`)).body;

    expect(compatibility.score).toBe(95);
    expect(compatibility.reasons).toHaveLength(6);
  });

  it('holds neither the email nor the last name of the partner', async () => {
    const [sender, recipient] = await createTestUsers(server, 2);
    const { inviteId } = await createTestInvite(server, sender, recipient);

    const { text } = await recipient.api.get(`/invites/${inviteId}`).expect(200);

    expect(text).not.toMatch(/@|García/);
  });
});

describe('GET /invites', () => {
  it('orders pending invites, then upcoming matches, those awaiting a result, and the rest', async () => {
    const [sender, recipient] = await createTestUsers(server, 2);
    const fixtures = [
      ['declined', '2027-03-20'],
      ['accepted', '2027-02-01'],
      ['accepted', '2027-02-27'],
      ['accepted', '2027-03-06'],
      ['accepted', '2027-03-04'],
      ['pending', '2027-03-10'],
    ] as const;
    for (const [status, date] of fixtures) {
      await createTestInvite(server, sender, recipient, { status, slotStart: new Date(date) });
    }

    const { body } = await recipient.api.get('/invites?direction=incoming');

    expect(body.invites.map(({ phase, slotStart }) => `${phase} ${slotStart.slice(0, 10)}`)).toEqual([
      'pending 2027-03-10',
      'upcoming 2027-03-04',
      'upcoming 2027-03-06',
      'awaiting_result 2027-02-27',
      'closed 2027-03-20',
      'closed 2027-02-01',
    ]);
  });

  it('leaves a sent invite out of the incoming list', async () => {
    const [sender, recipient] = await createTestUsers(server, 2);
    await createTestInvite(server, sender, recipient);

    expect((await sender.api.get('/invites?direction=incoming')).body).toEqual({ invites: [], nextCursor: null });
  });

  it('pages through 25 invites with one slotStart without a gap or a repeat', async () => {
    const [sender, recipient] = await createTestUsers(server, 2);
    await Promise.all(
      Array.from({ length: 25 }, () => createTestInvite(server, sender, recipient, { status: 'cancelled' })),
    );

    const first = (await sender.api.get('/invites').query({ direction: 'outgoing' })).body;
    const second = (await sender.api.get('/invites').query({ direction: 'outgoing', cursor: first.nextCursor })).body;

    expect([first.invites.length, second.invites.length, second.nextCursor]).toEqual([20, 5, null]);
    expect(new Set([...first.invites, ...second.invites].map(({ id }) => id)).size).toBe(25);
  });

  it('returns 400 for a malformed cursor', async () => {
    const [user] = await createTestUsers(server, 1);

    expect((await user.api.get('/invites?direction=incoming&cursor=1_x')).status).toBe(400);
  });
});

describe('GET /invites/summary', () => {
  it('returns the earliest match, and counts only incoming pending invites', async () => {
    const [user, first, second] = await createTestUsers(server, 3);
    await createTestInvite(server, user, first, { status: 'accepted', slotStart: new Date('2027-03-06') });
    await createTestInvite(server, second, user, { status: 'accepted' });
    await createTestInvite(server, first, user);
    await createTestInvite(server, user, second);

    const { body } = await user.api.get('/invites/summary');

    expect(body).toMatchObject({ nextMatch: { slotStart: SLOT_START, partnerId: second.id }, waitingInviteCount: 1 });
  });

  it('drops a match once it is over and an invite once it has expired', async () => {
    const [user, partner] = await createTestUsers(server, 2);
    await createTestInvite(server, partner, user, { status: 'accepted' });
    await createTestInvite(server, partner, user);

    server.clock.setTime('2027-03-02T20:00:00Z');

    expect((await user.api.get('/invites/summary')).body).toMatchObject({ nextMatch: null, waitingInviteCount: 0 });
  });
});
