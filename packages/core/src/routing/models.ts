import type { TripMeasure } from '../fares/models';

export type RouteSource = 'roads' | 'estimate';

export interface Route extends TripMeasure {
  source: RouteSource;
  /** Encoded, precision 5. */
  polyline: string;
}
