import type { Database } from '../db/pool.ts';
import type { OutputRecord } from './output.ts';
import { buildUserDescriptionSql } from './users.ts';

/** Oldest first. `evidence` has one line per chat message. */
export async function getReports(db: Database, includesResolved: boolean): Promise<OutputRecord[]> {
  const { rows } = await db.query<OutputRecord>(
    `SELECT reports.id AS report, reports.created_at AS created, reason,
       ${buildUserDescriptionSql('reported')} AS reported, ${buildUserDescriptionSql('reporter')} AS reporter,
       note,
       ARRAY(
         SELECT format('%s %s: %s', message ->> 'createdAt',
           CASE WHEN message ->> 'senderId' = reporter_id::text THEN 'reporter' ELSE 'reported' END, message ->> 'text')
         FROM jsonb_array_elements(evidence) AS message
       ) AS evidence,
       resolved_at AS resolved, resolution
     FROM reports JOIN users AS reported ON reported.id = reported_id JOIN users AS reporter ON reporter.id = reporter_id
     WHERE $1 OR resolved_at IS NULL ORDER BY reports.created_at, reports.id`,
    [includesResolved],
  );
  return rows;
}

export async function resolveReport(db: Database, reportId: string, resolution: string, now: Date): Promise<void> {
  const { rowCount } = await db.query(
    'UPDATE reports SET resolved_at = $3, resolution = $2 WHERE id = $1 AND resolved_at IS NULL',
    [reportId, resolution, now],
  );
  if (rowCount === 0) throw new Error(`no open report has the id ${reportId}`);
}
