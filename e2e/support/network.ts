import { expect, type Page, type Request, type Route } from '@playwright/test';

import { API_URL } from './environment';

/** Pass it to the assertion that waits for the app's 15-second request timeout. */
export const AFTER_REQUEST_TIMEOUT = { timeout: 20_000 };

type RequestPattern = string | RegExp;

/**
 * Intercepts the API requests that match `pattern`, which is compared with "GET /stock".
 * Returns a function that ends the interception.
 */
async function interceptRequests(
  page: Page,
  pattern: RequestPattern,
  handleRoute: (route: Route) => Promise<void>,
) {
  const handler = (route: Route) => {
    const request = `${route.request().method()} ${new URL(route.request().url()).pathname}`;
    const isMatch = typeof pattern === 'string' ? request === pattern : pattern.test(request);
    return isMatch ? handleRoute(route) : route.fallback();
  };
  await page.route(`${API_URL}/**`, handler);
  return () => page.unroute(`${API_URL}/**`, handler);
}

/** Leaves requests unanswered: a loading state, and a timeout after 15 seconds. */
export const suspendRequests = (page: Page, pattern: RequestPattern) =>
  interceptRequests(page, pattern, async () => {});

/** Makes the server unreachable. */
export const abortRequests = (page: Page, pattern: RequestPattern) =>
  interceptRequests(page, pattern, (route) => route.abort('connectionrefused'));

/** Lets the server apply requests, and loses its responses. */
export const dropResponses = (page: Page, pattern: RequestPattern) =>
  interceptRequests(page, pattern, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });

/** Answers requests with an error response. */
export const failRequests = (
  page: Page,
  pattern: RequestPattern,
  { status = 500, code = 'internal', message = 'Something went wrong on our side.' } = {},
) =>
  interceptRequests(page, pattern, (route) => route.fulfill({ status, json: { code, message } }));

/**
 * Call it before the page opens. Returns a function that waits until no API request is in flight,
 * which Playwright's "networkidle" does not promise once the page has been idle before.
 */
export function trackRequests(page: Page) {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => {
    if (request.url().startsWith(API_URL)) pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  return () => expect.poll(() => pendingRequests.size).toBe(0);
}
