import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { MAP } from '@/strings/map';
import { colours, radius, shadows } from '@/theme';
import { mapColours } from '@/theme/map';
import type { MapMarker, MarkerKind } from './types';

/** The side of the square that a pin is drawn in. Its position is the square's middle. */
export const PIN_SIZE = 52;
const DISC = 36;

const LOOKS: Record<MarkerKind, { fill: string; icon?: IconName; moves: boolean }> = {
  pickup: { fill: colours.strong, icon: 'trip-origin', moves: false },
  dropoff: { fill: colours.primary, icon: 'flag', moves: false },
  store: { fill: colours.pinStore, icon: 'restaurant', moves: false },
  motorbike: { fill: colours.pinDriver, icon: 'two-wheeler', moves: true },
  car: { fill: colours.pinDriver, icon: 'directions-car', moves: true },
  me: { fill: colours.pinDriver, moves: true },
};

export const isMoving = ({ kind }: MapMarker): boolean => LOOKS[kind].moves;

export function Pin({ kind, heading }: Pick<MapMarker, 'kind' | 'heading'>): ReactElement {
  const { fill, icon } = LOOKS[kind];
  return (
    <View role="img" aria-label={MAP.markers[kind]} style={[styles.square, !icon && styles.halo]}>
      {heading !== undefined && icon && (
        <View style={[styles.compass, { transform: [{ rotate: `${heading}deg` }] }]}>
          <View style={[styles.needle, { borderBottomColor: fill }]} />
        </View>
      )}
      <View style={[styles.disc, !icon && styles.dot, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={18} colour="onPrimary" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: PIN_SIZE, height: PIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radius.full, backgroundColor: mapColours.meHalo },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colours.surface,
    ...shadows.floating,
  },
  dot: { width: 20, height: 20 },
  compass: { ...StyleSheet.absoluteFillObject, alignItems: 'center' },
  needle: {
    borderWidth: 6,
    borderTopWidth: 0,
    borderBottomWidth: 8,
    borderColor: 'transparent',
  },
});
