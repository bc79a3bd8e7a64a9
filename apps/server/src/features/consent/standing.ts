import {
  type ConsentAnswer,
  type ConsentRecord,
  type Consents,
  judgeConsents,
} from '@makerspace/domain/privacy/consent';

import type { DataContext } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import type { ConsentRow } from '../../platform/db/tables/privacy';

export type StoredAnswer = Omit<ConsentRow, 'granted'> & ConsentAnswer;

export async function readConsentRecords(
  { db }: DataContext,
  studentIds: string[],
): Promise<(studentId: string) => ConsentRecord<StoredAnswer>> {
  const ids = anyOf(db, studentIds);
  const [rows, links] = await Promise.all([
    db
      .selectFrom('consents')
      .selectAll()
      .where('studentId', 'in', ids)
      .where('endedBy', 'is', null)
      .orderBy('id')
      .execute(),
    db.selectFrom('guardianships').selectAll().where('studentId', 'in', ids).execute(),
  ]);
  const answers = rows.map((row) => ({ ...row, granted: row.granted === 1 }));
  const answersOf = groupBy(answers, (answer) => answer.studentId);
  const linksOf = groupBy(links, (link) => link.studentId);
  return (studentId) => ({
    standing: answersOf.get(studentId) ?? [],
    guardianIds: linksOf.get(studentId)?.map((link) => link.userId) ?? [],
  });
}

/** Reads any number of children's consents at once, as the guardian `readerId` sees them. */
export async function readConsents(
  ctx: DataContext,
  studentIds: string[],
  readerId?: string,
): Promise<(studentId: string) => Consents> {
  const recordOf = await readConsentRecords(ctx, studentIds);
  return (studentId) => judgeConsents(recordOf(studentId), readerId);
}

/** For merging two records of one child. Both sets of answers stand, so a refusal in either holds. */
export async function moveConsents(
  { db }: DataContext,
  fromId: string,
  studentId: string,
): Promise<void> {
  for (const table of ['consents', 'dataRequests'] as const) {
    await db.updateTable(table).set({ studentId }).where('studentId', '=', fromId).execute();
  }
  await db
    .insertInto('formerGuardians')
    .columns(['studentId', 'userId'])
    .expression((eb) =>
      eb
        .selectFrom('formerGuardians')
        .select([eb.val(studentId).as('studentId'), 'userId'])
        .where('studentId', '=', fromId),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
