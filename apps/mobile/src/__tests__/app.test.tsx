// The whole app as a phone runs it, against the real server.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { configure } from '@testing-library/react-native';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import NodeWebSocket from 'ws';

import { bundle as en } from '@/locales/en';
import { radio } from '@/services/__tests__/phone-network';
import { api } from '@/services/api.service';
import { device } from '@/services/device.service';
import { queryClient } from '@/services/queries.service';
import { useServerStore } from '@/services/server-url.service';

jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  dismissAllNotificationsAsync: async () => {},
}));

const ROOT = join(__dirname, '../../../..');
const FAILURES = [en.common.loadFailed, en.common.crash.title, en.common.notFound.title];

/** A phone's socket does not throw an error that nobody listens for. */
class WebSocket extends NodeWebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => {});
  }
}

let server;
let screens;

beforeAll(async () => {
  server = fork(join(ROOT, 'e2e/support/serve-demo.ts'), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, TSX_TSCONFIG_PATH: join(ROOT, 'apps/server/tsconfig.json') },
  });
  const [demo] = await once(server, 'message');
  screens = demo.screens;
  useServerStore.setState({ url: demo.url });
  // The server's replies and events arrive when they will, outside any act().
  Object.assign(globalThis, { WebSocket, IS_REACT_ACT_ENVIRONMENT: false });
  configure({ asyncUtilTimeout: 60_000 });
  // A timer for each unused answer would keep the test's process alive.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  queryClient.getDefaultOptions().mutations.gcTime = Infinity;
});
afterEach(() => act(() => device.signOut()));
afterAll(() => server.disconnect());

const press = async (role: string, name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

async function signInAs(role: string) {
  renderRouter(join(__dirname, '../app'), { unstable_validateStringsRenderedWithinText: true });
  jest.useRealTimers();
  await press('button', new RegExp(`^${en.common.roles[role]}(?! ·)`));
  await press('button', 'Use this code');
  await screen.findAllByRole('tab');
}

test('acceptance check 1: marks made with no signal reach the server once it returns', async () => {
  await signInAs('trainer');
  const address = screens.trainer['(staff)/session/[id]'];
  await screen.findAllByTestId('session-row');

  radio.hasSignal = false;
  act(() => router.push(address));
  await press('radio', 'Late');
  const tiles = await screen.findAllByTestId('student-tile');
  for (const tile of tiles.slice(0, 3)) await act(async () => fireEvent.press(tile));
  await press('button', 'Save');
  await screen.findByText('3 marks to sync');

  radio.hasSignal = true;
  await screen.findByText('All synced', {}, { timeout: 30_000 });
  const { items } = await api.call('GET /sessions/:id/attendance/history', {
    params: { id: address.split('/').at(-1) },
  });
  expect(items).toMatchObject(Array(3).fill({ mark: 'late', status: 'applied' }));
});

test.each(['parent', 'trainer', 'coordinator'])('every screen of a %s draws', async (role) => {
  await signInAs(role);
  for (const address of Object.values<string>(screens[role])) {
    await act(async () => router.navigate(address));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await waitFor(() => expect(screen.queryAllByTestId('loading')).toHaveLength(0));
    expect(screen).toHavePathname(address.split('?')[0]);
    expect([address, ...FAILURES.filter((text) => screen.queryByText(text))]).toEqual([address]);
  }
});

test('no stack can be swiped away from under a form with typed text', async () => {
  await signInAs('coordinator');
  await act(async () => router.push('/announce'));
  const title = await screen.findByLabelText('Title');
  fireEvent.changeText(title, 'Open day');
  const swipes = [];
  for (let view = title; view; view = view.parent)
    if (view.type === 'RNSScreen') swipes.push(view.props.gestureEnabled);
  expect(swipes).toEqual([false, false]);
});
