import { fireEvent, screen } from '@testing-library/react-native';

import { usePendingResults } from '@/api/results';
import { ResultPromptHero } from '@/components/results/ResultPromptHero';

import { getCurrentUrl, mockApi, renderScreen } from '../support';
import { buildMatch, WON_RESULT } from './fixtures';

function Prompts() {
  return usePendingResults().data?.map((pendingResult) => (
    <ResultPromptHero key={pendingResult.match.inviteId} pendingResult={pendingResult} />
  ));
}

it('prompts for ended matches and entered results, not for upcoming matches', async () => {
  const slotEnd = '2099-03-04T20:00:00.000Z';
  mockApi('GET /results/pending', {
    matches: [
      buildMatch(),
      buildMatch({ inviteId: 'entered', slotEnd, result: WON_RESULT }),
      buildMatch({ inviteId: 'upcoming', slotEnd, state: 'too_early' }),
    ],
  });

  renderScreen(<Prompts />);

  expect((await screen.findAllByRole('button')).map(({ props }) => props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^Enter the result\. With Diego/),
    expect.stringMatching(/^Rate your partner\. With Diego/),
  ]);
});

it('opens the result form', async () => {
  mockApi('GET /results/pending', { matches: [buildMatch()] });
  renderScreen(<Prompts />);

  fireEvent.press(await screen.findByRole('button'));

  expect(getCurrentUrl()).toBe('/result/invite-1');
});
