import {
  formatMoney,
  type ParcelSize,
  type PaymentMethod,
  type Route,
  type VehicleType,
} from '@frp/core';
import { formatDistance } from './format';
import { VEHICLE_LABELS } from './orders';
import { formatDuration, PAYMENT_LABELS } from './pricing';

export const BOOKING_WORDS = {
  priceChanged: (from: number, to: number) =>
    `The price has changed from ${formatMoney(from)} to ${formatMoney(to)}.`,
  priceRenewed: 'That price had run out, so we got a new one. It has not changed.',
  offline: 'You can book once you are back online.',
  declined: 'The online payment was declined, so nothing was booked.',
  payCash: 'Pay cash instead',
  onlineAgain: 'Try online again',
  viewRide: 'View that ride',

  unanswered: 'We have not heard back, so this may be booked. Trying again never books twice.',
  neverArrived: 'Your booking did not reach us. Trying again never books twice.',
  unansweredTitle: 'Not confirmed yet',
  tryAgain: 'Try again',
  edit: 'Change the booking',

  searchAgain: 'Search again',
  notOffered: 'That choice is no longer offered here. Book again from Home.',
} as const;

export const TRIP_WORDS = {
  ask: { pickup: 'Where from?', dropoff: 'Where to?' },
  end: (end: string, place: string) => `${end}: ${place}`,
  choose: { pickup: 'Choose a pickup', dropoff: 'Choose a drop-off' },
  /** On a small phone the payment tiles may be out of sight when the button is tapped. */
  paying: (action: string, method: PaymentMethod) => `${action} · ${PAYMENT_LABELS[method]}`,
  change: { pickup: 'Change pickup', dropoff: 'Change drop-off' },
  movePin: 'Move the pin',
  swap: 'Swap pickup and drop-off',
  map: 'Map of the trip',
  route: ({ source, distanceM, durationS }: Route) =>
    `${source === 'estimate' ? 'Estimate · ' : ''}${formatDistance(distanceM)} · ${formatDuration(durationS)}`,
  pickupIn: (seconds: number | null) =>
    seconds === null ? 'No drivers nearby' : `Pickup in ${formatDuration(seconds)}`,
  notOffered: 'Not offered here',
  note: 'Note for the driver',
  addNote: 'Add a note for the driver',
  noteDone: 'Done',
  noteHint: 'Gate, landmark, what to look for',
  problem(code: string, end: 'pickup' | 'dropoff'): string {
    const place = end === 'pickup' ? 'pickup' : 'drop-off';
    const titles: Record<string, string> = {
      too_close: 'Too close to book',
      too_far: 'Too far to book',
      not_served: `This ${place} is not served`,
      off_road: `No road at the ${place}`,
      no_route: 'No route',
    };
    return titles[code] ?? 'This trip cannot be priced';
  },
  noPrice: 'No price yet',
  offlineHelp: 'Your price will appear as soon as you are back online.',
} as const;

const SEATS: Record<VehicleType, string> = { motorbike: '1 seat', car: '4 seats' };

export const RIDE_WORDS = {
  title: 'Book a ride',
  choice: 'Vehicle',
  facts: (vehicle: VehicleType, durationS: number | undefined) =>
    durationS === undefined ? SEATS[vehicle] : `${SEATS[vehicle]} · ${formatDuration(durationS)}`,
  book: (vehicle: VehicleType) => `Book ${VEHICLE_LABELS[vehicle]}`,
} as const;

const FITS: Record<ParcelSize, string> = { document: 'An envelope', small: 'Shoebox, up to 5 kg' };

export const PARCEL_WORDS = {
  title: 'Send a parcel',
  choice: 'Parcel size',
  fits: FITS,
  recentRecipients: 'Recent recipients',
  name: 'Recipient’s name',
  mobile: 'Recipient’s mobile',
  description: 'What are you sending?',
  descriptionHint: 'Contract, birthday gift, keys…',
  barredTitle: 'What may not be sent',
  barred:
    'Cash, jewellery, weapons, illegal drugs, live animals, and anything flammable or leaking.',
  senderPays: 'You pay at pickup. The recipient pays nothing.',
  book: 'Confirm parcel',
} as const;
