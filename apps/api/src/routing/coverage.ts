import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { LatLng } from '@frp/core';

/** West, south, east, north. */
export type Box = readonly [number, number, number, number];

/** Wider than the engine's reach, so a road in reach is in a pin's own cell or one beside it. */
const CELL_DEGREES = 0.005;
const BLOCK_CELLS = 20;
const FILE = 'coverage.json';

const UNKNOWN = 0;
const ROAD = 1;
const ROADLESS = 2;

/** More than a metropolis has, and few enough to walk during a request. */
const MOST_CELLS_WALKED = 5000;

const square = (steps: number[]): [number, number][] =>
  steps.flatMap((dx) => steps.map((dy): [number, number] => [dx, dy]));
const AROUND = square([-1, 0, 1]);
const NEARBY = square([-2, -1, 0, 1, 2]);

const cellOf = (degrees: number): number => Math.floor(degrees / CELL_DEGREES);
const edgeOf = (degrees: number): number => Math.round(degrees / CELL_DEGREES);
const blockOf = (cell: number): number => Math.floor(cell / BLOCK_CELLS);
const within = (cell: number): number => cell - blockOf(cell) * BLOCK_CELLS;
const slot = (x: number, y: number): number => within(y) * BLOCK_CELLS + within(x);

/**
 * What an import knows of the ground, in cells of about 550 m. A cell has a road; or is known to
 * have none, being water, forest or an airfield; or is unknown, as a district is that the extract
 * left out. The second makes a pin `off_road`, and the third falls back on the estimate.
 */
export class Coverage {
  private constructor(private readonly blocks: Map<string, Uint8Array>) {}

  static empty(): Coverage {
    return new Coverage(new Map());
  }

  static read(mapDir: string): Coverage {
    const stored = JSON.parse(readFileSync(join(mapDir, FILE), 'utf8')) as [string, string][];
    return new Coverage(new Map(stored.map(([key, cells]) => [key, Buffer.from(cells, 'base64')])));
  }

  /** False for an area too small for `addRoadless` to notice. */
  static holdsCellCentre([west, south, east, north]: Box): boolean {
    return edgeOf(west) < edgeOf(east) && edgeOf(south) < edgeOf(north);
  }

  write(mapDir: string): void {
    const stored = [...this.blocks].map(([key, cells]) => [
      key,
      Buffer.from(cells).toString('base64'),
    ]);
    writeFileSync(join(mapDir, FILE), JSON.stringify(stored));
  }

  mayReachRoad({ lat, lng }: LatLng): boolean {
    return AROUND.some(([dx, dy]) => this.at(cellOf(lng) + dx, cellOf(lat) + dy) === ROAD);
  }

  isRoadless({ lat, lng }: LatLng): boolean {
    return this.at(cellOf(lng), cellOf(lat)) === ROADLESS;
  }

  /**
   * Whether two ends that no road joins were parted by the extract's edge, which leaves scraps of
   * street right beside the rest, rather than by water.
   */
  isPartedByEdge(from: LatLng, to: LatLng): boolean {
    return (this.isAtDryEdge(from) || this.isAtDryEdge(to)) && this.roadCellsJoin(from, to);
  }

  /** Also opens the blocks around the road, about 11 km each way, to `addRoadless`. */
  addRoad(line: readonly LatLng[]): void {
    line.forEach((to, index) => {
      const from = line[index - 1] ?? to;
      const span = Math.max(Math.abs(to.lat - from.lat), Math.abs(to.lng - from.lng));
      const steps = Math.max(1, Math.ceil((span / CELL_DEGREES) * 4));
      for (let step = 1; step <= steps; step++) {
        const x = cellOf(from.lng + ((to.lng - from.lng) * step) / steps);
        const y = cellOf(from.lat + ((to.lat - from.lat) * step) / steps);
        if (this.at(x, y) === ROAD) continue;
        for (const [dx, dy] of AROUND) this.open(blockOf(x) + dx, blockOf(y) + dy);
        this.open(blockOf(x), blockOf(y))[slot(x, y)] = ROAD;
      }
    });
  }

  /** Marks the unknown cells in `box` whose centres pass `test`. Call it after the last road. */
  addRoadless([west, south, east, north]: Box, test: (centre: LatLng) => boolean): void {
    for (let x = edgeOf(west); x < edgeOf(east); x++) {
      for (let y = edgeOf(south); y < edgeOf(north); y++) {
        const cells = this.block(x, y);
        const centre = { lat: (y + 0.5) * CELL_DEGREES, lng: (x + 0.5) * CELL_DEGREES };
        if (cells?.[slot(x, y)] === UNKNOWN && test(centre)) cells[slot(x, y)] = ROADLESS;
      }
    }
  }

  /** The ground that the import speaks for: its roads and their surroundings. */
  boxes(): Box[] {
    const side = CELL_DEGREES * BLOCK_CELLS;
    return [...this.blocks.keys()].map((key) => {
      const [x, y] = key.split(',').map(Number) as [number, number];
      return [x * side, y * side, (x + 1) * side, (y + 1) * side];
    });
  }

  private isAtDryEdge({ lat, lng }: LatLng): boolean {
    const ground = NEARBY.map(([dx, dy]) => this.at(cellOf(lng) + dx, cellOf(lat) + dy));
    return ground.includes(UNKNOWN) && !ground.includes(ROADLESS);
  }

  private roadCellsJoin(from: LatLng, to: LatLng): boolean {
    const reached = new Map([['start', [cellOf(from.lng), cellOf(from.lat)] as const]]);
    for (const [x, y] of reached.values()) {
      if (Math.hypot(x - cellOf(to.lng), y - cellOf(to.lat)) < 2) return true;
      if (reached.size > MOST_CELLS_WALKED) break;
      for (const [dx, dy] of AROUND) {
        if (this.at(x + dx, y + dy) === ROAD) reached.set(`${x + dx},${y + dy}`, [x + dx, y + dy]);
      }
    }
    return false;
  }

  private at(x: number, y: number): number {
    return this.block(x, y)?.[slot(x, y)] ?? UNKNOWN;
  }

  private block(x: number, y: number): Uint8Array | undefined {
    return this.blocks.get(`${blockOf(x)},${blockOf(y)}`);
  }

  private open(blockX: number, blockY: number): Uint8Array {
    const key = `${blockX},${blockY}`;
    const cells = this.blocks.get(key) ?? new Uint8Array(BLOCK_CELLS ** 2);
    this.blocks.set(key, cells);
    return cells;
  }
}
