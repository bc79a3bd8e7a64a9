import { EventEmitter, on } from 'node:events';

import type { Page, Route } from 'playwright-core';

/** Holds every request to `url`. The function returned waits for the next, for the test to answer. */
export async function holdRequests(page: Page, url: string): Promise<() => Promise<Route>> {
  const requests = new EventEmitter();
  const held = on(requests, 'route');
  await page.route(url, (route) => void requests.emit('route', route));
  return async () => (await held.next()).value[0];
}
