import type { Pool } from 'pg';
import { getOnlyRow } from '../db/pool.ts';
import { buildIsParticipantSql, buildStatusSql } from '../invites/status.ts';
import { getMe } from '../profiles/me.ts';
import { buildIsRatingVisibleSql, getClosedSlotCutoff } from '../results/ratingRules.ts';
import type { DataExport } from './schemas.ts';

const RATING_COLUMNS = 'invite_id AS "inviteId", stars, tags, created_at AS "createdAt"';

/** Collects what is stored about `userId`. Other users appear as ids only. */
export async function exportUserData(pool: Pool, userId: string, now: Date): Promise<DataExport> {
  async function selectRows<Row extends object>(sql: string, ...parameters: Date[]): Promise<Row[]> {
    return (await pool.query<Row>(sql, [userId, ...parameters])).rows;
  }

  return {
    exportedAt: now,
    account: await getMe(pool, userId, now),
    activity: getOnlyRow(
      await pool.query<DataExport['activity']>(
        `SELECT created_at AS "createdAt", last_active_at AS "lastActiveAt", apple_subject AS "appleSubject",
           push_token AS "pushToken"
         FROM users WHERE id = $1`,
        [userId],
      ),
    ),
    invites: await selectRows(
      `SELECT invites.id, from_id AS "fromId", to_id AS "toId", clubs.name AS "clubName", slot_start AS "slotStart",
         ${buildStatusSql('$2')} AS status, created_at AS "createdAt"
       FROM invites JOIN clubs ON clubs.id = club_id WHERE ${buildIsParticipantSql('$1')} ORDER BY created_at`,
      now,
    ),
    sentMessages: await selectRows(
      `SELECT invite_id AS "inviteId", text, created_at AS "createdAt"
       FROM messages JOIN chats ON chats.id = chat_id WHERE sender_id = $1 ORDER BY created_at, sequence`,
    ),
    results: await selectRows(
      `SELECT invite_id AS "inviteId", sets, outcome, match_results.created_at AS "createdAt"
       FROM match_results JOIN invites ON invites.id = invite_id
       WHERE ${buildIsParticipantSql('$1')} ORDER BY slot_start`,
    ),
    givenRatings: await selectRows(`SELECT ${RATING_COLUMNS} FROM ratings WHERE rater_id = $1 ORDER BY created_at`),
    receivedRatings: await selectRows(
      `SELECT ${RATING_COLUMNS} FROM ratings
       WHERE ratee_id = $1 AND ${buildIsRatingVisibleSql('ratings', '$2')} ORDER BY created_at`,
      getClosedSlotCutoff(now),
    ),
    levelAdjustments: await selectRows(
      `SELECT invite_id AS "inviteId", side_played AS "sidePlayed", level_rating_after AS "levelRatingAfter",
         created_at AS "createdAt"
       FROM level_adjustments WHERE user_id = $1 ORDER BY id`,
    ),
    blocks: await selectRows(
      'SELECT blocked_id AS "playerId", created_at AS "createdAt" FROM blocks WHERE blocker_id = $1',
    ),
    dismissals: await selectRows(
      'SELECT dismissed_id AS "playerId", created_at AS "createdAt" FROM dismissals WHERE user_id = $1',
    ),
    reports: await selectRows(
      'SELECT reported_id AS "playerId", reason, note, created_at AS "createdAt" FROM reports WHERE reporter_id = $1',
    ),
    subscriptions: await selectRows(
      'SELECT product_id AS "productId", expires_at AS "expiresAt" FROM subscriptions WHERE user_id = $1',
    ),
    memberships: await selectRows(
      `SELECT name AS "clubName", premium_granted AS "premiumGranted", joined_at AS "joinedAt"
       FROM club_memberships JOIN clubs ON clubs.id = club_id WHERE user_id = $1`,
    ),
    eventSignups: await selectRows(
      `SELECT name AS "clubName", title, starts_at AS start, event_signups.created_at AS "createdAt"
       FROM event_signups JOIN club_events ON club_events.id = event_id JOIN clubs ON clubs.id = club_id
       WHERE user_id = $1 ORDER BY starts_at`,
    ),
    clubRequests: await selectRows(
      `SELECT club_name AS "clubName", city, message, status, created_at AS "createdAt"
       FROM club_requests WHERE user_id = $1 ORDER BY created_at`,
    ),
  };
}
