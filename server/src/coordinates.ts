export const EARTH_RADIUS_KM = 6371;
export const KM_PER_LATITUDE_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export interface Coordinates {
  lat: number;
  lon: number;
}
