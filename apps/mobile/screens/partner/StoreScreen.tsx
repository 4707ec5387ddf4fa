import type { ReactElement } from 'react';
import { StoreForm } from '@/components/partner/StoreForm';
import { Unloaded } from '@/components/partner/Unloaded';
import { Screen } from '@/components/ui';
import { useOwnStore } from '@/hooks/ownStore';
import { STORE_WORDS } from '@/strings/partner';

export function StoreScreen(): ReactElement {
  const store = useOwnStore();
  if (store.data !== undefined) return <StoreForm store={store.data} />;
  return (
    <Screen large title={STORE_WORDS.title}>
      <Unloaded query={store} />
    </Screen>
  );
}
