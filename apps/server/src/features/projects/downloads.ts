import { PICTURE_SIZES } from '@makerspace/domain/projects/limits';
import type { FastifyReply } from 'fastify';

import type { Context } from '../../platform/context';
import type { ProjectRow } from '../../platform/db/tables/projects';
import { type SendOptions, sendStoredFile } from '../../platform/files/send';
import { found } from '../../policy';
import { filesOf, isPdf } from './queries';

/** A file is named after its project's title: we never knew the name that it came with. */
export async function sendPdf(
  ctx: Context,
  reply: FastifyReply,
  project: ProjectRow,
  options: SendOptions = {},
): Promise<FastifyReply> {
  const path = (await filesOf(ctx, project.id)).find(isPdf)?.pdf ?? undefined;
  return sendStoredFile(reply, ctx.files, found(path), { name: project.title, ...options });
}

export async function sendPicture(
  ctx: Context,
  reply: FastifyReply,
  project: ProjectRow,
  { fileId, size }: { fileId: string; size: string },
  options: SendOptions = {},
): Promise<FastifyReply> {
  const file = found((await filesOf(ctx, project.id)).find(({ id }) => id === fileId));
  const path = file[found(PICTURE_SIZES.find((known) => known === size))];
  return sendStoredFile(reply, ctx.files, path, { name: project.title, ...options });
}
