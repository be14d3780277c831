import { z } from 'zod';
import { idSchema, instantSchema } from '../http/schemas.ts';
import { meSchema } from '../profiles/schemas.ts';

function createListSchema<Shape extends z.ZodRawShape>(shape: Shape): z.ZodArray<z.ZodObject<Shape>> {
  return z.array(z.object(shape));
}

const createdAt = instantSchema;
const ratingFields = { inviteId: idSchema, stars: z.int(), tags: z.array(z.string()), createdAt };

export const dataExportSchema = z
  .object({
    exportedAt: instantSchema,
    account: meSchema,
    activity: z.object({
      createdAt,
      lastActiveAt: instantSchema,
      appleSubject: z.string().nullable(),
      pushToken: z.string().nullable(),
    }),
    invites: createListSchema({
      id: idSchema,
      fromId: idSchema,
      toId: idSchema,
      clubName: z.string(),
      slotStart: instantSchema,
      status: z.string(),
      createdAt,
    }),
    sentMessages: createListSchema({ inviteId: idSchema, text: z.string(), createdAt }),
    results: createListSchema({
      inviteId: idSchema,
      sets: createListSchema({ us: z.int(), them: z.int() }),
      outcome: z.string(),
      createdAt,
    }),
    givenRatings: createListSchema(ratingFields),
    receivedRatings: createListSchema(ratingFields),
    levelAdjustments: createListSchema({
      inviteId: idSchema.nullable(),
      sidePlayed: z.string().nullable(),
      levelRatingAfter: z.int(),
      createdAt,
    }),
    blocks: createListSchema({ playerId: idSchema, createdAt }),
    dismissals: createListSchema({ playerId: idSchema, createdAt }),
    reports: createListSchema({ playerId: idSchema, reason: z.string(), note: z.string().nullable(), createdAt }),
    subscriptions: createListSchema({ productId: z.string(), expiresAt: instantSchema }),
    memberships: createListSchema({ clubName: z.string(), premiumGranted: z.boolean(), joinedAt: instantSchema }),
    eventSignups: createListSchema({ clubName: z.string(), title: z.string(), start: instantSchema, createdAt }),
    clubRequests: createListSchema({
      clubName: z.string(),
      city: z.string(),
      message: z.string(),
      status: z.string(),
      createdAt,
    }),
  })
  .meta({ id: 'DataExport' });

export type DataExport = z.infer<typeof dataExportSchema>;
