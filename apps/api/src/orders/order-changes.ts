import {
  CANCEL_REASONS,
  isActive,
  isFulfilled,
  LIMITS,
  type OrderDriver,
  type OrderStatus,
} from '@frp/core';
import { sortKey } from '../common/sort-key';
import type { OrderRecord } from './schemas/order.schema';

/** The fields to write in one update. A field that is present but undefined is removed. */
export type Change = Partial<OrderRecord>;

/** How long the request that ended an order has to settle its payment before a sweep does. */
export const SETTLE_RETRY_S = 5;

type Stage = Pick<OrderRecord, 'status' | 'driverId'>;

export const secondsAfter = (time: Date | string, seconds: number): Date =>
  new Date(new Date(time).getTime() + seconds * 1000);

export const needsDriver = ({ status, driverId }: Stage): boolean =>
  driverId === null && (status === 'searching' || status === 'preparing' || status === 'ready');

export const needsSettling = (order: OrderRecord): boolean =>
  !order.active && order.paymentStatus === 'pending';

export const reachedAt = (order: OrderRecord, status: OrderStatus): string | undefined =>
  order.timeline.findLast((entry) => entry.status === status)?.at;

/** The deadline of an order that has just come to this stage. */
export function deadlineOf(order: OrderRecord, now: Date): Date | undefined {
  const searchEnd = secondsAfter(now, LIMITS.searchS);
  if (needsSettling(order)) return secondsAfter(now, SETTLE_RETRY_S);
  if (order.status === 'searching') return searchEnd;
  if (order.status === 'placed') return secondsAfter(now, LIMITS.restaurantAnswerS);
  if (order.status !== 'ready' || order.driverId !== null) return undefined;
  const limit = secondsAfter(reachedAt(order, 'ready') ?? now, LIMITS.readyWithoutDriverS);
  // Food handed back late still gets one whole search.
  return limit > searchEnd ? limit : searchEnd;
}

/** A change that leaves the order's stage and deadline as they are. */
export const amended = (order: OrderRecord, now: Date, edits: Change): Change => ({
  ...edits,
  version: order.version + 1,
  updatedAt: now.toISOString(),
});

/**
 * A change of stage or of driver. The timeline, the next deadline and the driver's engagement all
 * follow from it here, so that no way of ending an order can forget one of them.
 */
export function advanced(
  order: OrderRecord,
  now: Date,
  statuses: readonly OrderStatus[],
  edits: Change = {},
): Change {
  const status = statuses.at(-1) ?? order.status;
  const at = now.toISOString();
  const timeline = [...order.timeline, ...statuses.map((entry) => ({ status: entry, at }))];
  const change = amended(order, now, { ...edits, status, timeline, active: isActive(status) });
  const next = { ...order, ...change };

  change.dueAt = deadlineOf(next, now);
  if (isFulfilled(status)) change.fulfilledKey = sortKey(now);
  // While a search goes on, its offer is left alone: offers come and go without a new version.
  if (!needsDriver(order) || !needsDriver(next)) {
    change.offer = undefined;
    change.engagedDriverId = next.active && next.driverId !== null ? next.driverId : undefined;
  }
  return change;
}

export const cancelled = (order: OrderRecord, now: Date, cancelReason: string): Change =>
  advanced(order, now, ['cancelled'], { cancelReason });

export function timedOut(order: OrderRecord, now: Date): Change | undefined {
  if (!order.active || !order.dueAt || order.dueAt > now) return undefined;
  if (order.status === 'searching') return advanced(order, now, ['no_driver']);
  const unanswered = order.status === 'placed';
  return cancelled(order, now, unanswered ? CANCEL_REASONS.unanswered : CANCEL_REASONS.noDriver);
}

export function assigned(
  order: OrderRecord,
  now: Date,
  offerId: string,
  driver: OrderDriver,
): Change | undefined {
  const { offer } = order;
  if (offer?.id !== offerId || offer.expiresAt <= now) return undefined;
  const edits = { driverId: offer.driverId, driver, acceptedOfferId: offerId };
  return advanced(order, now, order.type === 'food' ? [] : ['driver_assigned'], edits);
}

export const setOff = (order: OrderRecord, now: Date, driverId: string): Change | undefined =>
  order.status === 'driver_assigned' && order.driverId === driverId
    ? advanced(order, now, ['arriving'])
    : undefined;
