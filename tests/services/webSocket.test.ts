import { openWebSocket } from '@/services/webSocket';

it('sends the token as a bearer header and keeps it out of the URL', () => {
  const WebSocket = jest.fn();
  Object.assign(globalThis, { WebSocket });

  openWebSocket('https://api.example.com', {
    token: 'abc',
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  });

  expect(WebSocket).toHaveBeenCalledWith('wss://api.example.com/socket', undefined, {
    headers: { Authorization: 'Bearer abc' },
  });
});
