import { z } from 'zod';
import { idSchema, instantSchema } from '../http/schemas.ts';
import { levelSchema } from '../profiles/schemas.ts';
import { RATING_TAGS } from './ratingRules.ts';
import { ratingTagSchema } from './reputation.ts';
import { findSetViolation, OUTCOMES } from './sets.ts';

const MAX_SET_COUNT = 3;

const sidePlayedSchema = z.enum(['left', 'right']).meta({ id: 'SidePlayed' });
const setScoreSchema = z.object({ us: z.int(), them: z.int() }).meta({ id: 'SetScore' });

const setsInputSchema = z
  .array(setScoreSchema)
  .min(1)
  .max(MAX_SET_COUNT)
  .superRefine((sets, context) => {
    sets.forEach((set, index) => {
      const violation = findSetViolation(set);
      if (!violation) return;
      const message = `set ${index + 1} is ${set.us}-${set.them}: ${violation}`;
      context.addIssue({ code: 'custom', path: [index], message });
    });
  });

export const resultInputSchema = z
  .object({
    requestId: idSchema,
    sets: setsInputSchema.optional().describe('Required for the first result, and ignored once a result exists'),
    sidePlayed: sidePlayedSchema,
    stars: z.int().min(1).max(5),
    tags: z.array(ratingTagSchema).max(RATING_TAGS.length).default([]),
  })
  .meta({ id: 'ResultInput' });

const levelTransitionSchema = z
  .object({
    levelRatingBefore: z.int(),
    levelRatingAfter: z.int(),
    levelBefore: levelSchema,
    levelAfter: levelSchema,
  })
  .meta({ id: 'LevelTransition' });

const levelChangeSchema = levelTransitionSchema
  .extend({
    outcomeTerm: z.int(),
    starsTerm: z.int(),
    clampTerm: z.int().describe('What the limits 0 and 500 added or removed'),
    stars: z.int().describe('The stars that `starsSource` names'),
    starsSource: z
      .enum(['received', 'provisional', 'given'])
      .describe('provisional: the stars given, until the partner rates. given: the partner can no longer rate'),
  })
  .meta({ id: 'LevelChange' });

export const matchSchema = z
  .object({
    inviteId: idSchema,
    partner: z.object({ id: idSchema, firstName: z.string().nullable().describe('Null for a deleted account') }),
    clubName: z.string(),
    timeZone: z.string(),
    slotStart: instantSchema,
    slotEnd: instantSchema,
    ratingDeadline: instantSchema,
    state: z.enum(['not_confirmed', 'too_early', 'open', 'too_late', 'rated']).meta({ id: 'MatchState' }),
    result: z
      .object({
        sets: z.array(setScoreSchema),
        outcome: z.enum(OUTCOMES).meta({ id: 'Outcome' }),
        isSubmittedByViewer: z.boolean(),
      })
      .nullable(),
    sidePlayed: sidePlayedSchema.nullable(),
    levelChange: levelChangeSchema.nullable().describe('Null until the viewer has rated or ratingDeadline has passed'),
  })
  .meta({ id: 'Match' });

export const pendingResultsSchema = z.object({ matches: z.array(matchSchema) }).meta({ id: 'PendingResults' });

export const levelInputSchema = z.object({ level: levelSchema });

export const historyQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional(),
});

const historyEntrySchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('match'), id: z.string(), match: matchSchema }),
    z.object({ type: z.literal('manual'), id: z.string(), changedAt: instantSchema, change: levelTransitionSchema }),
  ])
  .meta({ id: 'HistoryEntry' });

export const historyPageSchema = z
  .object({ entries: z.array(historyEntrySchema), nextCursor: z.string().nullable() })
  .meta({ id: 'HistoryPage' });

const winRecordSchema = z.object({ winCount: z.int(), matchCount: z.int() }).meta({ id: 'WinRecord' });
const levelPointSchema = z.object({ time: instantSchema, levelRating: z.int() }).meta({ id: 'LevelPoint' });

export const analyticsSchema = z
  .object({
    levelRating: z.int(),
    level: levelSchema,
    points: z.array(levelPointSchema).describe('Oldest first, from onboarding on. A long history is sampled evenly'),
    overall: winRecordSchema,
    left: winRecordSchema,
    right: winRecordSchema,
  })
  .meta({ id: 'Analytics' });

export type SidePlayed = z.infer<typeof sidePlayedSchema>;
export type ResultInput = z.infer<typeof resultInputSchema>;
export type LevelTransition = z.infer<typeof levelTransitionSchema>;
export type LevelChange = z.infer<typeof levelChangeSchema>;
export type Match = z.infer<typeof matchSchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type HistoryPage = z.infer<typeof historyPageSchema>;
export type WinRecord = z.infer<typeof winRecordSchema>;
export type LevelPoint = z.infer<typeof levelPointSchema>;
export type Analytics = z.infer<typeof analyticsSchema>;
