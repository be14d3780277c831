import { defineRoute, type Route } from '../http/route.ts';
import { idParamsSchema } from '../http/schemas.ts';
import { chatSchema, messagePageSchema, messageRangeSchema, readMarkSchema } from './schemas.ts';
import { getInviteChat, listMessages, markChatRead } from './service.ts';

export const chatRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/invites/:id/chat',
    summary: 'Get the chat of an invite, with the reason when it is locked or read-only',
    params: idParamsSchema,
    response: chatSchema,
    handle: ({ pool, userId, params }) => getInviteChat(pool, userId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/chats/:id/messages',
    summary: 'List the latest messages, or those after or before a sequence number',
    params: idParamsSchema,
    query: messageRangeSchema,
    response: messagePageSchema,
    handle: ({ pool, userId, params, query }) => listMessages(pool, userId, params.id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/chats/:id/read',
    summary: 'Mark the messages up to a sequence number as read',
    params: idParamsSchema,
    body: readMarkSchema,
    handle: ({ pool, userId, params, body }) => markChatRead(pool, userId, params.id, body.sequence),
  }),
];
