// What a staff device keeps. A field that is added here and to its schema needs nothing else to
// reach devices when it changes, as long as the same data always gives the same JSON.
import { takesExtraClasses } from '@makerspace/domain/attendance/extra-classes';
import type {
  HubDetails,
  OfflineSession,
  RegisterEntry,
  SessionOutline,
} from '@makerspace/domain/attendance/offline-schemas';
import { dayOf } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import type { HubRow } from '../../platform/db/tables/people';
import { apologiesAt } from '../apologies/queries';
import { listStaff, toHub } from '../hubs/queries';
import { listSessionSummaries, type SessionFilter } from '../sessions/queries';
import { expectedAt, rostersOf } from '../sessions/rosters';
import { listHubStudents } from '../students/queries';

async function listCourses(ctx: Context, hubId: string): Promise<HubDetails['courses']> {
  const { db } = ctx;
  const courses = await db.selectFrom('courses').selectAll().where('hubId', '=', hubId).execute();
  const open = courses.filter((it) => takesExtraClasses(it, dayOf(ctx.now()))).map(({ id }) => id);
  const enrollments = await db
    .selectFrom('enrollments')
    .select(['courseId', 'studentId', 'startDate', 'endDate'])
    .where('courseId', 'in', anyOf(db, open))
    .orderBy('studentId')
    .orderBy('startDate')
    .execute();
  const enrolledIn = groupBy(enrollments, (row) => row.courseId);
  return courses.map((course) => ({
    ...course,
    enrollments: enrolledIn
      .get(course.id)
      ?.map(({ studentId, startDate, endDate }) => ({ studentId, startDate, endDate })),
  }));
}

export async function readHubDetails(ctx: Context, hub: HubRow): Promise<HubDetails> {
  const [students, staff, courses] = await Promise.all([
    listHubStudents(ctx, hub.id),
    listStaff(ctx, hub.id),
    listCourses(ctx, hub.id),
  ]);
  return { hub: toHub(hub), students, staff, courses };
}

export async function listOutlines(ctx: Context, filter: SessionFilter): Promise<SessionOutline[]> {
  const sessions = await listSessionSummaries(ctx, filter);
  if (sessions.length === 0) return [];
  const [rosters, expected, apologiesFor] = await Promise.all([
    rostersOf(ctx, sessions),
    expectedAt(ctx, sessions),
    apologiesAt(ctx, sessions),
  ]);
  return sessions.map((session) => {
    const roster = [...(rosters.get(session.id) ?? [])].sort();
    const walkIns = roster.filter((id) => !expected.get(session.id)?.has(id));
    const apologies = apologiesFor(session.id).filter((id) => roster.includes(id));
    return {
      ...session,
      roster,
      ...(walkIns.length > 0 && { walkIns }),
      ...(apologies.length > 0 && { apologies }),
    };
  });
}

export async function withEntries(
  { db }: Context,
  outlines: SessionOutline[],
): Promise<OfflineSession[]> {
  const ids = outlines.map(({ id }) => id);
  const rows = await db
    .selectFrom('registerEntries')
    .select(['sessionId', 'subject', 'value', 'stamp', 'fill', 'doubtful'])
    .where('sessionId', 'in', anyOf(db, ids))
    .execute();

  const rowsOf = groupBy(rows, (row) => row.sessionId);
  return outlines.map((outline) => {
    const entries: Record<string, RegisterEntry> = {};
    for (const { subject, value, stamp, fill, doubtful } of rowsOf.get(outline.id) ?? []) {
      entries[subject] = {
        value,
        stamp,
        ...(fill && { fill: true }),
        ...(doubtful && { doubtful: true }),
      };
    }
    return { ...outline, entries };
  });
}

export async function listRegisters(
  ctx: Context,
  filter: SessionFilter,
): Promise<OfflineSession[]> {
  return withEntries(ctx, await listOutlines(ctx, filter));
}

/** The hub's version when an item of this user's last had a change of fate, if one ever did. */
export async function readLastOutcome(
  { db }: Context,
  userId: string,
  hubId: string,
): Promise<number | undefined> {
  const row = await db
    .selectFrom('attendanceHistory as item')
    .select('outcomeVersion')
    .where('markedBy', '=', userId)
    .where('outcomeVersion', 'is not', null)
    .where(
      (eb) => eb.selectFrom('sessions').select('hubId').whereRef('id', '=', 'item.sessionId'),
      '=',
      hubId,
    )
    .orderBy('outcomeVersion', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.outcomeVersion ?? undefined;
}
