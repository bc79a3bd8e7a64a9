import { type Compilable, CompiledQuery } from 'kysely';

import type { Database } from './open';

/**
 * For a busy query whose only parameter is `key`, used once. Building one with joins costs several
 * times as much as running it.
 */
export function builtOnce<Row>(
  build: (db: Database, key: string) => Compilable<Row>,
): (db: Database, key: string) => Promise<Row[]> {
  const texts = new WeakMap<Database, string>();
  return async (db, key) => {
    const text = texts.get(db) ?? build(db, key).compile().sql;
    texts.set(db, text);
    return (await db.executeQuery<Row>(CompiledQuery.raw(text, [key]))).rows;
  };
}
