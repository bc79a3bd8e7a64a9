import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { RemoteFile } from '@/lib/file-source';

import { device } from '../device.service';
import { forgetDownloads, hasCopy } from '../downloads.service';
import { openFile, saveFile } from '../files.service';
import {
  answerWith,
  CHOSEN_FOLDER,
  filesIn,
  hangAfter,
  PDF,
  preparePhoneFiles,
  streamOf,
} from './phone-files';
import { clearStorage } from './phone-storage';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const NOT_FOUND = { code: 'not_found', message: 'Not found' };
const isAndroid = Platform.OS === 'android';
const source: RemoteFile = { type: 'pdf', name: 'Robot', path: '/projects/1/pdf', version: 'a' };
const transfer = (signal = new AbortController().signal) => ({ signal, onProgress: jest.fn() });
const visibleFiles = () => filesIn(isAndroid ? new Directory(CHOSEN_FOLDER) : Paths.document);
const signInAs = (id: string) => device.account.store.setState({ user: { id } as never });

let phone: ReturnType<typeof preparePhoneFiles>;
beforeEach(async () => {
  await clearStorage();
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
  const [url, options] = phone.fetch.mock.calls[0]!;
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
  phone.fetch.mockRejectedValue(new Error('Unable to resolve host'));
  await openFile({ ...source, name: 'රොබෝ' }, transfer());
  const next = { ...source, version: 'b' };
  await expect(openFile(next, transfer())).rejects.toMatchObject({ code: 'offline' });
  expect(filesIn(Paths.cache)).toEqual({ 'රොබෝ.pdf': PDF });

  phone.fetch.mockImplementation(streamOf(`${PDF}\n`));
  await openFile(next, transfer());
  expect(filesIn(Paths.cache)).toEqual({ 'Robot.pdf': `${PDF}\n` });
});

test('a file with no version is fetched each time', async () => {
  for (let count = 0; count < 2; count++)
    await openFile({ ...source, version: undefined }, transfer());
  expect(phone.fetch).toHaveBeenCalledTimes(2);
});

test.each([
  ['a 404', answerWith(404, 'application/json', NOT_FOUND), 'not_found'],
  ['half a file', streamOf(PDF.slice(0, 12)), 'download_incomplete'],
  ['a Wi-Fi sign-in page', answerWith(200, 'text/html'), 'offline'],
])('%s leaves no file, and a retry works', async (_, answer, code) => {
  phone.fetch.mockImplementation(answer);
  await expect(saveFile(source, transfer())).rejects.toMatchObject({ code });
  expect([filesIn(Paths.cache), visibleFiles()]).toEqual([{}, {}]);
  phone.fetch.mockImplementation(streamOf(PDF));
  await saveFile(source, transfer());
  expect(visibleFiles()).toEqual({ 'Robot.pdf': PDF });
});

test('a download reports its progress, and one that cannot go on later leaves no file', async () => {
  jest.useFakeTimers();
  phone.fetch.mockImplementation(hangAfter(['%PDF']));
  const controller = new AbortController();
  const watched = transfer(controller.signal);
  const opening = openFile(source, watched);
  await jest.advanceTimersByTimeAsync(1);
  expect(watched.onProgress).toHaveBeenCalledWith(0.5);
  controller.abort();
  await expect(opening).rejects.toMatchObject({ code: 'cancelled' });
  expect(filesIn(Paths.cache)).toEqual({});
});

test('a download times out after 15 s without progress, and not while it moves', async () => {
  jest.useFakeTimers();
  phone.fetch
    .mockImplementationOnce(hangAfter([...'%PDF-'], 14_000))
    .mockImplementation(hangAfter([]));
  const failure = openFile(source, transfer()).catch(({ code }) => code);
  await jest.advanceTimersByTimeAsync(6 * 14_000);
  const [, { signal }] = phone.fetch.mock.calls[0];
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1000);
  expect(signal.aborted).toBe(true);
  await jest.advanceTimersByTimeAsync(16_000);
  expect(await failure).toBe('timeout');
});

test.each([
  ['asks only for the rest', PDF],
  ['starts again if the file has changed', PDF.replace('whole', 'different')],
])('a download that ran out of tries %s', async (_, later) => {
  jest.useFakeTimers();
  phone.fetch
    .mockImplementationOnce(streamOf(PDF, 20))
    .mockImplementation(answerWith(200, 'text/html'));
  const failure = saveFile(source, transfer()).catch(({ code }) => code);
  await jest.advanceTimersByTimeAsync(60_000);
  expect([await failure, await hasCopy(source), visibleFiles()]).toEqual(['offline', false, {}]);

  phone.fetch.mockImplementation(streamOf(later));
  await saveFile(source, transfer());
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

test('a folder whose provider numbers things is not shown as a number, and gets one copy', async () => {
  const saved = new File(Paths.cache, 'msf%3A52');
  saved.write(PDF);
  jest.spyOn(File.prototype, 'md5', 'get').mockReturnValue('the same content');
  const folder = {
    uri: 'content://com.android.providers.downloads.documents/tree/msd%3A41/',
    list: () => [saved],
    info: () => ({ files: ['Robot.pdf'] }),
    createFile: jest.fn(),
  };
  phone.pickFolder.mockResolvedValue(folder);
  const place = isAndroid ? 'unnamedFolder' : 'appFolder';
  expect(await saveFile(source, transfer())).toEqual({ place });
  expect(folder.createFile).not.toHaveBeenCalled();
});
