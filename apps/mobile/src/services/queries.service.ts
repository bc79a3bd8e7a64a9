import { type Address, fillPath } from '@makerspace/domain/api/address';
import type { ParamsOf, ReadRoute, ReplyOf } from '@makerspace/domain/api/types';
import type { ChangeKind } from '@makerspace/domain/events';
import type { ApiError } from '@makerspace/sync/api-error';
import { bestEffort } from '@makerspace/sync/best-effort';
import { QUERY_CACHE } from '@makerspace/sync/caches';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import {
  hashKey,
  MutationCache,
  onlineManager,
  type Query,
  QueryCache,
  QueryClient,
  type QueryFunctionContext,
} from '@tanstack/react-query';

import { API_VERSION } from '@/lib/api-version';

import { api } from './api.service';
import { type CacheCheck, createCacheCheck } from './cache-check';
import { device } from './device.service';
import { forgetDownloads } from './downloads.service';
import { forgetPictures } from './pictures.service';
import { createQueryStorage } from './query-storage';
import { storage } from './storage.service';
import { decodeQuery, encodeQuery, mapReplies } from './stored-replies';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { route: ReadRoute; reads: ChangeKind[] };
  }
}

/** The changes that can take a record out of someone's reach. */
const ACCESS_KINDS: ChangeKind[] = ['hub', 'students'];
/** An event this soon after the user's own change is taken to be about it. */
const ECHO_MS = 1000;

const userId = (): string | undefined => device.account.store.getState().user?.id;

/** When each query last turned to the server, by the device's clock. */
const askedAt = new WeakMap<object, number>();
/** Queries whose records are known to have changed. They are fetched with no check first. */
const outdated = new WeakSet<object>();
let ownChangeAt = -Infinity;
let usersCheck: CacheCheck | undefined;

const stored = createQueryStorage(storage, userId);
const { persisterFn, persistQuery } = experimental_createQueryPersister({
  storage: stored,
  prefix: QUERY_CACHE,
  buster: API_VERSION,
  serialize: encodeQuery,
  deserialize: (text) => decodeQuery(text, (hash) => queryCache.get(hash)?.meta?.route),
  // An old answer is of more use offline than none, and the phone's clock cannot judge its age.
  maxAge: Infinity,
  refetchOnRestore: 'always',
});

const queryCache: QueryCache = new QueryCache({
  onSuccess: (_, query) => outdated.delete(query),
  // Any other failure leaves the last answer on screen.
  onError({ status }, query) {
    if ((status !== 403 && status !== 404) || query.state.data === undefined) return;
    query.setState({ data: undefined });
    void bestEffort(Promise.resolve(stored.removeItem(`${QUERY_CACHE}-${query.queryHash}`)));
    checkAccess();
  },
});

export const queryClient = new QueryClient({
  queryCache,
  mutationCache: new MutationCache({
    // After a failure too: a refusal tells of a stale screen, and a lost reply may hide a success.
    onSettled() {
      if (!onlineManager.isOnline()) return;
      ownChangeAt = Date.now();
      invalidate(() => true);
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
      // The background service checks every query when the app returns.
      refetchOnWindowFocus: false,
      retry: false,
      staleTime: 10_000,
    },
    mutations: { networkMode: 'always' },
  },
});

function cacheCheck(): CacheCheck | undefined {
  const id = userId();
  if (!id) return undefined;
  return (usersCheck ??= createCacheCheck({
    call: api.call,
    storage,
    userId: id,
    account: () => device.account.store.getState().user,
    onAccountChanged: () => void device.sync.check(),
    countQueries: () => queryCache.getAll().length,
    onAccessLost: forgetFetched,
  }));
}

function checkAccess(since = Infinity): void {
  const checking = cacheCheck()?.checkAccess(since);
  if (checking) void bestEffort(checking);
}

/** Any reply may name the child or the hub that was lost, so all go. Open screens are read again. */
async function forgetFetched(): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  refetch(() => true);
  await Promise.all([stored.clear(), forgetDownloads(), forgetPictures()]);
}

function invalidate(predicate: (query: Query) => boolean): void {
  for (const query of queryCache.findAll({ predicate, fetchStatus: 'fetching' })) {
    // TanStack lets a first fetch run on, and would then take its answer for fresh.
    if (query.state.data === undefined && askedAt.has(query))
      query.promise?.then(
        () => invalidate((it) => it === query),
        () => {},
      );
  }
  void queryClient.invalidateQueries({ predicate });
}

function refetch(predicate: (query: Query) => boolean): void {
  for (const query of queryCache.findAll({ predicate })) outdated.add(query);
  invalidate(predicate);
}

/** A query's reply. One that the device holds is downloaded again only if the server's differs. */
export async function readReply<Name extends ReadRoute>(
  route: Name,
  address: Address,
  held: ReplyOf<Name> | undefined,
  context: Pick<QueryFunctionContext, 'queryKey' | 'signal'>,
  { isLaterPage = false } = {},
): Promise<ReplyOf<Name>> {
  const query = queryCache.find({ queryKey: context.queryKey }) ?? {};
  askedAt.set(query, Date.now());
  checkAccess(0);
  // A change to a list is seldom beyond its first page.
  if (held !== undefined && (isLaterPage || !outdated.has(query))) {
    const isUnchanged = await cacheCheck()?.isUnchanged(fillPath(route, address), held);
    if (isUnchanged || context.signal.aborted) return held;
  }
  return api.call<Name>(route, ...([address] as never));
}

/** Checks the queries that were asked before a time of the device's, each when it is on screen. */
export function refreshQueriesAskedBefore(time: number): void {
  invalidate((query) => (askedAt.get(query) ?? -Infinity) < time || query.state.error !== null);
  checkAccess(time);
}

/** Checks what is on screen, in one request, and the rest when it is next shown. */
export function refreshQueries(): void {
  refreshQueriesAskedBefore(Infinity);
}

/** Fetches again the queries that are made from one of `kinds`, each when it is on screen. */
export function refreshQueriesOf(kinds: ChangeKind[]): void {
  const isConcerned = ({ meta }: Query): boolean =>
    kinds.some((kind) => meta?.reads.includes(kind));
  // The answer to one's own change is usually on screen already, so a check is enough.
  if (queryClient.isMutating() || Date.now() - ownChangeAt < ECHO_MS) invalidate(isConcerned);
  else refetch(isConcerned);
  if (kinds.some((kind) => ACCESS_KINDS.includes(kind))) checkAccess();
}

/**
 * Lays a mutation's answer over a route's replies, on screen and on disk, ahead of any refresh.
 * `params` picks one record's replies. A paged list is updated a page at a time.
 */
export function updateReplies<Name extends ReadRoute>(
  route: Name,
  update: (reply: ReplyOf<Name>) => NoInfer<ReplyOf<Name>>,
  params?: NoInfer<ParamsOf<Name>>,
): void {
  for (const query of queryCache.findAll({ predicate: ({ meta }) => meta?.route === route })) {
    const { queryKey, state } = query;
    const [path] = String(queryKey[0]).split('?');
    if (state.data === undefined || (params && path !== fillPath(route, { params }))) continue;
    queryClient.setQueryData(
      queryKey,
      mapReplies(queryKey, state.data, (reply) => update(reply as ReplyOf<Name>)),
    );
    void bestEffort(persistQuery(query));
  }
}

device.account.store.subscribe(({ user }, previous) => {
  if (!previous.user || user?.id === previous.user.id) return;
  usersCheck = undefined;
  queryClient.clear();
});
