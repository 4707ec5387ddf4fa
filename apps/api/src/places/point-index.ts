import type { LatLng } from '@frp/core';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** West, south, east, north. */
export type Box = readonly [number, number, number, number];

/** Finds things by where they are. */
export class PointIndex<T extends LatLng> {
  private readonly tree: KDBush;

  constructor(private readonly items: readonly T[]) {
    this.tree = new KDBush(items.length);
    for (const { lat, lng } of items) this.tree.add(lng, lat);
    this.tree.finish();
  }

  /** Up to `count` items within reach, nearest first. */
  around({ lat, lng }: LatLng, withinM: number, count: number): T[] {
    return this.pick(around(this.tree, lng, lat, count, withinM / 1000));
  }

  nearest(to: LatLng, withinM: number): T | undefined {
    return this.around(to, withinM, 1)[0];
  }

  /** The items inside the box, in the order that they were given. */
  within(box: Box): T[] {
    return this.pick(this.tree.range(...box).sort((a, b) => a - b));
  }

  private pick(ids: number[]): T[] {
    return ids.map((id) => this.items[id]!);
  }
}
