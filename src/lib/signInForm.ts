import { z } from 'zod';

export const EMAIL_MAX_LENGTH = 254;
export const CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().max(EMAIL_MAX_LENGTH).regex(z.regexes.html5Email).regex(/@.+\./),
});

export type EmailForm = z.infer<typeof emailFormSchema>;

/** The digits of typed or pasted `text`, such as "012 345" or "Your code: 012345", up to the code's length. */
export function extractCodeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}
