import { formatMoney, subtotalOf } from '@frp/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useCart } from '@/hooks/cart';
import { useBottomInset } from '@/hooks/navigation';
import { CART_WORDS as WORDS } from '@/strings/food';
import { colours, radius, shadows, space } from '@/theme';

export function CartBar(): ReactElement | null {
  const { restaurant, lines } = useCart();
  const paddingBottom = Math.max(useBottomInset(), space.md);
  if (!restaurant) return null;
  const count = lines.reduce((sum, line) => sum + line.qty, 0);
  const total = formatMoney(subtotalOf(lines));
  return (
    <Touchable
      aria-label={WORDS.summary(count, total)}
      onPress={() => router.push('/checkout')}
      style={[styles.bar, { paddingBottom }]}
    >
      <View style={styles.count}>
        <Text variant="label" colour="primary" centred>
          {count}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="strong" colour="onPrimary">
          {WORDS.view}
        </Text>
        <Text variant="caption" colour="onPrimary" numberOfLines={1}>
          {restaurant.name}
        </Text>
      </View>
      <Text variant="bar" colour="onPrimary">
        {total}
      </Text>
      <Icon name="chevron-right" colour="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.md,
    paddingLeft: space.gutter,
    paddingRight: space.md,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: colours.primary,
    ...shadows.sheet,
  },
  count: {
    minWidth: 28,
    padding: space.xs,
    borderRadius: radius.full,
    backgroundColor: colours.surface,
  },
  words: { flex: 1, marginHorizontal: space.sm },
});
