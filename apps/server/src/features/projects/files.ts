import type { Picture, ProjectPdf } from '@makerspace/domain/projects/schemas';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { ProjectFileRow } from '../../platform/db/tables/projects';

/** `publicBytes` is null for an image, and for a PDF that is still to be drawn. */
export interface StoredFile extends ProjectFileRow {
  publicPdf: string | null;
  publicBytes: number | null;
}

export function filesOf({ db }: Context, ...projectIds: string[]): Promise<StoredFile[]> {
  return db
    .selectFrom('projectFiles')
    .leftJoin('publicPdfs', (join) =>
      join.onRef('publicPdfs.projectId', '=', 'projectFiles.projectId').on('pdf', 'is not', null),
    )
    .selectAll('projectFiles')
    .select(['publicPdfs.path as publicPdf', 'publicPdfs.bytes as publicBytes'])
    .where('projectFiles.projectId', 'in', anyOf(db, projectIds))
    .orderBy('position')
    .execute();
}

export const isPdf = (file: ProjectFileRow): boolean => file.pdf !== null;

/** A PDF with no public copy is no part of a public page. */
export async function publicFilesOf(ctx: Context, projectId: string): Promise<StoredFile[]> {
  return (await filesOf(ctx, projectId)).filter((file) => !isPdf(file) || file.publicPdf);
}

/** The smallest copy that shows the same pages. Text is smaller as it is, and photos once drawn. */
export function lightCopyOf(file: StoredFile): { path: string | null; bytes: number } {
  const { pdf, bytes, publicPdf, publicBytes } = file;
  return publicBytes && publicBytes < bytes
    ? { path: publicPdf, bytes: publicBytes }
    : { path: pdf, bytes };
}

const describePicture = ({ id, width, height }: StoredFile): Picture => ({ id, width, height });

function describePdf(file: StoredFile): ProjectPdf {
  const { pages, bytes, publicPdf, publicBytes } = file;
  const publicCopy = publicPdf ? 'ready' : publicBytes === null ? 'pending' : 'none';
  return {
    ...describePicture(file),
    pages,
    bytes,
    lightBytes: lightCopyOf(file).bytes,
    publicCopy,
  };
}

export function describeFiles(files: StoredFile[]): { images: Picture[]; pdf: ProjectPdf | null } {
  const pdf = files.find(isPdf);
  return {
    images: files.filter((file) => !isPdf(file)).map(describePicture),
    pdf: pdf ? describePdf(pdf) : null,
  };
}
