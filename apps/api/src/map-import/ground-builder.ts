import { join } from 'node:path';
import type { LatLng } from '@frp/core';
import bbox from '@turf/bbox';
import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import type { Polygon, Position } from 'geojson';
import { Land, writeShore } from '../basemap/land';
import { Coverage, type Box } from '../routing/coverage';
import { exactShores, SHORE_ZOOM } from './shore';
import { TileSpool } from './tile-spool';

/** Works out the shore, and which ground has roads, is known to have none, or was left out. */
export class GroundBuilder {
  readonly coverage = Coverage.empty();
  private readonly coasts: TileSpool<Position[]>;
  private readonly areas: TileSpool<Polygon>;

  constructor(workDir: string) {
    this.coasts = new TileSpool(join(workDir, 'coasts'), SHORE_ZOOM);
    this.areas = new TileSpool(join(workDir, 'areas'), SHORE_ZOOM + 2);
  }

  addRoad(line: readonly LatLng[]): void {
    this.coverage.addRoad(line);
  }

  addCoast(coordinates: Position[]): void {
    this.coasts.add(bbox({ type: 'LineString', coordinates }) as Box, coordinates);
  }

  /** A lake, forest or airfield: the extract has mapped it, so no road near it means none exists. */
  addOpenArea(area: Polygon): void {
    const box = bbox(area) as Box;
    if (Coverage.holdsCellCentre(box)) this.areas.add(box, area);
  }

  write(mapDir: string): void {
    const rough = new Land();
    for (const root of this.coasts.tiles()) {
      for (const [tile, land] of exactShores(this.coasts.records(root), root, rough)) {
        writeShore(mapDir, tile, land);
      }
    }
    const land = new Land(mapDir);
    for (const box of this.coverage.boxes()) {
      this.coverage.addRoadless(box, (centre) => land.isWater(centre));
    }
    for (const tile of this.areas.tiles()) {
      for (const area of this.areas.records(tile)) {
        this.coverage.addRoadless(bbox(area) as Box, ({ lat, lng }) =>
          booleanPointInPolygon([lng, lat], area),
        );
      }
    }
    this.coverage.write(mapDir);
  }
}
