import type { LatLng, Point } from '../basics/geo';

export const PLACE_KINDS = [
  'town',
  'district',
  'street',
  'mall',
  'station',
  'airport',
  'hospital',
  'school',
  'church',
  'market',
  'food',
  'hotel',
  'shop',
  'landmark',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface Place extends LatLng {
  name: string;
  area: string;
  kind: PlaceKind;
  /** Too vague or too uncertain to price: the customer confirms a pin there first. */
  needsPin: boolean;
}

export interface PlaceResults {
  items: Place[];
  /** The part of the query that is for the driver, such as "Blk 5 Lot 12" or "tapat ng". */
  note?: string;
}

/** A position, unmoved, with words for it. */
export interface LabelledPoint extends Point {
  /** Whether it is inside a city that the service covers. */
  served: boolean;
}
