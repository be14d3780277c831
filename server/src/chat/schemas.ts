import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../http/schemas.ts';

const MAX_MESSAGE_LENGTH = 2_000;
const MAX_SEQUENCE = 2 ** 31 - 1;
// Phones put these invisible marks around copied numbers and addresses, so they are removed instead of refused.
const DIRECTION_MARK_PATTERN = /[\u202A-\u202E\u2066-\u2069]/g;

export const chatSchema = z
  .object({
    id: z.uuid().nullable().describe('Null while the chat is locked'),
    state: z.enum(['open', 'locked', 'readonly']),
    reason: z
      .enum(['not_accepted', 'closed', 'blocked', 'partner_deleted'])
      .nullable()
      .describe('Only the blocker gets `blocked`. The blocked user gets `closed`, as after a cancellation'),
  })
  .meta({ id: 'Chat' });

export const messageSchema = z
  .object({
    chatId: z.uuid(),
    sequence: z.int(),
    senderId: z.uuid(),
    requestId: z.uuid(),
    text: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Message' });

export const messageInputSchema = z.object({
  requestId: idSchema,
  chatId: idSchema,
  text: z
    .string()
    .overwrite((text) => text.replace(DIRECTION_MARK_PATTERN, ''))
    .pipe(createTextSchema(1, MAX_MESSAGE_LENGTH)),
});

const sequenceParameterSchema = z.coerce.number().int().min(0).max(MAX_SEQUENCE);

export const messageRangeSchema = z
  .object({ after: sequenceParameterSchema.optional(), before: sequenceParameterSchema.optional() })
  .refine(({ after, before }) => after === undefined || before === undefined, {
    path: ['before'],
    error: 'expected either after or before, not both',
  });

export const messagePageSchema = z
  .object({
    messages: z.array(messageSchema).describe('Oldest first'),
    hasMore: z.boolean().describe('With `after`, whether later messages exist. Otherwise, whether earlier ones do'),
  })
  .meta({ id: 'MessagePage' });

export const chatPreviewSchema = z
  .object({
    chatId: z.uuid(),
    lastMessage: z.object({ text: z.string(), isOwn: z.boolean() }).nullable(),
    unreadCount: z.int(),
  })
  .meta({ id: 'ChatPreview' });

export const readMarkSchema = z.object({ sequence: z.int().min(0).max(MAX_SEQUENCE) });

export type Chat = z.infer<typeof chatSchema>;
export type ChatPreview = z.infer<typeof chatPreviewSchema>;
export type Message = z.infer<typeof messageSchema>;
export type MessageInput = z.infer<typeof messageInputSchema>;
export type MessageRange = z.infer<typeof messageRangeSchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
