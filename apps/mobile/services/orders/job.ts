import { isActive, isFulfilled, statusesAfter, type DriverStep, type Order } from '@frp/core';

type ProgressStep = Extract<DriverStep, 'arrived' | 'picked_up' | 'completed'>;

export const allows = (order: Order, step: DriverStep): boolean =>
  statusesAfter(order, step) !== undefined;

export const awaitsKitchen = (order: Order): boolean => order.status === 'preparing';

export const owesCash = (order: Order): boolean =>
  order.paymentStatus === 'cash_due' && (isActive(order.status) || isFulfilled(order.status));

/** A job stays on the driver's hands after delivery until its cash is marked collected. */
export const isUnfinished = (order: Order, driverId: string): boolean =>
  order.driverId === driverId && (isActive(order.status) || owesCash(order));

export function nextStep(order: Order): ProgressStep {
  if (allows(order, 'completed')) return 'completed';
  return allows(order, 'arrived') && !order.driverArrivedAt ? 'arrived' : 'picked_up';
}

export const isCarrying = (order: Order): boolean =>
  allows(order, 'completed') || isFulfilled(order.status);

function afterStep(order: Order, step: DriverStep): Order {
  // Out of signal a phone cannot hear that the kitchen has finished, so the driver's word stands.
  const stage: Order =
    step === 'picked_up' && awaitsKitchen(order) ? { ...order, status: 'ready' } : order;
  const recorded = statusesAfter(stage, step);
  if (!recorded || endsEarly(step)) return order;
  return {
    ...order,
    status: recorded.at(-1) ?? order.status,
    driverArrivedAt: order.driverArrivedAt ?? (step === 'arrived' ? order.updatedAt : null),
    paymentStatus: step === 'cash_collected' ? 'cash_collected' : order.paymentStatus,
  };
}

export const endsEarly = (step: DriverStep): boolean => step === 'hand_back' || step === 'no_show';

/**
 * The order as it will be once the queued steps are in. Steps that end the job early are left
 * out: a driver must not leave on the strength of one that the server may refuse.
 */
export const withSteps = (order: Order, steps: readonly DriverStep[]): Order =>
  steps.reduce(afterStep, order);
