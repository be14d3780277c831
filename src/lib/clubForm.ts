import { z } from 'zod';

import { createLineSchema } from './textSchema';

export const CLUB_NAME_MAX_LENGTH = 120;
export const CITY_MAX_LENGTH = 80;

export const clubFormSchema = z.object({
  name: createLineSchema(2, CLUB_NAME_MAX_LENGTH),
  city: createLineSchema(1, CITY_MAX_LENGTH),
  position: z.object({ lat: z.number(), lon: z.number() }),
});

export type ClubForm = z.infer<typeof clubFormSchema>;
