import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/auth/sessions.ts';
import { createSignedUpPlayer, createTestAdmin, createTestEvent } from '../portal/support.ts';
import { createTestInvite, createTestUser } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { runOperator } from './support.ts';

const server = await startTestServer();

async function createReport(messageText: string): Promise<string> {
  const [reporter, reported] = [await createTestUser(server), await createTestUser(server)];
  const { chatId } = await createTestInvite(server, reporter, reported, { status: 'accepted' });
  await server.pool.query(
    'INSERT INTO messages (chat_id, sequence, sender_id, request_id, text, created_at) VALUES ($1, 1, $2, $3, $4, $5)',
    [chatId, reported.id, randomUUID(), messageText, server.clock.now()],
  );
  await reporter.api.post('/reports').send({ reportedId: reported.id, reason: 'harassment' }).expect(204);
  return (await server.pool.query('SELECT id FROM reports')).rows[0].id;
}

describe('reports', () => {
  it('prints the evidence with its sender, and escapes terminal control characters', async () => {
    await createReport('Go away\u001b[2J\u202e');

    const { output } = await runOperator(server, 'list-reports');

    expect(output).toMatch(/^evidence +2027-03-01\S+ reported: Go away\\u001b\[2J\\u202e$/m);
  });

  it.each([
    [[], 'No reports.'],
    [['--all'], 'resolution  Warned by email'],
  ])('with options %j shows "%s" after a resolution', async (options, expectedText) => {
    await runOperator(server, 'resolve-report', await createReport('Go away'), 'Warned by email');

    expect((await runOperator(server, 'list-reports', ...options)).output).toContain(expectedText);
  });

  it('fails to resolve an unknown report', async () => {
    expect((await runOperator(server, 'resolve-report', randomUUID(), 'Done')).exitCode).toBe(1);
  });
});

describe('suspend-user', () => {
  it("stops the user's session", async () => {
    const user = await createTestUser(server);

    await runOperator(server, 'suspend-user', user.email);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('cancels their accepted match', async () => {
    const [user, partner] = [await createTestUser(server), await createTestUser(server)];
    const { inviteId } = await createTestInvite(server, user, partner, { status: 'accepted' });

    await runOperator(server, 'suspend-user', user.id);

    expect((await partner.api.get(`/invites/${inviteId}`)).body.status).toBe('cancelled');
  });

  it('releases their sign-up', async () => {
    const admin = await createTestAdmin(server);
    const eventId = await createTestEvent(admin);
    const user = await createSignedUpPlayer(server, admin, eventId);

    await runOperator(server, 'suspend-user', user.id);

    expect((await admin.api.get(`/portal/events/${eventId}`)).body.event.signupCount).toBe(0);
  });

  it('fails for an unknown user', async () => {
    expect(await runOperator(server, 'suspend-user', 'nobody@example.com')).toMatchObject({
      exitCode: 1,
      errorOutput: 'error: no user has the id or email nobody@example.com',
    });
  });
});

describe('reinstate-user', () => {
  it('allows a new session but not the old one', async () => {
    const user = await createTestUser(server);
    await runOperator(server, 'suspend-user', user.id);

    await runOperator(server, 'reinstate-user', user.id);

    await expect(createSession(server.pool, user.id, server.clock.now())).resolves.toHaveLength(43);
    expect((await user.api.get('/me')).status).toBe(401);
  });
});
