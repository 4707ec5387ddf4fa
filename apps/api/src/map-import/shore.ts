import area from '@turf/area';
import bboxClip from '@turf/bbox-clip';
import type { LineString, MultiLineString, MultiPolygon, Position } from 'geojson';
import { BASEMAP_MAX_ZOOM } from '@frp/core';
import type { Land } from '../basemap/land';
import { boxOf, boxPolygon, childrenOf, type Tile } from '../basemap/tiles';
import type { Box } from '../routing/coverage';
import { isRing, joinLines } from './lines';

type Line = Position[];

export const SHORE_ZOOM = 9;
/** In a tile wider than this zoom's, an extract may hold one whole coast and lack another. */
const TRUSTED_ZOOM = 13;
const TRUSTED_DIFFERENCE = 0.04;
const ON_EDGE = 1e-9;

/** How far round the box's edge a point is, anticlockwise from the south-west corner: 0 to 4. */
function alongEdge([west, south, east, north]: Box, [x = NaN, y = NaN]: Position = []): number {
  const [across, up] = [(x - west) / (east - west), (y - south) / (north - south)];
  if (up < ON_EDGE) return across;
  if (across > 1 - ON_EDGE) return 1 + up;
  if (up > 1 - ON_EDGE) return 3 - across;
  return across < ON_EDGE ? 4 - up : NaN;
}

/**
 * Closes coastlines into land. OpenStreetMap draws them with the land on their left, so from where
 * one leaves the box the land runs anticlockwise along the edge to where the next comes in.
 * Undefined when a coast stops inside the box, as it does at the edge of an extract.
 */
export function landFromCoasts(coasts: readonly Line[], box: Box): MultiPolygon | undefined {
  const rings = coasts.filter(isRing);
  const crossings = coasts
    .filter((line) => !isRing(line))
    .map((line) => ({ line, in: alongEdge(box, line[0]), out: alongEdge(box, line.at(-1)) }));
  if (crossings.some((crossing) => Number.isNaN(crossing.in + crossing.out))) return undefined;

  const corners = boxPolygon(box).coordinates[0] ?? [];
  const unused = new Set(crossings);
  for (const first of unused) {
    let ring: Line = [];
    let current = first;
    do {
      if (!unused.delete(current)) return undefined;
      const { line, out } = current;
      const gap = (to: number): number => (to - out + 4) % 4;
      current = crossings.reduce((best, other) => (gap(other.in) < gap(best.in) ? other : best));
      ring = ring.concat(line);
      for (let corner = Math.floor(out) + 1; corner < out + gap(current.in); corner++) {
        ring.push(corners[corner % 4] ?? []);
      }
    } while (current !== first);
    rings.push([...ring, ...ring.slice(0, 1)]);
  }
  return { type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) };
}

function clip(coasts: readonly Line[], box: Box): Line[] {
  const lines: MultiLineString = { type: 'MultiLineString', coordinates: [...coasts] };
  const clipped = bboxClip(lines, [...box]).geometry as LineString | MultiLineString;
  const pieces = clipped.type === 'LineString' ? [clipped.coordinates] : clipped.coordinates;
  return joinLines(
    pieces.filter((piece) => piece.length > 1),
    { directed: true },
  );
}

/** Finds the widest tiles within `tile` whose coasts are whole, with the land in each. */
export function* exactShores(
  coasts: readonly Line[],
  tile: Tile,
  rough: Land,
): Generator<[Tile, MultiPolygon]> {
  const box = boxOf(tile);
  const own = clip(coasts, box);
  if (own.length === 0) return;
  const land = landFromCoasts(own, box);
  const difference =
    land && Math.abs(area(land) - area(rough.within(tile))) / area(boxPolygon(box));
  if (land && (tile[2] >= TRUSTED_ZOOM || Number(difference) < TRUSTED_DIFFERENCE)) {
    yield [tile, land];
  } else if (tile[2] < BASEMAP_MAX_ZOOM) {
    for (const child of childrenOf(tile)) yield* exactShores(own, child, rough);
  }
}
