import { formatMoney, RUSH_HOURS, type ParcelSize, type Rates } from '@frp/core';
import { formatFigure } from '../format';

const km = (metres: number): string => `${formatFigure(metres / 1000, 1)} km`;

export const FARES = {
  km,
  minutes: (seconds: number) => `${Math.round(seconds / 60)} min`,
  kmh: 'km/h',
  speed: (kmh: number) => `${kmh} km/h`,
  formula: ({ baseCentavos, perKmCentavos, perMinCentavos }: Rates) =>
    `${formatMoney(baseCentavos)} + ${formatMoney(perKmCentavos)}/km + ${formatMoney(perMinCentavos)}/min`,
  minimum: ({ minCentavos }: Rates) => `Minimum ${formatMoney(minCentavos)}`,
  notOffered: 'Not offered',

  ratesTitle: (vehicle: string) => `${vehicle} rates`,
  ratesLead: 'Base plus distance plus time, never under the minimum, rounded up to the peso.',
  rides: 'Rides',
  parcels: 'Parcels, on top of the ride fare',
  food: 'Food, plus the rate per kilometre',
  base: 'Base fare',
  perKm: 'Per kilometre',
  perMin: 'Per minute',
  min: 'Minimum fare',
  document: 'Document surcharge',
  small: 'Small surcharge',
  foodBase: 'Delivery base',
  noTableTitle: (vehicle: string) => `${vehicle} is not offered here yet`,
  noTableLead: 'These are the starting rates. Check them, then save to offer this vehicle.',
  offer: 'Save and offer',

  speedsTitle: 'Typical speeds',
  speedsLead:
    'Trip time is distance over these speeds, so they move any fare with a rate per minute.',
  usual: 'Usual',
  rush: 'Weekday rush',
  rushHours: `The rush is ${RUSH_HOURS.map(({ from, to }) => `${from}:00–${to}:00`).join(' and ')} on weekdays, in the city's time.`,
  speedOf: (vehicle: string, period: string) => `${vehicle}, ${period.toLowerCase()}`,
  rushFaster: 'A rush speed is higher than the usual speed. Check that they are not swapped.',

  previewTitle: 'What customers would pay',
  previewLead: 'Saving changes new quotes only. Quotes already given and orders keep their price.',
  previewPaused: 'Fields that cannot be read yet count at their saved value.',
  noPreview: 'Add a fare table to see prices',
  noPreviewHint: 'Prices appear here once a vehicle is offered in this city.',
  samples: 'Prices of sample trips',
  trip: 'Sample trip',
  now: 'Now',
  next: 'New',
  difference: 'Change',
  none: '–',
  signed: (centavos: number) => `${centavos > 0 ? '+' : ''}${formatMoney(centavos)}`,
  percent: (percent: number) => `${percent > 0 ? '+' : '−'}${formatFigure(Math.abs(percent), 1)}%`,
  ride: (metres: number) => `Ride, ${km(metres)}`,
  vehicleRide: (vehicle: string, metres: number) => `${vehicle}, ${km(metres)}`,
  parcel: (size: ParcelSize, metres: number) =>
    `${size === 'small' ? 'Small parcel' : 'Document'}, ${km(metres)}`,
  delivery: (metres: number) => `Food delivery, ${km(metres)}`,
  inRush: (trip: string) => `${trip}, rush`,
  timeChange: (from: string, to: string) => (from === to ? to : `${from} → ${to}`),
  largeChange: 'Some prices would move by more than half. Check the figures before you save.',

  chartTitle: (vehicle: string) => `${vehicle} fare by distance, outside the rush`,
  chartLine: (name: string, first: number, last: number, metres: number) =>
    `${name}: from ${formatMoney(first)} up to ${formatMoney(last)} at ${km(metres)}.`,
} as const;
