import type { LatLng } from '@frp/core';
import { latLngBounds, point, type Map, type Point } from 'leaflet';
import { FIT_MARGIN } from '../camera';
import type { Camera, MapPadding } from '../types';

const CLOSEST_FIT_ZOOM = 17;

/** From the middle of the whole map to the middle of the part that can be seen. */
const shift = ({ top, bottom }: MapPadding): Point => point(0, (top - bottom) / 2);

const visibleMiddle = (map: Map, padding: MapPadding): Point =>
  map.getSize().divideBy(2).add(shift(padding));

export function visibleCentre(map: Map, padding: MapPadding): LatLng {
  const { lat, lng } = map.containerPointToLatLng(visibleMiddle(map, padding)).wrap();
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

/** Keeps the same spot in the visible middle when the padding changes. */
export function repad(map: Map, before: MapPadding, after: MapPadding): void {
  map.panBy(shift(before).subtract(shift(after)), { animate: false });
}

export function zoomBy(map: Map, levels: number, padding: MapPadding): void {
  map.setZoomAround(visibleMiddle(map, padding), map.getZoom() + levels);
}

export function moveCamera(map: Map, camera: Camera, padding: MapPadding, animated: boolean): void {
  // Leaflet drops a move that is asked for during a zoom's animation, so only pans are animated.
  const motion = { zoom: { animate: false }, pan: { animate: animated } };
  if ('centre' in camera) {
    const middle = map.project(camera.centre, camera.zoom).subtract(shift(padding));
    map.setView(map.unproject(middle, camera.zoom), camera.zoom, motion as object);
    return;
  }
  // A sheet can leave less room than the margins need, and Leaflet cannot fit into none.
  const room = Math.max(map.getSize().y - padding.top - padding.bottom, 3);
  const margin = Math.min(FIT_MARGIN, room / 3);
  map.fitBounds(latLngBounds(camera.fit), {
    ...motion,
    paddingTopLeft: [FIT_MARGIN, padding.top + margin],
    paddingBottomRight: [FIT_MARGIN, map.getSize().y - padding.top - room + margin],
    maxZoom: CLOSEST_FIT_ZOOM,
  });
}
