import { MAX_UPLOAD_BYTES } from '@makerspace/domain/projects/limits';
import { getDocumentAsync } from 'expo-document-picker';

import { ApiError } from '@/lib/api-error';
import { unlessStalled } from '@/lib/stall';

import { api } from './api.service';

/** A file on this device. A browser has its content as a blob, and a phone reads it from `uri`. */
export interface LocalFile {
  uri: string;
  /** For the screen only. It may hold a child's name, so it is never sent. */
  name: string;
  bytes?: number;
  blob?: Blob;
}

export interface Upload {
  method: 'POST' | 'PUT';
  path: string;
  params?: object;
  file: LocalFile;
  signal?: AbortSignal;
  /** From 0 to 1. At 1 the server is checking the file. */
  onProgress?: (fraction: number) => void;
}

/** The last bytes count as sent while still in the network's buffers, and files queue for checks. */
const ANSWER_MS = 120_000;

/** Null if the user chose nothing. Rejects a file that the server would refuse for its size. */
export async function pickFile(
  type: string | string[],
  limit = MAX_UPLOAD_BYTES,
): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type, base64: false });
  const picked = assets?.[0];
  if (!picked) return null;
  if (picked.size === 0) throw new ApiError('file_empty');
  if ((picked.size ?? 0) > limit)
    throw new ApiError({ code: 'file_too_large', message: '', limitMb: limit / 2 ** 20 });
  return { uri: picked.uri, name: picked.name, bytes: picked.size, blob: picked.file };
}

/** Times out when it stops moving, however long it takes in all. */
export function uploadFile<Reply>(upload: Upload): Promise<Reply> {
  const { method, path, params, file, signal, onProgress } = upload;
  const body = new FormData();
  if (file.blob) body.append('file', file.blob, 'file');
  // React Native's FormData takes a description of a file, which the DOM's types do not know.
  else
    body.append('file', { uri: file.uri, name: 'file', type: 'application/octet-stream' } as never);

  return unlessStalled(signal, (stop, moved) =>
    api.request<Reply>({
      method,
      path,
      params,
      body,
      // Left to itself, axios labels the body URL-encoded on a phone.
      headers: { 'Content-Type': 'multipart/form-data' },
      options: {
        signal: stop,
        timeout: 0,
        onUploadProgress({ progress = 0 }) {
          moved(progress < 1 ? undefined : ANSWER_MS);
          onProgress?.(progress);
        },
      },
    }),
  );
}
