import type { Order } from '@frp/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useCartFiller } from '@/hooks/cart';
import { useAppDispatch } from '@/store';
import { dropoffChosen } from '@/store/cart';
import { CART_WORDS } from '@/strings/food';
import { ReplaceCartDialog } from './ReplaceCartDialog';

/** Refills the cart from a past order. Checkout then says what has changed since. */
export function ReorderFood({ order }: { order: Order }): ReactElement | null {
  const dispatch = useAppDispatch();
  const filler = useCartFiller(() => {
    dispatch(dropoffChosen(order.dropoff));
    router.push('/checkout');
  });
  const { restaurantId: id, restaurant, items } = order;
  if (!id || !restaurant) return null;
  return (
    <>
      <Button
        label={CART_WORDS.again}
        variant="tonal"
        icon="replay"
        onPress={() => filler.set({ id, name: restaurant.name }, items)}
      />
      <ReplaceCartDialog filler={filler} />
    </>
  );
}
