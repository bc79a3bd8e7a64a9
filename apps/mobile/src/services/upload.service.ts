import type { AddressOf, JsonRoute, ReplyOf, UploadRoute } from '@makerspace/domain/api/types';
import { MAX_UPLOAD_BYTES } from '@makerspace/domain/projects/limits';
import { ApiError } from '@makerspace/sync/api-error';
import type { CallOptions } from '@makerspace/sync/client';
import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from '@/lib/local-file';

import { api } from './api.service';
import { discardPickedCopy } from './picked-copy.service';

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
export function uploadFile<Name extends UploadRoute & JsonRoute>(
  route: Name,
  {
    file,
    onProgress = () => {},
    ...request
  }: NoInfer<AddressOf<Name>> & Omit<CallOptions, 'headers'> & { file: LocalFile },
): Promise<ReplyOf<Name>> {
  const body = new FormData();
  if (file.blob) body.append('file', file.blob, 'file');
  // React Native's FormData takes a description of a file, which the DOM's types do not know.
  else
    body.append('file', { uri: file.uri, name: 'file', type: 'application/octet-stream' } as never);

  // Left to itself, axios labels the body URL-encoded on a phone.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return api.call<Name>(route, ...([{ ...request, body, headers, onProgress }] as never));
}
