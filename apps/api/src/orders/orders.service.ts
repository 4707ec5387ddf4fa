import { RESTAURANT_STEPS, type Order, type StepPayload, type User } from '@frp/core';
import { Injectable } from '@nestjs/common';
import type { mongo } from 'mongoose';
import type { Principal } from '../common/access';
import { Failure } from '../common/failure';
import { DriversService } from '../drivers/drivers.service';
import { setOff } from './order-changes';
import { erasureOf } from './order-erasure';
import { OrderLifecycle } from './order-lifecycle';
import { cancelledByAdmin, cancelledByCustomer, stepped, woundDown } from './order-steps';
import { OrderStore } from './order-store';
import { isParty, maySee, PARTY_FIELD, toOrder } from './order-view';
import type { OrderRecord } from './schemas/order.schema';

const activeOf = ({ id, role }: User): mongo.Filter<OrderRecord> => ({
  [PARTY_FIELD[role]]: id,
  active: true,
});

@Injectable()
export class OrdersService {
  constructor(
    private readonly store: OrderStore,
    private readonly lifecycle: OrderLifecycle,
    private readonly drivers: DriversService,
  ) {}

  /** Somebody else's order is "not found", so that its existence stays private too. */
  async get(caller: Principal, id: string): Promise<Order> {
    return toOrder(await this.visibleTo(caller, id), caller);
  }

  async getWithLocation(caller: Principal, id: string): Promise<Order> {
    const record = await this.visibleTo(caller, id);
    const order = toOrder(record, caller);
    if (!record.active || !order.driver || !order.driverId) return order;
    const location = this.drivers.lastPosition(order.driverId);
    return { ...order, driver: { ...order.driver, location } };
  }

  async cancel(caller: Principal, id: string): Promise<Order> {
    const order = await this.visibleTo(caller, id);
    return toOrder(await this.lifecycle.change(order, cancelledByCustomer), caller);
  }

  async cancelAsAdmin(caller: Principal, id: string, reason: string): Promise<Order> {
    const changed = await this.lifecycle.change(await this.store.get(id), (order, now) =>
      cancelledByAdmin(order, now, reason),
    );
    return toOrder(changed, caller);
  }

  async step(caller: Principal, id: string, { stepId, step, reason }: StepPayload): Promise<Order> {
    const key = `${caller.id}:${stepId}`;
    const by = RESTAURANT_STEPS.some((own) => own === step) ? 'restaurant' : 'driver';
    const changed = await this.lifecycle.change(await this.store.get(id), (order, now) => {
      const { stepKeys = [] } = order;
      // Before the party check, since a driver who handed the job back is no longer one.
      if (stepKeys.includes(key)) return undefined;
      if (!isParty(order, caller)) throw new Failure('not_found');
      if (caller.role !== by) throw new Failure('forbidden');
      const change = stepped(order, now, step, reason);
      return change && { ...change, stepKeys: [...stepKeys, key] };
    });
    return toOrder(changed, caller);
  }

  async markArriving(id: string, driverId: string): Promise<void> {
    await this.store.change(await this.store.get(id), (order, now) => setOff(order, now, driverId));
  }

  /** Cancels, hands back or flags each active order of an account that has been closed. */
  async windDown(user: User): Promise<void> {
    for (const active of await this.store.orders.find(activeOf(user)).toArray()) {
      await this.lifecycle.change(active, (order, now) =>
        isParty(order, user) ? woundDown(order, now, user.role) : undefined,
      );
    }
  }

  async hasActive(user: User): Promise<boolean> {
    return (await this.store.orders.findOne(activeOf(user), { projection: { _id: 1 } })) !== null;
  }

  async erase(user: User): Promise<void> {
    const { filter, $set } = erasureOf(user);
    await this.store.orders.updateMany(filter, { $set, $inc: { version: 1 } });
  }

  private async visibleTo(caller: Principal, id: string): Promise<OrderRecord> {
    const order = await this.store.get(id);
    if (!maySee(order, caller)) throw new Failure('not_found');
    return order;
  }
}
