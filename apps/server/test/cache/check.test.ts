import { expect, test, vi } from 'vitest';

import { createCacheCheck } from '@/services/cache-check';

import { memoryStorage } from '../device/phone';
import { seedHub } from '../support/hub';
import { openSocket } from '../support/socket';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();

/** The app's side of the check, for one account. */
function deviceOf(account, storage = memoryStorage()) {
  const call = vi.fn((_, { body }) => account.ok('POST', '/cache/check', body));
  const onAccessLost = vi.fn(async () => {});
  const parts = {
    call,
    storage,
    userId: account.id,
    account: () => account.user,
    countQueries: () => 0,
    onAccountChanged: vi.fn(),
    onAccessLost,
  };
  const check = createCacheCheck(parts);
  return { ...parts, ...check, check: () => check.checkAccess(Infinity) };
}

test('one request says which held replies the server would no longer give', async () => {
  const { parent, student, students, coordinator, addSession } = await seedHub(server);
  const paths = ['/me', `/students/${student.id}/sessions`, '/certificates'];
  const held = await Promise.all(paths.map((path) => parent.ok('GET', path)));
  const othersPath = `/students/${students[1].id}`;
  const others = await coordinator.ok('GET', othersPath);
  await addSession(server.clock.now() + 86_400_000);

  const device = deviceOf(parent);
  const answers = await Promise.all([
    ...paths.map((path, index) => device.isUnchanged(path, held[index])),
    device.isUnchanged(othersPath, others),
  ]);
  expect(answers).toEqual([true, false, true, false]);
  expect(device.call).toHaveBeenCalledTimes(1);
});

test('a check notices that the account has changed', async () => {
  const { parent } = await seedHub(server);
  const device = deviceOf({ ...parent, user: await parent.ok('GET', '/me') });
  await device.check();
  expect(device.onAccountChanged).not.toHaveBeenCalled();
  await parent.ok('PATCH', '/me', { language: 'ta' });
  await device.check();
  expect(device.onAccountChanged).toHaveBeenCalledTimes(1);
});

test("a socket says that it was quiet back to the user's own last event, and no further", async () => {
  const { parent, trainer, addCourse } = await seedHub(server);
  const quietFor = async ({ token }) => {
    const { first, close } = await openSocket(server.url, token);
    close();
    return first.quietMs;
  };
  await server.runDueJobs();
  const changedAfter = performance.now();
  await addCourse();
  const sinceThen = () => performance.now() - changedAfter;
  expect(await quietFor(trainer)).toBeLessThanOrEqual(sinceThen());
  expect(Math.floor(sinceThen())).toBeLessThanOrEqual(await quietFor(parent));
});

test('a check runs no download', async () => {
  const { coordinator, course } = await seedHub(server);
  const path = `/courses/${course.id}/register.xlsx`;
  const runs = () => server.logLines.filter((line) => line.includes('register.xlsx')).length;
  expect(await deviceOf(coordinator).isUnchanged(path, {})).toBe(false);
  expect(runs()).toBe(0);
  await coordinator.get(path);
  await expect.poll(runs).toBe(1);
});

const setFeedback = ({ coordinator, hub }, trainersSeeFeedback) =>
  coordinator.ok('PATCH', `/hubs/${hub.id}`, { trainersSeeFeedback });

test.each([
  [
    'a child is erased',
    'trainer',
    (w) => w.coordinator.ok('DELETE', `/students/${w.students[1].id}`),
  ],
  [
    'one of their children is erased',
    'parent',
    (w) => w.coordinator.ok('DELETE', `/students/${w.student.id}`),
  ],
  [
    'they are unlinked from one child',
    'parent',
    (w) => w.coordinator.ok('DELETE', `/students/${w.student.id}/guardians/${w.parent.id}`),
  ],
  ['feedback is closed to trainers', 'trainer', (w) => setFeedback(w, false)],
])('when %s, a %s device forgets what it fetched, and not after a gain', async (_, who, lose) => {
  const world = await seedHub(server);
  const device = deviceOf(world[who]);
  await device.check();
  server.clock.advance(1);
  await world.addStudent({ guardianPhones: [world.parent.phone] });
  await setFeedback(world, true);
  await device.check();
  expect(device.onAccessLost).not.toHaveBeenCalled();

  await lose(world);
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const relaunched = deviceOf(world[who], device.storage);
  relaunched.onAccessLost.mockRejectedValueOnce(new Error('The disk is busy'));
  for (const calls of [1, 2, 2]) {
    await relaunched.check();
    expect(relaunched.onAccessLost).toHaveBeenCalledTimes(calls);
  }
});

test('replies that were stored with no note of the access are forgotten', async () => {
  const { parent } = await seedHub(server);
  const storage = memoryStorage();
  await storage.write([[`cache/query-["${parent.id}",["/family"]]`, '{}']]);
  const device = deviceOf(parent, storage);
  await device.check();
  expect(device.onAccessLost).toHaveBeenCalledTimes(1);
});
