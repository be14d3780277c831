import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createClubPlayer,
  createSignedUpPlayer,
  createTestAdmin,
  createTestEvent,
  DEFAULT_EVENT,
} from '../portal/support.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const editEvent = (admin, eventId, changes) =>
  admin.api.put(`/portal/events/${eventId}`).send({ ...DEFAULT_EVENT, ...changes });
const cancelEvent = (admin, eventId) => admin.api.post(`/portal/events/${eventId}/cancel`);

async function getQueuedNotifications() {
  const { rows } = await server.pool.query(
    "SELECT payload FROM graphile_worker._private_jobs WHERE payload->>'eventId' IS NOT NULL",
  );
  return rows.map(({ payload }) => payload);
}

async function createEventWithSignup() {
  const admin = await createTestAdmin(server);
  const eventId = await createTestEvent(admin);
  await createClubPlayer(server, admin);
  return { admin, eventId, player: await createSignedUpPlayer(server, admin, eventId) };
}

describe('creating an event', () => {
  it("returns an open event with the club's time zone", async () => {
    const admin = await createTestAdmin(server, { timeZone: 'Atlantic/Canary' });

    const { body } = await admin.api.post('/portal/events').send({ ...DEFAULT_EVENT, requestId: randomUUID() });

    expect(body).toMatchObject({
      ...DEFAULT_EVENT,
      status: 'open',
      signupCount: 0,
      club: { timeZone: 'Atlantic/Canary' },
    });
  });

  it('keeps one event, with the latest values, for a replayed requestId', async () => {
    const admin = await createTestAdmin(server);
    const requestId = randomUUID();
    const id = await createTestEvent(admin, { requestId });

    await createTestEvent(admin, { requestId, capacity: 12 });

    expect((await admin.api.get('/portal/events')).body.events).toMatchObject([{ id, capacity: 12 }]);
  });

  it.each([
    [{ title: ' ' }, 'title'],
    [{ start: 'Saturday' }, 'start'],
    [{ end: DEFAULT_EVENT.start }, 'end'],
    [{ end: '2027-03-07T09:01:00Z' }, 'end'],
    [{ minLevel: 'A' }, 'maxLevel'],
    [{ capacity: 0 }, 'capacity'],
    [{ capacity: 257 }, 'capacity'],
  ])('refuses %j and names %s', async (changes, path) => {
    const admin = await createTestAdmin(server);

    const { body } = await admin.api
      .post('/portal/events')
      .send({ ...DEFAULT_EVENT, requestId: randomUUID(), ...changes });

    expect(body.fields).toMatchObject([{ path }]);
  });

  it('refuses a start in the past', async () => {
    const admin = await createTestAdmin(server);
    server.clock.setTime('2027-03-06T09:00:00Z');

    const { body } = await admin.api.post('/portal/events').send({ ...DEFAULT_EVENT, requestId: randomUUID() });

    expect(body.code).toBe('event_start_in_past');
  });
});

describe('editing an event', () => {
  it.each([
    [1, { code: 'capacity_below_signups' }],
    [2, { capacity: 2, status: 'full' }],
  ])('with 2 sign-ups, capacity %i gives %j', async (capacity, expectedBody) => {
    const { admin, eventId } = await createEventWithSignup();
    await createSignedUpPlayer(server, admin, eventId);

    expect((await editEvent(admin, eventId, { capacity })).body).toMatchObject(expectedBody);
  });

  it('notifies only the signed-up player of a new time', async () => {
    const { admin, eventId, player } = await createEventWithSignup();

    await editEvent(admin, eventId, { start: '2027-03-06T10:00:00Z' });

    expect(await getQueuedNotifications()).toEqual([{ type: 'event_rescheduled', userId: player.id, eventId }]);
  });

  it('notifies nobody of a new title', async () => {
    const { admin, eventId } = await createEventWithSignup();

    await editEvent(admin, eventId, { title: 'Spring americano' }).expect(200);

    expect(await getQueuedNotifications()).toEqual([]);
  });

  it('refuses the 21st save of one event in an hour', async () => {
    const admin = await createTestAdmin(server);
    const path = `/portal/events/${await createTestEvent(admin)}`;
    for (let index = 0; index < 19; index += 1) await admin.api.put(path).send(DEFAULT_EVENT).expect(200);

    const { body } = await admin.api.put(path).send(DEFAULT_EVENT);

    expect(body.code).toBe('rate_limited');
  });

  it('refuses a cancelled event', async () => {
    const { admin, eventId } = await createEventWithSignup();
    await cancelEvent(admin, eventId);

    expect((await editEvent(admin, eventId, {})).body.code).toBe('event_cancelled');
  });

  it('refuses an event that has started', async () => {
    const { admin, eventId } = await createEventWithSignup();
    server.clock.setTime(DEFAULT_EVENT.start);

    expect((await editEvent(admin, eventId, { start: '2027-03-06T10:00:00Z' })).body.code).toBe('event_started');
  });
});

describe('cancelling an event', () => {
  it('notifies the signed-up player once, however often it is repeated', async () => {
    const { admin, eventId, player } = await createEventWithSignup();

    await cancelEvent(admin, eventId).expect(200);
    await cancelEvent(admin, eventId).expect(200);

    expect(await getQueuedNotifications()).toEqual([{ type: 'event_cancelled', userId: player.id, eventId }]);
  });

  it('refuses an event that has ended', async () => {
    const { admin, eventId } = await createEventWithSignup();
    server.clock.setTime(DEFAULT_EVENT.end);

    expect((await cancelEvent(admin, eventId)).body.code).toBe('event_ended');
  });
});

describe("the admin's lists", () => {
  it('shows a sign-up without contact details or a surname', async () => {
    const { admin, eventId, player } = await createEventWithSignup();

    const { body } = await admin.api.get(`/portal/events/${eventId}`);

    expect(body.signups).toEqual([
      { id: player.id, firstName: 'Ana', level: 'C', createdAt: '2027-03-01T09:00:00.000Z' },
    ]);
  });

  it.each([
    ['upcoming', '2027-03-01T09:00:00Z', 'Event 0', 'Event 20'],
    ['past', '2027-03-07T09:00:00Z', 'Event 20', 'Event 0'],
  ])('pages 21 %s events in order', async (period, time, firstTitle, lastTitle) => {
    const admin = await createTestAdmin(server);
    for (let index = 0; index < 21; index += 1) {
      await createTestEvent(admin, { title: `Event ${index}`, start: `2027-03-06T09:${index + 10}:00Z` });
    }
    server.clock.setTime(time);

    const firstPage = (await admin.api.get('/portal/events').query({ period })).body;
    const secondPage = (await admin.api.get('/portal/events').query({ period, cursor: firstPage.nextCursor })).body;

    expect(firstPage.events[0].title).toBe(firstTitle);
    expect(secondPage).toMatchObject({ events: [{ title: lastTitle }], nextCursor: null });
  });
});
