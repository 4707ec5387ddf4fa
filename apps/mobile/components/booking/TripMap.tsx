import { COUNTRY, type Point, type QuoteOption } from '@frp/core';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMap, type MapMarker } from '@/components/map/AppMap';
import { useSettled } from '@/hooks/useSettled';
import { TRIP_WORDS } from '@/strings/booking';
import { radius } from '@/theme';
import { mapColours } from '@/theme/map';

const NEIGHBOURHOOD_ZOOM = 15;
const CITY_ZOOM = 11;
const FARES_FIRST_MS = 500;
const PAINT_MS = 50;

interface TripMapProps {
  pickup: Point | undefined;
  dropoff: Point | undefined;
  option: QuoteOption | undefined;
  /** The height that the floating header hides. */
  top: number;
}

const RouteMap = memo(function RouteMap({
  pickup,
  dropoff,
  option,
  top,
}: TripMapProps): ReactElement {
  const markers: MapMarker[] = [];
  if (pickup) markers.push({ ...pickup, id: 'pickup', kind: 'pickup' });
  if (dropoff) markers.push({ ...dropoff, id: 'dropoff', kind: 'dropoff' });
  const [only] = markers;
  const camera =
    markers.length === 2
      ? { fit: markers }
      : { centre: only ?? COUNTRY.centre, zoom: only ? NEIGHBOURHOOD_ZOOM : CITY_ZOOM };
  return (
    <AppMap
      {...camera}
      label={TRIP_WORDS.map}
      markers={markers}
      route={option && { polyline: option.polyline, dashed: option.source === 'estimate' }}
      padding={{ top, bottom: radius.sheet }}
    />
  );
});

/** Drawing a map is slow on a cheap phone, so it waits for the fares, but not on a slow link. */
export function TripMap(props: TripMapProps & { pricing: boolean }): ReactElement {
  const { pickup, dropoff, option, top, pricing } = props;
  const wanted = useMemo(() => ({ pickup, dropoff, option, top }), [pickup, dropoff, option, top]);
  const shown = useSettled<TripMapProps | null>(wanted, pricing ? FARES_FIRST_MS : PAINT_MS, null);
  return <View style={styles.map}>{shown && <RouteMap {...shown} />}</View>;
}

const styles = StyleSheet.create({
  map: {
    ...StyleSheet.absoluteFillObject,
    bottom: -radius.sheet,
    backgroundColor: mapColours.land,
  },
});
