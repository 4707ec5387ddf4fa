import { BASEMAP_LAYERS, BASEMAP_MAX_ZOOM, type BasemapLayer } from '@frp/core';
import type { Feature, Geometry } from 'geojson';
import geojsonvt from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';
import type { Tile } from './tiles';

export interface MapFeature {
  layer: BasemapLayer;
  geometry: Geometry;
  minZoom?: number;
  properties?: Record<string, string | number>;
}

/** The closest tiles are magnified eightfold, so they need twice the usual precision. */
const EXTENT = 8192;

/** Cuts features into Mapbox Vector Tiles. Two such tiles, end to end, are one with both's layers. */
export class TileCutter {
  private readonly index: ReturnType<typeof geojsonvt>;

  constructor(private readonly features: readonly MapFeature[]) {
    const numbered = features.map(({ geometry }, number): Feature => ({
      type: 'Feature',
      geometry,
      properties: { number },
    }));
    this.index = geojsonvt(
      { type: 'FeatureCollection', features: numbered },
      // Nothing is simplified at `maxZoom`, and street names need the straight runs that it makes.
      { extent: EXTENT, buffer: 128, tolerance: 4, indexMaxZoom: 0, maxZoom: BASEMAP_MAX_ZOOM + 1 },
    );
  }

  cut([x, y, zoom]: Tile): Uint8Array {
    const layers = new Map<BasemapLayer, object[]>(BASEMAP_LAYERS.map((layer) => [layer, []]));
    for (const piece of this.index.getTile(zoom, x, y)?.features ?? []) {
      const feature = this.features[piece.tags?.number as number] as MapFeature;
      if (zoom < (feature.minZoom ?? 0)) continue;
      layers.get(feature.layer)?.push({ ...piece, tags: feature.properties ?? {} });
    }
    const filled = [...layers].filter(([, features]) => features.length > 0);
    const tile = Object.fromEntries(filled.map(([layer, features]) => [layer, { features }]));
    return fromGeojsonVt(tile as never, { version: 2, extent: EXTENT });
  }
}
