import { type Coordinates, KM_PER_LATITUDE_DEGREE } from '../src/coordinates.ts';

export interface Random {
  /** In [0, 1). */
  nextFraction(): number;
  /** In [min, max]. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Uniform over the disc around `center`. */
  pickPosition(center: Coordinates, radiusKm: number): Coordinates;
}

export function offsetPosition({ lat, lon }: Coordinates, northKm: number, eastKm: number): Coordinates {
  const kmPerLongitudeDegree = KM_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
  return { lat: lat + northKm / KM_PER_LATITUDE_DEGREE, lon: lon + eastKm / kmPerLongitudeDegree };
}

/** A Park-Miller generator, so that the same positive `seed` always gives the same data. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  function nextFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  return {
    nextFraction,
    nextInteger,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)] as Item,
    pickPosition(center: Coordinates, radiusKm: number): Coordinates {
      const distanceKm = radiusKm * Math.sqrt(nextFraction());
      const bearing = 2 * Math.PI * nextFraction();
      return offsetPosition(center, distanceKm * Math.cos(bearing), distanceKm * Math.sin(bearing));
    },
  };
}
