import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../src/durations.ts';
import { createTestInvite, createTestUser, type TestUser } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';

type ResultOverrides = { score?: string } & Record<string, unknown>;

/** Creates an accepted invite that started two hours ago. */
export async function createPlayedMatch(server: TestServer, sender: TestUser, recipient: TestUser, overrides = {}) {
  const slotStart = new Date(server.clock.now().getTime() - 2 * HOUR_MS);
  const invite = await createTestInvite(server, sender, recipient, { status: 'accepted', slotStart, ...overrides });
  return invite.inviteId;
}

export async function createPair(server: TestServer, anaOverrides = {}, inviteOverrides = {}) {
  const ana = await createTestUser(server, anaOverrides);
  const ben = await createTestUser(server, { displayName: 'Ben Ortiz' });
  return { ana, ben, inviteId: await createPlayedMatch(server, ana, ben, inviteOverrides) };
}

/** `score` is such as `6-3 6-4`. */
export function postResult(
  user: TestUser,
  inviteId: string,
  { score = '6-3 6-4', ...overrides }: ResultOverrides = {},
) {
  const sets = score.split(' ').map((set) => {
    const [us, them] = set.split('-').map(Number);
    return { us, them };
  });
  const body = { requestId: randomUUID(), sets, sidePlayed: 'right', stars: 5, tags: [], ...overrides };
  return user.api.post(`/invites/${inviteId}/result`).send(body);
}

export function getLevelRatings(...users: TestUser[]) {
  return Promise.all(users.map(async (user) => (await user.api.get('/me')).body.profile.levelRating));
}
