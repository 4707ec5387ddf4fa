import { changeSince, orderNote } from '@frp/core';
import type { Menu, OrderItem, PaymentMethod, Point, Quote, QuoteOption } from '@frp/core';
import { useEffect } from 'react';
import type { CartRestaurant } from '@/store/cart';
import { useCart } from './cart';
import { useQuote, type Quoting } from './quotes';
import { useMenu, useRestaurant } from './restaurants';
import { usePlaceOrder, type Placing } from './usePlaceOrder';
import { useSettled } from './useSettled';

/** Several quick taps on a stepper ask for one price. */
const TAPPING_PAUSE_MS = 300;

export interface ReviewedLine {
  /** At the price that would be charged now. */
  line: OrderItem;
  /** What has happened to the item since it went into the cart. */
  change?: string;
  unavailable?: boolean;
}

function review(line: OrderItem, menu: Menu | undefined, quote?: Quote): ReviewedLine {
  const listed = menu?.items.find(({ id }) => id === line.menuItemId);
  const quoted = quote?.items?.find(({ menuItemId }) => menuItemId === line.menuItemId);
  const { priceCentavos } = quoted ?? listed ?? line;
  return {
    line: { ...line, priceCentavos },
    change: menu && changeSince(line, listed && { ...listed, priceCentavos }),
    unavailable: menu && !listed?.available,
  };
}

export interface Checkout {
  lines: ReviewedLine[];
  quoting: Quoting;
  placing: Placing;
  option: QuoteOption | undefined;
  noteError: string | undefined;
  place: (paymentMethod: PaymentMethod) => void;
}

/** Prices the cart and orders it. No refusal changes the cart: only the customer does. */
export function useCheckout({ id }: CartRestaurant, dropoff: Point | undefined): Checkout {
  const cart = useCart();
  const { data: store } = useRestaurant(id);
  const { data: menu, refetch: readMenu } = useMenu(id);
  const placing = usePlaceOrder('food');

  const settled = useSettled(cart.lines, TAPPING_PAUSE_MS) === cart.lines;
  const orderable = cart.lines.every((line) => !review(line, menu).unavailable);
  const items = cart.lines.map(({ menuItemId, qty }) => ({ menuItemId, qty }));
  const quoting = useQuote(
    dropoff && settled && orderable ? { type: 'food', restaurantId: id, items, dropoff } : null,
  );
  const { quote, failure } = quoting;
  const [option] = quote?.options ?? [];

  // The menu shows which line a refusal was about.
  useEffect(() => {
    if (failure ?? placing.refusal) void readMenu();
  }, [failure, placing.refusal, readMenu]);

  const note = orderNote(cart.note);
  return {
    lines: cart.lines.map((line) => review(line, menu, quote)),
    quoting,
    placing,
    option: note.ok ? option : undefined,
    noteError: note.ok ? undefined : note.error,
    place(paymentMethod) {
      if (!quote || !option || !dropoff || !note.ok) return;
      placing.place({
        payload: { quoteId: quote.id, paymentMethod, note: note.value },
        totalCentavos: option.totalCentavos,
        pickup: store ? { text: store.addressText, lat: store.lat, lng: store.lng } : dropoff,
        dropoff,
      });
    },
  };
}
