import { resolveEventEnd } from '@/lib/eventForm';

describe('resolveEventEnd in Europe/Madrid', () => {
  it.each([
    ['later on the same day', '2027-01-15T18:00Z', '2027-01-15T20:30Z', '2027-01-15T20:30:00.000Z'],
    ['after midnight', '2027-01-15T21:00Z', '2027-01-15T00:00Z', '2027-01-16T00:00:00.000Z'],
    ['picked on the following date', '2027-01-15T18:00Z', '2027-01-16T21:00Z', '2027-01-15T21:00:00.000Z'],
    ['after the clocks go forward', '2027-03-27T21:00Z', '2027-03-27T03:00Z', '2027-03-28T02:00:00.000Z'],
  ])('resolves a time %s', (_case, start, pickedTime, expectedEnd) => {
    expect(resolveEventEnd(new Date(start), new Date(pickedTime), 'Europe/Madrid').toISOString()).toBe(expectedEnd);
  });
});
