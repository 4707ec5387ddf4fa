import type { LatLng } from '@frp/core';
import type { Polygon, Position } from 'geojson';
import { ImportedPlacesWriter } from '../places/imported-places';
import { areaDrawing, isCoast, isFreeRoad, lineDrawing, type Drawing } from './drawing-rules';
import type { GroundBuilder } from './ground-builder';
import { assembleAreas, isRing } from './lines';
import type { OsmElement, OsmNode, OsmRelation, OsmWay } from './pbf/elements';
import type { Shapes } from './shapes';
import type { TileBuilder } from './tile-builder';

const latLngs = (line: Position[] = []): LatLng[] =>
  line.map(([lng = NaN, lat = NaN]) => ({ lat, lng }));

export interface Builders {
  places: ImportedPlacesWriter;
  tiles: TileBuilder;
  ground: GroundBuilder;
}

/** Gives each element of a sorted extract its shape, and hands it to the builders that want it. */
export class FeatureSorter {
  roadCount = 0;

  constructor(
    private readonly shapes: Shapes,
    private readonly builders: Builders,
  ) {}

  add(element: OsmElement): void {
    if (element.type === 'node') this.addNode(element);
    else if (element.type === 'way') this.addWay(element);
    else this.addRelation(element);
  }

  private addNode(node: OsmNode): void {
    this.shapes.addNode(node);
    const { tags, lat, lon } = node;
    if (tags && ImportedPlacesWriter.wants(tags)) {
      this.builders.places.add({ tags, line: [{ lat, lng: lon }] });
    }
  }

  private addWay(way: OsmWay): void {
    const { places, tiles, ground } = this.builders;
    const { tags = {} } = way;
    if (!tags.building) this.shapes.addWay(way);
    const [asLine, asArea] = [lineDrawing(tags), areaDrawing(tags)];
    const isPlace = ImportedPlacesWriter.wants(tags);
    if (!asLine && !asArea && !isPlace && !isCoast(tags)) return;

    for (const line of this.shapes.lines(way.refs)) {
      if (isPlace) places.add({ tags, line: latLngs(line) });
      if (isCoast(tags)) ground.addCoast(line);
      if (asLine) tiles.add(asLine, { type: 'LineString', coordinates: line });
      if (asArea && isRing(line)) this.addArea(asArea, { type: 'Polygon', coordinates: [line] });
      if (isFreeRoad(tags)) {
        ground.addRoad(latLngs(line));
        this.roadCount++;
      }
    }
  }

  private addRelation({ tags = {}, members }: OsmRelation): void {
    const drawing = areaDrawing(tags);
    const isPlace = ImportedPlacesWriter.wants(tags);
    if (tags.type !== 'multipolygon' || (!drawing && !isPlace)) return;

    const lines = (inner: boolean): Position[][] =>
      members
        .filter(({ type, role }) => type === 'way' && (role === 'inner') === inner)
        .flatMap(({ ref }) => this.shapes.linesOfWay(ref));
    const areas = assembleAreas(lines(false), lines(true));
    if (isPlace) this.builders.places.add({ tags, line: latLngs(areas[0]?.coordinates[0]) });
    if (drawing) areas.forEach((area) => this.addArea(drawing, area));
  }

  private addArea(drawing: Drawing, area: Polygon): void {
    this.builders.tiles.add(drawing, area);
    this.builders.ground.addOpenArea(area);
  }
}
