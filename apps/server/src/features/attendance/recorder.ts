import { setImmediate as nextTurn } from 'node:timers/promises';

import pLimit from 'p-limit';

import type { DataContext } from '../../platform/context';
import { isSqlite } from '../../platform/db/sqlite';
import { type Attempt, recordBatches } from './batches';
import { watchHubs } from './hub-locks';
import type { RuledResult } from './receipts';
import type { Submission } from './senders';

/** A commit takes no further batch once it has this many items, so that none runs for long. */
const ITEMS_PER_COMMIT = 2000;
/** PostgreSQL stores one commit while the next is being judged. */
const POSTGRES_COMMITS_AT_ONCE = 2;

export interface Recorder {
  /** Resolves only once the batch is committed. */
  record(submission: Submission): Promise<RuledResult[]>;
  /** Finishes the batches that it has taken. */
  stop(): Promise<void>;
}

export interface Reply<Result> {
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Batches that arrive together share one transaction, and so one wait for the disk. */
export function createRecorder(ctx: DataContext): Recorder {
  const waiting: (Reply<Attempt> & { submission: Submission })[] = [];
  const unanswered = new Set<Promise<unknown>>();
  const inTurn = pLimit(isSqlite(ctx.db) ? 1 : POSTGRES_COMMITS_AT_ONCE);
  const untilFree = watchHubs(ctx.db);

  function takeGroup(): typeof waiting {
    let items = 0;
    const last = waiting.findIndex(
      (it) => (items += it.submission.items.length) >= ITEMS_PER_COMMIT,
    );
    return waiting.splice(0, last === -1 ? waiting.length : last + 1);
  }

  async function commitGroup(): Promise<void> {
    if (waiting.length > 0) await nextTurn();
    const group = takeGroup();
    if (group.length === 0) return;
    const submissions = group.map((it) => it.submission);
    await recordBatches(ctx, submissions, 'skip').then(
      (attempts) => attempts.forEach((own, index) => group[index]?.resolve(own)),
      (error: unknown) => group.forEach((it) => it.reject(error)),
    );
  }

  /** A batch whose hub is locked stands aside until it is free, and so delays no other. */
  async function store(submission: Submission): Promise<RuledResult[]> {
    const attempt = await new Promise<Attempt>((resolve, reject) => {
      waiting.push({ submission, resolve, reject });
      void inTurn(commitGroup);
    });
    if (Array.isArray(attempt)) return attempt;
    await untilFree(attempt.lockedHubId);
    return store(submission);
  }

  return {
    record(submission) {
      const stored = store(submission).finally(() => unanswered.delete(stored));
      unanswered.add(stored);
      return stored;
    },
    stop: async () => void (await Promise.allSettled(unanswered)),
  };
}
