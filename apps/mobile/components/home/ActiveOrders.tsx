import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OrderCard } from '@/components/orders/OrderCard';
import { Text } from '@/components/ui';
import { useActiveOrders } from '@/hooks/orders';
import { HOME_WORDS } from '@/strings/home';
import { space } from '@/theme';

export function ActiveOrders(): ReactElement | null {
  const orders = useActiveOrders().data ?? [];
  if (orders.length === 0) return null;
  const several = orders.length > 1;
  const cards = orders.map((order) => (
    <OrderCard
      key={order.id}
      order={order}
      style={several && styles.card}
      onPress={() => router.navigate(`/orders/${order.id}`)}
    />
  ));
  return (
    <View style={styles.section}>
      <Text heading={2} variant="section">
        {HOME_WORDS.active}
      </Text>
      {several ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.row}
        >
          {cards}
        </ScrollView>
      ) : (
        cards
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  scroller: { marginHorizontal: -space.gutter },
  row: { gap: space.md, paddingHorizontal: space.gutter },
  card: { width: 272 },
});
