import type { Context } from '../../platform/context';
import { anyOf, insertAll } from '../../platform/db/bulk';
import type { StudentRow } from '../../platform/db/tables/people';
import type { ProjectRow } from '../../platform/db/tables/projects';
import { announceChange } from '../../platform/events/changes';
import { discardProject } from './discarding';

export type Maker = Pick<StudentRow, 'id' | 'hubId' | 'publicCode' | 'avatarKey'> & {
  projectId: string;
};

export function makersOf({ db }: Context, ...projectIds: string[]): Promise<Maker[]> {
  return db
    .selectFrom('projectMakers')
    .innerJoin('students', 'students.id', 'projectMakers.studentId')
    .select(['students.id', 'hubId', 'publicCode', 'avatarKey', 'projectId'])
    .where('projectId', 'in', anyOf(db, projectIds))
    .orderBy('position')
    .execute();
}

export async function projectIdsOf({ db }: Context, studentId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('projectMakers')
    .select('projectId')
    .where('studentId', '=', studentId)
    .orderBy('projectId')
    .execute();
  return rows.map(({ projectId }) => projectId);
}

/** Tells the hub's staff, and the family of each child who is now in these projects. */
export async function announceProjects(tx: Context, ...projectIds: string[]): Promise<void> {
  const makers = await makersOf(tx, ...projectIds);
  const studentIds = new Set(makers.map(({ id }) => id));
  announceChange(tx, ['projects'], { hubId: makers[0]?.hubId, studentIds });
}

/** Makes the project's other writers wait until this write ends, and returns it as it stands. */
export function lockProject({ db }: Context, id: string): Promise<ProjectRow | undefined> {
  return db
    .updateTable('projects')
    .set((eb) => ({ title: eb.ref('title') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

/** A project that is left with no child is deleted. Call it with the project locked. */
export async function setMakers(tx: Context, projectId: string, ids: string[]): Promise<void> {
  await announceProjects(tx, projectId);
  if (ids.length === 0) return discardProject(tx, projectId);
  await tx.db.deleteFrom('projectMakers').where('projectId', '=', projectId).execute();
  const rows = [...new Set(ids)].map((studentId, position) => ({ projectId, studentId, position }));
  await insertAll(tx.db, 'projectMakers', rows);
}
