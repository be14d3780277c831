import { z } from 'zod';

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('expected a sender address').includes('@', 'expected a sender address'),
  SESSION_SECRET: z.string('expected at least 32 characters').min(32, 'expected at least 32 characters'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  APPLE_CLIENT_ID: z.string().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Parses the environment, or exits with one line per missing or invalid variable. */
export function loadConfig<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;

  for (const issue of result.error.issues) {
    console.error(`Environment variable ${issue.path.join('.')} is missing or invalid: ${issue.message}`);
  }
  process.exit(1);
}
