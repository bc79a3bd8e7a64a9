import { once } from 'node:events';

import type { BrowserContext } from 'playwright-core';
import { onTestFinished } from 'vitest';

import { openDroppingLink } from '../../apps/server/test/support/dropping-link';

/** A way to the server that can be cut, for the service worker as well as for the page. */
export async function openLink(server: { url: string }) {
  const link = await openDroppingLink(server.url);
  onTestFinished(link.close);
  return {
    url: link.url,
    setUp(isUp: boolean) {
      link.cutEveryBytes = isUp ? Infinity : 0;
      link.cut();
    },
  };
}

/** Does what the browser does when the network returns. */
export async function fireSync(context: BrowserContext, origin: string) {
  const devtools = await context.newCDPSession(context.pages()[0]);
  const known = once(devtools, 'ServiceWorker.workerRegistrationUpdated');
  await devtools.send('ServiceWorker.enable');
  const [{ registrationId }] = (await known)[0].registrations;
  await devtools.send('ServiceWorker.stopAllWorkers');
  const event = { origin, registrationId, tag: 'outbox', lastChance: false };
  await devtools.send('ServiceWorker.dispatchSyncEvent', event);
}
