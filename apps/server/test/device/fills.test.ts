import { DAY_MS, MINUTE_MS, toIso } from '@makerspace/domain/time';
import { rowsOf } from '@makerspace/sync/register-rows';
import { expect, test } from 'vitest';

import { markItem, sendItems } from '../support/hub';
import { useWorld } from './world';

const world = useWorld();

async function saveAndSync() {
  await world.phone.app.queue.save();
  await world.phone.app.sync.sync();
}

function colleagueMarks(mark: string | null, fields = {}) {
  const { server, coordinator, session, student } = world;
  server.clock.advance(MINUTE_MS);
  const clientMarkedAt = toIso(server.clock.now() - 1000);
  return sendItems(coordinator, [markItem(session, student, mark, { clientMarkedAt, ...fields })]);
}

test.each([false, true])("a fill beats a colleague's earlier clear (seen: %s)", async (isSeen) => {
  const { phone, session } = world;
  await colleagueMarks('present', { fill: true });
  await colleagueMarks(null);
  if (isSeen) await phone.app.sync.sync();
  await phone.app.register.fill(session.id, 'present');
  await saveAndSync();
  expect(await world.marks()).toEqual(['present', 'present', 'present']);
});

test('a fill takes the place of a mark that was only just cleared', async () => {
  const { phone, session, student } = world;
  await colleagueMarks('late');
  await phone.app.sync.sync();
  await phone.app.register.mark(session.id, student.id, null);
  await phone.app.register.fill(session.id, 'absent');
  await saveAndSync();
  expect(await world.marks()).toEqual(['absent', 'absent', 'absent']);
});

test.each([false, true])("undoing a fill leaves anyone's taps (saved: %s)", async (isSaved) => {
  const { phone, session, students } = world;
  await colleagueMarks('excused');
  const filled = await phone.app.register.fill(session.id, 'absent');
  if (isSaved) await phone.app.queue.save();
  await phone.app.register.mark(session.id, students[1].id, 'late');
  await phone.app.register.undoFill(session.id, filled);
  await saveAndSync();
  expect(await world.marks()).toEqual(['excused', 'late', null]);
  expect(await world.history()).toHaveLength(isSaved ? 7 : 2);
});

test('a draft correction outlives a restart unsent, and a sent one is withdrawn offline', async () => {
  const { phone, server, student } = world;
  const session = await world.addSession(server.clock.now() - 10 * DAY_MS);
  const row = () => rowsOf(phone.app.local.getState(), phone.queue(), session.id)[student.id];
  await phone.app.sync.sync();
  await phone.app.register.mark(session.id, student.id, 'late');
  await phone.restart();
  await saveAndSync();
  expect(await world.history(session)).toEqual([]);
  expect(row()).toMatchObject({ asked: 'late', status: 'draft' });

  await phone.app.queue.release(session.id);
  expect(row()).toMatchObject({ value: null, asked: 'late', status: 'waiting' });
  expect(await phone.app.register.fill(session.id, 'absent')).toHaveLength(2);
  await phone.app.register.withdraw(session.id, student.id);
  await saveAndSync();
  const marks = (await world.history(session)).filter(({ kind }) => kind === 'mark');
  expect(marks).toMatchObject([{ mark: 'late', decision: 'withdrawn' }]);
  expect(row()).toBeUndefined();
});
