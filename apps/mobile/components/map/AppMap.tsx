import { isPosition, type LatLng } from '@frp/core';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/ui';
import { MAP } from '@/strings/map';
import { space } from '@/theme';
import { mapColours } from '@/theme/map';
import { cameraFor, type CameraWish } from './camera';
import { CentrePin } from './CentrePin';
import { MapSurface } from './MapSurface';
import { isMoving } from './Pin';
import type { MapMarker, MapPadding } from './types';
import { useFollowing } from './useFollowing';

export type { MapMarker, MapRoute } from './types';

const NO_PADDING: MapPadding = { top: 0, bottom: 0 };

export interface AppMapProps extends CameraWish {
  /** What the map shows, for screen readers. */
  label: string;
  markers?: MapMarker[];
  padding?: MapPadding;
  /** Makes this a pin step: a pin stands in the middle, and its user moves the map beneath it. */
  onCentreChange?: (centre: LatLng) => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * The map follows `fit` or `centre` until its user moves it, and again once they ask it to or it
 * has a new subject: another centre, route or stop. A moving vehicle alone never takes it back.
 */
export function AppMap({
  label,
  markers = [],
  padding = NO_PADDING,
  onCentreChange,
  style,
  ...wish
}: AppMapProps): ReactElement {
  const camera = cameraFor(wish);
  const shown = markers.filter(isPosition);
  const { following, onUserMove, onRest, follow } = useFollowing({
    subject: JSON.stringify([wish.route?.polyline, shown.filter((marker) => !isMoving(marker))]),
    centre: onCentreChange && wish.centre,
    onCentreChange,
  });

  return (
    <View style={[styles.map, style]}>
      <MapSurface
        label={label}
        markers={shown}
        route={wish.route}
        camera={camera}
        following={following}
        padding={padding}
        zoomButtons={!!onCentreChange}
        onUserMove={onUserMove}
        onRest={onRest}
      />
      {onCentreChange && <CentrePin padding={padding} />}
      {!onCentreChange && !following && (
        <IconButton
          icon="center-focus-strong"
          label={MAP.recentre}
          variant="floating"
          onPress={follow}
          style={[styles.recentre, { bottom: padding.bottom + space.xxl }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, overflow: 'hidden', backgroundColor: mapColours.land },
  recentre: { position: 'absolute', right: space.lg },
});
