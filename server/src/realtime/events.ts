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

/** The one-row query behind `publishEvent`. Its arguments are SQL expressions of type uuid[] and json. */
export function buildPublishEventSql(userIdsSql: string, eventSql: string): string {
  return `SELECT count(pg_notify('${EVENT_CHANNEL}', json_build_object('userId', user_id, 'event', ${eventSql})::text))
          FROM unnest(${userIdsSql}) AS user_id`;
}

/** Sends `event` to the sockets of `userIds` on every API instance, when the transaction of `db` commits. */
export async function publishEvent(db: Database, userIds: string[], event: RealtimeEvent): Promise<void> {
  await db.query(buildPublishEventSql('$1::uuid[]', '$2::json'), [userIds, event]);
}
