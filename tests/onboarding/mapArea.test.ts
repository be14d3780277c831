import { getTimeZoneArea } from '@/lib/mapArea';

it.each([
  ['Europe/Madrid', 40.4, -3.7],
  ['Europe/Stockholm', 59.3, 18.1],
  ['America/Argentina/Buenos_Aires', -34.6, -58.4],
  ['America/Mexico_City', 19.4, -99.1],
  ['Asia/Dubai', 25.2, 55.3],
  ['Africa/Johannesburg', -26.2, 28],
  ['Australia/Sydney', -33.9, 151.2],
  ['Pacific/Auckland', -36.8, 174.8],
])('contains the city of %s', (timeZone, lat, lon) => {
  const { center, spanDegrees } = getTimeZoneArea(timeZone);

  expect(Math.max(Math.abs(lat - center.lat), Math.abs(lon - center.lon))).toBeLessThan(spanDegrees / 2);
});
