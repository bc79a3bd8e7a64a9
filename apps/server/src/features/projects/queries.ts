import { hash } from 'node:crypto';

import type { List } from '@makerspace/domain/fields';
import { strictest } from '@makerspace/domain/privacy/consent';
import type { PortfolioQuery, Project } from '@makerspace/domain/projects/schemas';
import { toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { groupBy } from '../../platform/db/bulk';
import { readPage } from '../../platform/db/page';
import type { ProjectRow } from '../../platform/db/tables/projects';
import { type Actor, found, isGuardian, isStaff, type Need, studentFor } from '../../policy';
import { readConsents } from '../consent/standing';
import { describeFiles, filesOf, type StoredFile } from './files';
import { type Maker, makersOf } from './makers';

export interface ProjectRef {
  id: string;
  hubId: string;
}

async function projectRow({ db }: Context, id: string): Promise<ProjectRow> {
  return found(await db.selectFrom('projects').selectAll().where('id', '=', id).executeTakeFirst());
}

/** The child through whom a caller reaches a project: their own, if they have one in it. */
function nearestMaker(actor: Actor, makers: Maker[]): Maker {
  return found(makers.find(({ id }) => isGuardian(actor, id)) ?? makers[0]);
}

/** Whoever may read a child may read their projects, and the hub's staff may change them. */
export async function projectFor(
  ctx: Context,
  actor: Actor,
  id: string,
  need: Need,
): Promise<ProjectRow & ProjectRef> {
  const project = await projectRow(ctx, id);
  const maker = nearestMaker(actor, await makersOf(ctx, id));
  const { hubId } = await studentFor(ctx, actor, maker.id, need);
  return { ...project, hubId };
}

/** Whether the family of each of these children has agreed to public pages. */
export async function allowPages(ctx: Context, children: { id: string }[]): Promise<boolean> {
  const ids = children.map(({ id }) => id);
  const consentsOf = await readConsents(ctx, ids);
  return strictest(ids.map((id) => consentsOf(id).publicProjects.consent)) === 'granted';
}

/** The project behind a public address, unless that address is to be the same as an unknown one. */
export async function publishedProject(
  ctx: Context,
  slug: string,
): Promise<(ProjectRow & { avatarKeys: string[] }) | undefined> {
  // PostgreSQL fails on some characters, where an unknown slug has to be simply not found.
  if (!/^[\w-]+$/.test(slug)) return undefined;
  const project = await ctx.db
    .selectFrom('projects')
    .selectAll()
    .where('publicSlug', '=', slug)
    .where('isPublic', '=', 1)
    .executeTakeFirst();
  if (!project) return undefined;
  const makers = await makersOf(ctx, project.id);
  // A restore may have lost a refusal, or the taking down of this page.
  const unreported = ctx.db.selectFrom('unreportedHubs').select('hubId');
  if (await unreported.where('hubId', '=', makers[0]?.hubId ?? '').executeTakeFirst())
    return undefined;
  if (!(await allowPages(ctx, makers))) return undefined;
  return { ...project, avatarKeys: makers.map(({ avatarKey }) => avatarKey) };
}

/** Stands for all that a trainer checks in the preview. */
export function versionOf(row: ProjectRow, files: StoredFile[], makers: Maker[]): string {
  const shown = [
    row.title,
    row.description,
    files.map(({ id, publicBytes }) => [id, publicBytes]),
    makers.map(({ id }) => id),
  ];
  return hash('sha256', JSON.stringify(shown), 'base64url').slice(0, 22);
}

async function describeProjects(
  ctx: Context,
  actor: Actor,
  rows: ProjectRow[],
  studentId?: string,
): Promise<Project[]> {
  const ids = rows.map(({ id }) => id);
  const everyMaker = await makersOf(ctx, ...ids);
  const makersByProject = groupBy(everyMaker, ({ projectId }) => projectId);
  const filesByProject = groupBy(await filesOf(ctx, ...ids), ({ projectId }) => projectId);
  const consentsOf = await readConsents(
    ctx,
    everyMaker.map(({ id }) => id),
    actor.userId,
  );

  return rows.map((row) => {
    const makers = makersByProject.get(row.id) ?? [];
    const files = filesByProject.get(row.id) ?? [];
    const students = makers.filter(
      ({ id, hubId }) => isStaff(actor, hubId) || isGuardian(actor, id),
    );
    const student = students.find(({ id }) => id === studentId) ?? nearestMaker(actor, students);
    const { images, pdf } = describeFiles(files);
    const path = `/api/projects/${row.id}`;
    return {
      ...row,
      ...consentsOf(student.id).publicProjects,
      takesPart: consentsOf(student.id).takingPart.consent !== 'refused',
      othersAgreed: makers.every(
        (it) => it === student || consentsOf(it.id).publicProjects.consent === 'granted',
      ),
      studentId: student.id,
      student,
      students,
      avatarKeys: makers.map(({ avatarKey }) => avatarKey),
      version: versionOf(row, files, makers),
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

/** A child's projects, newest first. */
export async function listProjects(
  ctx: Context,
  actor: Actor,
  studentId: string,
  { limit, first = limit, before }: PortfolioQuery,
): Promise<List<Project>> {
  const [time, lastId = ''] = before?.split('_') ?? [];
  const rows = ctx.db
    .selectFrom('projectMakers')
    .innerJoin('projects', 'projects.id', 'projectMakers.projectId')
    .selectAll('projects')
    .where('studentId', '=', studentId)
    .$if(before !== undefined, (all) =>
      all.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(Number(time), lastId))),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
  const size = before ? limit : first;
  const page: List<ProjectRow> = size
    ? await readPage(rows, size, (last) => `${last.createdAt}_${last.id}`)
    : { items: await rows.execute() };
  return { ...page, items: await describeProjects(ctx, actor, page.items, studentId) };
}

export async function readProject(ctx: Context, actor: Actor, id: string): Promise<Project> {
  const [project] = await describeProjects(ctx, actor, [await projectRow(ctx, id)]);
  return found(project);
}
