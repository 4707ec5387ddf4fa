import type { OrderType } from '@frp/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Art, type ArtName } from '@/components/booking/Art';
import { Text, Touchable } from '@/components/ui';
import { ORDER_TYPE_LABELS } from '@/strings/orders';
import { colours, radius, space, textRoom } from '@/theme';

const SERVICES: { type: OrderType; art: ArtName; href: string }[] = [
  { type: 'food', art: 'food', href: '/restaurants' },
  { type: 'ride', art: 'motorbike', href: '/ride' },
  { type: 'parcel', art: 'box', href: '/parcel' },
];

export function ServiceTiles(): ReactElement {
  return (
    <View style={styles.row}>
      {SERVICES.map(({ type, art, href }) => (
        <Touchable key={type} onPress={() => router.navigate(href)} style={styles.tile}>
          <Art name={art} height={48} />
          <Text variant="strong">{ORDER_TYPE_LABELS[type]}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: {
    flex: 1,
    minWidth: textRoom(76),
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.md,
    borderRadius: radius.photo,
    backgroundColor: colours.page,
  },
});
