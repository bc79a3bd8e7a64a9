import { delMany, getMany, promisifyRequest, setMany } from 'idb-keyval';

import { openTable } from './browser-database';
import { withFencedQueue } from './fenced-queue';

/** By default a browser reports a write before flushing it, and a dead battery would lose it. */
export const database = openTable('makerspace', 'records', 'strict');

export const storage = withFencedQueue({
  async keys(prefix) {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const keys = await database('readonly', (store) => promisifyRequest(store.getAllKeys(range)));
    return keys.map(String);
  },
  read: async (keys) => (await getMany<string>(keys, database)).map((value) => value ?? null),
  write: (records) => setMany(records, database),
  remove: (keys) => delMany(keys, database),
});
