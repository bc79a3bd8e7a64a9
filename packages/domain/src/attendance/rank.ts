export interface Ranked {
  /** The item's id. */
  id: string;
  /** Its `clientMarkedAt`, in epoch milliseconds. */
  stamp: number;
  /** It came from "mark all present" and not from a tap. */
  fill: boolean;
  /** The server distrusted its stamp on arrival. */
  doubtful: boolean;
}

/**
 * A total order on the items of one session and subject, so the winner does not depend on the
 * order of arrival: a tap beats a fill, then a sound stamp beats a doubtful one, then the later
 * stamp wins, then the greater id.
 */
export function outranks(item: Ranked, other: Ranked): boolean {
  if (item.fill !== other.fill) return other.fill;
  if (item.doubtful !== other.doubtful) return other.doubtful;
  if (item.stamp !== other.stamp) return item.stamp > other.stamp;
  return item.id > other.id;
}
