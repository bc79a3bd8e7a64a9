import { randomInt } from 'node:crypto';

import { AVATAR_KEYS } from '@makerspace/domain/avatars/keys';
import type { NewStudent, Student } from '@makerspace/domain/students/schemas';
import { v4 as uuid } from 'uuid';

import { audit } from '../audit';
import { ensureUser } from '../auth/users';
import type { Context } from '../context';
import { anyOf, groupBy } from '../db/bulk';
import { announceAccessChange } from '../notify';
import { type Actor, childIds, staffHubIds } from '../policy';
import { writeInHub } from '../write';

/** No 0, 1, I, L, O or U, which are misread on a card. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

function randomPublicCode(): string {
  const characters = Array.from(
    { length: 5 },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  return `DS-${characters.join('')}`;
}

export function createStudent(
  ctx: Context,
  actorId: string | null,
  { hubId, guardianPhones }: NewStudent,
): Promise<Student> {
  return writeInHub(ctx, hubId, async (tx) => {
    const avatarKey = AVATAR_KEYS[randomInt(AVATAR_KEYS.length)] ?? AVATAR_KEYS[0];
    let student;
    while (!student) {
      student = await tx.db
        .insertInto('students')
        .values({
          id: uuid(),
          hubId,
          avatarKey,
          publicCode: randomPublicCode(),
          createdAt: tx.now(),
        })
        .onConflict((conflict) => conflict.column('publicCode').doNothing())
        .returningAll()
        .executeTakeFirst();
    }
    const guardianIds = [];
    for (const phone of new Set(guardianPhones)) {
      const userId = await ensureUser(tx, phone);
      await tx.db.insertInto('guardianships').values({ studentId: student.id, userId }).execute();
      const link = { action: 'guardian_linked', subjectId: student.id, details: { userId } };
      await audit(tx, { ...link, actorId, hubId });
      guardianIds.push(userId);
    }
    announceAccessChange(tx, guardianIds);
    return { ...student, guardianIds };
  });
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
