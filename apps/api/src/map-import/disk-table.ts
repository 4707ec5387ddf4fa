import { closeSync, openSync, readSync, writeSync } from 'node:fs';
import { LRUCache } from 'lru-cache';

const PAGE_ROWS = 512;
const ROW = 3;
const PAGE_BYTES = PAGE_ROWS * ROW * Float64Array.BYTES_PER_ELEMENT;
const CACHE_BYTES = 32 * 1024 * 1024;

/** The index of the first of `count` rising values that is not below `id`. */
function lowerBound(
  count: number,
  valueAt: (index: number) => number | undefined,
  id: number,
): number {
  let [low, high] = [0, count];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((valueAt(middle) ?? Infinity) < id) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Pairs of numbers by id, added in rising order and kept on disk. A country has tens of millions
 * of nodes, and a way names its nodes only by id; memory holds one number for every 512 of them.
 */
export class DiskTable {
  private readonly descriptor: number;
  private readonly lastIds: number[] = [];
  private readonly pages = new LRUCache<number, Float64Array>({
    max: Math.floor(CACHE_BYTES / PAGE_BYTES),
  });
  private readonly openPage = new Float64Array(PAGE_ROWS * ROW);
  private openRows = 0;

  constructor(file: string) {
    this.descriptor = openSync(file, 'w+');
  }

  add(id: number, first: number, second: number): void {
    this.openPage.set([id, first, second], this.openRows++ * ROW);
    if (this.openRows < PAGE_ROWS) return;
    writeSync(this.descriptor, this.openPage);
    this.lastIds.push(id);
    this.openRows = 0;
  }

  get(id: number): [number, number] | undefined {
    const number = lowerBound(this.lastIds.length, (index) => this.lastIds[index], id);
    const isOpen = number === this.lastIds.length;
    const [page, rows] = isOpen ? [this.openPage, this.openRows] : [this.page(number), PAGE_ROWS];
    const row = lowerBound(rows, (index) => page[index * ROW], id);
    if (row === rows || page[row * ROW] !== id) return undefined;
    return [page[row * ROW + 1] as number, page[row * ROW + 2] as number];
  }

  close(): void {
    closeSync(this.descriptor);
  }

  private page(number: number): Float64Array {
    let page = this.pages.get(number);
    if (!page) {
      page =
        (this.pages.size === this.pages.max && this.pages.pop()) ||
        new Float64Array(PAGE_ROWS * ROW);
      readSync(this.descriptor, page, 0, PAGE_BYTES, number * PAGE_BYTES);
      this.pages.set(number, page);
    }
    return page;
  }
}
