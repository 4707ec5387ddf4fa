import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState, LoadingState, Screen } from '@/components/ui';

interface OrderUnavailableProps {
  title: string;
  query: UseQueryResult;
}

/** The page for an order that is still loading, or failed to. */
export function OrderUnavailable({ title, query }: OrderUnavailableProps): ReactElement {
  return (
    <Screen title={title}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
