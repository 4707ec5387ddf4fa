import type { NearbyRestaurant } from '@frp/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { formatDistance } from '@/strings/format';
import { colours, radius, shadows, space } from '@/theme';
import { FoodPhoto } from './FoodPhoto';
import { OpenBadge } from './OpenBadge';

export function RestaurantCard({ restaurant }: { restaurant: NearbyRestaurant }): ReactElement {
  const { id, name, photoUrl, addressText, distanceM, openNow } = restaurant;
  return (
    <Touchable onPress={() => router.push(`/restaurants/${id}`)} style={styles.card}>
      <FoodPhoto shape="cover" photoUrl={photoUrl} faded={!openNow} style={styles.photo} />
      <View style={styles.details}>
        <View style={styles.words}>
          <Text variant="bar" colour={openNow ? 'strong' : 'secondary'}>
            {name}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {`${formatDistance(distanceM)} · ${addressText}`}
          </Text>
        </View>
        <OpenBadge open={openNow} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.photo, backgroundColor: colours.surface, ...shadows.card },
  photo: { borderTopLeftRadius: radius.photo, borderTopRightRadius: radius.photo },
  details: { flexDirection: 'row', gap: space.md, padding: space.md },
  words: { flex: 1, gap: 2 },
});
