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
import { createRecorder } from './recorder';
import { createRecorderThread } from './recorder-thread';

export interface Intake {
  take(actor: Actor, batch: Batch): Promise<BatchReply>;
  stop(): Promise<void>;
}

/** Checks each batch's items, and answers once they are stored. */
export function createIntake(ctx: OpenContext): Intake {
  const { record, stop } = ctx.sqliteFile
    ? createRecorderThread(ctx, ctx.sqliteFile)
    : createRecorder(ctx);

  async function take(actor: Actor, { batchId, deviceTime, items }: Batch): Promise<BatchReply> {
    if (items.length > MAX_BATCH_ITEMS) {
      throw problems.too_large({ message: `A batch holds at most ${MAX_BATCH_ITEMS} items.` });
    }
    const results = await record({
      actor,
      receivedAt: ctx.now(),
      deviceTime: deviceTime === undefined ? undefined : new Date(deviceTime).getTime(),
      items: items.map((item) => attendanceItemSchema.safeParse(item).data),
    });
    return { batchId, serverTime: toIso(ctx.now()), results };
  }

  return { take, stop };
}
