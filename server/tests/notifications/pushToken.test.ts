import { expect, it, onTestFinished } from 'vitest';
import { createTestUser } from '../support/factories.ts';
import { createApiClient, startApiInstance, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function getStoredTokens() {
  const { rows } = await server.pool.query('SELECT id, push_token AS token FROM users WHERE push_token IS NOT NULL');
  return rows;
}

it('moves a token to the account that stored it last', async () => {
  const firstUser = await createTestUser(server);
  const secondUser = await createTestUser(server);
  await firstUser.api.put('/me/push-token').send({ token: 'phone' }).expect(204);

  await secondUser.api.put('/me/push-token').send({ token: 'phone' });

  expect(await getStoredTokens()).toEqual([{ id: secondUser.id, token: 'phone' }]);
});

it('erases the token at sign-out', async () => {
  const user = await createTestUser(server);
  await user.api.put('/me/push-token').send({ token: 'phone' }).expect(204);

  await user.api.delete('/auth/session');

  expect(await getStoredTokens()).toEqual([]);
});

it.each(['', 'a\u0000', 'a'.repeat(513)])('returns 400 for invalid token %#', async (token) => {
  const user = await createTestUser(server);

  const { status } = await user.api.put('/me/push-token').send({ token });

  expect(status).toBe(400);
});

it('reports push as unavailable when the server has no sender', async () => {
  const user = await createTestUser(server);
  const instance = await startApiInstance({ ...server.dependencies, pushSender: null });
  onTestFinished(instance.stop);

  const { status, body } = await createApiClient(instance.url, user.token)
    .put('/me/push-token')
    .send({ token: 'phone' });

  expect([status, body.code]).toEqual([409, 'push_unavailable']);
});
