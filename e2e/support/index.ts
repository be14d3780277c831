export { expect } from '@playwright/test';
export { test } from './fixtures';
export { blockApi, failRequests, holdRequests, setOffline, waitForStoredCache } from './network';
export type { Player, Town } from './players';
