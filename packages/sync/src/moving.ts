import type { Clock } from './clock';
import type { ItemOf, OutboxItem } from './kinds/index';
import type { Queue } from './queue';
import { idsOf } from './queue-items';

export type MovableItem = ItemOf<'mark' | 'note' | 'newcomer'>;

export function isMovable(item: OutboxItem): item is MovableItem {
  return item.kind === 'mark' || item.kind === 'note' || item.kind === 'newcomer';
}

/**
 * Gives all that is queued for a session which the server lacks to another session. The copies keep
 * their times, so they rank, and meet the register's lock, as the originals would have.
 */
export async function moveToSession(
  { clock, queue }: { clock: Clock; queue: Queue },
  fromId: string,
  sessionId: string,
): Promise<void> {
  const stranded = queue.store
    .getState()
    .items.filter((it) => isMovable(it) || it.kind === 'session' || it.kind === 'withdrawal')
    .filter((item) => item.sessionId === fromId);
  const add = stranded.filter(isMovable).map(({ resent, ...item }) => ({
    ...item,
    id: clock.newId(),
    sessionId,
    // The phone's clock may have been put right in the weeks since.
    clockOffsetMs: resent ? undefined : item.clockOffsetMs,
    resent: resent && { publicCode: resent.publicCode },
  }));
  await queue.putBack(add, idsOf(stranded));
}
