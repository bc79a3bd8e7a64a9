import type { Files } from '@makerspace/sync/ports';
import { get, set } from 'idb-keyval';

import { database, storage } from './storage.service.web';

const PREFIX = 'outbox-file/';

export const outboxFiles: Files = {
  names: async (prefix) =>
    (await storage.keys(PREFIX + prefix)).map((key) => key.slice(PREFIX.length)),

  async keep(name, { uri = '', blob }) {
    const source = blob ?? (await (await fetch(uri)).blob());
    // A picked file only points at the original, which may change, and its name may be a child's.
    const copy = new Blob([await source.arrayBuffer()], { type: source.type });
    await set(PREFIX + name, copy, database);
  },

  async open(name) {
    const blob = await get<Blob>(PREFIX + name, database);
    return blob ? { blob, bytes: blob.size, slice: async (...part) => blob.slice(...part) } : null;
  },

  remove: (names) => storage.remove(names.map((name) => PREFIX + name)),
};
