import type { Feature } from 'protomaps-leaflet';

/** Any closer and someone might set a pin by a line that is only roughly placed. */
const CLOSEST_SKETCH_ZOOM = 16;

export const isTrueEnough = (zoom: number, { props }: Feature): boolean =>
  !props.sketch || zoom <= CLOSEST_SKETCH_ZOOM;
