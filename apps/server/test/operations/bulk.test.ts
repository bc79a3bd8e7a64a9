import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { insertAll } from '../../src/platform/db/bulk';
import { startServer } from '../support/server';

test('rows that give different columns, in any order, are each stored as given', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const { db } = server.ctx;
  const text = fc.option(fc.constantFrom('a', 'ශ්‍රී', "'; --", '$1', '?'), { nil: undefined });
  const given = fc.record({ subjectId: text, actorId: text }, { requiredKeys: [] });
  const rows = fc.array(fc.tuple(given, fc.boolean()), { maxLength: 130, size: 'max' });

  await fc.assert(
    fc.asyncProperty(rows, async (drawn) => {
      const entries = drawn.map(([optional, isFirst], at) => {
        const required = { id: `entry ${at}`, at, action: 'test', details: '{}' };
        return isFirst ? { ...optional, ...required } : { ...required, ...optional };
      });
      await db.deleteFrom('auditLog').execute();
      await insertAll(db, 'auditLog', entries);
      expect(await db.selectFrom('auditLog').selectAll().orderBy('at').execute()).toEqual(
        entries.map((it) => ({
          ...it,
          hubId: null,
          subjectId: it.subjectId ?? null,
          actorId: it.actorId ?? null,
        })),
      );
    }),
    { seed: 1, numRuns: 60 },
  );
});
