import type { Pool } from 'pg';
import { revokeAllSessions } from '../auth/sessions.ts';
import { runTransaction } from '../db/pool.ts';
import { cancelOpenInvites } from '../invites/cancellation.ts';

// Invites, results, messages and reports stay, because they are also another user's records.
const ERASURE_STATEMENTS = [
  'UPDATE ratings SET rater_id = NULL WHERE rater_id = $1',
  'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)',
  'DELETE FROM profiles WHERE user_id = $1',
  'DELETE FROM level_adjustments WHERE user_id = $1',
  'DELETE FROM suggestion_lists WHERE user_id = $1',
  'DELETE FROM dismissals WHERE user_id = $1 OR dismissed_id = $1',
  'DELETE FROM blocks WHERE blocker_id = $1 OR blocked_id = $1',
  'DELETE FROM invite_counters WHERE user_id = $1',
  'DELETE FROM chat_reads WHERE user_id = $1',
  'DELETE FROM subscriptions WHERE user_id = $1',
  'DELETE FROM event_signups WHERE user_id = $1',
  'DELETE FROM club_memberships WHERE user_id = $1',
  'DELETE FROM membership_codes WHERE user_id = $1',
  'DELETE FROM club_requests WHERE user_id = $1',
];

export async function deleteAccount(pool: Pool, userId: string, now: Date): Promise<void> {
  await runTransaction(pool, async (client) => {
    await cancelOpenInvites(client, { userId }, now);
    await revokeAllSessions(client, userId);
    for (const statement of ERASURE_STATEMENTS) await client.query(statement, [userId]);
    await client.query(
      `UPDATE users SET deleted_at = $2, email = NULL, apple_subject = NULL, display_name = NULL, push_token = NULL,
         admin_club_id = NULL, time_zone = DEFAULT, language = DEFAULT, notifications_enabled = false
       WHERE id = $1`,
      [userId, now],
    );
  });
}
