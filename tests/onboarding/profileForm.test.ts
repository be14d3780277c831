import { profileFormSchema } from '@/lib/profileForm';

const nameSchema = profileFormSchema.shape.displayName;

it.each([
  ['  Ana   Ruiz ', 'Ana Ruiz'],
  ['李明', '李明'],
  ['نور', 'نور'],
  ['𠮷'.repeat(30), '𠮷'.repeat(30)],
  ['e\u0301'.repeat(30), 'é'.repeat(30)],
])('accepts the name "%s"', (name, expected) => {
  expect(nameSchema.parse(name)).toBe(expected);
});

it.each(['', ' A ', '𠮷', 'a'.repeat(31), '🎾🎾', '12'])('refuses the name "%s"', (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});
