import { type RawBuilder, sql } from 'kysely';

import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/db/tables';
import type { StudentRow } from '../../platform/db/tables/people';
import type { Actor } from '../../policy';

export interface Merge {
  from: StudentRow;
  to: StudentRow;
  actor: Actor;
}

/** Hands one table's rows about `from` to `to`. What it leaves is deleted with `from`. */
export type Move = (tx: Context, merge: Merge) => Promise<unknown>;

export function moveAll(table: keyof Tables, column = 'studentId'): Move {
  const child = sql.ref(column);
  return ({ db }, { from, to }) =>
    sql`update ${sql.table(table)} set ${child} = ${to.id} where ${child} = ${from.id}`.execute(db);
}

/**
 * For a table with one row for each child and `key`. Where both children have one, the kept child's
 * stays, unless `prefer` says that the `other` is better than that `own` one.
 */
export function moveUnique<Table extends keyof Tables>(
  table: Table,
  key: (keyof Tables[Table] & string)[],
  prefer?: RawBuilder<boolean>,
): Move {
  const sameKey = key.map((column) => sql`own.${sql.ref(column)} = other.${sql.ref(column)}`);
  const dropClashes = (
    ownId: string,
    otherId: string,
    ...also: RawBuilder<boolean>[]
  ): RawBuilder<unknown> => sql`
    delete from ${sql.table(table)} as own where "studentId" = ${ownId} and exists (
      select 1 from ${sql.table(table)} other
      where other."studentId" = ${otherId} and ${sql.join([...sameKey, ...also], sql` and `)}
    )`;
  return async (tx, merge) => {
    if (prefer) await dropClashes(merge.to.id, merge.from.id, prefer).execute(tx.db);
    await dropClashes(merge.from.id, merge.to.id).execute(tx.db);
    await moveAll(table)(tx, merge);
  };
}
