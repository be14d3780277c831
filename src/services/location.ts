import * as Location from 'expo-location';

import type { LocationService, PositionOutcome } from './types';

const POSITION_TIMEOUT_MS = 15_000;

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}

/** getCurrentPositionAsync has no timeout of its own, and indoors it can wait indefinitely. */
function getCurrentPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

async function requestPosition(): Promise<PositionOutcome> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    const { coords } = await getCurrentPosition();
    return {
      status: 'granted',
      coordinates: { lat: roundCoordinate(coords.latitude), lon: roundCoordinate(coords.longitude) },
    };
  } catch {
    return { status: 'unavailable' };
  }
}

export const location: LocationService = {
  requestPosition,
};
