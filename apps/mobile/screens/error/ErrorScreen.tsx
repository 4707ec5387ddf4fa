import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ui';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return <ErrorState error={error} onRetry={retry} />;
}
