import type { Mark } from '@makerspace/domain/attendance/marks';
import {
  countsTowardsCourse,
  type MarkCounts,
  type Tally,
  tally,
} from '@makerspace/domain/attendance/tally';
import type { ReportRange } from '@makerspace/domain/reports/schemas';
import type { Session } from '@makerspace/domain/sessions/schemas';
import { addDays, type Day, dayOf, HOUR_MS, instantOn } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import { found } from '../../policy';
import { listSessions } from '../sessions/queries';
import { badgesOf } from '../students/queries';
import { listPlaces, type Stay, stayOf } from './stays';

export interface ReportedSession extends Session, Tally {
  /** A session is held once it has a mark. */
  state: 'held' | 'unmarked' | 'cancelled';
  hours: number;
}

export interface HubReport {
  /** Those that have started, earliest first. Their counts take in every mark. */
  sessions: ReportedSession[];
  /** Whoever was enrolled or marked. `counted` holds the marks that count towards a course. */
  children: (Stay & { publicCode: string; counts: MarkCounts; counted: Mark[] })[];
  /** Those that are still valid. */
  certificates: { publicCode: string; courseTitle: string; day: Day }[];
}

export async function readHubReport(
  ctx: Context,
  hubId: string,
  range: ReportRange,
): Promise<HubReport> {
  const { db } = ctx;
  const now = ctx.now();
  const from = instantOn(range.from);
  const to = Math.min(instantOn(addDays(range.to, 1)) - 1, now);
  const sessions = await listSessions(ctx, (eb) =>
    eb.and([
      eb('sessions.hubId', '=', hubId),
      eb.between('sessions.startsAt', from, to),
      eb('sessions.extra', 'is distinct from', 'held'),
    ]),
  );
  const standing = new Map(
    sessions
      .filter(({ status }) => status !== 'cancelled')
      .map((it) => [it.id, { ...it, extra: it.extra }]),
  );
  const marks = await db
    .selectFrom('marks')
    .selectAll()
    .where('sessionId', 'in', anyOf(db, standing.keys()))
    .execute();
  const certificates = await db
    .selectFrom('students')
    .innerJoin('certificates', 'certificates.studentId', 'students.id')
    .select(['students.publicCode', 'courseTitle', 'issuedAt'])
    .where('students.hubId', '=', hubId)
    .where((eb) => eb.between('issuedAt', from, to))
    .where('revokedAt', 'is', null)
    .orderBy('issuedAt')
    .orderBy('students.publicCode')
    .execute();

  const placesOf = groupBy(await listPlaces(ctx, hubId), (place) => place.studentId);
  const marksAt = groupBy(marks, (it) => it.sessionId);
  const marksOf = groupBy(marks, (it) => it.studentId);
  const students = await badgesOf(ctx, [...placesOf.keys(), ...marksOf.keys()]);
  const children = [...students.values()].flatMap(({ id, publicCode }) => {
    const [own, places] = [marksOf.get(id) ?? [], placesOf.get(id) ?? []];
    const stay = stayOf(places, { from: range.from, to: dayOf(to) });
    if (!stay.wasEnrolled && own.length === 0) return [];
    const placesIn = groupBy(places, (place) => place.courseId);
    const counted = own.flatMap(({ sessionId, mark }) => {
      const session = found(standing.get(sessionId));
      return countsTowardsCourse(session, placesIn.get(session.courseId) ?? [], now) ? mark : [];
    });
    return { ...stay, publicCode, counts: tally(own.map((it) => it.mark)).counts, counted };
  });

  return {
    sessions: sessions.map((session) => {
      const own = marksAt.get(session.id)?.map((it) => it.mark) ?? [];
      const unheld = standing.has(session.id) ? 'unmarked' : 'cancelled';
      const length = (Date.parse(session.endsAt) - Date.parse(session.startsAt)) / HOUR_MS;
      return own.length > 0
        ? { ...session, ...tally(own), state: 'held', hours: length }
        : { ...session, ...tally(own), state: unheld, hours: 0 };
    }),
    children,
    certificates: certificates.map(({ issuedAt, ...rest }) => ({ ...rest, day: dayOf(issuedAt) })),
  };
}
