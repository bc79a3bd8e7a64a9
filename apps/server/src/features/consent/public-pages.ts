import { combineConsents } from '@makerspace/domain/projects/publicity';
import type { PublicConsentState } from '@makerspace/domain/projects/schemas';

import type { Context } from '../../platform/context';

/** What a child's guardians have said about public pages, and what `userId` has said. */
export async function publicConsentOf(
  { db }: Context,
  studentId: string,
  userId?: string,
): Promise<PublicConsentState> {
  const rows = await db
    .selectFrom('consents')
    .leftJoin('guardianships', (join) =>
      join
        .onRef('guardianships.studentId', '=', 'consents.studentId')
        .onRef('guardianships.userId', '=', 'consents.recordedBy'),
    )
    .select(['recordedBy', 'granted', 'guardianships.userId as guardianId'])
    .where('consents.studentId', '=', studentId)
    .where('purpose', '=', 'public_projects')
    .orderBy('consents.id')
    .execute();
  const answers = rows
    .filter((row) => row === rows.findLast(({ recordedBy }) => recordedBy === row.recordedBy))
    .map((row) => ({ ...row, granted: row.granted === 1, isGuardian: row.guardianId !== null }));
  return {
    consent: combineConsents(answers),
    ownConsent: answers.find(({ guardianId }) => guardianId === userId)?.granted ?? null,
  };
}
