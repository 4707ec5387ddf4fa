import {
  customerMayCancel,
  isActive,
  isFulfilled,
  MessagePayload,
  statusesAfter,
  StepPayload,
  type JobOffer,
  type Message,
  type Order,
  type OrderStatus,
} from '@frp/core';
import { readBody, Refusal, server } from './server';

const NOON = '2027-01-08T04:00:00.000Z';

export const DRIVER = {
  name: 'Test Driver',
  mobile: '+639170000099',
  vehicleType: 'motorbike',
  plate: 'ABC1234',
} as const;

/** A cash motorbike ride for ₱111 that is still searching, unless told otherwise. */
export function anOrder(details: Partial<Order> = {}): Order {
  return {
    id: server.newId(),
    version: 1,
    type: 'ride',
    status: 'searching',
    timeline: [{ status: details.status ?? 'searching', at: NOON }],
    city: 'metro-manila',
    customerId: server.newId(),
    driverId: null,
    restaurantId: null,
    customer: { name: 'Test Customer', mobile: '+639170000098' },
    driver: details.driverId ? DRIVER : null,
    restaurant: null,
    pickup: { text: 'Cubao', lat: 14.6195, lng: 121.0511 },
    dropoff: { text: 'Ortigas Center', lat: 14.5869, lng: 121.0614 },
    items: [],
    vehicleType: 'motorbike',
    rates: {
      baseCentavos: 4000,
      perKmCentavos: 1000,
      perMinCentavos: 200,
      minCentavos: 5000,
      parcelSurcharge: { document: 0, small: 2000 },
      foodDeliveryBaseCentavos: 3000,
    },
    distanceM: 5001,
    durationS: 600,
    source: 'estimate',
    polyline: '{jfxAkwiaVfjEk_A',
    lines: [
      { kind: 'base', centavos: 4000 },
      { kind: 'distance', centavos: 5001 },
      { kind: 'time', centavos: 2000 },
      { kind: 'rounding', centavos: 99 },
    ],
    totalCentavos: 11100,
    subtotalCentavos: 0,
    feeCentavos: 11100,
    paymentMethod: 'cash',
    paymentStatus: 'cash_due',
    note: '',
    recipient: null,
    parcelSize: null,
    description: null,
    cancelReason: null,
    retryOf: null,
    driverArrivedAt: null,
    createdAt: NOON,
    updatedAt: NOON,
    ...details,
  };
}

/** The order's next version, having passed through `statuses`. */
export const advanced = (
  order: Order,
  statuses: readonly OrderStatus[],
  details: Partial<Order> = {},
): Order => ({
  ...order,
  version: order.version + 1,
  status: statuses.at(-1) ?? order.status,
  timeline: [...order.timeline, ...statuses.map((status) => ({ status, at: NOON }))],
  ...details,
});

export const anOffer = (order: Order, details: Partial<JobOffer> = {}): JobOffer => ({
  offerId: server.newId(),
  orderId: order.id,
  type: order.type,
  pickup: order.pickup,
  dropoff: order.dropoff,
  pickupDistanceM: 1240,
  fareCentavos: order.feeCentavos,
  expiresAt: NOON,
  validForS: 20,
  ...details,
});

/** Adds the order, chat and driver routes. What it gives back is the server's data, to read or change. */
export function serveOrders(...initial: Order[]) {
  const held = {
    orders: new Map(initial.map((order) => [order.id, order])),
    steps: new Map<string, string>(),
    messages: [] as Message[],
    online: false,
    keep(order: Order) {
      held.orders.set(order.id, order);
      return order;
    },
  };
  const seenBy = ({ id }) =>
    [...held.orders.values()].filter((order) => [order.customerId, order.driverId].includes(id));
  const orderOf = ({ params, user }) => {
    const order = seenBy(user).find(({ id }) => id === params.id);
    if (!order) throw new Refusal('not_found');
    return order;
  };

  server.on('GET /orders', ({ user, query }) => ({
    items: seenBy(user).filter(({ status }) => isActive(status) === query.active),
  }));
  server.on('GET /orders/:id', orderOf);
  server.on('POST /orders/:id/cancel', (request) => {
    const order = orderOf(request);
    if (!customerMayCancel(order.status)) throw new Refusal('cannot_cancel');
    return held.keep(advanced(order, ['cancelled']));
  });
  server.on('POST /orders/:id/steps', (request) => {
    const order = orderOf(request);
    const { stepId, step } = readBody(StepPayload, request.body);
    if (held.steps.has(stepId)) return order;
    const statuses = statusesAfter(order, step);
    if (!statuses) throw new Refusal('wrong_state');
    held.steps.set(stepId, step);
    const effects = {
      arrived: { driverArrivedAt: NOON },
      cash_collected: { paymentStatus: 'cash_collected' },
      hand_back: { driverId: null, driver: null, driverArrivedAt: null },
    };
    return held.keep(advanced(order, statuses, effects[step]));
  });

  server.on('GET /orders/:id/messages', () => ({ items: held.messages }));
  server.on('POST /orders/:id/messages', ({ params, user, body }) => {
    const payload = readBody(MessagePayload, body);
    const repeat = held.messages.find(({ messageId }) => messageId === payload.messageId);
    if (repeat) return repeat;
    const stamp = { id: server.newId(), orderId: params.id, senderId: user.id, sentAt: NOON };
    held.messages.push({ ...payload, ...stamp });
    return held.messages.at(-1);
  });

  server.on('GET /drivers/me', () => ({ online: held.online }));
  server.on('PUT /drivers/me/online', ({ body }) => ({ online: (held.online = body.online) }));
  server.on('POST /drivers/me/locations', () => ({}));
  server.on('GET /earnings', ({ user }) => {
    const done = seenBy(user).filter(({ status }) => isFulfilled(status));
    const centavos = done.reduce((sum, order) => sum + order.feeCentavos, 0);
    const items = done.map((order) => ({
      ...order,
      orderId: order.id,
      earnedCentavos: order.feeCentavos,
      completedAt: order.updatedAt,
    }));
    const sum = { centavos, jobs: done.length };
    return { items, today: sum, total: sum };
  });
  return held;
}
