import { bestEffort } from './best-effort';
import { writeOverCaches } from './caches';
import { parseJson } from './json';
import type { OutboxItem } from './kinds/index';
import type { FileContent, KeptFile, Ports, StoredRecord } from './ports';
import {
  type Failure,
  failuresOf,
  isItem,
  isOfUnknownKind,
  isOutcome,
  oldestFirst,
  type Outcome,
} from './queue-items';

/**
 * An `item` record is written once and never changed. An `unsaved` record beside it keeps it back
 * until Save, so saving only deletes.
 */
type RecordKind = 'item' | 'unsaved' | 'outcome';

export interface QueueContents {
  /** Saved and waiting for the server, oldest first. */
  items: OutboxItem[];
  /** On disk, and still open to change. Drafts are among them. */
  unsaved: OutboxItem[];
  /** By item id. */
  failures: Record<string, Failure>;
  outcomes: Outcome[];
  /** The ids of records that cannot be read. They stay on disk untouched. */
  unreadable: string[];
  /** The ids of items that a newer version of the app made. They stay on disk for it. */
  unknown: string[];
}

/** One owner's queue as it lies on the disk. */
export interface QueueRecords {
  /** Reads what is on disk now. Only the items that `known` lacks are fetched and parsed. */
  read(known: QueueContents): Promise<QueueContents>;
  addUnsaved(items: OutboxItem[]): Promise<void>;
  /** Unlike a tap, it makes no room for itself, which could cost the only copy of other items. */
  addSaved(items: OutboxItem[]): Promise<void>;
  /** Another tab may have saved, and so sent, an item that this tab still takes for unsaved. */
  stillUnsaved(ids: string[]): Promise<string[]>;
  addOutcomes(outcomes: Outcome[]): Promise<void>;
  remove(kinds: RecordKind[], ids: string[]): Promise<void>;
  setFailures(failures: Record<string, Failure>): Promise<void>;
  keepFile(id: string, source: FileContent): Promise<void>;
  openFile(id: string): Promise<KeptFile | null>;
  /** Deletes the files that no item on the disk names. */
  sweepFiles(known: QueueContents): Promise<void>;
}

export function queueRecords({ storage, files }: Ports, owner: string): QueueRecords {
  const prefix = `queue/${owner}/`;
  const failuresKey = `${prefix}failures`;
  const key = (kind: RecordKind, id: string): string => `${prefix}${kind}/${id}`;
  const fileName = (id: string): string => `${owner}_${id}`;

  async function read(known: QueueContents): Promise<QueueContents> {
    const keys = await storage.keys(prefix);
    const listed = (kind: RecordKind): string[] => {
      const start = key(kind, '');
      return keys.filter((each) => each.startsWith(start)).map((each) => each.slice(start.length));
    };

    async function load<Value>(
      kind: RecordKind,
      held: Map<string, Value>,
      isReadable: (value: unknown, id: string) => value is Value,
    ): Promise<{ values: Value[]; unreadable: string[]; unknown: string[] }> {
      const ids = listed(kind);
      const missing = ids.filter((id) => !held.has(id));
      const texts = missing.length ? await storage.read(missing.map((id) => key(kind, id))) : [];
      const unreadable: string[] = [];
      const unknown: string[] = [];
      missing.forEach((id, index) => {
        const value = parseJson(texts[index]);
        if (isReadable(value, id)) held.set(id, value);
        else (isOfUnknownKind(value) ? unknown : unreadable).push(id);
      });
      return { values: ids.flatMap((id) => held.get(id) ?? []), unreadable, unknown };
    }

    const stored = await load(
      'item',
      new Map([...known.items, ...known.unsaved].map((item) => [item.id, item])),
      (value, id): value is OutboxItem => isItem(value) && value.id === id,
    );
    // Unlike an item, an outcome can change.
    const outcomes = await load('outcome', new Map<string, Outcome>(), isOutcome);
    const [failuresText] = keys.includes(failuresKey) ? await storage.read([failuresKey]) : [];

    // A tap that has been saved stays saved, even if its `unsaved` record could not be removed.
    const keptBack = new Set(listed('unsaved'));
    for (const item of known.items) if (!item.isDraft) keptBack.delete(item.id);
    const all = stored.values.sort(oldestFirst);
    const items = all.filter((item) => !keptBack.has(item.id));
    return {
      items,
      unsaved: all.filter((item) => keptBack.has(item.id)),
      failures: failuresOf(
        items,
        parseJson<Record<string, Failure>>(failuresText) ?? known.failures,
      ),
      outcomes: outcomes.values,
      unreadable: stored.unreadable,
      unknown: stored.unknown,
    };
  }

  return {
    read,

    addUnsaved: (items) =>
      writeOverCaches(
        storage,
        // In this order, a write that is cut short cannot leave a draft free to go.
        items.flatMap((item): StoredRecord[] => [
          [key('unsaved', item.id), '1'],
          [key('item', item.id), JSON.stringify(item)],
        ]),
      ),

    addSaved: (items) =>
      storage.write(items.map((item) => [key('item', item.id), JSON.stringify(item)])),

    async stillUnsaved(ids) {
      const flags = ids.length ? await storage.read(ids.map((id) => key('unsaved', id))) : [];
      return ids.filter((_, index) => flags[index] !== null);
    },

    addOutcomes: (outcomes) =>
      writeOverCaches(
        storage,
        outcomes.map((outcome) => [key('outcome', outcome.item.id), JSON.stringify(outcome)]),
      ),

    async remove(kinds, ids) {
      if (ids.length) await storage.remove(ids.flatMap((id) => kinds.map((it) => key(it, id))));
    },

    async setFailures(failures) {
      const isWritten =
        Object.keys(failures).length > 0 &&
        (await bestEffort(storage.write([[failuresKey, JSON.stringify(failures)]])));
      if (!isWritten) await bestEffort(storage.remove([failuresKey]));
    },

    keepFile: (id, source) => files.keep(fileName(id), source),
    openFile: (id) => files.open(fileName(id)),

    async sweepFiles(known) {
      const present = await files.names(fileName(''));
      if (!present.length) return;
      const { items, unsaved, unreadable, unknown } = await read(known);
      // Any of the files may belong to one of these.
      if (unreadable.length || unknown.length) return;
      const named = [...items, ...unsaved].flatMap((item) => item.files ?? []).map(fileName);
      await files.remove(present.filter((name) => !named.includes(name)));
    },
  };
}
