import { z } from 'zod';

/** One trimmed line with single spaces. Lengths count code points, as the server's do. */
export function createLineSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .normalize()
    .trim()
    .refine((text) => {
      const codePointCount = Array.from(text).length;
      return codePointCount >= minLength && codePointCount <= maxLength;
    });
}
