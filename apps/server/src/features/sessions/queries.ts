import { NOTE_FIELDS } from '@makerspace/domain/attendance/marks';
import type { NewSession, Session, SessionSummary } from '@makerspace/domain/sessions/schemas';
import { toIso } from '@makerspace/domain/time';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import type { Tables } from '../../platform/db/tables';
import { announceChange } from '../../platform/events/changes';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import { listStaff } from '../hubs/queries';
import { sessionProblems } from './problems';
import { rostersOf } from './rosters';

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
    .select((eb) =>
      eb
        .exists(eb.selectFrom('marks').select('mark').whereRef('sessionId', '=', 'sessions.id'))
        .as('hasMarks'),
    )
    .orderBy('startsAt')
    .orderBy('sessions.id')
    .execute();
  const now = ctx.now();
  return rows.map(({ hasMarks, ...row }) => ({
    ...row,
    status: row.status !== 'cancelled' && hasMarks && row.endsAt <= now ? 'completed' : row.status,
    isSpecial: Boolean(row.isSpecial),
    startsAt: toIso(row.startsAt),
    endsAt: toIso(row.endsAt),
    updatedAt: toIso(row.updatedAt),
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

export function checkTimes({ startsAt, endsAt }: { startsAt: number; endsAt: number }): void {
  if (endsAt <= startsAt) throw sessionProblems.ends_before_start({ fields: ['endsAt'] });
}

export async function checkTrainer(tx: Context, hubId: string, trainerId: string): Promise<void> {
  const staff = await listStaff(tx, hubId);
  if (!staff.some((member) => member.id === trainerId)) {
    throw sessionProblems.not_staff({ fields: ['trainerId'] });
  }
}

/** Notifies nobody, so that a whole term can be laid out at once. */
export function createSession(ctx: Context, hubId: string, fields: NewSession): Promise<Session> {
  return writeInHub(ctx, hubId, ['sessions'], async (tx) => {
    const startsAt = Date.parse(fields.startsAt);
    const endsAt = Date.parse(fields.endsAt);
    checkTimes({ startsAt, endsAt });
    await checkTrainer(tx, hubId, fields.trainerId);
    const id = uuid();
    await tx.db
      .insertInto('sessions')
      .values({
        ...fields,
        id,
        hubId,
        startsAt,
        endsAt,
        isSpecial: Number(fields.isSpecial),
        status: 'scheduled',
        createdAt: tx.now(),
        updatedAt: tx.now(),
        version: 0,
      })
      .execute();
    const session = await readSession(tx, id);
    announceChange(tx, ['sessions'], { studentIds: (await rostersOf(tx, [session])).get(id) });
    return session;
  });
}
