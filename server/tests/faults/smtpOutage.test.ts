import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startSmtpInbox } from '../../dev/smtpInbox.ts';
import { createTestUser } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { startApiProcess, startWorkerProcess, synchronizeClock } from './support.ts';

const server = await startTestServer();
let smtpPort: number;

beforeEach(async () => {
  const inbox = await startSmtpInbox(0);
  smtpPort = inbox.port;
  await inbox.stop();
});

async function sendInvite() {
  const slotStart = synchronizeClock(server);
  const sender = await createTestUser(server);
  const recipient = await createTestUser(server, { email: 'berta@example.com' });
  const api = await startApiProcess(server, smtpPort);
  const invite = { requestId: randomUUID(), toId: recipient.id, clubId: sender.clubId, slotStart };
  return api.createClient(sender).post('/invites').send(invite);
}

async function countFailedJobs() {
  return (await server.pool.query('SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL')).rowCount;
}

describe('the SMTP server is down', () => {
  it('makes sign-in answer email_unavailable', async () => {
    const api = await startApiProcess(server, smtpPort);

    const response = await api.createClient().post('/auth/email/code').send({ email: 'ana@example.com' });

    expect(response).toMatchObject({ status: 503, body: { code: 'email_unavailable' } });
  });

  it('does not stop an invite', async () => {
    expect((await sendInvite()).body.status).toBe('pending');
  });

  it('delays the invite’s email until it is back', async () => {
    await sendInvite();
    await startWorkerProcess(server, smtpPort);
    await expect.poll(countFailedJobs).toBe(1);

    const inbox = await startSmtpInbox(smtpPort);
    onTestFinished(inbox.stop);

    await expect.poll(() => inbox.emails, { timeout: 40_000 }).toMatchObject([{ to: 'berta@example.com' }]);
  });
});
