import { IS_UNREAD_SQL } from '../chat/previewQueries.ts';
import type { Database } from '../db/pool.ts';
import { buildPartnerIdSql } from '../invites/status.ts';
import type { Language } from '../profiles/attributes.ts';

export interface Recipient {
  email: string | null;
  pushToken: string | null;
  language: Language;
  timeZone: string;
}

/** When and where a match or an event takes place. */
export interface Schedule {
  startsAt: Date;
  clubName: string;
  clubTimeZone: string;
}

export interface InviteDetails extends Schedule {
  /** Null when the other user has deleted their account. */
  partnerName: string | null;
  status: string;
  expiresAt: Date;
  wasAccepted: boolean;
  isOutgoing: boolean;
  /** The sender's invites to the same user in the 24 hours up to this one, itself included. */
  recentInviteCount: number;
}

interface EventDetails extends Schedule {
  title: string;
  isCancelled: boolean;
}

interface MessageDetails {
  inviteId: string;
  senderName: string;
  text: string;
}

/** Returns undefined when the user has turned notifications off, or is suspended or deleted. */
export async function findRecipient(db: Database, userId: string): Promise<Recipient | undefined> {
  const { rows } = await db.query<Recipient>(
    `SELECT email, push_token AS "pushToken", language, time_zone AS "timeZone" FROM users
     WHERE id = $1 AND notifications_enabled AND suspended_at IS NULL AND deleted_at IS NULL`,
    [userId],
  );
  return rows[0];
}

export async function findInviteDetails(
  db: Database,
  userId: string,
  inviteId: string,
): Promise<InviteDetails | undefined> {
  const { rows } = await db.query<InviteDetails>(
    `SELECT slot_start AS "startsAt", clubs.name AS "clubName", clubs.time_zone AS "clubTimeZone",
       partner.display_name AS "partnerName", status, expires_at AS "expiresAt", from_id = $1 AS "isOutgoing",
       EXISTS (SELECT FROM chats WHERE invite_id = invites.id) AS "wasAccepted",
       (SELECT count(*)::int FROM invites recent
        WHERE recent.from_id = invites.from_id AND recent.to_id = invites.to_id
          AND recent.created_at BETWEEN invites.created_at - interval '24 hours' AND invites.created_at
       ) AS "recentInviteCount"
     FROM invites
     JOIN clubs ON clubs.id = club_id
     JOIN users AS partner ON partner.id = ${buildPartnerIdSql('$1')}
     WHERE invites.id = $2`,
    [userId, inviteId],
  );
  return rows[0];
}

export async function findEventDetails(db: Database, eventId: string): Promise<EventDetails | undefined> {
  const { rows } = await db.query<EventDetails>(
    `SELECT starts_at AS "startsAt", clubs.name AS "clubName", clubs.time_zone AS "clubTimeZone", title,
       cancelled_at IS NOT NULL AS "isCancelled"
     FROM club_events JOIN clubs ON clubs.id = club_id WHERE club_events.id = $1`,
    [eventId],
  );
  return rows[0];
}

/** Returns undefined when the user has read the message or blocked its sender, or the sender is suspended or deleted. */
export async function findUnreadMessageDetails(
  db: Database,
  userId: string,
  chatId: string,
  sequence: number,
): Promise<MessageDetails | undefined> {
  const { rows } = await db.query<MessageDetails>(
    `SELECT invite_id AS "inviteId", sender.display_name AS "senderName", text
     FROM messages
     JOIN chats ON chats.id = chat_id
     JOIN users AS sender ON sender.id = sender_id AND sender.deleted_at IS NULL AND sender.suspended_at IS NULL
     WHERE chat_id = $2 AND sequence = $3 AND ${IS_UNREAD_SQL}`,
    [userId, chatId, sequence],
  );
  return rows[0];
}
