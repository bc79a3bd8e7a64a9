import type { Storage } from '@makerspace/sync/ports';

const FENCE = 'v2/';

const fenced = (key: string): string => (key.startsWith('queue/') ? FENCE + key : key);
const placesOf = (key: string): string[] => [...new Set([fenced(key), key])];

/**
 * A tab of version 1.0.0 may still be open on the same storage. It would send drafts, and offer to
 * discard the kinds that it cannot read. So the queue is written where that tab never looks, and
 * is read from both places.
 */
export function withFencedQueue(storage: Storage): Storage {
  return {
    async keys(prefix) {
      const found = (await Promise.all(placesOf(prefix).map(storage.keys))).flat();
      return [...new Set(found.map((key) => key.slice(key.startsWith(FENCE) ? FENCE.length : 0)))];
    },
    async read(keys) {
      const places = keys.flatMap(placesOf);
      const values = await storage.read(places);
      const found = new Map(places.map((place, index) => [place, values[index]]));
      return keys.map((key) => found.get(fenced(key)) ?? found.get(key) ?? null);
    },
    write: (records) => storage.write(records.map(([key, value]) => [fenced(key), value])),
    remove: (keys) => storage.remove(keys.flatMap(placesOf)),
  };
}
