import { toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { ToldAbsenceRow } from '../../platform/db/tables/family';
import { familyNotices, type Notices } from '../../platform/notify';
import { found } from '../../policy';

/** What each guardian reads of these absences. */
export async function absenceNotices(
  tx: Context,
  absences: ToldAbsenceRow[],
  corrected?: true,
): Promise<Notices> {
  if (absences.length === 0) return new Map();
  const sessions = await tx.db
    .selectFrom('sessions')
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .select((eb) => ['sessions.id', 'startsAt', eb.fn.coalesce('specialTitle', 'title').as('name')])
    .where('sessions.id', 'in', anyOf(tx.db, new Set(absences.map((it) => it.sessionId))))
    .execute();
  const sessionOf = new Map(sessions.map((session) => [session.id, session]));
  const latestFirst = absences
    .map(({ studentId, refId, sessionId }) => ({
      studentId,
      refId,
      session: found(sessionOf.get(sessionId)),
    }))
    .sort((a, b) => b.session.startsAt - a.session.startsAt);

  return familyNotices(tx, latestFirst, (own, publicCode) => {
    const [{ refId, session }] = own;
    const children = new Set(own.map((it) => it.studentId)).size;
    const missed = new Set(own.map((it) => it.session)).size;
    const sessionName = own.length === children * missed ? session.name : undefined;
    const startsAt = toIso(session.startsAt);
    return {
      kind: 'absence',
      refId,
      values: { sessionName, startsAt, publicCode, children, earlier: missed - 1, corrected },
    };
  });
}
