import { act, renderHook } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';

import { clearStorage } from '@/services/__tests__/phone-storage';
import { api } from '@/services/api.service';
import { pushGateway } from '@/services/push.service';
import { connect } from '@/services/realtime.service';
import { useLanguageStore } from '@/store/language.store';
import { useSessionStore } from '@/store/session.store';

import { usePushAlerts } from '../usePushAlerts';

// The phone's notification centre. It has no calls for push tokens, so using one would throw.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-router', () => ({
  router: { push: jest.fn(), replace: jest.fn(), dismissTo: jest.fn(), canDismiss: () => false },
}));
jest.mock('@/services/api.service', () => ({ api: { call: jest.fn() } }));

const system = jest.mocked(Notifications);
let inbox: object[];
let connection: ReturnType<typeof connect>;
let socket: { onmessage(message: { data: string }): void };

const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)));
const alerts = () => system.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);
const responseTo = (content: object) => ({ notification: { request: { content } } }) as never;

const allow = (granted: boolean) =>
  system.getPermissionsAsync.mockResolvedValue({ granted } as never);

async function hear(type: string) {
  socket.onmessage({ data: JSON.stringify({ type }) });
  await settle();
}

async function signInAs(id: string | null) {
  const user = id ? ({ id, roles: ['parent', 'trainer'] } as never) : null;
  act(() => useSessionStore.setState({ user, activeRole: id ? 'trainer' : null }));
  await settle();
}

function arrive(id: string, readAt: string | null = null) {
  const values = { courseTitle: `Course ${id}`, publicCode: 'DS-4K7Q2' };
  const about = { userId: 'a', studentId: 'child', refId: `ref-${id}` };
  inbox = [{ id, kind: 'certificate', values, readAt, ...about }, ...inbox];
}

beforeEach(async () => {
  jest.clearAllMocks();
  await clearStorage();
  inbox = [];
  jest.mocked(api.call).mockImplementation(async () => ({ items: inbox }));
  allow(true);
  useLanguageStore.setState({ language: 'en' });
  useSessionStore.setState({ user: null, activeRole: null });
  globalThis.WebSocket = jest.fn(() => (socket = { close() {} } as never)) as never;
  connection = connect('token');
  await hear('ready');
  renderHook(usePushAlerts);
});

test('permission is asked for after the first sign-in, and never again', async () => {
  await settle();
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  for (const id of ['a', null, 'a']) await signInAs(id);
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('each new, unread notification raises one alert, in the language in use', async () => {
  arrive('old');
  await signInAs('a');
  useLanguageStore.setState({ language: 'ta' });
  arrive('read elsewhere', '2027-01-06T04:00:00Z');
  arrive('new');
  await hear('notification');
  await hear('notification');
  expect(alerts()).toMatchObject([{ title: 'புதிய சான்றிதழ்', body: 'Course new\nDS-4K7Q2' }]);
});

test('the inbox is first read once the socket is ready, and what it holds raises nothing', async () => {
  connection.reconnect();
  arrive('old');
  await signInAs('a');
  expect(api.call).not.toHaveBeenCalled();
  await hear('ready');
  arrive('new');
  await hear('notification');
  expect(alerts().map(({ body }) => body)).toEqual(['Course new\nDS-4K7Q2']);
});

test('what a failed read or a dropped socket missed is raised on reconnection', async () => {
  await signInAs('a');
  arrive('1');
  jest.mocked(api.call).mockRejectedValueOnce(new Error('offline'));
  await hear('notification');
  arrive('2');
  await hear('ready');
  expect(alerts().map(({ body }) => body)).toEqual(['Course 1\nDS-4K7Q2', 'Course 2\nDS-4K7Q2']);
});

test('after a refusal messages still arrive, and alerts start once the settings allow', async () => {
  allow(false);
  await signInAs('a');
  expect(await pushGateway.register()).toBe(false);
  const listener = jest.fn();
  const stop = pushGateway.onMessage(listener);
  await settle();
  arrive('1');
  await hear('notification');
  stop();
  expect(alerts()).toEqual([]);

  allow(true);
  arrive('2');
  await hear('notification');
  expect(listener.mock.calls).toMatchObject([[{ id: '1' }]]);
  expect(alerts()).toHaveLength(1);
});

test('a tap on an alert opens its item in the role that it is for, and marks it read', async () => {
  await signInAs('a');
  arrive('1');
  await hear('notification');
  const [[tap]] = system.addNotificationResponseReceivedListener.mock.calls;
  act(() => tap(responseTo(alerts()[0])));

  expect(useSessionStore.getState().activeRole).toBe('parent');
  expect(router.push).toHaveBeenCalledWith('/certificate/ref-1');
  expect(api.call).toHaveBeenCalledWith('POST /notifications/read', { body: { id: '1' } });
});

test('the tap that started the app is followed, but only for its own user', async () => {
  await signInAs('a');
  arrive('1');
  await hear('notification');
  for (const [id, opened] of [
    ['b', 0],
    ['a', 1],
  ] as const) {
    system.getLastNotificationResponse.mockReturnValueOnce(responseTo(alerts()[0]));
    await signInAs(id);
    expect(router.push).toHaveBeenCalledTimes(opened);
  }
});

test('signing out clears the alerts, and raises no more', async () => {
  await signInAs('a');
  system.dismissAllNotificationsAsync.mockClear();
  await signInAs(null);
  arrive('1');
  await hear('notification');
  expect(system.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(alerts()).toEqual([]);
});
