import { join } from 'node:path';

import type { Config } from '../../platform/config';
import { SQLITE_FILE } from '../../platform/context';
import { type Database, openDatabase } from '../../platform/db/open';
import { createLog } from '../../platform/log';

/** Opens the database as it is: unlike the server, a backup or a restore must not migrate it first. */
export async function withDatabase<Result>(
  config: Config,
  sqliteDir: string,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = openDatabase(
    { postgresUrl: config.DATABASE_URL, sqliteFile: join(sqliteDir, SQLITE_FILE) },
    createLog({ ...config, LOG_LEVEL: 'silent' }),
  );
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
