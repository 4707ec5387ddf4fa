import type { LatLng } from '@frp/core';
import { writePbf } from '../apps/api/src/map-import/pbf/pbf-writer';

type Entity = Parameters<typeof writePbf>[1] extends Iterable<infer E> ? E : never;
type Tags = Record<string, string>;
type Corner = (east: number, north: number) => LatLng;
type GridOptions = { bends?: number; tagsOf?: (along: string, line: number) => object };

/** Invented map data. Lines that pass through the same position are joined there. */
export class Sketch {
  nodes = new Map();
  ways: Entity[] = [];
  relations: Entity[] = [];

  constructor(public firstId = 1) {}

  node({ lat, lng }: LatLng, tags?: Tags) {
    const key = `${lat.toFixed(7)},${lng.toFixed(7)}`;
    if (!this.nodes.has(key)) {
      this.nodes.set(key, {
        type: 'node',
        id: this.firstId + this.nodes.size,
        lat,
        lon: lng,
        tags,
      });
    }
    return this.nodes.get(key).id;
  }

  way(points: LatLng[], tags?: Tags) {
    const id = this.firstId + this.ways.length;
    this.ways.push({ type: 'way', id, refs: points.map((point) => this.node(point)), tags });
    return id;
  }

  multipolygon(members: [string, LatLng[]][], tags: Tags) {
    this.relations.push({
      type: 'relation',
      id: this.firstId + this.relations.length,
      members: members.map(([role, points]) => ({ type: 'way', role, ref: this.way(points) })),
      tags: { type: 'multipolygon', ...tags },
    });
  }

  /** `size` × `size` corners, one way a block, each with `bends` nodes along it. */
  grid(corner: Corner, size: number, { bends = 0, tagsOf }: GridOptions = {}) {
    const steps = Array.from({ length: bends + 2 }, (_, step) => step / (bends + 1));
    for (let line = 0; line < size; line++) {
      const highway = line % 16 === 0 ? 'primary' : line % 4 === 0 ? 'tertiary' : 'residential';
      for (let block = 0; block < size - 1; block++) {
        const row = { highway, name: `Kalye ${line}`, ...tagsOf?.('row', line) };
        const column = { highway, name: `Abenida ${line}`, ...tagsOf?.('column', line) };
        this.way(
          steps.map((step) => corner(block + step, line)),
          row,
        );
        this.way(
          steps.map((step) => corner(line, block + step)),
          column,
        );
      }
    }
    return this;
  }

  save(file: string) {
    writePbf(file, [...this.nodes.values(), ...this.ways, ...this.relations]);
    return file;
  }
}

export const cornersFrom =
  (origin: LatLng, degrees: number): Corner =>
  (east, north) => ({
    lat: origin.lat + north * degrees,
    lng: origin.lng + east * degrees,
  });

/** A corner of the test town, which stands where Makati does. Its blocks are about 440 m. */
export const corner = cornersFrom({ lat: 14.55, lng: 121.01 }, 0.004);
/** A corner of its island, in Manila Bay. */
export const islandCorner = cornersFrom({ lat: 14.555, lng: 120.905 }, 0.002);

const square = (at: Corner, from: number, to: number) => [
  at(from, from),
  at(to, from),
  at(to, to),
  at(from, to),
  at(from, from),
];
const lakeCorner = cornersFrom(corner(10, 0), 0.004);
export const IN_THE_LAKE = lakeCorner(3, 3);

/**
 * Nine streets each way. Kalye 2 runs east only. A tolled expressway cuts across from (0, 0) to
 * (8, 8), and a free one from (0, 8) to (8, 0). Only a ferry reaches the island. A lake lies east.
 * Kalye Putol, just south, is a scrap that the extract's edge has cut off.
 */
export function testTown() {
  const town = new Sketch().grid(corner, 9, {
    tagsOf: (along, line) => (along === 'row' && line === 2 ? { oneway: 'yes' } : {}),
  });
  const expressway = { highway: 'motorway', oneway: 'no' };
  town.way([corner(0, 0), corner(8, 8)], { ...expressway, name: 'Bayad Expressway', toll: 'yes' });
  town.way([corner(0, 8), corner(8, 0)], { ...expressway, name: 'Libre Expressway' });

  town.way([corner(2.5, -0.5), corner(2.5, -1.5)], { highway: 'residential', name: 'Kalye Putol' });

  town.grid(islandCorner, 3);
  town.way(square(islandCorner, -0.5, 2.5), { natural: 'coastline' });
  town.way([corner(0, 1), islandCorner(2, 1)], { route: 'ferry', motor_vehicle: 'yes' });

  const shore = square(lakeCorner, 0, 6);
  town.multipolygon(
    [
      ['outer', shore.slice(0, 3)],
      ['outer', shore.slice(2).reverse()],
    ],
    { natural: 'water' },
  );
  town.node(corner(4.1, 4.1), { amenity: 'marketplace', name: 'Palengke ng <b>Halimbawa</b>' });
  return town;
}
