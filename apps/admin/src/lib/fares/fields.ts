import {
  formatAmount,
  formatMoney,
  LIMITS,
  typedAmount,
  typedSpeed,
  type Rates,
  type Speeds,
  type VehicleType,
} from '@frp/core';
import type { FieldRule, Rules } from '../editing/draft';
import { VEHICLES } from '../strings/common';
import { FARES } from '../strings/fares';

export type RateFields = Record<
  'base' | 'perKm' | 'perMin' | 'min' | 'document' | 'small' | 'foodBase',
  number
>;

const amount = (label: string): FieldRule<number> => ({
  label,
  read: typedAmount(0, LIMITS.rateMaxCentavos),
  typed: formatAmount,
  shown: formatMoney,
});

export const RATE_RULES: Rules<RateFields> = {
  base: amount(FARES.base),
  perKm: amount(FARES.perKm),
  perMin: amount(FARES.perMin),
  min: amount(FARES.min),
  document: amount(FARES.document),
  small: amount(FARES.small),
  foodBase: amount(FARES.foodBase),
};

/** Parcels and food go by motorbike, so a car's table holds their rates but never uses them. */
export const carriesGoods = (vehicleType: VehicleType): boolean => vehicleType === 'motorbike';

export const toRateFields = (rates: Rates): RateFields => ({
  base: rates.baseCentavos,
  perKm: rates.perKmCentavos,
  perMin: rates.perMinCentavos,
  min: rates.minCentavos,
  ...rates.parcelSurcharge,
  foodBase: rates.foodDeliveryBaseCentavos,
});

export const toRates = (fields: RateFields): Rates => ({
  baseCentavos: fields.base,
  perKmCentavos: fields.perKm,
  perMinCentavos: fields.perMin,
  minCentavos: fields.min,
  parcelSurcharge: { document: fields.document, small: fields.small },
  foodDeliveryBaseCentavos: fields.foodBase,
});

export type SpeedFields = Record<`${VehicleType}${'Usual' | 'Rush'}`, number>;

const speed = (vehicle: string, period: string): FieldRule<number> => ({
  label: FARES.speedOf(vehicle, period),
  read: typedSpeed,
  typed: String,
  shown: FARES.speed,
});

export const SPEED_RULES: Rules<SpeedFields> = {
  motorbikeUsual: speed(VEHICLES.motorbike, FARES.usual),
  motorbikeRush: speed(VEHICLES.motorbike, FARES.rush),
  carUsual: speed(VEHICLES.car, FARES.usual),
  carRush: speed(VEHICLES.car, FARES.rush),
};

export const toSpeedFields = ({ motorbike, car }: Speeds): SpeedFields => ({
  motorbikeUsual: motorbike.usualKmh,
  motorbikeRush: motorbike.rushKmh,
  carUsual: car.usualKmh,
  carRush: car.rushKmh,
});

export const toSpeeds = (fields: SpeedFields): Speeds => ({
  motorbike: { usualKmh: fields.motorbikeUsual, rushKmh: fields.motorbikeRush },
  car: { usualKmh: fields.carUsual, rushKmh: fields.carRush },
});
