// What outlives a committed delete: the child's folder, and old pages in SQLite's files.
import { sql } from 'kysely';

import type { Context } from '../context';
import { isSqlite } from '../db/sqlite';

/** A failure is logged, since the rows are gone whatever happens. `finishErasures` tries again. */
export function removeErasedFiles({ files, log }: Context, studentId: string): Promise<void> {
  return files
    .removeStudent(studentId)
    .catch((err: unknown) => log.error({ err }, "An erased child's files could not be removed"));
}

/**
 * Empties the write-ahead log, which holds earlier versions of each page. A backup that is reading
 * prevents that, and waiting for it would stall every request, so it is left to the hourly job.
 */
export async function wipeDeletedRows({ db }: Context): Promise<void> {
  if (!isSqlite(db)) return;
  await db.connection().execute(async (own) => {
    const { rows } = await sql<{ timeout: number }>`pragma busy_timeout`.execute(own);
    await sql`pragma busy_timeout = 0`.execute(own);
    try {
      await sql`pragma wal_checkpoint(truncate)`.execute(own);
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(rows[0]?.timeout)}`.execute(own);
    }
  });
}

/** Completes erasures that a crash, a backup or an upload in flight left something of. */
export async function finishErasures(ctx: Context): Promise<void> {
  const erased = await ctx.db
    .selectFrom('auditLog')
    .select('subjectId')
    .where('action', '=', 'student_erased')
    .execute();
  for (const { subjectId } of erased) if (subjectId) await removeErasedFiles(ctx, subjectId);
  await wipeDeletedRows(ctx);
}
