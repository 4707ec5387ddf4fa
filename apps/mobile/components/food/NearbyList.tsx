import type { LatLng } from '@frp/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList, TextField, type EmptyStateProps } from '@/components/ui';
import { useNearbyRestaurants } from '@/hooks/restaurants';
import { useSettled } from '@/hooks/useSettled';
import { RESTAURANT_WORDS as WORDS } from '@/strings/food';
import { colours, space } from '@/theme';
import { RestaurantCard } from './RestaurantCard';

const TYPING_PAUSE_MS = 250;

interface NearbyListProps {
  near: LatLng;
  onChangeAddress: () => void;
}

export function NearbyList({ near, onChangeAddress }: NearbyListProps): ReactElement {
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const restaurants = useNearbyRestaurants(near, search);

  const empty: EmptyStateProps = search
    ? {
        icon: 'search-off',
        title: WORDS.noMatchTitle(search),
        message: WORDS.noMatchHint,
        action: { label: WORDS.clearSearch, onPress: () => setTyped('') },
      }
    : {
        icon: 'storefront',
        title: WORDS.emptyTitle,
        message: WORDS.emptyHint,
        action: { label: WORDS.changeAddress, onPress: onChangeAddress },
      };

  return (
    <>
      <View style={styles.search}>
        <TextField
          hideLabel
          icon="search"
          label={WORDS.search}
          placeholder={WORDS.search}
          returnKeyType="search"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <PagedList
        query={restaurants}
        keyOf={({ id }) => id}
        renderItem={(restaurant) => <RestaurantCard restaurant={restaurant} />}
        empty={empty}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
    backgroundColor: colours.surface,
  },
});
