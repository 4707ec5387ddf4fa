import { ORDER_WORDS, type OrderType } from '@frp/core';
import type { ReactElement } from 'react';
import { Button, toast } from '@/components/ui';
import { TRACKING_WORDS } from '@/strings/tracking';

/** Someone looking for Cancel after it has closed is told why, not left hunting for it. */
export function LateCancel({ type }: { type: OrderType }): ReactElement {
  const why = type === 'food' ? ORDER_WORDS.kitchenStarted : ORDER_WORDS.driverOnTheWay;
  return (
    <Button
      compact
      variant="plain"
      label={TRACKING_WORDS.cancel}
      onPress={() => toast(why, 'danger')}
    />
  );
}
