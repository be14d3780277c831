import { expect, it, vi } from 'vitest';
import { createBatchedQuery } from '../../src/db/batchedQuery.ts';
import { createApiClient, startTestServer } from '../support/testServer.ts';
import { createTestUser } from '../support/factories.ts';

const server = await startTestServer();
const findSquare = createBatchedQuery<{ number: number }, { square: number }>({
  name: 'find_square',
  keyColumns: 'number int',
  text: 'SELECT key.number * key.number AS square WHERE key.number > 0 AND $1::timestamptz IS NOT NULL',
});

it('answers concurrent calls in one round trip, each with its own row or null', async () => {
  const query = vi.spyOn(server.pool, 'query');

  const rows = await Promise.all([3, -1, 2, 3].map((number) => findSquare(server.pool, { number }, new Date())));

  expect(rows).toEqual([{ square: 9 }, null, { square: 4 }, { square: 9 }]);
  expect(query).toHaveBeenCalledTimes(1);
});

it('keeps the sessions of concurrent requests apart', async () => {
  const users = [];
  for (let index = 0; index < 20; index++) users.push(await createTestUser(server));
  const clients = users.flatMap(({ api }) => [api, createApiClient(server.url, 'unknown-token')]);

  const responses = await Promise.all(clients.map((api) => api.get('/me')));

  expect(responses.map(({ body }) => body.id ?? body.code)).toEqual(users.flatMap(({ id }) => [id, 'unauthorized']));
});
