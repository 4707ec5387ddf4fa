import { formatMoney, type PaymentMethod, type QuoteOption } from '@frp/core';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { router } from 'expo-router';
import { Button, Notice, type ButtonProps } from '@/components/ui';
import { useOnline } from '@/hooks/online';
import { useActiveOrders } from '@/hooks/orders';
import { optionKey, type Quoting } from '@/hooks/quotes';
import type { Placing } from '@/hooks/usePlaceOrder';
import { useAppDispatch, useAppSelector } from '@/store';
import { choicesChanged } from '@/store/booking';
import { BOOKING_WORDS as WORDS } from '@/strings/booking';

interface BookButtonProps {
  label: string;
  quoting: Quoting;
  /** The option of the live quote that a tap would book. */
  option: QuoteOption | undefined;
  placing: Placing;
  /** In place of the remembered choice. */
  paymentMethod?: PaymentMethod;
  onBook: (paymentMethod: PaymentMethod) => void;
}

interface Offer {
  button: Pick<ButtonProps, 'label' | 'onPress'>;
  totalCentavos?: number;
  notice?: ComponentProps<typeof Notice>;
}

/** What a tap would do now, and the one thing that the customer should know first. */
function useOffer(props: BookButtonProps): Offer {
  const { label, quoting, option, placing, onBook } = props;
  const dispatch = useAppDispatch();
  const method = useAppSelector((state) => props.paymentMethod ?? state.booking.paymentMethod);
  const { unanswered, refusal } = placing;
  const code = refusal?.failure.code;
  const ride = useActiveOrders().data?.find(({ type }) => type === 'ride');

  if (unanswered) {
    const { attempt, neverArrived, resend, drop } = unanswered;
    return {
      button: { label: WORDS.tryAgain, onPress: resend },
      totalCentavos: attempt.totalCentavos,
      notice: {
        tone: 'waiting',
        message: neverArrived ? WORDS.neverArrived : WORDS.unanswered,
        action: neverArrived ? { label: WORDS.edit, onPress: drop } : undefined,
      },
    };
  }

  const button = { label, onPress: () => onBook(method) };
  if (!option) return { button };
  const offer = { button, totalCentavos: option.totalCentavos };
  const ofThisQuote = refusal?.quoteId === quoting.quote?.id;

  if (ofThisQuote && code === 'payment_declined' && method === 'online') {
    const payCash = (): void => {
      dispatch(choicesChanged({ paymentMethod: 'cash' }));
      onBook('cash');
    };
    return {
      ...offer,
      button: { label: WORDS.payCash, onPress: payCash },
      notice: { message: WORDS.declined, action: { ...button, label: WORDS.onlineAgain } },
    };
  }
  if (refusal && ofThisQuote && code !== 'payment_declined') {
    const { message, fields } = refusal.failure;
    const view = ride && {
      label: WORDS.viewRide,
      onPress: () => router.push(`/orders/${ride.id}`),
    };
    const action = code === 'ride_in_progress' ? view : undefined;
    return { ...offer, notice: { message: Object.values(fields)[0] ?? message, action } };
  }
  const earlier = quoting.earlierTotals?.[optionKey(option)];
  if (earlier !== undefined) {
    const message = WORDS.priceChanged(earlier, option.totalCentavos);
    return { ...offer, notice: { tone: 'waiting', message } };
  }
  if (code === 'quote_expired' || code === 'not_found') {
    const renewed = quoting.replaces === refusal?.quoteId;
    return { ...offer, notice: { tone: 'success', message: renewed ? WORDS.priceRenewed : null } };
  }
  return {
    ...offer,
    notice: { message: code === 'menu_changed' ? refusal?.failure.message : null },
  };
}

/** The content of a booking's footer: the button with its total, under whatever stands in its way. */
export function BookButton(props: BookButtonProps): ReactElement {
  const online = useOnline();
  const { height } = useWindowDimensions();
  const { button, totalCentavos, notice } = useOffer(props);
  const priced = totalCentavos !== undefined;
  const offline = { tone: 'neutral', icon: 'cloud-off', message: WORDS.offline } as const;
  const shown = !online && priced && !props.placing.unanswered ? offline : notice;
  return (
    <>
      {!!shown?.message && (
        // Large text on a small phone must not push the button off the screen.
        <ScrollView tabIndex={0} style={[styles.notice, { maxHeight: height * 0.3 }]}>
          <Notice {...shown} />
        </ScrollView>
      )}
      <Button
        {...button}
        detail={priced ? formatMoney(totalCentavos) : undefined}
        busy={props.placing.busy}
        disabled={!priced || !online}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { flexGrow: 0 } });
