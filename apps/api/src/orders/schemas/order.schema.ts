import type { Order } from '@frp/core';
import { Schema } from 'mongoose';

export interface OpenOffer {
  id: string;
  driverId: string;
  pickupDistanceM: number;
  expiresAt: Date;
}

/** The order as its parties see it, and what the server keeps beside it. */
export interface OrderRecord extends Omit<Order, 'id'> {
  /** The quote's id, so that one quote makes at most one order. */
  _id: string;
  /** Sorts by the time of booking, which the id does not. */
  bookedKey: string;
  /** Sorts by the time of completion. */
  fulfilledKey?: string;
  active: boolean;
  restaurantOwnerId?: string;
  /** When it times out or, once it has ended, when its payment is tried again. */
  dueAt?: Date;
  /** The driver who has the job or its open offer. */
  engagedDriverId?: string;
  offer?: OpenOffer;
  acceptedOfferId?: string;
  askedDriverIds?: string[];
  /** `userId:stepId` of every step taken. */
  stepKeys?: string[];
}

export const ORDER_MODEL = 'Order';

const where = (partialFilterExpression: object): object => ({ partialFilterExpression });
const whereSet = (field: string): object => where({ [field]: { $exists: true } });
const whereText = (field: string): object => where({ [field]: { $gt: '' } });

/** Only `OrderStore` writes these, from typed values, so the schema holds just the indexes. */
export const OrderSchema = new Schema<OrderRecord>(
  { _id: String },
  { collection: 'orders', versionKey: false, strict: false },
)
  .index({ engagedDriverId: 1 }, { unique: true, ...whereSet('engagedDriverId') })
  .index({ retryOf: 1 }, { unique: true, ...whereText('retryOf') })
  .index({ customerId: 1, type: 1 }, { unique: true, ...where({ type: 'ride', active: true }) })
  .index({ customerId: 1, active: 1, bookedKey: -1 })
  .index({ driverId: 1, active: 1, bookedKey: -1 }, whereText('driverId'))
  .index({ restaurantOwnerId: 1, active: 1, bookedKey: -1 }, whereSet('restaurantOwnerId'))
  .index({ driverId: 1, fulfilledKey: -1, feeCentavos: 1 }, whereSet('fulfilledKey'))
  .index({ bookedKey: -1 }, where({ active: true }))
  .index({ dueAt: 1 }, whereSet('dueAt'))
  .index({ 'offer.expiresAt': 1 }, whereSet('offer.expiresAt'));
