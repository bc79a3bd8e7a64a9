import { expect, onTestFinished, test } from 'vitest';

import { writeInHub } from '../../src/platform/write';
import { POSTGRES_URL } from '../support/database';
import { markItem, seedHub, sendItems } from '../support/hub';
import { startServer } from '../support/server';

/** More than the server has connections. */
const MANY = 25;
const APPLIED = { status: 'applied' };

test.runIf(POSTGRES_URL)('a locked hub holds up no other, however much waits for it', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const [locked, other] = [await seedHub(server), await seedHub(server)];
  const hubId = locked.hub.id;
  const { phone } = other.trainer;
  await locked.coordinator.ok('POST', `/hubs/${hubId}/staff`, { phone, role: 'trainer' });
  const atBoth = await server.signIn(phone);
  const mark = ({ session, students }, child: number) => markItem(session, students[child], 'late');
  const history = async ({ trainer, session }) =>
    (await trainer.ok('GET', `/sessions/${session.id}/attendance/history`)).items;

  const waiting = [];
  await server.ctx.db.transaction().execute((db) =>
    writeInHub({ ...server.ctx, db }, hubId, [], async () => {
      waiting.push(sendItems(atBoth, [mark(locked, 1), mark(other, 1)]));
      for (let count = 0; count < MANY; count++) {
        waiting.push(
          sendItems(locked.trainer, [mark(locked, 0)]),
          locked.coordinator.ok('POST', '/students', { hubId, guardianPhones: [] }),
        );
        await sendItems(other.coordinator, [mark(other, 0)]);
      }
      expect(await sendItems(atBoth, [mark(other, 2)])).toEqual([APPLIED]);
      await other.addStudent();
      expect(await history(other)).toHaveLength(MANY + 1);
      expect(await history(locked)).toEqual([]);
    }),
  );

  expect((await Promise.all(waiting))[0]).toEqual([APPLIED, APPLIED]);
  expect(await history(other)).toHaveLength(MANY + 2);
  expect(await history(locked)).toHaveLength(MANY + 1);
});
