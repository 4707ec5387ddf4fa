import {
  LIMITS,
  PARCEL_SIZES,
  priceOf,
  secondsAtSpeed,
  type ParcelSize,
  type Rates,
  type Speeds,
  type VehicleType,
} from '@frp/core';
import { VEHICLES } from '../strings/common';
import { FARES } from '../strings/fares';
import { carriesGoods } from './fields';

/** All that a vehicle's prices depend on in one city. */
export interface Tariff {
  rates: Rates;
  speeds: Speeds[VehicleType];
}

type Service =
  | { type: 'ride' }
  | { type: 'parcel'; parcelSize: ParcelSize }
  | { type: 'food'; subtotalCentavos: 0 };

export interface Sample {
  name: string;
  service: Service;
  distanceM: number;
  rush?: boolean;
}

export interface Comparison {
  vehicleType: VehicleType;
  /** Absent while the vehicle is not offered. */
  now?: Tariff;
  next: Tariff;
  samples: Sample[];
}

export interface Priced {
  centavos: number;
  durationS: number;
}

export function priced(
  { rates, speeds }: Tariff,
  { service, distanceM, rush }: Omit<Sample, 'name'>,
): Priced {
  const durationS = secondsAtSpeed(distanceM, rush ? speeds.rushKmh : speeds.usualKmh);
  return {
    centavos: priceOf(rates, { ...service, distanceM, durationS }).totalCentavos,
    durationS,
  };
}

const RIDE = { type: 'ride' } as const;

const ride = (name: string, distanceM: number, rush = false): Sample => ({
  name: rush ? FARES.inRush(name) : name,
  service: RIDE,
  distanceM,
  rush,
});

const RIDES = [
  ...[1_000, 5_000, 15_000].map((metres) => ride(FARES.ride(metres), metres)),
  ride(FARES.ride(15_000), 15_000, true),
];

const GOODS: Sample[] = [
  ...PARCEL_SIZES.map((parcelSize) => ({
    name: FARES.parcel(parcelSize, 5_000),
    service: { type: 'parcel' as const, parcelSize },
    distanceM: 5_000,
  })),
  { name: FARES.delivery(3_000), service: { type: 'food', subtotalCentavos: 0 }, distanceM: 3_000 },
];

/** Between them these trips feel every rate that the vehicle uses. */
export const samplesForRates = (vehicleType: VehicleType): Sample[] =>
  carriesGoods(vehicleType) ? [...RIDES, ...GOODS] : RIDES;

export const samplesForSpeeds = (vehicleType: VehicleType): Sample[] =>
  [false, true].map((rush) => ride(FARES.vehicleRide(VEHICLES[vehicleType], 10_000), 10_000, rush));

const CURVE_STEPS = 120;

/** The ride fare at even steps from nothing to the longest trip. */
export const fareCurve = (tariff: Tariff): number[] =>
  Array.from({ length: CURVE_STEPS + 1 }, (_, step) => {
    const distanceM = (LIMITS.tripMaxM * step) / CURVE_STEPS;
    return priced(tariff, { service: RIDE, distanceM }).centavos;
  });

/** More than half, up or down, is more often a slipped digit than a decision. */
export const movesGreatly = ({ now, next, samples }: Comparison): boolean =>
  now !== undefined &&
  samples.some((sample) => {
    const before = priced(now, sample).centavos;
    return Math.abs(priced(next, sample).centavos - before) > before / 2;
  });
