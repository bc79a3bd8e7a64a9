// Only the native halves are stand-ins: the task is defined, registered and started through the
// JavaScript of expo-task-manager and expo-background-task.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

import { BackgroundTaskResult, BackgroundTaskStatus } from 'expo-background-task';
import scheduler from 'expo-background-task/build/ExpoBackgroundTaskModule';
import { scheduleNotificationAsync } from 'expo-notifications';
import manager from 'expo-task-manager/build/ExpoTaskManager';

import { radio } from '@/services/__tests__/phone-network';
import { device } from '@/services/device.service';
import { secrets } from '@/services/secrets.service';
import { storage } from '@/services/storage.service';
import { askToBeWoken, canWake } from '@/services/wake.service';

import '../background-task';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager/build/ExpoTaskManager', () => ({
  __expo_module_name__: 'ExpoTaskManager',
  addListener: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  notifyTaskFinishedAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
}));

const user = { id: 'trainer', roles: ['trainer', 'parent'], hubIds: [], staffRoles: [] };
const received: string[] = [];
const inbox: object[] = [];

const server = createServer(async (request, response) => {
  if (request.method === 'GET') return response.end(JSON.stringify({ items: inbox }));
  if (request.url !== '/api/attendance/batch') return response.writeHead(204).end();
  const { batchId, items } = JSON.parse(gunzipSync(await buffer(request)).toString());
  received.push(...items.map(({ id }) => id));
  const results = items.map(() => ({ status: 'applied' }));
  response.end(JSON.stringify({ batchId, serverTime: new Date(), results }));
});
afterAll(() => server.close().closeAllConnections());

function mark(id: string) {
  const clientMarkedAt = new Date().toISOString();
  return { id, kind: 'mark', sessionId: 'session', studentId: id, mark: 'late', clientMarkedAt };
}

function arrive(id: string) {
  const values = { courseTitle: id, publicCode: 'DS-4K7Q2' };
  inbox.unshift({ id, kind: 'certificate', values, readAt: null, userId: user.id, refId: id });
}

/** Starts the task as the system does, and returns what the system is told. */
async function wake() {
  const [[, startTask]] = manager.addListener.mock.calls;
  await startTask({ executionInfo: { eventId: 'event', taskName: 'sync' } });
  return manager.notifyTaskFinishedAsync.mock.lastCall[1].result;
}

const settle = () => new Promise((resolve) => setTimeout(resolve));

// What a killed app left on the phone: one saved mark, and one tap that was never saved.
beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  await secrets.write([['token.trainer', 'secret']]);
  await storage.write([
    ['server-url', `http://127.0.0.1:${server.address().port}`],
    ['language', '{"language":"ta"}'],
    ['account', JSON.stringify({ user, activeRole: 'trainer' })],
    ['queue/trainer/item/saved', JSON.stringify(mark('saved'))],
    ['queue/trainer/item/tapped', JSON.stringify(mark('tapped'))],
    ['queue/trainer/unsaved/tapped', '1'],
  ]);
  arrive('Old');
});

test('woken with no screen, it keeps the queue without signal and sends it with', async () => {
  radio.hasSignal = false;
  expect(await wake()).toBe(BackgroundTaskResult.Failed);
  expect(await storage.keys('queue/trainer/item')).toHaveLength(2);

  radio.hasSignal = true;
  expect(await wake()).toBe(BackgroundTaskResult.Success);
  expect(received.splice(0)).toEqual(['saved', 'tapped']);
  expect(await storage.keys('queue/trainer/item')).toEqual([]);
});

test('racing the open app, it sends each mark once, and no tap that is still open', async () => {
  await device.queue.edit(() => ({ add: [mark('raced')] }));
  await device.queue.save();
  await device.queue.edit(() => ({ add: [mark('open')] }));
  await Promise.all([wake(), device.sync.send(), wake()]);
  expect(received.splice(0)).toEqual(['raced']);
});

test('each notification that came while the app was closed raises one alert', async () => {
  arrive('Robotics');
  await wake();
  await wake();
  expect(jest.mocked(scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ content: { title: 'புதிய சான்றிதழ்', body: 'Robotics\nDS-4K7Q2' } }],
  ]);
});

test('it asks to run every 15 minutes while someone is signed in, where the system can', async () => {
  scheduler.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);
  expect(await canWake()).toBe(false);
  scheduler.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
  expect(await canWake()).toBe(true);
  askToBeWoken();
  await settle();
  expect(scheduler.registerTaskAsync.mock.calls).toEqual([['sync', { minimumInterval: 15 }]]);

  manager.isTaskRegisteredAsync.mockResolvedValue(true);
  await device.signOut();
  askToBeWoken();
  await settle();
  expect(scheduler.unregisterTaskAsync.mock.calls).toEqual([['sync']]);
});
