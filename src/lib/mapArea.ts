import { moment } from './moment';

interface MapArea {
  center: { lat: number; lon: number };
  spanDegrees: number;
}

const MINUTES_PER_LONGITUDE_DEGREE = 4;
const WORLD_LATITUDES = { lat: 10, spanDegrees: 100 };
/** The inhabited latitudes of each area that starts an IANA time zone name. */
const LATITUDES_BY_AREA: Record<string, typeof WORLD_LATITUDES> = {
  Europe: { lat: 48, spanDegrees: 40 },
  Africa: { lat: 0, spanDegrees: 72 },
  Asia: { lat: 25, spanDegrees: 60 },
  Australia: { lat: -28, spanDegrees: 36 },
};

/** A continent-sized area that contains `timeZone`, centred on the meridian of its UTC offset. */
export function getTimeZoneArea(timeZone: string): MapArea {
  const [areaName = ''] = timeZone.split('/');
  const { lat, spanDegrees } = LATITUDES_BY_AREA[areaName] ?? WORLD_LATITUDES;
  const januaryOffset = moment.tz({ month: 0 }, timeZone).utcOffset();
  const julyOffset = moment.tz({ month: 6 }, timeZone).utcOffset();
  const lon = Math.min(Math.min(januaryOffset, julyOffset) / MINUTES_PER_LONGITUDE_DEGREE, 180);
  return { center: { lat, lon }, spanDegrees };
}
