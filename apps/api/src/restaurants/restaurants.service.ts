import { COUNTRY, FOOD_WORDS, INPUT_WORDS, isOpenAt, isPosition, LIMITS } from '@frp/core';
import type { LatLng, NearbyRestaurant, Page, Restaurant, RestaurantsQuery } from '@frp/core';
import type { ReviewedRestaurant, StorePayload, User, UsersQuery, WallClock } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import { DateTime } from 'luxon';
import { Model, type FilterQuery } from 'mongoose';
import { OnAccountChanged } from '../accounts/account-events';
import { AccountsService } from '../accounts/accounts.service';
import { CitiesService } from '../cities/cities.service';
import type { Principal } from '../common/access';
import { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { containing, olderThan, pageOf, rowsToRead } from '../common/paging';
import { PhotosService } from '../photos/photos.service';
import { toStore, type Store } from './listing';
import { nearby } from './nearby';
import { RestaurantDirectory } from './restaurant-directory';
import { RestaurantRecord } from './schemas/restaurant.schema';

const EMPTIED = { name: '', addressText: '', photoUrl: null, lat: 0, lng: 0, hours: [] };

const noStore = (): never => {
  throw new Failure('not_found', { message: FOOD_WORDS.storeFirst });
};

function checkPosition(position: LatLng): void {
  if (!isPosition(position)) throw Failure.onField('invalid', 'lat', INPUT_WORDS.notPosition);
}

@Injectable()
export class RestaurantsService {
  constructor(
    @InjectModel(RestaurantRecord.name) private readonly records: Model<RestaurantRecord>,
    private readonly directory: RestaurantDirectory,
    private readonly accounts: AccountsService,
    private readonly cities: CitiesService,
    private readonly photos: PhotosService,
    private readonly clock: Clock,
  ) {}

  /** Stores within delivery range share the customer's time zone. */
  async near(query: RestaurantsQuery): Promise<Page<NearbyRestaurant>> {
    checkPosition(query);
    const now = await this.wallClockAt(query);
    return nearby((await this.directory.all()).values(), query, now);
  }

  /** Until it is approved, a store exists only for its owner and for administrators. */
  async visible(id: string, viewer?: Principal): Promise<Store> {
    const store = (await this.directory.all()).get(id)?.store;
    if (store && (store.approved || viewer?.role === 'admin' || viewer?.id === store.ownerId)) {
      return store;
    }
    throw new Failure('not_found');
  }

  async get(id: string, viewer?: Principal): Promise<Restaurant> {
    return this.withOpenNow(await this.visible(id, viewer));
  }

  async orderable(id: string): Promise<Restaurant> {
    const restaurant = await this.get(id);
    if (restaurant.openNow) return restaurant;
    throw new Failure('restaurant_closed', { message: FOOD_WORDS.closedNow(restaurant.name) });
  }

  async ofOwner(ownerId: string): Promise<Restaurant | undefined> {
    const record = await this.records.findOne({ ownerId }).lean();
    return record ? this.withOpenNow(toStore(record)) : undefined;
  }

  async own(ownerId: string): Promise<Restaurant> {
    return (await this.ofOwner(ownerId)) ?? noStore();
  }

  async save(ownerId: string, store: StorePayload): Promise<Restaurant> {
    checkPosition(store);
    await this.directory.write(ownerId, store, { upsert: true });
    return this.own(ownerId);
  }

  async setOpen(ownerId: string, open: boolean): Promise<Restaurant> {
    await this.directory.write(ownerId, { open });
    return this.own(ownerId);
  }

  async setPhoto(ownerId: string, bytes: Buffer | null): Promise<Restaurant> {
    await this.photos.replace(
      bytes && { ownerId, use: 'store', bytes },
      async (photoUrl) =>
        ((await this.directory.write(ownerId, { photoUrl })) ?? noStore()).photoUrl,
    );
    return this.own(ownerId);
  }

  async reviewed(id: string): Promise<ReviewedRestaurant> {
    const record = await this.records.findOne({ _id: id, erased: null }).lean();
    if (!record) throw new Failure('not_found');
    return this.withOwner(toStore(record));
  }

  async forReview(query: UsersQuery): Promise<Page<ReviewedRestaurant>> {
    const rows = await this.records
      .find({
        erased: null,
        ...olderThan(query),
        ...(query.status && { ownerStatus: query.status }),
        ...(query.q && (await this.matching(query.q))),
      })
      .sort({ _id: -1 })
      .limit(rowsToRead(query))
      .lean();
    const { items, nextCursor } = pageOf(rows, query, toStore);
    return { items: await Promise.all(items.map((store) => this.withOwner(store))), nextCursor };
  }

  @OnAccountChanged()
  async followOwner({ id, role }: User): Promise<void> {
    if (role === 'restaurant') await this.directory.write(id, {});
  }

  async erase(ownerId: string): Promise<void> {
    if (await this.records.exists({ ownerId })) {
      await this.directory.write(ownerId, { ...EMPTIED, erased: true });
    }
    await this.photos.erase(ownerId);
  }

  private async matching(q: string): Promise<FilterQuery<RestaurantRecord>> {
    const owners = await this.accounts.list(
      { role: 'restaurant' },
      { q, limit: LIMITS.pageMaxSize },
    );
    const ownerId = { $in: owners.items.map(({ id }) => id) };
    return { $or: [{ name: containing(q) }, { addressText: containing(q) }, { ownerId }] };
  }

  private async withOwner(store: Store): Promise<ReviewedRestaurant> {
    return { ...(await this.withOpenNow(store)), owner: await this.accounts.get(store.ownerId) };
  }

  private async withOpenNow(store: Store): Promise<Restaurant> {
    return { ...store, openNow: isOpenAt(store, await this.wallClockAt(store)) };
  }

  private async wallClockAt(position: LatLng): Promise<WallClock> {
    const zone = (await this.cities.cityAt(position))?.timeZone ?? COUNTRY.timeZone;
    const { weekday, hour, minute } = DateTime.fromJSDate(this.clock.now(), { zone });
    return { day: weekday % 7, hour, minute };
  }
}
