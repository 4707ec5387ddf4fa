import { formatMoney, LIMITS } from '@frp/core';
import type { DriverStep, EarnedJob, OrderType, ParcelSize } from '@frp/core';
import { formatDateTime, formatDistance } from './format';
import { ORDER_TYPE_LABELS, ORDER_WORDS } from './orders';
import { PAYMENT_LABELS, SIZE_LABELS } from './pricing';

const STEP_LABELS: Record<DriverStep, string> = {
  arrived: 'Arrived',
  picked_up: 'Picked up',
  completed: 'Completed',
  cash_collected: 'Cash collected',
  hand_back: 'Hand back',
  no_show: 'No-show',
};

export const stepLabel = (step: DriverStep, type?: OrderType): string =>
  step === 'completed' && type && type !== 'ride' ? 'Delivered' : STEP_LABELS[step];

export const LOCATION_PROBLEMS = {
  denied: 'Jobs need your location. Allow location for this app in your settings.',
  unavailable: 'Your phone cannot tell where it is. Turn on location.',
  timeout: 'Your phone has not found its position yet. Move into the open.',
} as const;

export const DRIVER_WORDS = {
  online: 'Online',
  onlineCaption: 'You are getting job offers.',
  offlineCaption: 'Switch on to get job offers.',
  switching: 'One moment…',
  waitingTitle: 'Waiting for a job',
  waitingBody: `Keep the app open to get offers within ${LIMITS.driverRangeM / 1000} km.`,
  restingTitle: 'You are off duty',
  restingBody: 'Go online when you are ready to drive.',
  notLiveTitle: 'Connecting',
  notLive: 'Offers cannot reach you until the connection is back.',
  notSharing: 'Your position is not being shared',
  openJob: 'Open job',

  offerTitle: (type: string) => `New job: ${type}`,
  offerDistance: (metres: number) => `Pickup ${formatDistance(metres)} away`,
  secondsLeft: (seconds: number) => `${seconds} s`,
  secondsLeftSpoken: (seconds: number) => `${seconds} seconds left to answer`,
  accept: 'Accept',
  decline: 'Decline',
  offerNotLive: 'Reconnecting. You can accept once the connection is back.',
  offerGone: 'That job is no longer available.',

  refused: (step: string) => `“${step}” was not accepted`,
  dismiss: 'Dismiss',
  queued: (steps: string[]) => `Saved on this phone, waiting to be sent: ${steps.join(', ')}.`,
} as const;

export const JOB_WORDS = {
  title: 'Job',
  nextStop: { pickup: 'Next stop: pickup', dropoff: 'Next stop: drop-off' },
  navigate: 'Navigate',
  cannotNavigate: 'No navigation app was found on this device.',
  collect: (centavos: number) => `Collect ${formatMoney(centavos)} cash`,
  collectFrom: {
    ride: 'From the passenger.',
    parcel: 'From the sender, at pickup.',
    food: 'From the customer, on delivery.',
  },
  collected: (centavos: number) => `${formatMoney(centavos)} cash collected`,
  paidOnline: 'Paid online. There is no cash to collect.',
  kitchen: 'The kitchen is still preparing this order.',
  customer: { ride: 'Passenger', parcel: 'Sender', food: 'Customer' },
  recipient: 'Recipient',
  restaurant: 'Restaurant',
  parcel: (size: ParcelSize) => `Parcel: ${SIZE_LABELS[size]}`,
  dishes: 'Order',
  dish: (qty: number, name: string) => `${qty} × ${name}`,
  note: 'Note from the customer',
  earns: 'You earn',
  keep: 'Keep the job',
  endings: {
    hand_back: {
      title: 'Hand this job back?',
      message: 'It goes to another driver, and you earn nothing for it. Return any cash you took.',
      confirmLabel: 'Yes, hand back',
    },
    no_show: {
      title: 'End this job as a no-show?',
      message: `You can once you have waited ${LIMITS.noShowWaitS / 60} minutes at the pickup. The order is then cancelled.`,
      confirmLabel: 'Yes, end the job',
    },
  },
  doneTitle: 'Job complete',
  earned: (centavos: number) => `You earned ${formatMoney(centavos)}.`,
  cancelledTitle: 'This job was cancelled',
  lostTitle: 'This job is no longer yours',
  backToJobs: 'Back to jobs',
} as const;

export const EARNINGS_WORDS = {
  title: 'Earnings',
  today: 'Today’s earnings',
  total: 'All time',
  jobs: (count: number) => (count === 1 ? '1 job' : `${count} jobs`),
  unknown: '—',
  jobTitle: ({ type, earnedCentavos }: EarnedJob) =>
    `${formatMoney(earnedCentavos)} · ${ORDER_TYPE_LABELS[type]}`,
  jobCaption: ({ dropoff, completedAt, paymentMethod }: EarnedJob) =>
    (dropoff.text && `${ORDER_WORDS.to(dropoff.text)}\n`) +
    `${formatDateTime(completedAt)} · ${PAYMENT_LABELS[paymentMethod]}`,
  emptyTitle: 'No completed jobs yet',
  emptyBody: 'Go online and finish a job to see it here.',
} as const;
