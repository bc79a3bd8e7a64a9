import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { groupBy } from '../../platform/db/bulk';
import { enrollAll } from '../courses/enrollments';
import { linkGuardians } from '../students/guardians';
import { insertStudents } from '../students/queries';
import type { Child, Known } from './directory';
import type { Joining } from './start-dates';

export async function knownStudents({ db }: Context, hubId: string): Promise<Known[]> {
  const inHub = db.selectFrom('students').where('students.hubId', '=', hubId);
  const students = await inHub.select(['id', 'publicCode', 'avatarKey', 'rosterKey']).execute();
  const guardians = await inHub
    .innerJoin('guardianships', 'guardianships.studentId', 'students.id')
    .innerJoin('users', 'users.id', 'guardianships.userId')
    .select(['studentId', 'users.id', 'phone'])
    .execute();
  const enrollments = await inHub
    .innerJoin('enrollments', 'enrollments.studentId', 'students.id')
    .select(['studentId', 'courseId'])
    .execute();
  const aliases = await inHub
    .innerJoin('studentAliases', 'studentAliases.studentId', 'students.id')
    .select(['studentId', 'studentAliases.publicCode'])
    .execute();

  const aliasesOf = groupBy(aliases, (row) => row.studentId);
  const guardiansOf = groupBy(guardians, (row) => row.studentId);
  const enrollmentsOf = groupBy(enrollments, (row) => row.studentId);
  return students.map(({ id, publicCode, avatarKey, rosterKey }) => ({
    id,
    publicCode,
    avatarKey,
    formerCodes: aliasesOf.get(id)?.map((alias) => alias.publicCode),
    keys: rosterKey?.split(' ') ?? [],
    guardians: guardiansOf.get(id)?.flatMap(({ id, phone }) => (phone ? { id, phone } : [])) ?? [],
    courseIds: enrollmentsOf.get(id)?.map(({ courseId }) => courseId) ?? [],
  }));
}

/** Carries out a plan inside the hub's write, and returns the student ID of each row. */
export async function saveChildren(
  tx: Context,
  actorId: string,
  hubId: string,
  planned: Child[],
  joinings: Joining[],
): Promise<Map<number, string>> {
  const children = planned.map((child) => ({
    ...child,
    id: child.known?.id ?? uuid(),
    rosterKey: [...child.keys].join(' ') || null,
  }));

  const newcomers = children.filter(({ known }) => !known);
  const inserted = await insertStudents(
    tx,
    hubId,
    newcomers.map(({ id, rosterKey }) => ({ id, rosterKey })),
  );
  for (const { id, known, keys, rosterKey } of children) {
    if (!known || keys.size === known.keys.length) continue;
    await tx.db.updateTable('students').set({ rosterKey }).where('id', '=', id).execute();
  }

  const links = children.flatMap(({ id, newPhones }) =>
    newPhones.map((phone) => ({ studentId: id, phone })),
  );
  await linkGuardians(tx, actorId, hubId, links);
  for (const { course, startDate } of joinings) {
    const ids = children.filter((child) => child.newCourseIds.has(course.id)).map(({ id }) => id);
    await enrollAll(tx, course, ids, startDate);
  }

  const newCodes = new Map(inserted.map(({ id, publicCode }) => [id, publicCode]));
  return new Map(
    children.flatMap(({ id, known, entries }) =>
      entries
        .flatMap(({ row, moreRows }) => [row, ...moreRows])
        .map((row) => [row, known?.publicCode ?? newCodes.get(id) ?? ''] as const),
    ),
  );
}
