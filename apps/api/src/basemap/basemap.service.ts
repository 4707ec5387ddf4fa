import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { BASEMAP_MAX_ZOOM, polygonsOf, type City } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { CitiesService } from '../cities/cities.service';
import { PlacesService } from '../places/places.service';
import { LiveMap } from '../routing/live-map';
import { Land } from './land';
import { Sketch } from './sketch';
import { TileArchive } from './tile-archive';
import { TileCutter, type MapFeature } from './tile-cutter';
import { boxOf, boxPolygon, tileName, type Tile } from './tiles';

const CACHE_BYTES = 32 * 1024 * 1024;
/** What an entry costs beyond its bytes, so that a flood of empty tiles stays bounded too. */
const ENTRY_BYTES = 512;
const CLOSEST_VIEW = 18;
/** With no streets to name, there is room for places this many zooms sooner. */
const BARE_MAP_HEAD_START = 1;

const cityEdge = ({ outline }: City): MapFeature => ({
  layer: 'cities',
  geometry: { type: 'MultiLineString', coordinates: polygonsOf(outline).flat() },
});

@Injectable()
export class BasemapService {
  private readonly land: Land;
  private readonly sketch = new Sketch();
  private readonly archive?: TileArchive;
  private readonly cache = new LRUCache<string, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length + ENTRY_BYTES,
  });

  constructor(
    private readonly cities: CitiesService,
    private readonly places: PlacesService,
    map: LiveMap,
  ) {
    this.land = new Land(map.dir);
    this.archive = map.open((dir) => new TileArchive(dir));
  }

  /** A gzipped vector tile: the import's layers, if it has any there, and those made on the spot. */
  async tile(tile: Tile): Promise<Buffer> {
    const cities = await this.cities.all();
    const key = [tileName(tile), ...cities.map(({ id, version }) => `${id}@${version}`)].join();
    const bytes = this.cache.get(key) ?? (await this.draw(tile, cities));
    this.cache.set(key, bytes);
    return bytes;
  }

  private async draw(tile: Tile, cities: City[]): Promise<Buffer> {
    const imported = await this.archive?.read(tile);
    const own = new TileCutter([
      { layer: 'sea', geometry: boxPolygon(boxOf(tile)) },
      { layer: 'land', geometry: this.land.within(tile) },
      ...(imported ? [] : this.sketch.features(tile)),
      ...cities.map(cityEdge),
      ...this.labels(tile, imported ? 0 : BARE_MAP_HEAD_START),
    ]).cut(tile);
    return promisify(gzip)(Buffer.concat(imported ? [own, imported] : [own]));
  }

  /** A tile is shown one zoom closer than its own, and the closest tiles at every zoom beyond. */
  private labels(tile: Tile, headStart: number): MapFeature[] {
    const first = tile[2] + 1;
    const last = tile[2] === BASEMAP_MAX_ZOOM ? CLOSEST_VIEW : first;
    const labels = new Map<string, MapFeature>();
    for (let fromZoom = first; fromZoom <= last; fromZoom++) {
      for (const { name, kind, lat, lng } of this.places.labelsWithin(
        boxOf(tile),
        fromZoom + headStart,
      )) {
        const key = `${lat},${lng},${name}`;
        // Streets carry their own names along their lines.
        if (kind === 'street' || labels.has(key)) continue;
        const geometry = { type: 'Point' as const, coordinates: [lng, lat] };
        labels.set(key, { layer: 'places', geometry, properties: { name, kind, fromZoom } });
      }
    }
    return [...labels.values()];
  }
}
