import { type Address, fillPath } from '@makerspace/domain/api/address';
import type { AddressOf, QueryOf, ReadRoute, ReplyOf } from '@makerspace/domain/api/types';
import type { ChangeKind } from '@makerspace/domain/events';
import type { List } from '@makerspace/domain/fields';
import type { ApiError } from '@makerspace/sync/api-error';
import {
  type InfiniteData,
  type QueryFunctionContext,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { readReply } from '@/services/queries.service';
import { PAGED } from '@/services/stored-replies';

type ListRoute = {
  [Name in ReadRoute]: ReplyOf<Name> extends List<unknown> ? Name : never;
}[ReadRoute];

export type PagedQuery<Name extends ListRoute> = UseInfiniteQueryResult<ReplyOf<Name>, ApiError>;

type Options<Name extends ListRoute> = AddressOf<Name> & {
  /** The query parameter that takes the `next` of the page before. */
  cursor: keyof QueryOf<Name>;
  /** What the reply is made from. It is read again when the server says that one has changed. */
  reads: ChangeKind[];
  enabled?: boolean;
  staleTime?: number;
};

/** The first page, with each of its lists continued by the later pages'. */
function joinPages<Page>({ pages }: InfiniteData<Page>): Page {
  const parts = pages as Record<string, unknown>[];
  const fields = Object.entries(parts[0] ?? {}).map(([name, value]) => [
    name,
    Array.isArray(value) ? parts.flatMap((page) => page[name]) : value,
  ]);
  return { ...Object.fromEntries(fields), next: parts.at(-1)?.next };
}

/** For each query's key, the later pages that its current refresh has asked about. */
const askedAhead = new WeakMap<object, Map<unknown, Promise<unknown>>>();

/** TanStack refreshes one page after another. Asking ahead lets their checks share one request. */
function readInTurn<Page>(
  { client, queryKey, pageParam }: QueryFunctionContext<QueryKey, string>,
  read: (cursor: string, held: Page | undefined) => Promise<Page>,
): Promise<Page> {
  const { pages = [], pageParams = [] } =
    client.getQueryData<InfiniteData<Page, string>>(queryKey) ?? {};
  const place = pageParams.indexOf(pageParam);
  if (place === 0) {
    const later = new Map(
      pageParams.slice(1).map((cursor, index) => [cursor, read(cursor, pages[index + 1])]),
    );
    // A refresh that fails, or whose pages have shifted, never awaits the rest.
    void Promise.allSettled(later.values());
    askedAhead.set(queryKey, later);
  }
  const asked = place > 0 ? askedAhead.get(queryKey)?.get(pageParam) : undefined;
  return (asked as Promise<Page> | undefined) ?? read(pageParam, pages[place]);
}

/** As `useApiQuery`, for a list that comes in pages. `data` joins them, and `NextPage` adds one. */
export function useApiPages<Name extends ListRoute>(
  route: Name,
  { params, query, cursor, reads, enabled = true, staleTime }: NoInfer<Options<Name>>,
): PagedQuery<Name> {
  const first = { params, query } as Address;
  return useInfiniteQuery({
    queryKey: [fillPath(route, first), PAGED],
    queryFn: (context) =>
      readInTurn<ReplyOf<Name>>(context, (from, held) => {
        const address = { ...first, query: { ...first.query, [cursor]: from || undefined } };
        return readReply(route, address, held, context, { isLaterPage: from !== '' });
      }),
    initialPageParam: '',
    getNextPageParam: (page) => (page as List<unknown>).next,
    select: joinPages<ReplyOf<Name>>,
    meta: { route, reads },
    enabled,
    ...(staleTime !== undefined && { staleTime }),
  });
}
