import { randomUUID } from 'node:crypto';

import { DAY_MS, toIso } from '@makerspace/domain/time';
import { expect, test } from 'vitest';

import { mendHistory } from '../../src/platform/db/migrations/014-whoever-turns-up';
import { markItem, seedHub, sendItems } from '../support/hub';
import { serverForFile } from '../support/use-server';

const server = await serverForFile({ now: '2027-01-06T04:00:00Z' });
const { hub, coordinator, trainer, session, students } = await seedHub(server);
const start = Date.parse(session.startsAt);

/** A row as 1.0.0 stored it. */
const row = (child: number, value: string | null, stamp: number, fields = {}) => ({
  ...{ id: randomUUID(), sessionId: session.id, subject: students[child].id, value, stamp },
  ...{ fill: 0, doubtful: 0, stands: 0, device: 'phone', markedBy: trainer.id, syncedAt: start },
  ...fields,
});
const afterLock = { heldReason: 'after_lock' };
await server.ctx.db
  .insertInto('attendanceHistory')
  .values([
    row(0, null, start + 1, { stands: 1 }),
    row(0, 'present', start + 2, { fill: 1 }),
    row(1, 'absent', start + 8 * DAY_MS, afterLock),
    row(1, 'excused', start + 9 * DAY_MS, afterLock),
    row(2, 'late', Date.parse('0001-01-01T00:00:00+05:30'), { ...afterLock, doubtful: 1 }),
  ])
  .execute();
await mendHistory(server.ctx.db);

test('a clear that beat a later fill still stands, whatever older item arrives', async () => {
  expect(await sendItems(trainer, [markItem(session, students[0], 'late')])).toEqual([
    { status: 'superseded', current: null },
  ]);
  const fill = markItem(session, students[0], 'absent', {
    fill: true,
    clientMarkedAt: toIso(start + 3),
  });
  expect(await sendItems(trainer, [fill])).toEqual([{ status: 'applied' }]);
});

test('a stamp from the year 0 is readable, and of two requests only the later waits', async () => {
  const { items } = await coordinator.ok('GET', `/hubs/${hub.id}/held-marks`);
  expect(items[0].held).toMatchObject([
    { mark: 'late', clientMarkedAt: '0001-01-01T00:00:00.000Z' },
    { mark: 'excused' },
  ]);
});
