import { subjectOf, valueOf } from '@makerspace/domain/attendance/marks';
import type { RegisterEntry } from '@makerspace/domain/attendance/offline-schemas';
import type { BatchItem } from '@makerspace/domain/attendance/schemas';
import { CLOCK_TOLERANCE_MS } from '@makerspace/domain/attendance/windows';

import type { BatchHandler, Envelope } from './handler';

export type MarkItem = Envelope & Extract<BatchItem, { kind: 'mark' }>;
export type NoteItem = Envelope & Extract<BatchItem, { kind: 'note' }>;
/** An item that sets one subject of a register. */
export type RegisterItem = MarkItem | NoteItem;

export function isRegisterItem(item: { kind: string }): item is RegisterItem {
  return item.kind === 'mark' || item.kind === 'note';
}

export function entryOf(item: RegisterItem): RegisterEntry {
  const entry = { value: valueOf(item), stamp: Date.parse(item.clientMarkedAt) };
  return item.kind === 'mark' && item.fill ? { ...entry, fill: true } : entry;
}

/** What marks and notes have in common. */
export const registerItem: Omit<BatchHandler<RegisterItem>, 'isWhole' | 'countsAs'> = {
  group: (item) => item.sessionId,
  target: (item) => `${item.sessionId}/${subjectOf(item)}`,

  entry(item, result, serverTime) {
    const winner = result.status === 'superseded' ? result.current : undefined;
    if (result.status !== 'applied' && winner === undefined) return undefined;
    const own = entryOf(item);
    const entry = winner === undefined ? own : { value: winner, stamp: own.stamp };
    const isDoubtful = own.stamp > serverTime + CLOCK_TOLERANCE_MS;
    return {
      sessionId: item.sessionId,
      subject: subjectOf(item),
      entry: isDoubtful ? { ...entry, doubtful: true } : entry,
    };
  },

  // Losing to an equal value is not worth a word.
  isNews: (item, result) =>
    result.status === 'superseded'
      ? result.current !== undefined && result.current !== valueOf(item)
      : result.status === 'held' &&
        result.decision !== 'replaced' &&
        result.decision !== 'withdrawn',
};
