import { z } from 'zod';
import { ERROR_STATUSES } from './errors.ts';

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    fields: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'Error' });
