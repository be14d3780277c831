import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createTestClub,
  createTestInvite,
  createTestUser,
  createTestUsers,
  createUserWithoutProfile,
} from '../support/factories.ts';
import { countRows } from '../support/testDatabase.ts';
import { startTestServer } from '../support/testServer.ts';
import { getRemainingCount, postInvite, SLOT_START } from './support.ts';

const server = await startTestServer();

describe('POST /invites', () => {
  it('creates a pending invite with its club and court', async () => {
    const club = await createTestClub(server, { courtTypes: ['indoor'] });
    const [sender, recipient] = await createTestUsers(server, 2);

    const { body } = await postInvite(sender, recipient, { courtId: club.courtIds[0] });

    expect(body).toMatchObject({
      status: 'pending',
      direction: 'outgoing',
      slotStart: SLOT_START,
      slotEnd: '2027-03-02T20:00:00.000Z',
      chatId: null,
      partner: { id: recipient.id, firstName: 'Ana' },
      club: { name: 'Pádel Norte', timeZone: 'Europe/Madrid' },
      court: { label: '1', type: 'indoor' },
    });
  });

  it.each([
    ['slotStart', SLOT_START, SLOT_START],
    ['48 hours', '2027-03-09T18:30:00Z', '2027-03-03T09:00:00.000Z'],
  ])('expires at %s when that comes first', async (_, slotStart, expiresAt) => {
    const [sender, recipient] = await createTestUsers(server, 2);

    const { body } = await postInvite(sender, recipient, { slotStart });

    expect(body.expiresAt).toBe(expiresAt);
  });

  it.each([
    ['2027-03-01T09:00:00Z', 400],
    ['2027-03-01T09:01:00Z', 200],
    ['2027-03-29T09:00:00Z', 200],
    ['2027-03-29T09:01:00Z', 400],
    ['2027-03-02T19:30', 400],
  ])('answers slotStart %s with %i', async (slotStart, expectedStatus) => {
    const [sender, recipient] = await createTestUsers(server, 2);

    expect((await postInvite(sender, recipient, { slotStart })).status).toBe(expectedStatus);
  });

  it('accepts a club that only the recipient prefers', async () => {
    const sender = await createTestUser(server);
    const club = await createTestClub(server, { name: 'La Dehesa' });
    const recipient = await createTestUser(server, { clubIds: [club.id] });

    expect((await postInvite(sender, recipient, { clubId: club.id })).body.club.name).toBe('La Dehesa');
  });

  it.each(['clubId', 'courtId'])('refuses the %s of a club that neither user prefers', async (field) => {
    const [sender, recipient] = await createTestUsers(server, 2);
    const club = await createTestClub(server, { name: 'La Dehesa', courtTypes: ['outdoor'] });

    const { body } = await postInvite(sender, recipient, { [field]: field === 'clubId' ? club.id : club.courtIds[0] });

    expect(body.code).toBe('invite_club_invalid');
  });

  it('refuses an invite to the sender', async () => {
    const sender = await createTestUser(server);

    expect((await postInvite(sender, sender)).body.code).toBe('partner_unavailable');
  });

  it('refuses a sender without a profile', async () => {
    const recipient = await createTestUser(server);
    const sender = { ...(await createUserWithoutProfile(server)), clubId: recipient.clubId };

    expect((await postInvite(sender, recipient)).body.code).toBe('profile_required');
  });

  it('refuses a recipient two levels away', async () => {
    const sender = await createTestUser(server);
    const recipient = await createTestUser(server, { level: 'A' });

    expect((await postInvite(sender, recipient)).body.code).toBe('partner_not_eligible');
  });

  it('accepts a past partner two levels away', async () => {
    const sender = await createTestUser(server);
    const recipient = await createTestUser(server, { level: 'A' });
    await createTestInvite(server, recipient, sender, { status: 'completed', slotStart: new Date('2027-02-01') });

    expect((await postInvite(sender, recipient)).body.status).toBe('pending');
  });

  it('refuses a recipient who has just declined', async () => {
    const [sender, recipient] = await createTestUsers(server, 2);
    const { inviteId } = await createTestInvite(server, sender, recipient);
    await recipient.api.post(`/invites/${inviteId}/decline`);

    expect((await postInvite(sender, recipient)).body.code).toBe('partner_not_eligible');
  });
});

describe('the pending pair', () => {
  it('returns 409 for an invite in the opposite direction', async () => {
    const [sender, recipient] = await createTestUsers(server, 2);
    await postInvite(sender, recipient);

    const { status, body } = await postInvite(recipient, sender);

    expect([status, body.code]).toEqual([409, 'invite_already_pending']);
  });

  it('creates 1 invite when two users invite each other at once', async () => {
    const [first, second] = await createTestUsers(server, 2);

    const responses = await Promise.all([postInvite(first, second), postInvite(second, first)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await countRows(server, 'invites')).toBe(1);
  });

  it('lets a new invite follow an expired one', async () => {
    const [sender, recipient] = await createTestUsers(server, 2);
    await postInvite(sender, recipient);
    server.clock.setTime(SLOT_START);

    const { body } = await postInvite(sender, recipient, { slotStart: '2027-03-04T18:30:00Z' });

    expect(body.status).toBe('pending');
  });
});

describe('a replayed requestId', () => {
  it('returns the original invite, creates nothing and costs nothing', async () => {
    const [sender, recipient] = await createTestUsers(server, 2);
    const requestId = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => postInvite(sender, recipient, { requestId })));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    expect(await getRemainingCount(sender)).toBe(2);
  });

  it('succeeds after its slot has passed', async () => {
    const [sender, recipient] = await createTestUsers(server, 2);
    const requestId = randomUUID();
    const original = await postInvite(sender, recipient, { requestId });
    server.clock.advanceTime({ days: 3 });

    const { body } = await postInvite(sender, recipient, { requestId });

    expect(body).toMatchObject({ id: original.body.id, status: 'expired' });
  });
});
