import { v7 as uuid } from 'uuid';

import { audit } from '../audit';
import type { Context } from '../context';
import type { StudentRow } from '../db/tables/people';
import type { ConsentRow } from '../db/tables/privacy';
import { topics } from '../events/bus';
import { write } from '../write';

const NOTICE_VERSION = 1;

/** Consents are only ever added. Ids rise with time, so a user's greatest is the one that stands. */
export function recordConsent(
  ctx: Context,
  userId: string,
  student: StudentRow,
  { purpose, method, granted }: Pick<ConsentRow, 'purpose' | 'method'> & { granted: boolean },
): Promise<void> {
  return write(ctx, async (tx) => {
    await tx.db
      .insertInto('consents')
      .values({
        id: uuid(),
        studentId: student.id,
        purpose,
        method,
        granted: Number(granted),
        recordedBy: userId,
        noticeVersion: NOTICE_VERSION,
        language: tx.db.selectFrom('users').select('language').where('id', '=', userId),
        at: tx.now(),
      })
      .execute();
    await audit(tx, {
      action: granted ? 'consent_given' : 'consent_withdrawn',
      actorId: userId,
      hubId: student.hubId,
      subjectId: student.id,
      details: { purpose, method },
    });
    tx.publish([topics.student(student.id), topics.staff(student.hubId)], { type: 'changed' });
  });
}
