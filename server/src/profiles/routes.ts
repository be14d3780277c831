import { defineRoute, type Route } from '../http/route.ts';
import { getMe } from './me.ts';
import { updateSettings } from './queries.ts';
import { homePositionSchema, meSchema, pauseSchema, profileInputSchema, settingsSchema } from './schemas.ts';
import { pauseMatching, resumeMatching, saveProfile, setHomePosition } from './service.ts';

export const profileRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    response: meSchema,
    handle: ({ pool, userId, now }) => getMe(pool, userId, now),
  }),
  defineRoute({
    method: 'put',
    path: '/me/profile',
    summary: 'Create or edit the profile',
    body: profileInputSchema,
    response: meSchema,
    async handle({ pool, userId, body, now }) {
      await saveProfile(pool, userId, body, now);
      return getMe(pool, userId, now);
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/me/settings',
    summary: 'Change the time zone, language or notification setting',
    body: settingsSchema,
    response: meSchema,
    async handle({ pool, userId, body, now }) {
      await updateSettings(pool, userId, body);
      return getMe(pool, userId, now);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/me/location',
    summary: 'Store the home position',
    body: homePositionSchema,
    response: meSchema,
    async handle({ pool, userId, body, now }) {
      await setHomePosition(pool, userId, body, now);
      return getMe(pool, userId, now);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/me/location',
    summary: 'Erase the home position',
    response: meSchema,
    async handle({ pool, userId, now }) {
      await setHomePosition(pool, userId, null, now);
      return getMe(pool, userId, now);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/me/pause',
    summary: 'Pause matching',
    body: pauseSchema,
    response: meSchema,
    async handle({ pool, userId, body, now }) {
      await pauseMatching(pool, userId, body, now);
      return getMe(pool, userId, now);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/me/pause',
    summary: 'Resume matching',
    response: meSchema,
    async handle({ pool, userId, now }) {
      await resumeMatching(pool, userId, now);
      return getMe(pool, userId, now);
    },
  }),
];
