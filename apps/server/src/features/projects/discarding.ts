import { id } from '@makerspace/domain/fields';
import * as z from 'zod';

import type { Context } from '../../platform/context';
import { enqueue, type Job, runNow } from '../../platform/jobs/job';
import { filesOf, isPdf, type StoredFile } from './files';

export const removeFiles: Job<{ paths: string[] }> = {
  kind: 'remove_files',
  input: z.object({ paths: z.array(z.string()) }),
  run: ({ files }, { paths }) => files.remove(paths),
};

/** Also takes whatever a crash left in the folder with no row. */
export const removeProjectFolder: Job<{ projectId: string }> = {
  kind: 'remove_project_folder',
  input: z.object({ projectId: id }),
  async run({ db, files }, { projectId }) {
    const madeAgain = db.selectFrom('projects').select('id').where('id', '=', projectId);
    if (!(await madeAgain.executeTakeFirst())) await files.removeProject(projectId);
  },
};

async function deletePublicCopy({ db }: Context, projectId: string): Promise<(string | null)[]> {
  const paths = [];
  for (const table of ['publicPdfs', 'publicPdfPages'] as const) {
    const rows = db.deleteFrom(table).where('projectId', '=', projectId).returning('path');
    paths.push(...(await rows.execute()).map(({ path }) => path));
  }
  return paths;
}

/** Deletes files' rows and queues their removal in one write, so no crash strands them on the disk. */
export async function discard(tx: Context, files: StoredFile[]): Promise<void> {
  for (const file of files) {
    const { projectId, id, thumb, medium, full, pdf } = file;
    await tx.db
      .deleteFrom('projectFiles')
      .where((eb) => eb.and({ projectId, id }))
      .execute();
    const drawn = isPdf(file) ? await deletePublicCopy(tx, projectId) : [];
    const paths = [thumb, medium, full, pdf, ...drawn].filter((path) => path !== null);
    await enqueue(tx, removeFiles, [{ paths }]);
  }
}

export async function discardProject(tx: Context, projectId: string): Promise<void> {
  await discard(tx, await filesOf(tx, projectId));
  await tx.db.deleteFrom('projects').where('id', '=', projectId).execute();
  await enqueue(tx, removeProjectFolder, [{ projectId }]);
}

/** An erasure does not answer while the files are still on the disk. Call it after the commit. */
export async function removeDiscarded(ctx: Context): Promise<void> {
  await runNow(ctx, removeFiles);
  await runNow(ctx, removeProjectFolder);
}
