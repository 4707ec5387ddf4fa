import {
  LIMITS,
  ORDER_WORDS,
  PARCEL_SIZES,
  priceOf,
  straightLineM,
  VEHICLE_TYPES,
  type CartLinePayload,
  type City,
  type FareTable,
  type Job,
  type Point,
  type QuoteOption,
  type Rates,
  type Route,
  type VehicleType,
} from '@frp/core';
import { Injectable } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import { Failure } from '../common/failure';
import { DriverMap } from '../drivers/driver-map';
import { FaresService } from '../fares/fares.service';
import { MenusService } from '../menus/menus.service';
import { RestaurantsService } from '../restaurants/restaurants.service';
import { RouteService } from '../routing/route.service';
import type { QuoteRecord } from './schemas/quote.schema';

export type Priced = Omit<QuoteRecord, '_id' | 'customerId' | 'expiresAt'>;

/** One vehicle's way of making the trip, before it is priced. */
interface Carriage extends Route {
  vehicleType: VehicleType;
  rates: Rates;
  pickupEtaS: number | null;
}

const ratesOf = (table: FareTable): Rates => ({
  baseCentavos: table.baseCentavos,
  perKmCentavos: table.perKmCentavos,
  perMinCentavos: table.perMinCentavos,
  minCentavos: table.minCentavos,
  parcelSurcharge: table.parcelSurcharge,
  foodDeliveryBaseCentavos: table.foodDeliveryBaseCentavos,
});

const optionFor = (carriage: Carriage, job: Job): QuoteOption => ({
  ...carriage,
  ...(job.type === 'parcel' && { parcelSize: job.parcelSize }),
  ...priceOf(carriage.rates, job),
});

function checkSpan(pickup: Point, dropoff: Point): void {
  const spanM = straightLineM(pickup, dropoff);
  if (spanM < LIMITS.tripMinM) throw Failure.onField('too_close', 'dropoff');
  if (spanM > LIMITS.tripMaxM) throw Failure.onField('too_far', 'dropoff');
}

/** Works out what each service would cost between two points, or why it cannot be had. */
@Injectable()
export class QuotePricer {
  constructor(
    private readonly cities: CitiesService,
    private readonly fares: FaresService,
    private readonly routes: RouteService,
    private readonly drivers: DriverMap,
    private readonly restaurants: RestaurantsService,
    private readonly menus: MenusService,
  ) {}

  async ride(pickup: Point, dropoff: Point): Promise<Priced> {
    const city = await this.routes.servingCity(pickup);
    checkSpan(pickup, dropoff);
    const carriages = await this.carriages(city, pickup, dropoff, VEHICLE_TYPES);
    const options = carriages.map((way) => optionFor(way, { ...way, type: 'ride' }));
    return { type: 'ride', city: city.id, pickup, dropoff, options };
  }

  async parcel(pickup: Point, dropoff: Point): Promise<Priced> {
    const city = await this.routes.servingCity(pickup);
    checkSpan(pickup, dropoff);
    if (!(await this.cities.contains(city.id, dropoff))) {
      throw Failure.onField('not_served', 'dropoff', ORDER_WORDS.parcelLeavesCity);
    }
    const carriages = await this.carriages(city, pickup, dropoff, ['motorbike']);
    const options = carriages.flatMap((way) =>
      PARCEL_SIZES.map((parcelSize) => optionFor(way, { ...way, type: 'parcel', parcelSize })),
    );
    return { type: 'parcel', city: city.id, pickup, dropoff, options };
  }

  async food(restaurantId: string, cart: CartLinePayload[], dropoff: Point): Promise<Priced> {
    const { id, ownerId, name, addressText, lat, lng } =
      await this.restaurants.orderable(restaurantId);
    const pickup = { text: addressText, lat, lng };
    const city = await this.routes.servingCity(pickup);
    if (straightLineM(pickup, dropoff) > LIMITS.restaurantRangeM) {
      throw Failure.onField('too_far', 'dropoff', ORDER_WORDS.beyondDelivery);
    }
    const items = await this.menus.priceCart(id, cart);
    const subtotalCentavos = items.reduce((sum, item) => sum + item.priceCentavos * item.qty, 0);
    const carriages = await this.carriages(city, pickup, dropoff, ['motorbike']);
    const options = carriages.map((way) =>
      optionFor(way, { ...way, type: 'food', subtotalCentavos }),
    );
    const restaurant = { id, ownerId, name };
    return { type: 'food', city: city.id, pickup, dropoff, options, restaurant, items };
  }

  /** A vehicle with no table is not offered, nor is one that alone has no way there. */
  private async carriages(
    city: City,
    pickup: Point,
    dropoff: Point,
    vehicles: readonly VehicleType[],
  ): Promise<Carriage[]> {
    const all = await this.fares.tablesFor(city.id);
    const tables = vehicles.flatMap((type) => all.filter((table) => table.vehicleType === type));
    if (tables.length === 0) throw Failure.onField('not_served', 'pickup');

    const outcomes = await Promise.allSettled(
      tables.map((table) => this.carriage(city, pickup, dropoff, table)),
    );
    const found = outcomes.flatMap((outcome) => ('value' in outcome ? [outcome.value] : []));
    for (const outcome of outcomes) {
      if (outcome.status === 'fulfilled') continue;
      const fault: unknown = outcome.reason;
      const barred = fault instanceof Failure && ['no_route', 'off_road'].includes(fault.code);
      if (!barred || found.length === 0) throw fault;
    }
    return found;
  }

  private async carriage(
    city: City,
    pickup: Point,
    dropoff: Point,
    table: FareTable,
  ): Promise<Carriage> {
    const { vehicleType } = table;
    const route = await this.routes.route(pickup, dropoff, vehicleType);
    const driver = this.drivers.nearest(pickup, vehicleType);
    const pickupEtaS = driver
      ? this.routes.typicalSeconds(
          city,
          vehicleType,
          this.routes.estimateM(driver.position, pickup),
        )
      : null;
    return { vehicleType, ...route, rates: ratesOf(table), pickupEtaS };
  }
}
