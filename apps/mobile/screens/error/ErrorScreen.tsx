import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { crashReporter } from '@/services/crash';
import { ERROR_WORDS } from '@/strings/error';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => crashReporter.recordError(error), [error]);
  return (
    <Screen>
      <EmptyState
        icon="error-outline"
        title={ERROR_WORDS.title}
        message={ERROR_WORDS.body}
        action={{ label: ERROR_WORDS.retry, onPress: () => void retry() }}
      />
    </Screen>
  );
}
