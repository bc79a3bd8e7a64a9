import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { loadAccessTable, prepareCall } from '../support/access';
import { POSTGRES_URL } from '../support/database';
import { seedHub } from '../support/hub';
import { startServer } from '../support/server';

test.skipIf(POSTGRES_URL)(
  'no route reads a whole table, so none slows as the network grows',
  async () => {
    const server = await startServer({ env: { PUBLIC_URL: 'https://hub.example' } });
    const tables = (await server.ctx.db.introspection.getTables()).map(({ name }) => name);
    // The jobs that run at start may scan, so they are given time to finish.
    await seedHub(server);
    const prepare = vi.spyOn(Sqlite.prototype, 'prepare');
    for (const [route, rule] of Object.entries(await loadAccessTable())) {
      if (rule !== 'public') await (await prepareCall(server, route, rule))();
    }
    const [sqlite] = prepare.mock.contexts;
    const statements = prepare.mock.calls
      .map(([text]) => text)
      .filter((text) => /^\s*(select|update|delete)/.test(text));
    prepare.mockRestore();

    // Short names are the aliases inside the `marks` view.
    const scansTable = (step: string) =>
      [...tables, 'c', 's', 'e'].includes(/^SCAN (\w+)/.exec(step)?.[1]);
    const scans = statements.flatMap((text) => {
      const nulls = text.match(/\?/g)?.map(() => null) ?? [];
      const plan = sqlite.prepare(`explain query plan ${text}`).all(nulls);
      return plan
        .filter(({ detail }) => scansTable(detail))
        .map(({ detail }) => `${detail}: ${text}`);
    });
    await server.stop();
    expect(statements.length).toBeGreaterThan(100);
    expect(scans).toEqual([]);
  },
);

test.skipIf(POSTGRES_URL).each(['registerEntries', 'marks'])(
  'reading %s passes over superseded items, however often a register is changed',
  async (view) => {
    const server = await startServer();
    onTestFinished(() => server.stop());
    const plan = sql`explain query plan select * from ${sql.table(view)} where "sessionId" = ''`;
    const { rows } = await plan.execute(server.ctx.db);
    expect(JSON.stringify(rows)).toContain('(sessionId=? AND stands=?');
  },
);
