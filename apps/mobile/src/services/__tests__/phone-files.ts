// Helpers over the in-memory file system that expo-file-system ships for jest-expo.
import { Directory, File, Paths } from 'expo-file-system';

export const PDF = '%PDF-1.7\nA whole document\nstartxref\n9\n%%EOF\n';
export const CHOSEN_FOLDER = 'file:///mock/storage/primary%3ASchool';

/** Every file under a folder, as its content by its name. */
export function filesIn(folder: Directory): Record<string, string> {
  if (!folder.exists) return {};
  const parts = folder
    .list()
    .map((entry) => (entry instanceof File ? { [entry.name]: entry.textSync() } : filesIn(entry)));
  return Object.assign({}, ...parts);
}

/** A reply that is not the file. */
export const answerWith = (status: number, type: string, body?: object) => async () => ({
  status,
  headers: new Map([['content-type', type]]),
  json: async () => body ?? Promise.reject(),
});

/** Sends each of `pieces` after `gapMs`, as half of a file, and then nothing until it is aborted. */
export const hangAfter =
  (pieces: string[], gapMs = 0) =>
  async (_, { signal }) => {
    const left = [...pieces];
    const read = () =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', reject);
        if (left.length) setTimeout(resolve, gapMs, { value: Buffer.from(left.shift()) });
      });
    const headers = new Map([['content-length', pieces.join('').length * 2]]);
    return { status: 200, headers, body: { getReader: () => ({ read }) } };
  };

/** Streams `content` from where the request asks. The connection drops at `cutAt`, if that is given. */
export function streamOf(content: string, cutAt?: number): typeof fetch {
  const etag = `"${content.length}"`;
  return async (_, { headers }) => {
    const start = headers['If-Range'] === etag ? Number(/\d+/.exec(headers.Range)) : 0;
    const chunks = [Buffer.from(content.slice(start, cutAt))];
    const read = async () =>
      chunks.length || !cutAt ? { value: chunks.shift() } : Promise.reject();
    return {
      status: start ? 206 : 200,
      headers: new Map([
        ['etag', etag],
        ['content-range', `bytes ${start}-`],
        ['content-length', content.length - start],
      ]),
      body: { getReader: () => ({ read }) },
    };
  };
}

/** Empties the phone. Every download gives `PDF`, and the user picks `CHOSEN_FOLDER` when asked. */
export function preparePhoneFiles() {
  for (const folder of [Paths.cache, Paths.document, new Directory(CHOSEN_FOLDER)]) {
    folder.create({ intermediates: true, overwrite: true });
  }
  jest.spyOn(File.prototype, 'contentUri', 'get').mockImplementation(function (this: File) {
    return `content://app/${this.name}`;
  });
  return {
    fetch: (globalThis.fetch = jest.fn(streamOf(PDF))),
    pickFolder: jest.spyOn(Directory, 'pickDirectoryAsync').mockImplementation(async () => {
      const folder = new Directory(CHOSEN_FOLDER);
      folder.create({ idempotent: true });
      return folder;
    }),
  };
}
