import moment from 'moment-timezone';
import { z } from 'zod';

const TIME_ZONE_NAMES = new Set(moment.tz.names());
// Control characters other than tab and line breaks, lone surrogates, and bidirectional overrides.
const FORBIDDEN_CHARACTER_PATTERN = /(?![\t\n\r])\p{Cc}|\p{Cs}|[\u202A-\u202E\u2066-\u2069]/u;

/** PostgreSQL returns ids in lower case, so input is lower-cased to keep `===` reliable. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** For responses: the handler returns a Date, and JSON carries it as an ISO 8601 string. */
export const instantSchema = z.date().meta({ override: { type: 'string', format: 'date-time' } });

/** For requests: an ISO 8601 string with an offset, parsed to a Date. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value))
  .refine((date) => date.getUTCFullYear() >= 2000 && date.getUTCFullYear() < 2100, 'expected a year in 2000-2099');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const timeZoneSchema = z.string().refine((name) => TIME_ZONE_NAMES.has(name), 'expected an IANA time zone');

function addTextChecks(schema: z.ZodString, minLength: number, maxLength: number): z.ZodString {
  return schema
    .normalize()
    .trim()
    .refine((text) => !FORBIDDEN_CHARACTER_PATTERN.test(text), 'contains a control character or a lone surrogate')
    .refine((text) => {
      const codePointCount = [...text].length;
      return codePointCount >= minLength && codePointCount <= maxLength;
    }, `expected ${minLength} to ${maxLength} characters`)
    .meta({ minLength, maxLength });
}

/** Trimmed text that may span lines. Lengths count code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return addTextChecks(z.string(), minLength, maxLength);
}

/** Trimmed text in which each run of white space becomes one space. Lengths count code points. */
export function createLineSchema(minLength: number, maxLength: number): z.ZodString {
  const singleLineSchema = z.string().overwrite((text) => text.replace(/\s+/gu, ' '));
  return addTextChecks(singleLineSchema, minLength, maxLength);
}
