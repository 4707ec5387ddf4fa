import { formatMoney, type JobOffer } from '@frp/core';
import { ORDER_TYPE_LABELS } from './orders';

export const PUSH_WORDS = {
  channel: 'Orders, jobs and messages',
  message: 'New message',
  offer: ({ type, fareCentavos }: JobOffer) =>
    `New job: ${ORDER_TYPE_LABELS[type]}, ${formatMoney(fareCentavos)}`,
  newOrder: 'New order',
  newOrderBody: 'Accept or reject it on your orders board.',
  foodReady: 'The food is ready',
  jobCancelled: 'Your job was cancelled',
} as const;
