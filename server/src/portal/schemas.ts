import { z } from 'zod';
import { cityNameSchema, clubNameSchema, clubSummarySchema, courtSchema } from '../clubs/schemas.ts';
import { createLineSchema, createTextSchema, idSchema, instantSchema } from '../http/schemas.ts';
import { levelSchema } from '../profiles/schemas.ts';

export const MAX_COURT_COUNT = 99;

export const clubRequestInputSchema = z
  .object({ clubName: clubNameSchema, city: cityNameSchema, message: createTextSchema(0, 1000) })
  .meta({ id: 'ClubRequestInput' });

export const clubRequestSchema = z
  .object({
    id: idSchema,
    clubName: z.string(),
    city: z.string(),
    message: z.string(),
    status: z.enum(['new', 'approved', 'rejected']),
    createdAt: instantSchema,
  })
  .meta({ id: 'ClubRequest' });

export const latestClubRequestSchema = z
  .object({ request: clubRequestSchema.nullable() })
  .meta({ id: 'LatestClubRequest' });

export const membershipCodeSchema = z
  .object({ code: z.string(), expiresAt: instantSchema })
  .meta({ id: 'MembershipCode' });

const membershipSchema = z
  .object({ club: clubSummarySchema, premiumGranted: z.boolean(), joinedAt: instantSchema })
  .meta({ id: 'Membership' });

export const membershipListSchema = z
  .object({ memberships: z.array(membershipSchema), activeCode: membershipCodeSchema.nullable() })
  .meta({ id: 'MembershipList' });

export const portalOverviewSchema = z
  .object({ club: clubSummarySchema, memberCount: z.int(), premiumMemberCount: z.int(), openEventCount: z.int() })
  .meta({ id: 'PortalOverview' });

/** All that a club's admin sees of a player. */
export const clubPlayerSchema = z.object({ id: idSchema, firstName: z.string(), level: levelSchema });

export const memberSchema = z
  .object({ ...clubPlayerSchema.shape, premiumGranted: z.boolean(), joinedAt: instantSchema })
  .meta({ id: 'ClubMember' });

export const memberQuerySchema = z.object({
  q: createLineSchema(0, 80).default(''),
  cursor: idSchema.optional().describe('nextCursor of the previous page'),
});

export const memberPageSchema = z
  .object({ members: z.array(memberSchema), nextCursor: idSchema.nullable() })
  .meta({ id: 'ClubMemberPage' });

export const newMemberSchema = z.object({
  code: createLineSchema(1, 40).describe('Case, spaces and dashes are ignored'),
});

export const grantSchema = z.object({ premiumGranted: z.boolean() });

export const courtListSchema = z.object({ courts: z.array(courtSchema) }).meta({ id: 'CourtList' });

const courtInputSchema = z.object({
  id: idSchema.optional().describe('Omitted for a new court'),
  label: createLineSchema(1, 20),
  type: courtSchema.shape.type,
});

export const courtListInputSchema = z
  .object({ courts: z.array(courtInputSchema).max(MAX_COURT_COUNT) })
  .meta({ id: 'CourtListInput' });

export type ClubRequest = z.infer<typeof clubRequestSchema>;
export type ClubRequestInput = z.infer<typeof clubRequestInputSchema>;
export type ClubPlayer = z.infer<typeof clubPlayerSchema>;
export type CourtInput = z.infer<typeof courtInputSchema>;
export type Member = z.infer<typeof memberSchema>;
export type MemberPage = z.infer<typeof memberPageSchema>;
export type MemberQuery = z.infer<typeof memberQuerySchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type MembershipCode = z.infer<typeof membershipCodeSchema>;
export type PortalOverview = z.infer<typeof portalOverviewSchema>;
