import { z } from 'zod';
import { type Database, getOnlyRow } from '../db/pool.ts';
import { buildIsRatingVisibleSql, getClosedSlotCutoff, RATING_TAGS, type RatingTag } from './ratingRules.ts';

const MIN_RATING_COUNT = 3;

export const ratingTagSchema = z.enum(RATING_TAGS).meta({ id: 'RatingTag' });

export const reputationSchema = z
  .object({
    matchCount: z.int().describe('Matches since the last manual level change. With 0 the level is self-assessed'),
    ratings: z
      .object({
        count: z.int(),
        averageStars: z.number().describe('Rounded to 1 decimal'),
        tags: z.array(z.object({ tag: ratingTagSchema, count: z.int() })).describe('Most frequent first'),
      })
      .nullable()
      .describe(`Null with fewer than ${MIN_RATING_COUNT} ratings`),
  })
  .meta({ id: 'Reputation' });

type Reputation = z.infer<typeof reputationSchema>;

interface ReputationRow {
  matchCount: number;
  count: number;
  averageStars: number;
  tags: { tag: RatingTag; count: number }[];
}

/** Counts only the ratings that `userId` may already see, so that the average cannot reveal a hidden one. */
export async function getReputation(db: Database, userId: string, now: Date): Promise<Reputation> {
  const result = await db.query<ReputationRow>(
    `WITH received AS (
       SELECT stars, tags FROM ratings WHERE ratee_id = $1 AND ${buildIsRatingVisibleSql('ratings', '$2')}
     ), tag_counts AS (
       SELECT tag, count(*) FROM received, unnest(tags) AS tag GROUP BY tag
     )
     SELECT count(*)::int, coalesce(round(avg(stars), 1), 0)::float8 AS "averageStars",
       (SELECT coalesce(json_agg(tag_counts ORDER BY count DESC, tag), '[]') FROM tag_counts) AS tags,
       (SELECT count(*)::int FROM level_adjustments WHERE user_id = $1 AND id > (
          SELECT coalesce(max(id), 0) FROM level_adjustments WHERE user_id = $1 AND invite_id IS NULL
        )) AS "matchCount"
     FROM received`,
    [userId, getClosedSlotCutoff(now)],
  );
  const { matchCount, ...ratings } = getOnlyRow(result);
  return { matchCount, ratings: ratings.count >= MIN_RATING_COUNT ? ratings : null };
}
