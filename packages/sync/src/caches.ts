import { ApiError } from './api-error';
import type { Storage, StoredRecord } from './ports';
import { SENT_SHELF } from './shelf';

/** Whatever is under `cache/` can be fetched again. Each key there contains its user's id. */
const CACHE = 'cache/';
export const QUERY_CACHE = `${CACHE}query`;
export const OFFLINE_CACHE = `${CACHE}offline/`;

/** Removes every cached record but those of one user. */
export async function clearCaches(storage: Storage, keptUserId?: string): Promise<void> {
  const keys = await storage.keys(CACHE);
  const foreign = keys.filter((key) => !keptUserId || !key.includes(keptUserId));
  if (foreign.length) await storage.remove(foreign);
}

/** Writes what must not be lost. On a full disk spare copies give way, the least needed first. */
export async function writeOverCaches(storage: Storage, records: StoredRecord[]): Promise<void> {
  for (const expendable of [null, QUERY_CACHE, OFFLINE_CACHE, SENT_SHELF]) {
    try {
      if (expendable) await storage.remove(await storage.keys(expendable));
      return await storage.write(records);
    } catch {
      continue;
    }
  }
  throw new ApiError('storage_failed');
}
