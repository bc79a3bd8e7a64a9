import { type Address, fillPath } from '@makerspace/domain/api/address';
import type { AddressOf, QueryOf, ReadRoute, ReplyOf } from '@makerspace/domain/api/types';
import type { ChangeKind } from '@makerspace/domain/events';
import type { List } from '@makerspace/domain/fields';
import type { ApiError } from '@makerspace/sync/api-error';
import {
  type InfiniteData,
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

/** As `useApiQuery`, for a list that comes in pages. `data` joins them, and `NextPage` adds one. */
export function useApiPages<Name extends ListRoute>(
  route: Name,
  { params, query, cursor, reads, enabled = true, staleTime }: NoInfer<Options<Name>>,
): PagedQuery<Name> {
  const first = { params, query } as Address;
  return useInfiniteQuery({
    queryKey: [fillPath(route, first), PAGED],
    queryFn(context) {
      const { client, queryKey, pageParam } = context;
      const held = client.getQueryData<InfiniteData<ReplyOf<Name>>>(queryKey);
      const address = { ...first, query: { ...first.query, [cursor]: pageParam || undefined } };
      return readReply(route, address, held?.pages[held.pageParams.indexOf(pageParam)], context);
    },
    initialPageParam: '',
    getNextPageParam: (page) => (page as List<unknown>).next,
    select: joinPages<ReplyOf<Name>>,
    meta: { route, reads },
    enabled,
    ...(staleTime !== undefined && { staleTime }),
  });
}
