import { type FileKind, MAX_PIECE_BYTES } from '@makerspace/domain/projects/limits';
import type { UploadRef } from '@makerspace/domain/projects/schemas';

import type { Transfer } from './kinds/handler';
import type { KeptFile } from './ports';

/**
 * Whatever is on its way stands ahead of a mark that is saved meanwhile, and is lost at a cut. So
 * pieces are sized to take about a second, and two go at once. The second starts later, so that
 * one fills a slow link while the other waits for its answer.
 */
const SECOND_AFTER_MS = 400;
const FIRST_PIECE_BYTES = 2 ** 14;
const MIN_PIECE_BYTES = 2 ** 12;
/** The second leaves room for a piece that has to open its connection first. */
const [QUICK_MS, SLOW_MS] = [650, 2500];

const headers = { 'Content-Type': 'application/octet-stream' };

function sizeAfter(size: number, tookMs: number): number {
  if (tookMs < QUICK_MS) return Math.min(size * 2, MAX_PIECE_BYTES);
  return tookMs > SLOW_MS ? Math.max(size / 2, MIN_PIECE_BYTES) : size;
}

interface Sending extends UploadRef, Pick<Transfer, 'call'> {
  kind: FileKind;
  file: KeptFile;
  /** How many of the file's bytes the server has. */
  onProgress(bytes: number): void;
}

async function sendFrom(
  received: number,
  { studentId, id, file, call, onProgress }: Sending,
): Promise<void> {
  let next = received;
  let sent = received;
  async function sendPieces(): Promise<void> {
    for (let size = FIRST_PIECE_BYTES; next < file.bytes;) {
      const offset = next;
      const end = (next = Math.min(offset + size, file.bytes));
      const body = await file.slice(offset, end);
      const startedAt = Date.now();
      const params = { id: studentId, uploadId: id, offset };
      await call('PUT /students/:id/uploads/:uploadId/:offset', { params, body, headers });
      size = sizeAfter(size, Date.now() - startedAt);
      onProgress((sent += end - offset));
    }
  }
  const first = sendPieces();
  const headStart = new Promise((resolve) => setTimeout(resolve, SECOND_AFTER_MS));
  const second = Promise.race([first, headStart]).then(sendPieces);
  await Promise.all([first, second]).finally(() => (next = file.bytes));
}

/** Sends what the server lacks of a file, and waits until it has been checked. */
export async function upload(sending: Sending): Promise<void> {
  const { studentId, id, kind, file, call, onProgress } = sending;
  for (;;) {
    const { status, received } = await call('POST /students/:id/uploads/:uploadId', {
      params: { id: studentId, uploadId: id },
      body: { kind, bytes: file.bytes },
    });
    onProgress(received);
    if (status === 'incomplete') await sendFrom(received, sending);
    else if (status !== 'checking') return;
  }
}
