import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState, LoadingState } from '@/components/ui';

/** Stands in for a query's data until there is some. */
export function Unloaded({ query }: { query: UseQueryResult }): ReactElement {
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
