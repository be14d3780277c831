import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { DEFAULT_BASE_PORT, PORT_OFFSETS } from '../../dev/ports';
import { createSnapshot, dropDatabase, getDatabaseUrl } from './database';
import { SERVER_DIRECTORY } from './paths';

// `npm run dev` uses the first four ports, and each Playwright worker three of the following ones.
const FIRST_TEST_PORT = Number(process.env.DUPLA_PORT ?? DEFAULT_BASE_PORT) + 4;
const PORTS_PER_WORKER = 3;

/** Runs a script of server/ until it prints "ready". Returns the function that stops it. */
async function startProcess(script: string, env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', script], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (chunk) => (/ ready\b/.test(chunk) ? resolve() : process.stdout.write(chunk)));
    void exit.then(([exitCode]) => reject(new Error(`server/${script} exited with code ${exitCode}`)));
  });
  return async () => {
    child.kill('SIGKILL');
    await exit;
  };
}

/** Starts the dev API on a new database, which is dropped by `stop`. */
export async function startBackend(workerIndex: number, isSeeded: boolean) {
  const basePort = FIRST_TEST_PORT + workerIndex * PORTS_PER_WORKER;
  const databaseName = `dupla_e2e_${basePort}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: String(basePort + PORT_OFFSETS.api),
    SMTP_PORT: String(basePort + PORT_OFFSETS.smtp),
    DEV_SEED: isSeeded ? 'on' : 'off',
    DEV_CITY_CENTER: undefined,
  };
  await dropDatabase(databaseName);
  const stopApi = await startProcess('dev/main.ts', env);

  return {
    databaseUrl,
    apiUrl: `http://localhost:${basePort + PORT_OFFSETS.api}`,
    appUrl: `http://localhost:${basePort + PORT_OFFSETS.browser}`,
    restoreDatabase: await createSnapshot(databaseUrl),
    startWorker: () => startProcess('dev/worker.ts', env),
    async runOperator(...commandArguments: string[]) {
      const nodeArguments = ['--import', 'tsx', 'src/cli.ts', ...commandArguments];
      return (await promisify(execFile)(process.execPath, nodeArguments, { cwd: SERVER_DIRECTORY, env })).stdout;
    },
    async stop() {
      await stopApi();
      await dropDatabase(databaseName);
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
