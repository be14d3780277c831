import moment from 'moment-timezone';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClub, createTestUser } from '../support/factories.ts';
import { holdLocks } from '../support/testLocks.ts';
import { startTestServer } from '../support/testServer.ts';
import { startWorkerProcess, synchronizeClock, terminateProcessConnections } from './support.ts';

const server = await startTestServer();
const USERS_PER_CITY = 12;
const COMPLETE_LISTS = Array(2 * USERS_PER_CITY).fill(10);
let lastUserId: string;

// Two cities, so that the run writes more than one batch, in a zone where today's 05:00 has passed.
beforeEach(async () => {
  synchronizeClock(server);
  const timeZone = moment.tz.names().find((name) => moment.tz(name).hour() === 12);
  for (const lat of [40.42, 48.85]) {
    const club = await createTestClub(server, { lat });
    for (let index = 0; index < USERS_PER_CITY; index += 1) {
      lastUserId = (await createTestUser(server, { clubIds: [club.id], timeZone })).id;
    }
  }
});

async function getListLengths() {
  const { rows } = await server.pool.query('SELECT cardinality(partner_ids) AS length FROM suggestion_lists');
  return rows.map(({ length }) => length);
}

function blockListOfLastUser() {
  return holdLocks(server, "INSERT INTO suggestion_lists VALUES ($1, '2000-01-01', '{}')", [lastUserId]);
}

async function startWorkerAndWaitForRun() {
  const worker = await startWorkerProcess(server);
  await worker.waitForLog('daily run finished');
}

describe('the daily run in worker processes', () => {
  it('gives each user one complete list after a worker is killed mid-run', async () => {
    const locks = await blockListOfLastUser();
    const worker = await startWorkerProcess(server);
    await locks.waitForBlockedConnections();
    await worker.kill();
    await locks.release();

    await startWorkerAndWaitForRun();

    expect(await getListLengths()).toEqual(COMPLETE_LISTS);
  });

  it('gives each user one complete list when two workers run at once', async () => {
    const locks = await blockListOfLastUser();
    const workers = [await startWorkerProcess(server), await startWorkerProcess(server)];
    await locks.waitForBlockedConnections(2);

    await locks.release();

    await Promise.any(workers.map((worker) => worker.waitForLog('daily run finished')));
    await expect.poll(getListLengths).toEqual(COMPLETE_LISTS);
  });

  it('runs later jobs after its database connections are terminated', async () => {
    await startWorkerAndWaitForRun();
    await terminateProcessConnections(server);
    await server.pool.query('DELETE FROM suggestion_lists');

    await server.pool.query("SELECT graphile_worker.add_job('run_daily_suggestions')");

    await expect.poll(getListLengths).toEqual(COMPLETE_LISTS);
  });
});
