import { COUNTRY, type Point, type QuoteOption } from '@frp/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppMap, type MapMarker } from '@/components/map/AppMap';
import { TRIP_WORDS } from '@/strings/booking';
import { radius } from '@/theme';

const NEIGHBOURHOOD_ZOOM = 15;
const CITY_ZOOM = 11;

interface TripMapProps {
  pickup: Point | undefined;
  dropoff: Point | undefined;
  option: QuoteOption | undefined;
  /** The height that the floating header hides. */
  top: number;
}

function TripMapView({ pickup, dropoff, option, top }: TripMapProps): ReactElement {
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
      style={styles.map}
    />
  );
}

export const TripMap = memo(TripMapView);

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFillObject, bottom: -radius.sheet },
});
