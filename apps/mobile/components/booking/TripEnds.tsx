import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import type { Trip } from '@/hooks/useTrip';
import { isFailure } from '@/services/api';
import { splitLabel } from '@/services/places';
import type { End } from '@/store/booking';
import { TRIP_WORDS as WORDS } from '@/strings/booking';
import { ORDER_WORDS } from '@/strings/orders';
import { PLACE_WORDS } from '@/strings/places';
import { colours, radius, space } from '@/theme';

/** As on the map's pins. */
const INKS = { pickup: 'strong', dropoff: 'primary' } as const;

interface TripEndsProps {
  trip: Trip;
  onChange: (end: End) => void;
}

function EndRow({ trip, end, onChange }: TripEndsProps & { end: End }): ReactElement {
  const point = trip[end];
  const { failure } = trip.quoting;
  const atFault = isFailure(failure) && end in failure.fields;
  const following = end === 'pickup' && trip.following;
  const locating = following && trip.here.status === 'locating';
  const prompt = locating ? PLACE_WORDS.location.locating : WORDS.ask[end];
  const { name, area } = splitLabel(point?.text ?? prompt);
  const below = following && point ? PLACE_WORDS.current : area;
  return (
    <Touchable
      aria-label={WORDS.end(ORDER_WORDS[end], point?.text ?? prompt)}
      onPress={() => onChange(end)}
      style={styles.end}
    >
      <Icon
        name={end === 'pickup' ? 'trip-origin' : 'flag'}
        size={20}
        colour={atFault ? 'danger' : INKS[end]}
      />
      <View style={styles.words}>
        <Text variant="strong" colour={point ? 'strong' : 'secondary'}>
          {name}
        </Text>
        {!!below && <Text variant="caption">{below}</Text>}
      </View>
    </Touchable>
  );
}

export function TripEnds(props: TripEndsProps): ReactElement {
  const { pickup, dropoff, swap } = props.trip;
  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <EndRow {...props} end="pickup" />
        <View style={styles.rule} />
        <EndRow {...props} end="dropoff" />
      </View>
      <IconButton
        icon="swap-vert"
        label={WORDS.swap}
        disabled={!pickup || !dropoff}
        onPress={swap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radius.base,
  },
  end: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
  rule: { height: 1, marginLeft: 44, backgroundColor: colours.border },
});
