import type { BatchItem } from '@makerspace/domain/attendance/schemas';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from './api-error';
import { bestEffort } from './best-effort';
import { writeOverCaches } from './caches';
import type { Ports, StoredRecord } from './ports';
import { type Failure, failuresOf, oldestFirst, type Outcome, targetOf } from './queue-items';
import { type QueueContents, queueRecords, type QueueRecords } from './queue-records';

const EMPTY: QueueContents = { items: [], unsaved: [], failures: {}, outcomes: [], unreadable: [] };

/** What a tap does to the unsaved items, decided once it is that tap's turn. */
export interface Edit {
  add: BatchItem[];
  /** Unsaved items that `add` makes needless. */
  replaces: BatchItem[];
  /** The tap only undoes `replaces`, so if those were never sent, `add` is needless too. */
  isUndo: boolean;
}

/** One owner's queue. The store shows only what is on disk, and changes after the disk does. */
export interface Queue {
  store: StoreApi<QueueContents>;
  /** Empties the store at once, and turns to another owner's records. */
  setOwner(owner: string | null): void;
  reload(): Promise<void>;
  edit(decide: (contents: QueueContents) => Edit): Promise<BatchItem[]>;
  /** Releases the unsaved items of one session, or of all, for sending. */
  save(sessionId?: string): Promise<void>;
  /** Removes what the server has stored, noting the outcomes that the owner should see. */
  acknowledge(stored: BatchItem[], outcomes: Outcome[]): Promise<void>;
  fail(failed: { id: string; lastError: string; rejected?: true }[]): Promise<void>;
  /** Lets rejected items be sent again. */
  retryRejected(): Promise<void>;
  /** Removes items, or unreadable records, that never reached the server. */
  discard(ids: string[]): Promise<void>;
  dismiss(outcomeIds: string[]): Promise<void>;
}

interface Turn {
  records: QueueRecords;
  contents: QueueContents;
  show(changes: Partial<QueueContents>): void;
}

function without(items: BatchItem[], ids: string[]): BatchItem[] {
  const gone = new Set(ids);
  return items.filter((item) => !gone.has(item.id));
}

export function createQueue({ storage, lock, announce }: Ports): Queue {
  const store = createStore<QueueContents>(() => EMPTY);
  let current: QueueRecords | null = null;

  /** Work is bound to whoever owned the queue when it was asked for, and shown only to them. */
  async function inTurn<Result>(work: (turn: Turn) => Promise<Result>): Promise<Result> {
    const records = current;
    if (!records) throw new ApiError('unauthorized');
    return lock('queue', () =>
      work({
        records,
        contents: records === current ? store.getState() : EMPTY,
        show: (changes) => records === current && store.setState(changes),
      }),
    ).catch((error: unknown) => {
      throw error instanceof ApiError ? error : new ApiError('storage_failed');
    });
  }

  function change<Result>(work: (turn: Turn) => Promise<Result>): Promise<Result> {
    return inTurn(work).finally(announce);
  }

  function removeItems({ records }: Turn, ids: string[]): Promise<void> {
    return storage.remove(
      ids.flatMap((id) => [records.key('item', id), records.key('unsaved', id)]),
    );
  }

  async function setFailures(turn: Turn, failures: Record<string, Failure>): Promise<void> {
    turn.show({ failures });
    const { failuresKey } = turn.records;
    const isWritten =
      Object.keys(failures).length > 0 &&
      (await bestEffort(storage.write([[failuresKey, JSON.stringify(failures)]])));
    if (!isWritten) await bestEffort(storage.remove([failuresKey]));
  }

  async function drop(turn: Turn, ids: string[]): Promise<void> {
    const { items, unreadable, failures } = turn.contents;
    await removeItems(turn, ids);
    const left = without(items, ids);
    turn.show({ items: left, unreadable: unreadable.filter((id) => !ids.includes(id)) });
    if (ids.some((id) => id in failures)) await setFailures(turn, failuresOf(left, failures));
  }

  /** Another tab may have saved, and so sent, an item that this tab still takes for unsaved. */
  async function stillUnsaved({ records }: Turn, items: BatchItem[]): Promise<string[]> {
    if (!items.length) return [];
    const flags = await storage.read(items.map((item) => records.key('unsaved', item.id)));
    return items.filter((_, index) => flags[index] !== null).map((item) => item.id);
  }

  return {
    store,

    setOwner(owner) {
      current = owner === null ? null : queueRecords(storage, owner);
      store.setState(EMPTY);
    },

    reload: () =>
      inTurn(async ({ records, contents, show }) => {
        const next = await records.read(contents);
        const keep = <Value>(held: Value, read: Value): Value =>
          shallow(held, read) ? held : read;
        show({
          ...next,
          items: keep(contents.items, next.items),
          unsaved: keep(contents.unsaved, next.unsaved),
          outcomes: keep(contents.outcomes, next.outcomes),
          failures: keep(contents.failures, next.failures),
        });
      }),

    edit: (decide) =>
      change(async (turn) => {
        const { records, contents, show } = turn;
        const { add, replaces, isUndo } = decide(contents);
        if (isUndo) {
          const ids = await stillUnsaved(turn, replaces);
          if (ids.length === replaces.length) {
            if (ids.length) await removeItems(turn, ids);
            show({ unsaved: without(contents.unsaved, ids) });
            return [];
          }
        }
        await writeOverCaches(
          storage,
          add.flatMap((item): StoredRecord[] => [
            [records.key('item', item.id), JSON.stringify(item)],
            [records.key('unsaved', item.id), '1'],
          ]),
        );
        const replacedIds = replaces.map((item) => item.id);
        show({ unsaved: [...without(contents.unsaved, replacedIds), ...add] });
        // The new items outrank the old, so a failure here only lengthens the history.
        if (replaces.length)
          await bestEffort(stillUnsaved(turn, replaces).then((ids) => removeItems(turn, ids)));
        return add;
      }),

    save: (sessionId) =>
      change(async ({ records, contents: { items, unsaved }, show }) => {
        const saved = unsaved.filter((item) => !sessionId || item.sessionId === sessionId);
        if (!saved.length) return;
        const ids = saved.map((item) => item.id);
        await bestEffort(storage.remove(ids.map((id) => records.key('unsaved', id))));
        show({ items: [...items, ...saved].sort(oldestFirst), unsaved: without(unsaved, ids) });
      }),

    acknowledge: (stored, outcomes) =>
      change(async (turn) => {
        const { records, contents, show } = turn;
        const notes = outcomes.map((outcome): StoredRecord => [
          records.key('outcome', outcome.item.id),
          JSON.stringify(outcome),
        ]);
        const noted = outcomes.map(({ item }) => item.id);
        const isNoted = !notes.length || (await bestEffort(writeOverCaches(storage, notes)));
        // An item whose outcome cannot be noted stays, and sending it again repeats the outcome.
        const done = isNoted ? stored : without(stored, noted);
        const targets = new Set(done.map(targetOf));
        const earlier = contents.outcomes.filter(({ item }) => targets.has(targetOf(item)));
        const outdated = without(
          earlier.map(({ item }) => item),
          noted,
        );
        if (outdated.length)
          await storage.remove(outdated.map(({ id }) => records.key('outcome', id)));
        const kept = contents.outcomes.filter((outcome) => !earlier.includes(outcome));
        show({ outcomes: isNoted ? [...kept, ...outcomes] : kept });
        await drop(
          turn,
          done.map(({ id }) => id),
        );
        if (!isNoted) throw new ApiError('storage_failed');
      }),

    fail: (failed) =>
      change((turn) => {
        const failures = { ...turn.contents.failures };
        for (const { id, ...failure } of failed)
          failures[id] = { ...failure, attempts: (failures[id]?.attempts ?? 0) + 1 };
        return setFailures(turn, failuresOf(turn.contents.items, failures));
      }),

    retryRejected: () =>
      change((turn) => {
        const failures = Object.entries(turn.contents.failures);
        return setFailures(turn, Object.fromEntries(failures.filter(([, it]) => !it.rejected)));
      }),

    discard: (ids) => change((turn) => drop(turn, ids)),

    dismiss: (ids) =>
      change(async ({ records, contents, show }) => {
        await storage.remove(ids.map((id) => records.key('outcome', id)));
        show({ outcomes: contents.outcomes.filter(({ item }) => !ids.includes(item.id)) });
      }),
  };
}
