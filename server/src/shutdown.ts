import type { Logger } from 'pino';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Runs `stop` on the first SIGINT or SIGTERM, then exits. */
export function registerShutdown(logger: Logger, stop: () => Promise<void>): void {
  let isStopping = false;

  async function shutDown(signal: string): Promise<void> {
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    await stop();
    process.exit(0);
  }

  process.on('SIGINT', (signal) => void shutDown(signal));
  process.on('SIGTERM', (signal) => void shutDown(signal));
}
