import { ApiError } from '@makerspace/sync/api-error';
import { requestTo } from '@makerspace/sync/client';
import { createTransport } from '@makerspace/sync/transport';

import { CAN_CHOOSE_SERVER, serverUrl, useServerStore } from '@/services/server-url.service';

import { device } from './device.service';
import { storage } from './storage.service';

const KEY = 'server-url';

export async function loadServerUrl(): Promise<void> {
  const [url] = CAN_CHOOSE_SERVER ? await storage.read([KEY]) : [];
  if (url) useServerStore.setState({ url });
}

/** Keeps an address only if a server answers there, and otherwise rejects with `no_server`. */
export async function chooseServer(typed: string): Promise<void> {
  const address = typed.trim().replace(/\/+$/, '');
  const url = /^https?:\/\//i.test(address) ? address : `https://${address}`;
  const reply = await createTransport(() => url)(requestTo('GET /health')).catch(() => null);
  if (reply?.status !== 204) throw new ApiError('no_server');
  // One server's tokens must never be sent to another.
  if (url !== serverUrl()) {
    await device.signOut();
    for (const kept of await device.account.replacedCredentials())
      await device.account.forgetToken(kept);
  }
  await storage.write([[KEY, url]]);
  useServerStore.setState({ url });
}
