import type { PlaceKind } from '@frp/core';
import { FAME, type Entry } from './entry';
import { PointIndex, type Box } from './point-index';

/** By fame: the zoom at which the map first names a place. */
const FIRST_ZOOM: Partial<Record<PlaceKind, readonly number[]>> = {
  town: [11, 10, 8, 5],
  district: [14, 14, 13, 12],
};
const SPOT_FIRST_ZOOM = [17, 16, 14, 13];
const MAX_LABELS = 200;

const firstZoom = ({ kind, fame }: Entry): number =>
  (FIRST_ZOOM[kind] ?? SPOT_FIRST_ZOOM)[Math.min(fame, FAME.national)]!;

/** The names worth drawing on a map. Streets carry their own, along their lines. */
export class Labels {
  /** One index for each first zoom, so that a view of the country never visits a corner shop. */
  private readonly layers: { zoom: number; index: PointIndex<Entry> }[];

  constructor(all: readonly Entry[]) {
    const entries = all.filter(({ kind, region }) => kind !== 'street' && !region);
    this.layers = [...new Set(entries.map(firstZoom))]
      .sort((a, b) => a - b)
      .map((zoom) => ({
        zoom,
        index: new PointIndex(entries.filter((entry) => firstZoom(entry) === zoom)),
      }));
  }

  within(box: Box, zoom: number): Entry[] {
    const labels: Entry[] = [];
    for (const layer of this.layers) {
      if (layer.zoom > zoom || labels.length === MAX_LABELS) break;
      const found = layer.index.within(box).sort((a, b) => b.fame - a.fame);
      labels.push(...found.slice(0, MAX_LABELS - labels.length));
    }
    return labels;
  }
}
