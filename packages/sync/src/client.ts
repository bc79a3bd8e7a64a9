import { type Address, fillPath, methodOf } from '@makerspace/domain/api/address';
import type { InputOf, JsonRoute, OptionalIfEmpty, ReplyOf } from '@makerspace/domain/api/types';

import type { Account, Credentials } from './account';
import type { ApiError } from './api-error';
import { bestEffort } from './best-effort';
import type { HttpRequest, Ports } from './ports';
import type { Queue } from './queue';
import { countLeft } from './queue-items';
import { failureOf } from './transport';

export type CallOptions = Pick<HttpRequest, 'headers' | 'signal' | 'onProgress'>;
type CallInput<Name extends JsonRoute> = OptionalIfEmpty<InputOf<Name> & CallOptions>;

export interface Client {
  /** Calls a route as the signed-in user. It rejects with an ApiError. */
  call<Name extends JsonRoute>(name: Name, ...input: CallInput<Name>): Promise<ReplyOf<Name>>;
  /** Ends the session if, and only if, our server has refused its token. */
  signOutIfRefused(failure: ApiError, credentials: Credentials | null): Promise<void>;
}

export function requestTo<Name extends JsonRoute>(
  name: Name,
  ...[input]: CallInput<Name>
): HttpRequest {
  const { params, query, ...rest } = (input ?? {}) as Address & Partial<HttpRequest>;
  const method = methodOf(name);
  // Without a body, axios would label these as forms, which the server does not take.
  const body = method === 'GET' || method === 'DELETE' ? undefined : {};
  return { method, path: fillPath(name, { params, query }), body, ...rest };
}

export function createClient({ transport }: Ports, account: Account, queue: Queue): Client {
  async function signOutIfRefused(
    { code, status }: ApiError,
    credentials: Credentials | null,
  ): Promise<void> {
    if (!credentials || status !== 401 || (code !== 'unauthorized' && code !== 'device_changed'))
      return;
    const unsynced = countLeft(queue.store.getState());
    await bestEffort(
      account.end(credentials, { reason: code, userId: credentials.userId, unsynced }),
    );
  }

  return {
    signOutIfRefused,
    async call<Name extends JsonRoute>(name: Name, ...input: CallInput<Name>) {
      const credentials = account.credentials();
      const reply = await transport({ ...requestTo(name, ...input), token: credentials?.token });
      const failure = failureOf(reply);
      if (!failure) return reply.body as ReplyOf<Name>;
      await signOutIfRefused(failure, credentials);
      throw failure;
    },
  };
}
