import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createActiveAccount, WON_RESULT } from './support.ts';

const server = await startTestServer();
let account: Awaited<ReturnType<typeof createActiveAccount>>;

beforeEach(async () => {
  account = await createActiveAccount(server);
});

describe('GET /me/export', () => {
  it.each([
    ['account', { email: 'zuleika@example.com', profile: { gender: 'non_binary', homeLat: 40.437 } }],
    ['activity', { pushToken: 'push-token-of-user', appleSubject: 'apple-subject-of-user' }],
    ['invites', [{}, {}]],
    ['sentMessages', [{ text: 'Good game' }]],
    ['results', [{ sets: [{ us: 6, them: 3 }], outcome: 'win' }]],
    ['givenRatings', [{ stars: 5, tags: ['punctual'] }]],
    ['levelAdjustments', [{ levelRatingAfter: 166, sidePlayed: 'left' }]],
    ['blocks', [{ playerId: expect.any(String) }]],
    ['dismissals', [{ playerId: expect.any(String) }]],
    ['reports', [{ reason: 'spam' }]],
    ['subscriptions', [{ productId: 'premium_yearly' }]],
    ['memberships', [{ premiumGranted: true }]],
    ['eventSignups', [{ title: 'Saturday americano' }]],
    ['clubRequests', [{ clubName: 'Quintanilla Pádel', status: 'new' }]],
  ])('includes %s', async (section, expected) => {
    const { body } = await account.user.api.get('/me/export');

    expect(body[section]).toMatchObject(expected);
  });

  it('holds no name, email or message of another user', async () => {
    const { text } = await account.partner.api.get('/me/export').expect(200);

    expect(text).not.toMatch(/zuleika|Good game/i);
  });

  it('omits a received rating until the user has rated', async () => {
    const { body } = await account.partner.api.get('/me/export');

    expect(body.receivedRatings).toEqual([]);
  });

  it('includes a received rating once the user has rated', async () => {
    const rating = { ...WON_RESULT, requestId: randomUUID(), stars: 3 };
    await account.partner.api.post(`/invites/${account.inviteId}/result`).send(rating);

    const { body } = await account.partner.api.get('/me/export');

    expect(body.receivedRatings).toMatchObject([{ stars: 5 }]);
  });
});
