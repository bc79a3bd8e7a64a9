import type { Context } from '../../platform/context';
import { groupBy } from '../../platform/db/bulk';

/** The numbers of each child's guardians at a hub. Only coordinators may read them. */
export async function guardianPhonesAt(
  { db }: Context,
  hubId: string,
): Promise<(studentId: string) => string[]> {
  const links = await db
    .selectFrom('students')
    .innerJoin('guardianships', 'guardianships.studentId', 'students.id')
    .innerJoin('users', 'users.id', 'guardianships.userId')
    .select(['studentId', 'phone'])
    .where('hubId', '=', hubId)
    .orderBy('phone')
    .execute();
  const linksOf = groupBy(links, (link) => link.studentId);
  return (studentId) => linksOf.get(studentId)?.flatMap(({ phone }) => phone ?? []) ?? [];
}
