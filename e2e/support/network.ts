import type { Page, Route } from '@playwright/test';

/** An exact API pathname such as `/suggestions`, or a pattern for it. */
export type ApiPath = string | RegExp;

async function interceptApi(page: Page, apiPath: ApiPath, handle: (route: Route) => unknown) {
  const matchesPath = ({ pathname }: URL) =>
    typeof apiPath === 'string' ? pathname === apiPath : apiPath.test(pathname);
  const handler = (route: Route) => (route.request().resourceType() === 'xhr' ? handle(route) : route.fallback());
  await page.route(matchesPath, handler);
  return () => page.unroute(matchesPath, handler);
}

/** Leaves requests to `apiPath` unanswered. Like the next two, it returns the function that undoes it. */
export function holdRequests(page: Page, apiPath: ApiPath) {
  return interceptApi(page, apiPath, () => undefined);
}

export function failRequests(page: Page, apiPath: ApiPath, { status = 500, code = 'internal_error' } = {}) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return interceptApi(page, apiPath, (route) => route.fulfill({ status, headers, json: { code, message: code } }));
}

/** Makes the API unreachable while the network stays up. */
export function blockApi(page: Page) {
  return interceptApi(page, /./, (route) => route.abort());
}

/** Switches the network off or on. The app can be reloaded while it is off, as a phone app can be restarted. */
export async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  await page.waitForFunction((isOnline) => navigator.onLine === isOnline, !isOffline);
  // NetInfo listens only to this event, which the emulation does not always fire.
  await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
}

/** Waits until the stored query cache contains `text`, so that it survives a reload. */
export async function waitForStoredCache(page: Page, text: string) {
  await page.waitForFunction((expected) => localStorage.getItem('dupla.cache')?.includes(expected), text);
}
