import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { ProjectFileRow } from '../../platform/db/tables/projects';

/** Deletes files' rows and lists their paths in one write, so no crash strands them on the disk. */
export async function discard({ db }: Context, files: ProjectFileRow[]): Promise<void> {
  for (const { projectId, id, thumb, medium, full, pdf } of files) {
    await db
      .deleteFrom('projectFiles')
      .where((eb) => eb.and({ projectId, id }))
      .execute();
    const paths = [thumb, medium, full, pdf].filter((path) => path !== null);
    await db
      .insertInto('discardedFiles')
      .values(paths.map((path) => ({ path })))
      .execute();
  }
}

/** Call it after the commit. What it cannot remove stays listed for the next call. */
export async function removeDiscarded({ db, files, log }: Context): Promise<void> {
  try {
    const paths = (await db.selectFrom('discardedFiles').select('path').execute()).map(
      ({ path }) => path,
    );
    if (paths.length === 0) return;
    await files.remove(paths);
    await db.deleteFrom('discardedFiles').where('path', 'in', anyOf(db, paths)).execute();
  } catch (error) {
    log.error({ err: error }, 'Discarded files could not be removed');
  }
}
