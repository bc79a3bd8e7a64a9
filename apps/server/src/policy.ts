// Who may read or change what. A row that the caller may not read is a 404, the same as one that
// does not exist; an action that they may not take on a readable row is a 403. Records about a
// child (certificates, projects, invitations, files) follow `studentFor`.
import { GRACE_MS } from '@makerspace/domain/attendance/windows';
import type { StaffRole } from '@makerspace/domain/people';

import type { Context } from './platform/context';
import { anyOf } from './platform/db/bulk';
import type { HubRow, StudentRow } from './platform/db/tables/people';
import type { CourseRow, SessionRow } from './platform/db/tables/timetable';
import { topics } from './platform/events/bus';
import { problems } from './platform/http/problems';

export interface Actor {
  userId: string;
  tokenHash: string;
  deviceId: string;
  /** When the account signed in on another phone, if it has. */
  replacedAt: number | null;
  /** Removed roles too. */
  staffRoles: { hubId: string; role: StaffRole; removedAt: number | null }[];
  children: { id: string; hubId: string }[];
}

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller, on every route under /api that is not `public`. */
    actor: Actor;
  }
}

/** `staff` is any trainer or coordinator of the row's hub. `read` is staff or a guardian. */
export type Need = 'read' | 'guardian' | 'staff' | 'coordinator';

export function staffHubIds(actor: Actor, role?: StaffRole): string[] {
  const held = actor.staffRoles.filter(
    (it) => it.removedAt === null && (!role || it.role === role),
  );
  return [...new Set(held.map((it) => it.hubId))];
}

export function isStaff(actor: Actor, hubId: string): boolean {
  return staffHubIds(actor).includes(hubId);
}

export function isCoordinator(actor: Actor, hubId: string): boolean {
  return staffHubIds(actor, 'coordinator').includes(hubId);
}

export function childIds(actor: Actor): string[] {
  return actor.children.map((child) => child.id);
}

export function isGuardian(actor: Actor, studentId: string): boolean {
  return childIds(actor).includes(studentId);
}

/** Whose marks a hub takes: its staff's, and for a while its former staff's, which it holds. */
export function standingAt(actor: Actor, hubId: string, now: number): 'staff' | 'former' | null {
  if (isStaff(actor, hubId)) return 'staff';
  const leftLately = actor.staffRoles.some(
    (it) => it.hubId === hubId && it.removedAt !== null && now - it.removedAt <= GRACE_MS,
  );
  return leftLately ? 'former' : null;
}

/** Coordinators review all of a hub's feedback; trainers their own sessions', if the hub allows. */
export function feedbackScope(actor: Actor, hub: HubRow): 'all' | 'own' {
  if (isCoordinator(actor, hub.id)) return 'all';
  if (isStaff(actor, hub.id) && hub.trainersSeeFeedback) return 'own';
  throw problems.forbidden();
}

/** What a user's sockets hear. */
export function topicsFor(actor: Actor): string[] {
  return [
    topics.everyone,
    topics.user(actor.userId),
    ...staffHubIds(actor).map(topics.staff),
    ...childIds(actor).map(topics.student),
  ];
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw problems.not_found();
  return row;
}

function authorize(actor: Actor, need: Need, hubId: string, asGuardian: boolean): void {
  const staff = isStaff(actor, hubId);
  if (!staff && !asGuardian) throw problems.not_found();
  const meets: Record<Need, boolean> = {
    read: true,
    guardian: asGuardian,
    staff,
    coordinator: isCoordinator(actor, hubId),
  };
  if (!meets[need]) throw problems.forbidden();
}

export async function hubFor(ctx: Context, actor: Actor, id: string, need: Need): Promise<HubRow> {
  const hasChildThere = actor.children.some((child) => child.hubId === id);
  authorize(actor, need, id, hasChildThere);
  return ctx.db.selectFrom('hubs').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/**
 * The id of a child who was merged finds the child who was kept, so use the row's own. A
 * coordinator's act is the exception: erasing a duplicate must not erase the child it has become.
 */
export async function studentFor(
  ctx: Context,
  actor: Actor,
  id: string,
  need: Need,
): Promise<StudentRow> {
  const keptId = ctx.db.selectFrom('studentAliases').select('studentId').where('id', '=', id);
  const student = found(
    await ctx.db
      .selectFrom('students')
      .selectAll()
      .where('id', '=', (eb) => eb.fn.coalesce(keptId, eb.val(id)))
      .executeTakeFirst(),
  );
  if (need === 'coordinator' && student.id !== id) throw problems.not_found();
  authorize(actor, need, student.hubId, isGuardian(actor, student.id));
  return student;
}

/** Whether one of the actor's children was ever enrolled in a course, or is in a given session. */
async function hasChildIn(
  { db }: Context,
  actor: Actor,
  courseId: string,
  sessionId = '',
): Promise<boolean> {
  if (actor.children.length === 0) return false;
  const links = db
    .selectFrom('enrollments')
    .select('studentId')
    .where('courseId', '=', courseId)
    .unionAll(db.selectFrom('invitations').select('studentId').where('sessionId', '=', sessionId))
    .unionAll(db.selectFrom('marks').select('studentId').where('sessionId', '=', sessionId));
  const link = await db
    .selectFrom(links.as('links'))
    .select('studentId')
    .where('studentId', 'in', anyOf(db, childIds(actor)))
    .executeTakeFirst();
  return link !== undefined;
}

export async function courseFor(
  ctx: Context,
  actor: Actor,
  id: string,
  need: Need,
): Promise<CourseRow> {
  const course = found(
    await ctx.db.selectFrom('courses').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  authorize(actor, need, course.hubId, await hasChildIn(ctx, actor, id));
  return course;
}

/** An extra class that two people started has both their ids, so use the row's own. */
export async function sessionFor(
  ctx: Context,
  actor: Actor,
  id: string,
  need: Need,
): Promise<SessionRow> {
  const firstId = ctx.db.selectFrom('sessionAliases').select('sessionId').where('id', '=', id);
  const session = found(
    await ctx.db
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', (eb) => eb.fn.coalesce(firstId, eb.val(id)))
      .executeTakeFirst(),
  );
  authorize(actor, need, session.hubId, await hasChildIn(ctx, actor, session.courseId, session.id));
  return session;
}
