import type { Order, OrderType } from '@frp/core';
import { useQueryClient } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';
import { api, isFailure, type ApiFailure } from '@/services/api';
import { useAppStore } from '@/store';
import { orderDropped, orderSent, type BookingAttempt } from '@/store/booking';
import { renewQuotes } from './quotes';
import { useFileOrder, useUnanswered, type Unanswered } from './useUnanswered';

export interface Placing {
  place: (attempt: BookingAttempt) => void;
  busy: boolean;
  /** Why the server turned down the last try. */
  refusal?: { failure: ApiFailure; quoteId: string };
  /** A try that got no verdict. Until it has one, nothing else of this type can be booked. */
  unanswered?: Unanswered & { resend: () => void; drop: () => void };
}

/** Books a quote and opens its tracking. Safe against repeated taps, lost replies and restarts. */
export function usePlaceOrder(type: OrderType): Placing {
  const client = useQueryClient();
  const store = useAppStore();
  const navigation = useNavigation();
  const [sending, setSending] = useState<'first' | 'again'>();
  const [refusal, setRefusal] = useState<Placing['refusal']>();

  const track = useCallback(
    ({ id }: Order): void => {
      if (navigation.isFocused()) router.replace(`/orders/${id}`);
    },
    [navigation],
  );
  const file = useFileOrder(type);
  const unanswered = useUnanswered(type, { paused: !!sending, onFound: track });
  const drop = (): void => void store.dispatch(orderDropped(type));

  async function send({ payload }: BookingAttempt, turn: 'first' | 'again'): Promise<void> {
    setSending(turn);
    setRefusal(undefined);
    try {
      const order = await api.post<Order>('/orders', payload);
      track(order);
      file(order);
    } catch (failure) {
      if (!isFailure(failure) || failure.transient) return;
      drop();
      setRefusal({ failure, quoteId: payload.quoteId });
      if (isFailure(failure, 'quote_expired', 'not_found', 'menu_changed', 'restaurant_closed')) {
        renewQuotes(client);
      }
    } finally {
      setSending(undefined);
    }
  }

  return {
    busy: !!sending,
    refusal,
    place(attempt) {
      // Read from the store itself: a second tap can come before the first has been drawn.
      if (store.getState().booking.unanswered[type]) return;
      void send(attempt, 'first');
      store.dispatch(orderSent({ type, attempt }));
    },
    unanswered:
      unanswered && sending !== 'first'
        ? { ...unanswered, drop, resend: () => void send(unanswered.attempt, 'again') }
        : undefined,
  };
}
