import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartBar } from '@/components/food/CartBar';
import { DeliveryAddress } from '@/components/food/DeliveryAddress';
import { NearbyList } from '@/components/food/NearbyList';
import { EmptyState, LoadingState, Screen } from '@/components/ui';
import { useDeliveryPlace } from '@/hooks/cart';
import { RESTAURANT_WORDS as WORDS } from '@/strings/food';
import { colours, space } from '@/theme';

export function RestaurantsScreen(): ReactElement {
  const delivery = useDeliveryPlace();
  const [picking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);
  return (
    <Screen grey scroll={false} title={WORDS.title}>
      <View style={styles.address}>
        <DeliveryAddress {...delivery} picking={picking} onPickingChange={setPicking} />
      </View>
      {delivery.place && <NearbyList near={delivery.place} onChangeAddress={pick} />}
      {delivery.locating && <LoadingState />}
      {!delivery.place && !delivery.locating && (
        <EmptyState
          icon="location-off"
          title={WORDS.addressTitle}
          message={WORDS.addressWhy}
          action={{ label: WORDS.typeAddress, onPress: pick }}
        />
      )}
      <CartBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  address: { paddingHorizontal: space.gutter, backgroundColor: colours.surface },
});
