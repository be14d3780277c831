import { moment } from './moment';

const GROUP_INTERVAL_MS = 5 * 60_000;

type DeliveryStatus = 'sending' | 'sent' | 'failed';

/** A stored message, or one of the outbox, which has a `status`. */
interface DisplayedMessage {
  requestId: string;
  senderId: string;
  text: string;
  createdAt: string;
  status?: DeliveryStatus;
  errorCode?: string;
}

export interface MessageRow extends Required<Omit<DisplayedMessage, 'errorCode'>> {
  errorCode?: string;
  isOwn: boolean;
  isFirstOfDay: boolean;
  /** The last message of a group carries the group's time or status. */
  isLastOfGroup: boolean;
  isLatest: boolean;
}

/** Unites two lists by `sequence`, oldest first. Drops whatever precedes a gap, so that the result has none. */
export function mergeMessages<Message extends { sequence: number }>(first: Message[], second: Message[]): Message[] {
  const messagesBySequence = new Map([...second, ...first].map((message) => [message.sequence, message]));
  const newestFirst = [...messagesBySequence.values()].sort((left, right) => right.sequence - left.sequence);
  const lastSequence = newestFirst[0]?.sequence ?? 0;
  return newestFirst.filter(({ sequence }, index) => sequence === lastSequence - index).reverse();
}

function isSameGroup(message: DisplayedMessage, nextMessage: DisplayedMessage | undefined): boolean {
  return (
    nextMessage?.senderId === message.senderId &&
    nextMessage.status === message.status &&
    message.status !== 'failed' &&
    Date.parse(nextMessage.createdAt) - Date.parse(message.createdAt) < GROUP_INTERVAL_MS
  );
}

/** Lays out `messages`, which are oldest first, as the rows of an inverted list: newest first. */
export function buildMessageRows(messages: DisplayedMessage[], viewerId: string, timeZone: string): MessageRow[] {
  const dates = messages.map(({ createdAt }) => moment.tz(Date.parse(createdAt), timeZone).format('YYYY-MM-DD'));
  return messages
    .map((message, index) => ({
      requestId: message.requestId,
      senderId: message.senderId,
      text: message.text,
      createdAt: message.createdAt,
      status: message.status ?? 'sent',
      errorCode: message.errorCode,
      isOwn: message.senderId === viewerId,
      isFirstOfDay: dates[index] !== dates[index - 1],
      isLastOfGroup: dates[index] !== dates[index + 1] || !isSameGroup(message, messages[index + 1]),
      isLatest: index === messages.length - 1,
    }))
    .reverse();
}
