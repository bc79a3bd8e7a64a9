import { canTakeBack, dueDateOf, MAX_OPEN_REQUESTS } from '@makerspace/domain/privacy/rules';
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
import { problems } from '../../platform/http/problems';
import { familyNotices, type Notices, notifyEach } from '../../platform/notify';
import { isRepeat } from '../../platform/repeats';
import { type Actor, childIds, found, studentFor } from '../../policy';
import { type Child, writeAboutChild } from '../consent/record';
import { privacyProblems } from './problems';
import { coordinatorNotices, takeBackNotices } from './request-notices';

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
    .orderBy('request.createdAt')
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

function findRequest({ db }: Context, id: string): Promise<DataRequestRow | undefined> {
  return db.selectFrom('dataRequests').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Repeating an open request adds nothing. Call it inside `writeAboutChild`, and send the notices. */
export async function openRequest(
  tx: Context,
  userId: string,
  child: Child,
  { id = uuid(), kind, note }: Pick<DataRequest, 'kind' | 'note'> & { id?: string },
): Promise<{ id: string; notices: Notices }> {
  const open = await openRequestsOf(tx, userId, child);
  const same = open.find((request) => request.kind === kind && request.note === note);
  if (same) return { id: same.id, notices: new Map() };

  const about = { id, hubId: child.hubId, studentId: child.id, userId };
  const request = await tx.db
    .insertInto('dataRequests')
    .values({ ...about, kind, note, createdAt: tx.now(), status: 'open', answer: '' })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { id, notices: await coordinatorNotices(tx, request, 'open') };
}

export function makeRequest(
  ctx: Context,
  userId: string,
  child: Child,
  request: NewDataRequest,
): Promise<DataRequest> {
  return writeAboutChild(ctx, child, async (tx) => {
    const first = request.id === undefined ? undefined : await findRequest(tx, request.id);
    if (isRepeat(first, { userId, studentId: child.id })) return readRequest(tx, first.id);

    const earlier = await openRequestsOf(tx, userId, child);
    const { id, notices } = await openRequest(tx, userId, child, request);
    if (earlier.some((it) => it.id === id)) return readRequest(tx, id);
    // Corrections cannot use up the room for a request to erase.
    if (earlier.filter(({ kind }) => kind === request.kind).length >= MAX_OPEN_REQUESTS) {
      throw privacyProblems.too_many_data_requests();
    }
    const about = { hubId: child.hubId, subjectId: child.id, details: { kind: request.kind } };
    await audit(tx, { action: 'request_made', actorId: userId, ...about });
    await notifyEach(tx, notices);
    return readRequest(tx, id);
  });
}

/** A guardian can read only their own. */
export async function requestFor(
  ctx: Context,
  actor: Actor,
  id: string,
  need: 'coordinator' | 'guardian',
): Promise<DataRequestRow> {
  const request = found(await findRequest(ctx, id));
  await studentFor(ctx, actor, request.studentId, need);
  if (need === 'guardian' && request.userId !== actor.userId) throw problems.not_found();
  return request;
}

function requireOpen({ status }: Pick<DataRequest, 'status'>): void {
  if (status === 'done' || status === 'declined') throw privacyProblems.request_answered();
  if (status !== 'open') throw privacyProblems.request_withdrawn();
}

/** Keeps a stale screen from erasing a child for a request that no longer stands. */
export async function requireOpenRequest(tx: Context, child: Child, id: string): Promise<void> {
  const request = await findRequest(tx, id);
  if (request?.studentId !== child.id) throw problems.not_found();
  requireOpen(request);
}

type Ending = RequestAnswer | { status: 'withdrawn'; answer: '' };

async function tellOfEnding(
  tx: Context,
  request: DataRequestRow,
  { status }: Ending,
): Promise<void> {
  const { id, hubId, userId, kind } = request;
  if (status === 'withdrawn') {
    await takeBackNotices(tx, hubId, [id]);
    await notifyEach(tx, await coordinatorNotices(tx, request, status));
    return;
  }
  const notices = await familyNotices(tx, [request], (_, publicCode) => ({
    kind: 'data_request',
    refId: id,
    values: { status, about: kind, publicCode },
  }));
  await notifyEach(tx, new Map([...notices].filter(([reader]) => reader === userId)));
}

/** Answers a request, or takes it back. Repeating that after a lost reply changes nothing. */
export function endRequest(
  ctx: Context,
  actorId: string,
  request: DataRequestRow,
  ending: Ending,
): Promise<DataRequest> {
  const { id, hubId, studentId, kind } = request;
  const { status, answer } = ending;
  if (kind === 'erasure' && status === 'done') throw privacyProblems.erasure_not_done();
  if (status === 'withdrawn' && !canTakeBack(request)) throw problems.forbidden();
  return writeAboutChild(ctx, { id: studentId, hubId }, async (tx) => {
    const current = await readRequest(tx, id);
    if (current.status === status && current.answer === answer) return current;
    requireOpen(current);
    await tx.db
      .updateTable('dataRequests')
      .set({ status, answer, answeredAt: tx.now() })
      .where('id', '=', id)
      .execute();
    const about = { hubId, subjectId: studentId, details: { kind } };
    await audit(tx, { action: `request_${status}`, actorId, ...about });
    await tellOfEnding(tx, request, ending);
    return readRequest(tx, id);
  });
}
