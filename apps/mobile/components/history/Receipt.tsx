import { formatMobile, formatMoney, type Order } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/orders/StatusBadge';
import { Stops } from '@/components/orders/Stops';
import { PriceBreakdown } from '@/components/pricing/PriceBreakdown';
import { Card, Text } from '@/components/ui';
import { TRIP_WORDS } from '@/strings/booking';
import { formatDateTime } from '@/strings/format';
import { HISTORY_WORDS as WORDS, paymentSentence } from '@/strings/history';
import { orderTitle } from '@/strings/orders';
import { PRICE_WORDS } from '@/strings/pricing';
import { space } from '@/theme';

function factsOf(order: Order): [label: string, value: string | null][] {
  const { driver, recipient } = order;
  return [
    [WORDS.reason, order.cancelReason],
    [WORDS.trip, TRIP_WORDS.route(order)],
    [WORDS.driver, driver && `${driver.name} · ${driver.plate}`],
    [WORDS.recipient, recipient && `${recipient.name} · ${formatMobile(recipient.mobile)}`],
    [WORDS.contents, order.description],
    [WORDS.note, order.note],
    [WORDS.reference, order.id],
  ];
}

export function Receipt({ order }: { order: Order }): ReactElement {
  return (
    <>
      <Card>
        <View style={styles.heading}>
          <View style={styles.title}>
            <Text heading={2} variant="section">
              {orderTitle(order)}
            </Text>
            <Text variant="secondary">{formatDateTime(order.createdAt)}</Text>
          </View>
          <StatusBadge status={order.status} />
        </View>
        <Stops pickup={order.pickup} dropoff={order.dropoff} />
      </Card>
      {order.items.length > 0 && (
        <Card title={WORDS.dishes}>
          {order.items.map(({ menuItemId, name, qty, priceCentavos }) => (
            <View key={menuItemId} style={styles.dish}>
              <Text style={styles.name}>{WORDS.dish(qty, name)}</Text>
              <Text>{formatMoney(qty * priceCentavos)}</Text>
            </View>
          ))}
        </Card>
      )}
      <Card title={PRICE_WORDS.details}>
        <PriceBreakdown price={order} />
        <Text variant="secondary">{paymentSentence(order)}</Text>
      </Card>
      <Card title={WORDS.details}>
        {factsOf(order).map(
          ([label, value]) =>
            !!value && (
              <View key={label}>
                <Text variant="caption">{label}</Text>
                <Text selectable>{value}</Text>
              </View>
            ),
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  dish: { flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
});
