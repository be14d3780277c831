import { runTransaction } from '../db/pool.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { idParamsSchema } from '../http/schemas.ts';
import { createInvite } from './creation.ts';
import { lockInvite } from './locks.ts';
import { getInviteOptions } from './options.ts';
import {
  inviteListQuerySchema,
  inviteOptionsSchema,
  invitePageSchema,
  inviteSchema,
  inviteSummarySchema,
  newInviteSchema,
} from './schemas.ts';
import { acceptInvite, cancelInvite, declineInvite, type InviteTransition, markNotPlayed } from './transitions.ts';
import { getInvite, getInviteSummary, listInvites } from './views.ts';

function defineTransitionRoute(action: string, summary: string, applyTransition: InviteTransition): Route {
  return defineRoute({
    method: 'post',
    path: `/invites/:id/${action}`,
    summary,
    params: idParamsSchema,
    response: inviteSchema,
    handle: ({ pool, userId, params, now }) =>
      runTransaction(pool, async (client) => {
        await applyTransition(client, await lockInvite(client, params.id, userId, now), now);
        return getInvite(client, userId, params.id, now);
      }),
  });
}

export const inviteRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/partners/:id/invite-options',
    summary: 'List the dates, start times and clubs for an invite to a user',
    params: idParamsSchema,
    response: inviteOptionsSchema,
    handle: ({ pool, userId, params, now }) => getInviteOptions(pool, userId, params.id, now),
  }),
  defineRoute({
    method: 'post',
    path: '/invites',
    summary: 'Send an invite',
    body: newInviteSchema,
    response: inviteSchema,
    handle: async ({ pool, userId, body, now }) =>
      getInvite(pool, userId, await createInvite(pool, userId, body, now), now),
  }),
  defineRoute({
    method: 'get',
    path: '/invites',
    summary: 'List incoming or outgoing invites',
    query: inviteListQuerySchema,
    response: invitePageSchema,
    handle: ({ pool, userId, query, now }) => listInvites(pool, userId, query, now),
  }),
  defineRoute({
    method: 'get',
    path: '/invites/summary',
    summary: 'Get the next match and the counts of waiting invites, unread messages and remaining invites',
    response: inviteSummarySchema,
    handle: ({ pool, userId, now }) => getInviteSummary(pool, userId, now),
  }),
  defineRoute({
    method: 'get',
    path: '/invites/:id',
    summary: 'Get an invite',
    params: idParamsSchema,
    response: inviteSchema,
    handle: ({ pool, userId, params, now }) => getInvite(pool, userId, params.id, now),
  }),
  defineTransitionRoute('accept', 'Accept an invite, which creates its chat', acceptInvite),
  defineTransitionRoute('decline', 'Decline an invite', declineInvite),
  defineTransitionRoute('cancel', 'Cancel a pending invite, or an accepted match before it starts', cancelInvite),
  defineTransitionRoute('not-played', 'Cancel an accepted match that has no result', markNotPlayed),
];
