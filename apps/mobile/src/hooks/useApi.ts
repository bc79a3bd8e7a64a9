import { type Address, fillPath } from '@makerspace/domain/api/address';
import type { AddressOf, ReadRoute, ReplyOf } from '@makerspace/domain/api/types';
import type { ChangeKind } from '@makerspace/domain/events';
import { ApiError } from '@makerspace/sync/api-error';
import {
  onlineManager,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { api } from '@/services/api.service';
import { device } from '@/services/device.service';

export type Query<Name extends ReadRoute> = UseQueryResult<ReplyOf<Name>, ApiError>;
export type Mutation<Input = void, Reply = unknown> = UseMutationResult<Reply, ApiError, Input>;

type QueryOptions<Name extends ReadRoute> = AddressOf<Name> &
  Omit<UseQueryOptions<ReplyOf<Name>, ApiError>, 'queryKey' | 'queryFn' | 'meta'> & {
    /** What the reply is made from. It is read again when the server says that one has changed. */
    reads: ChangeKind[];
  };
type MutationOptions<Input, Reply> = Omit<UseMutationOptions<Reply, ApiError, Input>, 'mutationFn'>;

/** A GET whose last answer stays readable offline. */
export function useApiQuery<Name extends ReadRoute>(
  route: Name,
  { params, query, reads, ...options }: NoInfer<QueryOptions<Name>>,
): Query<Name> {
  const address = { params, query } as Address;
  return useQuery({
    ...(options as Partial<UseQueryOptions<ReplyOf<Name>, ApiError>>),
    queryKey: [fillPath(route, address)],
    queryFn: () => api.call<Name>(route, ...([address] as never)),
    meta: { route, reads },
  });
}

/** A change that needs the server. Offline it fails at once, and on success all queries refresh. */
export function useApiMutation<Input = void, Reply = unknown>(
  send: (input: Input) => Promise<Reply>,
  options?: MutationOptions<Input, Reply>,
): Mutation<Input, Reply> {
  return useMutation({
    mutationFn: (input) =>
      onlineManager.isOnline() ? send(input) : Promise.reject(new ApiError('offline')),
    ...options,
  });
}

/** A creation keeps its id until the server has answered, so trying again never makes a second. */
export function useCreation<Input, Reply>(
  send: (input: Input, id: string) => Promise<Reply>,
  options?: MutationOptions<Input, Reply>,
): Mutation<Input, Reply> {
  const id = useRef<string>(undefined);
  return useApiMutation(async (input) => {
    id.current ??= device.clock.newId();
    const reply = await send(input, id.current);
    id.current = undefined;
    return reply;
  }, options);
}
