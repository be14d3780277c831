import { z } from 'zod';
import { createLineSchema, idSchema, latitudeSchema, longitudeSchema } from '../http/schemas.ts';

export const COURT_TYPES = ['indoor', 'outdoor'] as const;

export const clubNameSchema = createLineSchema(2, 120);
export const cityNameSchema = createLineSchema(1, 80);

/** A club without its coordinates, for responses about other users. */
export const clubSummarySchema = z
  .object({ id: idSchema, name: z.string(), city: z.string(), timeZone: z.string(), courtCount: z.int() })
  .meta({ id: 'ClubSummary' });

export const clubSchema = z
  .object({
    ...clubSummarySchema.shape,
    lat: z.number(),
    lon: z.number(),
    countryCode: z.string(),
    isPartner: z.boolean(),
    isImported: z.boolean().describe('The club comes from OpenStreetMap data, which requires a credit'),
  })
  .meta({ id: 'Club' });

export const courtSchema = z
  .object({ id: idSchema, label: z.string(), type: z.enum(COURT_TYPES).nullable() })
  .meta({ id: 'Court' });

const clubSearchResultSchema = z
  .object({ ...clubSchema.shape, distanceKm: z.number().nullable() })
  .meta({ id: 'ClubSearchResult' });

export const clubListSchema = z.object({ clubs: z.array(clubSearchResultSchema) });

export const positionQuerySchema = z.object({
  lat: z.coerce.number().pipe(latitudeSchema),
  lon: z.coerce.number().pipe(longitudeSchema),
});

export const clubSearchQuerySchema = positionQuerySchema
  .partial()
  .extend({ q: createLineSchema(0, 120) })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lon'],
    error: 'expected both lat and lon, or neither',
  });

export const similarClubsQuerySchema = positionQuerySchema.extend({ name: clubNameSchema });

export const newClubSchema = z.object({
  name: clubNameSchema,
  city: cityNameSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
});

export type Club = z.infer<typeof clubSchema>;
export type ClubSummary = z.infer<typeof clubSummarySchema>;
export type ClubSearchResult = z.infer<typeof clubSearchResultSchema>;
export type Court = z.infer<typeof courtSchema>;
export type NewClub = z.infer<typeof newClubSchema>;
