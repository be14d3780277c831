import { z } from 'zod';
import { runTransaction } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { assignPushToken } from './pushTokenQueries.ts';

const pushTokenSchema = z.object({
  token: z.string().regex(/^[!-~]{1,512}$/, 'expected 1 to 512 printable ASCII characters without spaces'),
});

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/me/push-token',
    summary: 'Store the push token of the phone',
    body: pushTokenSchema,
    async handle({ pool, userId, body, dependencies }) {
      if (!dependencies.pushSender) throw new ApiError('push_unavailable', 'the server has no push sender');
      await runTransaction(pool, (client) => assignPushToken(client, userId, body.token));
    },
  }),
];
