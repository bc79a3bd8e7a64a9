import { MAX_UPLOAD_BYTES } from '@makerspace/domain/projects/limits';
import { getDocumentAsync } from 'expo-document-picker';

import { ApiError } from '@/lib/api-error';

import { api } from './api.service';
import type { HttpRequest } from './device/ports';
import { discardPickedCopy } from './picked-copy.service';

/** A file on this device. A browser has its content as a blob, and a phone reads it from `uri`. */
export interface LocalFile {
  uri: string;
  /** For the screen only. It may hold a child's name, so it is never sent. */
  name: string;
  bytes?: number;
  blob?: Blob;
}

export interface Upload extends Omit<HttpRequest, 'token' | 'body' | 'headers'> {
  file: LocalFile;
}

/** Null if the user chose nothing. Rejects a file that the server would refuse for its size. */
export async function pickFile(
  type: string | string[],
  limit = MAX_UPLOAD_BYTES,
): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type, base64: false });
  const picked = assets?.[0];
  if (!picked) return null;
  const { uri, name, size, file } = picked;
  if (size !== 0 && (size ?? 0) <= limit) return { uri, name, bytes: size, blob: file };

  discardPickedCopy(picked);
  if (size === 0) throw new ApiError('file_empty');
  throw new ApiError({ code: 'file_too_large', message: '', limitMb: limit / 2 ** 20 });
}

/** Always listens for progress, which is what lets a slow upload outlast the time-out. */
export function uploadFile<Reply>({
  file,
  onProgress = () => {},
  ...request
}: Upload): Promise<Reply> {
  const body = new FormData();
  if (file.blob) body.append('file', file.blob, 'file');
  // React Native's FormData takes a description of a file, which the DOM's types do not know.
  else
    body.append('file', { uri: file.uri, name: 'file', type: 'application/octet-stream' } as never);

  // Left to itself, axios labels the body URL-encoded on a phone.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return api.request<Reply>({ ...request, body, headers, onProgress });
}
