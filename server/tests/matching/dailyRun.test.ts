import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { runDailySuggestions } from '../../src/matching/dailyRun.ts';
import { getCandidateIds, selectTopCandidates } from '../../src/matching/ranking.ts';
import { createTestBlock, createTestUser, createTestUsers } from '../support/factories.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';
import { convertToPlayer, createPlayerRowArbitrary, replacePopulation, convertToViewer } from './arbitraries.ts';
import { getStoredList, getSuggestedIds } from './support.ts';

const server = await startTestServer();
const runAt = (time = START_TIME) => runDailySuggestions(server.pool, new Date(time));

async function getNotifiedIds() {
  const { rows } = await server.pool.query(
    `SELECT payload->>'userId' AS id FROM graphile_worker._private_jobs WHERE payload->>'type' = 'daily_suggestions'`,
  );
  return rows.map(({ id }) => id).sort();
}

async function createUsersWithPush(count: number) {
  const users = await createTestUsers(server, count);
  await server.pool.query('UPDATE users SET push_token = id');
  return users;
}

describe('schedule', () => {
  it.each([
    ['Europe/Madrid', '2027-03-01T04:00:00Z', '2027-03-01'],
    ['Asia/Kathmandu', '2027-02-28T23:15:00Z', '2027-03-01'],
    ['Pacific/Kiritimati', '2027-02-28T15:00:00Z', '2027-03-01'],
    ['Europe/Madrid', '2027-03-28T03:00:00Z', '2027-03-28'],
    ['Europe/Madrid', '2027-10-31T04:00:00Z', '2027-10-31'],
    ['America/Santiago', '2018-08-12T08:00:00Z', '2018-08-12'],
  ])('runs once over the local day in %s, at %s', async (timeZone, runTime, date) => {
    const user = await createTestUser(server, { timeZone });
    const runTimes = [];

    for (const minutes of [-240, -120, -60, -15, 0, 15, 60, 1125, 1200]) {
      const time = new Date(Date.parse(runTime) + minutes * 60_000).toISOString();
      if ((await runAt(time)) > 0) runTimes.push(time);
    }

    expect(runTimes).toEqual([new Date(runTime).toISOString()]);
    expect((await getStoredList(server, user)).date).toBe(date);
  });

  it('catches up after days of downtime', async () => {
    const [user] = await createTestUsers(server, 2);
    await runAt();

    await runAt('2027-03-04T15:00:00Z');

    expect((await getStoredList(server, user)).date).toBe('2027-03-04');
  });

  it('does not run twice on one date for a user who travels west', async () => {
    const user = await createTestUser(server);
    await runAt();
    await user.api.patch('/me/settings').send({ timeZone: 'America/Los_Angeles' }).expect(200);
    await getSuggestedIds(user);

    expect(await runAt('2027-03-01T13:00:00Z')).toBe(0);
  });

  it('ranks a candidate whose own 05:00 has not come', async () => {
    const viewer = await createTestUser(server);
    const candidate = await createTestUser(server, { timeZone: 'Europe/Lisbon' });

    await runAt('2027-03-01T04:00:00Z');

    expect((await getStoredList(server, viewer)).partnerIds).toEqual([candidate.id]);
    expect(await getStoredList(server, candidate)).toBeUndefined();
  });

  it('leaves out blocked and dismissed players', async () => {
    const [viewer, blocker, dismissed, candidate] = await createTestUsers(server, 4);
    await createTestBlock(server, blocker, viewer);
    await viewer.api.put(`/partners/${dismissed.id}/dismissal`).expect(204);

    await runAt();

    expect((await getStoredList(server, viewer)).partnerIds).toEqual([candidate.id]);
  });

  it('regenerates an up-to-date list from the run-suggestions command', async () => {
    server.clock.setTime(new Date().toISOString());
    const viewer = await createTestUser(server);
    await getSuggestedIds(viewer);
    const newcomer = await createTestUser(server);

    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/cli.ts', 'run-suggestions'],
      {
        env: { ...process.env, DATABASE_URL: server.databaseUrl },
      },
    );

    expect(stdout).toBe('Generated 2 suggestion lists.\n');
    expect((await getStoredList(server, viewer)).partnerIds).toEqual([newcomer.id]);
  });
});

describe('notifications', () => {
  it('notifies each user once when runs overlap and repeat', async () => {
    const users = await createUsersWithPush(3);

    await Promise.all([runAt(), runAt(), runAt()]);
    await runDailySuggestions(server.pool, new Date(START_TIME), { isForced: true });

    expect(await getNotifiedIds()).toEqual(users.map(({ id }) => id).sort());
  });

  it.each([
    ['has no push token', 'UPDATE users SET push_token = NULL WHERE id = $1'],
    ['turned notifications off', 'UPDATE users SET notifications_enabled = false WHERE id = $1'],
    ['is paused', `UPDATE profiles SET paused_until = 'infinity' WHERE user_id = $1`],
    ['has an empty list', 'UPDATE profiles SET level_rating = 450 WHERE user_id = $1'],
  ])('queues nothing for a user who %s', async (_title, sql) => {
    const [user, ...others] = await createUsersWithPush(3);
    await server.pool.query(sql, [user.id]);

    await runAt();

    expect(await getNotifiedIds()).toEqual(others.map(({ id }) => id).sort());
  });
});

describe('regions', () => {
  it.each([
    ['the corner of four regions', { lat: 40, lon: -4 }, 60],
    ['the antimeridian', { lat: -16, lon: 180 }, 60],
    ['the antimeridian in the Arctic', { lat: 70, lon: 180 }, 150],
    ['the pole', { lat: 89.8, lon: 0 }, 18_000],
  ])('stores what the full scan selects around %s', async (_title, center, lonSpreadHundredths) => {
    const rowsArbitrary = fc.uniqueArray(createPlayerRowArbitrary(center, 50, lonSpreadHundredths), {
      minLength: 50,
      maxLength: 200,
      size: 'max',
      selector: ({ id }) => id,
    });

    const property = fc.asyncProperty(rowsArbitrary, async (rows) => {
      await replacePopulation(server, rows);
      const players = rows.map(convertToPlayer);
      const expectedLists = rows
        .filter(({ status }) => status === 'active' || status === 'inactive')
        .map((row) => [row.id, getCandidateIds(selectTopCandidates(convertToViewer(row), players))]);

      await runAt();

      const stored = await server.pool.query({
        text: 'SELECT user_id, partner_ids FROM suggestion_lists',
        rowMode: 'array',
      });
      expect(Object.fromEntries(stored.rows)).toEqual(Object.fromEntries(expectedLists));
    });
    await fc.assert(property, { seed: 1, numRuns: 5, endOnFailure: true });
  });
});
