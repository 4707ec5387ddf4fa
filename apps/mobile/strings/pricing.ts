import { COUNTRY, formatMoney, type LineKind, type ParcelSize } from '@frp/core';
import type { PaymentMethod, Rates, TripMeasure } from '@frp/core';

export function formatDuration(seconds: number): string {
  const minutes = Math.max(1, Math.round(seconds / 60));
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

export const PAYMENT_LABELS: Record<PaymentMethod, string> = { cash: 'Cash', online: 'Online' };
export const SIZE_LABELS: Record<ParcelSize, string> = { document: 'Document', small: 'Small' };

export const LINE_LABELS: Record<LineKind, string> = {
  base: 'Base fare',
  distance: 'Distance',
  time: 'Time',
  minimum: 'Top-up to the minimum',
  rounding: 'Rounding',
  surcharge: 'Parcel size',
  subtotal: 'Subtotal',
  delivery: 'Delivery fee',
};

export interface RatedTrip extends TripMeasure {
  rates: Rates;
  parcelSize?: ParcelSize | null;
}

/** How a line was worked out, to the metre and second so that anyone can check the sum. */
export function lineWorking(kind: LineKind, trip: RatedTrip): string | undefined {
  const { rates, distanceM, durationS, parcelSize } = trip;
  const distance = `${distanceM / 1000} km × ${formatMoney(rates.perKmCentavos)} per km`;
  const seconds = durationS % 60 === 0 ? '' : ` ${durationS % 60} s`;
  const workings: Partial<Record<LineKind, string>> = {
    distance,
    time: `${Math.floor(durationS / 60)} min${seconds} × ${formatMoney(rates.perMinCentavos)} per min`,
    minimum: `The minimum fare is ${formatMoney(rates.minCentavos)}`,
    rounding: `Up to the next ${formatMoney(COUNTRY.fareStepCentavos)}`,
    surcharge: parcelSize ? SIZE_LABELS[parcelSize] : undefined,
    delivery: `${formatMoney(rates.foodDeliveryBaseCentavos)} + ${distance}`,
  };
  return workings[kind];
}

export const PRICE_WORDS = {
  total: 'Total',
  payment: 'Payment',
  testPayment: 'Test payment',
  held: (seconds: number) =>
    `Price held for ${seconds < 60 ? `${seconds} s` : `${Math.round(seconds / 60)} min`}`,
  pricing: 'Getting your price…',
  details: 'Price details',
  fixed: 'This is the whole price. It stays the same in traffic or on a detour.',
  estimated:
    'The distance is an estimate from the straight line between the two places. The price is still fixed.',
} as const;
