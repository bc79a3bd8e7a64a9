import { answersEndedBy } from '@makerspace/domain/privacy/consent';
import { NOTICE_VERSION } from '@makerspace/domain/privacy/notice';
import type { ConsentChoice } from '@makerspace/domain/privacy/schemas';
import { v7 as uuid } from 'uuid';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { StudentRow } from '../../platform/db/tables/people';
import type { ConsentRow } from '../../platform/db/tables/privacy';
import { announceChange } from '../../platform/events/changes';
import { write } from '../../platform/write';
import { found } from '../../policy';
import { logActs } from '../acts/log';
import { tellOtherGuardians } from './other-guardians';
import { readConsentRecords, type StoredAnswer } from './standing';

export type Child = Pick<StudentRow, 'id' | 'hubId'>;

/** A group's page rests on each child's consent, so the others' families see it come and go. */
export async function announceToTeammates(tx: Context, studentIds: string[]): Promise<void> {
  const teammates = await tx.db
    .selectFrom('projectMakers as own')
    .innerJoin('projects', 'projects.id', 'own.projectId')
    .innerJoin('projectMakers as other', 'other.projectId', 'own.projectId')
    .select('other.studentId')
    .distinct()
    .where('own.studentId', 'in', anyOf(tx.db, studentIds))
    .whereRef('other.studentId', '!=', 'own.studentId')
    .where('isPublic', '=', 1)
    .execute();
  announceChange(tx, ['projects'], { studentIds: teammates.map(({ studentId }) => studentId) });
}

/** Runs `work` while the child's other such writers wait. An erased child is a 404. */
export function writeAboutChild<Result>(
  ctx: Context,
  { id, hubId }: Child,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  return write(ctx, async (tx) => {
    const lock = tx.db.updateTable('students').set({ activeAt: tx.now() }).where('id', '=', id);
    found(await lock.returning('id').executeTakeFirst());
    announceChange(tx, ['consents', 'data_requests'], { hubId, studentIds: [id] });
    return work(tx);
  });
}

export function auditAnswer(tx: Context, hubId: string, answer: ConsentRow): Promise<void> {
  const { granted, purpose, method } = answer;
  return audit(tx, {
    action: granted ? 'consent_given' : 'consent_withdrawn',
    actorId: answer.recordedBy,
    hubId,
    subjectId: answer.studentId,
    details: { purpose, method },
  });
}

/** Answers are kept after they end. One that would change nothing is not stored: that returns false. */
export function recordConsent(
  ctx: Context,
  userId: string,
  student: Child,
  { purpose, method, granted, language }: Pick<ConsentRow, 'purpose' | 'method'> & ConsentChoice,
): Promise<boolean> {
  const { id: studentId, hubId } = student;
  const answer = { purpose, method, granted, recordedBy: userId, noticeVersion: NOTICE_VERSION };
  const saysTheSame = (earlier: StoredAnswer): boolean =>
    earlier.granted === granted &&
    earlier.noticeVersion === NOTICE_VERSION &&
    earlier.language === (language ?? earlier.language);

  return writeAboutChild(ctx, student, async (tx) => {
    const { db } = tx;
    const ended = answersEndedBy((await readConsentRecords(tx, [studentId]))(studentId), answer);
    if (ended.length > 0 && ended.every(saysTheSame)) return false;

    const id = uuid();
    const endedIds = ended.map((earlier) => earlier.id);
    await db
      .updateTable('consents')
      .set({ endedBy: id })
      .where('id', 'in', anyOf(db, endedIds))
      .execute();
    const row = await db
      .insertInto('consents')
      .values({
        ...answer,
        id,
        studentId,
        granted: Number(granted),
        language: language ?? db.selectFrom('users').select('language').where('id', '=', userId),
        at: tx.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await auditAnswer(tx, hubId, row);
    const kind = granted ? 'consent_given' : 'consent_refused';
    await logActs(tx, userId, hubId, [{ kind, studentId, answer: row }]);
    await announceToTeammates(tx, [studentId]);
    if (granted && purpose === 'public_projects')
      await tellOtherGuardians(tx, userId, [studentId], 'allowed_pages');
    return true;
  });
}

/**
 * Undoes the answers of someone who was never the child's guardian. What they ended stands again,
 * unless an answer that was given since would have ended it too.
 */
export async function undoConsents(
  { db }: Context,
  studentId: string,
  userId: string,
): Promise<void> {
  const undone = await db
    .deleteFrom('consents')
    .where((eb) => eb.and({ studentId, recordedBy: userId, method: 'app' }))
    .returning('id')
    .execute();
  const undoneIds = undone.map(({ id }) => id);
  const rows = await db
    .selectFrom('consents')
    .selectAll()
    .where('studentId', '=', studentId)
    .orderBy('id')
    .execute();
  const answers = rows.map((row) => ({ ...row, granted: row.granted === 1 }));
  for (const [place, answer] of answers.entries()) {
    if (!undoneIds.includes(answer.endedBy ?? '')) continue;
    // Nothing says who the guardians then were, so a refusal gives way only to its own voice.
    const record = { standing: [answer], guardianIds: [answer.recordedBy, userId] };
    const ender = answers.slice(place + 1).find((it) => answersEndedBy(record, it).length > 0);
    await db
      .updateTable('consents')
      .set({ endedBy: ender?.id ?? null })
      .where('id', '=', answer.id)
      .execute();
  }
}
