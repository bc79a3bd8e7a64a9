import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import type { BrowserContext } from 'playwright-core';
import { onTestFinished } from 'vitest';

/** A way to the server that can be cut, for the service worker as well as for the page. */
export async function openLink(server: { url: string }) {
  const sockets = new Set<Socket>();
  let isUp = true;
  const proxy = createServer((client) => {
    if (!isUp) return client.destroy();
    const upstream = connect(Number(new URL(server.url).port), '127.0.0.1');
    for (const socket of [client, upstream])
      sockets.add(socket.on('error', () => client.destroy()));
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    setUp(next: boolean) {
      isUp = next;
      for (const socket of sockets) socket.destroy();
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
