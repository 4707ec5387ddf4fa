import 'leaflet/dist/leaflet.css';
import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAP } from '@/strings/map';
import { radius, space } from '@/theme';
import { mapColours } from '@/theme/map';
import type { SurfaceProps } from '../types';
import { useCamera } from '../useCamera';
import { LeafletMarker } from './LeafletMarker';
import { LeafletRoute } from './LeafletRoute';
import { useLeaflet } from './useLeaflet';
import { moveCamera, zoomBy } from './view';

export interface LeafletMapProps extends SurfaceProps {
  tilesUrl: string;
}

// The z-index keeps Leaflet's own, which run to 1000, from rising over the screen's controls.
const CANVAS: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  background: mapColours.land,
};

/** Our own base map, for the web and for Android's web view. */
export default function LeafletMap(props: LeafletMapProps): ReactElement {
  const { label, markers, route, padding, zoomButtons, onUserMove } = props;
  const { container, map, size } = useLeaflet(props);
  useCamera(props, size, (camera, animated) => map && moveCamera(map, camera, padding, animated));

  const zoom = (levels: number) => (): void => {
    onUserMove();
    if (map) zoomBy(map, levels, padding);
  };

  return (
    <>
      <div ref={container} role="application" aria-label={label} style={CANVAS} />
      {map && route && <LeafletRoute map={map} {...route} />}
      {map && markers.map((marker) => <LeafletMarker key={marker.id} map={map} marker={marker} />)}
      {zoomButtons && (
        <View style={[styles.zoom, { top: padding.top + space.lg }]}>
          <IconButton icon="add" label={MAP.zoomIn} variant="floating" onPress={zoom(1)} />
          <IconButton icon="remove" label={MAP.zoomOut} variant="floating" onPress={zoom(-1)} />
        </View>
      )}
      <Text variant="caption" style={[styles.credit, { bottom: padding.bottom + space.xs }]}>
        {MAP.credit}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', right: space.lg, gap: space.sm },
  credit: {
    position: 'absolute',
    left: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.thumb,
    backgroundColor: mapColours.halo,
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: 'none',
  },
});
