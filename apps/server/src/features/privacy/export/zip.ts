import { createReadStream, type ReadStream } from 'node:fs';
import { PassThrough, type Readable } from 'node:stream';

import { toIso } from '@makerspace/domain/time';
import { ZipFile } from 'yazl';

import type { FileStore } from '../../../platform/files/store';

/** A record to write as JSON, or a stored file. */
export type ArchiveEntry = { name: string } & ({ record: object } | { path: string });

/** Columns named `at` or ending in `At` hold epoch milliseconds, which nobody can read. */
function readableTimes(key: string, value: unknown): unknown {
  return typeof value === 'number' && /^at$|At$/.test(key) ? toIso(value) : value;
}

/** One file is open at a time. One that cannot be read breaks the stream, so no gap goes unseen. */
export function zipOf(entries: ArchiveEntry[], files: FileStore): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const fail = (error: Error): void => void output.destroy(error);
  let reading: ReadStream | undefined;
  zip.on('error', fail);
  output.once('close', () => reading?.destroy());

  for (const entry of entries) {
    if ('record' in entry) {
      zip.addBuffer(Buffer.from(JSON.stringify(entry.record, readableTimes, 2)), entry.name);
      continue;
    }
    const source = files.locate(entry.path);
    zip.addReadStreamLazy(entry.name, { compress: false }, (give) => {
      if (output.destroyed) return;
      reading = createReadStream(source).on('error', fail);
      give(null, reading);
    });
  }
  zip.end();
  return output;
}
