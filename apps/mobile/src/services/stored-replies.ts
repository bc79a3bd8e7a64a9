import type { RouteSpec } from '@makerspace/domain/api/declare';
import type { ReadRoute } from '@makerspace/domain/api/types';
import type { PersistedQuery } from '@tanstack/query-persist-client-core';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { API_VERSION } from '@/lib/api-version';

import { loadApiRoutes } from './api-routes.service';
import { LARGEST_QUERY } from './query-storage';

/** Follows the path in the key of a query that holds several pages. */
export const PAGED = 'pages';

function pagesOf(key: QueryKey, data: unknown): InfiniteData<unknown> | undefined {
  return key[1] === PAGED ? (data as InfiniteData<unknown>) : undefined;
}

/** A query's data, with its one reply or each of its pages changed. */
export function mapReplies(
  key: QueryKey,
  data: unknown,
  change: (reply: unknown) => unknown,
): unknown {
  const paged = pagesOf(key, data);
  return paged ? { ...paged, pages: paged.pages.map((page) => change(page)) } : change(data);
}

/** A list that was read too far to be stored whole keeps as many of its first pages as fit. */
export function encodeQuery(query: PersistedQuery): string {
  const text = JSON.stringify(query);
  const paged = pagesOf(query.queryKey, query.state.data);
  if (text.length <= LARGEST_QUERY || !paged || paged.pages.length === 1) return text;
  const data = { pages: paged.pages.slice(0, -1), pageParams: paged.pageParams.slice(0, -1) };
  return encodeQuery({ ...query, state: { ...query.state, data } });
}

/** Rejects what another version of the app stored, unless it fits this version's schema. */
export async function decodeQuery(
  text: string,
  routeOf: (queryHash: string) => ReadRoute | undefined,
): Promise<PersistedQuery> {
  const query = JSON.parse(text) as PersistedQuery;
  const route = routeOf(query.queryHash);
  if (query.buster === API_VERSION || !route) return query;
  const { reply: schema }: RouteSpec = (await loadApiRoutes())[route];
  if (typeof schema !== 'object') return query;
  const data = mapReplies(query.queryKey, query.state.data, (reply) => schema.parse(reply));
  return { ...query, buster: API_VERSION, state: { ...query.state, data } };
}
