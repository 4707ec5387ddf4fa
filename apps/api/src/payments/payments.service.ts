import type { PaymentStatus } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import type { Model } from 'mongoose';
import { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { PaymentGateway } from './payment-gateway';
import { HoldRecord } from './schemas/hold.schema';

/** Longer than any request lasts, so that a booking made at the last moment has landed. */
const REVIEW_GRACE_MS = 60_000;
const REVIEW_BATCH = 500;

@Injectable()
export class PaymentsService {
  constructor(
    @InjectModel(HoldRecord.name) private readonly holds: Model<HoldRecord>,
    private readonly gateway: PaymentGateway,
    private readonly clock: Clock,
  ) {}

  /** Holds the money for an order that may be booked until `bookableUntil`. */
  async authorise(orderId: string, centavos: number, bookableUntil: Date): Promise<void> {
    const reviewAt = new Date(bookableUntil.getTime() + REVIEW_GRACE_MS);
    await this.holds.updateOne({ _id: orderId }, { reviewAt }, { upsert: true });
    if (!(await this.gateway.authorise(orderId, centavos))) throw new Failure('payment_declined');
  }

  async capture(orderId: string, centavos: number): Promise<PaymentStatus> {
    return (await this.gateway.capture(orderId, centavos)) ? 'paid' : 'failed';
  }

  async release(orderId: string): Promise<PaymentStatus> {
    await this.gateway.release(orderId);
    return 'refunded';
  }

  /**
   * Releases the holds that can no longer get an order. A request that fails never releases its
   * own, because another request for the same quote may be about to succeed with it.
   */
  async releaseOrphans(ownedAmong: (orderIds: string[]) => Promise<string[]>): Promise<void> {
    const due = await this.holds
      .find({ reviewAt: { $lte: this.clock.now() } })
      .limit(REVIEW_BATCH)
      .lean();
    if (due.length === 0) return;
    const ids = due.map(({ _id }) => _id);
    const owned = new Set(await ownedAmong(ids));
    await Promise.all(ids.filter((id) => !owned.has(id)).map((id) => this.gateway.release(id)));
    await this.holds.deleteMany({ _id: { $in: ids } });
  }
}
