import { type Address, fillPath } from '@makerspace/domain/api/address';
import type { AddressOf, ReadRoute, ReplyOf } from '@makerspace/domain/api/types';
import type { ChangeKind } from '@makerspace/domain/events';
import { ApiError, errorCode } from '@makerspace/sync/api-error';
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

import { editedRetries } from '@/services/api.service';
import { device } from '@/services/device.service';
import { readReply } from '@/services/queries.service';
import { dismissFailure } from '@/store/toast.store';

export type Query<Name extends ReadRoute> = UseQueryResult<ReplyOf<Name>, ApiError>;
export type Mutation<Input = void, Reply = unknown> = UseMutationResult<Reply, ApiError, Input>;

type QueryOptions<Name extends ReadRoute> = AddressOf<Name> &
  Omit<UseQueryOptions<ReplyOf<Name>, ApiError>, 'queryKey' | 'queryFn' | 'meta'> & {
    /** What the reply is made from. It is read again when the server says that one has changed. */
    reads: ChangeKind[];
  };
type MutationOptions<Input, Reply> = Omit<UseMutationOptions<Reply, ApiError, Input>, 'mutationFn'>;

/** A GET whose last answer stays readable offline, until the server refuses it with a 403 or 404. */
export function useApiQuery<Name extends ReadRoute>(
  route: Name,
  { params, query, reads, ...options }: NoInfer<QueryOptions<Name>>,
): Query<Name> {
  const address = { params, query } as Address;
  return useQuery({
    ...(options as Partial<UseQueryOptions<ReplyOf<Name>, ApiError>>),
    queryKey: [fillPath(route, address)],
    queryFn: (context) =>
      readReply(
        route,
        address,
        context.client.getQueryData<ReplyOf<Name>>(context.queryKey),
        context,
      ),
    meta: { route, reads },
  });
}

/** Any other failure leaves it unknown whether the server did the work. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

/**
 * A change that needs the server. Offline it fails at once. Afterwards the queries are checked.
 * `lostAt` is when an earlier try left that got no answer, and so may have done the work.
 */
export function useApiMutation<Input = void, Reply = unknown>(
  send: (input: Input, lostAt: number | undefined) => Promise<Reply>,
  options?: MutationOptions<Input, Reply>,
): Mutation<Input, Reply> {
  const lostAt = useRef<number>(undefined);
  return useMutation({
    async mutationFn(input) {
      if (!onlineManager.isOnline()) throw new ApiError('offline');
      dismissFailure();
      const sentAt = device.clock.now();
      try {
        const reply = await send(input, lostAt.current);
        lostAt.current = undefined;
        return reply;
      } catch (error) {
        if (!isRefusal(error)) lostAt.current ??= sentAt;
        throw error;
      }
    },
    ...options,
  });
}

/** A removal that finds nothing has succeeded, if an earlier try's reply was lost. */
export function unlessRemoved(lostAt: number | undefined): (error: unknown) => undefined {
  return (error) => {
    if (lostAt === undefined || errorCode(error) !== 'not_found') throw error;
  };
}

export function useRemoval<Input = void>(
  send: (input: Input) => Promise<unknown>,
  options?: MutationOptions<Input, unknown>,
): Mutation<Input> {
  return useApiMutation((input, lostAt) => send(input).catch(unlessRemoved(lostAt)), options);
}

/**
 * A creation keeps its id until the server has answered, so trying again never makes a second. If
 * the input was changed in between and an earlier try did arrive, it fails with `saved_earlier`.
 */
export function useCreation<Input, Reply>(
  send: (input: Input, id: string) => Promise<Reply>,
  options?: MutationOptions<Input, Reply>,
): Mutation<Input, Reply> {
  const pending = useRef<{ id: string; unanswered: string[] }>(undefined);
  return useApiMutation(async (input) => {
    pending.current ??= { id: device.clock.newId(), unanswered: [] };
    const { id, unanswered } = pending.current;
    const values = JSON.stringify(input);
    if (unanswered.some((earlier) => earlier !== values)) editedRetries.add(id);
    try {
      const reply = await send(input, id);
      pending.current = undefined;
      return reply;
    } catch (error) {
      if (!isRefusal(error)) unanswered.push(values);
      else if (error.code === 'saved_earlier') pending.current = undefined;
      throw error;
    } finally {
      editedRetries.delete(id);
    }
  }, options);
}
