import type { Order } from '@frp/core';
import type { ReactElement } from 'react';
import { ReorderFood } from '@/components/food/ReorderFood';
import { Button } from '@/components/ui';
import { useStartTrip } from '@/hooks/useStartTrip';
import { HISTORY_WORDS } from '@/strings/history';

/** Opens the order's form filled in, at today's price. Nothing is booked until a tap there. */
export function BookAgain({ order }: { order: Order }): ReactElement {
  const { bookAgain } = useStartTrip();
  const { type } = order;
  if (type === 'food') return <ReorderFood order={order} />;
  return (
    <Button
      label={HISTORY_WORDS.bookAgain}
      icon="replay"
      variant="tonal"
      onPress={() => bookAgain({ ...order, type })}
    />
  );
}
