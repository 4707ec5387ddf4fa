import type { Fix } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { EventEmitter2, OnEvent } from '@nestjs/event-emitter';
import { Clock } from '../common/clock';
import { isDatabaseOutage, logFault } from '../common/faults';
import { DRIVER_MOVED, toDriverPosition, type DriverMoved } from '../drivers/driver-events';
import { DriverMap } from '../drivers/driver-map';
import { PositionLog } from '../drivers/position-log';
import { ActiveOrders } from '../orders/active-orders';
import { reachedAt } from '../orders/order-changes';
import { ORDER_CHANGED, type OrderChanged, type OrderState } from '../orders/order-events';
import { OrdersService } from '../orders/orders.service';
import { JOB_MOVED, type JobMoved } from './tracking-events';

@Injectable()
export class TrackingService {
  constructor(
    private readonly log: PositionLog,
    private readonly map: DriverMap,
    private readonly active: ActiveOrders,
    private readonly orders: OrdersService,
    private readonly clock: Clock,
    private readonly events: EventEmitter2,
  ) {}

  /** Settles once the latest of these is stored; nothing uses the earlier ones. */
  async record(driverId: string, fixes: Fix[]): Promise<void> {
    const { ageMs, ...spot } = fixes.reduce((kept, fix) => (fix.ageMs <= kept.ageMs ? fix : kept));
    await this.log.append({ driverId, ...spot, at: this.clock.after(-ageMs / 1000) });
  }

  @OnEvent(DRIVER_MOVED)
  followDriver({ driverId, position }: DriverMoved): void {
    const order = this.active.engaging(driverId);
    if (order?.driverId !== driverId) return;
    const location = { orderId: order._id, ...toDriverPosition(position) };
    this.events.emit(JOB_MOVED, { customerId: order.customerId, location } satisfies JobMoved);
    this.noteSetOff(order);
  }

  /** Orders and positions come by separate streams, so the first ping may be here already. */
  @OnEvent(ORDER_CHANGED)
  followOrder({ order }: OrderChanged): void {
    this.noteSetOff(order);
  }

  private noteSetOff(order: OrderState): void {
    if (order.status !== 'driver_assigned' || order.driverId === null) return;
    const seenAt = this.map.positionOf(order.driverId)?.at.toISOString() ?? '';
    if (seenAt < (reachedAt(order, 'driver_assigned') ?? '')) return;
    // If the database is away, the next ping tries again.
    this.orders.markArriving(order._id, order.driverId).catch((error: unknown) => {
      if (!isDatabaseOutage(error)) logFault('marking an order as arriving', error);
    });
  }
}
