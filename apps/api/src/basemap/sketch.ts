import type { BasemapLayer, RoadClass } from '@frp/core';
import type { Position } from 'geojson';
import { readBundled } from './bundled-files';
import type { MapFeature } from './tile-cutter';
import { boxOf, type Tile } from './tiles';

interface Stroke {
  layer: BasemapLayer;
  kind?: RoadClass;
  name: string;
  points: Position[];
}

const FIRST_ZOOM = 9;
const SIDE_ROADS_ZOOM = 11;
const GRID_ZOOM = 14;
const GRID_LINES = 8;

function asFeature({ layer, kind, name, points }: Stroke): MapFeature {
  if (layer !== 'roads' && layer !== 'rivers') {
    const coordinates = [[...points, ...points.slice(0, 1)]];
    return {
      layer,
      minZoom: FIRST_ZOOM,
      geometry: { type: 'Polygon', coordinates },
      properties: { sketch: 1 },
    };
  }
  return {
    layer,
    minZoom: kind === 'secondary' ? SIDE_ROADS_ZOOM : FIRST_ZOOM,
    geometry: { type: 'LineString', coordinates: points },
    properties: { name, sketch: 1, ...(kind && { kind }) },
  };
}

/** Faint lines, without which nobody could see an empty stretch of map move. */
function grid(tile: Tile): MapFeature {
  const [west, south, east, north] = boxOf(tile);
  const coordinates = Array.from({ length: GRID_LINES }, (_, line) => {
    const share = (line + 0.5) / GRID_LINES;
    const [lng, lat] = [west + (east - west) * share, south + (north - south) * share];
    return [
      [
        [lng, south],
        [lng, north],
      ],
      [
        [west, lat],
        [east, lat],
      ],
    ];
  }).flat();
  return { layer: 'grid', minZoom: GRID_ZOOM, geometry: { type: 'MultiLineString', coordinates } };
}

/**
 * What stands in for streets where none are imported: the starting cities' main roads, rivers and
 * parks, roughly placed. They are marked `sketch`, so that a close view can leave them out.
 */
export class Sketch {
  private readonly strokes = readBundled<Stroke[]>('sketch.json').map(asFeature);

  features(tile: Tile): MapFeature[] {
    return [grid(tile), ...this.strokes];
  }
}
