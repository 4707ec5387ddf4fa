import {
  INPUT_WORDS,
  ORDER_WORDS,
  type Contact,
  type OrderPayload,
  type QuoteOption,
} from '@frp/core';
import { Failure } from '../common/failure';
import { sortKey } from '../common/sort-key';
import type { StoredQuote } from '../quotes/quotes.service';
import { deadlineOf } from './order-changes';
import type { OrderRecord } from './schemas/order.schema';

const REQUIRED = {
  ride: ['vehicleType'],
  parcel: ['parcelSize', 'recipient', 'description'],
  food: [],
} as const;

function chosenOption({ type, options }: StoredQuote, payload: OrderPayload): QuoteOption {
  const missing = REQUIRED[type].filter((field) => payload[field] === undefined);
  if (missing.length > 0) {
    const fields = Object.fromEntries(missing.map((field) => [field, INPUT_WORDS.required]));
    throw new Failure('invalid', { fields });
  }
  const choice = type === 'parcel' ? 'parcelSize' : 'vehicleType';
  const option = options.find((each) => type === 'food' || each[choice] === payload[choice]);
  if (!option) throw Failure.onField('invalid', choice, ORDER_WORDS.notQuoted);
  return option;
}

/** The order that booking `quote` makes. Every amount comes from the quote. */
export function draftOrder(
  quote: StoredQuote,
  payload: OrderPayload,
  contacts: { customer: Contact; restaurant: Contact | null },
  now: Date,
): OrderRecord {
  const { pickupEtaS, parcelSize = null, ...option } = chosenOption(quote, payload);
  const { type, restaurant } = quote;
  const status = type === 'food' ? 'placed' : 'searching';
  const at = now.toISOString();
  const subtotalCentavos = option.lines.find(({ kind }) => kind === 'subtotal')?.centavos ?? 0;
  const parcel = type === 'parcel' ? payload : undefined;
  const order: OrderRecord = {
    _id: quote._id,
    bookedKey: sortKey(now),
    version: 1,
    type,
    status,
    active: true,
    timeline: [{ status, at }],
    city: quote.city,
    customerId: quote.customerId,
    driverId: null,
    restaurantId: restaurant?.id ?? null,
    ...(restaurant && { restaurantOwnerId: restaurant.ownerId }),
    ...contacts,
    driver: null,
    pickup: quote.pickup,
    dropoff: quote.dropoff,
    items: quote.items ?? [],
    ...option,
    subtotalCentavos,
    feeCentavos: option.totalCentavos - subtotalCentavos,
    paymentMethod: payload.paymentMethod,
    paymentStatus: payload.paymentMethod === 'cash' ? 'cash_due' : 'pending',
    note: payload.note ?? '',
    parcelSize,
    recipient: parcel?.recipient ?? null,
    description: parcel?.description ?? null,
    cancelReason: null,
    retryOf: payload.retryOf ?? null,
    driverArrivedAt: null,
    createdAt: at,
    updatedAt: at,
  };
  order.dueAt = deadlineOf(order, now);
  return order;
}
