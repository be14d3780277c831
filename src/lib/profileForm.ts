import { z } from 'zod';

import type { Schemas } from '@/api/types';

import { COACHING_NEEDS, COMMUNICATION_PREFERENCES, DAY_PARTS, LEVELS, SIDES, STYLES } from './playerAttributes';
import { createLineSchema } from './textSchema';

export const GENDERS = ['woman', 'man', 'non_binary'] as const;
export const DISTANCE_KM = { min: 1, max: 50, default: 15 } as const;
export const MAX_CLUB_COUNT = 10;

/** Each rule's text is `validation.<field>` in the onboarding namespace. */
export const profileFormSchema = z.object({
  displayName: createLineSchema(2, 30).regex(/\p{L}/u),
  level: z.enum(LEVELS),
  genderPreference: z.object({ gender: z.enum(GENDERS).nullable(), isWomenOnly: z.boolean() }),
  style: z.enum(STYLES),
  side: z.enum(SIDES),
  coaching: z.enum(COACHING_NEEDS),
  communication: z.enum(COMMUNICATION_PREFERENCES),
  availability: z.array(z.object({ day: z.number(), slot: z.enum(DAY_PARTS) })).min(1),
  clubs: z.array(z.custom<Schemas['Club']>()).min(1).max(MAX_CLUB_COUNT),
  position: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  maxDistanceKm: z.number().min(DISTANCE_KM.min).max(DISTANCE_KM.max),
});

export type ProfileForm = z.infer<typeof profileFormSchema>;
export type GenderPreference = ProfileForm['genderPreference'];

/** Level, style and side have no default: the user has to choose them. */
export const PROFILE_FORM_DEFAULTS = {
  displayName: '',
  genderPreference: { gender: null, isWomenOnly: false },
  coaching: 'none',
  communication: 'moderate',
  availability: [],
  clubs: [],
  position: null,
  maxDistanceKm: DISTANCE_KM.default,
} satisfies Partial<ProfileForm>;

/** A `null` position is omitted from the request, which keeps the stored one. */
export function convertFormToProfileInput(form: ProfileForm, timeZone: string): Schemas['ProfileInput'] {
  const { genderPreference, clubs, position, ...attributes } = form;
  return {
    ...attributes,
    ...genderPreference,
    clubIds: clubs.map((club) => club.id),
    homeLat: position?.lat,
    homeLon: position?.lon,
    timeZone,
  };
}
