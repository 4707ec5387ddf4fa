import { LIMITS } from '@frp/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { OnEvent } from '@nestjs/event-emitter';
import { Types } from 'mongoose';
import { Batches } from '../common/batches';
import { Clock } from '../common/clock';
import { Sweeper } from '../common/sweeper';
import { DriverMap } from '../drivers/driver-map';
import { ActiveOrders } from '../orders/active-orders';
import { needsDriver } from '../orders/order-changes';
import { ORDER_CHANGED, type OrderChanged, type OrderState } from '../orders/order-events';
import { OrderOffers, type Proposal } from '../orders/order-offers';

const SEARCH_EVERY_MS = 500;

const awaitsOffer = (order: OrderState): boolean => needsDriver(order) && !order.offer;

/**
 * Offers each waiting order to the nearest driver not yet asked. Every server does this for every
 * order, so none is special; the database lets one offer through.
 */
@Injectable()
export class Dispatcher implements OnModuleInit {
  private readonly searches = new Batches<string[]>((lists) => this.search(lists.flat()));
  /** Drivers just sent an offer that the change stream has yet to show. */
  private readonly promised = new Set<string>();

  constructor(
    private readonly orders: ActiveOrders,
    private readonly offers: OrderOffers,
    private readonly drivers: DriverMap,
    private readonly sweeper: Sweeper,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.sweeper.every('offer deadlines', SEARCH_EVERY_MS, () => this.offers.expire());
    // Finds the drivers who came online, into range or free since an order began to wait.
    this.sweeper.every('searches', SEARCH_EVERY_MS, () => {
      this.promised.clear();
      return this.searches.add([...this.orders.all()].filter(awaitsOffer).map(({ _id }) => _id));
    });
  }

  @OnEvent(ORDER_CHANGED)
  follow({ order }: OrderChanged): void {
    if (order.engagedDriverId) this.promised.delete(order.engagedDriverId);
    // A search that fails here is made again by the sweep, which reports a lasting fault.
    if (awaitsOffer(order)) this.searches.add([order._id]).catch(() => undefined);
  }

  private async search(orderIds: string[]): Promise<void> {
    const proposals = [...new Set(orderIds)].flatMap((id) => this.propose(id) ?? []);
    if (proposals.length === 0 || (await this.offers.open(proposals))) return;
    for (const { offer } of proposals) this.promised.delete(offer.driverId);
  }

  private propose(orderId: string): Proposal | undefined {
    const order = this.orders.get(orderId);
    if (!order || !awaitsOffer(order)) return undefined;
    const nearest = this.drivers.nearest(
      order.pickup,
      order.vehicleType,
      (id) => this.promised.has(id) || (order.askedDriverIds?.includes(id) ?? false),
    );
    if (!nearest || (order.dueAt && order.dueAt <= this.clock.now())) return undefined;
    this.promised.add(nearest.id);
    const offer = {
      id: new Types.ObjectId().toHexString(),
      driverId: nearest.id,
      pickupDistanceM: nearest.distanceM,
      expiresAt: this.clock.after(LIMITS.offerValidS),
    };
    return { order, offer };
  }
}
