import { z } from 'zod';
import { LANGUAGES } from '../profiles/attributes.ts';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .regex(z.regexes.html5Email, 'expected an email address')
  .regex(/@.+\./, 'expected a domain with a dot');

export const codeRequestSchema = z.object({ email: emailSchema, language: z.enum(LANGUAGES).default('en') });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'expected 6 digits'),
});

export const appleSignInSchema = z.object({
  identityToken: z.string().min(1).max(8192),
  nonce: z.string().min(16).max(256).describe('The value whose SHA-256 hex digest the app gave to Apple'),
});

export const sessionTokenSchema = z.object({ token: z.string() }).meta({ id: 'SessionToken' });
