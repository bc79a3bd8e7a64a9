import type { NewProject } from '@makerspace/domain/projects/schemas';

import type { Context } from '../../platform/context';
import { resolveStudentIds } from '../students/aliases';

type Ids = Partial<Pick<NewProject, 'studentId' | 'studentIds' | 'sessionId' | 'uploads'>>;

/** A save that was made offline may name a child or an extra class that has since been merged. */
export async function withCurrentIds<Save extends Ids>(ctx: Context, save: Save): Promise<Save> {
  const { studentId, studentIds, sessionId, uploads } = save;
  const named = [studentId ?? [], studentIds ?? [], uploads?.map((it) => it.studentId) ?? []];
  const keptIds = await resolveStudentIds(ctx, named.flat());
  const current = (id: string): string => keptIds.get(id) ?? id;
  const session = await ctx.db
    .selectFrom('sessionAliases')
    .select('sessionId')
    .where('id', '=', sessionId ?? '')
    .executeTakeFirst();
  return {
    ...save,
    ...session,
    studentId: studentId && current(studentId),
    studentIds: studentIds?.map(current),
    uploads: uploads?.map((upload) => ({ ...upload, studentId: current(upload.studentId) })),
  };
}
