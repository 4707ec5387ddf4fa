import { polygonsOf, type Outline } from '@frp/core';
import { bbox } from '@turf/bbox';
import { useMemo, type ReactNode } from 'react';

/** A thumbnail of an outline. Near the equator, degrees are square enough to draw as they are. */
export function Silhouette({ outline }: { outline: Outline }): ReactNode {
  const { box, path } = useMemo(() => {
    const [west, south, east, north] = bbox(outline);
    const scale = 100 / Math.max(east - west, north - south);
    const corner = ([lng = 0, lat = 0]: number[]): string =>
      `${Math.round((lng - west) * scale)} ${Math.round((north - lat) * scale)}`;
    const rings = polygonsOf(outline).flat();
    return {
      box: `0 0 ${(east - west) * scale} ${(north - south) * scale}`,
      path: rings.map((ring) => `M${ring.map(corner).join(' ')}Z`).join(''),
    };
  }, [outline]);
  return (
    <svg viewBox={box} className="size-9 fill-current">
      <path d={path} />
    </svg>
  );
}
