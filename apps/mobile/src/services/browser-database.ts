import { promisifyRequest, type UseStore } from 'idb-keyval';

/**
 * A table for idb-keyval's functions, each of which is safe to repeat. Safari can close a connection
 * without the event that idb-keyval waits for, so work that fails is tried again on a new one.
 */
export function openTable(
  database: string,
  table: string,
  durability: IDBTransactionDurability,
): UseStore {
  let connection: Promise<IDBDatabase> | undefined;

  function connect(): Promise<IDBDatabase> {
    const request = indexedDB.open(database);
    request.onupgradeneeded = () => request.result.createObjectStore(table);
    return promisifyRequest(request);
  }

  const attempt: UseStore = async (mode, work) => {
    const used = (connection ??= connect());
    let db: IDBDatabase | undefined;
    try {
      db = await used;
      const transaction = db.transaction(table, mode, { durability });
      const done = work(transaction.objectStore(table));
      // Left alone, the flush would start only after each request's answer had come back.
      if (mode === 'readwrite') transaction.commit();
      return await done;
    } catch (error) {
      if (connection === used) connection = undefined;
      // Transactions that are under way still finish.
      db?.close();
      throw error;
    }
  };

  return (mode, work) => attempt(mode, work).catch(() => attempt(mode, work));
}
