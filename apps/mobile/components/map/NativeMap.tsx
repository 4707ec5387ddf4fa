import type { LatLng } from '@frp/core';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import MapView, { Marker, Polyline, type LatLng as Coordinate } from 'react-native-maps';
import { colours } from '@/theme';
import { FIT_MARGIN } from './camera';
import { isMoving, Pin } from './Pin';
import { ROUTE_DASH, ROUTE_EDGE_WIDTH, ROUTE_WIDTH, routeLine } from './routeLine';
import type { MapMarker, SurfaceProps } from './types';
import { useCamera } from './useCamera';
import { useGlide } from './useGlide';

const MOVE_MS = 300;
const MIDDLE = { x: 0.5, y: 0.5 };
const EDGES = { top: FIT_MARGIN, right: FIT_MARGIN, bottom: FIT_MARGIN, left: FIT_MARGIN };

const coordinate = ({ lat, lng }: LatLng): Coordinate => ({ latitude: lat, longitude: lng });

function GlidingMarker({ marker }: { marker: MapMarker }): ReactElement {
  const moves = isMoving(marker);
  const position = useGlide(marker, moves);
  return (
    <Marker coordinate={coordinate(position)} anchor={MIDDLE} zIndex={Number(moves)}>
      <Pin kind={marker.kind} heading={marker.heading} />
    </Marker>
  );
}

/** Apple's map on an iPhone, and Google's on an Android build that has a key. */
export function NativeMap(props: SurfaceProps): ReactElement {
  const { label, markers, route, padding, onUserMove, onRest } = props;
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [size, setSize] = useState<LayoutRectangle>();
  const line = useMemo(() => routeLine(route).map(coordinate), [route]);

  useCamera(props, ready ? size : undefined, (camera, animated) => {
    if ('fit' in camera) {
      map.current?.fitToCoordinates(camera.fit.map(coordinate), { edgePadding: EDGES, animated });
      return;
    }
    // Apple's map has no zoom levels, only spans: this is the span of 256 points at that zoom.
    const span = 360 / 2 ** camera.zoom;
    const region = { ...coordinate(camera.centre), latitudeDelta: span, longitudeDelta: span };
    // Google's map refuses an animation of no length.
    map.current?.animateToRegion(region, animated ? MOVE_MS : 1);
  });

  return (
    <MapView
      ref={map}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      // Google's map crashes if it is padded before it is ready.
      mapPadding={ready ? { ...padding, left: 0, right: 0 } : undefined}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onMapReady={() => setReady(true)}
      onPanDrag={onUserMove}
      onDoublePress={onUserMove}
      onTouchMove={onUserMove}
      onRegionChangeComplete={({ latitude, longitude }) =>
        onRest({ lat: latitude, lng: longitude })
      }
    >
      {route && !route.dashed && (
        <Polyline coordinates={line} strokeColor={colours.surface} strokeWidth={ROUTE_EDGE_WIDTH} />
      )}
      {route && (
        <Polyline
          key={String(route.dashed)}
          coordinates={line}
          strokeColor={colours.primary}
          strokeWidth={ROUTE_WIDTH}
          lineDashPattern={route.dashed ? ROUTE_DASH : undefined}
        />
      )}
      {markers.map((marker) => (
        <GlidingMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
