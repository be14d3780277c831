import { describe, expect, it } from 'vitest';
import { createTestUser, createTestUsers } from '../support/factories.ts';
import { countRows } from '../support/testDatabase.ts';
import { startTestServer } from '../support/testServer.ts';
import { getRemainingCount, postInvite } from './support.ts';

const server = await startTestServer();

async function sendInvites(sender, inviteCount: number) {
  const slotStart = new Date(server.clock.now().getTime() + 86_400_000);
  const recipients = await createTestUsers(server, inviteCount);
  return Promise.all(recipients.map((recipient) => postInvite(sender, recipient, { slotStart })));
}

describe('the daily invite limit', () => {
  it('creates exactly 3 of 20 concurrent invites from a free user', async () => {
    const responses = await sendInvites(await createTestUser(server), 20);

    const refusals = responses.filter(({ status, body }) => status === 403 && body.code === 'invite_limit_reached');
    expect(refusals).toHaveLength(17);
    expect(await countRows(server, 'invites')).toBe(3);
  });

  it('does not apply to a premium user', async () => {
    const sender = await createTestUser(server, { isPremium: true });

    const responses = await sendInvites(sender, 5);

    expect(responses.map(({ body }) => body.status)).toEqual(Array(5).fill('pending'));
    expect(await getRemainingCount(sender)).toBeNull();
  });

  it('answers rate_limited to the 101st request in an hour, for a premium user too', async () => {
    const [sender, recipient] = await createTestUsers(server, 2, { isPremium: true });
    for (let index = 0; index < 100; index += 1) await postInvite(sender, recipient);

    const { body } = await postInvite(sender, recipient);

    expect(body.code).toBe('rate_limited');
  });

  it('does not count a refused invite', async () => {
    const [sender, recipient] = await createTestUsers(server, 2);
    await postInvite(recipient, sender);

    await postInvite(sender, recipient);

    expect(await getRemainingCount(sender)).toBe(3);
  });

  it('does not refund a cancelled invite', async () => {
    const sender = await createTestUser(server);
    const [{ body: invite }] = await sendInvites(sender, 1);

    await sender.api.post(`/invites/${invite.id}/cancel`).expect(200);

    expect(await getRemainingCount(sender)).toBe(2);
  });

  it.each([
    ['2027-03-01T22:59:59Z', 0],
    ['2027-03-01T23:00:00Z', 3],
  ])('at %s leaves a Madrid user %i invites', async (time, expectedCount) => {
    const sender = await createTestUser(server);
    await sendInvites(sender, 3);

    server.clock.setTime(time);

    expect(await getRemainingCount(sender)).toBe(expectedCount);
  });

  it('resets once on a day whose midnight is skipped by a clock change', async () => {
    // In Santiago, 2018-08-11 23:59:59 was followed by 2018-08-12 01:00:00, at 04:00 UTC.
    server.clock.setTime('2018-08-12T03:59:00Z');
    const sender = await createTestUser(server, { timeZone: 'America/Santiago' });
    const createdCounts: number[] = [];

    for (const time of ['2018-08-12T03:59Z', '2018-08-12T04:00Z', '2018-08-12T05:00Z', '2018-08-13T02:59Z']) {
      server.clock.setTime(time);
      createdCounts.push((await sendInvites(sender, 4)).filter(({ ok }) => ok).length);
    }

    expect(createdCounts).toEqual([3, 3, 0, 0]);
  });

  it('does not reset when the time zone moves to an earlier date and back', async () => {
    const sender = await createTestUser(server);
    await sendInvites(sender, 2);

    await sender.api.patch('/me/settings').send({ timeZone: 'Pacific/Honolulu' }).expect(200);
    await sendInvites(sender, 1);
    await sender.api.patch('/me/settings').send({ timeZone: 'Europe/Madrid' }).expect(200);

    expect(await getRemainingCount(sender)).toBe(0);
  });
});
