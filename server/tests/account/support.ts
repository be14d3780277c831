import { randomUUID } from 'node:crypto';
import { createTestAdmin, createTestEvent, joinClub } from '../portal/support.ts';
import { createTestInvite, createTestUser } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';
import { connectSocket } from '../support/testSocket.ts';

export const WON_RESULT = { sets: [{ us: 6, them: 3 }], sidePlayed: 'left', tags: ['punctual'] };

/** Creates a user with a row in every feature, a partner who has played with them, and their club's admin. */
export async function createActiveAccount(server: TestServer) {
  const admin = await createTestAdmin(server);
  const clubIds = [admin.clubId];
  const user = await createTestUser(server, {
    email: 'zuleika@example.com',
    displayName: 'Zuleika Quintanilla',
    gender: 'non_binary',
    home: { homeLat: 40.437, homeLon: -3.713 },
    isPremium: true,
    clubIds,
  });
  const partner = await createTestUser(server, { displayName: 'Berta Sanz', clubIds });
  const stranger = await createTestUser(server, { clubIds });

  const slotStart = new Date('2027-02-28T10:00:00Z');
  const { inviteId, chatId } = await createTestInvite(server, user, partner, { status: 'accepted', slotStart });
  const socket = await connectSocket(server, user);
  socket.sendMessage(chatId, 'Good game');
  await socket.waitForMessages();
  await user.api
    .post(`/invites/${inviteId}/result`)
    .send({ ...WON_RESULT, requestId: randomUUID(), stars: 5 })
    .expect(200);

  const invite = { requestId: randomUUID(), toId: partner.id, clubId: admin.clubId, slotStart: '2027-03-04T18:30:00Z' };
  const { body: pendingInvite } = await user.api.post('/invites').send(invite).expect(200);

  const eventId = await createTestEvent(admin);
  await joinClub(admin, user, true);
  await user.api.put(`/events/${eventId}/signup`).expect(204);
  await user.api.post('/me/membership-code').expect(200);
  await user.api
    .post('/club-requests')
    .send({ clubName: 'Quintanilla Pádel', city: 'Madrid', message: 'Hello' })
    .expect(200);
  await user.api.put(`/partners/${admin.id}/dismissal`).expect(204);
  await user.api.post('/reports').send({ reportedId: stranger.id, reason: 'spam' }).expect(204);
  await user.api.put(`/blocks/${stranger.id}`).expect(204);
  await user.api.put('/me/push-token').send({ token: 'push-token-of-user' }).expect(204);
  await server.pool.query("UPDATE users SET apple_subject = 'apple-subject-of-user' WHERE id = $1", [user.id]);
  await server.api.post('/auth/email/code').send({ email: user.email }).expect(204);

  return { user, partner, admin, stranger, socket, inviteId, chatId, eventId, pendingInviteId: pendingInvite.id };
}
