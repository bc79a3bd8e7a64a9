// Rank and waiting as docs/sync.md words them, stated again with none of the product's code. Each
// function takes the stored items about one child or note of one session.
export const isEntry = (item) => item.kind === 'mark' || item.kind === 'note';
export const isUndo = (item) => item.fill === true && item.value === null;
export const waits = (item) => item.held !== undefined && item.decision === undefined;

/** Sorts as text. A doubtful stamp counts as older than any sound one. */
const timeOf = (item) => [item.doubtful ? 0 : 1, item.clientMarkedAt, item.id].join();

/** Replays the items in time: a clear sweeps the table, and an undo picks up its author's fills. */
export function winnerAmong(items) {
  const sorted = items
    .filter((it) => isEntry(it) && !it.held)
    .sort((a, b) => (timeOf(a) < timeOf(b) ? -1 : 1));
  let [table, clear, undo] = [[], undefined, undefined];
  for (const item of sorted) {
    if (isUndo(item))
      [table, undo] = [table.filter((it) => !it.fill || it.userId !== item.userId), item];
    else if (item.value === null && !item.doubtful) [table, clear] = [[], item];
    else table.push(item);
  }
  return table.findLast((item) => !item.fill) ?? table.at(-1) ?? clear ?? undo;
}

/** Whether one user said `item` after `other`. Where a clock is in doubt, arrival tells. */
export function follows(item, other) {
  if (item.userId !== other.userId) return false;
  if ((item.doubtful || other.doubtful) && item.arrivedAt !== other.arrivedAt)
    return item.arrivedAt > other.arrivedAt;
  return item.doubtful === other.doubtful && timeOf(item) > timeOf(other);
}

/** Ends the wait of each request that its author has since replaced or taken back. */
export function closeRequests(items) {
  const winner = winnerAmong(items);
  for (const request of items.filter((it) => waits(it) && isEntry(it))) {
    const since = items.filter((item) => follows(item, request));
    const fillCounts = request.fill || request.value === null;
    const replaced = since.some((it) => isEntry(it) && !isUndo(it) && (!it.fill || fillCounts));
    const withdrawn =
      since.some((it) => it.kind === 'withdrawal' || (isUndo(it) && request.fill)) ||
      (isUndo(request) && !(winner?.fill && winner.userId === request.userId));
    if (replaced || withdrawn) request.decision = replaced ? 'replaced' : 'withdrawn';
  }
}
