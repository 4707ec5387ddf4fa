import type { LatLng } from '@frp/core';
import { isSpot } from '../entry';
import { PointIndex } from '../point-index';
import { rounded } from '../street-map';
import { nameKey } from '../text/fold';
import { extentOf, groupBy } from './groups';
import { mergeNamed, namesIn, type Named, type Tags } from './tags';

/** Anything named that is not a street. */
export interface Feature extends Named, LatLng {
  spanM: number;
  /** From its address, where the map has one. */
  street?: string;
  city?: string;
}

/** Chains have branches a block apart, so only closer namesakes are one place. */
const SAME_SPOT_M = 80;
const SAME_GROUNDS_M = 300;
const SAME_DISTRICT_M = 1_500;

export function feature(named: Named, line: readonly LatLng[], tags: Tags): Feature {
  const { centre, spanM } = extentOf(line);
  const [street] = namesIn(tags['addr:street']);
  return { ...named, ...rounded(centre), spanM, street, city: tags['addr:city'] };
}

function samePlaceM(place: Feature): number {
  if (!isSpot(place)) return SAME_DISTRICT_M;
  const branched = place.kind === 'food' || place.kind === 'shop';
  return Math.max(place.spanM / 2, branched ? SAME_SPOT_M : SAME_GROUNDS_M);
}

/** Maps often have a place both as a point and as its building. */
export function withoutDuplicates(features: readonly Feature[]): Feature[] {
  return groupBy(features, (place) => `${isSpot(place)} ${nameKey(place.name)}`).flatMap(
    (namesakes) => {
      if (namesakes.length === 1) return namesakes;
      const index = new PointIndex(namesakes);
      const unclaimed = new Set(namesakes.toSorted((a, b) => b.fame - a.fame || b.spanM - a.spanM));
      const kept: Feature[] = [];
      for (const place of unclaimed) {
        const twins = index
          .around(place, samePlaceM(place), Infinity)
          .filter((twin) => twin !== place && unclaimed.delete(twin));
        unclaimed.delete(place);
        const all = [place, ...twins];
        const kind = all.find((twin) => twin.kind !== 'landmark')?.kind ?? place.kind;
        kept.push({ ...place, ...mergeNamed(all), kind });
      }
      return kept;
    },
  );
}
