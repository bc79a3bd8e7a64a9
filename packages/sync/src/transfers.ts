import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from './account';
import { ApiError, errorCode, isNetworkFailure } from './api-error';
import { bestEffort } from './best-effort';
import type { Client } from './client';
import { handlerOf, type OutboxItem } from './kinds/index';
import type { Ports } from './ports';
import type { Queue } from './queue';
import { groupOf, isAttempt } from './queue-items';
import { readyForBatch, readyToTransfer } from './queue-order';

/** The 4xx statuses that say nothing against the item itself. */
const TRY_AGAIN = [401, 408, 429];

export interface TransferState {
  /** The id of the item that is being sent. */
  sending: string | null;
  /** By item id: the furthest that it has got since the app started, from 0 to 1. */
  progress: Record<string, number>;
}

type SentListener = (item: OutboxItem, reply: unknown) => void;

/** Sends the items that make their own requests. They always give way to what goes in a batch. */
export interface Transfers {
  store: StoreApi<TransferState>;
  /** Resolves when nothing more can go for now. It never rejects: failures are in the queue. */
  run(): Promise<void>;
  /** Hears each reply before its item leaves the queue. Returns the function that stops it. */
  onSent(listener: SentListener): () => void;
}

interface Parts {
  account: Account;
  client: Client;
  queue: Queue;
}

function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  const { code, status } = error;
  return code === 'file_missing' || (status >= 400 && status < 500 && !TRY_AGAIN.includes(status));
}

export function createTransfers({ lock }: Ports, { account, client, queue }: Parts): Transfers {
  const store = createStore<TransferState>(() => ({ sending: null, progress: {} }));
  const listeners = new Set<SentListener>();
  let waiting: Promise<unknown> | null = null;

  const progressOf = ({ id }: OutboxItem): number => store.getState().progress[id] ?? 0;
  const isQueued = ({ id }: OutboxItem): boolean =>
    queue.store.getState().items.some((item) => item.id === id);
  const mustGiveWay = (): boolean => readyForBatch(queue.store.getState()).length > 0;

  async function send(item: OutboxItem): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    // A change of user empties the queue's store, so no request goes out under another's token.
    const stopWatching = queue.store.subscribe(({ items }, previous) => {
      if (items !== previous.items && (!isQueued(item) || mustGiveWay())) controller.abort();
    });
    store.setState({ sending: item.id });
    try {
      const reply = await handlerOf(item).send?.(item, {
        call: (name, ...[input]) => client.call(name, ...([{ ...input, signal }] as never)),
        openFile: queue.openFile,
        onProgress(fraction) {
          if (fraction > progressOf(item))
            store.setState(({ progress }) => ({ progress: { ...progress, [item.id]: fraction } }));
        },
      });
      if (!isQueued(item)) return;
      for (const listener of listeners) listener(item, reply);
      await queue.acknowledge([item], []);
    } finally {
      stopWatching();
      store.setState({ sending: null });
    }
  }

  async function sendAll(): Promise<void> {
    waiting = null;
    if (!account.credentials()) return;
    // Another tab, or the service worker, may have sent some while this waited for the lock.
    await queue.reload();
    // A group keeps its order, so the rest of it waits for an item that will be tried again.
    const failedGroups = new Set<string>();
    while (!mustGiveWay()) {
      const ready = readyToTransfer(queue.store.getState());
      const item = ready.find((each) => !failedGroups.has(groupOf(each)));
      if (!item) return;
      const progressBefore = progressOf(item);
      try {
        await send(item);
      } catch (error) {
        const failure = { id: item.id, lastError: errorCode(error) };
        const hasAdvanced = isNetworkFailure(error) && progressOf(item) > progressBefore;
        if (hasAdvanced || !isQueued(item)) continue;
        if (isRefusal(error)) {
          await queue.fail([{ ...failure, problem: error.problem, rejected: true }]);
          continue;
        }
        if (isAttempt(failure.lastError)) await queue.fail([failure]);
        if (isNetworkFailure(error)) return;
        failedGroups.add(groupOf(item));
      }
    }
  }

  return {
    store,
    async run() {
      if (readyToTransfer(queue.store.getState()).length)
        await (waiting ??= bestEffort(lock('transfers', sendAll)));
    },
    onSent(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
