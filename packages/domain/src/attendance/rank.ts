export interface Ranked {
  /** The item's id. */
  id: string;
  /** Its `clientMarkedAt`, in epoch milliseconds. */
  stamp: number;
  /** It came from "Mark all present" or "Rest absent", or undoes one, and not from a tap. */
  fill: boolean;
  /** The server distrusted its stamp on arrival. */
  doubtful: boolean;
}

export interface Contender extends Ranked {
  /** Null clears a mark or, in a fill, undoes one. */
  value: string | null;
  /** A device, which undoes only the fills that it shows, leaves it out. */
  markedBy?: string;
}

/** A sound stamp counts as later than a doubtful one, and ties go to the greater id. */
export function isLater(item: Ranked, other: Ranked): boolean {
  if (item.doubtful !== other.doubtful) return other.doubtful;
  if (item.stamp !== other.stamp) return item.stamp > other.stamp;
  return item.id > other.id;
}

/** A total order: a tap beats a fill, then the later one wins. `winnerOf` adds what clears do. */
export function outranks(item: Ranked, other: Ranked): boolean {
  return item.fill === other.fill ? isLater(item, other) : other.fill;
}

function isWipe({ value, fill, doubtful }: Contender): boolean {
  return value === null && (fill || !doubtful);
}

/** A sound clear wipes all that came before it, and an undo only its author's fills. */
function wipes(wipe: Contender, item: Contender): boolean {
  return isLater(wipe, item) && (!wipe.fill || (item.fill && item.markedBy === wipe.markedBy));
}

/**
 * The item that stands, of those about one subject of one session, in whatever order they are
 * given: the highest-ranked that nothing wiped. A wipe stands only when nothing else is left.
 */
export function winnerOf<Item extends Contender>(items: Item[]): Item | undefined {
  // The latest wipes the most, so it is tried first.
  const allWipes = items.filter(isWipe).sort((a, b) => (isLater(a, b) ? -1 : 1));
  const left = items.filter((item) => !isWipe(item) && !allWipes.some((it) => wipes(it, item)));
  let best: Item | undefined;
  for (const item of left.length > 0 ? left : allWipes) {
    if (!best || outranks(item, best)) best = item;
  }
  return best;
}
