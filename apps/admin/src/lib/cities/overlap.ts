import { COUNTRY, type Outline } from '@frp/core';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

const GRID = 24;

type Box = readonly [number, number, number, number];

const boxOf = (outline: Outline): Box => bbox(outline) as Box;

function sharedBox(a: Box, b: Box): Box | undefined {
  const box = [
    Math.max(a[0], b[0]),
    Math.max(a[1], b[1]),
    Math.min(a[2], b[2]),
    Math.min(a[3], b[3]),
  ] as const;
  return box[0] < box[2] && box[1] < box[3] ? box : undefined;
}

/** Tries a grid of spots, so neighbours that only share a border do not count, and a sliver may not. */
export function overlaps(a: Outline, b: Outline): boolean {
  const box = sharedBox(boxOf(a), boxOf(b));
  if (!box) return false;
  const [west, south, east, north] = box;
  const shares = Array.from({ length: GRID }, (_, n) => (n + 0.5) / GRID);
  return shares.some((across) =>
    shares.some((up) => {
      const spot = [west + (east - west) * across, south + (north - south) * up];
      return [a, b].every((outline) =>
        booleanPointInPolygon(spot, outline, { ignoreBoundary: true }),
      );
    }),
  );
}

export const isAbroad = (outline: Outline): boolean => !sharedBox(boxOf(outline), COUNTRY.bounds);
