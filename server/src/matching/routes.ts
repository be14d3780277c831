import { MINUTE_MS } from '../durations.ts';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { idParamsSchema } from '../http/schemas.ts';
import { getMe } from '../profiles/me.ts';
import { meSchema } from '../profiles/schemas.ts';
import {
  exclusionPageParamsSchema,
  exclusionPageQuerySchema,
  exclusionPageSchema,
  profileEditSchema,
  resolutionSchema,
} from './exclusionSchemas.ts';
import { dismissPartner, getPartnerDetail, undoDismissal } from './partnerService.ts';
import { applyProfileEdit, getExclusionPage, getResolution } from './resolutionService.ts';
import { filtersSchema, partnerDetailSchema, suggestionListSchema } from './suggestionSchemas.ts';
import { getSuggestions } from './suggestionService.ts';

// Each of these requests reads every player nearby.
const RESOLUTIONS_PER_USER: RateLimit = { name: 'resolutions_per_user', maxCount: 60, windowMs: MINUTE_MS };

export const matchingRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/suggestions',
    summary: "Get today's ranked partners. The style, coaching and side filters need Premium",
    query: filtersSchema,
    response: suggestionListSchema,
    handle: ({ pool, userId, query, now }) => getSuggestions(pool, userId, query, now),
  }),
  defineRoute({
    method: 'get',
    path: '/partners/:id',
    summary: 'Get a partner with the breakdown of their score',
    params: idParamsSchema,
    response: partnerDetailSchema,
    handle: ({ pool, userId, params, now }) => getPartnerDetail(pool, userId, params.id, now),
  }),
  defineRoute({
    method: 'put',
    path: '/partners/:id/dismissal',
    summary: 'Mark a partner "Not interested" for 14 days',
    params: idParamsSchema,
    handle: ({ pool, userId, params, now }) => dismissPartner(pool, userId, params.id, now),
  }),
  defineRoute({
    method: 'delete',
    path: '/partners/:id/dismissal',
    summary: 'Undo "Not interested"',
    params: idParamsSchema,
    handle: ({ pool, userId, params, now }) => undoDismissal(pool, userId, params.id, now),
  }),
  defineRoute({
    method: 'get',
    path: '/exclusions',
    summary: 'Get the resolution center: counts, the first page of each code, and tips',
    response: resolutionSchema,
    async handle({ pool, userId, now }) {
      await consumeRateLimit(pool, RESOLUTIONS_PER_USER, userId);
      return getResolution(pool, userId, now);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/exclusions/:code',
    summary: 'List the players under one code, nearest first',
    params: exclusionPageParamsSchema,
    query: exclusionPageQuerySchema,
    response: exclusionPageSchema,
    async handle({ pool, userId, params, query, now }) {
      await consumeRateLimit(pool, RESOLUTIONS_PER_USER, userId);
      return getExclusionPage(pool, userId, { ...params, ...query }, now);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/tips/apply',
    summary: "Apply a tip's profile edit, or the distance filter, and regenerate the suggestions",
    body: profileEditSchema,
    response: meSchema,
    async handle({ pool, userId, body, now }) {
      await consumeRateLimit(pool, RESOLUTIONS_PER_USER, userId);
      await applyProfileEdit(pool, userId, body, now);
      return getMe(pool, userId, now);
    },
  }),
];
