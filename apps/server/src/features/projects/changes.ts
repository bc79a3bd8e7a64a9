import { randomBytes, randomUUID } from 'node:crypto';

import type { AuditAction } from '@makerspace/domain/audit';
import type { NewProject, ProjectChange } from '@makerspace/domain/projects/schemas';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { problems } from '../../platform/http/problems';
import { isRepeat } from '../../platform/repeats';
import { write } from '../../platform/write';
import { found } from '../../policy';
import { logActs } from '../acts/log';
import { discardProject } from './discarding';
import { changeFiles, checkArrived, checkKeptPdf } from './file-changes';
import { filesOf } from './files';
import { announceProjects, lockProject, makersOf, setMakers } from './makers';
import { moveOutOfChildFolder } from './older-files';
import { projectProblems } from './problems';
import { allowPages, type ProjectRef, versionOf } from './queries';
import { stagedFiles, unstage } from './staging';
import { keepFile, type KeptFile, withNewFiles } from './storing';

/** One entry for each child, so that each goes with its child's erasure. */
async function record(
  tx: Context,
  actorId: string | null,
  projectId: string,
  action: AuditAction,
): Promise<void> {
  for (const { id, hubId } of await makersOf(tx, projectId))
    await audit(tx, { action, actorId, hubId, subjectId: id, details: { projectId } });
}

/** The one hub, among `hubIds`, that all these children are at. */
async function hubOfMakers(
  { db }: Context,
  studentIds: string[],
  hubIds: string[],
): Promise<string> {
  const students = await db
    .selectFrom('students')
    .select(['id', 'hubId'])
    .where('id', 'in', anyOf(db, studentIds))
    .execute();
  const hubOf = new Map(students.map(({ id, hubId }) => [id, hubId]));
  const hubId = studentIds.map((id) => hubOf.get(id)).find((id) => id && hubIds.includes(id));
  const ids = studentIds.filter((id) => hubOf.get(id) !== hubId);
  if (!hubId) throw problems.not_found();
  if (ids.length > 0) throw projectProblems.makers_unknown({ ids });
  return hubId;
}

async function checkSession({ db }: Context, id: string, hubId: string): Promise<void> {
  const session = await db
    .selectFrom('sessions')
    .select('id')
    .where((eb) => eb.and({ id, hubId }))
    .executeTakeFirst();
  if (!session) throw problems.invalid_input({ fields: ['sessionId'] });
}

/** Every other refusal comes before `uploads_missing`, so that no file is sent in vain. */
async function applyChange(
  tx: Context,
  actorId: string,
  { id, hubId }: ProjectRef,
  change: ProjectChange,
  arrived: KeptFile[],
): Promise<void> {
  const row = found(await lockProject(tx, id));
  const files = await filesOf(tx, id);
  const makers = await makersOf(tx, id);
  const version = versionOf(row, files, makers);
  if (change.version !== undefined && change.version !== version)
    throw projectProblems.preview_outdated();

  const { title = row.title, description = row.description, sessionId = row.sessionId } = change;
  const hasNewFiles = change.uploads?.some((it) => !files.some(({ id }) => id === it.id));
  const hasNewWords = title !== row.title || description !== row.description;
  const isUnaware = change.seenPublic === false && row.isPublic === 1;
  if (isUnaware && hasNewFiles) throw projectProblems.published_meanwhile();
  if (change.studentIds) await hubOfMakers(tx, change.studentIds, [hubId]);
  if (change.sessionId) await checkSession(tx, change.sessionId, hubId);
  checkKeptPdf(files, change);
  checkArrived(files, change, arrived);

  await changeFiles(tx, id, change, arrived);
  if (change.studentIds) await setMakers(tx, id, change.studentIds);
  const changed = { ...row, title, description };
  const differs = versionOf(changed, await filesOf(tx, id), await makersOf(tx, id)) !== version;
  if (isUnaware && differs) throw projectProblems.published_meanwhile();

  // Leaving out a child whose family has not agreed must not bring the page up by itself.
  const leftOut = makers.filter((maker) => change.studentIds?.includes(maker.id) === false);
  const wasKeptDown = leftOut.length > 0 && !(await allowPages(tx, leftOut));
  const needsPreview =
    hasNewFiles || wasKeptDown || (hasNewWords && change.seenPublic !== undefined);
  const isPublic = Number(change.isPublic ?? (row.isPublic === 1 && !needsPreview));
  await tx.db
    .updateTable('projects')
    .set({ title, description, sessionId, isPublic })
    .where('id', '=', id)
    .execute();
  if (isPublic !== row.isPublic)
    await record(tx, actorId, id, isPublic ? 'project_published' : 'project_unpublished');
  if (row.isPublic ? !isPublic || differs : isPublic) {
    const kind = row.isPublic ? 'page_withdrawn' : 'page_published';
    await logActs(tx, actorId, hubId, [{ kind, projectId: id }]);
  }
  await announceProjects(tx, id);
}

/** Call it with the project locked. */
export async function withdrawPage(tx: Context, actorId: string | null, id: string): Promise<void> {
  await tx.db.updateTable('projects').set({ isPublic: 0 }).where('id', '=', id).execute();
  await record(tx, actorId, id, 'project_unpublished');
  await announceProjects(tx, id);
}

/** Stores those of a change's uploads that are ready, and runs `work` with them in one write. */
async function writeWithUploads(
  ctx: Context,
  projectId: string,
  { uploads = [] }: ProjectChange,
  work: (tx: Context, arrived: KeptFile[]) => Promise<void>,
): Promise<void> {
  const stored = await filesOf(ctx, projectId);
  const wanted = uploads.filter((upload) => !stored.some(({ id }) => id === upload.id));
  const ready = await stagedFiles(ctx, wanted);
  await withNewFiles(ctx, projectId, async (keep) => {
    const arrived: KeptFile[] = [];
    for (const file of ready) arrived.push(await keepFile(keep, file));
    await write(ctx, (tx) => work(tx, arrived));
  });
  await unstage(ctx, uploads);
}

/** Resolves with the project's id. `hubIds` are the hubs where the actor may make one. */
export async function createProject(
  ctx: Context,
  actorId: string,
  hubIds: string[],
  { id = randomUUID(), studentId, ...fields }: NewProject,
): Promise<string> {
  const studentIds = [...new Set([studentId, ...(fields.studentIds ?? [])])];
  const hubId = await hubOfMakers(ctx, studentIds, hubIds);
  await writeWithUploads(ctx, id, fields, async (tx, arrived) => {
    const blank = { title: '', description: '', isPublic: 0 };
    await tx.db
      .insertInto('projects')
      .values({ id, ...blank, publicSlug: randomBytes(16).toString('hex'), createdAt: tx.now() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
    if (isRepeat((await makersOf(tx, id))[0], { hubId })) return;
    await applyChange(tx, actorId, { id, hubId }, { ...fields, studentIds }, arrived);
  });
  return id;
}

export async function changeProject(
  ctx: Context,
  actorId: string,
  project: ProjectRef,
  change: ProjectChange,
): Promise<void> {
  if (change.studentIds) await moveOutOfChildFolder(ctx, project.id);
  await writeWithUploads(ctx, project.id, change, (tx, arrived) =>
    applyChange(tx, actorId, project, change, arrived),
  );
}

export function deleteProject(ctx: Context, actorId: string | null, id: string): Promise<void> {
  return write(ctx, async (tx) => {
    found(await lockProject(tx, id));
    await record(tx, actorId, id, 'project_deleted');
    const { hubId } = found((await makersOf(tx, id))[0]);
    await logActs(tx, actorId, hubId, [{ kind: 'project_deleted', projectId: id }]);
    await announceProjects(tx, id);
    await discardProject(tx, id);
  });
}
