import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { BASEMAP_MAX_ZOOM, COUNTRY, polygonsOf, type LatLng } from '@frp/core';
import polyline from '@mapbox/polyline';
import bboxClip from '@turf/bbox-clip';
import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import type { MultiPolygon } from 'geojson';
import { LRUCache } from 'lru-cache';
import { STARTING_CITIES } from '../cities/starting-cities';
import { readJson } from '../places/data-files';
import { readBundled } from './bundled-files';
import { boxOf, boxPolygon, parentOf, tileAt, tileName, type Tile } from './tiles';

const CACHED_POINTS = 500_000;

const shoreFile = (mapDir: string, tile: Tile): string =>
  join(mapDir, 'shore', `${tileName(tile)}.json`);

export function writeShore(mapDir: string, tile: Tile, land: MultiPolygon): void {
  mkdirSync(join(mapDir, 'shore'), { recursive: true });
  writeFileSync(shoreFile(mapDir, tile), JSON.stringify(land));
}

/** The bundled coast is a few hundred metres out, so the starting cities' outlines count too. */
function bundledLand(): MultiPolygon {
  const islands = readBundled<string[][]>('coast.json').map((rings) =>
    rings.map((ring) => polyline.toGeoJSON(ring).coordinates),
  );
  const outlines = STARTING_CITIES.flatMap(({ outline }) => polygonsOf(outline));
  return { type: 'MultiPolygon', coordinates: [...islands, ...outlines] };
}

/** Dry land: by an import's own coastlines where they are whole, and otherwise the bundled coast. */
export class Land {
  private readonly cache = new LRUCache<string, MultiPolygon>({
    maxSize: CACHED_POINTS,
    sizeCalculation: ({ coordinates }) =>
      coordinates.flat().reduce((points, ring) => points + ring.length, 10),
  });

  constructor(private readonly mapDir?: string) {}

  within(tile: Tile): MultiPolygon {
    const land = this.cache.get(tileName(tile)) ?? this.load(tile);
    this.cache.set(tileName(tile), land);
    return land;
  }

  /** False beyond the country, where the bundled coast knows nothing. */
  isWater(point: LatLng): boolean {
    const position = [point.lng, point.lat];
    if (!booleanPointInPolygon(position, boxPolygon(COUNTRY.bounds))) return false;
    return !booleanPointInPolygon(position, this.within(tileAt(point, BASEMAP_MAX_ZOOM)));
  }

  private load(tile: Tile): MultiPolygon {
    if (tile[2] === 0) return bundledLand();
    const exact = this.mapDir && shoreFile(this.mapDir, tile);
    if (exact && existsSync(exact)) return readJson(exact);
    const clipped = bboxClip(this.within(parentOf(tile)), [...boxOf(tile)])
      .geometry as MultiPolygon;
    return { ...clipped, coordinates: clipped.coordinates.filter((rings) => rings.length > 0) };
  }
}
