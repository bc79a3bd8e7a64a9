import { createReadStream } from 'node:fs';
import { join } from 'node:path';

import { MAX_IMAGES } from '@makerspace/domain/projects/limits';

import type { Context } from '../../platform/context';
import type { ProjectFileRow } from '../../platform/db/tables/projects';
import { withScratchFolder } from '../../platform/files/scratch';
import type { Extension } from '../../platform/files/store';
import { writeProject } from './changes';
import { cleanUpload, type FileKind } from './cleaning/clean';
import { discard, removeDiscarded } from './discarding';
import { projectProblems } from './problems';
import { filesOf, isPdf, type ProjectRef } from './queries';

export interface Upload {
  kind: FileKind;
  /** A file that the project already has under this id stays as it is. */
  id: string;
  /** Writes the file, as it was sent, to a path. */
  receive(path: string): Promise<void>;
  /** Throws if the sender has given up, whose file must then replace nothing. */
  checkStillWanted?(): void;
}

function checkRoom(files: ProjectFileRow[], { kind, id }: Upload): void {
  const others = files.filter((file) => !isPdf(file) && file.id !== id);
  if (kind === 'image' && others.length >= MAX_IMAGES) throw projectProblems.too_many_images();
}

/** Cleans an upload and adds it to a project. Until that has succeeded, the earlier PDF stays. */
export async function attachFile(ctx: Context, project: ProjectRef, upload: Upload): Promise<void> {
  const { kind, id } = upload;
  checkRoom(await filesOf(ctx, project.id), upload);

  await withScratchFolder(async (folder) => {
    await upload.receive(join(folder, 'upload'));
    const measures = await cleanUpload(kind, folder);

    let unclaimed: string[] = [];
    async function keep(name: string, extension: Extension): Promise<string> {
      const content = createReadStream(join(folder, name), { highWaterMark: 2 ** 20 });
      const path = await ctx.files.write(project.student.id, extension, content);
      unclaimed.push(path);
      return path;
    }

    try {
      const paths = {
        thumb: await keep('thumb', 'webp'),
        medium: await keep('medium', 'webp'),
        full: await keep('full', 'jpg'),
        pdf: kind === 'pdf' ? await keep('pdf', 'pdf') : null,
      };
      upload.checkStillWanted?.();
      const isNew = await writeProject(ctx, project, async (tx, files) => {
        if (files.some((file) => file.id === id)) return false;
        checkRoom(files, upload);
        if (kind === 'pdf') await discard(tx, files.filter(isPdf));
        const position = (files.at(-1)?.position ?? 0) + 1;
        await tx.db
          .insertInto('projectFiles')
          .values({
            projectId: project.id,
            id,
            position,
            pages: 0,
            bytes: 0,
            ...measures,
            ...paths,
          })
          .execute();
        return true;
      });
      if (isNew) unclaimed = [];
    } finally {
      await ctx.files.remove(unclaimed);
    }
  });
  await removeDiscarded(ctx);
}
