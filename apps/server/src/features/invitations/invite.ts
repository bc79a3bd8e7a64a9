import type { Invitation } from '@makerspace/domain/invitations/schemas';
import { isOpen } from '@makerspace/domain/invitations/status';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { announceChange } from '../../platform/events/changes';
import { problems } from '../../platform/http/problems';
import { guardianIdsOf, notify } from '../../platform/notify';
import { write } from '../../platform/write';
import { readSession } from '../sessions/queries';
import { invitationProblems } from './problems';
import { listInvitations } from './queries';

/**
 * Invites all of the students or none, and tells their guardians. Inviting a child again changes
 * nothing and tells nobody. Returns all of the session's invitations.
 */
export function invite(
  ctx: Context,
  sessionId: string,
  studentIds: string[],
): Promise<Invitation[]> {
  return write(ctx, async (tx) => {
    const session = await readSession(tx, sessionId);
    if (!session.isSpecial) throw invitationProblems.not_special();
    if (!isOpen(session, tx.now())) throw invitationProblems.invitations_closed();
    const students = await tx.db
      .selectFrom('students')
      .select(['id', 'publicCode'])
      .where('hubId', '=', session.hubId)
      .where('id', 'in', anyOf(tx.db, studentIds))
      // Two overlapping lists then take their rows in the same order, and cannot deadlock.
      .orderBy('id')
      .execute();
    if (students.length < new Set(studentIds).size) throw problems.not_found();

    const { courseTitle, startsAt } = session;
    for (const { id: studentId, publicCode } of students) {
      const created = await tx.db
        .insertInto('invitations')
        .values({ id: uuid(), sessionId, studentId, status: 'pending' })
        .onConflict((same) => same.columns(['sessionId', 'studentId']).doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!created) continue;
      await notify(tx, await guardianIdsOf(tx, [studentId]), {
        kind: 'invitation',
        refId: created.id,
        studentId,
        values: { courseTitle, startsAt, publicCode },
      });
    }
    announceChange(tx, ['invitations'], { hubId: session.hubId, studentIds });
    return listInvitations(tx, { sessionId });
  });
}
