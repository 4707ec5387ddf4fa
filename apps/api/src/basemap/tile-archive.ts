import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { tileName, type Tile } from './tiles';

const DATA = 'tiles.bin';
const INDEX = 'tiles.json';

type Index = Map<string, [start: number, size: number]>;

/** An import's tiles are one file and its index, since a country has a hundred thousand. */
export class TileArchiveWriter {
  private readonly index: Index = new Map();
  private size = 0;

  constructor(private readonly mapDir: string) {}

  add(tile: Tile, bytes: Uint8Array): void {
    if (bytes.length === 0) return;
    appendFileSync(join(this.mapDir, DATA), bytes);
    this.index.set(tileName(tile), [this.size, bytes.length]);
    this.size += bytes.length;
  }

  finish(): void {
    writeFileSync(join(this.mapDir, INDEX), JSON.stringify([...this.index]));
  }
}

export class TileArchive {
  private readonly index: Index;

  constructor(private readonly mapDir: string) {
    this.index = new Map(JSON.parse(readFileSync(join(mapDir, INDEX), 'utf8')) as Index);
  }

  async read(tile: Tile): Promise<Buffer | undefined> {
    const entry = this.index.get(tileName(tile));
    if (!entry) return undefined;
    const [position, size] = entry;
    const file = await open(join(this.mapDir, DATA));
    try {
      return (await file.read({ buffer: Buffer.alloc(size), position })).buffer;
    } finally {
      await file.close();
    }
  }
}
