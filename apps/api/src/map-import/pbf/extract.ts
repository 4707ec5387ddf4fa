import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import Pbf from 'pbf';
import { OperatorError } from '../../common/operator-error';
import { compareElements, type OsmElement } from './elements';

/** The format's own limits. */
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

interface Block {
  type: string;
  start: number;
  size: number;
}

const OPEN_PROBLEMS: Record<string, string> = {
  ENOENT: 'does not exist. Check the path',
  ENOTDIR: 'does not exist. Check the path',
  EACCES: 'cannot be read. Check its permissions',
};
const NOT_PBF = 'is not an OpenStreetMap PBF file. Use an extract that ends in .osm.pbf';
const CUT_SHORT = 'is truncated. Download it again';
const DAMAGED = 'is damaged. Download it again';
const UNSORTED = 'is not sorted by type and id. Sort it with `osmium sort`';
const NOT_ZLIB = 'is compressed in a way that cannot be read. Rewrite it with `osmium cat`';

/**
 * An OpenStreetMap PBF file, read a block at a time. The parser's own stream throws outside any
 * promise on a bad file, so the blocks are framed here and only their contents go to it.
 */
export class Extract {
  readonly bytes: number;
  bytesRead = 0;
  private readonly blocks: Block[] = [];

  /** Walks the blocks' headers, so that a bad file is refused before any work is done. */
  constructor(readonly file: string) {
    const descriptor = this.open();
    try {
      const stats = fstatSync(descriptor);
      this.bytes = stats.size;
      if (!stats.isFile()) this.refuse('is not a file. Name the .osm.pbf file itself');
      if (this.bytes < 4) this.refuse(NOT_PBF);
      for (let at = 0; at < this.bytes;) {
        const block = this.blockAt(descriptor, at);
        this.blocks.push(block);
        at = block.start + block.size;
      }
    } finally {
      closeSync(descriptor);
    }
  }

  *elements(): Generator<OsmElement, void> {
    const descriptor = this.open();
    try {
      let last: OsmElement | undefined;
      for (const block of this.blocks.filter(({ type }) => type === 'OSMData')) {
        for (const element of this.decode(this.read(descriptor, block.start, block.size))) {
          if (last && compareElements(last, element) > 0) this.refuse(UNSORTED);
          yield (last = element);
        }
        this.bytesRead = block.start + block.size;
      }
    } finally {
      closeSync(descriptor);
    }
  }

  private open(): number {
    try {
      return openSync(this.file, 'r');
    } catch (error) {
      const problem = OPEN_PROBLEMS[(error as NodeJS.ErrnoException).code ?? ''];
      if (problem) this.refuse(problem);
      throw error;
    }
  }

  private blockAt(descriptor: number, at: number): Block {
    const unreadable = at === 0 ? NOT_PBF : DAMAGED;
    const headerSize = this.read(descriptor, at, 4).readUInt32BE();
    if (headerSize > MAX_HEADER_BYTES) this.refuse(unreadable);
    const header = new Pbf(this.read(descriptor, at + 4, headerSize));
    const block = { type: '', start: at + 4 + headerSize, size: 0 };
    this.orRefuse(unreadable, () =>
      header.readFields((field) => {
        if (field === 1) block.type = header.readString();
        if (field === 3) block.size = header.readVarint();
      }),
    );
    const known = block.type === 'OSMHeader' || (at > 0 && block.type === 'OSMData');
    if (!known || block.size > MAX_BLOCK_BYTES) this.refuse(unreadable);
    if (block.start + block.size > this.bytes) this.refuse(CUT_SHORT);
    return block;
  }

  private decode(bytes: Buffer): OsmElement[] {
    const blob = new Pbf(bytes);
    let data: Buffer | undefined;
    this.orRefuse(DAMAGED, () =>
      blob.readFields((field) => {
        if (field === 1) data = Buffer.from(blob.readBytes());
        if (field === 3) data = inflateSync(blob.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
      }),
    );
    const block = data ?? this.refuse(NOT_ZLIB);
    return this.orRefuse(DAMAGED, () => parse(block, {}) as OsmElement[]);
  }

  private read(descriptor: number, at: number, size: number): Buffer {
    const bytes = Buffer.allocUnsafe(size);
    if (readSync(descriptor, bytes, 0, size, at) < size) this.refuse(CUT_SHORT);
    return bytes;
  }

  private orRefuse<T>(problem: string, read: () => T): T {
    try {
      return read();
    } catch {
      return this.refuse(problem);
    }
  }

  private refuse(problem: string): never {
    throw new OperatorError(`${this.file} ${problem}.`);
  }
}
