import type { Pool } from 'pg';
import type { Database } from '../db/pool.ts';
import { MINUTE_MS } from '../durations.ts';
import { ApiError } from '../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.ts';
import { type ChatRow, findChat, findChatByInvite, upsertReadMark } from './chatQueries.ts';
import { findMessageByRequest, getMessagePage, insertMessage } from './messageQueries.ts';
import type { Chat, Message, MessageInput, MessagePage, MessageRange } from './schemas.ts';

const MESSAGES_PER_USER: RateLimit = { name: 'chat_message', maxCount: 60, windowMs: MINUTE_MS };

function getReadonlyReason(chat: ChatRow): Chat['reason'] {
  if (chat.isPartnerDeleted) return 'partner_deleted';
  if (chat.hasBlockedPartner) return 'blocked';
  if (!chat.isInviteActive || chat.isBlockedByPartner || chat.isPartnerSuspended) return 'closed';
  return null;
}

async function requireChat(db: Database, userId: string, chatId: string): Promise<ChatRow> {
  const chat = await findChat(db, userId, chatId);
  if (!chat) throw new ApiError('not_found', `the user has no chat with id ${chatId}`);
  return chat;
}

export async function getInviteChat(db: Database, userId: string, inviteId: string): Promise<Chat> {
  const chat = await findChatByInvite(db, userId, inviteId);
  if (!chat) throw new ApiError('not_found', `the user has no invite with id ${inviteId}`);
  if (!chat.id) return { id: null, state: 'locked', reason: 'not_accepted' };
  const reason = getReadonlyReason(chat);
  return { id: chat.id, state: reason ? 'readonly' : 'open', reason };
}

export async function listMessages(
  db: Database,
  userId: string,
  chatId: string,
  range: MessageRange,
): Promise<MessagePage> {
  await requireChat(db, userId, chatId);
  return getMessagePage(db, chatId, range);
}

export async function markChatRead(db: Database, userId: string, chatId: string, sequence: number): Promise<void> {
  await requireChat(db, userId, chatId);
  await upsertReadMark(db, userId, chatId, sequence);
}

/** Stores and publishes a message. A replayed `requestId` returns the original, even once the chat is read-only. */
export async function sendMessage(
  pool: Pool,
  senderId: string,
  input: MessageInput,
  now: Date,
): Promise<{ message: Message; isReplay: boolean }> {
  const [chat] = await Promise.all([
    requireChat(pool, senderId, input.chatId),
    consumeRateLimit(pool, MESSAGES_PER_USER, senderId),
  ]);
  const readonlyReason = getReadonlyReason(chat);
  if (!readonlyReason) {
    const message = await insertMessage(pool, { ...input, senderId, recipientId: chat.partnerId }, now);
    if (message) return { message, isReplay: false };
  }

  const originalMessage = await findMessageByRequest(pool, senderId, input.requestId);
  if (!originalMessage) throw new ApiError('chat_readonly', `chat ${input.chatId} is read-only: ${readonlyReason}`);
  return { message: originalMessage, isReplay: true };
}
