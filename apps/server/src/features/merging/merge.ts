import type { ChangeKind } from '@makerspace/domain/events';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import type { StudentRow } from '../../platform/db/tables/people';
import { announceChange } from '../../platform/events/changes';
import { announceAccessChange, guardianIdsOf } from '../../platform/notify';
import { writeInHub } from '../../platform/write';
import { type Actor, studentFor } from '../../policy';
import type { Badge } from '../acts/act';
import { logActs } from '../acts/log';
import { announceToTeammates } from '../consent/record';
import { freezeChild } from '../privacy/erasure';
import { MOVES } from './moves';
import { mergingProblems } from './problems';

const CHANGED: ChangeKind[] = [
  'students',
  'rosters',
  'registers',
  'guardians',
  'certificates',
  'projects',
  'consents',
  'data_requests',
  'feedback',
  'invitations',
];

function badgeOf({ id, publicCode, avatarKey }: StudentRow): Badge {
  return { id, publicCode, avatarKey };
}

/**
 * Makes one child of two records, and returns the one that is kept. The other's id and student ID
 * go on finding that child. Repeating a merge changes nothing, whichever way round it is asked.
 */
export function mergeStudents(
  ctx: Context,
  actor: Actor,
  duplicateId: string,
  { id: keptId, hubId }: StudentRow,
): Promise<StudentRow> {
  return writeInHub(ctx, hubId, CHANGED, async (tx) => {
    const from = await studentFor(tx, actor, duplicateId, 'staff');
    const to = await studentFor(tx, actor, keptId, 'staff');
    const { id, publicCode } = from;
    if (id === to.id) return to;
    if (id !== duplicateId) throw mergingProblems.already_merged({ publicCode });
    if (from.hubId !== hubId) throw mergingProblems.cannot_merge();

    for (const student of [from, to]) await freezeChild(tx, student.id);
    for (const move of new Set(Object.values(MOVES))) await move(tx, { from, to, actor });
    await tx.db.deleteFrom('students').where('id', '=', id).execute();
    await tx.db.insertInto('studentAliases').values({ id, publicCode, studentId: to.id }).execute();

    const details = { formerCode: publicCode };
    await audit(tx, {
      action: 'students_merged',
      actorId: actor.userId,
      hubId,
      subjectId: to.id,
      details,
    });
    const pair = { studentId: to.id, duplicate: badgeOf(from), kept: badgeOf(to) };
    await logActs(tx, actor.userId, hubId, [{ kind: 'children_merged', ...pair }]);
    const userIds = await guardianIdsOf(tx, [to.id]);
    announceAccessChange(tx, userIds);
    announceChange(tx, CHANGED, { userIds });
    await announceToTeammates(tx, [to.id]);
    return to;
  });
}
