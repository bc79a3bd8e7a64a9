import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import released from '../../../../server/test/release/1.0.0/device.json';
import { asyncStorage } from '../async-storage';
import { createSqliteStorage } from '../sqlite-storage';
import { storage } from '../storage.service';
import * as sqlite from './phone-sqlite';

const RECORDS = Object.entries(released.storage);
const QUEUED = Object.keys(released.storage).filter((key) => key.includes('/item/'));

async function contentsOf(source) {
  const keys = await source.keys('');
  const values = await source.read(keys);
  return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
}

/** Starts the app's storage, and kills it at its `step`th call to either disk. Says if it got there. */
function killedAt(step: number, name: string) {
  return new Promise((resolve) => {
    const mortal = (calls) =>
      Object.fromEntries(
        Object.entries(calls).map(([key, call]) => [
          key,
          (...values) => (step-- > 0 ? call(...values) : new Promise(() => resolve(true))),
        ]),
      );
    openDatabaseAsync.mockImplementationOnce(() => sqlite.openDatabaseAsync(name).then(mortal));
    createSqliteStorage(name, mortal(asyncStorage))
      .keys('')
      .then(() => resolve(false));
  });
}

// The library's stand-in takes an empty value for none, which a phone does not.
const disk = new Map();
AsyncStorage.getAllKeys.mockImplementation(async () => [...disk.keys()]);
AsyncStorage.multiGet.mockImplementation(async (keys) => keys.map((key) => [key, disk.get(key)]));
AsyncStorage.multiSet.mockImplementation(async (all) => all.forEach((each) => disk.set(...each)));
AsyncStorage.multiRemove.mockImplementation(async (all) => all.forEach((key) => disk.delete(key)));

beforeEach(() => AsyncStorage.multiSet(RECORDS));

test('what 1.0.0 stored is all there, and on Android has left AsyncStorage', async () => {
  expect(QUEUED).not.toEqual([]);
  expect(await contentsOf(storage)).toEqual(released.storage);
  expect(await contentsOf(asyncStorage)).toEqual(Platform.OS === 'android' ? {} : released.storage);
});

test('an app killed at any step of the move loses nothing, and leaves nothing behind', async () => {
  let step = 0;
  for (; await killedAt(step, `killed-${step}`); step++) {
    const restarted = createSqliteStorage(`killed-${step}`, asyncStorage);
    expect(await contentsOf(restarted)).toEqual(released.storage);
    expect(await contentsOf(asyncStorage)).toEqual({});
    await AsyncStorage.multiSet(RECORDS);
  }
  expect(step).toBeGreaterThan(8);
});

test('marks that were sent stay gone, though the earlier storage could not be emptied', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('database or disk is full'));
  await createSqliteStorage('sent', asyncStorage).remove(QUEUED);
  const restarted = createSqliteStorage('sent', asyncStorage);
  expect(await restarted.read(QUEUED)).toEqual(QUEUED.map(() => null));
  expect(await contentsOf(asyncStorage)).toEqual({});
});

test('a failure to open or to read is an error and not an empty queue, and is tried again', async () => {
  const failing = createSqliteStorage('failing', asyncStorage);
  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
  await expect(failing.keys('queue/')).rejects.toThrow('unable to open');
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(failing.write([['device-id', 'another']])).rejects.toThrow('disk I/O');
  expect(await contentsOf(failing)).toEqual(released.storage);
});

test('with no room for the caches, the queue still moves', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await AsyncStorage.setItem('cache/offline/large', 'x'.repeat(200_000));
  await (await openDatabaseAsync('full')).execAsync('PRAGMA max_page_count = 20');
  expect(await contentsOf(createSqliteStorage('full', asyncStorage))).toEqual(
    Object.fromEntries(RECORDS.filter(([key]) => !key.startsWith('cache/'))),
  );
});

test('any text comes back as it was, in a write of any length', async () => {
  const texts = ['', '007', 'null', '{"a": 1}', 'ප්‍රමාද 🐘', `'"\\\n%`];
  const records = Array.from({ length: 1200 }, (_, index) => [`long/${index}`, texts[index % 6]]);
  const keys = records.map(([key]) => key);
  await storage.write(records);
  expect(await storage.read([...keys, 'absent'])).toEqual([...records.map(([, it]) => it), null]);
  await storage.remove(keys.slice(1));
  expect(await storage.keys('long/')).toEqual(['long/0']);
});
