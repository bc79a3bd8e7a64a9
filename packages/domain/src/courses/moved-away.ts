// A session that release 1.0.0 moved, or that moved with its whole series, has no record of where
// from. No session is ever deleted, so the gap that it left in its weekly slot shows that.
import type { SessionSummary } from '../sessions/schemas';
import { isRegular, sharesSlot, slotOf } from '../sessions/slots';
import { DAY_MS } from '../time';

const WEEK_MS = 7 * DAY_MS;

/** Those of the `vacant` starts that a moved session has left: one at most for each. */
export function startsLeftBehind(vacant: number[], ofCourse: SessionSummary[]): Set<number> {
  const regular = ofCourse.filter(isRegular);
  const inSlotOf = (start: number): SessionSummary[] =>
    regular.filter((session) => sharesSlot(session, start));

  const gaps = vacant.flatMap((start) => {
    const slot = inSlotOf(start);
    if (slot.length === 0) return [];
    const starts = slot.map(slotOf);
    const beyondSlot = Math.max(0, Math.min(...starts) - start, start - Math.max(...starts));
    const weekBefore = slot.find((session) => slotOf(session) === start - WEEK_MS);
    return { start, beyondSlot, isInMovedSeries: weekBefore?.status === 'changed' };
  });

  const left = new Set<number>();
  for (const session of regular.filter((it) => !it.plannedAt && it.status !== 'scheduled')) {
    const at = slotOf(session);
    const isChanged = session.status === 'changed';
    const isInNoSlot = inSlotOf(at).length === 1;
    if (!isChanged && !isInNoSlot) continue;
    const open = gaps.filter(({ start }) => !left.has(start));
    // With one sign alone it may never have moved, so it explains only a skipped week before it.
    const [likeliest] =
      isChanged && isInNoSlot
        ? open.sort(
            (a, b) =>
              a.beyondSlot - b.beyondSlot || Math.abs(a.start - at) - Math.abs(b.start - at),
          )
        : open.filter((gap) => gap.beyondSlot === 0 && gap.start < at && !gap.isInMovedSeries);
    if (likeliest) left.add(likeliest.start);
  }
  return left;
}
