import { defineRoute, type Route } from '../http/route.ts';
import { idParamsSchema } from '../http/schemas.ts';
import { requireAdminClubId } from '../portal/admins.ts';
import { getClubEvent, getClubEventPage } from './queries.ts';
import {
  clubEventQuerySchema,
  eventInputSchema,
  eventPageSchema,
  eventQuerySchema,
  eventSchema,
  newEventSchema,
  playerEventPageSchema,
  eventDetailSchema,
} from './schemas.ts';
import { cancelEvent, createEvent, editEvent } from './service.ts';
import { getSignups } from './signupQueries.ts';
import { getPlayerEventPage, signUpForEvent, withdrawFromEvent } from './signups.ts';

const playerRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/events',
    summary: "List the events of the user's clubs that have not ended, soonest first",
    query: eventQuerySchema,
    response: playerEventPageSchema,
    handle: ({ pool, userId, query, now }) => getPlayerEventPage(pool, userId, query.cursor, now),
  }),
  defineRoute({
    method: 'put',
    path: '/events/:id/signup',
    summary: 'Sign up for an event',
    params: idParamsSchema,
    handle: ({ pool, userId, params, now }) => signUpForEvent(pool, userId, params.id, now),
  }),
  defineRoute({
    method: 'delete',
    path: '/events/:id/signup',
    summary: 'Withdraw from an event',
    params: idParamsSchema,
    handle: ({ pool, userId, params, now }) => withdrawFromEvent(pool, userId, params.id, now),
  }),
];

const adminRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/portal/events',
    summary: "List the club's upcoming or past events",
    query: clubEventQuerySchema,
    response: eventPageSchema,
    handle: async ({ pool, userId, query, now }) =>
      getClubEventPage(pool, await requireAdminClubId(pool, userId), query, now),
  }),
  defineRoute({
    method: 'post',
    path: '/portal/events',
    summary: 'Create an event',
    body: newEventSchema,
    response: eventSchema,
    handle: async ({ pool, userId, body, now }) => createEvent(pool, await requireAdminClubId(pool, userId), body, now),
  }),
  defineRoute({
    method: 'get',
    path: '/portal/events/:id',
    summary: 'Get an event and its sign-ups',
    params: idParamsSchema,
    response: eventDetailSchema,
    async handle({ pool, userId, params }) {
      const event = await getClubEvent(pool, await requireAdminClubId(pool, userId), params.id);
      return { event, signups: await getSignups(pool, event.id) };
    },
  }),
  defineRoute({
    method: 'put',
    path: '/portal/events/:id',
    summary: 'Edit an event that has not started',
    params: idParamsSchema,
    body: eventInputSchema,
    response: eventSchema,
    handle: async ({ pool, userId, params, body, now }) =>
      editEvent(pool, await requireAdminClubId(pool, userId), params.id, body, now),
  }),
  defineRoute({
    method: 'post',
    path: '/portal/events/:id/cancel',
    summary: 'Cancel an event that has not ended',
    params: idParamsSchema,
    response: eventSchema,
    handle: async ({ pool, userId, params, now }) =>
      cancelEvent(pool, await requireAdminClubId(pool, userId), params.id, now),
  }),
];

export const eventRoutes: Route[] = [...playerRoutes, ...adminRoutes];
