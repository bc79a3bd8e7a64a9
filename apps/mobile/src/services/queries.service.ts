import type { ReadRoute } from '@makerspace/domain/api/types';
import type { ChangeKind } from '@makerspace/domain/events';
import type { ApiError } from '@makerspace/sync/api-error';
import { QUERY_CACHE } from '@makerspace/sync/caches';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { hashKey, MutationCache, QueryClient } from '@tanstack/react-query';

import { device } from './device.service';
import { createQueryStorage } from './query-storage';
import { storage } from './storage.service';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { route: ReadRoute; reads: ChangeKind[] };
  }
}

const userId = (): string | undefined => device.account.store.getState().user?.id;

const { persisterFn } = experimental_createQueryPersister({
  storage: createQueryStorage(storage, userId),
  prefix: QUERY_CACHE,
  // An old answer is of more use offline than none, and the phone's clock cannot judge its age.
  maxAge: Infinity,
  refetchOnRestore: 'always',
});

export const queryClient = new QueryClient({
  mutationCache: new MutationCache({
    onSuccess() {
      refreshQueries();
      void device.sync.sync();
    },
  }),
  defaultOptions: {
    queries: {
      // The user's id is in every hash, so no key can find another user's answer.
      queryKeyHashFn: (key) => hashKey([userId(), key]),
      persister: persisterFn,
      // Offline, a query fails and says so, keeping its data, and does not wait unseen.
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: false,
      staleTime: 10_000,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Fetches again what is on screen, and the rest when it is next shown. */
export function refreshQueries(): void {
  void queryClient.invalidateQueries();
}

/** The same, for only the queries that are made from one of `kinds`. */
export function refreshQueriesOf(kinds: ChangeKind[]): void {
  void queryClient.invalidateQueries({
    predicate: ({ meta }) => kinds.some((kind) => meta?.reads.includes(kind)),
  });
}

device.account.store.subscribe(({ user }, previous) => {
  if (previous.user && user?.id !== previous.user.id) queryClient.clear();
});
