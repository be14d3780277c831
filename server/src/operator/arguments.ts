import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { idSchema } from '../http/schemas.ts';

export function createArgumentParser(schema: z.ZodType<string, string>): (value: string) => string {
  return (value) => {
    const result = schema.safeParse(value.trim());
    if (!result.success) throw new InvalidArgumentError(result.error.issues.map(({ message }) => message).join('; '));
    return result.data;
  };
}

export const parseId = createArgumentParser(idSchema);
