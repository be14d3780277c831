import { z } from 'zod';
import { positionQuerySchema } from '../src/clubs/schemas.ts';
import { loadConfig } from '../src/config.ts';

const centerSchema = z
  .string()
  .transform((text): { lat: unknown; lon: unknown } => {
    const [lat, lon] = text.split(',');
    return { lat, lon };
  })
  .pipe(positionQuerySchema);

export const devConfig = loadConfig(
  z.object({
    PORT: z.coerce.number().int().default(4000),
    SMTP_PORT: z.coerce.number().int().default(2525),
    DEV_CITY_CENTER: centerSchema.prefault('40.42,-3.70'),
    DEV_SEED: z.enum(['on', 'off']).default('on'),
  }),
);
