import {
  CANCEL_REASONS,
  customerMayCancel,
  LIMITS,
  ORDER_FLAGS,
  ORDER_WORDS,
  statusesAfter,
  type Role,
  type Step,
} from '@frp/core';
import { Failure } from '../common/failure';
import { advanced, amended, cancelled, secondsAfter, type Change } from './order-changes';
import type { OrderRecord } from './schemas/order.schema';

const outOfTurn = (message?: string): Failure => new Failure('wrong_state', { message });

function editsOf(order: OrderRecord, now: Date, step: Step, reason?: string): Change {
  switch (step) {
    case 'reject':
      return { cancelReason: reason || CANCEL_REASONS.rejected };
    case 'arrived':
      return { driverArrivedAt: order.driverArrivedAt ?? now.toISOString() };
    case 'cash_collected':
      if (order.paymentMethod !== 'cash') throw outOfTurn(ORDER_WORDS.notCash);
      return { paymentStatus: 'cash_collected' };
    case 'no_show':
      if (now < secondsAfter(order.driverArrivedAt ?? now, LIMITS.noShowWaitS)) {
        throw outOfTurn(ORDER_WORDS.waitBeforeNoShow);
      }
      return { cancelReason: CANCEL_REASONS.noShow };
    case 'hand_back':
      return {
        driverId: null,
        driver: null,
        driverArrivedAt: null,
        // Cash goes back with the job, so that the next driver is the one who collects it.
        ...(order.paymentMethod === 'cash' && { paymentStatus: 'cash_due' }),
      };
    default:
      return {};
  }
}

/** What a driver's or a restaurant's step changes, if anything. Throws if it is out of turn. */
export function stepped(
  order: OrderRecord,
  now: Date,
  step: Step,
  reason?: string,
): Change | undefined {
  const statuses = statusesAfter(order, step);
  if (!statuses) {
    const early = step === 'picked_up' && order.status === 'preparing';
    throw outOfTurn(early ? ORDER_WORDS.notReady : undefined);
  }
  const edits = editsOf(order, now, step, reason);
  if (statuses.length > 0 || step === 'hand_back') return advanced(order, now, statuses, edits);
  const isNews = Object.entries(edits).some(
    ([field, value]) => order[field as keyof Change] !== value,
  );
  return isNews ? amended(order, now, edits) : undefined;
}

/** Cancelling twice succeeds, since the first reply may have been lost. */
export function cancelledByCustomer(order: OrderRecord, now: Date): Change | undefined {
  if (order.status === 'cancelled') return undefined;
  if (customerMayCancel(order.status)) return cancelled(order, now, CANCEL_REASONS.customer);
  const cause = order.type === 'food' ? ORDER_WORDS.kitchenStarted : ORDER_WORDS.driverOnTheWay;
  throw new Failure('cannot_cancel', { message: order.active ? cause : undefined });
}

export function cancelledByAdmin(
  order: OrderRecord,
  now: Date,
  reason: string,
): Change | undefined {
  if (order.status === 'cancelled') return undefined;
  if (!order.active) throw new Failure('cannot_cancel');
  return cancelled(order, now, reason);
}

/** Takes a party whose account has closed out of an order, or flags it if it is too late. */
export function woundDown(order: OrderRecord, now: Date, role: Role): Change | undefined {
  if (!order.active) return undefined;
  if (role === 'driver' && statusesAfter(order, 'hand_back')) {
    return stepped(order, now, 'hand_back');
  }
  const mayCancel =
    role === 'customer' ? customerMayCancel(order.status) : statusesAfter(order, 'reject');
  if (mayCancel) return cancelled(order, now, CANCEL_REASONS.accountClosed);
  return order.flag ? undefined : amended(order, now, { flag: ORDER_FLAGS.accountClosed(role) });
}
