import { formatMoney, type PaymentMethod, type QuoteOption } from '@frp/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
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
  notice?: ReactNode;
}

function RideInProgress({ message }: { message: string }): ReactElement {
  const ride = useActiveOrders().data?.find(({ type }) => type === 'ride');
  const view = ride && { label: WORDS.viewRide, onPress: () => router.push(`/orders/${ride.id}`) };
  return <Notice message={message} action={view} />;
}

/** Why the last tap booked nothing, or how the price has moved since it was first shown. */
function newsOf(quoting: Quoting, option: QuoteOption, refusal: Placing['refusal']): ReactNode {
  const earlier = quoting.earlierTotals?.[optionKey(option)];
  const changed = earlier !== undefined && (
    <Notice tone="waiting" message={WORDS.priceChanged(earlier, option.totalCentavos)} />
  );
  if (!refusal || refusal.failure.code === 'payment_declined') return changed;

  const { code, message, fields } = refusal.failure;
  if (refusal.quoteId === quoting.quote?.id) {
    if (code === 'ride_in_progress') return <RideInProgress message={message} />;
    return <Notice message={Object.values(fields)[0] ?? message} />;
  }
  if (changed || refusal.quoteId !== quoting.replaces) return changed;
  if (code === 'menu_changed') return <Notice tone="waiting" message={message} />;
  const ranOut = code === 'quote_expired' || code === 'not_found';
  return ranOut && <Notice tone="success" message={WORDS.priceRenewed} />;
}

/** What a tap would do now, and the one thing that the customer should know first. */
function useOffer(props: BookButtonProps, online: boolean): Offer {
  const { label, quoting, option, placing, onBook } = props;
  const dispatch = useAppDispatch();
  const method = useAppSelector((state) => props.paymentMethod ?? state.booking.paymentMethod);
  const { unanswered, refusal } = placing;

  if (unanswered) {
    const { attempt, neverArrived, resend, drop } = unanswered;
    const edit = neverArrived ? { label: WORDS.edit, onPress: drop } : undefined;
    const message = neverArrived ? WORDS.neverArrived : WORDS.unanswered;
    return {
      button: { label: WORDS.tryAgain, onPress: resend },
      totalCentavos: attempt.totalCentavos,
      notice: <Notice tone="waiting" message={message} action={edit} />,
    };
  }

  const button = { label, onPress: () => onBook(method) };
  if (!option) return { button };
  const { totalCentavos } = option;
  if (!online) {
    const notice = <Notice tone="neutral" icon="cloud-off" message={WORDS.offline} />;
    return { button, totalCentavos, notice };
  }

  const refusedFor = refusal?.quoteId === quoting.quote?.id && refusal?.failure.code;
  if (refusedFor === 'payment_declined' && method === 'online') {
    const payCash = (): void => {
      dispatch(choicesChanged({ paymentMethod: 'cash' }));
      onBook('cash');
    };
    return {
      button: { label: WORDS.payCash, onPress: payCash },
      totalCentavos,
      notice: <Notice message={WORDS.declined} action={{ ...button, label: WORDS.onlineAgain }} />,
    };
  }
  return { button, totalCentavos, notice: newsOf(quoting, option, refusal) };
}

/** The content of a booking's footer: the button with its total, under whatever stands in its way. */
export function BookButton(props: BookButtonProps): ReactElement {
  const online = useOnline();
  const { height } = useWindowDimensions();
  const { button, totalCentavos, notice } = useOffer(props, online);
  const priced = totalCentavos !== undefined;
  return (
    <>
      {!!notice && (
        // Large text on a small phone must not push the button off the screen.
        <ScrollView tabIndex={0} style={[styles.notice, { maxHeight: height * 0.3 }]}>
          {notice}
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
