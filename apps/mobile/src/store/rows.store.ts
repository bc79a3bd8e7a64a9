import type { LocalCopy } from '@makerspace/sync/additions';
import { keep } from '@makerspace/sync/queue-changes';
import type { QueueContents } from '@makerspace/sync/queue-records';
import { type Row, rowsOf } from '@makerspace/sync/register-rows';
import { useSyncExternalStore } from 'react';

import { useOfflineStore } from './offline.store';
import { useQueueStore } from './queue.store';

type Rows = Record<string, Row>;

/** Long enough for the frame that shows a tap to be painted first. */
const LAG_MS = 100;

const latest = new Map<string, { copy: LocalCopy; queue: QueueContents; rows: Rows }>();

/** A session's register, worked out once for all its tiles. An unchanged row stays one object. */
export function currentRows(sessionId: string): Rows {
  const copy = useOfflineStore.getState();
  const queue = useQueueStore.getState();
  const before = latest.get(sessionId);
  if (before?.copy === copy && before.queue === queue) return before.rows;
  const rows = rowsOf(copy, queue, sessionId);
  for (const [key, row] of Object.entries(rows)) rows[key] = keep(before?.rows[key] ?? row, row);
  latest.set(sessionId, { copy, queue, rows });
  return rows;
}

function subscribe(listener: () => void): () => void {
  const stops = [useOfflineStore.subscribe(listener), useQueueStore.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

export function useRows<Value>(sessionId: string, select: (rows: Rows) => Value): Value {
  return useSyncExternalStore(subscribe, () => select(currentRows(sessionId)));
}

function subscribeLate(listener: () => void): () => void {
  return subscribe(() => setTimeout(listener, LAG_MS));
}

/** The whole register a moment after each change, for what sums it up. */
export function useLaggingRows(sessionId: string): Rows {
  return useSyncExternalStore(subscribeLate, () => currentRows(sessionId));
}
