import { defineRoute, type Route } from '../http/route.ts';
import { idParamsSchema } from '../http/schemas.ts';
import { deleteBlock } from './queries.ts';
import { blockedPlayerPageSchema, blockListQuerySchema, newReportSchema } from './schemas.ts';
import { blockUser, listBlockedPlayers, reportUser } from './service.ts';

export const safetyRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/blocks',
    summary: 'List blocked users, latest first',
    query: blockListQuerySchema,
    response: blockedPlayerPageSchema,
    handle: ({ pool, userId, query }) => listBlockedPlayers(pool, userId, query),
  }),
  defineRoute({
    method: 'put',
    path: '/blocks/:id',
    summary: 'Block a user, which cancels the pair’s open invites',
    params: idParamsSchema,
    handle: ({ pool, userId, params, now }) => blockUser(pool, userId, params.id, now),
  }),
  defineRoute({
    method: 'delete',
    path: '/blocks/:id',
    summary: 'Unblock a user',
    params: idParamsSchema,
    handle: ({ pool, userId, params }) => deleteBlock(pool, userId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/reports',
    summary: 'Report a user to the operator, with the pair’s latest messages as evidence',
    body: newReportSchema,
    handle: ({ pool, userId, body, now }) => reportUser(pool, userId, body, now),
  }),
];
