import type { BatchItem } from '@makerspace/domain/attendance/schemas';

import { parseJson } from './json';
import type { Storage } from './ports';
import {
  type Failure,
  failuresOf,
  isItem,
  isOutcome,
  oldestFirst,
  type Outcome,
} from './queue-items';

/**
 * An `item` record is written once and never changed. An empty `unsaved` record beside it keeps
 * it back until Save, so saving only deletes, and works on a full disk.
 */
type RecordKind = 'item' | 'unsaved' | 'outcome';

export interface QueueContents {
  /** Saved and waiting for the server, oldest first. */
  items: BatchItem[];
  /** On disk, and still open to change on the register. */
  unsaved: BatchItem[];
  /** By item id. */
  failures: Record<string, Failure>;
  outcomes: Outcome[];
  /** The ids of records that cannot be read. They stay on disk untouched. */
  unreadable: string[];
}

export interface QueueRecords {
  key(kind: RecordKind, id: string): string;
  failuresKey: string;
  /** Reads what is on disk now. Only the records that `known` lacks are fetched and parsed. */
  read(known: QueueContents): Promise<QueueContents>;
}

export function queueRecords(storage: Storage, owner: string): QueueRecords {
  const prefix = `queue/${owner}/`;
  const failuresKey = `${prefix}failures`;
  const key = (kind: RecordKind, id: string): string => `${prefix}${kind}/${id}`;

  async function read(known: QueueContents): Promise<QueueContents> {
    const keys = await storage.keys(prefix);
    const idsOf = (kind: RecordKind): string[] => {
      const start = key(kind, '');
      return keys.filter((each) => each.startsWith(start)).map((each) => each.slice(start.length));
    };

    async function load<Value>(
      kind: RecordKind,
      held: Map<string, Value>,
      isReadable: (value: unknown, id: string) => value is Value,
    ): Promise<{ values: Value[]; unreadable: string[] }> {
      const ids = idsOf(kind);
      const missing = ids.filter((id) => !held.has(id));
      const texts = missing.length ? await storage.read(missing.map((id) => key(kind, id))) : [];
      const unreadable: string[] = [];
      missing.forEach((id, index) => {
        const value = parseJson(texts[index]);
        if (isReadable(value, id)) held.set(id, value);
        else unreadable.push(id);
      });
      return { values: ids.flatMap((id) => held.get(id) ?? []), unreadable };
    }

    const stored = await load(
      'item',
      new Map([...known.items, ...known.unsaved].map((item) => [item.id, item])),
      (value, id): value is BatchItem => isItem(value) && value.id === id,
    );
    const outcomes = await load(
      'outcome',
      new Map(known.outcomes.map((outcome) => [outcome.item.id, outcome])),
      isOutcome,
    );
    const [failuresText] = keys.includes(failuresKey) ? await storage.read([failuresKey]) : [];

    // What has been saved stays saved, even if its `unsaved` record could not be removed.
    const keptBack = new Set(idsOf('unsaved'));
    for (const item of known.items) keptBack.delete(item.id);
    const all = stored.values.sort(oldestFirst);
    return {
      items: all.filter((item) => !keptBack.has(item.id)),
      unsaved: all.filter((item) => keptBack.has(item.id)),
      failures: failuresOf(all, parseJson<Record<string, Failure>>(failuresText) ?? known.failures),
      outcomes: outcomes.values,
      unreadable: stored.unreadable,
    };
  }

  return { key, failuresKey, read };
}
