import { z } from 'zod';

import { clubFormSchema } from './clubForm';
import { createLineSchema } from './textSchema';

export const REQUEST_MESSAGE_MAX_LENGTH = 1000;
export const MEMBERSHIP_CODE_MAX_LENGTH = 40;
export const COURT_LABEL_MAX_LENGTH = 20;
export const MAX_COURT_COUNT = 99;
export const COURT_TYPES = ['indoor', 'outdoor'] as const;

export const clubRequestFormSchema = z.object({
  clubName: clubFormSchema.shape.name,
  city: clubFormSchema.shape.city,
  message: z.string().trim().max(REQUEST_MESSAGE_MAX_LENGTH),
});

export const membershipCodeFormSchema = z.object({ code: createLineSchema(1, MEMBERSHIP_CODE_MAX_LENGTH) });

const courtSchema = z.object({
  id: z.string().optional(),
  label: createLineSchema(1, COURT_LABEL_MAX_LENGTH),
  type: z.enum(COURT_TYPES).nullable(),
});

export const courtsFormSchema = z.object({
  courts: z.array(courtSchema).superRefine((courts, context) => {
    const labels = courts.map(({ label }) => label.toLowerCase());
    labels.forEach((label, index) => {
      if (labels.indexOf(label) < index) context.addIssue({ code: 'custom', path: [index, 'label'] });
    });
  }),
});

export type ClubRequestForm = z.infer<typeof clubRequestFormSchema>;
export type MembershipCodeForm = z.infer<typeof membershipCodeFormSchema>;
export type CourtsForm = z.infer<typeof courtsFormSchema>;

/** A court like the last one, labelled with the first unused number after the court count. */
export function createNextCourt(courts: CourtsForm['courts']): CourtsForm['courts'][number] {
  const labels = new Set(courts.map(({ label }) => label.trim()));
  let courtNumber = courts.length + 1;
  while (labels.has(String(courtNumber))) courtNumber += 1;
  return { label: String(courtNumber), type: courts[courts.length - 1]?.type ?? null };
}
