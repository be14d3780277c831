import { z } from 'zod';
import { COURT_TYPES } from '../clubs/schemas.ts';
import { idSchema } from '../http/schemas.ts';
import { openInviteSchema } from '../invites/openInvites.ts';
import { freeSlotSchema } from '../invites/schemas.ts';
import { availabilitySlotSchema, coachingSchema, dayPartSchema, sideSchema, styleSchema } from '../profiles/schemas.ts';
import { reputationSchema } from '../results/reputation.ts';
import { compatibilitySchema, partnerSchema } from './compatibilitySchemas.ts';
import { EXCLUSION_CODES } from './eligibility.ts';

export const ADVANCED_FILTER_NAMES = ['style', 'coaching', 'side'] as const;

export const filtersSchema = z
  .object({
    clubId: idSchema.describe('Keeps candidates who prefer this club.'),
    courtType: z.enum(COURT_TYPES).describe('Keeps candidates with a preferred club that has such a court.'),
    day: z
      .preprocess((value) => (value === '' ? NaN : Number(value)), availabilitySlotSchema.shape.day)
      .describe('Keeps candidates who share a slot on this day. 0 is Monday.'),
    slot: dayPartSchema,
    style: styleSchema,
    coaching: coachingSchema,
    side: sideSchema,
  })
  .partial();
export type Filters = z.infer<typeof filtersSchema>;

const sharedClubSchema = z.object({ id: z.string(), name: z.string(), city: z.string() }).meta({ id: 'SharedClub' });
export type SharedClub = z.infer<typeof sharedClubSchema>;

const partnerCardSchema = z
  .object({
    partner: partnerSchema,
    ...compatibilitySchema.shape,
    sharedSlots: z.array(availabilitySlotSchema),
    sharedClubs: z.array(sharedClubSchema),
    distanceKm: z.number(),
    openInvite: openInviteSchema.nullable(),
  })
  .meta({ id: 'PartnerCard' });
export type PartnerCard = z.infer<typeof partnerCardSchema>;

const suggestionSchema = partnerCardSchema
  .extend({ rank: z.number(), isPriority: z.boolean().describe('Premium priority moved this card up.') })
  .meta({ id: 'Suggestion' });

export const suggestionListSchema = z
  .object({
    suggestions: z.array(suggestionSchema),
    remainingInviteCount: z.number().nullable().describe('Null when unlimited.'),
  })
  .meta({ id: 'SuggestionList' });
export type SuggestionList = z.infer<typeof suggestionListSchema>;

export const partnerDetailSchema = partnerCardSchema
  .extend({
    exclusionCode: z.enum(EXCLUSION_CODES).nullable(),
    nextFreeSlot: freeSlotSchema.nullable(),
    reputation: reputationSchema,
    canInvite: z.boolean().describe('The viewer is not paused, and the partner is eligible or a past partner.'),
  })
  .meta({ id: 'PartnerDetail' });
export type PartnerDetail = z.infer<typeof partnerDetailSchema>;
