import type { Context } from '../../platform/context';
import { deleteProject, withdrawPage } from '../projects/changes';
import { lockProject } from '../projects/makers';
import type { Step } from './replay-step';

export const withdrawAgain: Step<'page_withdrawn'> = async (tx, { actorId, projectId }) => {
  if (!(await lockProject(tx, projectId))?.isPublic) return 'needless';
  await withdrawPage(tx, actorId, projectId);
  return 'done';
};

export const deleteAgain: Step<'project_deleted'> = async (tx, { actorId, projectId }) => {
  if (!(await lockProject(tx, projectId))) return 'needless';
  await deleteProject(tx, actorId, projectId);
  return 'done';
};

/**
 * A device's log ends where its access did, so its report says nothing of what followed. The pages
 * go down again, until `openPagesIfReported` finds a report that counts.
 */
export async function discountReports(
  { db }: Context,
  sender: { hubId: string; userId: string } | { tokenHash: string },
): Promise<void> {
  const hubs = await db
    .updateTable('deviceReports')
    .set({ counts: 0 })
    .where((eb) => eb.and(sender))
    .returning('hubId')
    .execute();
  for (const { hubId } of hubs) {
    if (await hasReport({ db }, hubId)) continue;
    await db
      .insertInto('unreportedHubs')
      .values({ hubId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

async function hasReport({ db }: Pick<Context, 'db'>, hubId: string): Promise<boolean> {
  const report = await db
    .selectFrom('deviceReports')
    .select('userId')
    .where((eb) => eb.and({ hubId, counts: 1 }))
    .executeTakeFirst();
  return report !== undefined;
}

export async function openPagesIfReported(tx: Context, hubId: string): Promise<void> {
  if (await hasReport(tx, hubId))
    await tx.db.deleteFrom('unreportedHubs').where('hubId', '=', hubId).execute();
}
