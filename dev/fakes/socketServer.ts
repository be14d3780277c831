import type { Message } from '@/api/chats';
import type { Schemas } from '@/api/types';
import type { ClientFrame, ServerFrame } from '@/realtime/socketClient';
import type { Socket, SocketOptions } from '@/services/types';

const PAGE_SIZE = 50;
const ABNORMAL_CLOSURE_CODE = 1006;

type MessageInput = Pick<Message, 'chatId' | 'senderId' | 'text'> & Partial<Pick<Message, 'requestId' | 'createdAt'>>;

/** An in-memory stand-in for /socket. Every client that connects acts as `userId`. */
export class FakeSocketServer {
  readonly messages: Message[] = [];
  readonly receivedFrames: ClientFrame[] = [];
  /** The error code with which `chat.send` is refused, or `null` to accept it. */
  refusalCode: Schemas['ErrorCode'] | null = null;
  /** While true, frames to the clients are lost, as on a dead connection. */
  isDroppingFrames = false;
  isRefusingConnections = false;

  private readonly userId: string;
  private readonly clients = new Set<SocketOptions>();

  constructor(userId: string) {
    this.userId = userId;
  }

  get connectionCount(): number {
    return this.clients.size;
  }

  readonly createSocket = (client: SocketOptions): Socket => {
    let isClosed = false;
    void Promise.resolve().then(() => {
      if (isClosed || this.isRefusingConnections) return client.onClose(ABNORMAL_CLOSURE_CODE);
      this.clients.add(client);
      client.onOpen();
    });
    return {
      send: (data) => void Promise.resolve().then(() => this.receiveFrame(JSON.parse(data))),
      close: () => {
        isClosed = true;
        this.clients.delete(client);
      },
    };
  };

  emitFrame(frame: ServerFrame): void {
    if (!this.isDroppingFrames) this.clients.forEach((client) => client.onMessage(JSON.stringify(frame)));
  }

  closeConnections(code = ABNORMAL_CLOSURE_CODE): void {
    const clients = [...this.clients];
    this.clients.clear();
    clients.forEach((client) => client.onClose(code));
  }

  /** Stores a message under its chat's next sequence number, and delivers it. */
  addMessage(input: MessageInput): void {
    const sequence = this.messages.filter(({ chatId }) => chatId === input.chatId).length + 1;
    const message = {
      requestId: `${input.chatId}:${sequence}`,
      createdAt: new Date().toISOString(),
      ...input,
      sequence,
    };
    this.messages.push(message);
    this.emitFrame({ type: 'chat.message', message });
  }

  /** The response of GET /chats/:id/messages. */
  getMessagePage(chatId: string, { after, before }: { after?: number; before?: number }): Schemas['MessagePage'] {
    const messages = this.messages.filter(
      (message) =>
        message.chatId === chatId && message.sequence > (after ?? 0) && message.sequence < (before ?? Infinity),
    );
    return {
      messages: after === undefined ? messages.slice(-PAGE_SIZE) : messages.slice(0, PAGE_SIZE),
      hasMore: messages.length > PAGE_SIZE,
    };
  }

  private receiveFrame(frame: ClientFrame): void {
    this.receivedFrames.push(frame);
    if (frame.type === 'ping') return this.emitFrame({ type: 'pong' });

    const { requestId, chatId, text } = frame;
    const original = this.messages.find((message) => message.requestId === requestId);
    if (original) this.emitFrame({ type: 'chat.message', message: original });
    else if (this.refusalCode) this.emitFrame({ type: 'error', requestId, code: this.refusalCode, message: 'refused' });
    else this.addMessage({ requestId, chatId, text, senderId: this.userId });
  }
}
