import { z } from 'zod';
import { clubSummarySchema } from '../clubs/schemas.ts';
import { HOUR_MS } from '../durations.ts';
import { createLineSchema, idSchema, instantInputSchema, instantSchema } from '../http/schemas.ts';
import { clubPlayerSchema } from '../portal/schemas.ts';
import { LEVELS } from '../profiles/attributes.ts';
import { levelSchema } from '../profiles/schemas.ts';

const MAX_CAPACITY = 256;
const MAX_DURATION_HOURS = 24;

export const eventInputSchema = z
  .object({
    title: createLineSchema(2, 60),
    start: instantInputSchema,
    end: instantInputSchema,
    minLevel: levelSchema,
    maxLevel: levelSchema,
    capacity: z.int().min(1).max(MAX_CAPACITY),
  })
  .refine(({ start, end }) => end > start && Number(end) - Number(start) <= MAX_DURATION_HOURS * HOUR_MS, {
    path: ['end'],
    when: ({ issues }) => issues.length === 0,
    error: `expected a time after start, by at most ${MAX_DURATION_HOURS} hours`,
  })
  .refine(({ minLevel, maxLevel }) => LEVELS.indexOf(minLevel) <= LEVELS.indexOf(maxLevel), {
    path: ['maxLevel'],
    error: 'expected a level that is not below minLevel',
  })
  .meta({ id: 'ClubEventInput' });

export const newEventSchema = eventInputSchema
  .safeExtend({ requestId: idSchema.describe('A replay updates the event that the first request created') })
  .meta({ id: 'NewClubEvent' });

export const eventSchema = z
  .object({
    id: idSchema,
    club: clubSummarySchema.pick({ id: true, name: true, city: true, timeZone: true }),
    title: z.string(),
    start: instantSchema,
    end: instantSchema,
    minLevel: levelSchema,
    maxLevel: levelSchema,
    capacity: z.int(),
    signupCount: z.int(),
    status: z.enum(['open', 'full', 'cancelled']),
  })
  .meta({ id: 'ClubEvent' });

const signupRefusalSchema = z
  .enum(['event_cancelled', 'event_started', 'event_level_mismatch', 'event_full'])
  .meta({ id: 'SignupRefusal' });

export const playerEventSchema = z
  .object({
    ...eventSchema.shape,
    isSignedUp: z.boolean(),
    signupRefusal: signupRefusalSchema.nullable().describe('The error code that a new sign-up would get'),
  })
  .meta({ id: 'PlayerEvent' });

export const eventQuerySchema = z.object({ cursor: idSchema.optional().describe('nextCursor of the previous page') });
export const clubEventQuerySchema = eventQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});

export const eventPageSchema = z
  .object({ events: z.array(eventSchema), nextCursor: idSchema.nullable() })
  .meta({ id: 'ClubEventPage' });

export const playerEventPageSchema = z
  .object({ events: z.array(playerEventSchema), nextCursor: idSchema.nullable() })
  .meta({ id: 'PlayerEventPage' });

const signupSchema = z.object({ ...clubPlayerSchema.shape, createdAt: instantSchema }).meta({ id: 'EventSignup' });

export const eventDetailSchema = z
  .object({ event: eventSchema, signups: z.array(signupSchema).describe('Oldest first; at most capacity entries') })
  .meta({ id: 'ClubEventDetail' });

export type ClubEvent = z.infer<typeof eventSchema>;
export type ClubEventQuery = z.infer<typeof clubEventQuerySchema>;
export type EventInput = z.infer<typeof eventInputSchema>;
export type EventPage = z.infer<typeof eventPageSchema>;
export type NewEvent = z.infer<typeof newEventSchema>;
export type PlayerEvent = z.infer<typeof playerEventSchema>;
export type PlayerEventPage = z.infer<typeof playerEventPageSchema>;
export type Signup = z.infer<typeof signupSchema>;
export type SignupRefusal = z.infer<typeof signupRefusalSchema>;
