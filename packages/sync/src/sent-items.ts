import type { AttendanceItem, BatchReply, Receipt } from '@makerspace/domain/attendance/schemas';
import { stubOf } from '@makerspace/domain/recovery/rules';
import { sessionName } from '@makerspace/domain/sessions/name';

import { bestEffort } from './best-effort';
import { parseJson, readJson } from './json';
import type { Resent } from './kinds/handler';
import { handlerOf, type OutboxItem } from './kinds/index';
import type { OfflineCopy } from './offline-updates';
import type { Storage } from './ports';
import type { Queue } from './queue';
import { keyOf, placeOf, rewriteShelf, SENT_SHELF } from './shelf';

/** In place of an epoch: the items are back in the queue, and only their receipt is kept. */
const REQUEUED = 'requeued';

type SentItem = OutboxItem & AttendanceItem;

interface SentBatch {
  sealed: string;
  /** Only its stub is left of an item that is back in the queue, or whose child was erased. */
  items: (SentItem | string)[];
}

type Heard = Pick<BatchReply, 'epoch' | 'serverTime'>;

/** One user's acknowledged batches. They lie apart from the queue, so no tap or start reads them. */
export interface SentItems {
  keep(reply: BatchReply, stored: OutboxItem[]): Promise<void>;
  /** Queues what another epoch acknowledged, and resolves with whether there was any. */
  requeue(heard: Heard): Promise<boolean>;
  receiptsFor(items: OutboxItem[]): Promise<Receipt[] | undefined>;
}

interface Owner {
  userId: string;
  queue: Queue;
  /** False once the queue has passed to another user. */
  isWanted(): boolean;
  copy?(): OfflineCopy;
  /** Hears how many items found no room in the queue. */
  onOwed?(count: number): void;
}

function isSentItem(item: OutboxItem | string): item is SentItem {
  return typeof item !== 'string' && !handlerOf(item).send;
}

function stubsOf({ items }: SentBatch): string[] {
  return items.map((item) => (isSentItem(item) ? stubOf(item) : item));
}

/** The next refresh may take an item's session or child off the device. */
function namesOf(item: SentItem, copy?: OfflineCopy): Omit<Resent, 'receiptKey'> {
  const session = copy?.sessions.find(({ id }) => id === item.sessionId);
  const students = copy?.hubs.flatMap((hub) => hub.students) ?? [];
  const student = students.find(({ id }) => 'studentId' in item && id === item.studentId);
  return {
    session: session && { courseTitle: sessionName(session), startsAt: session.startsAt },
    publicCode: student?.publicCode,
  };
}

export function sentItems(storage: Storage, owner: Owner): SentItems {
  const { userId, queue, isWanted, copy, onOwed } = owner;

  /** In this order, a crash can send an item twice, but cannot lose it or its receipt. */
  async function requeueBatch(key: string, batch: SentBatch, keptAt: number): Promise<void> {
    const receiptKey = keyOf(SENT_SHELF, { ...placeOf(key), epoch: REQUEUED, keptAt });
    await storage.write([[receiptKey, JSON.stringify({ ...batch, items: stubsOf(batch) })]]);
    await queue.putBack(
      batch.items
        .filter(isSentItem)
        .map((item) => ({ ...item, resent: { receiptKey, ...namesOf(item, copy?.()) } })),
    );
    await storage.remove([key]);
  }

  return {
    async keep({ batchId: id, serverTime, epoch = '', receipt: sealed }, stored) {
      if (!sealed) return;
      const key = keyOf(SENT_SHELF, { owner: userId, epoch, keptAt: Date.parse(serverTime), id });
      const batch: SentBatch = { sealed, items: stored.filter(isSentItem) };
      await storage.write([[key, JSON.stringify(batch)]]);
    },

    async requeue({ epoch = '', serverTime }) {
      const counts = { queued: 0, owed: 0 };
      for (const key of await storage.keys(`${SENT_SHELF}${userId}/`)) {
        if ([epoch, REQUEUED].includes(placeOf(key).epoch)) continue;
        const batch = await readJson<SentBatch>(storage, key);
        if (!batch || !isWanted()) continue;
        const isQueued = await bestEffort(requeueBatch(key, batch, Date.parse(serverTime)));
        counts[isQueued ? 'queued' : 'owed'] += batch.items.filter(isSentItem).length;
      }
      onOwed?.(counts.owed);
      return counts.queued > 0;
    },

    async receiptsFor(items) {
      const keys = new Set(items.flatMap(({ resent }) => resent?.receiptKey ?? []));
      if (!keys.size) return undefined;
      return (await storage.read([...keys]))
        .flatMap((text) => parseJson<SentBatch>(text) ?? [])
        .map((batch) => ({ sealed: batch.sealed, stubs: stubsOf(batch) }));
    },
  };
}

/** Drops these items from the batches of every user of the device. */
export function forgetSent(storage: Storage, isGone: (item: OutboxItem) => boolean): Promise<void> {
  return rewriteShelf<SentBatch>(storage, SENT_SHELF, (batch) => ({
    ...batch,
    items: batch.items.map((item) => (isSentItem(item) && isGone(item) ? stubOf(item) : item)),
  }));
}
