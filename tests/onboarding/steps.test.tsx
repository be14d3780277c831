import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import OnboardingLayout from '@/app/(onboarding)/onboarding/_layout';
import AvailabilityStepScreen from '@/app/(onboarding)/onboarding/availability';
import ClubsStepScreen from '@/app/(onboarding)/onboarding/clubs';
import LevelStepScreen from '@/app/(onboarding)/onboarding/index';
import StyleStepScreen from '@/app/(onboarding)/onboarding/style';
import { AppProviders } from '@/components/app/AppProviders';
import { getSessionToken } from '@/store/session';
import { useSuggestedNameStore } from '@/store/suggestedName';

import { useFakeSettings } from '../../dev/fakes/settings';
import { buildMe, getRequests, mockApi, networkError, signIn, TEST_CLUB, timeoutError } from '../support';
import { createTestServices } from '../support/services';

const ROUTES = {
  'onboarding/_layout': OnboardingLayout,
  'onboarding/index': LevelStepScreen,
  'onboarding/style': StyleStepScreen,
  'onboarding/availability': AvailabilityStepScreen,
  'onboarding/clubs': ClubsStepScreen,
};

const press = (role: string, name: string | RegExp) => fireEvent.press(screen.getByRole(role, { name }));

function renderOnboarding(suggestedName = '') {
  signIn(buildMe({ displayName: null, profile: null }));
  useSuggestedNameStore.setState({ suggestedName });
  useFakeSettings.setState({ position: { lat: 40.417, lon: -3.704 } });
  mockApi('GET /clubs/nearby', { clubs: [{ ...TEST_CLUB, distanceKm: 3.8 }] });
  render(
    <AppProviders services={createTestServices()}>
      <ExpoRoot context={getMockContext(ROUTES)} location="/onboarding" />
    </AppProviders>,
  );
}

const STEP_ANSWERS = [
  () => {
    fireEvent.changeText(screen.getByLabelText('Your name'), ' Ana  Ruiz ');
    press('radio', /Level C/);
  },
  () => {
    press('radio', /Net player/);
    press('radio', 'Left');
  },
  () => {
    press('checkbox', 'Monday morning');
    press('checkbox', 'Sunday evening');
  },
];

async function completeSteps(stepCount: number) {
  for (const [index, answerStep] of STEP_ANSWERS.slice(0, stepCount).entries()) {
    answerStep();
    press('button', 'Continue');
    await screen.findByText(`${index + 2} of 4`);
  }
}

async function finishOnboarding() {
  await completeSteps(3);
  press('button', 'Near me');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Club Norte/ }));
  press('button', 'Find partners');
  await waitFor(() => expect(getRequests('PUT /me/profile')).toHaveLength(1));
}

it.each([
  [0, 'Continue', 'Enter a name of 2 to 30 characters.'],
  [0, 'Continue', 'Choose the level closest to yours.'],
  [1, 'Continue', 'Choose the side you prefer.'],
  [2, 'Continue', 'Pick at least one time when you can play.'],
  [3, 'Find partners', 'Choose at least one club.'],
])('after %i steps, answers "%s" on an empty step with "%s"', async (stepCount, buttonName, expected) => {
  renderOnboarding();
  await completeSteps(stepCount);

  press('button', buttonName);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('starts with the name that Apple disclosed', () => {
  renderOnboarding('Ana');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ana');
});

it('keeps a step’s answers after going back and forward again', async () => {
  renderOnboarding();
  await completeSteps(2);
  press('checkbox', 'Friday evening');

  act(() => router.back());
  press('button', 'Continue');

  expect(await screen.findByRole('checkbox', { name: 'Friday evening' })).toBeChecked();
});

it('saves every answer with the position and the phone’s time zone', async () => {
  mockApi('PUT /me/profile', buildMe());
  renderOnboarding();
  press('radio', 'Woman');
  press('switch', 'Only match me with women');

  await finishOnboarding();

  expect(getRequests('PUT /me/profile')[0]?.body).toEqual({
    displayName: 'Ana Ruiz',
    level: 'C',
    gender: 'woman',
    isWomenOnly: true,
    style: 'net_player',
    side: 'left',
    coaching: 'none',
    communication: 'moderate',
    availability: [
      { day: 0, slot: 'am' },
      { day: 6, slot: 'eve' },
    ],
    clubIds: ['club-1'],
    maxDistanceKm: 15,
    homeLat: 40.417,
    homeLon: -3.704,
    timeZone: 'Europe/Madrid',
  });
});

it('drops women-only when another gender is chosen', async () => {
  mockApi('PUT /me/profile', buildMe());
  renderOnboarding();
  press('radio', 'Woman');
  press('switch', 'Only match me with women');
  press('radio', 'Rather not say');

  await finishOnboarding();

  expect(getRequests('PUT /me/profile')[0]?.body).toMatchObject({ gender: null, isWomenOnly: false });
});

it('sends the same answers again on Retry after a timeout', async () => {
  mockApi('PUT /me/profile', timeoutError());
  renderOnboarding();
  await finishOnboarding();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(getRequests('PUT /me/profile')).toHaveLength(2));
  expect(getRequests('PUT /me/profile')[1]?.body).toMatchObject({ displayName: 'Ana Ruiz', clubIds: ['club-1'] });
});

it('signs out even when the server cannot be reached', async () => {
  mockApi('DELETE /auth/session', networkError());
  renderOnboarding();
  press('button', 'Sign out');

  fireEvent.press(screen.getByText('Sign out'));

  await waitFor(() => expect(getSessionToken()).toBeNull());
});
