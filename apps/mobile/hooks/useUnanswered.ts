import type { Order, OrderType } from '@frp/core';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { isFailure } from '@/services/api';
import { useAppSelector, useAppStore } from '@/store';
import { orderPlaced, type BookingAttempt } from '@/store/booking';
import { rememberOrder, useOrder } from './orders';
import { forgetQuotes } from './quotes';

export interface Unanswered {
  attempt: BookingAttempt;
  /** The server has said that it holds no such order. */
  neverArrived: boolean;
}

/** Records that the booking under way became this order. */
export function useFileOrder(type: OrderType): (order: Order) => void {
  const client = useQueryClient();
  const store = useAppStore();
  return useCallback(
    (order) => {
      const attempt = store.getState().booking.unanswered[type];
      if (attempt?.payload.quoteId !== order.id) return;
      rememberOrder(client, order);
      store.dispatch(orderPlaced({ type, payload: attempt.payload }));
      forgetQuotes(client, type);
    },
    [client, store, type],
  );
}

interface Watch {
  paused?: boolean;
  onFound?: (order: Order) => void;
}

/**
 * Finds out what became of a booking that got no reply. An order has its quote's id, so this only
 * reads: sending again unasked could book a ride long after the customer gave up on it.
 */
export function useUnanswered(
  type: OrderType,
  { paused, onFound }: Watch = {},
): Unanswered | undefined {
  const attempt = useAppSelector((state) => state.booking.unanswered[type]);
  const focused = useIsFocused();
  const file = useFileOrder(type);
  const { data, error, isFetching } = useOrder(
    focused && !paused ? attempt?.payload.quoteId : undefined,
  );
  useEffect(() => {
    if (!data) return;
    onFound?.(data);
    file(data);
  }, [data, file, onFound]);
  return attempt && { attempt, neverArrived: !isFetching && isFailure(error, 'not_found') };
}
