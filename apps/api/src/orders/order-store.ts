import { Injectable } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import type { Model, mongo } from 'mongoose';
import { Batches } from '../common/batches';
import { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { isDuplicateKey } from '../common/faults';
import { nativeCollection } from '../common/native-collection';
import type { Change } from './order-changes';
import { ORDER_MODEL, type OrderRecord } from './schemas/order.schema';

/** Says what to change given the order as it stands: undefined for nothing, or a throw to refuse. */
export type Decision = (order: OrderRecord, now: Date) => Change | undefined;

function toUpdate(change: Change): mongo.UpdateFilter<OrderRecord> {
  const entries = Object.entries(change);
  const removed = entries.filter(([, value]) => value === undefined);
  return {
    $set: Object.fromEntries(entries.filter(([, value]) => value !== undefined)),
    $unset: Object.fromEntries(removed.map(([field]) => [field, true])),
  };
}

@Injectable()
export class OrderStore {
  readonly orders: mongo.Collection<OrderRecord>;
  private readonly inserts = new Batches((orders: OrderRecord[]) => this.insertAll(orders));

  constructor(
    @InjectModel(ORDER_MODEL) model: Model<OrderRecord>,
    private readonly clock: Clock,
  ) {
    this.orders = nativeCollection(model);
  }

  async get(id: string): Promise<OrderRecord> {
    const order = await this.orders.findOne({ _id: id });
    if (!order) throw new Failure('not_found');
    return order;
  }

  /** False if a unique index refuses it. */
  async insert(order: OrderRecord): Promise<boolean> {
    return !(await this.inserts.add(order)).has(order);
  }

  /**
   * Applies `decide` by one update that holds only if the order is still as it was read, and asks
   * again if it is not. Deciding nothing still makes an empty majority write: the reply to a
   * repeated request must not rest on a write that a failover could undo.
   */
  async change(read: OrderRecord, decide: Decision): Promise<OrderRecord> {
    for (let order = read; ; order = await this.get(read._id)) {
      const { _id, version } = order;
      const change = decide(order, this.clock.now()) ?? { version };
      const offerStands = change.acceptedOfferId && { 'offer.id': change.acceptedOfferId };
      const changed = await this.orders.findOneAndUpdate(
        { _id, version, ...offerStands },
        toUpdate(change),
        { returnDocument: 'after' },
      );
      if (changed) return changed;
    }
  }

  /** One majority write for all the bookings of a moment. Gives those refused as duplicates. */
  private async insertAll(orders: OrderRecord[]): Promise<Set<OrderRecord | undefined>> {
    try {
      await this.orders.insertMany(orders, { ordered: false });
      return new Set();
    } catch (error) {
      if (!isDuplicateKey(error)) throw error;
      const refusals = [(error as mongo.MongoBulkWriteError).writeErrors].flat();
      if (refusals.some(({ code }) => code !== error.code)) throw error;
      return new Set(refusals.map(({ index }) => orders[index]));
    }
  }
}
