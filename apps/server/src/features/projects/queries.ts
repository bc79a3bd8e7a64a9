import type { Picture, Project, ProjectPdf } from '@makerspace/domain/projects/schemas';
import { toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import type { StudentRow } from '../../platform/db/tables/people';
import type { ProjectFileRow, ProjectRow } from '../../platform/db/tables/projects';
import { type Actor, found, type Need, studentFor } from '../../policy';
import { publicConsentOf } from '../consent/public-pages';

export interface ProjectRef {
  id: string;
  student: StudentRow;
}

/** Whoever may read a child may read their projects, and the hub's staff may change them. */
export async function projectFor(
  ctx: Context,
  actor: Actor,
  id: string,
  need: Need,
): Promise<ProjectRow & ProjectRef> {
  const project = found(
    await ctx.db.selectFrom('projects').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  return { ...project, student: await studentFor(ctx, actor, project.studentId, need) };
}

/** The project behind a public address, unless that address is to be the same as an unknown one. */
export async function publishedProject(
  ctx: Context,
  slug: string,
): Promise<(ProjectRow & { avatarKey: string }) | undefined> {
  // PostgreSQL fails on some characters, where an unknown slug has to be simply not found.
  if (!/^[\w-]+$/.test(slug)) return undefined;
  const project = await ctx.db
    .selectFrom('projects')
    .innerJoin('students', 'students.id', 'projects.studentId')
    .selectAll('projects')
    .select('avatarKey')
    .where('publicSlug', '=', slug)
    .where('isPublic', '=', 1)
    .executeTakeFirst();
  if (!project) return undefined;
  const { consent } = await publicConsentOf(ctx, project.studentId);
  return consent === 'granted' ? project : undefined;
}

export function filesOf({ db }: Context, ...projectIds: string[]): Promise<ProjectFileRow[]> {
  return db
    .selectFrom('projectFiles')
    .selectAll()
    .where('projectId', 'in', anyOf(db, projectIds))
    .orderBy('position')
    .execute();
}

export const isPdf = (file: ProjectFileRow): boolean => file.pdf !== null;

export function describeFiles(files: ProjectFileRow[]): {
  images: Picture[];
  pdf: ProjectPdf | null;
} {
  const picture = ({ id, width, height }: ProjectFileRow): Picture => ({ id, width, height });
  const pdf = files.find(isPdf);
  return {
    images: files.filter((file) => !isPdf(file)).map(picture),
    pdf: pdf ? { ...picture(pdf), pages: pdf.pages, bytes: pdf.bytes } : null,
  };
}

/** A child's projects, newest first, or just the one with `id`. */
export async function listProjects(
  ctx: Context,
  userId: string,
  student: StudentRow,
  id?: string,
): Promise<Project[]> {
  const rows = await ctx.db
    .selectFrom('projects')
    .selectAll()
    .where((eb) => eb.and({ studentId: student.id, ...(id && { id }) }))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  const files = groupBy(await filesOf(ctx, ...rows.map((row) => row.id)), (file) => file.projectId);
  const consent = await publicConsentOf(ctx, student.id, userId);

  return rows.map((row) => {
    const { images, pdf } = describeFiles(files.get(row.id) ?? []);
    const path = `/api/projects/${row.id}`;
    return {
      ...row,
      ...consent,
      student: { id: student.id, publicCode: student.publicCode, avatarKey: student.avatarKey },
      images,
      pdf,
      imagePaths: images.map((image) => `${path}/files/${image.id}/full`),
      pdfPath: pdf && `${path}/pdf`,
      isPublic: row.isPublic === 1,
      publicUrl: `${ctx.publicUrl}/p/${row.publicSlug}`,
      createdAt: toIso(row.createdAt),
    };
  });
}

export async function readProject(
  ctx: Context,
  userId: string,
  { id, student }: ProjectRef,
): Promise<Project> {
  const [project] = await listProjects(ctx, userId, student, id);
  return found(project);
}
