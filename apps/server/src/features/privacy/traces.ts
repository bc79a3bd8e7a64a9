// What outlives a committed delete: the child's folder, and old pages in SQLite's files.
import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { MINUTE_MS } from '@makerspace/domain/time';
import { sql } from 'kysely';
import * as z from 'zod';

import type { Context } from '../../platform/context';
import { isSqlite } from '../../platform/db/sqlite';
import { enqueue, type Job } from '../../platform/jobs/job';

/** Requests wait while the database is rewritten, so a larger one is left to the operator. */
const MAX_REWRITTEN_BYTES = 200e6;

/** Long enough for a commit of marks that is under way on the intake's thread. */
const COMMIT_WAIT_MS = 500;

/** By then a file that was being written has landed, and a run of erasures has ended. */
const SECOND_PASS_MS = MINUTE_MS;

/** About 500 children. A job that has grown to this takes no more. */
const FULL_JOB_LENGTH = 24_000;

/** A failure is logged, since the rows are gone whatever happens. `finishErasure` tries again. */
export async function removeErasedFiles(
  { files, log }: Context,
  studentIds: string[],
): Promise<void> {
  await Promise.all(studentIds.map((id) => files.removeStudent(id))).catch((err: unknown) =>
    log.error({ err }, "An erased child's files could not be removed"),
  );
}

/**
 * The write-ahead log holds earlier versions of each page. A backup that is reading keeps it from
 * being emptied, and waiting long for that would stall every request, so this throws then.
 */
export async function emptyLog({ db }: Context): Promise<void> {
  if (!isSqlite(db)) return;
  await db.connection().execute(async (own) => {
    const { rows } = await sql<{ timeout: number }>`pragma busy_timeout`.execute(own);
    await sql`pragma busy_timeout = ${sql.lit(COMMIT_WAIT_MS)}`.execute(own);
    try {
      const checkpoint = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(own);
      if (checkpoint.rows[0]?.busy) throw new Error('A reader holds the write-ahead log');
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(rows[0]?.timeout)}`.execute(own);
    }
  });
}

/** SQLite zeroes what is deleted, but now and then a page keeps a copy of a row that it moved. */
async function rewriteIfSmall({ db }: Context): Promise<void> {
  const { rows } = await sql`select 1 from pragma_page_count(), pragma_page_size()
    where page_count * page_size <= ${MAX_REWRITTEN_BYTES}`.execute(db);
  if (rows.length > 0) await sql`vacuum`.execute(db);
}

export async function wipeDeletedRows(ctx: Context): Promise<void> {
  if (!isSqlite(ctx.db)) return;
  for (const step of [rewriteIfSmall, emptyLog]) {
    await step(ctx).catch((err: unknown) => ctx.log.error({ err }, 'Deleted rows were not wiped'));
  }
}

/** A job names a folder by this, so that its row is no trace of the child either. */
const digestOf = (studentId: string): string => hash('sha256', studentId, 'base64url');

/** Removes what a crash, a backup or a file in flight left of erased children and closed accounts. */
export const finishErasure: Job<string[]> = {
  kind: 'finish_erasure',
  input: z.array(z.string()),
  async run(ctx, digests) {
    const erased = new Set(digests);
    const folder = join(ctx.files.root, 'students');
    for (const id of existsSync(folder) ? await readdir(folder) : [])
      if (erased.has(digestOf(id))) await ctx.files.removeStudent(id);
    if (!isSqlite(ctx.db)) return;
    // While a backup reads, this fails at its first step, and spares the rewrite.
    for (const step of [emptyLog, rewriteIfSmall, emptyLog]) await step(ctx);
  },
};

/** It takes over the job that is waiting, so a run of erasures rewrites the database once. */
export async function scheduleFinish(tx: Context, studentIds: string[] = []): Promise<void> {
  const waiting = await tx.db
    .deleteFrom('jobs')
    .where('runAt', '>', tx.now())
    .where('kind', '=', finishErasure.kind)
    .where((eb) => eb(eb.fn<number>('length', ['input']), '<', FULL_JOB_LENGTH))
    .returning('input')
    .execute();
  const earlier = waiting.flatMap(({ input }) => finishErasure.input.parse(JSON.parse(input)));
  const digests = [...earlier, ...studentIds.map(digestOf)];
  await enqueue(tx, finishErasure, [digests], tx.now() + SECOND_PASS_MS);
}
