import type { JobOffer, JobResponsePayload, ServerEvents } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { OnEvent } from '@nestjs/event-emitter';
import { AccountsService } from '../accounts/accounts.service';
import { Clock } from '../common/clock';
import { DRIVER_LEFT } from '../drivers/driver-events';
import { ActiveOrders } from '../orders/active-orders';
import type { OrderState } from '../orders/order-events';
import { OrderOffers } from '../orders/order-offers';

/** A driver's side of an offer: seeing it and answering it. */
@Injectable()
export class DispatchService {
  constructor(
    private readonly orders: ActiveOrders,
    private readonly offers: OrderOffers,
    private readonly accounts: AccountsService,
    private readonly clock: Clock,
  ) {}

  /** The order's open offer as its driver is shown it, unless it has run out. */
  offerOn({ _id, type, pickup, dropoff, feeCentavos, offer }: OrderState): JobOffer | undefined {
    const leftMs = (offer?.expiresAt.getTime() ?? 0) - this.clock.now().getTime();
    if (!offer || leftMs <= 0) return undefined;
    return {
      offerId: offer.id,
      orderId: _id,
      type,
      pickup,
      dropoff,
      pickupDistanceM: offer.pickupDistanceM,
      fareCentavos: feeCentavos,
      expiresAt: offer.expiresAt.toISOString(),
      validForS: Math.round(leftMs / 1000),
    };
  }

  offerTo(driverId: string): JobOffer | undefined {
    const order = this.orders.engaging(driverId);
    return order && this.offerOn(order);
  }

  /**
   * Answers an offer. The change to an open one reaches the driver through the change stream; for
   * one that was already over, this gives the outcome to tell them again.
   */
  async respond(
    driverId: string,
    { offerId, accept }: JobResponsePayload,
  ): Promise<ServerEvents['job.closed'] | undefined> {
    const [order, account] = await Promise.all([
      this.offers.engaging(driverId),
      this.accounts.get(driverId),
    ]);
    if (!order || order.offer?.id !== offerId) {
      const isTheirs = order?.acceptedOfferId === offerId && order.driverId === driverId;
      return { offerId, orderId: isTheirs ? order._id : undefined, assigned: isTheirs };
    }
    const { name, mobile, status, vehicleType, plate = '' } = account;
    if (accept && status === 'active' && vehicleType === order.vehicleType) {
      await this.offers.accept(order, offerId, { name, mobile, vehicleType, plate });
    } else {
      await this.offers.withdraw(driverId, offerId);
    }
    return undefined;
  }

  @OnEvent(DRIVER_LEFT, { suppressErrors: false })
  passOnOffer(driverId: string): Promise<void> {
    return this.offers.withdraw(driverId);
  }
}
