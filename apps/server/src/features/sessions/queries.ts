import { NOTE_FIELDS } from '@makerspace/domain/attendance/marks';
import { MAX_SESSION_MS } from '@makerspace/domain/sessions/limits';
import type { NewSession, Session, SessionSummary } from '@makerspace/domain/sessions/schemas';
import { toIso } from '@makerspace/domain/time';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { anyOf, groupBy, insertAll } from '../../platform/db/bulk';
import type { Tables } from '../../platform/db/tables';
import type { ClosureRow } from '../../platform/db/tables/timetable';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import { listStaff } from '../hubs/queries';
import { sessionProblems } from './problems';

/** A condition on the `sessions` table. Name its columns in full, as in `sessions.hubId`. */
export type SessionFilter = (eb: ExpressionBuilder<Tables, 'sessions'>) => Expression<SqlBool>;

/** Sessions without their notes, earliest first. */
export async function listSessionSummaries(
  ctx: Context,
  filter: SessionFilter,
): Promise<SessionSummary[]> {
  const rows = await ctx.db
    .selectFrom('sessions')
    .where(filter)
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .select(['sessions.id', 'courseId', 'title as courseTitle', 'sessions.hubId', 'trainerId'])
    .select(['startsAt', 'endsAt', 'status', 'isSpecial', 'extra', 'updatedAt'])
    .select(['specialTitle', 'specialWords', 'plannedAt'])
    .select((eb) =>
      eb
        .selectFrom('closures')
        .select('reason')
        .whereRef('closures.id', '=', 'sessions.closureId')
        .as('reason'),
    )
    .select((eb) =>
      eb
        .exists(eb.selectFrom('marks').select('mark').whereRef('sessionId', '=', 'sessions.id'))
        .as('hasMarks'),
    )
    .orderBy('startsAt')
    .orderBy('sessions.id')
    .execute();
  const now = ctx.now();
  return rows.map(({ hasMarks, specialTitle, specialWords, plannedAt, reason, ...row }) => ({
    ...row,
    status: row.status !== 'cancelled' && hasMarks && row.endsAt <= now ? 'completed' : row.status,
    isSpecial: Boolean(row.isSpecial),
    startsAt: toIso(row.startsAt),
    endsAt: toIso(row.endsAt),
    updatedAt: toIso(row.updatedAt),
    title: specialTitle ?? undefined,
    description: specialWords ?? undefined,
    plannedAt: plannedAt === null ? undefined : toIso(plannedAt),
    closureReason: reason ?? undefined,
  }));
}

/** Sessions with their classwork, outcomes and homework, earliest first. */
export async function listSessions(ctx: Context, filter: SessionFilter): Promise<Session[]> {
  const sessions = await listSessionSummaries(ctx, filter);
  const notes = await ctx.db
    .selectFrom('registerEntries')
    .select(['sessionId', 'subject', 'value'])
    .where(
      'sessionId',
      'in',
      anyOf(
        ctx.db,
        sessions.map((session) => session.id),
      ),
    )
    .where('subject', 'in', NOTE_FIELDS)
    .execute();
  const notesOf = groupBy(notes, (note) => note.sessionId);
  return sessions.map((session) => ({
    ...session,
    classwork: '',
    outcomes: '',
    homework: '',
    ...Object.fromEntries(notesOf.get(session.id)?.map((it) => [it.subject, it.value]) ?? []),
  }));
}

export async function readSession(ctx: Context, id: string): Promise<Session> {
  const [session] = await listSessions(ctx, (eb) => eb('sessions.id', '=', id));
  return found(session);
}

export function sessionsOf(ctx: Context, courseId: string): Promise<SessionSummary[]> {
  return listSessionSummaries(ctx, (eb) => eb('sessions.courseId', '=', courseId));
}

export function sessionsWithIds(ctx: Context, ids: string[]): Promise<SessionSummary[]> {
  return listSessionSummaries(ctx, (eb) => eb('sessions.id', 'in', anyOf(ctx.db, ids)));
}

export function closuresOf({ db }: Context, hubId: string): Promise<ClosureRow[]> {
  return db.selectFrom('closures').selectAll().where('hubId', '=', hubId).orderBy('from').execute();
}

export function checkWords({
  isSpecial,
  title,
  description,
}: Pick<NewSession, 'isSpecial' | 'title' | 'description'>): void {
  if (!isSpecial && (title || description)) throw sessionProblems.title_needs_special();
}

export function checkTimes({ startsAt, endsAt }: { startsAt: number; endsAt: number }): void {
  if (endsAt <= startsAt) throw sessionProblems.ends_before_start({ fields: ['endsAt'] });
  if (endsAt - startsAt > MAX_SESSION_MS)
    throw sessionProblems.session_too_long({ fields: ['endsAt'] });
}

export async function checkTrainer(tx: Context, hubId: string, trainerId: string): Promise<void> {
  const staff = await listStaff(tx, hubId);
  if (!staff.some((member) => member.id === trainerId)) {
    throw sessionProblems.not_staff({ fields: ['trainerId'] });
  }
}

/** Stores sessions and returns them, earliest first. Notifies nobody. */
export async function insertSessions(
  tx: Context,
  hubId: string,
  sessions: NewSession[],
): Promise<SessionSummary[]> {
  for (const trainerId of new Set(sessions.map((it) => it.trainerId))) {
    await checkTrainer(tx, hubId, trainerId);
  }
  sessions.forEach(checkWords);
  const rows = sessions.map(({ id = uuid(), title, description, ...fields }) => ({
    ...fields,
    id,
    hubId,
    startsAt: Date.parse(fields.startsAt),
    endsAt: Date.parse(fields.endsAt),
    isSpecial: Number(fields.isSpecial),
    specialTitle: title || null,
    specialWords: description || null,
    status: 'scheduled' as const,
    createdAt: tx.now(),
    updatedAt: tx.now(),
    version: 0,
  }));
  rows.forEach(checkTimes);
  await insertAll(tx.db, 'sessions', rows);
  return sessionsWithIds(
    tx,
    rows.map(({ id }) => id),
  );
}

/** Notifies nobody, so that a whole term can be laid out at once. */
export function createSession(ctx: Context, hubId: string, fields: NewSession): Promise<Session> {
  return writeInHub(ctx, hubId, ['sessions'], async (tx) => {
    const [session] = await insertSessions(tx, hubId, [fields]);
    return readSession(tx, found(session).id);
  });
}
