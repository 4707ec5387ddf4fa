import type { Page } from '@frp/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from './client';

const ROWS_PER_PAGE = 10;

export interface Paged<T> {
  query: UseQueryResult<Page<T>>;
  page: number;
  previous?: () => void;
  next?: () => void;
}

export type Filters = Record<string, string | undefined>;

/** One page of a list at a time. The list's path is its query key, so a write can refresh it. */
export function usePaged<T>(path: string, filters: Filters = {}, pollMs?: number): Paged<T> {
  const list = JSON.stringify([path, filters]);
  const [trail, setTrail] = useState({ list, cursors: [] as string[] });
  if (trail.list !== list) setTrail({ list, cursors: [] });

  const params = { ...filters, cursor: trail.cursors.at(-1), limit: ROWS_PER_PAGE };
  const query = useQuery({
    queryKey: [path, params],
    queryFn: () => api.get<Page<T>>(path, params),
    placeholderData: keepPreviousData,
    refetchInterval: pollMs,
  });

  const turnTo = (cursors: string[]) => (): void => setTrail({ list, cursors });
  const nextCursor = query.isPlaceholderData ? undefined : query.data?.nextCursor;
  return {
    query,
    page: trail.cursors.length + 1,
    previous: trail.cursors.length > 0 ? turnTo(trail.cursors.slice(0, -1)) : undefined,
    next: nextCursor === undefined ? undefined : turnTo([...trail.cursors, nextCursor]),
  };
}
