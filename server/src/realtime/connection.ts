import type { IncomingMessage } from 'node:http';
import type { WebSocket } from 'ws';
import { authenticateRequest, type Session } from '../auth/sessions.ts';
import { findMessage } from '../chat/messageQueries.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { answerFrame } from './answerFrame.ts';
import type { RealtimeEvent } from './events.ts';
import type { ServerFrame } from './frames.ts';

const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_TIMEOUT_MS = 2_000;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const GOING_AWAY_CODE = 1001;
const SESSION_ENDED_CODE = 4401;

/** One authenticated socket. Incoming frames and outgoing events are each handled one at a time, in order. */
export class Connection {
  private incomingQueue = Promise.resolve();
  private outgoingQueue = Promise.resolve();
  private unansweredFrameCount = 0;
  private isAwaitingPong = false;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly socket: WebSocket,
    private readonly handshake: IncomingMessage,
    private readonly session: Session,
  ) {
    const heartbeatTimer = setInterval(() => this.runHeartbeat(), HEARTBEAT_INTERVAL_MS);
    socket.on('close', () => clearInterval(heartbeatTimer));
    socket.on('pong', () => (this.isAwaitingPong = false));
    socket.on('message', (data) => this.receiveFrame(data.toString()));
    // ws has already closed the socket with the matching code, such as 1009 for an oversize frame.
    socket.on('error', (error) => dependencies.logger.info(`socket closed: ${error.message}`));
  }

  deliverEvent(event: RealtimeEvent): void {
    this.outgoingQueue = this.outgoingQueue.then(() => this.sendEvent(event));
  }

  /** Recovers from lost events, one of which may have been the revocation of this session. */
  async resynchronize(): Promise<void> {
    await this.verifySession();
    this.sendFrame({ type: 'resync' });
  }

  /** Resolves once the frames that were received have been executed. */
  async shutDown(): Promise<void> {
    this.close(GOING_AWAY_CODE, 'the server is shutting down');
    await Promise.all([this.incomingQueue, this.outgoingQueue]);
  }

  /** Stops reading until every received frame is answered, which bounds the queue. */
  private receiveFrame(text: string): void {
    if (this.socket.readyState !== this.socket.OPEN) return;
    this.socket.pause();
    this.unansweredFrameCount += 1;
    this.incomingQueue = this.incomingQueue.then(async () => {
      const reply = await answerFrame(this.dependencies, this.handshake, text);
      if (reply) this.sendFrame(reply);
      if (reply?.type === 'error' && reply.code === 'unauthorized') this.closeEndedSession();
      this.unansweredFrameCount -= 1;
      if (this.unansweredFrameCount === 0) this.socket.resume();
    });
  }

  private async sendEvent(event: RealtimeEvent): Promise<void> {
    if (event.type === 'session.revoked') {
      if (event.sessionId === this.session.sessionId) this.closeEndedSession();
    } else if (event.type === 'chat.message') {
      await this.sendStoredMessage(event.chatId, event.sequence);
    } else {
      this.sendFrame(event);
    }
  }

  private async sendStoredMessage(chatId: string, sequence: number): Promise<void> {
    try {
      const message = await findMessage(this.dependencies.pool, chatId, sequence);
      if (message) this.sendFrame({ type: 'chat.message', message });
    } catch (error) {
      this.dependencies.logger.warn(`message ${sequence} of chat ${chatId} was not delivered: ${String(error)}`);
      this.sendFrame({ type: 'resync' });
    }
  }

  private sendFrame(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(frame));
  }

  private runHeartbeat(): void {
    if (this.isAwaitingPong) return this.socket.terminate();
    this.isAwaitingPong = true;
    this.socket.ping();
    void this.verifySession();
  }

  /** A database failure leaves the socket open: the next heartbeat checks again. */
  private async verifySession(): Promise<void> {
    const { pool, clock, logger } = this.dependencies;
    try {
      await authenticateRequest(pool, this.handshake, clock.now());
    } catch (error) {
      if (error instanceof ApiError) this.closeEndedSession();
      else logger.warn(`session ${this.session.sessionId} was not verified: ${String(error)}`);
    }
  }

  private closeEndedSession(): void {
    this.close(SESSION_ENDED_CODE, 'the session has ended');
  }

  private close(code: number, reason: string): void {
    this.socket.close(code, reason);
    setTimeout(() => this.socket.terminate(), CLOSE_TIMEOUT_MS).unref();
  }
}
