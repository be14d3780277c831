import { screen } from '@testing-library/react-native';

import CourtsScreen from '@/app/(main)/portal/courts';

import { getRequests, mockApi, renderScreen } from '../support';
import { ADMIN, fillField, pressControl } from './support';

describe('the courts editor', () => {
  beforeEach(() => {
    const courts = ['1', '2'].map((label) => ({ id: `court-${label}`, label, type: 'outdoor' }));
    mockApi('GET /portal/courts', { courts });
    mockApi('PUT /portal/courts', { courts });
  });

  const renderEditor = () => renderScreen(<CourtsScreen />, { route: 'portal/courts', me: ADMIN });

  it('sends a kept court with its id, and a new court with an unused number', async () => {
    renderEditor();
    await pressControl('Remove court 1');
    await pressControl('Indoor', 'radio');
    await pressControl('Add a court');

    await pressControl('Save courts');

    await screen.findByText('Courts saved');
    expect(getRequests('PUT /portal/courts')[0]?.body).toEqual({
      courts: [
        { id: 'court-2', label: '2', type: 'indoor' },
        { label: '3', type: 'indoor' },
      ],
    });
  });

  it.each([
    ['1', 'Another court already has this name.'],
    [' ', 'Enter a number or a name.'],
  ])('refuses the label "%s"', async (label, expectedMessage) => {
    renderEditor();
    await fillField('Number or name of court 2', label);

    await pressControl('Save courts');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
