import { requirePremium } from '../billing/premium.ts';
import { runTransaction } from '../db/pool.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { idParamsSchema } from '../http/schemas.ts';
import { getMe } from '../profiles/me.ts';
import { meSchema } from '../profiles/schemas.ts';
import { getAnalytics } from './analytics.ts';
import { getHistoryPage } from './history.ts';
import { changeLevel } from './levels.ts';
import { getMatch, getUnratedMatches } from './matches.ts';
import {
  analyticsSchema,
  historyPageSchema,
  historyQuerySchema,
  levelInputSchema,
  matchSchema,
  pendingResultsSchema,
  resultInputSchema,
} from './schemas.ts';
import { submitResult } from './service.ts';

export const resultRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/invites/:id/result',
    summary: 'Get a match with its result and level change',
    params: idParamsSchema,
    response: matchSchema,
    handle: ({ pool, userId, params, now }) => getMatch(pool, userId, params.id, now),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/:id/result',
    summary: 'Enter the result and rate the partner',
    params: idParamsSchema,
    body: resultInputSchema,
    response: matchSchema,
    handle: ({ pool, userId, params, body, now }) =>
      runTransaction(pool, async (client) => {
        await submitResult(client, { ...body, inviteId: params.id, raterId: userId }, now);
        return getMatch(client, userId, params.id, now);
      }),
  }),
  defineRoute({
    method: 'get',
    path: '/results/pending',
    summary: 'List the matches left to rate, with the upcoming ones so that the app can prompt offline',
    response: pendingResultsSchema,
    handle: async ({ pool, userId, now }) => ({ matches: await getUnratedMatches(pool, userId, now) }),
  }),
  defineRoute({
    method: 'put',
    path: '/me/level',
    summary: 'Move to the midpoint of another level',
    body: levelInputSchema,
    response: meSchema,
    async handle({ pool, userId, body, now }) {
      await changeLevel(pool, userId, body.level, now);
      return getMe(pool, userId, now);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/history',
    summary: 'List past matches and manual level changes (Premium)',
    query: historyQuerySchema,
    response: historyPageSchema,
    async handle({ pool, userId, query, now }) {
      await requirePremium(pool, userId, now);
      return getHistoryPage(pool, userId, query.cursor, now);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/history/analytics',
    summary: 'Get the level rating over time and the wins by side (Premium)',
    response: analyticsSchema,
    async handle({ pool, userId, now }) {
      await requirePremium(pool, userId, now);
      return getAnalytics(pool, userId);
    },
  }),
];
