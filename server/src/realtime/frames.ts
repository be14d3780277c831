import { z } from 'zod';
import { messageInputSchema, messageSchema } from '../chat/schemas.ts';
import { errorSchema } from '../http/errorSchema.ts';

export const clientFrameSchema = z
  .discriminatedUnion('type', [
    messageInputSchema.extend({ type: z.literal('chat.send') }),
    z.object({ type: z.literal('ping') }),
  ])
  .meta({ id: 'ClientFrame', description: 'A JSON text frame that the client sends to /socket' });

export const serverFrameSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('chat.message'), message: messageSchema }),
    z.object({ type: z.literal('chat.readonly'), chatId: z.uuid() }),
    z.object({ type: z.literal('invite.updated'), inviteId: z.uuid() }),
    z.object({ type: z.literal('event.updated'), eventId: z.uuid() }),
    z.object({ type: z.literal('account.updated') }),
    z.object({ type: z.literal('resync') }),
    z.object({ type: z.literal('pong') }),
    z.object({ type: z.literal('error'), requestId: z.uuid().optional(), ...errorSchema.shape }),
  ])
  .meta({ id: 'ServerFrame', description: 'A JSON text frame that the server sends on /socket' });

export type ServerFrame = z.infer<typeof serverFrameSchema>;
