import { fireEvent, screen } from '@testing-library/react-native';

import NotFoundScreen from '@/app/+not-found';

import { getCurrentUrl, renderScreen } from '../support';

it('leads from an unknown link back to the start', () => {
  renderScreen(<NotFoundScreen />, { route: 'unknown' });

  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(getCurrentUrl()).toBe('/');
});
