import { join } from 'node:path';

import type { FileKind } from '@makerspace/domain/projects/limits';

import type { Context } from '../../platform/context';
import { withScratchFolder } from '../../platform/files/scratch';
import { write } from '../../platform/write';
import { found } from '../../policy';
import { cleanUpload } from './cleaning/clean';
import { changeFiles, checkRoom } from './file-changes';
import { filesOf } from './files';
import { announceProjects, lockProject } from './makers';
import { keepFile, withNewFiles } from './storing';

/** A file that arrives whole, in one request. */
export interface Upload {
  kind: FileKind;
  id: string;
  /** Writes the file, as it was sent, to a path. */
  receive(path: string): Promise<void>;
  /** Throws if the sender has given up, whose file must then replace nothing. */
  checkStillWanted?(): void;
}

/** Cleans an upload and adds it to a project. Until that has succeeded, the earlier PDF stays. */
export async function attachFile(ctx: Context, projectId: string, upload: Upload): Promise<void> {
  const { kind, id } = upload;
  if (kind === 'image') checkRoom(await filesOf(ctx, projectId), id);

  await withScratchFolder(async (folder) => {
    await upload.receive(join(folder, 'upload'));
    const cleaned = await cleanUpload(kind, folder);
    await withNewFiles(ctx, projectId, async (keep) => {
      const file = await keepFile(keep, { ...cleaned, id, folder });
      upload.checkStillWanted?.();
      await write(ctx, async (tx) => {
        found(await lockProject(tx, projectId));
        await changeFiles(tx, projectId, {}, [file]);
        await announceProjects(tx, projectId);
      });
    });
  });
}
