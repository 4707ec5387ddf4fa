import { LIMITS, type Quote, type QuotePayload } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import { Types, type Model } from 'mongoose';
import { batchedLookup, Batches } from '../common/batches';
import { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { nativeCollection } from '../common/native-collection';
import { MenusService } from '../menus/menus.service';
import { RestaurantsService } from '../restaurants/restaurants.service';
import { QuotePricer, type Priced } from './quote-pricer';
import { QuoteRecord } from './schemas/quote.schema';

export type StoredQuote = QuoteRecord;

@Injectable()
export class QuotesService {
  private readonly inserts = new Batches<QuoteRecord, unknown>((quotes) =>
    nativeCollection(this.model).insertMany(quotes),
  );
  private readonly find = batchedLookup(
    (ids) =>
      nativeCollection(this.model)
        .find({ _id: { $in: ids } })
        .toArray(),
    (quote) => quote._id,
  );

  constructor(
    @InjectModel(QuoteRecord.name) private readonly model: Model<QuoteRecord>,
    private readonly pricer: QuotePricer,
    private readonly restaurants: RestaurantsService,
    private readonly menus: MenusService,
    private readonly clock: Clock,
  ) {}

  async create(customerId: string, payload: QuotePayload): Promise<Quote> {
    const priced = await this.price(payload);
    const id = new Types.ObjectId().toHexString();
    const expiresAt = this.clock.after(LIMITS.quoteValidS);
    await this.inserts.add({ _id: id, customerId, expiresAt, ...priced });
    const { city, options, items } = priced;
    const validForS = LIMITS.quoteValidS;
    return { id, city, expiresAt: expiresAt.toISOString(), validForS, options, items };
  }

  /** The customer's own quote, if it is still good and its food can still be had at those prices. */
  async bookable(customerId: string, id: string): Promise<StoredQuote> {
    const quote = await this.find(id);
    if (quote?.customerId !== customerId) throw Failure.onField('not_found', 'quoteId');
    if (this.clock.now() > quote.expiresAt) throw new Failure('quote_expired');
    if (quote.restaurant && quote.items) {
      await this.restaurants.orderable(quote.restaurant.id);
      await this.menus.confirmCart(quote.restaurant.id, quote.items);
    }
    return quote;
  }

  /** A partner's name and address are in other people's food quotes, so those go too. */
  async erase(userId: string): Promise<void> {
    await this.model.deleteMany({
      $or: [{ customerId: userId }, { 'restaurant.ownerId': userId }],
    });
  }

  /** The payload's rules have already required the fields that its type needs. */
  private price({ type, pickup, dropoff, restaurantId, items }: QuotePayload): Promise<Priced> {
    if (type === 'food') return this.pricer.food(restaurantId!, items!, dropoff);
    return this.pricer[type](pickup!, dropoff);
  }
}
