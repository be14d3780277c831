import { expect, it } from 'vitest';
import { runTransaction } from '../../src/db/pool.ts';
import { startTestServer } from '../support/testServer.ts';

const { pool } = await startTestServer();

it('rolls back the writes of a transaction that throws', async () => {
  const transaction = runTransaction(pool, async (client) => {
    await client.query("INSERT INTO rate_limits (key) VALUES ('key')");
    throw new Error('refused');
  });

  await expect(transaction).rejects.toThrow('refused');
  expect((await pool.query('SELECT FROM rate_limits')).rowCount).toBe(0);
});

it('throws the original error when the connection is lost and ROLLBACK fails too', async () => {
  const transaction = runTransaction(pool, (client) => client.query('SELECT pg_terminate_backend(pg_backend_pid())'));

  await expect(transaction).rejects.toMatchObject({ code: '57P01' });
});
