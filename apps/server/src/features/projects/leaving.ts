import type { Context } from '../../platform/context';
import { announceChange } from '../../platform/events/changes';
import { logActs } from '../acts/log';
import type { Child } from '../consent/record';
import { withdrawPage } from './changes';
import { lockProject, makersOf, projectIdsOf, setMakers } from './makers';
import { allowPages } from './queries';

async function replaceMaker(tx: Context, studentId: string, successors: string[]): Promise<void> {
  for (const projectId of await projectIdsOf(tx, studentId)) {
    await lockProject(tx, projectId);
    const makers = await makersOf(tx, projectId);
    await setMakers(
      tx,
      projectId,
      makers.flatMap(({ id }) => (id === studentId ? successors : id)),
    );
  }
  announceChange(tx, ['projects'], { studentIds: successors });
}

/**
 * Call it before deleting a child. Their own projects go, and a group's stay with the others. A page
 * that their family kept down turns private, or it would come up once their answer is gone.
 */
export async function leaveProjects(tx: Context, child: Child): Promise<void> {
  const keptDown = (await allowPages(tx, [child])) ? [] : await projectIdsOf(tx, child.id);
  await replaceMaker(tx, child.id, []);
  for (const projectId of keptDown) {
    if (!(await lockProject(tx, projectId))?.isPublic) continue;
    await withdrawPage(tx, null, projectId);
    await logActs(tx, null, child.hubId, [{ kind: 'page_withdrawn', projectId }]);
  }
}

/** For two records of one child. */
export function moveProjects(tx: Context, fromId: string, toId: string): Promise<void> {
  return replaceMaker(tx, fromId, [toId]);
}
