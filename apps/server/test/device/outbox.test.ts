import { ApiError } from '@makerspace/sync/api-error';
import { HANDLERS } from '@makerspace/sync/kinds/index';
import { expect, test, vi } from 'vitest';

import { offline, online } from './phone';
import { useWorld } from './world';

const world = useWorld();

/** Two kinds that exist only here, so that these tests are about the outbox and no feature. */
const send = vi.fn();
const common = { isWhole: () => true, group: (item) => item.group, needs: (item) => item.needs };
Object.assign(HANDLERS, {
  parcel: { ...common, countsAs: 'uploads', send },
  maker: { ...common, countsAs: 'changes', creates: (item) => item.creates },
});

async function draft(kind: string, { text = undefined, ...fields } = {}) {
  const { clock, queue } = world.phone.app;
  const files = text ? { [clock.newId()]: { blob: new Blob([text]) } } : {};
  const item = { ...clock.stamp(), kind, group: 'a', needs: [], isDraft: true };
  const add = [{ ...item, files: Object.keys(files), ...fields }];
  return (await queue.edit(() => ({ add, files })))[0];
}

async function sendAll() {
  await world.phone.app.sync.send();
  await world.phone.app.transfers.run();
}

const batches = () => world.phone.requests.filter(({ path }) => path === '/attendance/batch');

test('a draft and its file outlast a restart and a sign-out, and go only when released', async () => {
  const { phone } = world;
  send.mockReset().mockImplementation(async ({ files }, { openFile }) => {
    return (await (await openFile(files[0])).slice(2, 7)).text();
  });
  const parcel = await draft('parcel', { text: 'A robot arm' });
  await phone.restart();
  await phone.app.signOut();
  await phone.restart();
  expect(phone.session().ended).toMatchObject({ reason: 'signed_out', unsynced: 1 });
  await phone.signIn(world.coordinator);
  await phone.app.queue.sweepFiles();
  await expect(phone.app.queue.openFile(parcel.files[0])).rejects.toThrow('file_missing');
  await phone.app.signOut();
  expect(phone.session().ended).toBeNull();
  await phone.signIn(world.trainer);
  await sendAll();
  expect(send).not.toHaveBeenCalled();

  const heard = vi.fn();
  phone.app.transfers.onSent(heard);
  await phone.app.queue.release('a');
  await sendAll();
  expect(heard.mock.calls).toEqual([[parcel, 'robot']]);
  expect([await phone.disk.keys(`queue/${world.trainer.id}/item`), phone.files.blobs.size]).toEqual(
    [[], 0],
  );
});

test('a mark saved during a transfer goes at once, and the transfer then goes on', async () => {
  const { phone, session, student } = world;
  send.mockReset().mockImplementation((_, { call }) => call('GET /students'));
  phone.network = (request, deliver) => {
    if (request.path !== '/students') return deliver(request);
    phone.network = online;
    return new Promise((_, reject) => {
      request.signal.onabort = () => reject(new ApiError('cancelled'));
    });
  };
  await draft('parcel');
  await phone.app.queue.release('a');
  phone.requests.length = 0;
  await phone.app.sync.send();
  await vi.waitFor(() => expect(phone.requests).toHaveLength(1));

  await phone.take(session, [student], 'late');
  await sendAll();
  expect(phone.requests.map((it) => it.path)).toEqual([
    '/students',
    '/attendance/batch',
    '/students',
  ]);
  expect(phone.queue()).toMatchObject({ items: [], failures: {} });
});

test('a cut transfer goes on at once only while it gets further', async () => {
  const reached = [0.3, 0.6, 0.6, 1];
  send.mockReset().mockImplementation(async (_, { onProgress }) => {
    onProgress(reached.shift());
    throw new ApiError('offline');
  });
  const parcel = await draft('parcel');
  await world.phone.app.queue.release('a');
  await world.phone.app.transfers.run();
  expect(reached).toEqual([1]);
  expect([world.phone.queue().items, world.phone.queue().failures]).toEqual([[parcel], {}]);
});

test('a failing transfer holds up only its own group, and a refused one waits', async () => {
  const { queue, transfers } = world.phone.app;
  send.mockReset().mockImplementation(async ({ status }) => {
    if (status) throw new ApiError({ code: 'no', message: '', limitMb: 20 }, status);
  });
  const failing = await draft('parcel', { status: 503 });
  const behind = await draft('parcel');
  const refused = await draft('parcel', { group: 'b', status: 413, text: 'Large' });
  await draft('parcel', { group: 'b' });
  for (const group of ['a', 'b']) await queue.release(group);
  await transfers.run();
  await transfers.run();
  expect(world.phone.queue().items).toEqual([failing, behind, refused]);
  expect(world.phone.queue().failures).toMatchObject({
    [failing.id]: { attempts: 2 },
    [refused.id]: { attempts: 1, rejected: true, problem: { limitMb: 20 } },
  });

  await queue.takeBack('b');
  await world.phone.restart();
  expect(world.phone.queue().unsaved).toEqual([refused]);
  expect(Object.keys(world.phone.queue().failures)).toEqual([failing.id]);
  expect(world.phone.files.blobs.size).toBe(1);
});

test('an item waits for the one that it needs, and is discarded with it', async () => {
  const { phone, session, students } = world;
  send.mockReset();
  const maker = await draft('maker', { creates: students[0].id });
  await draft('parcel', { needs: [students[0].id], text: 'A robot arm' });
  await phone.app.queue.release('a');
  await sendAll();
  expect(phone.queue().failures[maker.id].rejected).toBe(true);

  await phone.take(session, students, 'late');
  await sendAll();
  expect(await world.marks()).toEqual([null, 'late', 'late']);
  expect([batches().length, send.mock.calls]).toEqual([2, []]);

  await phone.app.queue.discard([maker.id]);
  expect([phone.queue().items, phone.files.blobs.size]).toEqual([[], 0]);
});

test("a newer version's item is kept with its file, and holds nothing up", async () => {
  const { phone } = world;
  phone.network = offline;
  const parcel = await draft('parcel', { text: 'A robot arm' });
  const key = `queue/${world.trainer.id}/item/${parcel.id}`;
  const record = JSON.stringify({ ...parcel, kind: 'hologram' });
  await phone.disk.write([[key, record]]);
  await phone.restart();
  await phone.take(world.session, world.students, 'late');
  await phone.app.queue.sweepFiles();
  phone.network = online;
  await sendAll();

  expect(phone.queue()).toMatchObject({ items: [], unreadable: [], unknown: [parcel.id] });
  expect([phone.disk.records.get(key), phone.files.blobs.size]).toEqual([record, 1]);
});
