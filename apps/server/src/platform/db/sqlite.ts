import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Kysely,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

/** SQLite can roll a migration back like any other write, though Kysely assumes that it cannot. */
class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Driver extends SqliteDriver {
  constructor(private readonly sqlite: Sqlite.Database) {
    const statements = new LRUCache<string, Sqlite.Statement>({
      maxSize: 500_000,
      sizeCalculation: (_, sql) => sql.length,
      memoMethod: (sql) => sqlite.prepare(sql),
    });
    super({ database: { prepare: (sql) => statements.memo(sql), close: () => sqlite.close() } });
  }

  /** A writer takes its lock at once, and so waits for another process and does not fail. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings: TransactionSettings = {},
  ): Promise<void> {
    const begin = settings.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }

  /** After some failures, a full disk among them, SQLite has rolled back by itself. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }
}

export function sqliteDialect(file: string): Dialect {
  const sqlite = new Sqlite(file, { timeout: 10_000 });
  sqlite.pragma('journal_mode = wal');
  // WAL's default can lose the last commits in a power cut, after they were acknowledged.
  sqlite.pragma('synchronous = full');
  // A longer log lets a checkpoint copy a busy page once, and not after every few commits.
  sqlite.pragma('wal_autocheckpoint = 8000');
  sqlite.pragma('foreign_keys = on');
  sqlite.pragma('temp_store = memory');
  // Erased records must not linger in free pages.
  sqlite.pragma('secure_delete = on');
  return {
    createAdapter: () => new Adapter(),
    createDriver: () => new Driver(sqlite),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

export function isSqlite<Tables>(db: Kysely<Tables>): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}
