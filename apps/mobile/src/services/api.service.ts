import type { ApiPath } from '@makerspace/domain/api/address';
import type { ApiError } from '@makerspace/sync/api-error';
import type { Client } from '@makerspace/sync/client';
import { isRecord } from '@makerspace/sync/json';
import type { HttpReply, HttpRequest } from '@makerspace/sync/ports';
import { failureOf } from '@makerspace/sync/transport';

import { serverUrl } from '@/services/server-url.service';

import { device } from './device.service';

/** Creations that are being tried again with other values, which an earlier record must not answer. */
export const editedRetries = new Set<unknown>();

/** The server's routes, as the signed-in user. */
export const api: Pick<Client, 'call'> = {
  call(name, ...input) {
    const request = (input[0] ?? {}) as Partial<HttpRequest>;
    if (!isRecord(request.body) || !editedRetries.has(request.body.id))
      return device.client.call(name, ...input);
    const headers = { ...request.headers, 'If-None-Match': '*' };
    return device.client.call(name, ...([{ ...request, headers }] as never));
  },
};

interface PreparedTransfer {
  url: string;
  headers: Record<string, string>;
  /** Names the failure in a reply, if any. A refused token ends the session, as on any call. */
  failureOf(reply: HttpReply): ApiError | null;
}

/** For a download that the platform makes itself, outside axios. */
export function prepareTransfer(path: ApiPath): PreparedTransfer {
  const credentials = device.account.credentials();
  return {
    url: `${serverUrl()}/api${path}`,
    headers: credentials ? { Authorization: `Bearer ${credentials.token}` } : {},
    failureOf(reply) {
      const failure = failureOf(reply);
      if (failure) void device.client.signOutIfRefused(failure, credentials);
      return failure;
    },
  };
}
