import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions.ts';

export function createAuthTasks({ pool, clock }: Dependencies): TaskList {
  return {
    async delete_expired_credentials(): Promise<void> {
      const now = clock.now();
      const idleCutoff = new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
      await pool.query('DELETE FROM sessions WHERE last_used_at <= $1', [idleCutoff]);
      await pool.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
      await pool.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
    },
  };
}
