import type { Storage } from '@makerspace/sync/ports';
import {
  createStore,
  delMany,
  getMany,
  promisifyRequest,
  setMany,
  type UseStore,
} from 'idb-keyval';

const NAME = 'records';
export const database = createStore('makerspace', NAME);

let connection: IDBDatabase | undefined;

/** idb-keyval lends its connection only through a transaction, which is too slow for each write. */
function connect(): Promise<IDBDatabase> {
  return database('readonly', ({ transaction: { db } }) => {
    db.addEventListener('close', () => (connection = undefined));
    return (connection = db);
  });
}

/** By default a browser reports a write before flushing it, and a dead battery would lose it. */
export const durable: UseStore = async (mode, work) => {
  const db = connection ?? (await connect());
  const transaction = db.transaction(NAME, mode, { durability: 'strict' });
  const done = work(transaction.objectStore(NAME));
  // Left alone, the flush would start only after each request's answer had come back.
  transaction.commit();
  return done;
};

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
