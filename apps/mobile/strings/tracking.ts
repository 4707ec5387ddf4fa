import type { Order, OrderStatus, VehicleType } from '@frp/core';
import { VEHICLE_LABELS } from './orders';

const SENTENCES: Record<OrderStatus, string> = {
  searching: 'We are offering your booking to the nearest drivers.',
  driver_assigned: 'A driver has accepted your booking.',
  arriving: 'Your driver is heading to the pickup.',
  arrived: 'Your driver is waiting at the pickup.',
  in_progress: 'You are on the way to your drop-off.',
  completed: 'You have arrived. Thank you for riding.',
  placed: 'Waiting for the restaurant to accept your order.',
  accepted: 'The restaurant has accepted your order.',
  preparing: 'The kitchen is making your food.',
  ready: 'Your food is packed and waiting for the driver.',
  picked_up: 'Your food is on its way to you.',
  delivered: 'Your food has arrived. Enjoy your meal.',
  no_driver: 'No driver accepted in time. You have not been charged.',
  cancelled: 'This order was cancelled.',
};

const PARCEL_SENTENCES: Partial<Record<OrderStatus, string>> = {
  in_progress: 'Your parcel is on its way to the recipient.',
  completed: 'Your parcel has been delivered.',
};

export const statusSentence = ({ type, status, cancelReason }: Order): string =>
  (status === 'cancelled' && cancelReason) ||
  (type === 'parcel' && PARCEL_SENTENCES[status]) ||
  SENTENCES[status];

export const TRACKING_WORDS = {
  title: 'Tracking',
  map: 'Map of the trip',
  timeline: 'Progress',
  step: (label: string, time: string | undefined) => `${label}, ${time ?? 'not yet'}`,
  lastPosition: (time: string) => `Last known position at ${time}`,
  call: (name: string) => `Call ${name}`,
  cannotCall: (mobile: string) => `This device cannot place calls. The number is ${mobile}.`,
  chat: (name: string) => `Chat with ${name}`,
  vehicle: (type: VehicleType, plate: string) => `${VEHICLE_LABELS[type]} · ${plate}`,
  total: { cash: 'Total, in cash', online: 'Total, online' },
  receipt: 'View receipt',
  cancel: 'Cancel order',
  cancelTitle: 'Cancel this order?',
  cancelBody: 'Cancelling now is free.',
  cancelConfirm: 'Yes, cancel',
  cancelKeep: 'Keep order',
  cancelUnconfirmed:
    'We could not confirm the cancellation, so this order may still go ahead. Try again when you are connected.',
} as const;
