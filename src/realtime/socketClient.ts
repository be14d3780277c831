import type { Schemas } from '@/api/types';
import type { Services, Socket } from '@/services/types';

export type ClientFrame = Schemas['ClientFrame'];
export type ServerFrame = Schemas['ServerFrame'];

interface SocketClientOptions {
  createSocket: Services['createSocket'];
  token: string;
  /** Called for every connection, the first one included. */
  onOpen: () => void;
  onFrame: (frame: ServerFrame) => void;
  /** Called when a connection attempt fails, before the next one is scheduled. */
  onConnectFailed: () => void;
  onSessionEnded: () => void;
}

const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 8_000;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const SESSION_ENDED_CODE = 4401;

/** Doubles with each failure. The random half spreads the clients of a restarted server over time. */
function calculateReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Keeps a socket open between `connect` and `disconnect`, replacing it when it closes or stops answering. */
export class SocketClient {
  private readonly options: SocketClientOptions;
  private socket: Socket | null = null;
  private isOpen = false;
  private failureCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private responseTimer?: ReturnType<typeof setTimeout>;
  private pingTimer?: ReturnType<typeof setInterval>;

  constructor(options: SocketClientOptions) {
    this.options = options;
  }

  connect(): void {
    this.failureCount = 0;
    this.openSocket();
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    clearInterval(this.pingTimer);
    this.clearResponseTimer();
    const { socket } = this;
    this.socket = null;
    this.isOpen = false;
    socket?.close();
  }

  /** Drops `frame` unless the socket is open. The server answers every frame, so silence means a dead connection. */
  send(frame: ClientFrame): void {
    if (!this.isOpen) return;
    this.startResponseTimer();
    this.socket?.send(JSON.stringify(frame));
  }

  private openSocket(): void {
    this.disconnect();
    // A socket that has been replaced can still report events.
    const socket: Socket = this.options.createSocket({
      token: this.options.token,
      onOpen: () => this.socket === socket && this.handleOpen(),
      onMessage: (data) => this.socket === socket && this.handleMessage(data),
      onClose: (code) => this.socket === socket && this.handleClose(code),
    });
    this.socket = socket;
    this.startResponseTimer();
  }

  private handleOpen(): void {
    this.clearResponseTimer();
    this.isOpen = true;
    this.pingTimer = setInterval(() => this.send({ type: 'ping' }), PING_INTERVAL_MS);
    this.options.onOpen();
  }

  private handleMessage(data: string): void {
    this.clearResponseTimer();
    // Resetting here, not on open, keeps the backoff growing while connections open and close at once.
    this.failureCount = 0;
    this.options.onFrame(JSON.parse(data));
  }

  private handleClose(code?: number): void {
    const wasOpen = this.isOpen;
    this.disconnect();
    if (code === SESSION_ENDED_CODE) return this.options.onSessionEnded();
    if (!wasOpen) this.options.onConnectFailed();
    this.reconnectTimer = setTimeout(() => this.openSocket(), calculateReconnectDelayMs(this.failureCount));
    this.failureCount += 1;
  }

  private startResponseTimer(): void {
    this.responseTimer ??= setTimeout(() => this.handleClose(), RESPONSE_TIMEOUT_MS);
  }

  private clearResponseTimer(): void {
    clearTimeout(this.responseTimer);
    this.responseTimer = undefined;
  }
}
