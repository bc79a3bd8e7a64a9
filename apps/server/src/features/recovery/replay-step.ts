import type { Context } from '../../platform/context';
import type { StudentRow } from '../../platform/db/tables/people';
import type { ActKind, Badge, LoggedAct } from '../acts/act';
import { resolveStudentIds } from '../students/aliases';
import { drawCodes, takenCodes } from '../students/codes';
import { recordAdmission } from '../students/newcomers';

/**
 * Does one act again, under the hub's lock and with the clock at the act's own time. It is `waiting`
 * while it needs something that another device may yet bring back.
 */
export type Step<Kind extends ActKind> = (
  tx: Context,
  act: LoggedAct<Kind>,
) => Promise<'done' | 'needless' | 'waiting'>;

/** The child who has this id, or into whom it was merged. */
export async function findChild(tx: Context, id: string): Promise<StudentRow | undefined> {
  const keptId = (await resolveStudentIds(tx, [id])).get(id) ?? id;
  return tx.db.selectFrom('students').selectAll().where('id', '=', keptId).executeTakeFirst();
}

/** A child whom the backup lacks comes back as a newcomer, for a coordinator to link and enrol. */
export async function ensureChild(tx: Context, hubId: string, badge: Badge): Promise<StudentRow> {
  const known = await findChild(tx, badge.id);
  if (known) return known;
  await tx.db.deleteFrom('spareCodes').where('publicCode', '=', badge.publicCode).execute();
  const isTaken = (await takenCodes(tx, [badge.publicCode])).size > 0;
  const [publicCode = badge.publicCode] = isTaken ? await drawCodes(tx, 1) : [];
  const child = await tx.db
    .insertInto('students')
    .values({ ...badge, publicCode, hubId, createdAt: tx.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
  await tx.db.insertInto('newcomers').values({ studentId: child.id }).execute();
  await recordAdmission(tx, child.id);
  return child;
}

/** Undefined for an account that is closed, or that the backup lacks. */
export async function phoneOf({ db }: Context, id: string): Promise<string | undefined> {
  const user = await db.selectFrom('users').select('phone').where('id', '=', id).executeTakeFirst();
  return user?.phone ?? undefined;
}
