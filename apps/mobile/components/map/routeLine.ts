import type { LatLng } from '@frp/core';
import polyline from '@mapbox/polyline';
import type { MapRoute } from './types';

export const ROUTE_WIDTH = 5;
export const ROUTE_EDGE_WIDTH = 9;
export const ROUTE_DASH = [6, 11];

export const routeLine = (route?: MapRoute): LatLng[] =>
  polyline.decode(route?.polyline ?? '').map(([lat, lng]) => ({ lat, lng }));
