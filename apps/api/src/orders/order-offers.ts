import type { OrderDriver } from '@frp/core';
import { Injectable } from '@nestjs/common';
import type { mongo } from 'mongoose';
import { Clock } from '../common/clock';
import { isDuplicateKey } from '../common/faults';
import { assigned } from './order-changes';
import type { OpenOffer, OrderState } from './order-events';
import { OrderStore } from './order-store';
import type { OrderRecord } from './schemas/order.schema';

export interface Proposal {
  order: OrderState;
  offer: OpenOffer;
}

const WITHDRAWN: mongo.UpdateFilter<OrderRecord> = {
  $unset: { offer: true, engagedDriverId: true },
};

/**
 * An offer lives inside its order, and one unique index covers both a driver's job and a driver's
 * offer. So accepting, cancelling and expiring are each one write, which a crash cannot split.
 */
@Injectable()
export class OrderOffers {
  constructor(
    private readonly store: OrderStore,
    private readonly clock: Clock,
  ) {}

  /** Opens each offer whose order is unchanged and whose driver is free. True if all were opened. */
  async open(proposals: Proposal[]): Promise<boolean> {
    const writes = proposals.map(({ order: { _id, version }, offer }) => ({
      updateOne: {
        filter: {
          _id,
          version,
          offer: { $exists: false },
          askedDriverIds: { $ne: offer.driverId },
        },
        update: {
          $set: { offer, engagedDriverId: offer.driverId },
          $push: { askedDriverIds: offer.driverId },
        },
      },
    }));
    try {
      const { modifiedCount } = await this.store.orders.bulkWrite(writes, { ordered: false });
      return modifiedCount === proposals.length;
    } catch (error) {
      if (isDuplicateKey(error)) return false;
      throw error;
    }
  }

  async expire(): Promise<void> {
    const lapsed = { 'offer.expiresAt': { $lte: this.clock.now() } };
    await this.store.orders.updateMany(lapsed, WITHDRAWN);
  }

  /** Withdraws the driver's open offer; if `offerId` is given, only that one. */
  async withdraw(driverId: string, offerId?: string): Promise<void> {
    const filter = { engagedDriverId: driverId, 'offer.id': offerId ?? { $exists: true } };
    await this.store.orders.updateOne(filter, WITHDRAWN);
  }

  /** The order that is this driver's job or is on offer to them, as the database has it now. */
  engaging(driverId: string): Promise<OrderState | null> {
    return this.store.orders.findOne({ engagedDriverId: driverId });
  }

  /** Does nothing if the offer has meanwhile run out, or its order has ended. */
  async accept(read: OrderState, offerId: string, driver: OrderDriver): Promise<void> {
    await this.store.change(read, (order, now) => assigned(order, now, offerId, driver));
  }
}
