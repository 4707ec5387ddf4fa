import type { OpenOffer, OrderRecord } from './schemas/order.schema';

export type { OpenOffer };
export type OrderState = Readonly<OrderRecord>;

/** Raised on every server for each committed change to an order, whichever server made it. */
export const ORDER_CHANGED = 'order.changed';
export interface OrderChanged {
  order: OrderState;
  /** How this server last knew it, if it was active. */
  before?: OrderState;
}
