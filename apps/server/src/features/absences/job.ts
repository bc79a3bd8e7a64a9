import * as z from 'zod';

import type { DataContext } from '../../platform/context';
import { enqueue, type Job, runTogether } from '../../platform/jobs/job';
import { isRecent, settleNotices } from './notices';

/** Lets the batches of one sync, and of all hubs, share a run, and stays well within 10 s. */
export const GATHER_MS = 3000;

export const tellAbsences: Job<string[]> = {
  kind: 'tell_absences',
  input: z.array(z.string()),
  run: (ctx) => runTogether(ctx, tellAbsences, (tx, inputs) => settleNotices(tx, inputs.flat())),
};

type Items = Iterable<{ value: string | null }>;

function hasAbsence(items: Items): boolean {
  for (const { value } of items) if (value === 'absent') return true;
  return false;
}

/** Part of every sync, so it adds one row to a commit at most, and leaves the work to the job. */
export function noteAbsences(
  tx: DataContext,
  registers: { session: { id: string; startsAt: number }; added: Items; changed: Items }[],
): Promise<void> {
  const now = tx.now();
  const sessionIds = registers
    .filter((it) => hasAbsence(it.changed) || (hasAbsence(it.added) && isRecent(it.session, now)))
    .map(({ session }) => session.id);
  return enqueue(tx, tellAbsences, sessionIds.length > 0 ? [sessionIds] : [], now + GATHER_MS);
}
