import type { ApiError } from '@/lib/api-error';
import { serverUrl } from '@/store/server.store';

import type { HttpReply, HttpRequest } from './device/ports';
import { failureOf } from './device/transport';
import { device } from './device.service';

const { request } = device.client;

const withBody =
  (method: HttpRequest['method']) =>
  <Reply = void>(path: string, body: unknown = {}): Promise<Reply> =>
    request({ method, path, body });

/** Paths are below `/api`. Each call resolves with the reply's JSON, or rejects with an ApiError. */
export const api = {
  request,
  get: <Reply>(path: string, params?: object): Promise<Reply> =>
    request({ method: 'GET', path, params }),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
  delete: <Reply = void>(path: string): Promise<Reply> => request({ method: 'DELETE', path }),
};

interface PreparedTransfer {
  url: string;
  headers: Record<string, string>;
  /** Names the failure in a reply, if any. A refused token ends the session, as on any call. */
  failureOf(reply: HttpReply): ApiError | null;
}

/** For a download that the platform makes itself, outside axios. */
export function prepareTransfer(path: string): PreparedTransfer {
  const credentials = device.account.credentials();
  return {
    url: `${serverUrl()}/api${path}`,
    headers: credentials ? { Authorization: `Bearer ${credentials.token}` } : {},
    failureOf(reply) {
      const failure = failureOf(reply);
      if (failure) void device.client.heed(failure, credentials);
      return failure;
    },
  };
}
