// Files that were stored before projects had folders and public copies of their own.
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';

import { id } from '@makerspace/domain/fields';
import * as z from 'zod';

import type { Context } from '../../platform/context';
import { withScratchFolder } from '../../platform/files/scratch';
import { enqueue, type Job } from '../../platform/jobs/job';
import { write } from '../../platform/write';
import { drawPages } from './cleaning/clean';
import { removeFiles } from './discarding';
import { filesOf, isPdf, type StoredFile } from './files';
import { announceProjects, lockProject } from './makers';
import { insertPublicCopy, keepPublicCopy, type PublicCopy, withNewFiles } from './storing';

async function undrawnPdf(ctx: Context, projectId: string): Promise<StoredFile | undefined> {
  return (await filesOf(ctx, projectId)).find((file) => isPdf(file) && file.publicBytes === null);
}

/** A PDF that was uploaded meanwhile came with its own copy, so an undrawn one is still the same. */
async function recordCopy(tx: Context, projectId: string, copy: PublicCopy): Promise<void> {
  await lockProject(tx, projectId);
  if (!(await undrawnPdf(tx, projectId))) return;
  await insertPublicCopy(tx, projectId, copy);
  await announceProjects(tx, projectId);
}

export const drawPublicPdf: Job<{ projectId: string }> = {
  kind: 'draw_public_pdf',
  input: z.object({ projectId: id }),
  async run(ctx, { projectId }) {
    const { pdf, pages = 0 } = (await undrawnPdf(ctx, projectId)) ?? {};
    if (!pdf) return;
    await withScratchFolder(async (folder) => {
      await copyFile(ctx.files.locate(pdf), join(folder, 'pdf'));
      const publicBytes = await drawPages(folder, pages);
      await withNewFiles(ctx, projectId, async (keep) => {
        const copy = await keepPublicCopy(keep, { folder, pages, publicBytes });
        await write(ctx, (tx) => recordCopy(tx, projectId, copy));
      });
    });
  },
  giveUp: {
    afterAttempts: 30,
    record: (tx, { projectId }) => recordCopy(tx, projectId, { path: null, bytes: 0, pages: [] }),
  },
};

/** Call it before a project gains a child, since erasing the first would take that child's folder. */
export async function moveOutOfChildFolder(ctx: Context, projectId: string): Promise<void> {
  for (const { id, thumb, medium, full, pdf } of await filesOf(ctx, projectId)) {
    if (!thumb.startsWith('students/')) continue;
    await withNewFiles(ctx, projectId, async (keep) => {
      const moved = {
        thumb: await keep(ctx.files.locate(thumb), 'webp'),
        medium: await keep(ctx.files.locate(medium), 'webp'),
        full: await keep(ctx.files.locate(full), 'jpg'),
        pdf: pdf && (await keep(ctx.files.locate(pdf), 'pdf')),
      };
      await write(ctx, async (tx) => {
        await lockProject(tx, projectId);
        await tx.db
          .updateTable('projectFiles')
          .set(moved)
          .where((eb) => eb.and({ projectId, id, thumb }))
          .execute();
        await enqueue(tx, removeFiles, [{ paths: [thumb, medium, full, ...(pdf ? [pdf] : [])] }]);
      });
    });
  }
}
