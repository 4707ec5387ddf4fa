import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { COMMON } from '@/strings/common';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title={COMMON.appName}>
      <EmptyState
        icon="explore"
        title={COMMON.notFoundTitle}
        action={{ label: COMMON.goHome, onPress: () => router.replace('/start') }}
      />
    </Screen>
  );
}
