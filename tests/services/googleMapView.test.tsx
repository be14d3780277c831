import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { GoogleMapView } from '@/services/GoogleMapView';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

function renderMap() {
  const listeners = { onTilesFailed: jest.fn(), onCenterChange: jest.fn() };
  render(<GoogleMapView accessibilityLabel="Map" center={{ lat: 40, lon: -3 }} markers={[]} {...listeners} />);
  return listeners;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports a failure when no tiles load within 15 seconds', () => {
  const { onTilesFailed } = renderMap();

  act(() => jest.advanceTimersByTime(15_000));

  expect(onTilesFailed).toHaveBeenCalledTimes(1);
});

it('reports no failure once tiles have loaded', () => {
  const { onTilesFailed } = renderMap();
  fireEvent(screen.getByLabelText('Map'), 'mapLoaded');

  act(() => jest.advanceTimersByTime(15_000));

  expect(onTilesFailed).not.toHaveBeenCalled();
});

it.each([
  [true, [[{ lat: 41, lon: 2 }]]],
  [false, []],
])('reports a move with isGesture=%s as %j', (isGesture, expectedCalls) => {
  const { onCenterChange } = renderMap();

  fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', { latitude: 41, longitude: 2 }, { isGesture });

  expect(onCenterChange.mock.calls).toEqual(expectedCalls);
});
