import { LIMITS, type Order } from '@frp/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '@/components/orders/AmountRow';
import { ContactRow } from '@/components/orders/ContactRow';
import { Badge, Button, Card, Notice, Text, toast } from '@/components/ui';
import { useOrderStep } from '@/hooks/orders';
import { failureMessage } from '@/services/api';
import { formatTime } from '@/strings/format';
import { BOARD_WORDS as WORDS } from '@/strings/partner';
import { radius, space } from '@/theme';
import { RejectDialog } from './RejectDialog';

const NEXT: Partial<Record<Order['status'], { step: 'accept' | 'ready'; label: string }>> = {
  placed: { step: 'accept', label: WORDS.accept },
  preparing: { step: 'ready', label: WORDS.markReady },
};

function Standing({ status, createdAt, driver, driverArrivedAt }: Order): ReactElement {
  if (status === 'placed') {
    const deadline = new Date(Date.parse(createdAt) + LIMITS.restaurantAnswerS * 1000);
    const label = WORDS.answerBy(formatTime(deadline.toISOString()));
    return <Badge tone="waiting" icon="timer" label={label} />;
  }
  if (!driver) return <Badge icon="search" label={WORDS.findingDriver} />;
  const where = driverArrivedAt ? WORDS.driverHere : WORDS.driverComing;
  return <ContactRow icon="two-wheeler" contact={driver} caption={where(driver.plate)} />;
}

/** One order on the board: what to cook, for whom, and the next step. */
export function Ticket({ order, onStep }: { order: Order; onStep: () => void }): ReactElement {
  const { mutateAsync, isPending } = useOrderStep();
  const [rejecting, setRejecting] = useState(false);
  const next = NEXT[order.status];

  // The ticket leaves its column as the order moves, so the outcome cannot be left to its state.
  const take = (step: 'accept' | 'ready'): void =>
    void mutateAsync({ orderId: order.id, step }).then(onStep, (error: unknown) =>
      toast(failureMessage(error), 'danger'),
    );

  return (
    <Card style={styles.ticket}>
      <ContactRow
        icon="person"
        contact={order.customer}
        caption={WORDS.placedAt(formatTime(order.createdAt))}
      />
      {order.items.map(({ menuItemId, qty, name }) => (
        <View key={menuItemId} accessible style={styles.item}>
          <Text variant="strong" colour="primary" style={styles.quantity}>
            {WORDS.quantity(qty)}
          </Text>
          <Text variant="strong" style={styles.grow}>
            {name}
          </Text>
        </View>
      ))}
      <Notice tone="cooking" icon="sticky-note-2" title={WORDS.note} message={order.note} />
      <AmountRow label={WORDS.foodTotal} centavos={order.subtotalCentavos} />
      <Standing {...order} />
      <View style={styles.actions}>
        <Button
          variant="danger"
          label={WORDS.reject}
          disabled={isPending}
          onPress={() => setRejecting(true)}
        />
        {next && (
          <Button
            label={next.label}
            busy={isPending}
            onPress={() => take(next.step)}
            style={styles.main}
          />
        )}
      </View>
      {rejecting && <RejectDialog orderId={order.id} onClose={() => setRejecting(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { paddingTop: space.sm, borderRadius: radius.bar },
  item: { flexDirection: 'row', gap: space.sm },
  quantity: { minWidth: 32 },
  grow: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  main: { flexGrow: 1 },
});
