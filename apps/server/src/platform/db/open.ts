import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

function postgresDialect(connectionString: string, log: Logger): PostgresDialect {
  const types = new pg.TypeOverrides();
  // Times, counts and averages all fit a JavaScript number.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  pool.on('error', (err) => log.warn({ err }, 'A database connection was lost'));
  // A connection that breaks while in use fails its query; unheard, it would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

export function openDatabase(
  { postgresUrl, sqliteFile }: { postgresUrl?: string; sqliteFile: string },
  log: Logger,
): Database {
  return new Kysely({
    dialect: postgresUrl ? postgresDialect(postgresUrl, log) : sqliteDialect(sqliteFile),
  });
}
