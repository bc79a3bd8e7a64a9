import { MAX_IMAGES } from '@makerspace/domain/projects/limits';
import type { ProjectChange } from '@makerspace/domain/projects/schemas';

import type { Context } from '../../platform/context';
import { problems } from '../../platform/http/problems';
import { discard } from './discarding';
import { filesOf, isPdf, type StoredFile } from './files';
import { projectProblems } from './problems';
import { insertPublicCopy, type KeptFile } from './storing';

/** An editor that takes back a new PDF expects the earlier one, which may be gone by then. */
export function checkKeptPdf(files: StoredFile[], { keepsPdf, removedIds }: ProjectChange): void {
  const pdf = files.find(isPdf);
  if (pdf && keepsPdf && removedIds?.includes(pdf.id)) throw projectProblems.pdf_replaced();
}

export function checkArrived(
  files: StoredFile[],
  { uploads = [] }: ProjectChange,
  arrived: KeptFile[],
): void {
  const present = [...files, ...arrived.map(({ row }) => row)].map(({ id }) => id);
  const ids = uploads.map(({ id }) => id).filter((id) => !present.includes(id));
  if (ids.length > 0) throw projectProblems.uploads_missing({ ids });
}

export function checkRoom(files: StoredFile[], imageId: string): void {
  const others = files.filter((file) => !isPdf(file) && file.id !== imageId);
  if (others.length >= MAX_IMAGES) throw projectProblems.too_many_images();
}

/** A file that the project already has under this id stays as it is. */
async function addFile(tx: Context, projectId: string, { row, copy }: KeptFile): Promise<void> {
  const files = await filesOf(tx, projectId);
  if (files.some(({ id }) => id === row.id)) return;
  if (copy) await discard(tx, files.filter(isPdf));
  else checkRoom(files, row.id);
  const position = (files.at(-1)?.position ?? 0) + 1;
  await tx.db
    .insertInto('projectFiles')
    .values({ projectId, position, ...row })
    .execute();
  if (copy) await insertPublicCopy(tx, projectId, copy);
}

async function moveToFront(tx: Context, projectId: string, id: string): Promise<void> {
  const files = await filesOf(tx, projectId);
  if (!files.some((file) => file.id === id && !isPdf(file)))
    throw problems.invalid_input({ fields: ['coverId'] });
  await tx.db
    .updateTable('projectFiles')
    .set({ position: Math.min(...files.map((file) => file.position)) - 1 })
    .where((eb) => eb.and({ projectId, id }))
    .execute();
}

/** Call it with the project locked. Removing a file that is already gone is no error. */
export async function changeFiles(
  tx: Context,
  projectId: string,
  { removedIds = [], coverId }: ProjectChange,
  added: KeptFile[],
): Promise<void> {
  const removed = (await filesOf(tx, projectId)).filter(({ id }) => removedIds.includes(id));
  await discard(tx, removed);
  for (const file of added) await addFile(tx, projectId, file);
  if (coverId) await moveToFront(tx, projectId, coverId);
}
