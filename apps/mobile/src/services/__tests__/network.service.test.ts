import './phone-network';

import { once } from 'node:events';
import { createServer } from 'node:http';

import { onlineManager } from '@tanstack/react-query';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { useServerStore } from '@/services/server-url.service';

import { createTransport } from '@makerspace/sync/transport';
import { watchNetwork } from '../network.service';

jest.unmock('@react-native-community/netinfo');

test('a server that never answers is a time-out, and one that is gone is offline', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const url = `http://127.0.0.1:${silent.address().port}`;
  const failure = (limit?: number) =>
    createTransport(() => url, limit)({ method: 'GET', path: '/me' }).catch(({ code }) => code);

  const whileSilent = await failure(50);
  silent.closeAllConnections();
  await once(silent.close(), 'close');
  expect([whileSilent, await failure()]).toEqual(['timeout', 'offline']);
});

describe("Android's own verdict on the internet", () => {
  const wifi = { type: 'wifi', isConnected: true };
  const probe = jest.fn();
  const androidSays = (isInternetReachable: boolean) =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { ...wifi, isInternetReachable });
  const isOnlineSoon = () => jest.advanceTimersByTimeAsync(1).then(() => onlineManager.isOnline());

  beforeEach(() => {
    // NetInfo never stops probing, which on real timers would keep the test's process alive.
    jest.useFakeTimers();
    probe.mockReset();
    onlineManager.setOnline(true);
    useServerStore.setState({ url: 'https://hub.test' });
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(wifi);
    Object.assign(globalThis, { fetch: probe });
  });

  test('does not keep the app offline on a network where our server answers', async () => {
    probe.mockResolvedValue({ status: 204 });
    watchNetwork();
    expect(await isOnlineSoon()).toBe(true);
    expect(probe).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(60_000);
    androidSays(false);
    expect(await isOnlineSoon()).toBe(true);
    expect(probe).toHaveBeenLastCalledWith('https://hub.test/api/health', expect.anything());
  });

  test('does not put the app online while our server is out of reach', async () => {
    probe.mockRejectedValue(new Error('Unable to resolve host'));
    watchNetwork();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await isOnlineSoon()).toBe(false);
    androidSays(true);
    expect(onlineManager.isOnline()).toBe(false);
  });
});
