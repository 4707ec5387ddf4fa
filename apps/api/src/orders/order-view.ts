import type { Contact, Order, Role } from '@frp/core';
import type { Principal } from '../common/access';
import type { OrderRecord } from './schemas/order.schema';

export type Viewer = Pick<Principal, 'id' | 'role'>;

/** The field that names each role's place in an order. Administrators have no orders of their own. */
export const PARTY_FIELD = {
  customer: 'customerId',
  driver: 'driverId',
  restaurant: 'restaurantOwnerId',
  admin: 'customerId',
} as const satisfies Record<Role, keyof OrderRecord>;

export const isParty = (order: OrderRecord, { id, role }: Viewer): boolean =>
  order[PARTY_FIELD[role]] === id;

export const maySee = (order: OrderRecord, viewer: Viewer): boolean =>
  viewer.role === 'admin' || isParty(order, viewer);

const withoutNumber = <T extends Contact>(contact: T): T => ({ ...contact, mobile: null });

/**
 * The order as `viewer` may see it. A driver who has handed it back is shown it once more, without
 * numbers and without the next driver.
 */
export function toOrder(order: OrderRecord, viewer: Viewer): Order {
  const entitled = maySee(order, viewer);
  const sharing = entitled && order.active;
  const { customer, restaurant, recipient } = order;
  const driver = entitled ? order.driver : null;
  // The sender typed the recipient's number, and needs it to retry or book again.
  const showRecipient = sharing || viewer.id === order.customerId;
  return {
    id: order._id,
    version: order.version,
    type: order.type,
    status: order.status,
    timeline: order.timeline,
    city: order.city,
    customerId: order.customerId,
    driverId: entitled ? order.driverId : null,
    restaurantId: order.restaurantId,
    customer: sharing ? customer : withoutNumber(customer),
    driver: sharing ? driver : driver && withoutNumber(driver),
    restaurant: sharing ? restaurant : restaurant && withoutNumber(restaurant),
    recipient: showRecipient ? recipient : recipient && { name: recipient.name, mobile: '' },
    pickup: order.pickup,
    dropoff: order.dropoff,
    items: order.items,
    vehicleType: order.vehicleType,
    distanceM: order.distanceM,
    durationS: order.durationS,
    source: order.source,
    polyline: order.polyline,
    rates: order.rates,
    lines: order.lines,
    subtotalCentavos: order.subtotalCentavos,
    feeCentavos: order.feeCentavos,
    totalCentavos: order.totalCentavos,
    paymentMethod: order.paymentMethod,
    paymentStatus: order.paymentStatus,
    note: order.note,
    parcelSize: order.parcelSize,
    description: order.description,
    cancelReason: order.cancelReason,
    retryOf: order.retryOf,
    driverArrivedAt: order.driverArrivedAt,
    flag: viewer.role === 'admin' ? order.flag : undefined,
    createdAt: order.createdAt,
    updatedAt: order.updatedAt,
  };
}
