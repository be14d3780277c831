import type { Database } from '../db/pool.ts';

/** Job payloads hold ids only, so the queue stores no personal data. `userId` is the recipient. */
export type Notification = { userId: string } & (
  | { type: 'daily_suggestions' }
  | { type: 'invite_received' | 'invite_accepted' | 'invite_declined' | 'invite_cancelled'; inviteId: string }
  | { type: 'chat_message'; chatId: string; sequence: number }
  | { type: 'event_cancelled' | 'event_rescheduled'; eventId: string }
);

/**
 * The one-row query behind `enqueueNotifications`. Its argument is an SQL expression for a json array.
 * The daily lists get the later priority, so that they never delay an invite or a message.
 */
export function buildEnqueueNotificationsSql(notificationsSql: string): string {
  // A job_spec is (identifier, payload, queue_name, run_at, max_attempts, job_key, priority, flags).
  return `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
            SELECT ('send_notification', payload, NULL, NULL, NULL, NULL,
              (payload->>'type' = 'daily_suggestions')::int, NULL)::graphile_worker.job_spec
            FROM json_array_elements(${notificationsSql}) AS payload
          ))`;
}

/** Queues push and email delivery. Pass the transaction of the write that causes the notifications. */
export async function enqueueNotifications(db: Database, notifications: Notification[]): Promise<void> {
  if (notifications.length > 0) await db.query(buildEnqueueNotificationsSql('$1'), [JSON.stringify(notifications)]);
}
