import {
  type Answer,
  needsAnswer,
  ownAnswer,
  takingPartStanding,
} from '@makerspace/domain/privacy/rules';
import type {
  ChildConsents,
  ConsentChoice,
  ConsentStatus,
  ConsentSummary,
} from '@makerspace/domain/privacy/schemas';
import { toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import type { StudentRow } from '../../platform/db/tables/people';
import { guardianIdsOf } from '../../platform/notify';
import { publicConsentOf } from '../consent/public-pages';
import { type Child, recordConsent, writeAboutChild } from '../consent/record';
import { openRequest } from './requests';

async function readTakingPart(
  ctx: Context,
  studentId: string,
): Promise<{ answers: (Answer & { at: number })[]; standing: ConsentStatus }> {
  const rows = await ctx.db
    .selectFrom('consents')
    .selectAll()
    .where((eb) => eb.and({ studentId, purpose: 'taking_part' }))
    .orderBy('id')
    .execute();
  const answers = rows.map((row) => ({ ...row, granted: row.granted === 1 }));
  return { answers, standing: takingPartStanding(answers, await guardianIdsOf(ctx, [studentId])) };
}

export async function listChildConsents(ctx: Context, userId: string): Promise<ChildConsents[]> {
  const children = await ctx.db
    .selectFrom('guardianships')
    .innerJoin('students', 'students.id', 'guardianships.studentId')
    .innerJoin('hubs', 'hubs.id', 'students.hubId')
    .select(['students.id', 'publicCode', 'avatarKey', 'hubs.name as hubName'])
    .where('userId', '=', userId)
    .orderBy('publicCode')
    .execute();
  return Promise.all(
    children.map(async ({ hubName, ...student }) => {
      const { answers, standing } = await readTakingPart(ctx, student.id);
      return {
        student,
        hubName,
        needsAnswer: needsAnswer(answers, userId),
        takingPart: { consent: standing, ownConsent: ownAnswer(answers, userId)?.granted ?? null },
        publicProjects: await publicConsentOf(ctx, student.id, userId),
      };
    }),
  );
}

export async function summarizeConsents(
  ctx: Context,
  student: StudentRow,
): Promise<ConsentSummary> {
  const { answers, standing } = await readTakingPart(ctx, student.id);
  const paper = answers.findLast(({ method }) => method === 'paper');
  return {
    student,
    takingPart: standing,
    publicProjects: (await publicConsentOf(ctx, student.id)).consent,
    paper: paper ? { granted: paper.granted, at: toIso(paper.at) } : null,
  };
}

/**
 * A refusal blocks no register, since a mark that was made must not be lost. It takes the child's
 * public pages down, and goes to the coordinator, who settles the rest with the family.
 */
export function answerTakingPart(
  ctx: Context,
  userId: string,
  student: Child,
  choice: ConsentChoice & Pick<Answer, 'method'>,
): Promise<void> {
  return writeAboutChild(ctx, student, async (tx) => {
    await recordConsent(tx, userId, student, { ...choice, purpose: 'taking_part' });
    if (choice.granted) {
      const { standing } = await readTakingPart(tx, student.id);
      await tx.db
        .deleteFrom('dataRequests')
        .where((eb) => eb.and({ studentId: student.id, kind: 'withdrawal', status: 'open' }))
        .$if(standing !== 'granted', (others) => others.where('userId', '=', userId))
        .execute();
      return;
    }
    if ((await publicConsentOf(tx, student.id)).consent === 'granted') {
      await recordConsent(tx, userId, student, { ...choice, purpose: 'public_projects' });
    }
    await openRequest(tx, userId, student, { kind: 'withdrawal', note: '' });
  });
}
