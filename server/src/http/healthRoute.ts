import { z } from 'zod';
import { definePublicRoute } from './route.ts';

export const healthRoute = definePublicRoute({
  method: 'get',
  path: '/health',
  summary: 'Check that the database answers',
  response: z.object({ status: z.literal('ok') }),
  async handle({ pool }) {
    await pool.query('SELECT 1');
    return { status: 'ok' as const };
  },
});
