import { fireEvent, screen } from '@testing-library/react-native';

import { NextMatchHero } from '@/components/invites/NextMatchHero';

import { getCurrentUrl, renderScreen } from '../support';
import { buildMatch } from './fixtures';

it('shows the time, partner, club and court', async () => {
  renderScreen(<NextMatchHero invite={buildMatch({ court: { id: 'court-3', label: '3', type: null } })} />);

  expect(await screen.findByText('19:30 with Marta')).toBeOnTheScreen();
  expect(screen.getByText('Club Norte · Court 3')).toBeOnTheScreen();
});

it('opens the chat', async () => {
  renderScreen(<NextMatchHero invite={buildMatch()} />);

  fireEvent.press(await screen.findByRole('button', { name: /^Next match, Marta/ }));

  expect(getCurrentUrl()).toBe('/chat/invite-1');
});
