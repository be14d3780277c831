import { describe, expect, it, onTestFinished } from 'vitest';
import { serverConfigSchema } from '../../src/config.ts';
import { createProductionDependencies } from '../../src/productionDependencies.ts';
import { createTestUser, type TestUser } from '../support/factories.ts';
import { createApiClient, startApiInstance, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const RECEIPT = 'dev-receipt:premium_monthly:transaction-1';

function postPurchase(user: Pick<TestUser, 'api'>, receipt = RECEIPT) {
  return user.api.post('/me/subscription/purchase').send({ receipt });
}

function postRestore(user: Pick<TestUser, 'api'>, receipts: string[]) {
  return user.api.post('/me/subscription/restore').send({ receipts });
}

async function getPlan(user: TestUser) {
  const { plan, premiumSource } = (await user.api.get('/me')).body;
  return [plan, premiumSource];
}

function grantClubPremium(user: TestUser) {
  return server.pool.query(
    'INSERT INTO club_memberships (club_id, user_id, premium_granted, joined_at) VALUES ($1, $2, true, $3)',
    [user.clubId, user.id, server.clock.now()],
  );
}

describe('a purchase', () => {
  it('grants Premium from the store', async () => {
    const user = await createTestUser(server);

    await postPurchase(user);

    expect(await getPlan(user)).toEqual(['premium', 'store']);
  });

  it('is refused when the verifier does not recognize the receipt', async () => {
    const user = await createTestUser(server);

    const { body } = await postPurchase(user, 'unknown-receipt').expect(400);

    expect([body.code, ...(await getPlan(user))]).toEqual(['receipt_invalid', 'free', 'none']);
  });

  it("is refused with another account's receipt", async () => {
    await postPurchase(await createTestUser(server));
    const user = await createTestUser(server);

    const { body } = await postPurchase(user).expect(409);

    expect([body.code, ...(await getPlan(user))]).toEqual(['receipt_in_use', 'free', 'none']);
  });

  it('goes to one account when two send the receipt at once', async () => {
    const users = [await createTestUser(server), await createTestUser(server)];

    const responses = await Promise.all(users.map((user) => postPurchase(user)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('keeps its expiry when the receipt is replayed', async () => {
    const user = await createTestUser(server);
    await postPurchase(user);
    server.clock.advanceTime({ days: 20 });

    const { body } = await postPurchase(user);

    expect(body.subscription).toEqual({ productId: 'premium_monthly', expiresAt: '2027-04-01T09:00:00.000Z' });
  });
});

describe('an expired subscription', () => {
  async function createExpiredSubscriber() {
    const user = await createTestUser(server);
    await postPurchase(user);
    server.clock.advanceTime({ days: 20 });
    await user.api.get('/me');
    server.clock.advanceTime({ days: 11 });
    return user;
  }

  it('returns the user to the free plan', async () => {
    const user = await createExpiredSubscriber();

    expect(await getPlan(user)).toEqual(['free', 'none']);
  });

  it('is not revived by a restore', async () => {
    const user = await createExpiredSubscriber();

    const { body } = await postRestore(user, [RECEIPT]);

    expect(body).toMatchObject({ premiumSource: 'none', subscription: null });
  });

  it('leaves a club grant in force', async () => {
    const user = await createExpiredSubscriber();
    await grantClubPremium(user);

    const { body } = await user.api.get('/me/subscription');

    expect(body).toMatchObject({ premiumSource: 'club', grantingClubs: [{ name: 'Pádel Norte' }] });
  });
});

describe('a restore', () => {
  it('grants Premium when one of several receipts is valid and unclaimed', async () => {
    await postPurchase(await createTestUser(server));
    const user = await createTestUser(server);

    const { body } = await postRestore(user, ['unknown-receipt', RECEIPT, 'dev-receipt:premium_yearly:transaction-2']);

    expect(body.subscription.productId).toBe('premium_yearly');
  });

  it('returns no subscription without receipts', async () => {
    const { body } = await postRestore(await createTestUser(server), []);

    expect(body).toEqual({ premiumSource: 'none', subscription: null, grantingClubs: [], isStoreAvailable: true });
  });
});

describe('the production dependencies', () => {
  async function connectToProduction(user: TestUser) {
    const dependencies = createProductionDependencies(
      serverConfigSchema.parse({
        DATABASE_URL: server.databaseUrl,
        SMTP_URL: 'smtp://mail.invalid',
        MAIL_FROM: 'dupla@example.com',
        SESSION_SECRET: server.dependencies.sessionSecret,
      }),
    );
    dependencies.logger.level = 'error';
    const instance = await startApiInstance({ ...dependencies, clock: server.clock });
    onTestFinished(async () => {
      await instance.stop();
      await dependencies.pool.end();
    });
    return { api: createApiClient(instance.url, user.token) };
  }

  it.each([
    ['purchase', (client) => postPurchase(client)],
    ['restore', (client) => postRestore(client, [RECEIPT])],
  ])("refuse the fake store's receipt in a %s", async (_name, sendReceipt) => {
    const user = await createTestUser(server);

    const { body } = await sendReceipt(await connectToProduction(user));

    expect([body.code, ...(await getPlan(user))]).toEqual(['billing_unavailable', 'free', 'none']);
  });

  it('report the store as unavailable', async () => {
    const client = await connectToProduction(await createTestUser(server));

    const { body } = await client.api.get('/me/subscription');

    expect(body.isStoreAvailable).toBe(false);
  });
});
