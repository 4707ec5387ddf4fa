import { formatMoney, type Order } from '@frp/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card, IconDisc, Text, Touchable } from '@/components/ui';
import { formatDateTime } from '@/strings/format';
import { ORDER_WORDS, orderTitle } from '@/strings/orders';
import { radius, space } from '@/theme';
import { orderIcon } from './icons';
import { StatusBadge } from './StatusBadge';

interface OrderCardProps {
  order: Order;
  onPress: () => void;
  /** Stands under the pressable part, so it may hold buttons. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function OrderCard({ order, onPress, children, style }: OrderCardProps): ReactElement {
  return (
    <Card bordered style={[styles.card, style]}>
      <Touchable onPress={onPress} style={styles.summary}>
        <View style={styles.top}>
          <IconDisc name={orderIcon(order.type, order.vehicleType)} size={48} />
          <View style={styles.words}>
            <View style={styles.spread}>
              <Text variant="strong" style={styles.title}>
                {orderTitle(order)}
              </Text>
              <Text variant="strong" colour="primary">
                {formatMoney(order.totalCentavos)}
              </Text>
            </View>
            {!!order.dropoff.text && (
              <Text variant="secondary" numberOfLines={2}>
                {ORDER_WORDS.to(order.dropoff.text)}
              </Text>
            )}
          </View>
        </View>
        <View style={styles.spread}>
          <StatusBadge status={order.status} />
          <Text variant="caption">{formatDateTime(order.createdAt)}</Text>
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.bar },
  summary: { gap: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  title: { flexShrink: 1 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
