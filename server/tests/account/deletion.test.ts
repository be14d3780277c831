import { beforeEach, describe, expect, it } from 'vitest';
import { createUserWithoutProfile } from '../support/factories.ts';
import { getTableNames } from '../support/testDatabase.ts';
import { startTestServer } from '../support/testServer.ts';
import { createActiveAccount } from './support.ts';

const server = await startTestServer();
let account: Awaited<ReturnType<typeof createActiveAccount>>;

beforeEach(async () => {
  account = await createActiveAccount(server);
});

function deleteAccount() {
  return account.user.api.delete('/me').expect(204);
}

async function findTablesContaining(text: string) {
  const tableNames = [];
  for (const name of await getTableNames(server.pool)) {
    const { rowCount } = await server.pool.query(`SELECT FROM ${name} AS entry WHERE entry::text ILIKE $1`, [
      `%${text}%`,
    ]);
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames.sort();
}

async function getSuggestedIds() {
  const { body } = await account.partner.api.get('/suggestions');
  return body.suggestions.map(({ partner }) => partner.id);
}

describe('DELETE /me', () => {
  it.each([
    'zuleika@example.com',
    'Zuleika',
    'Quintanilla',
    'push-token-of-user',
    'apple-subject-of-user',
    'non_binary',
    ',40.437,',
    ',-3.713,',
    ',40.44,',
  ])('leaves %j in no table, queued jobs included', async (text) => {
    expect(await findTablesContaining(text)).not.toEqual([]);

    await deleteAccount();

    expect(await findTablesContaining(text)).toEqual([]);
  });

  it('leaves the user id only in records shared with other users', async () => {
    await server.runJobs();

    await deleteAccount();

    // rate_limits rows expire within a day.
    const expectedTableNames = ['invites', 'match_results', 'messages', 'rate_limits', 'reports', 'users'];
    expect(await findTablesContaining(account.user.id)).toEqual(expectedTableNames);
  });

  it('ends the session', async () => {
    await deleteAccount();

    expect((await account.user.api.get('/me')).status).toBe(401);
  });

  it('closes the user’s sockets', async () => {
    await deleteAccount();

    expect(await account.socket.closeCode).toBe(4401);
  });

  it('keeps the ratings that the user gave, without their rater', async () => {
    await deleteAccount();

    const { rows } = await server.pool.query('SELECT rater_id, ratee_id, stars FROM ratings');
    expect(rows).toEqual([{ rater_id: null, ratee_id: account.partner.id, stars: 5 }]);
  });

  it('leaves the partner’s level unchanged', async () => {
    await deleteAccount();

    expect((await account.partner.api.get('/me')).body.profile.levelRating).toBe(166);
  });

  it('makes the partner’s chat read-only', async () => {
    await deleteAccount();

    const { body } = await account.partner.api.get(`/invites/${account.inviteId}/chat`);
    expect(body).toMatchObject({ state: 'readonly', reason: 'partner_deleted' });
  });

  it('keeps the messages readable for the partner', async () => {
    await deleteAccount();

    const { body } = await account.partner.api.get(`/chats/${account.chatId}/messages`);
    expect(body.messages).toMatchObject([{ text: 'Good game' }]);
  });

  it('cancels the open invites', async () => {
    await deleteAccount();

    const { body } = await account.partner.api.get(`/invites/${account.pendingInviteId}`);
    expect(body).toMatchObject({ status: 'cancelled', partner: null });
  });

  it('removes the user from today’s stored suggestions', async () => {
    expect(await getSuggestedIds()).toContain(account.user.id);

    await deleteAccount();

    expect(await getSuggestedIds()).not.toContain(account.user.id);
  });

  it('lets the email sign up again as a new user', async () => {
    await deleteAccount();

    const newUser = await createUserWithoutProfile(server, account.user.email);

    expect(newUser.id).not.toBe(account.user.id);
  });
});
