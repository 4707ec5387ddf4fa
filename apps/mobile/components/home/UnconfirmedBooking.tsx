import type { OrderType } from '@frp/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useUnanswered } from '@/hooks/useUnanswered';
import { HOME_WORDS as WORDS } from '@/strings/home';
import { ORDER_TYPE_LABELS } from '@/strings/orders';

const FORMS: Record<OrderType, string> = { ride: '/ride', parcel: '/parcel', food: '/checkout' };

/** A booking that got no reply. If it did go through, it turns into an active order by itself. */
export function UnconfirmedBooking({ type }: { type: OrderType }): ReactElement {
  return (
    <Notice
      tone="waiting"
      message={useUnanswered(type) && WORDS.unconfirmed(ORDER_TYPE_LABELS[type])}
      action={{ label: WORDS.review, onPress: () => router.navigate(FORMS[type]) }}
    />
  );
}
