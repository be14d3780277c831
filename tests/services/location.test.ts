import * as Location from 'expo-location';

import { location } from '@/services/location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const requestPermission = Location.requestForegroundPermissionsAsync as jest.Mock;
const getCurrentPosition = Location.getCurrentPositionAsync as jest.Mock;

beforeEach(() => requestPermission.mockResolvedValue({ granted: true }));
afterEach(() => jest.useRealTimers());

it('rounds the position to 3 decimals', async () => {
  getCurrentPosition.mockResolvedValue({ coords: { latitude: 40.416775, longitude: -3.70379 } });

  expect(await location.requestPosition()).toEqual({ status: 'granted', coordinates: { lat: 40.417, lon: -3.704 } });
});

it('reports a refused permission', async () => {
  requestPermission.mockResolvedValue({ granted: false });

  expect(await location.requestPosition()).toEqual({ status: 'denied' });
});

it('reports the position as unavailable when location services are off', async () => {
  getCurrentPosition.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.requestPosition()).toEqual({ status: 'unavailable' });
});

it('reports the position as unavailable after 15 seconds without a fix', async () => {
  jest.useFakeTimers();
  getCurrentPosition.mockReturnValue(new Promise(() => undefined));
  const outcome = location.requestPosition();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toEqual({ status: 'unavailable' });
});
