import { describe, expect, it } from 'vitest';
import { createTestClub, createTestInvite, createTestUser, createTestUsers } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { SLOT_START } from './support.ts';

const server = await startTestServer();

async function getOptions(viewer, partner) {
  return (await viewer.api.get(`/partners/${partner.id}/invite-options`).expect(200)).body;
}

async function getFreeTuesdayTimes(viewer, partner) {
  const [tuesday] = (await getOptions(viewer, partner)).schedules[0].dates;
  return tuesday.times.filter(({ isTaken }) => !isTaken).map(({ slotStart }) => slotStart.slice(11, 16));
}

async function signUpForTuesdayEvent(user, cancelledAt: string | null = null) {
  await server.pool.query(
    `WITH event AS (
       INSERT INTO club_events (club_id, title, starts_at, ends_at, min_level, max_level, capacity, cancelled_at)
       VALUES ($2, 'Americano', '2027-03-02T17:00Z', '2027-03-02T21:00Z', 'D', 'AElite', 8, $3) RETURNING id
     )
     INSERT INTO event_signups (event_id, user_id, created_at) SELECT id, $1, '2027-03-01' FROM event`,
    [user.id, user.clubId, cancelledAt],
  );
}

describe('GET /partners/:id/invite-options', () => {
  it('offers only the shared slots of the next 28 days', async () => {
    const viewer = await createTestUser(server);
    const partner = await createTestUser(server, {
      availability: [
        { day: 1, slot: 'eve' },
        { day: 2, slot: 'am' },
      ],
    });

    const { schedules } = await getOptions(viewer, partner);

    expect(schedules[0].dates.map(({ date }) => date)).toEqual([
      '2027-03-02',
      '2027-03-09',
      '2027-03-16',
      '2027-03-23',
    ]);
  });

  it('marks 19:30 at the club as likeliest for a viewer in Dubai', async () => {
    const viewer = await createTestUser(server, { timeZone: 'Asia/Dubai' });

    const { schedules } = await getOptions(viewer, await createTestUser(server));

    expect(schedules).toMatchObject([{ timeZone: 'Europe/Madrid', likeliestStart: SLOT_START }]);
  });

  it('keeps the wall-clock time across the change to summer time', async () => {
    const availability = [{ day: 6, slot: 'am' as const }];
    const viewer = await createTestUser(server, { availability });

    const { schedules } = await getOptions(viewer, await createTestUser(server, { availability }));

    expect(schedules[0].dates.slice(-2).map(({ suggestedStart }) => suggestedStart)).toEqual([
      '2027-03-21T09:00:00.000Z',
      '2027-03-28T08:00:00.000Z',
    ]);
  });

  it('starts today’s times one hour from now', async () => {
    const [viewer, partner] = await createTestUsers(server, 2);
    server.clock.setTime('2027-03-02T19:45:00Z');

    expect(await getFreeTuesdayTimes(viewer, partner)).toEqual(['21:00', '21:30']);
  });

  it.each([0, 1])('disables the times that overlap an accepted match of user %i', async (busyIndex) => {
    const users = await createTestUsers(server, 3);
    await createTestInvite(server, users[2], users[busyIndex], { status: 'accepted' });

    expect(await getFreeTuesdayTimes(users[0], users[1])).toEqual(['17:00', '20:00', '20:30', '21:00', '21:30']);
  });

  it('disables the times that overlap an event sign-up', async () => {
    const [viewer, partner] = await createTestUsers(server, 2);
    await signUpForTuesdayEvent(partner);

    expect(await getFreeTuesdayTimes(viewer, partner)).toEqual(['21:00', '21:30']);
  });

  it('disables nothing for a cancelled event or a pending invite', async () => {
    const [viewer, partner, other] = await createTestUsers(server, 3);
    await signUpForTuesdayEvent(partner, '2027-03-01');
    await createTestInvite(server, other, partner);

    expect(await getFreeTuesdayTimes(viewer, partner)).toHaveLength(10);
  });

  it('moves the likeliest start past a date on which the viewer already plays', async () => {
    const [viewer, partner, other] = await createTestUsers(server, 3);
    await createTestInvite(server, viewer, other, { status: 'accepted' });

    expect((await getOptions(viewer, partner)).schedules[0].likeliestStart).toBe('2027-03-04T18:30:00.000Z');
  });

  it('lists shared clubs first, then the nearest', async () => {
    const own = await createTestClub(server, { name: 'Own' });
    const shared = await createTestClub(server, { name: 'Shared', lat: 40.5 });
    const theirs = await createTestClub(server, { name: 'Theirs', lat: 40.45 });
    const viewer = await createTestUser(server, { clubIds: [own.id, shared.id] });
    const partner = await createTestUser(server, { clubIds: [theirs.id, shared.id] });

    expect((await getOptions(viewer, partner)).clubs).toMatchObject([
      { name: 'Shared', preferredBy: 'both', distanceKm: 9 },
      { name: 'Own', preferredBy: 'viewer', distanceKm: 0 },
      { name: 'Theirs', preferredBy: 'partner', distanceKm: 3 },
    ]);
  });

  it('returns one schedule per time zone of the clubs', async () => {
    const viewer = await createTestUser(server);
    const club = await createTestClub(server, { name: 'Elvas', lat: 40.45, timeZone: 'Europe/Lisbon' });

    const { schedules } = await getOptions(viewer, await createTestUser(server, { clubIds: [club.id] }));

    expect(schedules.map(({ likeliestStart }) => likeliestStart)).toEqual([SLOT_START, '2027-03-02T19:30:00.000Z']);
  });

  it('offers the viewer’s own slots to a past partner who shares none', async () => {
    const viewer = await createTestUser(server);
    const partner = await createTestUser(server, { availability: [{ day: 0, slot: 'am' }] });
    await createTestInvite(server, viewer, partner, { status: 'completed', slotStart: new Date('2027-02-01') });

    expect(await getOptions(viewer, partner)).toMatchObject({
      hasSharedSlots: false,
      schedules: [{ likeliestStart: SLOT_START }],
    });
  });
});
