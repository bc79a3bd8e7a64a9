// What outlives a committed delete: the child's folder, and old pages in SQLite's files.
import { HOUR_MS } from '@makerspace/domain/time';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { isSqlite } from '../../platform/db/sqlite';

/** Requests wait while the database is rewritten, so a larger one is left to the operator. */
const MAX_REWRITTEN_BYTES = 200e6;

/** Long enough for a commit of marks that is under way on the intake's thread. */
const COMMIT_WAIT_MS = 500;

/** A failure is logged, since the rows are gone whatever happens. `finishErasures` tries again. */
export function removeErasedFiles({ files, log }: Context, studentId: string): Promise<void> {
  return files
    .removeStudent(studentId)
    .catch((err: unknown) => log.error({ err }, "An erased child's files could not be removed"));
}

/**
 * The write-ahead log holds earlier versions of each page. A backup that is reading keeps it from
 * being emptied, and waiting long for that would stall every request, so the hourly job tries again.
 */
function emptyLog({ db }: Context): Promise<void> {
  return db.connection().execute(async (own) => {
    const { rows } = await sql<{ timeout: number }>`pragma busy_timeout`.execute(own);
    await sql`pragma busy_timeout = ${sql.lit(COMMIT_WAIT_MS)}`.execute(own);
    try {
      await sql`pragma wal_checkpoint(truncate)`.execute(own);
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

/** Completes erasures that a crash, a backup or an upload in flight left something of. */
export async function finishErasures(ctx: Context): Promise<void> {
  const erased = await ctx.db
    .selectFrom('auditLog')
    .select(['subjectId', 'at'])
    .where('action', '=', 'student_erased')
    .execute();
  for (const { subjectId } of erased) if (subjectId) await removeErasedFiles(ctx, subjectId);
  if (erased.some(({ at }) => ctx.now() - at < 2 * HOUR_MS)) await wipeDeletedRows(ctx);
  else if (isSqlite(ctx.db)) await emptyLog(ctx);
}
