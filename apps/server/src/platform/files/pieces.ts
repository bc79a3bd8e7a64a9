// A file that arrives in pieces. Each piece is a file named `<start>-<end>`, so pieces may come in
// any order, twice, or to several servers, and need no lock.
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

interface Piece {
  path: string;
  start: number;
  end: number;
}

/** A folder that does not exist is empty. */
export function namesIn(folder: string): Promise<string[]> {
  return readdir(folder).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return [];
    throw error;
  });
}

export async function writePiece(folder: string, start: number, bytes: Uint8Array): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const unfinished = join(folder, `${randomUUID()}.part`);
  await writeFile(unfinished, bytes, { mode: 0o600, flush: true });
  await rename(unfinished, join(folder, `${start}-${start + bytes.length}`));
}

/** The pieces that run from the first byte with no gap, each reaching further than the last. */
async function leadingPieces(folder: string): Promise<Piece[]> {
  const pieces = (await namesIn(folder)).flatMap((name) => {
    const [, start, end] = /^(\d+)-(\d+)$/.exec(name) ?? [];
    return end ? { path: join(folder, name), start: Number(start), end: Number(end) } : [];
  });
  const run: Piece[] = [];
  for (const piece of pieces.sort((a, b) => a.start - b.start)) {
    const reached = run.at(-1)?.end ?? 0;
    if (piece.start <= reached && piece.end > reached) run.push(piece);
  }
  return run;
}

export async function receivedBytes(folder: string): Promise<number> {
  return (await leadingPieces(folder)).at(-1)?.end ?? 0;
}

export async function* joinedPieces(folder: string): AsyncGenerator<Buffer> {
  let reached = 0;
  for (const { path, start, end } of await leadingPieces(folder)) {
    yield* createReadStream(path, { start: reached - start });
    reached = end;
  }
}
