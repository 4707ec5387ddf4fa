import type { Page } from '@frp/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';

export type PagedQuery<P> = UseInfiniteQueryResult<InfiniteData<P>>;

/** Reads a list route page by page, following its cursor. */
export function usePagedQuery<P extends Page<unknown>>(
  queryKey: QueryKey,
  path: string,
  params?: object,
): PagedQuery<P> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<P>(path, { params: { ...params, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}
