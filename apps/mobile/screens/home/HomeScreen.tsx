import { ORDER_TYPES } from '@frp/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActiveOrders } from '@/components/home/ActiveOrders';
import { Greeting } from '@/components/home/Greeting';
import { LocationRow } from '@/components/home/LocationRow';
import { ServiceTiles } from '@/components/home/ServiceTiles';
import { UnconfirmedBooking } from '@/components/home/UnconfirmedBooking';
import { KnownPlaces } from '@/components/places/KnownPlaces';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Screen, Text } from '@/components/ui';
import { useCurrentPlace } from '@/hooks/useCurrentPlace';
import { useKnownPlaces } from '@/hooks/useKnownPlaces';
import { useStartTrip } from '@/hooks/useStartTrip';
import { TRIP_WORDS } from '@/strings/booking';
import { HOME_WORDS } from '@/strings/home';
import { space } from '@/theme';

const KNOWN_PLACES_SHOWN = 3;

export function HomeScreen(): ReactElement {
  const here = useCurrentPlace();
  const known = useKnownPlaces(here.place, KNOWN_PLACES_SHOWN);
  const { rideTo } = useStartTrip();
  const [searching, setSearching] = useState(false);
  return (
    <Screen>
      <LocationRow />
      <Greeting onSearch={() => setSearching(true)} />
      <ServiceTiles />
      {ORDER_TYPES.map((type) => (
        <UnconfirmedBooking key={type} type={type} />
      ))}
      <ActiveOrders />
      <View style={styles.destinations}>
        <Text heading={2} variant="section">
          {HOME_WORDS.destinations}
        </Text>
        {known.count === 0 && <Text variant="secondary">{HOME_WORDS.firstRide}</Text>}
        <KnownPlaces known={known} onPick={(place) => rideTo(place, here.place)} />
      </View>
      <PlacePicker
        visible={searching}
        title={TRIP_WORDS.ask.dropoff}
        onClose={() => setSearching(false)}
        onPick={async (point, note) => {
          await rideTo({ point, note }, here.place);
          setSearching(false);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ destinations: { gap: space.xs } });
