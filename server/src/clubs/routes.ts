import { defineRoute, type Route } from '../http/route.ts';
import {
  clubListSchema,
  clubSchema,
  clubSearchQuerySchema,
  newClubSchema,
  positionQuerySchema,
  similarClubsQuerySchema,
} from './schemas.ts';
import { findNearbyClubs, findSimilarClubs, searchClubs } from './search.ts';
import { addClub } from './service.ts';

export const clubRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/clubs',
    summary: 'Search clubs by name or city, nearest first when a position is given',
    query: clubSearchQuerySchema,
    response: clubListSchema,
    handle: async ({ pool, query: { q, ...position } }) => ({ clubs: await searchClubs(pool, q, position) }),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/nearby',
    summary: 'List the clubs within 50 km of a position, nearest first',
    query: positionQuerySchema,
    response: clubListSchema,
    handle: async ({ pool, query }) => ({ clubs: await findNearbyClubs(pool, query) }),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/similar',
    summary: 'List the clubs with a similar name within 300 m of a position',
    query: similarClubsQuerySchema,
    response: clubListSchema,
    handle: async ({ pool, query: { name, ...position } }) => ({ clubs: await findSimilarClubs(pool, name, position) }),
  }),
  defineRoute({
    method: 'post',
    path: '/clubs',
    summary: 'Add a missing club',
    body: newClubSchema,
    response: clubSchema,
    handle: ({ pool, userId, body }) => addClub(pool, userId, body),
  }),
];
