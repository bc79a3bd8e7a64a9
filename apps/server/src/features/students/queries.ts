import { randomInt } from 'node:crypto';

import { AVATAR_KEYS } from '@makerspace/domain/avatars/keys';
import type { NewStudent, Student, StudentRecord } from '@makerspace/domain/students/schemas';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { anyOf, chunks, groupBy } from '../../platform/db/bulk';
import type { StudentRow } from '../../platform/db/tables/people';
import { guardianIdsOf } from '../../platform/notify';
import { writeInHub } from '../../platform/write';
import { type Actor, childIds, found, staffHubIds } from '../../policy';
import { toEnrollment } from '../courses/enrollments';
import { linkGuardians } from './guardians';

/** No 0, 1, I, L, O or U, which are misread on a card. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

function randomPublicCode(): string {
  const characters = Array.from(
    { length: 5 },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  return `DS-${characters.join('')}`;
}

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
  // Whoever draws an ID that is taken draws again.
  while (waiting.length > 0) {
    for (const some of chunks(waiting, 500)) {
      const rows = await tx.db
        .insertInto('students')
        .values(some.map((student) => ({ ...student, publicCode: randomPublicCode() })))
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
  { hubId, guardianPhones }: NewStudent,
): Promise<Student> {
  return writeInHub(ctx, hubId, ['students'], async (tx) => {
    const studentId = uuid();
    const [student] = await insertStudents(tx, hubId, [{ id: studentId, rosterKey: null }]);
    const links = [...new Set(guardianPhones)].map((phone) => ({ studentId, phone }));
    const { rosterKey, ...shown } = found(student);
    return { ...shown, guardianIds: await linkGuardians(tx, actorId, hubId, links) };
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
  return {
    ...student,
    guardianIds: await guardianIdsOf(ctx, [student.id]),
    enrollments: rows.map((row) => toEnrollment(row, { endDate: row.courseEnd }, ctx.now())),
  };
}

/** The caller's children, and the students of the caller's hubs. */
export async function listStudents({ db }: Context, actor: Actor): Promise<Student[]> {
  const students = await db
    .selectFrom('students')
    .select(['id', 'hubId', 'publicCode', 'avatarKey'])
    .where((eb) =>
      eb('id', 'in', anyOf(db, childIds(actor))).or('hubId', 'in', anyOf(db, staffHubIds(actor))),
    )
    .orderBy('publicCode')
    .execute();
  const links = await db
    .selectFrom('guardianships')
    .selectAll()
    .where(
      'studentId',
      'in',
      anyOf(
        db,
        students.map((student) => student.id),
      ),
    )
    .execute();
  const linksOf = groupBy(links, (link) => link.studentId);
  return students.map((student) => ({
    ...student,
    guardianIds: linksOf.get(student.id)?.map((link) => link.userId) ?? [],
  }));
}
