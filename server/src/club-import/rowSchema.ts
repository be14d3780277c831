import { iso1A2Code } from '@rapideditor/country-coder';
import { z } from 'zod';
import { getCountryCode } from '../clubs/geography.ts';
import { cityNameSchema, clubNameSchema } from '../clubs/schemas.ts';
import { createLineSchema } from '../http/schemas.ts';
import { MAX_COURT_COUNT } from '../portal/schemas.ts';

const sourceIdSchema = createLineSchema(1, 100).refine(
  (sourceId) => !/^\d+([.,]\d+)?E\+\d+$/i.test(sourceId),
  'a spreadsheet rounded this id: format the column as text and export it again',
);

const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => iso1A2Code(code) === code, 'expected an ISO 3166-1 alpha-2 code such as ES');

/** A coordinate is below 1,000, so its one comma or point is always the decimal separator. */
function createCoordinateSchema(maxDegrees: number): z.ZodType<number, string> {
  const message = `expected decimal degrees from -${maxDegrees} to ${maxDegrees}`;
  return z
    .string()
    .trim()
    .overwrite((text) => text.replace('\u2212', '-').replace(',', '.'))
    .regex(/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i, message)
    .transform(Number)
    .refine((degrees) => Math.abs(degrees) <= maxDegrees, message);
}

const COURT_COUNT_MESSAGE = `expected a whole number up to ${MAX_COURT_COUNT}, or an empty cell when unknown`;
const courtCountSchema = z
  .string()
  .trim()
  .regex(/^(\d+([.,]00?)?)?$/, COURT_COUNT_MESSAGE)
  .transform((text) => (text === '' ? null : parseInt(text, 10)))
  .refine((count) => count === null || count <= MAX_COURT_COUNT, COURT_COUNT_MESSAGE);

const cellsSchema = z.object({
  source_id: sourceIdSchema,
  name: clubNameSchema,
  city: cityNameSchema,
  country_code: countryCodeSchema,
  lat: createCoordinateSchema(90),
  lon: createCoordinateSchema(180),
  court_count: courtCountSchema,
  indoor_court_count: courtCountSchema,
});

export type ClubRow = z.infer<typeof cellsSchema>;
export type Column = keyof ClubRow;

export const COLUMNS = cellsSchema.keyof().options;
export const OPTIONAL_COLUMNS: Column[] = ['indoor_court_count'];

// Country borders are approximate, so a position outside its country is refused only when swapping explains it.
function hasSwappedCoordinates({ lat, lon, country_code }: ClubRow): boolean {
  return getCountryCode({ lat, lon }) !== country_code && getCountryCode({ lat: lon, lon: lat }) === country_code;
}

function hasValidCells({ issues }: { issues: unknown[] }): boolean {
  return issues.length === 0;
}

export const clubRowSchema = cellsSchema
  .refine((row) => (row.indoor_court_count ?? 0) <= (row.court_count ?? Infinity), {
    path: ['indoor_court_count'],
    error: 'expected at most court_count',
    when: hasValidCells,
  })
  .refine((row) => !hasSwappedCoordinates(row), {
    path: ['lat'],
    error: 'lat and lon are swapped: only the swapped position is in country_code',
    when: hasValidCells,
  });
