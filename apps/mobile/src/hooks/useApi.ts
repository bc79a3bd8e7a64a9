import {
  onlineManager,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { ApiError } from '@/lib/api-error';
import { api } from '@/services/api.service';

export type Mutation<Input = void, Reply = unknown> = UseMutationResult<Reply, ApiError, Input>;

/** A GET whose last answer stays readable offline. A null path waits. */
export function useApiQuery<Reply>(
  path: string | null,
  params?: object,
  options?: Omit<UseQueryOptions<Reply, ApiError>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Reply, ApiError> {
  return useQuery({
    queryKey: params ? [path, params] : [path],
    queryFn: () => api.get<Reply>(path ?? '', params),
    enabled: path !== null,
    ...options,
  });
}

/** A change that needs the server. Offline it fails at once, and on success all queries refresh. */
export function useApiMutation<Input = void, Reply = unknown>(
  send: (input: Input) => Promise<Reply>,
  options?: Omit<UseMutationOptions<Reply, ApiError, Input>, 'mutationFn'>,
): Mutation<Input, Reply> {
  return useMutation({
    mutationFn: (input) =>
      onlineManager.isOnline() ? send(input) : Promise.reject(new ApiError('offline')),
    ...options,
  });
}
