import type { Push } from './types';

/** No push vendor is connected, so the app relies on the socket and on email. */
export const unavailablePush: Push = {
  isAvailable: false,
  requestPermission: () => Promise.resolve('denied'),
  getToken: () => Promise.resolve(null),
  onMessage: () => () => undefined,
};
