import { createServer } from 'node:http';
import { runOnce } from 'graphile-worker';
import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll, beforeEach } from 'vitest';
import { createLocalApple } from '../../dev/appleKeys.ts';
import { createFakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.ts';
import { createApp } from '../../src/app.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { createJobLogger, createTaskList } from '../../src/jobs.ts';
import type { Email } from '../../src/notifications/mailer.ts';
import type { PushMessage } from '../../src/notifications/pushSender.ts';
import { startServer } from '../../src/server.ts';
import { createTestDatabase, deleteAllRows } from './testDatabase.ts';

/** The clock's value at the start of each test: a Monday, 10:00 in Madrid. */
export const START_TIME = '2027-03-01T09:00:00.000Z';

function createTestClock() {
  let currentTime = new Date(START_TIME);
  return {
    now: () => currentTime,
    setTime(isoTime: string) {
      currentTime = new Date(isoTime);
    },
    advanceTime({ days = 0, hours = 0, minutes = 0 }) {
      currentTime = new Date(currentTime.getTime() + ((days * 24 + hours) * 60 + minutes) * 60_000);
    },
  };
}

export function createApiClient(url: string, token?: string) {
  const agent = supertest.agent(url);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

export async function startApiInstance(dependencies: Dependencies) {
  const { port, stop } = await startServer(createServer(createApp(dependencies)), dependencies, 0);
  return { url: `http://127.0.0.1:${port}`, stop };
}

/** Starts the API on a database of the calling test file's own. Each test starts with no rows, at START_TIME. */
export async function startTestServer(overrides: Partial<Dependencies> = {}) {
  const database = await createTestDatabase();
  const clock = createTestClock();
  const apple = await createLocalApple(clock);
  const sentEmails: Email[] = [];
  const sentPushes: (PushMessage & { pushToken: string })[] = [];
  const dependencies: Dependencies = {
    pool: database.pool,
    clock,
    logger: pino({ level: 'error' }, { write: (line) => console.error(line) }),
    mailer: { sendEmail: async (email) => void sentEmails.push(email) },
    apple,
    receiptVerifier: createFakeReceiptVerifier(clock),
    pushSender: { sendPush: async (pushToken, message) => void sentPushes.push({ pushToken, ...message }) },
    sessionSecret: 'test-session-secret-of-32-characters',
    trustedProxyCount: 0,
    ...overrides,
  };
  const instance = await startApiInstance(dependencies);

  beforeEach(async () => {
    await deleteAllRows(database.pool);
    clock.setTime(START_TIME);
    sentEmails.length = 0;
    sentPushes.length = 0;
  });
  afterAll(async () => {
    await instance.stop();
    await database.drop();
  });

  return {
    url: instance.url,
    databaseUrl: database.url,
    pool: database.pool,
    clock,
    apple,
    dependencies,
    sentEmails,
    sentPushes,
    /** A client without a session. */
    api: createApiClient(instance.url),
    /** Runs the queued jobs that are due, as the worker would. */
    runJobs: () =>
      runOnce({
        pgPool: database.pool,
        taskList: createTaskList(dependencies),
        logger: createJobLogger(dependencies.logger),
        noHandleSignals: true,
      }),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
