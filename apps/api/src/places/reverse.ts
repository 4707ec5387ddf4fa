import { PLACE_WORDS, straightLineM, type LatLng } from '@frp/core';
import { Areas } from './areas';
import { addressOf, isSpot, type Entry } from './entry';
import { PointIndex } from './point-index';
import type { StreetMap } from './street-map';

const ON_STREET_M = 80;
/** By fame: how close a pin must be to count as at a place, and as near it. */
const AT_M = [15, 30, 50, 80];
const NEAR_M = [120, 250, 500, 800];
const SPOTS_TRIED = 100;

/** Words for a position, as one would give them to a driver. */
export class Describer {
  private readonly areas: Areas;
  private readonly spots: PointIndex<Entry>;

  constructor(
    entries: readonly Entry[],
    private readonly streets: StreetMap,
  ) {
    this.areas = new Areas(entries);
    this.spots = new PointIndex(entries.filter(isSpot));
  }

  areaAt(at: LatLng): string {
    return this.areas.areaAt(at);
  }

  describe(at: LatLng): string {
    const street = this.streets.nearest(at, ON_STREET_M)?.name;
    const area = this.areas.areaAt(at);
    const spots = this.spots.around(at, Math.max(...NEAR_M), SPOTS_TRIED);
    const here = closest(at, spots, AT_M);
    if (here && !here.provisional) return addressOf(here.name, here.area);
    const near = closest(at, spots, NEAR_M);
    if (near) return addressOf(PLACE_WORDS.near(near.name, street), area);
    if (street) return addressOf(street, area);
    return PLACE_WORDS.pinAt(at, area);
  }
}

/** The spot that is nearest for its fame: a mall says more at 200 m than a stall does at 100. */
function closest(at: LatLng, spots: Entry[], reachM: number[]): Entry | undefined {
  return spots
    .map((spot) => ({ spot, share: straightLineM(at, spot) / (reachM[spot.fame] ?? 0) }))
    .filter(({ share }) => share <= 1)
    .sort((a, b) => a.share - b.share)[0]?.spot;
}
