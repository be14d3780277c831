import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { usePushNotifications } from '@/realtime/usePushNotifications';

import { emitPushMessage, fakePush } from '../../dev/fakes/push';
import { buildMe, getCurrentUrl, getRequests, mockApi, renderScreen } from '../support';

const MESSAGE = { title: 'Diego', body: 'Court 3', path: '/chat/invite-1' };

function PushListener() {
  usePushNotifications();
  return null;
}

async function renderListener(options: Parameters<typeof renderScreen>[1] = {}) {
  mockApi('PUT /me/push-token');
  renderScreen(<PushListener />, options);
  await act(async () => undefined);
}

afterEach(() => jest.restoreAllMocks());

it('stores the token on the server', async () => {
  await renderListener({ fakes: { pushToken: 'phone' } });

  await waitFor(() => expect(getRequests('PUT /me/push-token')[0]?.body).toEqual({ token: 'phone' }));
});

it.each([
  ['index', 0],
  ['invites', 1],
])('on the route %s asks for permission %i times', async (route, callCount) => {
  const requestPermission = jest.spyOn(fakePush, 'requestPermission');

  await renderListener({ route });

  await waitFor(() => expect(getRequests('PUT /me/push-token')).toHaveLength(1));
  expect(requestPermission).toHaveBeenCalledTimes(callCount);
});

it.each([
  ['permission is refused', { fakes: { push: 'denied' } }],
  ['push is unavailable', { fakes: { push: 'unavailable' } }],
  ['notifications are off', { me: buildMe({ notificationsEnabled: false }) }],
] as const)('stores no token when %s', async (_description, options) => {
  await renderListener({ route: 'invites', ...options });

  expect(getRequests('PUT /me/push-token')).toEqual([]);
});

it.each([
  ['/chat/invite-1', '/chat/invite-1'],
  ['https://example.com', '/'],
])('after a tap on a notification for %s is at %s', async (path, expectedUrl) => {
  await renderListener();

  act(() => emitPushMessage({ ...MESSAGE, path, wasTapped: true }));

  expect(getCurrentUrl()).toBe(expectedUrl);
});

it('shows a message that arrives in the foreground as a toast that opens its screen', async () => {
  await renderListener();
  act(() => emitPushMessage({ ...MESSAGE, wasTapped: false }));
  await screen.findByText('Diego: Court 3');

  fireEvent.press(screen.getByRole('button', { name: 'Open' }));

  expect(getCurrentUrl()).toBe('/chat/invite-1');
});

it('shows no toast for the chat that is open', async () => {
  await renderListener({ route: 'chat/[inviteId]', url: '/chat/invite-1' });

  act(() => emitPushMessage({ ...MESSAGE, wasTapped: false }));

  expect(screen.queryByText('Diego: Court 3')).toBeNull();
});
