import type { Order, PaymentMethod } from '@frp/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { useOnline } from '@/hooks/online';
import { optionKey, useQuote } from '@/hooks/quotes';
import { usePlaceOrder } from '@/hooks/usePlaceOrder';
import { failureMessage } from '@/services/api';
import { BOOKING_WORDS as WORDS } from '@/strings/booking';
import { COMMON } from '@/strings/common';
import { space } from '@/theme';
import { BookButton } from './BookButton';

/** Searches again for an order that found no driver: at once at the same price, else after a tap. */
export function RetryOrder({ order }: { order: Order }): ReactElement {
  const { type, pickup, dropoff } = order;
  const online = useOnline();
  const [asked, setAsked] = useState(false);
  const quoting = useQuote(asked ? { type, pickup, dropoff } : null);
  const placing = usePlaceOrder(type);
  const { quote, failure } = quoting;
  const option = quote?.options.find((other) => optionKey(other) === optionKey(order));
  const samePrice = option?.totalCentavos === order.totalCentavos;

  function book(paymentMethod: PaymentMethod): void {
    if (!quote || !option) return;
    const { note, vehicleType, parcelSize, recipient, description } = order;
    const details =
      parcelSize && recipient && description
        ? { parcelSize, recipient, description }
        : { vehicleType };
    const payload = { quoteId: quote.id, retryOf: order.id, paymentMethod, note, ...details };
    placing.place({ payload, totalCentavos: option.totalCentavos, pickup, dropoff });
  }

  // A tap is good for the one answer that follows it, never for a quote that comes by itself later.
  const tapped = useRef(false);
  useEffect(() => {
    if (!tapped.current || quoting.loading || !asked) return;
    tapped.current = false;
    if (samePrice) book(order.paymentMethod);
  });

  function retry(): void {
    tapped.current = true;
    if (failure) quoting.retry();
    setAsked(true);
  }

  if (option || placing.unanswered) {
    const earlierTotals = samePrice ? {} : { [optionKey(order)]: order.totalCentavos };
    return (
      <View style={styles.stack}>
        <BookButton
          label={WORDS.searchAgain}
          quoting={{ ...quoting, earlierTotals }}
          option={option}
          placing={placing}
          paymentMethod={order.paymentMethod}
          onBook={book}
        />
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      <Notice message={failure ? failureMessage(failure) : quote && WORDS.notOffered} />
      <Button
        label={COMMON.retry}
        icon="refresh"
        busy={quoting.loading}
        disabled={!online || !!quote}
        onPress={retry}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });
