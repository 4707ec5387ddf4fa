import { straightLineM, type LatLng } from '@frp/core';
import { bbox } from '@turf/bbox';

export function groupBy<T>(items: Iterable<T>, keyOf: (item: T) => string): T[][] {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** The middle of the box around some points, and the length of its diagonal. */
export function extentOf(points: readonly LatLng[]): { centre: LatLng; spanM: number } {
  const coordinates = points.map(({ lat, lng }) => [lng, lat]);
  const [west, south, east, north] = bbox({ type: 'MultiPoint', coordinates });
  return {
    centre: { lat: (south + north) / 2, lng: (west + east) / 2 },
    spanM: straightLineM({ lat: south, lng: west }, { lat: north, lng: east }),
  };
}
