// What becomes of each stored item, given all that are about the same subject of the same session.
import type { Decision, HoldReason } from './marks';
import { type Contender, isLater, winnerOf } from './rank';

export interface Fate {
  stands: boolean;
  /** It is its author's last word from that device, and a different value stands. */
  lost: boolean;
  decision: Decision | null;
  /** Its fate is final, and leaving it out changes no other's, whatever comes later. */
  spent: boolean;
}

export interface StoredItem extends Contender, Fate {
  markedBy: string;
  device: string;
  syncedAt: number;
  walkIn: boolean;
  heldReason: HoldReason | null;
  /** The kind of an item that is neither a mark nor a note. */
  act: 'session' | 'newcomer' | 'withdrawal' | null;
}

export function competes({ act, heldReason, decision }: StoredItem): boolean {
  return act === null && heldReason === null && decision === null;
}

function isUndo({ fill, value }: StoredItem): boolean {
  return fill && value === null;
}

/** Of one author's items. A doubtful stamp can be compared only with those that came with it. */
export function isSaidAfter(item: StoredItem, other: StoredItem): boolean {
  if (item.markedBy !== other.markedBy) return false;
  const comparable =
    item.doubtful === other.doubtful && (!item.doubtful || item.syncedAt === other.syncedAt);
  return comparable ? isLater(item, other) : item.syncedAt > other.syncedAt;
}

/** A held item stops waiting when its author says something later. A fill unsays no tapped mark. */
function decisionOf(item: StoredItem, all: StoredItem[], winner?: StoredItem): Decision | null {
  if (item.heldReason === null || item.decision !== null || item.act !== null) return item.decision;
  const later = all.filter(
    (other) =>
      other.act !== 'newcomer' &&
      isSaidAfter(other, item) &&
      (!other.fill || item.fill || (item.value === null && !isUndo(other))),
  );
  if (later.some((other) => other.act === null && !isUndo(other))) return 'replaced';
  const undoesNothing = isUndo(item) && !(winner?.fill && winner.markedBy === item.markedBy);
  return later.length > 0 || undoesNothing ? 'withdrawn' : null;
}

function latestBy(
  items: StoredItem[],
  keyOf: (item: StoredItem) => string,
  isAfter: (item: StoredItem, other: StoredItem) => boolean,
): Map<string, StoredItem> {
  const latest = new Map<string, StoredItem>();
  for (const item of items) {
    const key = keyOf(item);
    const other = latest.get(key);
    if (!other || isAfter(item, other)) latest.set(key, item);
  }
  return latest;
}

/** What each device said last. */
function lastWordsOf(items: StoredItem[]): StoredItem[] {
  const latest = latestBy(items, (it) => it.markedBy + it.device + it.doubtful, isSaidAfter);
  return [...latest.values()].filter(
    (item, _, all) =>
      !all.some((other) => other.device === item.device && isSaidAfter(other, item)),
  );
}

/**
 * Of a device's items of one sort, the latest outranks, wipes and replaces all that the others do.
 * Arrival counts as well as the stamp, as in `isSaidAfter`.
 */
function spentAmong(rivals: StoredItem[]): Set<StoredItem> {
  const sortOf = ({ markedBy, device, fill, doubtful, walkIn, value }: StoredItem): string =>
    `${markedBy}${device}${+fill}${+doubtful}${+walkIn}${+(value === null)}`;
  const latest = latestBy(rivals, sortOf, isLater);
  return new Set(
    rivals.filter((item) => {
      const last = latest.get(sortOf(item)) ?? item;
      return last !== item && last.syncedAt >= item.syncedAt;
    }),
  );
}

/** The fate of each of `items`, in their order. */
export function fatesOf(items: StoredItem[]): Fate[] {
  const rivals = items.filter(competes);
  const winner = winnerOf(rivals);
  const decisions = items.map((item) => decisionOf(item, items, winner));
  const said = items.filter(
    ({ act }, index) => act === null && [null, 'accepted'].includes(decisions[index] ?? null),
  );
  const lastWords = lastWordsOf(said);
  const spent = spentAmong(rivals);

  return items.map((item, index) => {
    const decision = decisions[index] ?? null;
    const waits = item.heldReason !== null && decision === null;
    const differs = item.value !== (winner?.value ?? null) && !isUndo(item);
    return {
      stands: item === winner,
      lost: differs && !waits && lastWords.includes(item),
      decision,
      spent: spent.has(item),
    };
  });
}
