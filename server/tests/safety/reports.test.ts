import { describe, expect, it } from 'vitest';
import { createTestInvite, createTestUsers } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function postReport(reporter, reported, overrides = {}) {
  return reporter.api.post('/reports').send({ reportedId: reported.id, reason: 'harassment', ...overrides });
}

async function createChat(sender, recipient, messageCount: number) {
  const { chatId } = await createTestInvite(server, sender, recipient, { status: 'accepted' });
  await server.pool.query(
    `INSERT INTO messages (chat_id, sequence, sender_id, request_id, text, created_at)
     SELECT $1, number, $2, gen_random_uuid(), 'message ' || number, $3 FROM generate_series(1, $4) AS number`,
    [chatId, sender.id, server.clock.now(), messageCount],
  );
}

async function getStoredReport() {
  return (await server.pool.query('SELECT reason, note, evidence FROM reports')).rows[0];
}

describe('POST /reports', () => {
  it('stores the reason and the trimmed note', async () => {
    const [reporter, reported] = await createTestUsers(server, 2);

    await postReport(reporter, reported, { reason: 'no_show', note: ' Never came. ' }).expect(204);

    expect(await getStoredReport()).toEqual({ reason: 'no_show', note: 'Never came.', evidence: [] });
  });

  it('keeps the pair’s latest 50 messages as evidence, oldest first', async () => {
    const [reporter, reported] = await createTestUsers(server, 2);
    await createChat(reported, reporter, 60);

    await postReport(reporter, reported);

    const { evidence } = await getStoredReport();
    expect([evidence.length, evidence[0].text, evidence.at(-1).text]).toEqual([50, 'message 11', 'message 60']);
  });

  it('leaves out the messages of other chats', async () => {
    const [reporter, reported, other] = await createTestUsers(server, 3);
    await createChat(reported, other, 2);

    await postReport(reporter, reported);

    expect((await getStoredReport()).evidence).toEqual([]);
  });

  it('accepts a report on a partner who has blocked the reporter', async () => {
    const [reporter, reported] = await createTestUsers(server, 2);
    await createChat(reported, reporter, 1);
    await reported.api.put(`/blocks/${reporter.id}`).expect(204);

    expect((await postReport(reporter, reported)).status).toBe(204);
  });

  it.each([
    ['an unknown reason', { reason: 'lost' }],
    ['a note of 1,001 characters', { note: 'a'.repeat(1001) }],
  ])('returns 400 for %s', async (_, overrides) => {
    const [reporter, reported] = await createTestUsers(server, 2);

    expect((await postReport(reporter, reported, overrides)).status).toBe(400);
  });

  it('returns 429 for the 21st report of a day', async () => {
    const [reporter, reported] = await createTestUsers(server, 2);
    await Promise.all(Array.from({ length: 20 }, () => postReport(reporter, reported).expect(204)));

    expect((await postReport(reporter, reported)).status).toBe(429);
  });
});
