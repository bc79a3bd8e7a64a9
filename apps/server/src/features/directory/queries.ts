import type {
  DirectoryEntry,
  PaperForms,
  PaperFormsReply,
} from '@makerspace/domain/directory/schemas';
import { dayOf } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import { announceChange } from '../../platform/events/changes';
import { problems } from '../../platform/http/problems';
import { writeInHub } from '../../platform/write';
import { announceToTeammates, writeAboutChild } from '../consent/record';
import { readConsents } from '../consent/standing';
import { answerTakingPart } from '../privacy/taking-part';
import { guardianPhonesAt } from '../students/guardian-phones';
import { listHubStudents } from '../students/queries';

export async function readDirectory(
  ctx: Context,
  hubId: string,
  withPhones: boolean,
): Promise<DirectoryEntry[]> {
  const ids = (await listHubStudents(ctx, hubId)).map(({ id }) => id);
  const places = await ctx.db
    .selectFrom('enrollments')
    .select(['studentId', 'courseId'])
    .where('studentId', 'in', anyOf(ctx.db, ids))
    .where((eb) => eb('endDate', 'is', null).or('endDate', '>', dayOf(ctx.now())))
    .execute();
  const placesOf = groupBy(places, (place) => place.studentId);
  const consentsOf = await readConsents(ctx, ids);
  const phonesOf = withPhones ? await guardianPhonesAt(ctx, hubId) : undefined;
  return ids.map((id) => ({
    id,
    courseIds: (placesOf.get(id) ?? []).map((place) => place.courseId).sort(),
    takingPart: consentsOf(id).takingPart.consent,
    guardianPhones: phonesOf?.(id),
  }));
}

/** A tick in a long list is too slight to overrule a refusal, so such a child is left out. */
export function recordPaperForms(
  ctx: Context,
  userId: string,
  hubId: string,
  { studentIds, language }: PaperForms,
): Promise<PaperFormsReply> {
  return writeInHub(ctx, hubId, [], async (tx) => {
    const students = await listHubStudents(tx, hubId, studentIds);
    if (students.length < new Set(studentIds).size) throw problems.not_found();
    const reply: PaperFormsReply = { recorded: [], refused: [] };
    // Open apps hear once of the whole act, and not of each child.
    const quiet = { ...tx, publish: () => {} };
    for (const { id } of students) {
      const child = { id, hubId };
      await writeAboutChild(quiet, child, async () => {
        const isRefused = (await readConsents(tx, [id]))(id).takingPart.consent === 'refused';
        reply[isRefused ? 'refused' : 'recorded'].push(id);
        if (isRefused) return;
        await answerTakingPart(quiet, userId, child, { granted: true, language, method: 'paper' });
      });
    }
    announceChange(tx, ['consents', 'data_requests'], { hubId, studentIds: reply.recorded });
    await announceToTeammates(tx, reply.recorded);
    return reply;
  });
}
