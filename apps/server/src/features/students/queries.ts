import { AVATAR_KEYS } from '@makerspace/domain/avatars/keys';
import type {
  HubStudent,
  NewStudent,
  Student,
  StudentBadge,
  StudentRecord,
} from '@makerspace/domain/students/schemas';
import { v4 as uuid } from 'uuid';

import type { Context, DataContext } from '../../platform/context';
import { anyOf, chunks, groupBy } from '../../platform/db/bulk';
import type { StudentRow } from '../../platform/db/tables/people';
import { guardianIdsOf } from '../../platform/notify';
import { isRepeat } from '../../platform/repeats';
import { writeInHub } from '../../platform/write';
import { type Actor, childIds, found, staffHubIds } from '../../policy';
import { toEnrollment } from '../courses/enrollments';
import { resolveStudentIds } from './aliases';
import { drawCodes } from './codes';
import { linkGuardians } from './guardians';

/** Gives each a student ID and an avatar. Avatars are dealt in turn, so that classmates' differ. */
export async function insertStudents(
  tx: Context,
  hubId: string,
  students: Pick<StudentRow, 'id' | 'rosterKey'>[],
): Promise<StudentRow[]> {
  const { dealt } = await tx.db
    .selectFrom('students')
    .select((eb) => eb.fn.countAll<number>().as('dealt'))
    .where('hubId', '=', hubId)
    .executeTakeFirstOrThrow();
  let waiting = students.map((student, index) => ({
    ...student,
    hubId,
    avatarKey: AVATAR_KEYS[(dealt + index) % AVATAR_KEYS.length] ?? AVATAR_KEYS[0],
    createdAt: tx.now(),
  }));

  const inserted = new Map<string, StudentRow>();
  // Whoever draws an ID that another hub takes meanwhile draws again.
  while (waiting.length > 0) {
    for (const some of chunks(waiting, 500)) {
      const codes = await drawCodes(tx, some.length);
      const rows = await tx.db
        .insertInto('students')
        .values(some.map((student, index) => ({ ...student, publicCode: found(codes[index]) })))
        .onConflict((conflict) => conflict.column('publicCode').doNothing())
        .returningAll()
        .execute();
      for (const row of rows) inserted.set(row.id, row);
    }
    waiting = waiting.filter(({ id }) => !inserted.has(id));
  }
  return [...inserted.values()];
}

export function createStudent(
  ctx: Context,
  actorId: string | null,
  { id = uuid(), hubId, guardianPhones }: NewStudent,
): Promise<Student> {
  return writeInHub(ctx, hubId, ['students'], async (tx) => {
    const studentId = (await resolveStudentIds(tx, [id])).get(id) ?? id;
    const earlier = await tx.db
      .selectFrom('students')
      .select(['id', 'hubId', 'publicCode', 'avatarKey'])
      .where('id', '=', studentId)
      .executeTakeFirst();
    if (isRepeat(earlier, { hubId })) {
      return { ...earlier, guardianIds: await guardianIdsOf(tx, [studentId]) };
    }
    const [student] = await insertStudents(tx, hubId, [{ id, rosterKey: null }]);
    const links = [...new Set(guardianPhones)].map((phone) => ({ studentId, phone }));
    const { rosterKey, ...shown } = found(student);
    return { ...shown, guardianIds: await linkGuardians(tx, actorId, hubId, links) };
  });
}

/** Adds whether each child is a newcomer, and who was merged into them. */
async function withOrigins<Row extends { id: string }>(
  { db }: DataContext,
  students: Row[],
): Promise<(Row & Pick<HubStudent, 'isNewcomer' | 'formerly'>)[]> {
  const ids = anyOf(
    db,
    students.map(({ id }) => id),
  );
  const [newcomers, aliases] = await Promise.all([
    db.selectFrom('newcomers').select('studentId').where('studentId', 'in', ids).execute(),
    db
      .selectFrom('studentAliases')
      .selectAll()
      .where('studentId', 'in', ids)
      .orderBy('publicCode')
      .execute(),
  ]);
  const newcomerIds = new Set(newcomers.map((it) => it.studentId));
  const aliasesOf = groupBy(aliases, (alias) => alias.studentId);
  return students.map((student) => {
    const formerly = aliasesOf.get(student.id)?.map(({ id, publicCode }) => ({ id, publicCode }));
    return {
      ...student,
      ...(newcomerIds.has(student.id) && { isNewcomer: true as const }),
      ...(formerly && { formerly }),
    };
  });
}

export async function readStudentRecord(ctx: Context, student: StudentRow): Promise<StudentRecord> {
  const rows = await ctx.db
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .selectAll('enrollments')
    .select(['title as courseTitle', 'courses.endDate as courseEnd'])
    .where('studentId', '=', student.id)
    .orderBy('enrollments.startDate', 'desc')
    .execute();
  const [known] = await withOrigins(ctx, [student]);
  return {
    ...found(known),
    guardianIds: await guardianIdsOf(ctx, [student.id]),
    enrollments: rows.map((row) => toEnrollment(row, { endDate: row.courseEnd }, ctx.now())),
  };
}

/** A hub's students, or those of them in `ids`. */
export async function listHubStudents(
  ctx: DataContext,
  hubId: string,
  ids?: Iterable<string>,
): Promise<HubStudent[]> {
  const students = await ctx.db
    .selectFrom('students')
    .select(['id', 'publicCode', 'avatarKey'])
    .where('hubId', '=', hubId)
    .$if(ids !== undefined, (query) => query.where('id', 'in', anyOf(ctx.db, ids ?? [])))
    .orderBy('publicCode')
    .execute();
  return withOrigins(ctx, students);
}

/** The caller's children, and the students of the caller's hubs. */
export async function listStudents(ctx: Context, actor: Actor): Promise<Student[]> {
  const { db } = ctx;
  const students = await db
    .selectFrom('students')
    .select(['id', 'hubId', 'publicCode', 'avatarKey'])
    .where((eb) =>
      eb('id', 'in', anyOf(db, childIds(actor))).or('hubId', 'in', anyOf(db, staffHubIds(actor))),
    )
    .orderBy('publicCode')
    .execute();
  const ids = students.map((student) => student.id);
  const links = await db
    .selectFrom('guardianships')
    .selectAll()
    .where('studentId', 'in', anyOf(db, ids))
    .execute();
  const linksOf = groupBy(links, (link) => link.studentId);
  return (await withOrigins(ctx, students)).map((student) => ({
    ...student,
    guardianIds: linksOf.get(student.id)?.map((link) => link.userId) ?? [],
  }));
}

/** All that a screen shows of each of these children, by id. */
export async function badgesOf(
  { db }: DataContext,
  ids: Iterable<string>,
): Promise<Map<string, StudentBadge>> {
  const students = await db
    .selectFrom('students')
    .select(['id', 'publicCode', 'avatarKey'])
    .where('id', 'in', anyOf(db, ids))
    .orderBy('publicCode')
    .execute();
  return new Map(students.map((student) => [student.id, student]));
}
