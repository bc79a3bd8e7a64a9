import { setImmediate as nextTurn } from 'node:timers/promises';

import type { DataContext } from '../../platform/context';
import { recordBatches } from './batches';
import type { RuledResult } from './receipts';
import type { Submission } from './senders';

/** A commit takes no further batch once it has this many items, so that none runs for long. */
const ITEMS_PER_COMMIT = 2000;

export interface Recorder {
  /** Resolves only once the batch is committed. */
  record(submission: Submission): Promise<RuledResult[]>;
  /** Finishes the batches that it has taken. */
  stop(): Promise<void>;
}

export interface Reply {
  resolve(results: RuledResult[]): void;
  reject(error: unknown): void;
}

/** Batches that arrive together share one transaction, and so one wait for the disk. */
export function createRecorder(ctx: DataContext): Recorder {
  const waiting: (Reply & { submission: Submission })[] = [];
  let draining: Promise<void> | undefined;

  function takeGroup(): typeof waiting {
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
      await recordBatches(ctx, submissions).then(
        (results) => results.forEach((own, index) => group[index]?.resolve(own)),
        (error: unknown) => group.forEach((it) => it.reject(error)),
      );
    }
    draining = undefined;
  }

  return {
    record: (submission) =>
      new Promise((resolve, reject) => {
        waiting.push({ submission, resolve, reject });
        draining ??= drain();
      }),
    stop: async () => draining,
  };
}
