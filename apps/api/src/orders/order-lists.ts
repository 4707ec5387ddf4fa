import {
  mobile,
  type Order,
  type OrdersQuery,
  type Page,
  type PageQuery,
  type SearchPageQuery,
} from '@frp/core';
import { Injectable } from '@nestjs/common';
import type { mongo } from 'mongoose';
import type { Principal } from '../common/access';
import { containing, pageOf, rowsToRead } from '../common/paging';
import { sortKeyFloor } from '../common/sort-key';
import { OrderStore } from './order-store';
import { PARTY_FIELD, toOrder } from './order-view';
import type { OrderRecord } from './schemas/order.schema';

type Filter = mongo.Filter<OrderRecord>;
type SortField = 'bookedKey' | 'fulfilledKey';

export interface Takings {
  centavos: number;
  jobs: number;
}

const SEARCHED = [
  '_id',
  'customer.name',
  'driver.name',
  'driver.plate',
  'restaurant.name',
  'pickup.text',
  'dropoff.text',
  'flag',
];
const NUMBERS = ['customer.mobile', 'driver.mobile', 'restaurant.mobile', 'recipient.mobile'];

function matchingText(q: string): Filter {
  const number = mobile(q);
  return number.ok
    ? { $or: NUMBERS.map((field) => ({ [field]: number.value })) }
    : { $or: SEARCHED.map((field) => ({ [field]: containing(q) })) };
}

@Injectable()
export class OrderLists {
  constructor(private readonly store: OrderStore) {}

  own(caller: Principal, query: OrdersQuery): Promise<Page<Order>> {
    // Naming both values lets one index serve either list, and both merged, already in order.
    const active = query.active ?? { $in: [true, false] };
    return this.page({ [PARTY_FIELD[caller.role]]: caller.id, active }, 'bookedKey', query, caller);
  }

  active(admin: Principal, query: SearchPageQuery): Promise<Page<Order>> {
    const filter = { active: true, ...(query.q && matchingText(query.q)) };
    return this.page(filter, 'bookedKey', query, admin);
  }

  /** The driver's completed jobs, latest first. */
  fulfilled(driver: Principal, query: PageQuery): Promise<Page<Order>> {
    const filter = { driverId: driver.id, fulfilledKey: { $exists: true } };
    return this.page(filter, 'fulfilledKey', query, driver);
  }

  async takings(driverId: string, since = new Date(0)): Promise<Takings> {
    const sums = await this.store.orders
      .aggregate<Takings>([
        { $match: { driverId, fulfilledKey: { $gte: sortKeyFloor(since) } } },
        { $group: { _id: null, centavos: { $sum: '$feeCentavos' }, jobs: { $sum: 1 } } },
        { $unset: '_id' },
      ])
      .next();
    return sums ?? { centavos: 0, jobs: 0 };
  }

  private async page(
    filter: Filter,
    by: SortField,
    query: PageQuery,
    viewer: Principal,
  ): Promise<Page<Order>> {
    const older = query.cursor && { [by]: { $lt: query.cursor } };
    const orders = await this.store.orders
      .find({ ...filter, ...older }, { sort: { [by]: -1 }, limit: rowsToRead(query) })
      .toArray();
    const rows = orders.map((order) => ({ _id: order[by] ?? '', order }));
    return pageOf(rows, query, ({ order }) => toOrder(order, viewer));
  }
}
