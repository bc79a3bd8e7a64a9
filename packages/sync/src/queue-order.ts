import { handlerOf, type OutboxItem } from './kinds/index';
import type { QueueContents } from './queue-records';

/** Finds, for an item, those of `all` that must reach the server before it. */
function prerequisitesAmong(all: OutboxItem[]): (item: OutboxItem) => OutboxItem[] {
  const makers = new Map<string, OutboxItem>();
  for (const item of all) {
    makers.set(item.id, item);
    const made = handlerOf(item).creates?.(item);
    if (made && !makers.has(made)) makers.set(made, item);
  }
  return (item) =>
    (handlerOf(item).needs?.(item) ?? [])
      .flatMap((id) => makers.get(id) ?? [])
      .filter((maker) => maker !== item);
}

function isTransfer(item: OutboxItem): boolean {
  return !!handlerOf(item).send;
}

/** What can go in a batch now: oldest first, except that an item follows whatever it needs. */
export function readyForBatch({ items, unsaved, failures }: QueueContents): OutboxItem[] {
  const prerequisitesOf = prerequisitesAmong([...items, ...unsaved]);
  const seen = new Set(unsaved);
  const ready = new Set<OutboxItem>();
  function isReady(item: OutboxItem): boolean {
    if (!seen.has(item)) {
      seen.add(item);
      if (!isTransfer(item) && !failures[item.id]?.rejected && prerequisitesOf(item).every(isReady))
        ready.add(item);
    }
    return ready.has(item);
  }
  items.forEach(isReady);
  return [...ready];
}

/** The items that make their own requests, and need nothing that is still on the device. */
export function readyToTransfer({ items, unsaved, failures }: QueueContents): OutboxItem[] {
  const waiting = items.filter((item) => isTransfer(item) && !failures[item.id]?.rejected);
  if (!waiting.length) return waiting;
  const prerequisitesOf = prerequisitesAmong([...items, ...unsaved]);
  return waiting.filter((item) => !prerequisitesOf(item).length);
}

/** The items with these ids, and every item that cannot be sent without them. */
export function withDependents(all: OutboxItem[], ids: string[]): OutboxItem[] {
  const prerequisitesOf = prerequisitesAmong(all);
  const found = new Set(ids);
  for (let size = 0; size < found.size;) {
    size = found.size;
    for (const item of all)
      if (prerequisitesOf(item).some(({ id }) => found.has(id))) found.add(item.id);
  }
  return all.filter(({ id }) => found.has(id));
}

/** What discarding the items with these ids takes, themselves included. */
export function discardedWith({ items, unsaved }: QueueContents, ids: string[]): OutboxItem[] {
  const mayGo = (item: OutboxItem): boolean =>
    ids.includes(item.id) || !handlerOf(item).outlivesNeeds;
  return withDependents([...items, ...unsaved].filter(mayGo), ids);
}
