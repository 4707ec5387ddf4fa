import type { Order, PaymentStatus } from '@frp/core';
import { isActive, isFulfilled } from '@frp/core';
import { PAYMENT_LABELS, PRICE_WORDS } from './pricing';

const PAYMENT_STATES: Record<PaymentStatus, string> = {
  pending: 'Held until completion',
  paid: 'Paid',
  failed: 'Not charged',
  refunded: 'Released, not charged',
  cash_due: 'Due to the driver',
  cash_collected: 'Paid to the driver',
};

export function paymentSentence({ paymentMethod, paymentStatus, status }: Order): string {
  const unused = !isActive(status) && !isFulfilled(status);
  const owedNothing = unused && (paymentStatus === 'cash_due' || paymentStatus === 'pending');
  const test = paymentMethod === 'online' ? ` (${PRICE_WORDS.testPayment.toLowerCase()})` : '';
  const state = PAYMENT_STATES[owedNothing ? 'failed' : paymentStatus];
  return `${PAYMENT_LABELS[paymentMethod]}${test} · ${state}`;
}

export const HISTORY_WORDS = {
  emptyTitle: 'No past orders yet',
  emptyMessage: 'Rides, parcels and food orders appear here once they end, each with its receipt.',
  emptyAction: 'Book a ride',
  bookAgain: 'Book again',
  track: 'Track this order',
  receipt: 'Receipt',
  dish: (qty: number, name: string) => `${qty} × ${name}`,
  dishes: 'Your order',
  details: 'Details',
  trip: 'Trip',
  driver: 'Driver',
  recipient: 'Recipient',
  contents: 'Contents',
  note: 'Note',
  reason: 'Why it was cancelled',
  reference: 'Order number',
} as const;
