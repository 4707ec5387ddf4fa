import type { LatLng } from '@frp/core';

export type MarkerKind = 'pickup' | 'dropoff' | 'store' | 'motorbike' | 'car' | 'me';

export interface MapMarker extends LatLng {
  id: string;
  kind: MarkerKind;
  /** Degrees clockwise from north. */
  heading?: number;
}

export interface MapRoute {
  polyline: string;
  /** For an estimate, which follows no road. */
  dashed: boolean;
}

/** The heights that a header and a sheet hide. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export type Camera = { fit: LatLng[] } | { centre: LatLng; zoom: number };

/** What each way of drawing the map is given. It is all plain data, since it may cross to a web view. */
export interface SurfaceProps {
  label: string;
  markers: MapMarker[];
  route?: MapRoute;
  camera: Camera;
  /** False while the map should stay where its user left it. */
  following: boolean;
  padding: MapPadding;
  zoomButtons: boolean;
  onUserMove: () => void;
  /** The middle of the part that the padding leaves, whenever the map comes to rest. */
  onRest: (centre: LatLng) => void;
}
