import { COUNTRY, isPosition, straightLineM, type LatLng } from '@frp/core';
import { routeLine } from './routeLine';
import type { Camera, MapRoute } from './types';

const STREET_ZOOM = 15;
const CITY_ZOOM = 12;
/** Points closer than this would fit at a zoom that shows nothing around them. */
const SMALLEST_FIT_M = 150;

/** Room for a pin at the edge of a fitted view. */
export const FIT_MARGIN = 36;

export interface CameraWish {
  fit?: LatLng[];
  centre?: LatLng;
  zoom?: number;
  route?: MapRoute;
}

const bare = ({ lat, lng }: LatLng): LatLng => ({ lat, lng });

function corners(points: LatLng[]): [LatLng, LatLng] {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return [
    { lat: Math.min(...lats), lng: Math.min(...lngs) },
    { lat: Math.max(...lats), lng: Math.max(...lngs) },
  ];
}

/** A fit takes in the route as well, since a road may swing wide of both its ends. */
export function cameraFor({ fit = [], centre, zoom = STREET_ZOOM, route }: CameraWish): Camera {
  const [first, ...others] = fit.filter(isPosition);
  if (first) {
    const box = corners([first, ...others, ...routeLine(route)]);
    return straightLineM(...box) < SMALLEST_FIT_M ? { centre: bare(first), zoom } : { fit: box };
  }
  if (centre && isPosition(centre)) return { centre: bare(centre), zoom };
  return { centre: COUNTRY.centre, zoom: CITY_ZOOM };
}
