import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { hashKey, MutationCache, QueryClient } from '@tanstack/react-query';

import { QUERY_CACHE } from '@/services/device/caches';
import { device } from '@/services/device.service';
import { storage } from '@/services/storage.service';
import { useSessionStore } from '@/store/session.store';

import type { ApiError } from './api-error';
import { createQueryStorage } from './query-storage';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

const userId = (): string | undefined => useSessionStore.getState().user?.id;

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

useSessionStore.subscribe(({ user }, previous) => {
  if (previous.user && user?.id !== previous.user.id) queryClient.clear();
});
