import type { Mark } from '@makerspace/domain/attendance/marks';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { apologiesAt } from '../apologies/queries';
import type { SessionFilter } from '../sessions/queries';
import { rosteredSessionIds } from '../sessions/rosters';

/** The sessions whose roster a child is on, with their marks and apologies, earliest first. */
export async function listChildSessions<Shape extends SessionSummary>(
  ctx: Context,
  studentId: string,
  list: (ctx: Context, filter: SessionFilter) => Promise<Shape[]>,
  starting?: { from?: number; to?: number },
): Promise<(Shape & { mark: Mark | null; hasApology?: boolean })[]> {
  const ids = anyOf(ctx.db, await rosteredSessionIds(ctx, studentId, starting));
  const [sessions, marks] = await Promise.all([
    list(ctx, (eb) => eb('sessions.id', 'in', ids)),
    ctx.db
      .selectFrom('registerEntries')
      .select(['sessionId', 'value'])
      .where('sessionId', 'in', ids)
      .where('subject', '=', studentId)
      .$narrowType<{ value: Mark | null }>()
      .execute(),
  ]);
  const markAt = new Map(marks.map((row) => [row.sessionId, row.value]));
  const apologiesFor = await apologiesAt(ctx, sessions);
  return sessions.map((session) => ({
    ...session,
    mark: markAt.get(session.id) ?? null,
    hasApology: apologiesFor(session.id).includes(studentId) || undefined,
  }));
}
