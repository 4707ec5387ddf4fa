import { LIMITS, type OrderItem, type Point } from '@frp/core';
import { useState } from 'react';
import { toast } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/store';
import { linesSet, type CartAddition, type CartRestaurant, type CartState } from '@/store/cart';
import { CART_WORDS } from '@/strings/food';
import { useCurrentPlace } from './useCurrentPlace';

export const useCart = (): CartState => useAppSelector((state) => state.cart);

export interface DeliveryPlace {
  place: Point | undefined;
  locating: boolean;
}

/** The address that the customer chose, else where the phone is. */
export function useDeliveryPlace(): DeliveryPlace {
  const chosen = useAppSelector((state) => state.cart.dropoff);
  const current = useCurrentPlace();
  const place = chosen ?? current.place;
  return { place, locating: !place && ['locating', 'slow'].includes(current.status) };
}

export interface CartFiller {
  set: (restaurant: CartRestaurant, lines: OrderItem[]) => void;
  /** The restaurant whose items are in the way, while the customer decides. */
  inTheWay: CartRestaurant | null;
  replace: () => void;
  keep: () => void;
}

/** Puts lines in the cart, holding back any that would drop another restaurant's. */
export function useCartFiller(onFilled?: () => void): CartFiller {
  const dispatch = useAppDispatch();
  const cart = useCart();
  const [waiting, setWaiting] = useState<CartAddition>();

  const fill = (addition: CartAddition): void => {
    setWaiting(undefined);
    dispatch(linesSet(addition));
    onFilled?.();
  };
  return {
    set: (restaurant, lines) => {
      const kinds = new Set([...cart.lines, ...lines].map((line) => line.menuItemId)).size;
      if (cart.restaurant && cart.restaurant.id !== restaurant.id)
        setWaiting({ restaurant, lines });
      else if (kinds > LIMITS.cartLines) toast(CART_WORDS.full, 'danger');
      else fill({ restaurant, lines });
    },
    inTheWay: waiting ? cart.restaurant : null,
    replace: () => waiting && fill(waiting),
    keep: () => setWaiting(undefined),
  };
}
