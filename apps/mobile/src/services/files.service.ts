import { ApiError } from '@makerspace/sync/api-error';
import { bestEffort } from '@makerspace/sync/best-effort';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import {
  FILE_TYPES,
  fileNameOf,
  type FileSource,
  type SavedPlace,
  type Transfer,
} from '@/lib/file-source';

import { localCopy } from './downloads.service';
import { storage } from './storage.service';

const FOLDER_KEY = 'files/folder';
const GRANT_READ_URI_PERMISSION = 1;

async function showShareSheet(file: File, source: FileSource): Promise<void> {
  const { mimeType, UTI } = FILE_TYPES[source.type];
  if (!(await bestEffort(shareAsync(file.uri, { mimeType, UTI })))) throw new ApiError('no_viewer');
}

/** Fetches a file, and shows it if it is then still wanted. Resolves with whether it was. */
export async function openFile(
  source: FileSource,
  transfer: Transfer,
  isWanted = (): boolean => true,
): Promise<boolean> {
  const file = await localCopy(source, transfer);
  if (!isWanted()) return false;
  // On Android expo-sharing can only send a file, so a viewer is tried first.
  const wasViewed =
    Platform.OS === 'android' &&
    (await bestEffort(
      startActivityAsync('android.intent.action.VIEW', {
        data: file.contentUri,
        type: FILE_TYPES[source.type].mimeType,
        flags: GRANT_READ_URI_PERMISSION,
      }),
    ));
  if (!wasViewed) await showShareSheet(file, source);
  return true;
}

/**
 * expo-file-system takes a name from the end of an address. Android's own storage puts
 * `<volume>:<path>` there, but other providers, such as Downloads, put a number.
 */
function hidesNames({ uri }: Directory): boolean {
  return /^content:\/\/(?!com\.android\.externalstorage\.)/.test(uri);
}

function entriesByName(folder: Directory): Map<string, Directory | File | undefined> {
  const entries = folder.list();
  // This asks the provider, but is slow: it also measures everything under the folder.
  const names = hidesNames(folder) ? folder.info().files : entries.map(({ name }) => name);
  return new Map(names?.map((name, index) => [name.normalize(), entries[index]]));
}

/** Never replaces a file, never adds a second of the same, and leaves nothing behind on failure. */
async function copyInto(folder: Directory, file: File, source: FileSource): Promise<void> {
  const existing = entriesByName(folder);
  let name = fileNameOf(source);
  for (let copy = 2; existing.has(name); copy += 1) {
    const namesake = existing.get(name);
    if (namesake instanceof File && namesake.md5 && namesake.md5 === file.md5) return;
    name = fileNameOf(source, copy);
  }

  const bytes = await file.bytes();
  const target = folder.createFile(name, FILE_TYPES[source.type].mimeType);
  try {
    target.write(bytes);
  } catch (error) {
    target.delete();
    throw error;
  }
}

/** Android hides an app's documents, so the user picks a folder, and again if it has been lost. */
async function chosenFolder(): Promise<Directory> {
  const [remembered] = await storage.read([FOLDER_KEY]);
  if (remembered && new Directory(remembered).exists) return new Directory(remembered);

  const folder = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    throw /cancel/i.test(String(error)) ? new ApiError('cancelled') : error;
  });
  await bestEffort(storage.write([[FOLDER_KEY, folder.uri]]));
  return folder;
}

async function putInFileApp(file: File, source: FileSource): Promise<SavedPlace> {
  if (Platform.OS === 'ios') {
    await copyInto(Paths.document, file, source);
    return { place: 'appFolder' };
  }

  const folder = await chosenFolder();
  await copyInto(folder, file, source).catch(async (error: unknown) => {
    // A folder that takes no file must not be the only one on offer next time.
    await storage.remove([FOLDER_KEY]);
    throw error;
  });
  if (hidesNames(folder)) return { place: 'unnamedFolder' };
  return { place: 'chosenFolder', folder: folder.name.replace(/^.*[:/](?=.)/, '') };
}

/** Puts a copy where the phone's file app shows it. */
export async function saveFile(source: FileSource, transfer: Transfer): Promise<SavedPlace> {
  const file = await localCopy(source, transfer);
  try {
    return await putInFileApp(file, source);
  } finally {
    // A file with no version is never opened from the cache again, and a roster holds names.
    if (!('version' in source && source.version)) file.delete();
  }
}

/** expo-sharing takes only files. Android ignores `url`, so the link goes in the message. */
export async function shareLink(url: string, title: string): Promise<'shared' | 'copied'> {
  await Share.share({ title, message: `${title}\n${url}` });
  return 'shared';
}

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}
