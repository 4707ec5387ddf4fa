import { join } from 'node:path';
import type { Position } from 'geojson';
import { DiskTable } from './disk-table';
import type { OsmNode, OsmWay } from './pbf/elements';

/** Remembers nodes and ways as they stream past, to give shapes to what refers to them later. */
export class Shapes {
  private readonly nodes: DiskTable;
  private readonly ways: DiskTable;
  private readonly wayNodes: DiskTable;
  private wayNodeCount = 0;

  constructor(dir: string) {
    this.nodes = new DiskTable(join(dir, 'nodes'));
    this.ways = new DiskTable(join(dir, 'ways'));
    this.wayNodes = new DiskTable(join(dir, 'way-nodes'));
  }

  addNode({ id, lon, lat }: OsmNode): void {
    this.nodes.add(id, lon, lat);
  }

  addWay({ id, refs }: OsmWay): void {
    this.ways.add(id, this.wayNodeCount, refs.length);
    for (const ref of refs) this.wayNodes.add(this.wayNodeCount++, ref, 0);
  }

  /** More than one line where the extract's edge cut nodes out of the way. */
  lines(refs: readonly number[]): Position[][] {
    const lines: Position[][] = [[]];
    for (const ref of refs) {
      const position = this.nodes.get(ref);
      if (position) lines.at(-1)?.push(position);
      else lines.push([]);
    }
    return lines.filter((line) => line.length > 1);
  }

  linesOfWay(id: number): Position[][] {
    const [start, length] = this.ways.get(id) ?? [0, 0];
    return this.lines(Array.from({ length }, (_, i) => this.wayNodes.get(start + i)?.[0] ?? NaN));
  }

  close(): void {
    for (const table of [this.nodes, this.ways, this.wayNodes]) table.close();
  }
}
