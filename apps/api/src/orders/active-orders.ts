import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { InjectModel } from '@nestjs/mongoose';
import type { Model, mongo } from 'mongoose';
import { ChangeFeed } from '../common/change-feed';
import { DriverMap } from '../drivers/driver-map';
import { ORDER_CHANGED, type OrderChanged, type OrderState } from './order-events';
import { OrderStore } from './order-store';
import { ORDER_MODEL, type OrderRecord } from './schemas/order.schema';

/** This server's picture of the orders under way, kept from the database. */
@Injectable()
export class ActiveOrders implements OnModuleInit, OnModuleDestroy {
  private readonly byId = new Map<string, OrderState>();
  private readonly byDriver = new Map<string, OrderState>();
  private readonly feed: ChangeFeed<OrderRecord>;

  constructor(
    @InjectModel(ORDER_MODEL) model: Model<OrderRecord>,
    private readonly store: OrderStore,
    private readonly drivers: DriverMap,
    private readonly events: EventEmitter2,
  ) {
    this.feed = new ChangeFeed(model, {
      fullDocument: 'updateLookup',
      load: () => this.load(),
      apply: (change) => this.apply(change),
    });
  }

  onModuleInit(): Promise<void> {
    return this.feed.start();
  }

  onModuleDestroy(): Promise<void> {
    return this.feed.stop();
  }

  get(id: string): OrderState | undefined {
    return this.byId.get(id);
  }

  all(): Iterable<OrderState> {
    return this.byId.values();
  }

  /** The order that is this driver's job, or on offer to them. */
  engaging(driverId: string): OrderState | undefined {
    return this.byDriver.get(driverId);
  }

  /** Orders known from before are read too, since they may have ended meanwhile. */
  private async load(): Promise<void> {
    for (const filter of [{ _id: { $in: [...this.byId.keys()] } }, { active: true }]) {
      const orders = this.store.orders.find(filter, { readConcern: 'majority' });
      for await (const order of orders) this.put(order);
    }
  }

  private apply(change: mongo.ChangeStreamDocument<OrderRecord>): void {
    if ('fullDocument' in change && change.fullDocument) this.put(change.fullDocument);
  }

  private put(order: OrderRecord): void {
    const before = this.byId.get(order._id);
    if (order.active) this.byId.set(order._id, order);
    else this.byId.delete(order._id);

    // A lookup can run ahead of the stream, so the driver may already be on their next order.
    const previous = before?.engagedDriverId;
    if (previous && this.byDriver.get(previous)?._id === order._id) {
      this.byDriver.delete(previous);
      this.drivers.setEngaged(previous, false);
    }
    if (order.engagedDriverId) {
      this.byDriver.set(order.engagedDriverId, order);
      this.drivers.setEngaged(order.engagedDriverId, true);
    }
    this.events.emit(ORDER_CHANGED, { order, before } satisfies OrderChanged);
  }
}
