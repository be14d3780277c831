import { z } from 'zod';
import { createCursorSchema } from '../http/paging.ts';
import { createTextSchema, idSchema, instantInputSchema, instantSchema } from '../http/schemas.ts';

const REPORT_REASONS = ['harassment', 'no_show', 'fake_profile', 'spam', 'other'] as const;
const MAX_NOTE_LENGTH = 1000;

export const newReportSchema = z
  .object({
    reportedId: idSchema,
    reason: z.enum(REPORT_REASONS),
    note: createTextSchema(0, MAX_NOTE_LENGTH).optional(),
  })
  .meta({ id: 'NewReport' });

export const blockListQuerySchema = z.object({
  cursor: createCursorSchema(z.tuple([instantInputSchema, idSchema])),
});

const blockedPlayerSchema = z
  .object({
    id: idSchema,
    firstName: z.string(),
    blockedAt: instantSchema,
  })
  .meta({ id: 'BlockedPlayer' });

export const blockedPlayerPageSchema = z
  .object({ players: z.array(blockedPlayerSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'BlockedPlayerPage' });

export type NewReport = z.infer<typeof newReportSchema>;
export type BlockListQuery = z.infer<typeof blockListQuerySchema>;
export type BlockedPlayerPage = z.infer<typeof blockedPlayerPageSchema>;
