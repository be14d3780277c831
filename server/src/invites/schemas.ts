import { z } from 'zod';
import { chatPreviewSchema } from '../chat/schemas.ts';
import { clubSummarySchema, courtSchema } from '../clubs/schemas.ts';
import { createCursorSchema } from '../http/paging.ts';
import { idSchema, instantInputSchema, instantSchema } from '../http/schemas.ts';
import { compatibilitySchema, partnerSchema } from '../matching/compatibilitySchemas.ts';
import { DAY_PARTS } from '../profiles/availability.ts';
import { INVITE_DIRECTIONS, INVITE_PHASES, INVITE_STATUSES } from './status.ts';

export const CLUB_PREFERENCES = ['both', 'viewer', 'partner'] as const;

export const freeSlotSchema = z
  .object({ slotStart: instantSchema, timeZone: z.string() })
  .meta({ id: 'FreeSlot', description: 'The likeliest start for a match, and the time zone of its club.' });

export const newInviteSchema = z
  .object({
    requestId: idSchema.describe('A replay with the same id returns the original invite'),
    toId: idSchema,
    clubId: idSchema,
    courtId: idSchema.nullish(),
    slotStart: instantInputSchema,
  })
  .meta({ id: 'NewInvite' });

export const inviteSchema = z
  .object({
    id: idSchema,
    fromId: idSchema,
    toId: idSchema,
    clubId: idSchema,
    courtId: idSchema.nullable(),
    chatId: idSchema.nullable(),
    direction: z.enum(INVITE_DIRECTIONS),
    status: z.enum(INVITE_STATUSES),
    phase: z.enum(INVITE_PHASES).describe('`awaiting_result` is an accepted match that started in the last 7 days'),
    slotStart: instantSchema,
    slotEnd: instantSchema,
    createdAt: instantSchema,
    expiresAt: instantSchema,
    partnerId: idSchema,
    partner: partnerSchema.nullable().describe('Null when the partner has deleted their account'),
    compatibility: compatibilitySchema.nullable().describe('Null unless the invite is pending and the partner visible'),
    club: z.object({ id: idSchema, name: z.string(), city: z.string(), timeZone: z.string() }),
    court: courtSchema.nullable(),
    chatPreview: chatPreviewSchema.nullable(),
  })
  .meta({ id: 'Invite' });

export const inviteListQuerySchema = z.object({
  direction: z.enum(INVITE_DIRECTIONS),
  cursor: createCursorSchema(z.tuple([z.string().regex(/^\d$/), z.string().regex(/^-?\d{1,12}$/), idSchema])),
});

export const invitePageSchema = z
  .object({ invites: z.array(inviteSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'InvitePage' });

const remainingInviteCountSchema = z.int().nullable().describe('Null for a premium user, who has no limit');

export const inviteSummarySchema = z
  .object({
    nextMatch: inviteSchema.nullable(),
    waitingInviteCount: z.int(),
    unreadMessageCount: z.int(),
    remainingInviteCount: remainingInviteCountSchema,
    dailyInviteLimit: z.int(),
  })
  .meta({ id: 'InviteSummary' });

const clubOptionSchema = z
  .object({
    ...clubSummarySchema.shape,
    preferredBy: z.enum(CLUB_PREFERENCES),
    distanceKm: z.int().describe('From the viewer'),
    courts: z.array(courtSchema),
  })
  .meta({ id: 'InviteClubOption' });

const dateOptionSchema = z
  .object({
    date: z.iso.date(),
    dayParts: z.array(z.enum(DAY_PARTS)),
    times: z.array(z.object({ slotStart: instantSchema, isTaken: z.boolean() })),
    suggestedStart: instantSchema.nullable().describe('Null when every time is taken'),
  })
  .meta({ id: 'InviteDateOption' });

const scheduleSchema = z
  .object({ timeZone: z.string(), dates: z.array(dateOptionSchema), likeliestStart: instantSchema.nullable() })
  .meta({ id: 'InviteSchedule' });

export const inviteOptionsSchema = z
  .object({
    clubs: z.array(clubOptionSchema).describe('The likeliest club first'),
    schedules: z.array(scheduleSchema).describe('One per time zone of `clubs`'),
    hasSharedSlots: z.boolean().describe('When false, the schedules follow the viewer’s own availability'),
  })
  .meta({ id: 'InviteOptions' });

export type NewInvite = z.infer<typeof newInviteSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type InviteListQuery = z.infer<typeof inviteListQuerySchema>;
export type InvitePage = z.infer<typeof invitePageSchema>;
export type InviteSummary = z.infer<typeof inviteSummarySchema>;
export type InviteOptions = z.infer<typeof inviteOptionsSchema>;
