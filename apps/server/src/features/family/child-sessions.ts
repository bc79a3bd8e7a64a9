import type { Mark } from '@makerspace/domain/attendance/marks';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { SessionFilter } from '../sessions/queries';
import { rosteredSessionIds } from '../sessions/rosters';

/** The sessions whose roster a child is on, with their marks, earliest first. */
export async function listChildSessions<Shape extends SessionSummary>(
  ctx: Context,
  studentId: string,
  list: (ctx: Context, filter: SessionFilter) => Promise<Shape[]>,
): Promise<(Shape & { mark: Mark | null })[]> {
  const { db } = ctx;
  const [ids, marks] = await Promise.all([
    rosteredSessionIds(ctx, studentId),
    db.selectFrom('marks').selectAll().where('studentId', '=', studentId).execute(),
  ]);
  const markAt = new Map(marks.map((row) => [row.sessionId, row.mark]));
  const sessions = await list(ctx, (eb) => eb('sessions.id', 'in', anyOf(db, ids)));
  return sessions.map((session) => ({ ...session, mark: markAt.get(session.id) ?? null }));
}
