import type { z } from 'zod';
import { ApiError } from './errors.ts';

const MAX_REPORTED_FIELD_COUNT = 10;

/** Validates client input, or throws `invalid_request` with the invalid fields. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields = result.error.issues
    .slice(0, MAX_REPORTED_FIELD_COUNT)
    .map((issue) => ({ path: issue.path.join('.'), message: issue.message }));
  const summary = fields.map(({ path, message }) => `${path || 'body'}: ${message}`).join('; ');
  throw new ApiError('invalid_request', summary, fields);
}
