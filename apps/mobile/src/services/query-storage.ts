import { QUERY_CACHE } from '@makerspace/sync/caches';
import { createLocalLock } from '@makerspace/sync/local-lock';
import type { Storage } from '@makerspace/sync/ports';
import type { AsyncStorage } from '@tanstack/query-persist-client-core';

/** In characters. A cheap phone has little room, which the queue must be free to use. */
export const QUERY_BUDGET = 600_000;
export const LARGEST_QUERY = QUERY_BUDGET / 4;

/** Stores the signed-in user's queries within a budget, dropping the least lately written. */
export function createQueryStorage(
  storage: Storage,
  userId: () => string | undefined,
): AsyncStorage & { clear(): Promise<void> } {
  const lock = createLocalLock();
  const isOwn = (key: string): boolean => key.includes(userId() ?? '\0');
  let sizes: Map<string, number> | undefined;

  async function measure(): Promise<Map<string, number>> {
    const keys = await storage.keys(QUERY_CACHE);
    const values = await storage.read(keys);
    return new Map(keys.map((key, index) => [key, values[index]?.length ?? 0]));
  }

  async function put(key: string, value: string): Promise<void> {
    sizes ??= await measure();
    sizes.delete(key);
    if (value.length > LARGEST_QUERY || !isOwn(key)) return storage.remove([key]);
    let total = [...sizes.values()].reduce((sum, size) => sum + size, value.length);
    for (const [oldest, size] of sizes) {
      if (total <= QUERY_BUDGET) break;
      await storage.remove([oldest]);
      sizes.delete(oldest);
      total -= size;
    }
    await storage.write([[key, value]]);
    sizes.set(key, value.length);
    // The user may have signed out while it was being written.
    if (!isOwn(key)) await storage.remove([key]);
  }

  async function remove(keys: string[]): Promise<void> {
    await storage.remove(keys);
    for (const key of keys) sizes?.delete(key);
  }

  return {
    getItem: async (key) => (await storage.read([key]))[0],
    setItem: (key, value) => lock(QUERY_CACHE, () => put(key, value)),
    removeItem: (key) => lock(QUERY_CACHE, () => remove([key])),
    clear: () => lock(QUERY_CACHE, async () => remove(await storage.keys(QUERY_CACHE))),
  };
}
