import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import type { DeliveryPlace } from '@/hooks/cart';
import type { Checkout } from '@/hooks/checkout';
import { failureMessage, isFailure } from '@/services/api';
import { COMMON } from '@/strings/common';
import { CHECKOUT_WORDS as WORDS, MENU_WORDS, RESTAURANT_WORDS } from '@/strings/food';

interface CheckoutObstacleProps {
  checkout: Checkout;
  delivery: DeliveryPlace;
  onChangeAddress: () => void;
}

/** Why the cart has no price, and the way on. */
export function CheckoutObstacle({
  checkout: { lines, quoting, placing, noteError },
  delivery,
  onChangeAddress: onPress,
}: CheckoutObstacleProps): ReactElement | null {
  const { failure, retry } = quoting;
  if (placing.unanswered) return null;

  const unavailable = lines.find((line) => line.unavailable);
  if (unavailable) return <Notice title={unavailable.change} message={WORDS.needsRemoval} />;
  if (!delivery.place && !delivery.locating) {
    const action = { label: RESTAURANT_WORDS.typeAddress, onPress };
    return <Notice tone="waiting" message={WORDS.needsAddress} action={action} />;
  }
  if (isFailure(failure, 'not_found')) return <Notice message={MENU_WORDS.goneTitle} />;
  if (isFailure(failure) && failure.fields.dropoff) {
    const action = { label: RESTAURANT_WORDS.changeAddress, onPress };
    return <Notice message={failure.fields.dropoff} action={action} />;
  }
  if (!failure) return <Notice title={WORDS.noteTitle} message={noteError} />;
  return (
    <Notice message={failureMessage(failure)} action={{ label: COMMON.retry, onPress: retry }} />
  );
}
