import type { DataContext } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';

/** For each of `ids` that was merged into another child, that child's id. */
export async function resolveStudentIds(
  { db }: DataContext,
  ids: Iterable<string>,
): Promise<Map<string, string>> {
  const aliases = await db
    .selectFrom('studentAliases')
    .select(['id', 'studentId'])
    .where('id', 'in', anyOf(db, ids))
    .execute();
  return new Map(aliases.map(({ id, studentId }) => [id, studentId]));
}
