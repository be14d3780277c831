import { z } from 'zod';
import { clubSchema } from '../clubs/schemas.ts';
import { createLineSchema, idSchema, latitudeSchema, longitudeSchema, timeZoneSchema } from '../http/schemas.ts';
import {
  COACHING_NEEDS,
  COMMUNICATION_PREFERENCES,
  GENDERS,
  LANGUAGES,
  LEVELS,
  MAX_DISTANCE_KM,
  SIDES,
  STYLES,
} from './attributes.ts';
import { ALL_SLOTS, DAY_PARTS } from './availability.ts';

const DEFAULT_MAX_DISTANCE_KM = 15;
const MAX_CLUB_COUNT = 10;

export const levelSchema = z.enum(LEVELS).meta({ id: 'Level' });
export const styleSchema = z.enum(STYLES).meta({ id: 'Style' });
export const sideSchema = z.enum(SIDES).meta({ id: 'Side' });
export const coachingSchema = z.enum(COACHING_NEEDS).meta({ id: 'Coaching' });
export const communicationSchema = z.enum(COMMUNICATION_PREFERENCES).meta({ id: 'Communication' });
export const dayPartSchema = z.enum(DAY_PARTS).meta({ id: 'DayPart' });
export const maxDistanceKmSchema = z.int().min(1).max(MAX_DISTANCE_KM);
const genderSchema = z.enum(GENDERS).meta({ id: 'Gender' });
const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

export const availabilitySlotSchema = z
  .object({ day: z.int().min(0).max(6).describe('0 is Monday'), slot: dayPartSchema })
  .meta({ id: 'AvailabilitySlot' });

const playingAttributes = {
  level: levelSchema,
  style: styleSchema,
  side: sideSchema,
  coaching: coachingSchema,
  communication: communicationSchema,
  availability: z.array(availabilitySlotSchema).min(1).max(ALL_SLOTS.length),
  clubIds: z.array(idSchema).min(1).max(MAX_CLUB_COUNT),
};

export const profileInputSchema = z
  .object({
    ...playingAttributes,
    displayName: createLineSchema(2, 30).regex(/\p{L}/u, 'expected at least one letter'),
    maxDistanceKm: maxDistanceKmSchema.default(DEFAULT_MAX_DISTANCE_KM),
    timeZone: timeZoneSchema,
    homeLat: latitudeSchema.optional(),
    homeLon: longitudeSchema.optional(),
    gender: genderSchema.nullable().optional(),
    isWomenOnly: z.boolean().optional(),
  })
  .refine(({ homeLat, homeLon }) => (homeLat === undefined) === (homeLon === undefined), {
    path: ['homeLon'],
    error: 'expected both homeLat and homeLon, or neither',
  })
  .meta({
    id: 'ProfileInput',
    description: 'level is read on creation only. An omitted position, gender or isWomenOnly keeps its stored value.',
  });

export const pauseSchema = z
  .object({ until: z.iso.date().nullable().describe('The local date when matching resumes, or null for no end') })
  .meta({ id: 'Pause' });

const profileSchema = z
  .object({
    ...playingAttributes,
    levelRating: z.int(),
    clubs: z.array(clubSchema),
    maxDistanceKm: z.int(),
    countryCode: z.string(),
    homeLat: z.number().nullable(),
    homeLon: z.number().nullable(),
    gender: genderSchema.nullable(),
    isWomenOnly: z.boolean(),
    pause: pauseSchema.nullable(),
  })
  .meta({ id: 'Profile' });

export const meSchema = z
  .object({
    id: idSchema,
    email: z.string().nullable(),
    displayName: z.string().nullable(),
    plan: z.enum(['free', 'premium']),
    premiumSource: z.enum(['none', 'store', 'club']),
    role: z.enum(['player', 'clubAdmin']),
    adminClubId: idSchema.nullable(),
    timeZone: z.string(),
    language: languageSchema,
    notificationsEnabled: z.boolean(),
    profile: profileSchema.nullable().describe('Null before onboarding'),
  })
  .meta({ id: 'Me' });

export const settingsSchema = z
  .object({ timeZone: timeZoneSchema, language: languageSchema, notificationsEnabled: z.boolean() })
  .partial()
  .meta({ id: 'Settings' });

export const homePositionSchema = z.object({ homeLat: latitudeSchema, homeLon: longitudeSchema });

export type Me = z.infer<typeof meSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type ProfileInput = z.infer<typeof profileInputSchema>;
export type Pause = z.infer<typeof pauseSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type HomePosition = z.infer<typeof homePositionSchema>;
