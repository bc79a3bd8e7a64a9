import { NOTICE_VERSION } from '@makerspace/domain/privacy/notice';
import type { ConsentChoice } from '@makerspace/domain/privacy/schemas';
import { v7 as uuid } from 'uuid';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import type { StudentRow } from '../../platform/db/tables/people';
import type { ConsentRow } from '../../platform/db/tables/privacy';
import { announceChange } from '../../platform/events/changes';
import { write } from '../../platform/write';
import { found } from '../../policy';

export type Child = Pick<StudentRow, 'id' | 'hubId'>;

/** Runs `work` while the child's other such writers wait. An erased child is a 404. */
export function writeAboutChild<Result>(
  ctx: Context,
  { id, hubId }: Child,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  return write(ctx, async (tx) => {
    const lock = tx.db.updateTable('students').set({ hubId }).where('id', '=', id);
    found(await lock.returning('id').executeTakeFirst());
    announceChange(tx, ['consents', 'data_requests'], { hubId, studentIds: [id] });
    return work(tx);
  });
}

/** Consents are only ever added. Ids rise with time, so a user's greatest is the one that stands. */
export function recordConsent(
  ctx: Context,
  userId: string,
  student: Child,
  { purpose, method, granted, language }: Pick<ConsentRow, 'purpose' | 'method'> & ConsentChoice,
): Promise<void> {
  return writeAboutChild(ctx, student, async (tx) => {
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
        language: language ?? tx.db.selectFrom('users').select('language').where('id', '=', userId),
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
  });
}
