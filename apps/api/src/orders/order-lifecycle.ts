import { isFulfilled } from '@frp/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { isDatabaseOutage, logFault } from '../common/faults';
import { Sweeper } from '../common/sweeper';
import { PaymentsService } from '../payments/payments.service';
import { amended, needsSettling, SETTLE_RETRY_S, timedOut } from './order-changes';
import { OrderStore, type Decision } from './order-store';
import type { OrderRecord } from './schemas/order.schema';

const DEADLINES_EVERY_MS = 500;
const ORPHANS_EVERY_MS = 1000;
const SWEEP_BATCH = 100;

/** Sees every order through to its end: fires its deadlines, then captures or releases its hold. */
@Injectable()
export class OrderLifecycle implements OnModuleInit {
  constructor(
    private readonly store: OrderStore,
    private readonly payments: PaymentsService,
    private readonly sweeper: Sweeper,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.sweeper.every('order deadlines', DEADLINES_EVERY_MS, () => this.fireDeadlines());
    this.sweeper.every('orphaned holds', ORPHANS_EVERY_MS, () =>
      this.payments.releaseOrphans((ids) =>
        this.store.orders.distinct('_id', { _id: { $in: ids }, paymentMethod: 'online' }),
      ),
    );
  }

  /** Changes the order and, if that ends it, settles its payment before answering. */
  async change(read: OrderRecord, decide: Decision): Promise<OrderRecord> {
    const order = await this.store.change(read, decide);
    return read.active && needsSettling(order) ? this.settle(order) : order;
  }

  /** A failure here does not undo the order's end: its deadline brings the sweep back to it. */
  private async settle(order: OrderRecord): Promise<OrderRecord> {
    try {
      const paymentStatus = isFulfilled(order.status)
        ? await this.payments.capture(order._id, order.totalCentavos)
        : await this.payments.release(order._id);
      return await this.store.change(order, (latest, now) =>
        needsSettling(latest)
          ? amended(latest, now, { paymentStatus, dueAt: undefined })
          : undefined,
      );
    } catch (error) {
      if (!isDatabaseOutage(error)) logFault(`settling order ${order._id}`, error);
      return order;
    }
  }

  private async fireDeadlines(): Promise<void> {
    let due: OrderRecord[];
    do {
      const overdue = { dueAt: { $lte: this.clock.now() } };
      due = await this.store.orders.find(overdue, { limit: SWEEP_BATCH }).toArray();
      await Promise.all(
        due.map((order) => (order.active ? this.change(order, timedOut) : this.resettle(order))),
      );
    } while (due.length === SWEEP_BATCH);
  }

  /** Moving the deadline on claims the attempt, so that only one server makes it. */
  private async resettle(order: OrderRecord): Promise<OrderRecord> {
    const { matchedCount } = await this.store.orders.updateOne(
      { _id: order._id, dueAt: order.dueAt },
      { $set: { dueAt: this.clock.after(SETTLE_RETRY_S) } },
    );
    return matchedCount === 1 ? this.settle(order) : order;
  }
}
