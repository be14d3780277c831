import type { Database } from '../db/pool.ts';

export const EVENT_CHANNEL = 'realtime_events';

/** Events hold ids only, because a NOTIFY payload is limited to 8,000 bytes. */
export type RealtimeEvent =
  | { type: 'chat.message'; chatId: string; sequence: number }
  | { type: 'chat.readonly'; chatId: string }
  | { type: 'invite.updated'; inviteId: string }
  | { type: 'event.updated'; eventId: string }
  | { type: 'account.updated' }
  | { type: 'session.revoked'; sessionId: string };

/** Sends `event` to the sockets of `userIds` on every API instance, when the transaction of `db` commits. */
export async function publishEvent(db: Database, userIds: string[], event: RealtimeEvent): Promise<void> {
  await db.query(
    `SELECT pg_notify($1, json_build_object('userId', user_id, 'event', $3::json)::text)
     FROM unnest($2::uuid[]) AS user_id`,
    [EVENT_CHANNEL, userIds, event],
  );
}
