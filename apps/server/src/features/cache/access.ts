import type { Access } from '@makerspace/domain/cache/schemas';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { type Actor, childIds, isCoordinator, staffHubIds } from '../../policy';
import { digestOf } from './digest';

/**
 * Whether the actor has lost anything since `earlier`. A gain does not count, so a hub's students
 * are compared as of that time: only an erasure or a merge changes who had joined by then.
 */
export async function compareAccess(
  { db, now }: Context,
  actor: Actor,
  earlier: Access | undefined,
): Promise<{ access?: Access; isAccessLost: boolean }> {
  const asOf = now();
  const hubIds = staffHubIds(actor);
  const [hubs = [], students = []] = hubIds.length
    ? await Promise.all([
        db
          .selectFrom('hubs')
          .select(['id', 'trainersSeeFeedback'])
          .where('id', 'in', anyOf(db, hubIds))
          .execute(),
        db
          .selectFrom('students')
          .select(['id', 'hubId', 'createdAt'])
          .where('hubId', 'in', anyOf(db, hubIds))
          .execute(),
      ])
    : [];

  function grantsAt(time: number): string[] {
    const atHubs = hubs.flatMap(({ id, trainersSeeFeedback }) => {
      const joined = students.filter((it) => it.hubId === id && it.createdAt <= time);
      const coordinates = isCoordinator(actor, id);
      return [
        `staff ${id} ${joined
          .map((it) => it.id)
          .sort()
          .join()}`,
        ...(coordinates ? [`coordinator ${id}`] : []),
        ...(coordinates || trainersSeeFeedback ? [`feedback ${id}`] : []),
      ];
    });
    return [...childIds(actor), ...atHubs].map(digestOf).sort();
  }

  const grants = grantsAt(asOf);
  if (!earlier) return { access: { asOf, grants }, isAccessLost: false };
  const kept = new Set(grantsAt(earlier.asOf));
  return {
    access: grants.join() === earlier.grants.join() ? undefined : { asOf, grants },
    isAccessLost: earlier.grants.some((grant) => !kept.has(grant)),
  };
}
