import { straightLineM, type LatLng } from '@frp/core';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Entry } from './entry';

/** Two streets meet if they come this close: a divided road's halves share no node. */
const JUNCTION_M = 30;

/** Where the imported streets run, as points a few tens of metres apart. */
export class StreetMap {
  private readonly tree: KDBush;
  private readonly streets: Entry[];
  private readonly streetOfPoint: Uint32Array;

  /** `coordinates` holds a longitude and a latitude for each point. */
  constructor(
    entries: readonly Entry[],
    private readonly coordinates: Float32Array,
  ) {
    const count = coordinates.length / 2;
    this.streets = entries.filter(({ points }) => points);
    this.streetOfPoint = new Uint32Array(count);
    this.streets.forEach(({ points }, street) => this.streetOfPoint.fill(street, ...points!));
    this.tree = new KDBush(count, 64, Float32Array);
    for (let id = 0; id < count; id++)
      this.tree.add(coordinates[2 * id]!, coordinates[2 * id + 1]!);
    this.tree.finish();
  }

  nearest({ lat, lng }: LatLng, withinM: number): Entry | undefined {
    const [id] = around(this.tree, lng, lat, 1, withinM / 1000);
    return id === undefined ? undefined : this.streetOf(id);
  }

  /** Each place where `street` meets one of `others`. */
  junctions(street: Entry, others: readonly Entry[]): { other: Entry; at: LatLng }[] {
    const closest = new Map<Entry, { at: LatLng; gapM: number }>();
    const [first, end] = street.points ?? [0, 0];
    // Degrees of longitude are shorter than those of latitude, by under a tenth in the tropics.
    const reach = JUNCTION_M / 100_000;
    for (let id = first; id < end; id++) {
      const at = this.pointAt(id);
      for (const near of this.tree.within(at.lng, at.lat, reach)) {
        const other = this.streetOf(near);
        if (other.name === street.name || !others.includes(other)) continue;
        const gapM = straightLineM(at, this.pointAt(near));
        if (gapM < (closest.get(other)?.gapM ?? JUNCTION_M)) closest.set(other, { at, gapM });
      }
    }
    return [...closest].map(([other, { at }]) => ({ other, at }));
  }

  private streetOf(id: number): Entry {
    return this.streets[this.streetOfPoint[id]!]!;
  }

  private pointAt(id: number): LatLng {
    return pointAt(this.coordinates, id);
  }
}

/** Five decimals are about a metre, and about all that a 32-bit longitude holds. */
export const rounded = ({ lat, lng }: LatLng): LatLng => ({
  lat: Math.round(lat * 1e5) / 1e5,
  lng: Math.round(lng * 1e5) / 1e5,
});

export const pointAt = (coordinates: Float32Array, id: number): LatLng =>
  rounded({ lng: coordinates[2 * id]!, lat: coordinates[2 * id + 1]! });
