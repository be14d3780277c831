import { HOUR_MS } from '../durations.ts';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { exportUserData } from './dataExport.ts';
import { deleteAccount } from './deletion.ts';
import { dataExportSchema } from './schemas.ts';

const EXPORTS_PER_USER: RateLimit = { name: 'exports_per_user', maxCount: 20, windowMs: HOUR_MS };

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/export',
    summary: 'Export everything stored about the signed-in user',
    response: dataExportSchema,
    async handle({ pool, userId, now }) {
      await consumeRateLimit(pool, EXPORTS_PER_USER, userId);
      return exportUserData(pool, userId, now);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account',
    handle: ({ pool, userId, now }) => deleteAccount(pool, userId, now),
  }),
];
