import { randomBytes, randomUUID } from 'node:crypto';

import type { AuditAction } from '@makerspace/domain/audit';
import type { NewProject, ProjectChange } from '@makerspace/domain/projects/schemas';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import type { StudentRow } from '../../platform/db/tables/people';
import type { ProjectFileRow, ProjectRow } from '../../platform/db/tables/projects';
import { announceChange } from '../../platform/events/changes';
import { problems } from '../../platform/http/problems';
import { write } from '../../platform/write';
import { found } from '../../policy';
import { discard, removeDiscarded } from './discarding';
import { filesOf, isPdf, type ProjectRef } from './queries';

/** Runs `work` on the project as it now stands, while its other writers wait. */
export function writeProject<Result>(
  ctx: Context,
  { id, student }: ProjectRef,
  work: (tx: Context, files: ProjectFileRow[], row: ProjectRow) => Promise<Result>,
): Promise<Result> {
  return write(ctx, async (tx) => {
    const row = await tx.db
      .updateTable('projects')
      .set({ studentId: student.id })
      .where((eb) => eb.and({ id, studentId: student.id }))
      .returningAll()
      .executeTakeFirst();
    announceChange(tx, ['projects'], { hubId: student.hubId, studentIds: [student.id] });
    return work(tx, await filesOf(tx, id), found(row));
  });
}

function record(
  tx: Context,
  actorId: string,
  { id, student }: ProjectRef,
  action: AuditAction,
): Promise<void> {
  const about = { subjectId: student.id, details: { projectId: id } };
  return audit(tx, { action, actorId, hubId: student.hubId, ...about });
}

/** Asking again with the same id changes the project that the first request made. */
export function createProject(
  ctx: Context,
  actorId: string,
  student: StudentRow,
  { id = randomUUID(), studentId, ...fields }: NewProject,
): Promise<ProjectRef> {
  return write(ctx, async (tx) => {
    const blank = { title: '', description: '', isPublic: 0 };
    const publicSlug = randomBytes(16).toString('hex');
    await tx.db
      .insertInto('projects')
      .values({ id, studentId, ...blank, publicSlug, createdAt: tx.now() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
    await changeProject(tx, actorId, { id, student }, fields);
    return { id, student };
  });
}

export function changeProject(
  ctx: Context,
  actorId: string,
  project: ProjectRef,
  { coverId, isPublic, ...fields }: ProjectChange,
): Promise<void> {
  return writeProject(ctx, project, async (tx, files, row) => {
    if (fields.sessionId) await checkSession(tx, fields.sessionId, project.student);
    if (coverId) await moveToFront(tx, files, coverId);

    const published = isPublic === undefined ? row.isPublic : Number(isPublic);
    await tx.db
      .updateTable('projects')
      .set({ ...fields, isPublic: published })
      .where('id', '=', row.id)
      .execute();
    if (published !== row.isPublic)
      await record(tx, actorId, project, published ? 'project_published' : 'project_unpublished');
  });
}

async function checkSession({ db }: Context, id: string, { hubId }: StudentRow): Promise<void> {
  const session = await db
    .selectFrom('sessions')
    .select('id')
    .where((eb) => eb.and({ id, hubId }))
    .executeTakeFirst();
  if (!session) throw problems.invalid_input({ fields: ['sessionId'] });
}

async function moveToFront({ db }: Context, files: ProjectFileRow[], id: string): Promise<void> {
  const image = files.find((file) => file.id === id && !isPdf(file));
  if (!image) throw problems.invalid_input({ fields: ['coverId'] });
  await db
    .updateTable('projectFiles')
    .set({ position: Math.min(...files.map((file) => file.position)) - 1 })
    .where((eb) => eb.and({ projectId: image.projectId, id }))
    .execute();
}

export async function deleteProject(
  ctx: Context,
  actorId: string,
  project: ProjectRef,
): Promise<void> {
  await writeProject(ctx, project, async (tx, files) => {
    await discard(tx, files);
    await tx.db.deleteFrom('projects').where('id', '=', project.id).execute();
    await record(tx, actorId, project, 'project_deleted');
  });
  await removeDiscarded(ctx);
}

/** A file that is already gone is no error, so the request can be repeated. */
export async function deleteFile(ctx: Context, project: ProjectRef, fileId: string): Promise<void> {
  await writeProject(ctx, project, (tx, files) =>
    discard(
      tx,
      files.filter((file) => file.id === fileId),
    ),
  );
  await removeDiscarded(ctx);
}
