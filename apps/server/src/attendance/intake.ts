import { setImmediate as nextTurn } from 'node:timers/promises';

import { MAX_BATCH_ITEMS } from '@makerspace/domain/attendance/marks';
import {
  type Batch,
  batchItemSchema,
  type BatchReply,
  type ItemResult,
} from '@makerspace/domain/attendance/schemas';
import { toIso } from '@makerspace/domain/time';

import type { Context } from '../context';
import { problems } from '../http/problems';
import type { Actor } from '../policy';
import { write } from '../write';
import { recordBatches, type Submission } from './batches';

/** A commit takes no further batch once it has this many items, so that none runs for long. */
const ITEMS_PER_COMMIT = 2000;

interface Waiting extends Submission {
  resolve(results: ItemResult[]): void;
  reject(error: unknown): void;
}

/**
 * Returns the function that takes a batch. Batches that arrive together share one transaction,
 * and so one wait for the disk. None is answered before its commit.
 */
export function createIntake(ctx: Context): (actor: Actor, batch: Batch) => Promise<BatchReply> {
  const waiting: Waiting[] = [];
  let draining = false;

  function takeGroup(): Waiting[] {
    let items = 0;
    const last = waiting.findIndex((it) => (items += it.items.length) >= ITEMS_PER_COMMIT);
    return waiting.splice(0, last === -1 ? waiting.length : last + 1);
  }

  async function drain(): Promise<void> {
    draining = true;
    while (waiting.length > 0) {
      await nextTurn();
      const group = takeGroup();
      await write(ctx, (tx) => recordBatches(tx, group)).then(
        (results) => results.forEach((own, index) => group[index]?.resolve(own)),
        (error: unknown) => group.forEach((submission) => submission.reject(error)),
      );
    }
    draining = false;
  }

  return async (actor, { batchId, deviceTime, items }) => {
    if (items.length > MAX_BATCH_ITEMS) {
      throw problems.too_large({ message: `A batch holds at most ${MAX_BATCH_ITEMS} items.` });
    }
    const results = await new Promise<ItemResult[]>((resolve, reject) => {
      waiting.push({
        actor,
        receivedAt: ctx.now(),
        deviceTime: deviceTime === undefined ? undefined : new Date(deviceTime).getTime(),
        items: items.map((item) => batchItemSchema.safeParse(item).data),
        resolve,
        reject,
      });
      if (!draining) void drain();
    });
    return { batchId, serverTime: toIso(ctx.now()), results };
  };
}
