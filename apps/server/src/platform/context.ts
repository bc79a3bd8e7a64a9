import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { ServerEvent } from '@makerspace/domain/events';
import type { Logger } from 'pino';

import type { Config } from './config';
import { migrate } from './db/migrate';
import { type Database, openDatabase } from './db/open';
import { createLocalBus, type EventBus } from './events/bus';
import { createPostgresBus } from './events/postgres-bus';
import { makePrivate } from './files/private';
import { FileStore } from './files/store';
import { createLog } from './log';
import { loadSecret, SECRET_FILE } from './secret';

export const SQLITE_FILE = 'makerspace.sqlite';

/** SQLite gives the files that it makes later the database's own mode. */
export function makeDataPrivate(dataDir: string): void {
  const names = ['files', SECRET_FILE, SQLITE_FILE, `${SQLITE_FILE}-wal`, `${SQLITE_FILE}-shm`];
  makePrivate(dataDir, ...names.map((name) => join(dataDir, name)));
}

/** What every query and action is given. Inside `write`, `db` is the transaction. */
export interface Context {
  db: Database;
  files: FileStore;
  config: Config;
  log: Logger;
  secret: Buffer;
  /** The base of links: `PUBLIC_URL`, or the listening address. */
  publicUrl: string;
  /** It changes with each restore, and is undefined until the first. */
  epoch?: string;
  /** Set while an act that a restore undid is being done again. */
  isReplay?: true;
  now(): number;
  /** Tells open sockets. Inside `write`, this waits for the commit. */
  publish(topics: string[], event: ServerEvent): void;
}

/** As much of the context as a thread with its own connection has. */
export type DataContext = Pick<Context, 'db' | 'secret' | 'now' | 'publish'>;

export interface OpenContext extends Context {
  bus: EventBus;
  /** The database's file, unless it is PostgreSQL or in memory. */
  sqliteFile?: string;
  close(): Promise<void>;
}

export interface ContextOptions {
  now?: () => number;
  log?: Logger;
  inMemory?: boolean;
}

/** Opens the installation's data, creating and migrating it as needed. */
export async function openContext(
  config: Config,
  options: ContextOptions = {},
): Promise<OpenContext> {
  const { now = Date.now, log = createLog(config), inMemory } = options;
  const sqliteFile = inMemory ? ':memory:' : join(config.DATA_DIR, SQLITE_FILE);
  mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 });
  const secret = loadSecret(config.DATA_DIR);
  const db = openDatabase({ postgresUrl: config.DATABASE_URL, sqliteFile }, log);
  makeDataPrivate(config.DATA_DIR);
  await migrate(db).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  const restore = await db.selectFrom('restores').select('epoch').executeTakeFirst();
  const bus = config.DATABASE_URL
    ? await createPostgresBus(config.DATABASE_URL, log)
    : createLocalBus();

  return {
    db,
    files: new FileStore(config.DATA_DIR),
    config,
    log,
    secret,
    epoch: restore?.epoch,
    bus,
    sqliteFile: inMemory || config.DATABASE_URL ? undefined : sqliteFile,
    now,
    publicUrl: config.PUBLIC_URL ?? `http://${config.HOST}:${config.PORT}`,
    publish: bus.publish,
    async close() {
      await bus.close();
      await db.destroy();
    },
  };
}
