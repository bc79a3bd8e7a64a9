import { dueDateOf, MAX_OPEN_REQUESTS } from '@makerspace/domain/privacy/rules';
import type {
  DataRequest,
  NewDataRequest,
  RequestAnswer,
} from '@makerspace/domain/privacy/schemas';
import { DAY_MS, toIso } from '@makerspace/domain/time';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { v7 as uuid } from 'uuid';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { Tables } from '../../platform/db/tables';
import type { DataRequestRow } from '../../platform/db/tables/privacy';
import { type Actor, childIds, found, studentFor } from '../../policy';
import { type Child, writeAboutChild } from '../consent/record';
import { privacyProblems } from './problems';

const ANSWERED_LISTED_MS = 90 * DAY_MS;

/** The oldest first, which is also the order in which they fall due. */
async function listRequests(
  { db }: Context,
  filter: (eb: ExpressionBuilder<Tables, 'dataRequests'>) => Expression<SqlBool>,
): Promise<DataRequest[]> {
  const rows = await db
    .selectFrom(db.selectFrom('dataRequests').selectAll().where(filter).as('request'))
    .innerJoin('students', 'students.id', 'request.studentId')
    .innerJoin('users', 'users.id', 'request.userId')
    .selectAll('request')
    .select(['publicCode', 'avatarKey', 'phone'])
    .orderBy('request.id')
    .execute();
  return rows.map(({ id, studentId, publicCode, avatarKey, createdAt, ...row }) => ({
    id,
    student: { id: studentId, publicCode, avatarKey },
    kind: row.kind,
    note: row.note,
    phone: row.phone,
    createdAt: toIso(createdAt),
    dueDate: dueDateOf(createdAt),
    status: row.status,
    answer: row.answer,
  }));
}

async function readRequest(ctx: Context, id: string): Promise<DataRequest> {
  const [request] = await listRequests(ctx, (eb) => eb('id', '=', id));
  return found(request);
}

export function listOwnRequests(ctx: Context, actor: Actor): Promise<DataRequest[]> {
  return listRequests(ctx, (eb) =>
    eb('userId', '=', actor.userId).and('studentId', 'in', anyOf(ctx.db, childIds(actor))),
  );
}

export function listHubRequests(ctx: Context, hubId: string): Promise<DataRequest[]> {
  return listRequests(ctx, (eb) =>
    eb('hubId', '=', hubId).and(
      eb('status', '=', 'open').or('answeredAt', '>', ctx.now() - ANSWERED_LISTED_MS),
    ),
  );
}

function openRequestsOf({ db }: Context, userId: string, child: Child): Promise<DataRequestRow[]> {
  return db
    .selectFrom('dataRequests')
    .selectAll()
    .where((eb) => eb.and({ studentId: child.id, userId, status: 'open' }))
    .execute();
}

/** Returns its id. Repeating an open request adds nothing. Call it inside `writeAboutChild`. */
export async function openRequest(
  tx: Context,
  userId: string,
  child: Child,
  { kind, note }: Pick<DataRequest, 'kind' | 'note'>,
): Promise<string> {
  const open = await openRequestsOf(tx, userId, child);
  const same = open.find((request) => request.kind === kind && request.note === note);
  if (same) return same.id;

  const about = { id: uuid(), hubId: child.hubId, studentId: child.id, userId };
  await tx.db
    .insertInto('dataRequests')
    .values({ ...about, kind, note, createdAt: tx.now(), status: 'open', answer: '' })
    .execute();
  return about.id;
}

export function makeRequest(
  ctx: Context,
  userId: string,
  child: Child,
  request: NewDataRequest,
): Promise<DataRequest> {
  return writeAboutChild(ctx, child, async (tx) => {
    const earlier = await openRequestsOf(tx, userId, child);
    const id = await openRequest(tx, userId, child, request);
    if (earlier.some((it) => it.id === id)) return readRequest(tx, id);
    // Corrections cannot use up the room for a request to erase.
    if (earlier.filter(({ kind }) => kind === request.kind).length >= MAX_OPEN_REQUESTS) {
      throw privacyProblems.too_many_data_requests();
    }
    const about = { hubId: child.hubId, subjectId: child.id, details: { kind: request.kind } };
    await audit(tx, { action: 'request_made', actorId: userId, ...about });
    return readRequest(tx, id);
  });
}

export async function requestFor(ctx: Context, actor: Actor, id: string): Promise<DataRequestRow> {
  const request = found(
    await ctx.db.selectFrom('dataRequests').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  await studentFor(ctx, actor, request.studentId, 'coordinator');
  return request;
}

export function answerRequest(
  ctx: Context,
  actorId: string,
  { id, hubId, studentId, kind }: DataRequestRow,
  { status, answer }: RequestAnswer,
): Promise<DataRequest> {
  if (kind === 'erasure' && status === 'done') throw privacyProblems.erasure_not_done();
  return writeAboutChild(ctx, { id: studentId, hubId }, async (tx) => {
    if ((await readRequest(tx, id)).status !== 'open') throw privacyProblems.request_answered();
    await tx.db
      .updateTable('dataRequests')
      .set({ status, answer, answeredAt: tx.now() })
      .where('id', '=', id)
      .execute();
    const action = status === 'done' ? 'request_done' : 'request_declined';
    await audit(tx, { action, actorId, hubId, subjectId: studentId, details: { kind } });
    return readRequest(tx, id);
  });
}
