import { z } from 'zod';
import { coachingSchema, communicationSchema, levelSchema, sideSchema, styleSchema } from '../profiles/schemas.ts';

export const partnerSchema = z
  .object({
    id: z.string(),
    firstName: z.string(),
    level: levelSchema,
    style: styleSchema,
    side: sideSchema,
    coaching: coachingSchema,
    communication: communicationSchema,
  })
  .meta({ id: 'Partner', description: 'What a user sees of another user.' });
export type Partner = z.infer<typeof partnerSchema>;

const reasonSchema = z
  .discriminatedUnion('factor', [
    z.object({
      factor: z.literal('skill'),
      code: z.enum(['skill_same', 'skill_close', 'skill_higher', 'skill_lower']),
      ratingGap: z.number(),
    }),
    z.object({
      factor: z.literal('style'),
      code: z.enum(['style_complementary', 'style_all_court', 'style_balanced', 'style_same']),
      viewer: styleSchema,
      partner: styleSchema,
    }),
    z.object({
      factor: z.literal('communication'),
      code: z.enum(['communication_same', 'communication_close', 'communication_opposite']),
      viewer: communicationSchema,
      partner: communicationSchema,
    }),
    z.object({
      factor: z.literal('coaching'),
      code: z.enum(['coaching_complementary', 'coaching_same', 'coaching_different']),
      viewer: coachingSchema,
      partner: coachingSchema,
    }),
    z.object({
      factor: z.literal('side'),
      code: z.enum(['side_opposite', 'side_either', 'side_same']),
      viewer: sideSchema,
      partner: sideSchema,
    }),
    z.object({
      factor: z.literal('logistics'),
      code: z.enum(['logistics_shared_slots', 'logistics_no_shared_slot']),
      sharedSlotCount: z.number(),
      distanceKm: z.number(),
    }),
  ])
  .meta({ id: 'Reason', description: 'Explains one factor. `viewer` and `partner` hold the attribute of each user.' });
export type Reason = z.infer<typeof reasonSchema>;

const factorPointsSchema = z
  .object({
    skill: z.number(),
    style: z.number(),
    communication: z.number(),
    coaching: z.number(),
    side: z.number(),
    logistics: z.number(),
  })
  .meta({ id: 'FactorPoints', description: 'Integer points that add up to the score.' });

export const compatibilitySchema = z
  .object({
    score: z.number(),
    factors: factorPointsSchema,
    reasons: z.array(reasonSchema).describe('One per factor, strongest first. A card shows the first two.'),
  })
  .meta({ id: 'Compatibility' });
export type Compatibility = z.infer<typeof compatibilitySchema>;
