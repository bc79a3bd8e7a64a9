import type { ApiError } from '@/lib/api-error';
import { bestEffort } from '@/lib/best-effort';

import type { Account, Credentials } from './account';
import type { HttpRequest, Ports } from './ports';
import type { Queue } from './queue';
import { latestOnly } from './queue-items';
import { failureOf } from './transport';

export interface Client {
  /** Makes a request as the signed-in user. The caller vouches for the type of the reply. */
  request<Reply>(request: Omit<HttpRequest, 'token'>): Promise<Reply>;
  /** Ends the session if, and only if, our server has refused its token. */
  heed(failure: ApiError, credentials: Credentials | null): Promise<void>;
}

export function createClient({ transport }: Ports, account: Account, queue: Queue): Client {
  async function heed({ code, status }: ApiError, credentials: Credentials | null): Promise<void> {
    if (!credentials || status !== 401 || (code !== 'unauthorized' && code !== 'device_changed'))
      return;
    const { items, unsaved } = queue.store.getState();
    const unsynced = latestOnly([...items, ...unsaved]).length;
    await bestEffort(
      account.end(credentials, { reason: code, userId: credentials.userId, unsynced }),
    );
  }

  return {
    heed,
    async request<Reply>(request: HttpRequest): Promise<Reply> {
      const credentials = account.credentials();
      const reply = await transport({ ...request, token: credentials?.token });
      const failure = failureOf(reply);
      if (!failure) return reply.body as Reply;
      await heed(failure, credentials);
      throw failure;
    },
  };
}
