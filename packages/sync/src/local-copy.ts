import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from './account';
import { isAddition, type LocalCopy, withAdditions } from './additions';
import type { OutboxItem } from './kinds/index';
import type { OfflineData } from './offline-data';
import type { Queue } from './queue';
import { keep } from './queue-changes';
import { oldestFirst } from './queue-items';

/** What the screens read. It changes with the offline copy and the additions, and not with a tap. */
export function createLocalCopy(
  account: Account,
  offline: OfflineData,
  queue: Queue,
): StoreApi<LocalCopy> {
  /** This outlives the refresh that ends a delivery, since a register may be open by the old id. */
  const sameClasses: Record<string, string> = {};
  let saved: OutboxItem[] = [];
  let queued: OutboxItem[] = [];

  function build(): LocalCopy {
    const copy = offline.store.getState();
    for (const { item, result } of copy.delivered)
      if (item.kind === 'session' && result.status === 'applied' && result.sessionId)
        sameClasses[item.sessionId] = result.sessionId;
    // An item is delivered a moment before it leaves the queue.
    const all = [...copy.delivered.map(({ item }) => item), ...queued];
    const items = [...new Map(all.map((item) => [item.id, item])).values()].sort(oldestFirst);
    const userId = account.store.getState().user?.id ?? '';
    return withAdditions(copy, { items, sameClasses, userId });
  }

  const store = createStore<LocalCopy>(build);
  offline.store.subscribe(() => store.setState(build()));
  queue.store.subscribe(({ items, unsaved }, previous) => {
    if (items !== previous.items) saved = items.filter(isAddition);
    const before = queued;
    queued = keep(before, [...saved, ...unsaved.filter(isAddition)]);
    if (queued !== before) store.setState(build());
  });
  return store;
}
