import { MAX_BATCH_ITEMS } from '@makerspace/domain/attendance/marks';
import {
  attendanceItemSchema,
  type Batch,
  type BatchReply,
} from '@makerspace/domain/attendance/schemas';
import { toIso } from '@makerspace/domain/time';

import type { OpenContext } from '../../platform/context';
import { problems } from '../../platform/http/problems';
import type { Actor } from '../../policy';
import { readReceipts, writeReceipt } from './receipts';
import { createRecorder } from './recorder';
import { createRecorderThread } from './recorder-thread';

export interface Intake {
  take(actor: Actor, batch: Batch): Promise<BatchReply>;
  stop(): Promise<void>;
}

/** Checks each batch's items, and answers once they are stored. */
export function createIntake(ctx: OpenContext): Intake {
  // Another thread cannot reach a database that is in this one's memory.
  const isInMemory = !ctx.sqliteFile && !ctx.config.DATABASE_URL;
  const { record, stop } = isInMemory ? createRecorder(ctx) : createRecorderThread(ctx);

  async function take(actor: Actor, batch: Batch): Promise<BatchReply> {
    const { batchId, deviceTime, receipts } = batch;
    if (batch.items.length > MAX_BATCH_ITEMS) {
      throw problems.too_large({ message: `A batch holds at most ${MAX_BATCH_ITEMS} items.` });
    }
    const items = batch.items.map((item) => attendanceItemSchema.safeParse(item).data);
    const results = await record({
      actor,
      receivedAt: ctx.now(),
      deviceTime: deviceTime === undefined ? undefined : new Date(deviceTime).getTime(),
      items,
      rulings: receipts && readReceipts(ctx.secret, actor.userId, receipts),
    });
    const receipt = writeReceipt(ctx.secret, actor.userId, items, results);
    return { batchId, serverTime: toIso(ctx.now()), results, epoch: ctx.epoch, receipt };
  }

  return { take, stop };
}
