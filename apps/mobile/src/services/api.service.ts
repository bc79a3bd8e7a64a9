import type { ApiPath } from '@makerspace/domain/api/address';
import type { ApiError } from '@makerspace/sync/api-error';
import type { HttpReply } from '@makerspace/sync/ports';
import { failureOf } from '@makerspace/sync/transport';

import { serverUrl } from '@/services/server-url.service';

import { device } from './device.service';

/** The server's routes, as the signed-in user. */
export const api = { call: device.client.call };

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
