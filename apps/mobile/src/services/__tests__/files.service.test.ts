import { ApiError } from '@makerspace/sync/api-error';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { RemoteFile } from '@/lib/file-source';

import { api } from '../api.service';
import { device } from '../device.service';
import { forgetDownloads, hasCopy } from '../downloads.service';
import { openFile, saveFile } from '../files.service';
import {
  answerWith,
  CHOSEN_FOLDER,
  filesIn,
  hang,
  PDF,
  preparePhoneFiles,
  streamOf,
} from './phone-files';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const isAndroid = Platform.OS === 'android';
const source: RemoteFile = { type: 'pdf', name: 'Robot', path: '/projects/1/pdf', version: 'a' };
const transfer = (signal = new AbortController().signal) => ({ signal, onProgress: jest.fn() });
const visibleFiles = () => filesIn(isAndroid ? new Directory(CHOSEN_FOLDER) : Paths.document);
const signInAs = (id: string) => device.account.store.setState({ user: { id } as never });

let phone: ReturnType<typeof preparePhoneFiles>;
beforeEach(async () => {
  await AsyncStorage.clear();
  phone = preparePhoneFiles();
  jest.mocked(shareAsync).mockReset().mockResolvedValue();
  jest.mocked(startActivityAsync).mockReset().mockResolvedValue({ resultCode: 0 });
  signInAs('amma');
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("Open sends the token, and hands a named file to the platform's viewer", async () => {
  jest.spyOn(device.account, 'credentials').mockReturnValue({ token: 'secret', userId: 'amma' });
  await openFile(source, transfer());
  const [url, , options] = phone.download.mock.calls[0]!;
  expect([url, options?.headers]).toEqual([
    '/api/projects/1/pdf',
    { Authorization: 'Bearer secret' },
  ]);

  const viewed = [
    'android.intent.action.VIEW',
    { data: 'content://app/Robot.pdf', type: 'application/pdf', flags: 1 },
  ];
  const offered = [
    expect.stringMatching(/\/cache\/.*\/Robot\.pdf$/),
    { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  ];
  expect(jest.mocked(startActivityAsync).mock.calls).toEqual(isAndroid ? [viewed] : []);
  expect(jest.mocked(shareAsync).mock.calls).toEqual(isAndroid ? [] : [offered]);
  expect(filesIn(Paths.document)).toEqual({});
});

test('with no viewer Open falls back to the share sheet, and says so if that fails too', async () => {
  jest.mocked(startActivityAsync).mockRejectedValue(new Error('No Activity found'));
  await openFile(source, transfer());
  expect(shareAsync).toHaveBeenCalledTimes(1);
  jest.mocked(shareAsync).mockRejectedValue(new Error('Unavailable'));
  await expect(openFile(source, transfer())).rejects.toMatchObject({ code: 'no_viewer' });
});

test('a file opens again offline, under a new name too, until its version changes', async () => {
  await openFile(source, transfer());
  phone.download.mockImplementation(answerWith('', 'Unable to resolve host'));
  await openFile({ ...source, name: 'රොබෝ' }, transfer());
  const next = { ...source, version: 'b' };
  await expect(openFile(next, transfer())).rejects.toMatchObject({ code: 'offline' });
  expect(filesIn(Paths.cache)).toEqual({ 'රොබෝ.pdf': PDF });

  phone.download.mockImplementation(answerWith(`${PDF}\n`));
  await openFile(next, transfer());
  expect(filesIn(Paths.cache)).toEqual({ 'Robot.pdf': `${PDF}\n` });
});

test('a file with no version is fetched each time', async () => {
  for (let count = 0; count < 2; count++)
    await openFile({ ...source, version: undefined }, transfer());
  expect(phone.download).toHaveBeenCalledTimes(2);
});

test.each([
  ['a 404', '', 'Unable to download a file: response has status: 404', 'not_found'],
  ['a 503', '', 'Unable to download a file: response has status 503', 'server_error'],
  ['a dropped connection', PDF.slice(0, 12), 'unexpected end of stream', 'offline'],
  ['half a file', PDF.slice(0, 12), undefined, 'download_incomplete'],
  ['a Wi-Fi sign-in page', '<html>Sign in</html>', undefined, 'download_incomplete'],
  ['a full disk', PDF.slice(0, 12), 'ENOSPC (No space left on device)', 'file_not_saved'],
])('%s leaves no file, and a retry works', async (_, content, failure, code) => {
  phone.download.mockImplementationOnce(answerWith(content, failure));
  await expect(saveFile(source, transfer())).rejects.toMatchObject({ code });
  expect([filesIn(Paths.cache), visibleFiles()]).toEqual([{}, {}]);
  await saveFile(source, transfer());
  expect(visibleFiles()).toEqual({ 'Robot.pdf': PDF });
});

test('a 401 is put to the server, whose own answer decides on the session', async () => {
  const ask = jest.spyOn(api, 'call').mockRejectedValue(new ApiError('device_changed', 401));
  phone.download.mockImplementationOnce(answerWith('', 'response has status: 401'));
  await expect(openFile(source, transfer())).rejects.toMatchObject({ code: 'device_changed' });
  expect(ask).toHaveBeenCalledWith('GET /me');
});

test('a download reports its progress, and a cancelled one leaves no file', async () => {
  phone.download.mockImplementation(hang);
  const controller = new AbortController();
  const watched = transfer(controller.signal);
  const opening = openFile(source, watched);
  expect(watched.onProgress).toHaveBeenCalledWith(0.5);
  controller.abort();
  await expect(opening).rejects.toMatchObject({ code: 'cancelled' });
  expect(filesIn(Paths.cache)).toEqual({});
});

test('a download times out after 15 s without progress, and not while it moves', async () => {
  jest.useFakeTimers();
  phone.download.mockImplementation(hang);
  const failed = jest.fn();
  openFile(source, transfer()).catch(failed);
  for (let step = 0; step < 5; step++) {
    await jest.advanceTimersByTimeAsync(14_000);
    phone.download.mock.calls[0]![2]?.onProgress?.({ bytesWritten: step, totalBytes: 9 });
  }
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(failed.mock.calls).toMatchObject([[{ code: 'timeout' }]]);
});

test.each([
  ['asks only for the rest', PDF],
  ['starts again if the file has changed', PDF.replace('whole', 'different')],
])('a large download that ran out of tries %s', async (_, later) => {
  jest.useFakeTimers();
  const large = { ...source, isLarge: true };
  const signInPage = {
    status: 200,
    headers: new Map([['content-type', 'text/html']]),
    json: () => Promise.reject(),
  };
  phone.fetch.mockImplementationOnce(streamOf(PDF, 20)).mockResolvedValue(signInPage);
  const failure = saveFile(large, transfer()).catch(({ code }) => code);
  await jest.advanceTimersByTimeAsync(60_000);
  expect([await failure, await hasCopy(large), visibleFiles()]).toEqual(['offline', false, {}]);

  phone.fetch.mockImplementation(streamOf(later));
  await saveFile(large, transfer());
  expect(phone.fetch.mock.lastCall[1].headers.Range).toBe('bytes=20-');
  expect([filesIn(Paths.cache), visibleFiles()]).toEqual(Array(2).fill({ 'Robot.pdf': later }));
});

test('Save never replaces a file that has the same name', async () => {
  await saveFile(source, transfer());
  const other = `${PDF}\n`;
  await saveFile({ type: 'pdf', name: 'Robot', base64: btoa(other) }, transfer());
  expect(visibleFiles()).toEqual({ 'Robot.pdf': PDF, 'Robot (2).pdf': other });
});

test('saving a file with no version leaves no copy in the cache', async () => {
  await saveFile({ type: 'pdf', name: 'Roster', base64: btoa(PDF) }, transfer());
  await saveFile({ ...source, version: undefined }, transfer());
  expect([filesIn(Paths.cache), visibleFiles()]).toEqual([
    {},
    { 'Roster.pdf': PDF, 'Robot.pdf': PDF },
  ]);
});

test('saving the same file twice leaves one copy', async () => {
  // The stand-in's checksum is of the address, where a phone's is of the content.
  jest.spyOn(File.prototype, 'md5', 'get').mockImplementation(function (this: File) {
    return this.textSync();
  });
  await saveFile(source, transfer());
  await saveFile(source, transfer());
  expect(visibleFiles()).toEqual({ 'Robot.pdf': PDF });
});

test.each(['ரோபோ', 'රොබෝ'])('%s is known again when listed with its vowels apart', async (name) => {
  const named = { ...source, name };
  await saveFile(named, transfer());
  jest.spyOn(File.prototype, 'name', 'get').mockReturnValue(`${name.normalize('NFD')}.pdf`);
  jest.spyOn(File.prototype, 'md5', 'get').mockReturnValue('the same content');
  // To iOS both spellings are one file, so it would refuse either of these.
  const move = jest.spyOn(File.prototype, 'moveSync');
  const create = jest.spyOn(Directory.prototype, 'createFile');
  await saveFile(named, transfer());
  expect([move.mock.calls, create.mock.calls]).toEqual([[], []]);
});

test('a save that fails midway leaves nothing in the folder', async () => {
  await openFile(source, transfer());
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left');
  });
  await expect(saveFile(source, transfer())).rejects.toThrow('No space left');
  expect(visibleFiles()).toEqual({});
});

test('another user never gets a kept file, and signing out removes it but not a saved copy', async () => {
  await saveFile(source, transfer());
  await forgetDownloads('amma');
  expect(await hasCopy(source)).toBe(true);
  signInAs('appa');
  expect(await hasCopy(source)).toBe(false);
  await forgetDownloads();
  expect([filesIn(Paths.cache), visibleFiles()]).toEqual([{}, { 'Robot.pdf': PDF }]);
});

test('only Android asks for a folder: once, and again after losing it', async () => {
  await saveFile(source, transfer());
  await saveFile({ ...source, name: 'Kite' }, transfer());
  expect(phone.pickFolder).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  new Directory(CHOSEN_FOLDER).delete();
  await saveFile({ ...source, name: 'Boat' }, transfer());
  expect(phone.pickFolder).toHaveBeenCalledTimes(isAndroid ? 2 : 0);
  expect(visibleFiles()).toMatchObject({ 'Boat.pdf': PDF });
});
