import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import { STORE_WORDS as WORDS } from '@/strings/partner';

export const SET_UP_STORE = {
  label: WORDS.setUp,
  onPress: (): void => router.navigate('/partner/store'),
};

export function NoStore(): ReactElement {
  return (
    <EmptyState
      icon="storefront"
      title={WORDS.noneTitle}
      message={WORDS.noneHint}
      action={SET_UP_STORE}
    />
  );
}
