import { polygonsOf, type City, type LatLng } from '@frp/core';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';

/** A city made ready for point tests. */
export class Territory {
  private readonly parts: Polygon[];

  constructor(
    readonly city: City,
    private readonly areaM2: number,
  ) {
    // Turf skips a polygon whose `bbox` misses the point.
    this.parts = polygonsOf(city.outline).map((coordinates) => {
      const part: Polygon = { type: 'Polygon', coordinates };
      return { ...part, bbox: bbox(part) };
    });
  }

  /** The boundary counts as inside. */
  contains({ lat, lng }: LatLng): boolean {
    return this.parts.some((part) => booleanPointInPolygon([lng, lat], part));
  }

  /** The smaller wins. Ids settle a tie, so that every server settles it alike. */
  outranks(other: Territory): boolean {
    return this.areaM2 === other.areaM2 ? this.city.id < other.city.id : this.areaM2 < other.areaM2;
  }
}
