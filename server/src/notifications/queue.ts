import type { Database } from '../db/pool.ts';

/** Job payloads hold ids only, so the queue stores no personal data. `userId` is the recipient. */
export type Notification = { userId: string } & (
  | { type: 'daily_suggestions' }
  | { type: 'invite_received' | 'invite_accepted' | 'invite_declined' | 'invite_cancelled'; inviteId: string }
  | { type: 'chat_message'; chatId: string; sequence: number }
  | { type: 'event_cancelled' | 'event_rescheduled'; eventId: string }
);

/**
 * Queues push and email delivery. Pass the transaction of the write that causes the notifications.
 * The daily lists get the later priority, so that a morning's worth of them never delays an invite or a message.
 */
export async function enqueueNotifications(db: Database, notifications: Notification[]): Promise<void> {
  if (notifications.length === 0) return;
  const jobs = notifications.map((payload) => ({
    identifier: 'send_notification',
    payload,
    priority: payload.type === 'daily_suggestions' ? 1 : 0,
  }));
  await db.query(
    `SELECT FROM graphile_worker.add_jobs(ARRAY(
       SELECT job FROM json_populate_recordset(NULL::graphile_worker.job_spec, $1) AS job
     ))`,
    [JSON.stringify(jobs)],
  );
}
