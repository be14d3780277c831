import pg, { type Client } from 'pg';
import type { Dependencies } from '../dependencies.ts';
import { EVENT_CHANNEL, type RealtimeEvent } from './events.ts';

interface EventHandlers {
  onEvent(userId: string, event: RealtimeEvent): void;
  /** Called each time LISTEN takes effect. Events published while it was not in effect are lost. */
  onListening(): void;
}

const RECONNECT_DELAY_MS = 1_000;
const KEEPALIVE_DELAY_MS = 10_000;

/** Receives published events on a connection of its own, which it reopens when lost. Returns its stop function. */
export async function startEventListener(
  { pool, logger }: Dependencies,
  { onEvent, onListening }: EventHandlers,
): Promise<() => Promise<void>> {
  let client: Client;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(() => void connect(), RECONNECT_DELAY_MS);
  }

  function logConnectionError(error: Error): void {
    logger.warn(`LISTEN connection failed: ${error.message}`);
  }

  async function connect(): Promise<void> {
    client = new pg.Client({ ...pool.options, keepAlive: true, keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS });
    client.on('error', logConnectionError).on('end', scheduleReconnect);
    client.on('notification', ({ payload }) => {
      const { userId, event } = JSON.parse(String(payload));
      onEvent(userId, event);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
      onListening();
    } catch (error) {
      logConnectionError(error as Error);
      await client.end();
    }
  }

  await connect();
  return async () => {
    clearTimeout(reconnectTimer);
    await client.off('end', scheduleReconnect).end();
  };
}
