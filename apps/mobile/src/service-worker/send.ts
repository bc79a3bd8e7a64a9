import '@/lib/polyfills';

import { ApiError } from '@makerspace/sync/api-error';
import { sendEverything } from '@makerspace/sync/background';
import { createDevice } from '@makerspace/sync/create-device';
import type { Lock } from '@makerspace/sync/ports';
import { createTransport } from '@makerspace/sync/transport';

import { outboxFiles } from '@/services/outbox-files.service.web';
import { storage } from '@/services/storage.service.web';
import { announce, lock } from '@/services/tabs.service.web';

/** Longer than a request that hears nothing is given. */
const FROZEN_AFTER_MS = 20_000;

/**
 * A phone freezes a hidden page, perhaps in the middle of a request, and the page then never frees
 * its lock. Sending beside it is safe, since the server stores an item once.
 */
const lockUnlessFrozen: Lock = async (name, task) => {
  if (name !== 'sync') return lock(name, task);
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), FROZEN_AFTER_MS);
  try {
    return await navigator.locks.request(name, { signal: patience.signal }, () => {
      clearTimeout(timer);
      return task();
    });
  } catch (error) {
    if (!patience.signal.aborted) throw error;
    return task();
  }
};

const request = createTransport(() => location.origin);

/** Resolves with whether nothing is left to try again. */
export async function sendFromWorker(
  isPageOpen: boolean,
  isPageInView: () => Promise<boolean>,
): Promise<boolean> {
  const device = createDevice({
    storage,
    secrets: storage,
    files: outboxFiles,
    // A worker has only fetch, which can report an upload's progress only over HTTP/2.
    async transport({ onProgress, ...rest }) {
      // A page that comes into view takes over a long upload, which only it can show and stop.
      if (await isPageInView()) throw new ApiError('offline');
      return request(rest);
    },
    lock: lockUnlessFrozen,
    announce,
    deviceTime: () => Date.now(),
    randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  });
  // Starting queues the taps that were left unsaved, which an open page may still change.
  await (isPageOpen ? device.reload() : device.start());
  return sendEverything(device);
}
