import { Kysely } from 'kysely';
import type { Logger } from 'pino';

import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

export function openDatabase(
  { postgresUrl, sqliteFile }: { postgresUrl?: string; sqliteFile: string },
  log: Logger,
): Database {
  return new Kysely({
    dialect: postgresUrl ? postgresDialect(postgresUrl, log) : sqliteDialect(sqliteFile),
  });
}
