import { getInitial } from '@/lib/initial';

it.each([
  ['marta', 'M'],
  ['  élodie', 'É'],
  ['e\u0301lodie', 'É'],
  ['дмитрий', 'Д'],
  ['نور', 'ن'],
  ['𠮷田', '𠮷'],
  ['किरण', 'कि'],
  ['🎾 Leo', 'L'],
  ['ßen', 'S'],
  ['🎾', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
