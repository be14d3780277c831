import { i18n } from '@/i18n';
import { createDateFormat, type DateFormatOptions } from '@/lib/dateFormat';

const MADRID = 'Europe/Madrid';
const EVENING_IN_MADRID = '2027-01-14T18:30:00Z';

function createFormat({ localeTag = 'en-GB', ...options }: Partial<DateFormatOptions> = {}) {
  const t = i18n.getFixedT(localeTag.slice(0, 2), 'common');
  return createDateFormat({ localeTag, uses24HourClock: null, deviceTimeZone: MADRID, t, ...options });
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-10T22:30:00Z')));
afterEach(() => jest.mocked(Date.now).mockRestore());

it.each([
  ['en-GB', null, '19:30'],
  ['en-US', null, '7:30 PM'],
  ['en-US', true, '19:30'],
  ['en-GB', false, '7:30 pm'],
])('formats a time in %s with uses24HourClock=%s as %s', (localeTag, uses24HourClock, expected) => {
  const text = createFormat({ localeTag, uses24HourClock }).formatTime(EVENING_IN_MADRID);

  expect(text.replace(/\s/g, ' ')).toBe(expected);
});

it.each(['en-GB', 'es-ES', 'fr-FR'])('pads a morning hour in %s', (localeTag) => {
  expect(createFormat({ localeTag }).formatTime('2027-01-14T08:12:00Z')).toBe('09:12');
});

it.each([
  ['en-GB', 'Thu 14 Jan'],
  ['es-ES', 'jue, 14 ene'],
  ['fr-FR', 'jeu. 14 janv.'],
])('formats a date in %s as %s', (localeTag, expected) => {
  expect(createFormat({ localeTag }).formatDate(EVENING_IN_MADRID)).toBe(expected);
});

it.each([
  ['Asia/Dubai', 'Thu 14 Jan · 19:30 (Madrid time)'],
  ['Europe/Paris', 'Thu 14 Jan · 19:30'],
])('shows a Madrid match on a phone in %s as %s', (deviceTimeZone, expected) => {
  expect(createFormat({ deviceTimeZone }).formatDateTime(EVENING_IN_MADRID, MADRID)).toBe(expected);
});

it.each([
  ['2027-01-09T12:00:00Z', 'Yesterday'],
  ['2027-01-10T22:59:00Z', 'Today'],
  ['2027-01-10T23:00:00Z', 'Tomorrow'],
  ['2027-01-12T12:00:00Z', 'Tue 12 Jan'],
])('names the local day of %s as %s', (instant, expected) => {
  expect(createFormat().formatRelativeDate(instant)).toBe(expected);
});

it('keeps a calendar date on its day west of UTC', () => {
  expect(createFormat({ deviceTimeZone: 'America/Mexico_City' }).formatDate('2027-01-14')).toBe('Thu 14 Jan');
});

it.each([
  [10_000, '1 min'],
  [3_599_000, '59 min'],
  [172_800_000, '48 h'],
  [262_800_000, '3 days'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(createFormat().formatDuration(durationMs)).toBe(expected);
});
