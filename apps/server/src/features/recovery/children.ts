import { answersEndedBy } from '@makerspace/domain/privacy/consent';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { ConsentRow } from '../../platform/db/tables/privacy';
import { guardianIdsOf } from '../../platform/notify';
import type { Actor } from '../../policy';
import { auditAnswer, writeAboutChild } from '../consent/record';
import { mergeStudents } from '../merging/merge';
import { eraseChildRows, freezeChild } from '../privacy/erasure';
import { followAnswer } from '../privacy/taking-part';
import { recordAdmission } from '../students/newcomers';
import { ensureChild, findChild, type Step } from './replay-step';

export const eraseAgain: Step<'child_erased'> = async (tx, { actorId, studentId }) => {
  // A device that has not heard of the erasure may be about to send the child as a newcomer.
  await recordAdmission(tx, studentId);
  const child = await findChild(tx, studentId);
  if (!child) return 'needless';
  // Erasing a duplicate must not erase the child whom it has since become.
  if (child.id !== studentId) return 'waiting';
  await freezeChild(tx, studentId);
  await eraseChildRows(tx, actorId, child);
  return 'done';
};

export const mergeAgain: Step<'children_merged'> = async (tx, act) => {
  const { hubId, duplicate } = act;
  const kept = await ensureChild(tx, hubId, act.kept);
  if ((await ensureChild(tx, hubId, duplicate)).id === kept.id) return 'needless';
  const coordinator: Actor = {
    ...{ userId: act.actorId ?? '', tokenHash: '', deviceId: '', replacedAt: null, children: [] },
    staffRoles: [{ hubId, role: 'coordinator', removedAt: null }],
  };
  await mergeStudents(tx, coordinator, duplicate.id, kept);
  return 'done';
};

/** Puts an answer in its place in time, and returns whether it stands after those that follow it. */
async function insertAnswer(tx: Context, answer: ConsentRow): Promise<boolean> {
  const { db } = tx;
  await db.insertInto('consents').values(answer).execute();
  const guardianIds = await guardianIdsOf(tx, [answer.studentId]);
  const rows = await db
    .selectFrom('consents')
    .selectAll()
    .where('studentId', '=', answer.studentId)
    .orderBy('at')
    .orderBy('id')
    .execute();
  const answers = rows.map((row) => ({ ...row, granted: row.granted === 1 }));
  const place = answers.findIndex(({ id }) => id === answer.id);
  let standing = answers.slice(0, place).filter(({ endedBy }) => endedBy === null);
  for (const next of answers.slice(place)) {
    const endedIds = answersEndedBy({ standing, guardianIds }, next).map(({ id }) => id);
    await db
      .updateTable('consents')
      .set({ endedBy: next.id })
      .where('id', 'in', anyOf(db, endedIds))
      .where('endedBy', 'is', null)
      .execute();
    standing = [...standing.filter(({ id }) => !endedIds.includes(id)), next];
  }
  return standing.some(({ id }) => id === answer.id);
}

export const answerAgain: Step<'consent_refused' | 'consent_given'> = async (tx, act) => {
  const child = await findChild(tx, act.studentId);
  if (!child) return 'waiting';
  const answer = { ...act.answer, studentId: child.id };
  const stands = await writeAboutChild(tx, child, () => insertAnswer(tx, answer));
  await auditAnswer(tx, child.hubId, answer);
  if (stands && answer.purpose === 'taking_part')
    await followAnswer(tx, answer.recordedBy, child, answer.granted === 1);
  return 'done';
};
