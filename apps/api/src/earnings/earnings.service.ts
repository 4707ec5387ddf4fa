import { COUNTRY, type EarnedJob, type Earnings, type Order, type PageQuery } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { DateTime } from 'luxon';
import { CitiesService } from '../cities/cities.service';
import type { Principal } from '../common/access';
import { Clock } from '../common/clock';
import { OrderLists } from '../orders/order-lists';

const toEarnedJob = (order: Order): EarnedJob => ({
  orderId: order.id,
  type: order.type,
  pickup: order.pickup,
  dropoff: order.dropoff,
  earnedCentavos: order.feeCentavos,
  paymentMethod: order.paymentMethod,
  completedAt: order.timeline.at(-1)?.at ?? order.updatedAt,
});

@Injectable()
export class EarningsService {
  constructor(
    private readonly orders: OrderLists,
    private readonly cities: CitiesService,
    private readonly clock: Clock,
  ) {}

  async of(driver: Principal, query: PageQuery): Promise<Earnings> {
    const [{ items, nextCursor }, total, today] = await Promise.all([
      this.orders.fulfilled(driver, query),
      this.orders.takings(driver.id),
      this.startOfDay(driver).then((midnight) => this.orders.takings(driver.id, midnight)),
    ]);
    return { items: items.map(toEarnedJob), nextCursor, today, total };
  }

  /** Midnight in the city of the driver's latest job. */
  private async startOfDay(driver: Principal): Promise<Date> {
    const [latest] = (await this.orders.fulfilled(driver, { limit: 1 })).items;
    const city = latest && (await this.cities.get(latest.city));
    const zone = city?.timeZone ?? COUNTRY.timeZone;
    return DateTime.fromJSDate(this.clock.now(), { zone }).startOf('day').toJSDate();
  }
}
