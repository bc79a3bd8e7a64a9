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

/** Writes `content` as the platform does, then fails with `failure` if there is one. */
export function answerWith(content: string, failure?: string): typeof File.downloadFileAsync {
  return async (_, target, options) => {
    const file = new File(target.uri);
    if (content) file.write(content);
    options?.onProgress?.({ bytesWritten: content.length, totalBytes: PDF.length });
    if (failure) throw new Error(failure);
    return file;
  };
}

/** Sends half of the file, and then nothing until it is aborted. */
export const hang: typeof File.downloadFileAsync = (_, target, options) => {
  new File(target.uri).write(PDF.slice(0, PDF.length / 2));
  options?.onProgress?.({ bytesWritten: 1, totalBytes: 2 });
  return new Promise((_resolve, reject) =>
    options?.signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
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
    download: jest.spyOn(File, 'downloadFileAsync').mockImplementation(answerWith(PDF)),
    fetch: (globalThis.fetch = jest.fn(streamOf(PDF))),
    pickFolder: jest.spyOn(Directory, 'pickDirectoryAsync').mockImplementation(async () => {
      const folder = new Directory(CHOSEN_FOLDER);
      folder.create({ idempotent: true });
      return folder;
    }),
  };
}
