export { buildMe, TEST_CLUB } from './buildMe';
export { device } from './device';
export { apiError, getRequests, mockApi, networkError, pendingResponse, timeoutError } from './mockApi';
export { pressButton } from './pressButton';
export { getCurrentUrl, renderScreen, setOffline, signIn } from './renderScreen';
