import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';

import { DEFAULT_BASE_PORT, PORT_OFFSETS } from './ports';

const EXPO_CLI = require.resolve('expo/bin/cli');
const basePort = Number(process.env.DUPLA_PORT ?? DEFAULT_BASE_PORT);
const children: ChildProcess[] = [];

function getPort(name: keyof typeof PORT_OFFSETS): string {
  return String(basePort + PORT_OFFSETS[name]);
}

function exitWithInstruction(instruction: string): never {
  console.error(instruction);
  process.exit(1);
}

async function checkPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch(() =>
    exitWithInstruction(
      `Port ${port} is in use. Stop the program that uses it, or run: DUPLA_PORT=${basePort + 100} npm run dev`,
    ),
  );
  await once(server.close(), 'close');
}

async function checkPrerequisites(): Promise<void> {
  if (!existsSync('server/node_modules')) {
    exitWithInstruction("The server's packages are missing. Run: npm ci --prefix server");
  }
  if (!Number.isInteger(basePort) || basePort < 1024 || basePort > 65_000) {
    exitWithInstruction(`DUPLA_PORT is "${process.env.DUPLA_PORT}". Set it to a number from 1024 to 65000.`);
  }
  for (const offset of Object.values(PORT_OFFSETS)) await checkPortIsFree(basePort + offset);
}

function stopChildren(): void {
  children.forEach((child) => child.kill());
}

/** Starts Node with `nodeArguments`. When it exits, the other processes are stopped too. */
function startNode(nodeArguments: string[], stdio: StdioOptions, cwd = '.'): ChildProcess {
  const env = { ...process.env, PORT: getPort('api'), SMTP_PORT: getPort('smtp'), BROWSER: 'none', EXPO_OFFLINE: '1' };
  const child = spawn(process.execPath, nodeArguments, { cwd, env, stdio });
  children.push(child);
  return child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}

/** Resolves once the API has migrated and seeded the database and is listening. */
function startApi(): Promise<void> {
  const { stdout } = startNode(['--import', 'tsx', 'dev/main.ts'], ['ignore', 'pipe', 'inherit'], 'server');
  stdout?.pipe(process.stdout);
  return new Promise((resolve) => stdout?.on('data', (chunk) => String(chunk).includes('API ready') && resolve()));
}

async function startDevelopment(): Promise<void> {
  await checkPrerequisites();
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  await startApi();
  startNode(['--import', 'tsx', 'dev/worker.ts'], ['ignore', 'inherit', 'inherit'], 'server');
  startNode([EXPO_CLI, 'start', 'dev/browser', '--web', '--port', getPort('browser')], ['ignore', 'ignore', 'inherit']);
  console.log(`Browser preview on http://localhost:${getPort('browser')}. Ctrl-C stops everything.`);
  // Expo prints its QR code only to a terminal.
  startNode([EXPO_CLI, 'start', 'dev/phone', '--go', '--port', getPort('phone')], 'inherit');
}

void startDevelopment();
