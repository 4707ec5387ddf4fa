import type { LatLng, Outline } from '@frp/core';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { bbox } from '@turf/bbox';
import { readJson, TOWN_OUTLINES_FILE } from './data-files';
import { addressOf, type Entry } from './entry';
import { PointIndex } from './point-index';

const DISTRICT_REACH_M = 1_500;
const TOWN_REACH_M = 25_000;
/** Enough to get past the districts of a neighbouring town. */
const DISTRICTS_TRIED = 4;

/** Says which district and town a position is in. */
export class Areas {
  // In a dense city the nearest centre is often the next town's, so those towns have outlines.
  // With its box set, turf dismisses a far outline without walking it.
  private readonly outlines = readJson<{ town: string; outline: Outline }[]>(
    TOWN_OUTLINES_FILE,
  ).map(({ town, outline }) => ({ town, outline: { ...outline, bbox: bbox(outline) } }));
  private readonly districts: PointIndex<Entry>;
  private readonly anchors: PointIndex<Entry>;

  constructor(entries: readonly Entry[]) {
    const anchors = entries.filter(({ town }) => town !== undefined);
    this.districts = new PointIndex(entries.filter(({ kind }) => kind === 'district'));
    this.anchors = new PointIndex(anchors);
  }

  outlinedTownAt({ lat, lng }: LatLng): string | undefined {
    return this.outlines.find(({ outline }) => booleanPointInPolygon([lng, lat], outline))?.town;
  }

  townAt(at: LatLng): string | undefined {
    return this.outlinedTownAt(at) ?? this.anchors.nearest(at, TOWN_REACH_M)?.town;
  }

  /** Such as "Malate, Manila". Empty far from every town. */
  areaAt(at: LatLng, town: string | undefined = this.townAt(at)): string {
    const district = this.districts
      .around(at, DISTRICT_REACH_M, DISTRICTS_TRIED)
      .find((candidate) => (candidate.town ?? town) === town);
    return addressOf(district?.name, town);
  }
}
