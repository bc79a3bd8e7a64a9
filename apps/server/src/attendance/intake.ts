import { setImmediate as nextTurn } from 'node:timers/promises';

import { MAX_BATCH_ITEMS } from '@makerspace/domain/attendance/marks';
import {
  type Batch,
  batchItemSchema,
  type BatchReply,
  type ItemResult,
} from '@makerspace/domain/attendance/schemas';
import { toIso } from '@makerspace/domain/time';

import type { OpenContext } from '../context';
import { problems } from '../http/problems';
import type { Actor } from '../policy';
import { recordBatches, type Submission } from './batches';
import { createIntakeThread } from './intake-thread';

/** A commit takes no further batch once it has this many items, so that none runs for long. */
const ITEMS_PER_COMMIT = 2000;

interface Waiting {
  submission: Submission;
  resolve(results: ItemResult[]): void;
  reject(error: unknown): void;
}

export interface Intake {
  take(actor: Actor, batch: Batch): Promise<BatchReply>;
  stop(): Promise<void>;
}

/**
 * Batches that arrive together share one transaction, and so one wait for the disk. None is
 * answered before its commit.
 */
export function createIntake(ctx: OpenContext): Intake {
  const thread = ctx.sqliteFile ? createIntakeThread(ctx, ctx.sqliteFile) : undefined;
  const waiting: Waiting[] = [];
  let draining: Promise<void> | undefined;

  function takeGroup(): Waiting[] {
    let items = 0;
    const last = waiting.findIndex(
      (it) => (items += it.submission.items.length) >= ITEMS_PER_COMMIT,
    );
    return waiting.splice(0, last === -1 ? waiting.length : last + 1);
  }

  async function drain(): Promise<void> {
    await nextTurn();
    while (waiting.length > 0) {
      const group = takeGroup();
      const submissions = group.map((it) => it.submission);
      await (thread?.record(submissions) ?? recordBatches(ctx, submissions)).then(
        (results) => results.forEach((own, index) => group[index]?.resolve(own)),
        (error: unknown) => group.forEach((it) => it.reject(error)),
      );
    }
    draining = undefined;
  }

  async function take(actor: Actor, { batchId, deviceTime, items }: Batch): Promise<BatchReply> {
    if (items.length > MAX_BATCH_ITEMS) {
      throw problems.too_large({ message: `A batch holds at most ${MAX_BATCH_ITEMS} items.` });
    }
    const results = await new Promise<ItemResult[]>((resolve, reject) => {
      const submission = {
        actor,
        receivedAt: ctx.now(),
        deviceTime: deviceTime === undefined ? undefined : new Date(deviceTime).getTime(),
        items: items.map((item) => batchItemSchema.safeParse(item).data),
      };
      waiting.push({ submission, resolve, reject });
      draining ??= drain();
    });
    return { batchId, serverTime: toIso(ctx.now()), results };
  }

  async function stop(): Promise<void> {
    await draining;
    await thread?.stop();
  }

  return { take, stop };
}
