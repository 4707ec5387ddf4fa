import { appendFileSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { tileFromName, tileName, tilesTouching, type Tile } from '../basemap/tiles';
import type { Box } from '../routing/coverage';

const WAITING_CHARS = 8 * 1024 * 1024;

/** Sorts records into a file per tile of one zoom, so that each tile can be worked on alone. */
export class TileSpool<T> {
  private readonly waiting = new Map<string, string[]>();
  private waitingChars = 0;

  constructor(
    private readonly dir: string,
    private readonly zoom: number,
  ) {
    mkdirSync(dir);
  }

  add(box: Box, record: T): void {
    const line = `${JSON.stringify(record)}\n`;
    for (const name of tilesTouching(box, this.zoom).map(tileName)) {
      const lines = this.waiting.get(name) ?? [];
      this.waiting.set(name, lines);
      lines.push(line);
      this.waitingChars += line.length;
    }
    if (this.waitingChars > WAITING_CHARS) this.flush();
  }

  tiles(): Tile[] {
    this.flush();
    return readdirSync(this.dir).map(tileFromName);
  }

  records(tile: Tile): T[] {
    const lines = readFileSync(join(this.dir, tileName(tile)), 'utf8').split('\n');
    return lines.slice(0, -1).map((line) => JSON.parse(line) as T);
  }

  private flush(): void {
    for (const [name, lines] of this.waiting) appendFileSync(join(this.dir, name), lines.join(''));
    this.waiting.clear();
    this.waitingChars = 0;
  }
}
