import { randomInt } from 'node:crypto';

import { SPARE_IDS_PER_REQUEST, SPARE_IDS_PER_USER } from '@makerspace/domain/students/limits';

import type { DataContext } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { write } from '../../platform/write';

/** No 0, 1, I, L, O or U, which are misread on a card. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

function randomPublicCode(): string {
  const characters = Array.from(
    { length: 5 },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  return `DS-${characters.join('')}`;
}

/** Those of `codes` that a child has or had, or that are reserved for anyone but `userId`. */
export async function takenCodes(
  { db }: DataContext,
  codes: string[],
  userId = '',
): Promise<Set<string>> {
  const list = anyOf(db, codes);
  const rows = await db
    .selectFrom('students')
    .select('publicCode')
    .where('publicCode', 'in', list)
    .unionAll(db.selectFrom('studentAliases').select('publicCode').where('publicCode', 'in', list))
    .unionAll(
      db
        .selectFrom('spareCodes')
        .select('publicCode')
        .where('publicCode', 'in', list)
        .where('userId', '!=', userId),
    )
    .execute();
  return new Set(rows.map((row) => row.publicCode));
}

/** Random student IDs, all different and none of them taken. */
export async function drawCodes(tx: DataContext, count: number): Promise<string[]> {
  const free = new Set<string>();
  while (free.size < count) {
    const drawn = Array.from({ length: count - free.size }, randomPublicCode);
    const taken = await takenCodes(tx, drawn);
    for (const code of drawn) if (!taken.has(code)) free.add(code);
  }
  return [...free];
}

/**
 * Student IDs for a device to give to newcomers while it is offline. No two calls return the same
 * one. A user's oldest are let go in the end, since a browser that is never opened again has some.
 */
export function reserveSpareCodes(ctx: DataContext, userId: string): Promise<string[]> {
  return write(ctx, async (tx) => {
    const newest = tx.db
      .selectFrom('spareCodes')
      .select('publicCode')
      .where('userId', '=', userId)
      .orderBy('reservedAt', 'desc')
      .limit(SPARE_IDS_PER_USER - SPARE_IDS_PER_REQUEST);
    await tx.db
      .deleteFrom('spareCodes')
      .where('userId', '=', userId)
      .where('publicCode', 'not in', newest)
      .execute();
    const codes = await drawCodes(tx, SPARE_IDS_PER_REQUEST);
    const reserved = await tx.db
      .insertInto('spareCodes')
      .values(codes.map((publicCode) => ({ publicCode, userId, reservedAt: tx.now() })))
      .onConflict((conflict) => conflict.doNothing())
      .returning('publicCode')
      .execute();
    return reserved.map((row) => row.publicCode);
  });
}
