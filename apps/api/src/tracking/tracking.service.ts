import type { Fix } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { EventEmitter2, OnEvent } from '@nestjs/event-emitter';
import { Batches } from '../common/batches';
import { Clock } from '../common/clock';
import { isDatabaseOutage, logFault } from '../common/faults';
import {
  DRIVER_MOVED,
  toDriverPosition,
  type DriverMoved,
  type Position,
} from '../drivers/driver-events';
import { DriverMap } from '../drivers/driver-map';
import { DriversService } from '../drivers/drivers.service';
import { ActiveOrders } from '../orders/active-orders';
import { reachedAt } from '../orders/order-changes';
import { ORDER_CHANGED, type OrderChanged, type OrderState } from '../orders/order-events';
import { OrdersService } from '../orders/orders.service';
import { JOB_MOVED, type JobMoved } from './tracking-events';

/** Small, frequent batches: a large one would hold up the pings that customers are watching. */
const BETWEEN_WRITES_MS = 15;

function latestOf(moves: DriverMoved[]): Map<string, Position> {
  const latest = new Map<string, Position>();
  for (const { driverId, position } of moves) {
    if (position.at >= (latest.get(driverId) ?? position).at) latest.set(driverId, position);
  }
  return latest;
}

@Injectable()
export class TrackingService {
  private readonly writes = new Batches<DriverMoved>(
    (moves) => this.drivers.savePositions(latestOf(moves)),
    BETWEEN_WRITES_MS,
  );

  constructor(
    private readonly drivers: DriversService,
    private readonly map: DriverMap,
    private readonly active: ActiveOrders,
    private readonly orders: OrdersService,
    private readonly clock: Clock,
    private readonly events: EventEmitter2,
  ) {}

  /** Settles once the driver's latest position is stored. No trail is kept. */
  async record(driverId: string, fixes: Fix[]): Promise<void> {
    const { ageMs, ...spot } = fixes.reduce((kept, fix) => (fix.ageMs <= kept.ageMs ? fix : kept));
    await this.writes.add({ driverId, position: { ...spot, at: this.clock.after(-ageMs / 1000) } });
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
