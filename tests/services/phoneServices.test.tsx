import { render } from '@testing-library/react-native';

import { createPhoneServices } from '@/services/phoneServices';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { isMapKeyMissing: { ios: true, android: true } } } }));

it('reports failed tiles at once in a build without a map key', () => {
  const { MapView } = createPhoneServices('http://api.test');
  const onTilesFailed = jest.fn();

  render(<MapView accessibilityLabel="Map" center={{ lat: 40, lon: -3 }} markers={[]} onTilesFailed={onTilesFailed} />);

  expect(onTilesFailed).toHaveBeenCalledTimes(1);
});
