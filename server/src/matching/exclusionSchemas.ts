import { z } from 'zod';
import { createCursorSchema } from '../http/paging.ts';
import { idSchema, instantSchema } from '../http/schemas.ts';
import { availabilitySlotSchema, levelSchema, maxDistanceKmSchema, sideSchema } from '../profiles/schemas.ts';
import { partnerSchema } from './compatibilitySchemas.ts';
import { EXCLUSION_CODES } from './eligibility.ts';
import { DOWN_RANK_CODES } from './score.ts';

export const RESOLUTION_CODES = [...EXCLUSION_CODES, ...DOWN_RANK_CODES] as const;
export type ResolutionCode = (typeof RESOLUTION_CODES)[number];
const resolutionCodeSchema = z.enum(RESOLUTION_CODES).meta({ id: 'ExclusionCode' });

export function createRecordByCode<Value>(getValue: (code: ResolutionCode) => Value): Record<ResolutionCode, Value> {
  return Object.fromEntries(RESOLUTION_CODES.map((code) => [code, getValue(code)])) as Record<ResolutionCode, Value>;
}

const entrySchema = z.object({ candidate: partnerSchema, distanceKm: z.number() });
const excludedSchema = entrySchema.extend({ downRankedBy: z.null() });
const downRankedSchema = entrySchema.extend({ downRankedBy: z.number().describe('The points lost on this factor.') });

const exclusionSchema = z
  .discriminatedUnion('code', [
    excludedSchema.extend({ code: z.enum(['blocked', 'no_shared_slot', 'inactive']), detail: z.object({}) }),
    excludedSchema.extend({
      code: z.literal('level_gap'),
      detail: z.object({ viewerLevel: levelSchema, candidateLevel: levelSchema }),
    }),
    excludedSchema.extend({
      code: z.literal('too_far'),
      detail: z.object({ distanceKm: z.number(), maxDistanceKm: z.number() }),
    }),
    excludedSchema.extend({
      code: z.literal('declined_recently'),
      detail: z.object({
        source: z.enum(['declined', 'dismissed']).describe('Only `dismissed` ("Not interested") can be undone.'),
        until: instantSchema,
      }),
    }),
    downRankedSchema.extend({ code: z.literal('low_skill'), detail: z.object({ ratingGap: z.number() }) }),
    downRankedSchema.extend({ code: z.literal('low_side'), detail: z.object({ side: sideSchema }) }),
    downRankedSchema.extend({
      code: z.literal('low_logistics'),
      detail: z.object({ sharedSlotCount: z.number(), distanceKm: z.number() }),
    }),
  ])
  .meta({ id: 'Exclusion' });
export type Exclusion = z.infer<typeof exclusionSchema>;

export const profileEditSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('add_slot'), ...availabilitySlotSchema.shape }),
    z.object({ type: z.literal('set_distance'), maxDistanceKm: maxDistanceKmSchema }),
  ])
  .meta({ id: 'ProfileEdit' });
export type ProfileEdit = z.infer<typeof profileEditSchema>;

const tipSchema = z
  .object({
    edit: profileEditSchema,
    addedCount: z.number().describe('How many excluded players the edit makes eligible.'),
    topTenCount: z.number().describe('How many of those players would enter the top ten.'),
  })
  .meta({ id: 'Tip' });
export type Tip = z.infer<typeof tipSchema>;

export const resolutionSchema = z
  .object({
    nearbyCount: z.number().describe('Players within 100 km: `eligibleCount` plus the six exclusion counts.'),
    eligibleCount: z.number(),
    outsideTopTenCount: z.number().describe('Eligible players beyond the ten suggested.'),
    downRankedCount: z.number().describe('Eligible players with at least one `low_` code.'),
    countsByCode: z.object(createRecordByCode(() => z.number())),
    exclusions: z.array(exclusionSchema).describe('The first page of each code.'),
    tips: z.array(tipSchema),
  })
  .meta({ id: 'Resolution' });
export type Resolution = z.infer<typeof resolutionSchema>;

export const exclusionPageParamsSchema = z.object({ code: resolutionCodeSchema });

export const exclusionPageQuerySchema = z.object({
  cursor: createCursorSchema(
    z
      .tuple([z.string().regex(/^\d{1,3}$/), idSchema])
      .transform(([distanceKm, id]) => ({ distanceKm: Number(distanceKm), id })),
  ),
});

export const exclusionPageSchema = z
  .object({ exclusions: z.array(exclusionSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'ExclusionPage' });
export type ExclusionPage = z.infer<typeof exclusionPageSchema>;
