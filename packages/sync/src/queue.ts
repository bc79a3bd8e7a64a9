import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from './api-error';
import { bestEffort } from './best-effort';
import type { OutboxItem } from './kinds/index';
import { createLocalLock } from './local-lock';
import type { KeptFile, Ports } from './ports';
import {
  applyEdit,
  drop,
  type Edit,
  keep,
  putBack,
  settle,
  sweepAfter,
  type Turn,
} from './queue-changes';
import {
  type Failure,
  failuresOf,
  groupOf,
  idsOf,
  oldestFirst,
  type Outcome,
  without,
} from './queue-items';
import { discardedWith } from './queue-order';
import { type QueueContents, queueRecords, type QueueRecords } from './queue-records';

const EMPTY: QueueContents = {
  items: [],
  unsaved: [],
  failures: {},
  outcomes: [],
  unreadable: [],
  unknown: [],
};

export type { Edit };

/** One owner's queue. The store shows only what is on disk, and changes after the disk does. */
export interface Queue {
  store: StoreApi<QueueContents>;
  /** Empties the store at once, and turns to another owner's records. */
  setOwner(owner: string | null): void;
  reload(): Promise<void>;
  /** Puts items and their files on the disk, unsaved, and resolves with those that it added. */
  edit<Item extends OutboxItem>(decide: (contents: QueueContents) => Edit<Item>): Promise<Item[]>;
  /** Lets the unsaved items of one group, or of all, be sent. Drafts stay. */
  save(group?: string): Promise<void>;
  /** As `save`, and the group's drafts go too. */
  release(group: string): Promise<void>;
  /** Makes a group's released drafts unsaved again, with their files, and stops their transfer. */
  takeBack(group: string): Promise<void>;
  /** Removes what the server has stored, noting the outcomes that the owner should see. */
  acknowledge(stored: OutboxItem[], outcomes: Outcome[]): Promise<void>;
  fail(failed: ({ id: string } & Omit<Failure, 'attempts'>)[]): Promise<void>;
  /** Lets rejected items be sent again: all, or those with one of these reasons. */
  retryRejected(reasons?: string[]): Promise<void>;
  /** Queues, as saved, items that were sent once already, in place of those with `replacedIds`. */
  putBack(items: OutboxItem[], replacedIds?: string[]): Promise<void>;
  /** Removes items, saved or not, with those that depend on them, or records that are unreadable. */
  discard(ids: string[]): Promise<void>;
  /** Each replaces any earlier outcome of its item. */
  noteOutcomes(outcomes: Outcome[]): Promise<void>;
  dismiss(outcomeIds: string[]): Promise<void>;
  /** A file that an item carries. Rejects with `file_missing`. */
  openFile(id: string): Promise<KeptFile>;
  /** Deletes any file that a killed app left without its item. */
  sweepFiles(): Promise<void>;
}

export function createQueue(ports: Ports): Queue {
  const store = createStore<QueueContents>(() => EMPTY);
  const ownLock = createLocalLock();
  let current: QueueRecords | null = null;

  /** Work is bound to whoever owned the queue when it was asked for, and shown only to them. */
  async function inOwnTurn<Result>(work: (turn: Turn) => Promise<Result>): Promise<Result> {
    const records = current;
    if (!records) throw new ApiError('unauthorized');
    return ownLock('queue', () =>
      work({
        records,
        contents: records === current ? store.getState() : EMPTY,
        show: (changes) => records === current && store.setState(changes),
      }),
    ).catch((error: unknown) => {
      throw error instanceof ApiError ? error : new ApiError('storage_failed');
    });
  }

  /** Also waits for the other tabs. */
  function inTurn<Result>(work: (turn: Turn) => Promise<Result>): Promise<Result> {
    return inOwnTurn((turn) => ports.lock('queue', () => work(turn)));
  }

  function change<Result>(work: (turn: Turn) => Promise<Result>): Promise<Result> {
    return inTurn(work).finally(ports.announce);
  }

  function saveWhere(isWanted: (item: OutboxItem) => boolean): Promise<void> {
    return change(async ({ records, contents: { items, unsaved }, show }) => {
      const saved = unsaved.filter(isWanted);
      if (!saved.length) return;
      const ids = idsOf(saved);
      const removal = records.remove(['unsaved'], ids);
      // If this fails, the next launch saves a tap again, but would hold a draft back.
      await (saved.some((item) => item.isDraft) ? removal : bestEffort(removal));
      show({ items: [...items, ...saved].sort(oldestFirst), unsaved: without(unsaved, ids) });
    });
  }

  function changeFailures(next: (held: QueueContents) => Record<string, Failure>): Promise<void> {
    return change(({ records, contents, show }) => {
      const failures = failuresOf(contents.items, next(contents));
      show({ failures });
      return records.setFailures(failures);
    });
  }

  return {
    store,

    setOwner(owner) {
      current = owner === null ? null : queueRecords(ports, owner);
      store.setState(EMPTY);
    },

    reload: () =>
      inTurn(async ({ records, contents, show }) => {
        const next = await records.read(contents);
        show({
          ...next,
          items: keep(contents.items, next.items),
          unsaved: keep(contents.unsaved, next.unsaved),
          outcomes: keep(contents.outcomes, next.outcomes),
          failures: keep(contents.failures, next.failures),
        });
      }),

    edit: (decide) =>
      inOwnTurn((turn) => {
        const edit = decide(turn.contents);
        // A first tap only adds records, in one write, so it has no other tab to wait for.
        if (!edit.replaces?.length && !edit.files) return applyEdit(turn, edit);
        return ports.lock('queue', () => applyEdit(turn, edit));
      }).finally(ports.announce),

    save: (group) => saveWhere((item) => !item.isDraft && (!group || groupOf(item) === group)),
    release: (group) => saveWhere((item) => groupOf(item) === group),

    takeBack: (group) =>
      change(async ({ records, contents, show }) => {
        // Read afresh, so that nothing comes back that another tab has sent.
        const { items } = await records.read(contents);
        await records.addUnsaved(items.filter((item) => item.isDraft && groupOf(item) === group));
        const next = await records.read(contents);
        show(next);
        await records.setFailures(next.failures);
      }),

    acknowledge: (stored, outcomes) => change((turn) => settle(turn, stored, outcomes)),

    fail: (failed) =>
      changeFailures((held) => {
        const failures = { ...held.failures };
        for (const { id, ...failure } of failed)
          failures[id] = { ...failure, attempts: (failures[id]?.attempts ?? 0) + 1 };
        return failures;
      }),

    retryRejected(reasons) {
      const stays = ([, { rejected, lastError }]: [string, Failure]): boolean =>
        !rejected || reasons?.includes(lastError) === false;
      return changeFailures(({ failures }) =>
        Object.fromEntries(Object.entries(failures).filter(stays)),
      );
    },

    putBack: (items, replacedIds = []) => change((turn) => putBack(turn, items, replacedIds)),

    discard: (ids) =>
      change(async (turn) => {
        const lost = discardedWith(turn.contents, ids);
        await drop(turn, [...new Set([...idsOf(lost), ...ids])]);
        await sweepAfter(turn, lost);
      }),

    noteOutcomes: (outcomes) =>
      change(async ({ records, contents, show }) => {
        await records.addOutcomes(outcomes);
        const byItem = new Map([...contents.outcomes, ...outcomes].map((it) => [it.item.id, it]));
        show({ outcomes: [...byItem.values()] });
      }),

    dismiss: (ids) =>
      change(async ({ records, contents, show }) => {
        await records.remove(['outcome'], ids);
        show({ outcomes: contents.outcomes.filter(({ item }) => !ids.includes(item.id)) });
      }),

    async openFile(id) {
      const file = await current?.openFile(id);
      if (!file) throw new ApiError('file_missing');
      return file;
    },

    sweepFiles: () => inTurn(({ records, contents }) => records.sweepFiles(contents)),
  };
}
