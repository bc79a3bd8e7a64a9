import { randomUUID } from 'node:crypto';

import pg from 'pg';

/** When this names a PostgreSQL server, every test server gets a database of its own there. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function administer(statement: string, clusterUrl = POSTGRES_URL) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database, or with no `TEST_DATABASE_URL` no `url`, which means SQLite. */
export async function createDatabase(clusterUrl = POSTGRES_URL) {
  if (!clusterUrl) return { url: undefined, drop: async () => {} };
  const name = `makerspace_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`, clusterUrl);
  return {
    url: Object.assign(new URL(clusterUrl), { pathname: name }).href,
    drop: () => administer(`drop database ${name} with (force)`, clusterUrl),
  };
}
