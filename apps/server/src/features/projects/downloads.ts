import { PICTURE_SIZES } from '@makerspace/domain/projects/limits';
import type { FastifyReply } from 'fastify';

import type { Context } from '../../platform/context';
import type { ProjectRow } from '../../platform/db/tables/projects';
import { sendStoredFile } from '../../platform/files/send';
import { found } from '../../policy';
import { filesOf, isPdf, lightCopyOf } from './files';

/**
 * A file is named after its project's title: we never knew the name that it came with. No cache
 * may keep it, or it would outlive an unpublishing, a withdrawn consent or an erasure.
 */
function send(
  ctx: Context,
  reply: FastifyReply,
  { title }: ProjectRow,
  path: string | null | undefined,
  download = false,
): Promise<FastifyReply> {
  const options = { name: title, download, cacheControl: 'no-store' };
  return sendStoredFile(reply, ctx.files, found(path ?? undefined), options);
}

export async function sendPdf(
  ctx: Context,
  reply: FastifyReply,
  project: ProjectRow,
  copy: 'whole' | 'light' | 'public',
  download = false,
): Promise<FastifyReply> {
  const file = found((await filesOf(ctx, project.id)).find(isPdf));
  const paths = { whole: file.pdf, light: lightCopyOf(file).path, public: file.publicPdf };
  return send(ctx, reply, project, paths[copy], download);
}

export async function sendPicture(
  ctx: Context,
  reply: FastifyReply,
  project: ProjectRow,
  { fileId, size }: { fileId: string; size: string },
): Promise<FastifyReply> {
  const file = found((await filesOf(ctx, project.id)).find(({ id }) => id === fileId));
  return send(ctx, reply, project, file[found(PICTURE_SIZES.find((known) => known === size))]);
}

export async function sendPagePicture(
  ctx: Context,
  reply: FastifyReply,
  project: ProjectRow,
  { fileId, page }: { fileId: string; page: number },
): Promise<FastifyReply> {
  const picture = await ctx.db
    .selectFrom('publicPdfPages')
    .innerJoin('projectFiles', 'projectFiles.projectId', 'publicPdfPages.projectId')
    .select('path')
    .where('projectFiles.projectId', '=', project.id)
    .where((eb) => eb.and({ id: fileId, page }))
    .where('pdf', 'is not', null)
    .executeTakeFirst();
  return send(ctx, reply, project, picture?.path);
}
