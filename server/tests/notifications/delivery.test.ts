import { describe, expect, it, vi } from 'vitest';
import { enqueueNotifications } from '../../src/notifications/queue.ts';
import { createTestChat, insertTestMessages } from '../chat/support.ts';
import { postInvite } from '../invites/support.ts';
import { createTestUsers } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { connectSocket } from '../support/testSocket.ts';

const server = await startTestServer();

/** Diego is the recipient of every notification. */
async function createChatWithPushToken(status = 'accepted', settings = {}) {
  const chat = await createTestChat(server, status);
  await chat.diego.api.put('/me/push-token').send({ token: 'diego-phone' });
  await chat.diego.api.patch('/me/settings').send({ language: 'en', ...settings });
  return chat;
}

async function deliverNotification(notification) {
  await enqueueNotifications(server.pool, [notification]);
  await server.runJobs();
}

/** Makes the jobs whose failure has been recorded due, and returns their count. */
async function rescheduleFailedJobs() {
  const { rowCount } = await server.pool.query(
    `SELECT FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL), run_at => '-infinity')`,
  );
  return rowCount;
}

describe('invite notifications', () => {
  it.each([
    ['invite_received', 'pending', 'Ana invited you to play', 1],
    ['invite_accepted', 'accepted', 'Ana accepted your invite', 1],
    ['invite_declined', 'declined', 'Ana can’t play this time', 0],
    ['invite_cancelled', 'cancelled', 'Your match with Ana is cancelled', 1],
  ])('pushes %s', async (type, status, title, emailCount) => {
    const { diego, inviteId } = await createChatWithPushToken(status);

    await deliverNotification({ type, userId: diego.id, inviteId });

    expect(server.sentPushes).toMatchObject([{ pushToken: 'diego-phone', title }]);
    expect(server.sentEmails).toHaveLength(emailCount);
  });

  it.each([
    ['en', 'Ana invited you to play', /Pádel Norte, Tuesday,? 2 March at 19:30\./],
    ['es', 'Ana te invita a jugar', /Pádel Norte, martes, 2 de marzo.* 19:30\./],
    ['fr', 'Ana t’invite à jouer', /Pádel Norte, mardi 2 mars à 19:30\./],
  ])('emails in %s', async (language, subject, schedulePattern) => {
    const { diego, inviteId } = await createChatWithPushToken('pending', { language });

    await deliverNotification({ type: 'invite_received', userId: diego.id, inviteId });

    expect(server.sentEmails).toEqual([{ to: diego.email, subject, text: expect.stringMatching(schedulePattern) }]);
  });

  it('gives the club’s time and names its zone to a recipient in Dubai', async () => {
    const { diego, inviteId } = await createChatWithPushToken('pending', { timeZone: 'Asia/Dubai' });

    await deliverNotification({ type: 'invite_received', userId: diego.id, inviteId });

    expect(server.sentEmails[0].text).toContain('19:30 CET');
  });

  it('reveals neither the address nor the surname of the other player', async () => {
    const { diego, inviteId } = await createChatWithPushToken('pending');

    await deliverNotification({ type: 'invite_received', userId: diego.id, inviteId });

    const [{ to, ...content }] = server.sentEmails;
    expect(to).toBe(diego.email);
    expect(JSON.stringify([content, server.sentPushes])).not.toMatch(/@|García/);
  });

  it.each([
    ['pending', '/invites?tab=incoming'],
    ['accepted', '/chat/:id'],
  ])('after an invite that was %s is cancelled, opens %s', async (status, expectedPath) => {
    const { ana, inviteId } = await createChatWithPushToken(status);

    await ana.api.post(`/invites/${inviteId}/cancel`);
    await server.runJobs();

    expect(server.sentPushes).toMatchObject([{ path: expectedPath.replace(':id', inviteId) }]);
  });

  it.each([
    [{ minutes: 1 }, 6],
    [{ hours: 9 }, 10],
  ])('for 5 invites to one user, each cancelled, %j apart, sends %i emails', async (interval, expectedCount) => {
    const [sender, recipient] = await createTestUsers(server, 2, { isPremium: true });

    for (let index = 0; index < 5; index += 1) {
      const { body } = await postInvite(sender, recipient, { slotStart: '2027-03-09T18:30:00Z' });
      await server.runJobs();
      await sender.api.post(`/invites/${body.id}/cancel`).expect(200);
      await server.runJobs();
      server.clock.advanceTime(interval);
    }

    expect(server.sentEmails).toHaveLength(expectedCount);
  });

  it('sends nothing when notifications are off', async () => {
    const { diego, inviteId } = await createChatWithPushToken('pending', { notificationsEnabled: false });

    await deliverNotification({ type: 'invite_received', userId: diego.id, inviteId });

    expect([...server.sentEmails, ...server.sentPushes]).toEqual([]);
  });

  it('does not announce an invite that expired before the job ran', async () => {
    const { diego, inviteId } = await createChatWithPushToken('pending');
    server.clock.advanceTime({ days: 2 });

    await deliverNotification({ type: 'invite_received', userId: diego.id, inviteId });

    expect([...server.sentEmails, ...server.sentPushes]).toEqual([]);
  });

  it.each([
    ['mailer', 'sendEmail'],
    ['pushSender', 'sendPush'],
  ])('retries a failed %s without repeating the other channel', async (service, method) => {
    const { diego, inviteId } = await createChatWithPushToken('pending');
    vi.spyOn(server.dependencies[service], method).mockRejectedValueOnce(new Error('connection refused'));
    await deliverNotification({ type: 'invite_received', userId: diego.id, inviteId });

    await expect.poll(rescheduleFailedJobs).toBe(1);
    await server.runJobs();

    expect([server.sentEmails.length, server.sentPushes.length]).toEqual([1, 1]);
  });
});

describe('message notifications', () => {
  it('pushes a message that opens its chat, and emails nothing', async () => {
    const { ana, inviteId, chatId } = await createChatWithPushToken();
    const socket = await connectSocket(server, ana);
    socket.sendMessage(chatId, 'a'.repeat(200));
    await socket.waitForMessages();

    await server.runJobs();

    const body = `${'a'.repeat(160)}…`;
    expect(server.sentPushes).toEqual([{ pushToken: 'diego-phone', title: 'Ana', body, path: `/chat/${inviteId}` }]);
    expect(server.sentEmails).toEqual([]);
  });

  it('does not push a message that has been read', async () => {
    const { ana, diego, chatId } = await createChatWithPushToken();
    await insertTestMessages(server, chatId, ana.id, 1);
    await diego.api.put(`/chats/${chatId}/read`).send({ sequence: 1 });

    await deliverNotification({ type: 'chat_message', userId: diego.id, chatId, sequence: 1 });

    expect(server.sentPushes).toEqual([]);
  });
});

it('pushes the daily list, which opens Today', async () => {
  const { diego } = await createChatWithPushToken();

  await deliverNotification({ type: 'daily_suggestions', userId: diego.id });

  expect(server.sentPushes).toMatchObject([{ title: 'Today’s partners are ready', path: '/' }]);
});

it('pushes an invite before a daily list that was queued earlier', async () => {
  const { diego, inviteId } = await createChatWithPushToken('pending');
  await enqueueNotifications(server.pool, [{ type: 'daily_suggestions', userId: diego.id }]);

  await deliverNotification({ type: 'invite_received', userId: diego.id, inviteId });

  expect(server.sentPushes.map(({ path }) => path)).toEqual(['/invites?tab=incoming', '/']);
});

it.each([
  ['event_cancelled', '“Americano” is cancelled'],
  ['event_rescheduled', '“Americano” has a new time'],
])('pushes and emails %s', async (type, title) => {
  const { diego } = await createChatWithPushToken();
  const { rows } = await server.pool.query(
    `INSERT INTO club_events (club_id, title, starts_at, ends_at, min_level, max_level, capacity)
     VALUES ($1, 'Americano', '2027-03-06T09:00Z', '2027-03-06T11:00Z', 'D', 'B', 8) RETURNING id`,
    [diego.clubId],
  );

  await deliverNotification({ type, userId: diego.id, eventId: rows[0].id });

  expect(server.sentPushes).toMatchObject([{ title, path: '/events' }]);
  expect(server.sentEmails).toMatchObject([{ subject: title, text: expect.stringContaining('6 March at 10:00') }]);
});
