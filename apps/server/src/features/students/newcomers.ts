import type { RejectReason } from '@makerspace/domain/attendance/marks';
import type { NewcomerItem } from '@makerspace/domain/attendance/schemas';

import type { DataContext } from '../../platform/context';
import { keyedHash } from '../../platform/secret';
import { writeInHub } from '../../platform/write';
import { resolveStudentIds } from './aliases';
import { takenCodes } from './codes';

/** From then on, no device's item adds a child under this id. */
export async function recordAdmission({ db, secret }: DataContext, id: string): Promise<void> {
  await db
    .insertInto('admissions')
    .values({ key: keyedHash(secret, 'newcomer', id) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Adds a child under the id and student ID that a device gave them, and returns why it cannot, if
 * so. One who was added before is left alone, also if they have since been merged or erased.
 */
export async function addNewcomer(
  tx: DataContext,
  userId: string,
  hubId: string,
  { studentId: id, publicCode, avatarKey }: NewcomerItem,
): Promise<RejectReason | undefined> {
  const { db } = tx;
  const key = keyedHash(tx.secret, 'newcomer', id);
  const admitted = await db
    .selectFrom('admissions')
    .select('key')
    .where('key', '=', key)
    .executeTakeFirst();
  if (admitted || (await resolveStudentIds(tx, [id])).has(id)) return;
  if ((await takenCodes(tx, [publicCode], userId)).has(publicCode)) return 'code_taken';

  return writeInHub(tx, hubId, ['students'], async () => {
    const inserted = await db
      .insertInto('students')
      .values({ id, hubId, publicCode, avatarKey, createdAt: tx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) return 'code_taken';
    await db.insertInto('newcomers').values({ studentId: id }).execute();
    await recordAdmission(tx, id);
    await db.deleteFrom('spareCodes').where('publicCode', '=', publicCode).execute();
  });
}
