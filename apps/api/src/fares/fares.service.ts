import {
  STARTING_RATES,
  VEHICLE_TYPES,
  type ChangesQuery,
  type FareTable,
  type FareTableKey,
  type FareTablePayload,
  type Page,
  type Rates,
} from '@frp/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import { Model } from 'mongoose';
import { CitiesService } from '../cities/cities.service';
import { STARTING_CITIES } from '../cities/starting-cities';
import { VersionLog, type Step, type Version } from '../cities/version-log';
import { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { FARE_TABLE_VERSION, type StoredTable } from './schemas/fare-table.schema';

const keyOf = ({ city, vehicleType }: FareTableKey): string => `${city}/${vehicleType}`;

function toTable({ version, at, value }: Version<StoredTable>): FareTable {
  const { rates, ...key } = value;
  return { ...key, ...rates, version, updatedAt: at.toISOString() };
}

@Injectable()
export class FaresService implements OnModuleInit {
  private readonly log: VersionLog<StoredTable, FareTable>;

  constructor(
    @InjectModel(FARE_TABLE_VERSION) rows: Model<Version<StoredTable>>,
    clock: Clock,
    private readonly cities: CitiesService,
  ) {
    this.log = new VersionLog(rows, clock, toTable);
  }

  async onModuleInit(): Promise<void> {
    const tables = STARTING_CITIES.flatMap(({ id: city }) =>
      VEHICLE_TYPES.map((vehicleType) => ({
        city,
        vehicleType,
        rates: STARTING_RATES[vehicleType],
      })),
    );
    await Promise.all(tables.map((table) => this.log.seed(keyOf(table), table)));
  }

  /** The motorbike's, then the car's. A vehicle with no table is left out. */
  async tablesFor(city: string): Promise<FareTable[]> {
    const latest = await this.log.latest();
    return VEHICLE_TYPES.flatMap(
      (vehicleType) => latest.get(keyOf({ city, vehicleType }))?.view ?? [],
    );
  }

  async all(): Promise<FareTable[]> {
    const cities = await this.cities.all();
    return (await Promise.all(cities.map(({ id }) => this.tablesFor(id)))).flat();
  }

  async save(
    key: FareTableKey,
    { version, ...rates }: FareTablePayload,
    by: string,
  ): Promise<FareTable> {
    if (!(await this.cities.get(key.city))) throw new Failure('not_found');
    return this.log.save(keyOf(key), { by, expected: version, value: () => ({ ...key, rates }) });
  }

  async history(key: FareTableKey, query: ChangesQuery): Promise<Page<Step<Rates>>> {
    const page = await this.log.history(keyOf(key), query);
    const items = page.items.map((step) => ({
      ...step,
      value: step.value.rates,
      before: step.before?.rates ?? null,
    }));
    return { ...page, items };
  }
}
