import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import type { Decoder } from './qr-decoder';
import { lock } from './tabs.service';

/** Families never scan, so the service worker leaves this file out and staff's browsers keep it. */
async function readOrFetch(): Promise<Response> {
  const cache = await caches.open('scanner');
  const stored = await cache.match(wasmUrl);
  if (stored) return stored;
  const reply = await fetch(wasmUrl, { priority: 'low' });
  if (reply.headers.get('content-type') !== 'application/wasm')
    throw new Error(`The QR decoder's address answered ${reply.status} with something else`);
  const outdated = (await cache.keys()).filter(({ url }) => url !== reply.url);
  await cache.put(wasmUrl, reply.clone());
  await Promise.all(outdated.map((request) => cache.delete(request)));
  return reply;
}

function storedWasm(): Promise<Response> {
  return lock('scanner', readOrFetch);
}

/** Fetches what scanning will need when there is no network. Plain HTTP is given no camera. */
export async function storeScanner(): Promise<void> {
  if (window.isSecureContext) await storedWasm();
}

export async function loadDecoder(): Promise<Decoder> {
  const [{ startDecoder }, wasm] = await Promise.all([import('./qr-decoder'), storedWasm()]);
  return startDecoder(await wasm.arrayBuffer());
}
