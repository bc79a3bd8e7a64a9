import {
  createStore,
  delMany,
  getMany,
  promisifyRequest,
  setMany,
  type UseStore,
} from 'idb-keyval';

import type { Storage } from './device/ports';

const NAME = 'records';
const database = createStore('makerspace', NAME);

/** By default a browser reports a write before flushing it, and a dead battery would lose it. */
const durable: UseStore = (mode, work) =>
  database('readonly', ({ transaction }) =>
    work(transaction.db.transaction(NAME, mode, { durability: 'strict' }).objectStore(NAME)),
  );

export const storage: Storage = {
  async keys(prefix) {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const keys = await database('readonly', (store) => promisifyRequest(store.getAllKeys(range)));
    return keys.map(String);
  },
  read: async (keys) => (await getMany<string>(keys, database)).map((value) => value ?? null),
  write: (records) => setMany(records, durable),
  remove: (keys) => delMany(keys, durable),
};

/** Asks the browser not to evict the queue when space is short. Plain HTTP cannot ask. */
export async function protectStorage(): Promise<void> {
  await navigator.storage?.persist();
}
