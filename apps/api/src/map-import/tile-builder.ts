import { join } from 'node:path';
import { BASEMAP_MAX_ZOOM } from '@frp/core';
import bbox from '@turf/bbox';
import type { LineString, Polygon } from 'geojson';
import { TileArchiveWriter } from '../basemap/tile-archive';
import { TileCutter, type MapFeature } from '../basemap/tile-cutter';
import { childrenOf, type Tile } from '../basemap/tiles';
import type { Box } from '../routing/coverage';
import type { Drawing } from './drawing-rules';
import { joinLines } from './lines';
import type { Progress } from './progress';
import { TileSpool } from './tile-spool';

interface Drawn extends Drawing {
  geometry: LineString | Polygon;
}

/** Zooms that are cut together, from one tile of the first of them at a time. */
const BANDS = [
  { from: 6, to: 8 },
  { from: 9, to: 11 },
  { from: 12, to: BASEMAP_MAX_ZOOM },
];

/** Mappers split a street wherever a tag changes, which leaves pieces too short for its name. */
function joinStreets(records: Drawn[]): Drawn[] {
  const streets = new Map<string, { drawing: Drawing; lines: LineString['coordinates'][] }>();
  const others = records.filter(({ geometry, ...drawing }) => {
    if (geometry.type !== 'LineString' || !drawing.name) return true;
    const key = JSON.stringify(drawing);
    const street = streets.get(key) ?? { drawing, lines: [] };
    streets.set(key, street);
    street.lines.push(geometry.coordinates);
    return false;
  });
  const joined = [...streets.values()].flatMap(({ drawing, lines }) =>
    joinLines(lines, { directed: false }).map((coordinates): Drawn => ({
      ...drawing,
      geometry: { type: 'LineString', coordinates },
    })),
  );
  return [...others, ...joined];
}

const asFeature = ({ geometry, layer, minZoom, kind, name }: Drawn): MapFeature => ({
  layer,
  geometry,
  minZoom,
  properties: { ...(kind && { kind }), ...(name && { name }) },
});

/** Collects what an import draws, and cuts it into the base map's tiles. */
export class TileBuilder {
  private readonly bands: { to: number; spool: TileSpool<Drawn> }[];

  constructor(workDir: string) {
    this.bands = BANDS.map(({ from, to }) => ({
      to,
      spool: new TileSpool<Drawn>(join(workDir, `tiles-${from}`), from),
    }));
  }

  add(drawing: Drawing, geometry: LineString | Polygon): void {
    const box = bbox(geometry) as Box;
    for (const { to, spool } of this.bands) {
      if (drawing.minZoom <= to) spool.add(box, { ...drawing, geometry });
    }
  }

  write(mapDir: string, progress: Progress): void {
    const archive = new TileArchiveWriter(mapDir);
    const jobs = this.bands.flatMap((band) =>
      band.spool.tiles().map((root) => ({ ...band, root })),
    );
    jobs.forEach(({ to, spool, root }, done) => {
      const cutter = new TileCutter(joinStreets(spool.records(root)).map(asFeature));
      const cutDown = (tile: Tile): void => {
        archive.add(tile, cutter.cut(tile));
        if (tile[2] < to) childrenOf(tile).forEach(cutDown);
      };
      cutDown(root);
      progress((done + 1) / jobs.length);
    });
    archive.finish();
  }
}
