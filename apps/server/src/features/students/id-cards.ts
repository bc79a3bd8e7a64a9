import { MAX_ID_CARDS } from '@makerspace/domain/students/limits';
import type { IdCardsQuery } from '@makerspace/domain/students/schemas';

import type { Context } from '../../platform/context';
import type { HubRow } from '../../platform/db/tables/people';
import { createWorkerPool } from '../../platform/workers/pool';
import type { IdCardsJob } from './id-cards.worker';
import { studentProblems } from './problems';

const printer = createWorkerPool<IdCardsJob, Uint8Array>({
  name: 'id-cards',
  timeLimitMs: 60_000,
  memoryLimitMb: 1024,
  concurrency: 1,
});

/** A PDF with cards for the hub's students, one course's, or one child, in the order of their IDs. */
export async function printIdCards(
  ctx: Context,
  hub: HubRow,
  { courseId, studentId }: IdCardsQuery,
): Promise<Uint8Array> {
  let query = ctx.db
    .selectFrom('students')
    .select(['publicCode', 'avatarKey'])
    .where('hubId', '=', hub.id);
  if (studentId) query = query.where('id', '=', studentId);
  if (courseId) {
    const enrolled = ctx.db
      .selectFrom('enrollments')
      .select('studentId')
      .where('courseId', '=', courseId)
      .where('endDate', 'is', null);
    query = query.where('id', 'in', enrolled);
  }
  const students = await query
    .orderBy('publicCode')
    .limit(MAX_ID_CARDS + 1)
    .execute();

  if (students.length === 0) throw studentProblems.no_id_cards();
  if (students.length > MAX_ID_CARDS) throw studentProblems.too_many_id_cards();
  // The listening address would lead a family nowhere.
  const address = ctx.config.PUBLIC_URL;
  return printer.run({ hubName: hub.name, address, students, now: ctx.now() });
}
