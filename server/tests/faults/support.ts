import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect, onTestFinished } from 'vitest';
import { startSmtpInbox } from '../../dev/smtpInbox.ts';
import { DAY_MS } from '../../src/durations.ts';
import { createApiClient, type TestServer } from '../support/testServer.ts';

async function startTestInbox() {
  const inbox = await startSmtpInbox(0);
  onTestFinished(inbox.stop);
  return inbox.port;
}

/** Starts a production entry point on the test database. It is killed when the test ends. */
async function startProcess(entryPath: string, server: TestServer, smtpPort?: number) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: {
      DATABASE_URL: server.databaseUrl,
      PGAPPNAME: entryPath,
      SMTP_URL: `smtp://127.0.0.1:${smtpPort ?? (await startTestInbox())}`,
      MAIL_FROM: 'hello@example.com',
      SESSION_SECRET: server.dependencies.sessionSecret,
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logEntries = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));

  async function kill(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }
  onTestFinished(() => kill());

  return {
    kill,
    async waitForLog(message: string) {
      const findEntry = () => logEntries.find(({ msg }) => msg === message);
      await expect.poll(findEntry, { timeout: 50_000 }).toBeDefined();
      return findEntry();
    },
  };
}

export async function startApiProcess(server: TestServer, smtpPort?: number) {
  const { kill, waitForLog } = await startProcess('src/main.ts', server, smtpPort);
  const url = `http://127.0.0.1:${(await waitForLog('API listening')).port}`;
  return { url, kill, waitForLog, createClient: (user?: { token: string }) => createApiClient(url, user?.token) };
}

export function startWorkerProcess(server: TestServer, smtpPort?: number) {
  return startProcess('src/worker.ts', server, smtpPort);
}

/** Terminates every connection that the API or worker process has to the test database. */
export async function terminateProcessConnections(server: TestServer) {
  await server.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name LIKE 'src/%'`,
  );
}

/** The processes use the system clock, so fixtures are dated from it. Returns 19:00 UTC in two days. */
export function synchronizeClock(server: TestServer) {
  server.clock.setTime(new Date().toISOString());
  const slotStart = new Date(Date.now() + 2 * DAY_MS);
  slotStart.setUTCHours(19, 0, 0, 0);
  return slotStart;
}
