export const VEHICLE_TYPES = ['motorbike', 'car'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const PARCEL_SIZES = ['document', 'small'] as const;
export type ParcelSize = (typeof PARCEL_SIZES)[number];

export interface Rates {
  baseCentavos: number;
  perKmCentavos: number;
  perMinCentavos: number;
  minCentavos: number;
  parcelSurcharge: Record<ParcelSize, number>;
  foodDeliveryBaseCentavos: number;
}

export interface FareTable extends Rates {
  city: string;
  vehicleType: VehicleType;
  version: number;
  updatedAt: string;
}

export type LineKind =
  'base' | 'distance' | 'time' | 'minimum' | 'rounding' | 'surcharge' | 'subtotal' | 'delivery';

export interface PriceLine {
  kind: LineKind;
  centavos: number;
}

/** The lines always add up to the total. */
export interface Price {
  totalCentavos: number;
  lines: PriceLine[];
}

export interface TripMeasure {
  distanceM: number;
  durationS: number;
}

/** GeoJSON, so longitude comes first. */
export type Outline =
  | { type: 'Polygon'; coordinates: number[][][] }
  | { type: 'MultiPolygon'; coordinates: number[][][][] };

export type Speeds = Record<VehicleType, { usualKmh: number; rushKmh: number }>;

export interface City {
  /** A slug such as `metro-manila`. */
  id: string;
  name: string;
  timeZone: string;
  outline: Outline;
  speeds: Speeds;
  version: number;
  updatedAt: string;
}

/** One saved version of a fare table or a city, beside the version that it replaced. */
export interface Change<T> {
  version: number;
  at: string;
  /** Null for what the server starts with. */
  by: { id: string; name: string; email: string } | null;
  before: T | null;
  after: T;
}

/** A city as its history shows it. Two outlines are the same when their digests are. */
export interface CitySummary extends Pick<City, 'name' | 'timeZone' | 'speeds'> {
  areaM2: number;
  outlineDigest: string;
}
