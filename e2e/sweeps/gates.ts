import type { Page, Request } from 'playwright-core';
import { expect } from 'vitest';

import { actOf } from './routes';

export const PATIENCE = { timeout: Number(process.env.SWEEP_TIMEOUT ?? 30_000), interval: 20 };

/**
 * Holds a page's refreshes, and the replies to one route. It speaks to Chromium itself, because
 * Playwright's `route` turns the browser's cache off, and each form would compile the app anew.
 */
export async function openGates(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const read = new Set(['/api/cache/check', '/api/me']);
  const acts: string[] = [];
  const replies: { requestId: string; status: number; sent: Buffer }[] = [];
  const underWay = new Set<Request>();
  let refreshes: string[] | undefined;
  let heldPaths: RegExp;
  let heldRoute: string | undefined;

  // The page may have given the request up.
  const pass = (requestId: string, interceptResponse = false) =>
    devtools.send('Fetch.continueRequest', { requestId, interceptResponse }).catch(() => {});

  devtools.on('Fetch.requestPaused', ({ requestId, request, responseStatusCode: status }) => {
    if (status)
      return replies.push({
        requestId,
        status,
        sent: Buffer.from(request.postDataEntries?.[0].bytes ?? '', 'base64'),
      });
    const { pathname } = new URL(request.url);
    const act = actOf(request.method, pathname);
    if (act && heldRoute) acts.push(act);
    if (act) return pass(requestId, act === heldRoute);
    if (refreshes && read.has(pathname) && heldPaths.test(pathname))
      return refreshes.push(requestId);
    if (pathname !== '/api/health') read.add(pathname);
    return pass(requestId);
  });
  await devtools.send('Fetch.enable', { patterns: [{ urlPattern: '*/api/*' }] });

  const start = (request: Request) => request.resourceType() === 'xhr' && underWay.add(request);
  const end = (request: Request) => underWay.delete(request);
  page.on('request', start).on('requestfinished', end).on('requestfailed', end);

  return {
    /** The routes that were called since `holdReplies`, but for those that only read. */
    acts,
    holdReplies(route: string) {
      heldRoute = route;
      acts.length = 0;
    },
    /** What the page has not read before still loads. */
    holdRefreshes(paths = /./) {
      refreshes = [];
      heldPaths = paths;
    },

    /** Waits until the server has done the work, and answered. */
    async nextReply() {
      await expect.poll(() => replies.length, { ...PATIENCE, message: heldRoute }).toBeTruthy();
      const { requestId, ...reply } = replies.shift()!;
      return {
        ...reply,
        deliver: () => pass(requestId),
        lose: () =>
          devtools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' }),
      };
    },

    /** Lets the refreshes through, and waits until every request is answered and drawn. */
    async catchUp() {
      const held = refreshes ?? [];
      refreshes = undefined;
      await Promise.all(held.map((requestId) => pass(requestId)));
      do {
        await expect.poll(() => [...underWay].map((it) => it.url()), PATIENCE).toEqual([]);
        await page.evaluate(
          () => new Promise((done) => requestIdleCallback(() => done(null), { timeout: 200 })),
        );
      } while (underWay.size > 0);
    },

    async close() {
      page.off('request', start).off('requestfinished', end).off('requestfailed', end);
      await devtools.detach();
    },
  };
}
