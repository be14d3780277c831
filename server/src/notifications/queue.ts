import type { Database } from '../db/pool.ts';

/** Job payloads hold ids only, so the queue stores no personal data. `userId` is the recipient. */
export type Notification = { userId: string } & (
  | { type: 'daily_suggestions' }
  | { type: 'invite_received' | 'invite_accepted' | 'invite_declined' | 'invite_cancelled'; inviteId: string }
  | { type: 'chat_message'; chatId: string; sequence: number }
  | { type: 'event_cancelled' | 'event_rescheduled'; eventId: string }
);

/** Queues push and email delivery. Pass the transaction of the write that causes the notifications. */
export async function enqueueNotifications(db: Database, notifications: Notification[]): Promise<void> {
  await db.query(
    `SELECT graphile_worker.add_job('send_notification', payload) FROM json_array_elements($1) AS payload`,
    [JSON.stringify(notifications)],
  );
}
