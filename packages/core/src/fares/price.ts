import { COUNTRY } from '../basics/country';
import type { ParcelSize, Price, PriceLine, Rates, TripMeasure } from './models';

export type Job = TripMeasure &
  (
    | { type: 'ride' }
    | { type: 'parcel'; parcelSize: ParcelSize }
    | { type: 'food'; subtotalCentavos: number }
  );

/** Metres per kilometre and seconds per minute both divide this, so no part of a fare is a fraction. */
const PARTS_PER_CENTAVO = 3000;

const divideDown = (n: number, by: number): number => (n - (n % by)) / by;
const divideUp = (n: number, by: number): number => divideDown(n + by - 1, by);
const sum = (lines: PriceLine[]): number => lines.reduce((total, line) => total + line.centavos, 0);

function fareLines(rates: Rates, { distanceM, durationS }: TripMeasure): PriceLine[] {
  const distanceParts = rates.perKmCentavos * distanceM * (PARTS_PER_CENTAVO / 1000);
  const timeParts = rates.perMinCentavos * durationS * (PARTS_PER_CENTAVO / 60);
  const meteredParts = rates.baseCentavos * PARTS_PER_CENTAVO + distanceParts + timeParts;
  const minimumParts = rates.minCentavos * PARTS_PER_CENTAVO;
  const step = COUNTRY.fareStepCentavos;
  const fare = divideUp(Math.max(minimumParts, meteredParts), step * PARTS_PER_CENTAVO) * step;

  // The fare is settled above. Lines drop their fractions of a centavo into the last one.
  const lines: PriceLine[] = [
    { kind: 'base', centavos: rates.baseCentavos },
    { kind: 'distance', centavos: divideDown(distanceParts, PARTS_PER_CENTAVO) },
    { kind: 'time', centavos: divideDown(timeParts, PARTS_PER_CENTAVO) },
  ];
  if (minimumParts > meteredParts) {
    lines.push({ kind: 'minimum', centavos: rates.minCentavos - sum(lines) });
  }
  if (fare > sum(lines)) lines.push({ kind: 'rounding', centavos: fare - sum(lines) });
  return lines;
}

function linesOf(rates: Rates, job: Job): PriceLine[] {
  switch (job.type) {
    case 'ride':
      return fareLines(rates, job);
    case 'parcel':
      return [
        ...fareLines(rates, job),
        { kind: 'surcharge', centavos: rates.parcelSurcharge[job.parcelSize] },
      ];
    case 'food': {
      const distance = divideUp(rates.perKmCentavos * job.distanceM, 1000);
      return [
        { kind: 'subtotal', centavos: job.subtotalCentavos },
        { kind: 'delivery', centavos: rates.foodDeliveryBaseCentavos + distance },
      ];
    }
  }
}

/** Prices any job, in integers throughout. Parcels and food take the motorbike's rates. */
export function priceOf(rates: Rates, job: Job): Price {
  const lines = linesOf(rates, job);
  return { totalCentavos: sum(lines), lines };
}
