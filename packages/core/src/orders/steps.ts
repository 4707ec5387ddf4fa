import { FOOD_PATH, TRIP_PATH, type Order, type OrderStatus, type OrderType } from './models';

export const RESTAURANT_STEPS = ['accept', 'reject', 'ready'] as const;
export const DRIVER_STEPS = [
  'arrived',
  'picked_up',
  'completed',
  'cash_collected',
  'hand_back',
  'no_show',
] as const;
export const STEPS = [...RESTAURANT_STEPS, ...DRIVER_STEPS] as const;
export type DriverStep = (typeof DRIVER_STEPS)[number];
export type Step = (typeof STEPS)[number];

/** For each status that a step may start from, the statuses that it records. */
type Moves = Partial<Record<OrderStatus, readonly OrderStatus[]>>;

const from = (statuses: readonly OrderStatus[], records: readonly OrderStatus[]): Moves =>
  Object.fromEntries(statuses.map((status) => [status, records]));

const TRIP_MOVES: Partial<Record<Step, Moves>> = {
  arrived: { driver_assigned: ['arriving', 'arrived'], arriving: ['arrived'] },
  picked_up: { arrived: ['in_progress'] },
  completed: { in_progress: ['completed'] },
  cash_collected: from(['arrived', 'in_progress', 'completed'], []),
  hand_back: from(['driver_assigned', 'arriving', 'arrived'], ['searching']),
  no_show: { arrived: ['cancelled'] },
};

const FOOD_MOVES: Partial<Record<Step, Moves>> = {
  accept: { placed: ['accepted', 'preparing'] },
  reject: from(['placed', 'preparing', 'ready'], ['cancelled']),
  ready: { preparing: ['ready'] },
  arrived: from(['preparing', 'ready'], []),
  picked_up: { ready: ['picked_up'] },
  completed: { picked_up: ['delivered'] },
  cash_collected: from(['picked_up', 'delivered'], []),
  hand_back: from(['preparing', 'ready'], []),
};

type Stage = Pick<Order, 'type' | 'status'>;

/** The statuses that `step` adds to the timeline (perhaps none), or undefined if it is out of turn. */
export function statusesAfter(order: Stage, step: Step): readonly OrderStatus[] | undefined {
  return (order.type === 'food' ? FOOD_MOVES : TRIP_MOVES)[step]?.[order.status];
}

export const pathOf = (type: OrderType): readonly OrderStatus[] =>
  type === 'food' ? FOOD_PATH : TRIP_PATH;

export const isFulfilled = (status: OrderStatus): boolean =>
  status === 'completed' || status === 'delivered';

export const isActive = (status: OrderStatus): boolean =>
  !isFulfilled(status) && status !== 'cancelled' && status !== 'no_driver';

export const customerMayCancel = (status: OrderStatus): boolean =>
  status === 'searching' || status === 'placed';
