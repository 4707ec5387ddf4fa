import { formatMoney, type MenuItem } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/theme';

export function DishSummary({ item }: { item: MenuItem }): ReactElement {
  return (
    <View style={styles.words}>
      <Text variant="strong" colour={item.available ? 'strong' : 'secondary'}>
        {item.name}
      </Text>
      {!!item.description && <Text variant="secondary">{item.description}</Text>}
      <Text variant="strong" colour={item.available ? 'primary' : 'secondary'}>
        {formatMoney(item.priceCentavos)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: space.xs } });
