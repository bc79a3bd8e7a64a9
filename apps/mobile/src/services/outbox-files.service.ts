import type { Files } from '@makerspace/sync/ports';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/**
 * The system may empty the cache, and iOS shows the documents folder in Files. expo-file-system
 * has no name for Application Support, but may read and write there.
 */
function folder(): Directory {
  return Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Application Support', 'outbox')
    : new Directory(Paths.document, 'outbox');
}

function readPart(file: File, start: number, end: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(Math.min(end, file.size) - start);
  } finally {
    handle.close();
  }
}

export const outboxFiles: Files = {
  async names(prefix) {
    const entries = folder().exists ? folder().list() : [];
    return entries.map(({ name }) => name).filter((name) => name.startsWith(prefix));
  },

  async keep(name, { uri = '' }) {
    folder().create({ intermediates: true, idempotent: true });
    await new File(uri).copy(new File(folder(), name), { overwrite: true });
  },

  async open(name) {
    const file = new File(folder(), name);
    if (!file.exists) return null;
    return { uri: file.uri, bytes: file.size, slice: async (...part) => readPart(file, ...part) };
  },

  async remove(names) {
    for (const name of names) new File(folder(), name).delete();
  },
};
