import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CartBar } from '@/components/food/CartBar';
import { MenuList } from '@/components/food/MenuList';
import { EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useMenu, useRestaurant } from '@/hooks/restaurants';
import { isFailure } from '@/services/api';
import { MENU_WORDS as WORDS } from '@/strings/food';

function Body({ id }: { id: string }): ReactElement {
  const restaurant = useRestaurant(id);
  const menu = useMenu(id);
  const error = restaurant.error ?? menu.error;
  if (isFailure(error, 'not_found')) {
    const action = { label: WORDS.browse, onPress: () => router.dismissTo('/restaurants') };
    return <EmptyState icon="storefront" title={WORDS.goneTitle} action={action} />;
  }
  if (restaurant.data && menu.data) {
    return <MenuList restaurant={restaurant.data} menu={menu.data} />;
  }
  const retry = (): unknown => Promise.all([restaurant.refetch(), menu.refetch()]);
  return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;
}

export function MenuScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen scroll={false} title={WORDS.title}>
      <Body id={id} />
      <CartBar />
    </Screen>
  );
}
