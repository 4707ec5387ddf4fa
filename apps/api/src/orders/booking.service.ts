import { ORDER_WORDS, type Order, type OrderPayload } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service';
import type { Principal } from '../common/access';
import { batchedLookup } from '../common/batches';
import { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { PaymentsService } from '../payments/payments.service';
import { QuotesService } from '../quotes/quotes.service';
import { draftOrder } from './order-draft';
import { OrderStore } from './order-store';
import { toOrder } from './order-view';
import type { OrderRecord } from './schemas/order.schema';

/** Turns a quote into an order, once, however often it is asked. */
@Injectable()
export class BookingService {
  private readonly findAccount = batchedLookup(
    (ids) => this.accounts.getMany(ids),
    (user) => user.id,
  );

  constructor(
    private readonly store: OrderStore,
    private readonly quotes: QuotesService,
    private readonly payments: PaymentsService,
    private readonly accounts: AccountsService,
    private readonly clock: Clock,
  ) {}

  /** Whatever refuses a repeat (an index, expiry, a closed store), it gets the order it made. */
  async place(caller: Principal, payload: OrderPayload): Promise<Order> {
    try {
      return toOrder(await this.create(caller.id, payload), caller);
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      const booked = await this.alreadyBooked(caller.id, payload);
      if (booked) return toOrder(await this.store.change(booked, () => undefined), caller);
      throw error;
    }
  }

  private async create(customerId: string, payload: OrderPayload): Promise<OrderRecord> {
    const [quote, customer] = await Promise.all([
      this.quotes.bookable(customerId, payload.quoteId),
      this.findAccount(customerId),
    ]);
    if (customer?.status !== 'active') throw new Failure('account_blocked');
    const { name, mobile } = customer;
    const restaurant = quote.restaurant && {
      name: quote.restaurant.name,
      mobile: (await this.accounts.get(quote.restaurant.ownerId)).mobile,
    };
    const contacts = { customer: { name, mobile }, restaurant: restaurant ?? null };
    const order = draftOrder(quote, payload, contacts, this.clock.now());

    if (payload.retryOf) await this.checkRetriable(payload.retryOf, order);
    if (order.paymentMethod === 'online') {
      await this.checkWorthHolding(order, payload);
      await this.payments.authorise(order._id, order.totalCentavos, quote.expiresAt);
    }
    if (!(await this.store.insert(order))) throw new Failure('ride_in_progress');
    return order;
  }

  private async checkRetriable(_id: string, { customerId, type }: OrderRecord): Promise<void> {
    if (!(await this.store.orders.findOne({ _id, customerId, type, status: 'no_driver' }))) {
      throw Failure.onField('invalid', 'retryOf', ORDER_WORDS.notRetriable);
    }
  }

  /** The indexes would refuse these anyway; asking first spares the customer a needless hold. */
  private async checkWorthHolding(order: OrderRecord, payload: OrderPayload): Promise<void> {
    const { customerId, type } = order;
    const [booked, riding] = await Promise.all([
      this.alreadyBooked(customerId, payload),
      type === 'ride' && this.store.orders.findOne({ customerId, type, active: true }),
    ]);
    if (booked || riding) throw new Failure('ride_in_progress');
  }

  private async alreadyBooked(
    customerId: string,
    { quoteId, retryOf }: OrderPayload,
  ): Promise<OrderRecord | undefined> {
    const order =
      (await this.store.orders.findOne({ _id: quoteId })) ??
      (retryOf === undefined ? null : await this.store.orders.findOne({ retryOf }));
    return order?.customerId === customerId ? order : undefined;
  }
}
