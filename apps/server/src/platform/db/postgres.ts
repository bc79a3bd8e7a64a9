import { PostgresDialect, type PostgresPoolClient } from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import type { Logger } from 'pino';

/** A kept plan takes any list for a short one, so a statement with a longer one is planned afresh. */
const SHORT_LIST = 100;
/** A connection takes its kept plans with it, so they neither pile up nor grow stale. */
const CONNECTION_LIFE_SECONDS = 600;
/** The error of a kept plan whose table another process has since migrated. */
const STALE_PLAN = '0A000';

let named = 0;
const names = new LRUCache<string, string>({
  maxSize: 500_000,
  sizeCalculation: (_, text) => text.length,
  memoMethod: () => `statement_${++named}`,
});

/** PostgreSQL keeps the plan of a named statement. Planning a small one costs more than running it. */
function nameOf(text: string, values: unknown[]): string | undefined {
  const hasLongList = values.some((value) => Array.isArray(value) && value.length > SHORT_LIST);
  return values.length === 0 || hasLongList ? undefined : names.memo(text);
}

function keepingPlans(client: pg.PoolClient): PostgresPoolClient {
  let isStale = false;
  const query = (text: string, values: unknown[]): Promise<unknown> =>
    client.query({ name: nameOf(text, values), text, values }).catch((error: pg.DatabaseError) => {
      isStale ||= error.code === STALE_PLAN;
      throw error;
    });
  // Kysely's other signature is for cursors, which are not set up.
  return { query: query as PostgresPoolClient['query'], release: () => client.release(isStale) };
}

export function postgresDialect(connectionString: string, log: Logger): PostgresDialect {
  const types = new pg.TypeOverrides();
  // Times, counts and averages all fit a JavaScript number.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    maxLifetimeSeconds: CONNECTION_LIFE_SECONDS,
  });
  pool.on('error', (err) => log.warn({ err }, 'A database connection was lost'));
  // A connection that breaks while in use fails its query; unheard, it would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({
    pool: { connect: () => pool.connect().then(keepingPlans), end: () => pool.end() },
  });
}
