import type { Rates, Speeds, VehicleType } from './models';

/** Where every city begins. The operator checks these against current regulation. */
export const STARTING_RATES: Record<VehicleType, Rates> = {
  motorbike: {
    baseCentavos: 3000,
    perKmCentavos: 1000,
    perMinCentavos: 0,
    minCentavos: 5000,
    parcelSurcharge: { document: 0, small: 2000 },
    foodDeliveryBaseCentavos: 3000,
  },
  car: {
    baseCentavos: 4500,
    perKmCentavos: 1500,
    perMinCentavos: 200,
    minCentavos: 4500,
    parcelSurcharge: { document: 0, small: 2000 },
    foodDeliveryBaseCentavos: 3000,
  },
};

/** The car's follow published Metro Manila averages. The motorbike's are an estimate. */
export const STARTING_SPEEDS: Speeds = {
  motorbike: { usualKmh: 26, rushKmh: 22 },
  car: { usualKmh: 21, rushKmh: 16 },
};
