import { createHash } from 'node:crypto';
import {
  outline as readOutline,
  STARTING_SPEEDS,
  type ChangesQuery,
  type City,
  type CityPayload,
  type CitySummary,
  type LatLng,
  type Page,
  type Speeds,
} from '@frp/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import { area } from '@turf/area';
import { Model } from 'mongoose';
import { Clock } from '../common/clock';
import { CITY_VERSION, type StoredCity } from './schemas/city.schema';
import { STARTING_CITIES } from './starting-cities';
import { Territory } from './territory';
import { VersionLog, type Step, type Version } from './version-log';

const toStored = ({ name, timeZone, outline }: CityPayload, speeds: Speeds): StoredCity => ({
  name,
  timeZone,
  outline,
  speeds,
  areaM2: Math.round(area(outline)),
  outlineDigest: createHash('sha256').update(JSON.stringify(outline)).digest('base64url'),
});

function toTerritory({ key, version, at, value }: Version<StoredCity>): Territory {
  const { areaM2, outlineDigest, ...city } = value;
  return new Territory({ id: key, ...city, version, updatedAt: at.toISOString() }, areaM2);
}

@Injectable()
export class CitiesService implements OnModuleInit {
  private readonly log: VersionLog<StoredCity, Territory>;

  constructor(@InjectModel(CITY_VERSION) rows: Model<Version<StoredCity>>, clock: Clock) {
    this.log = new VersionLog(rows, clock, toTerritory);
  }

  async onModuleInit(): Promise<void> {
    await Promise.all(
      STARTING_CITIES.map(({ id, ...city }) => {
        const outline = readOutline(city.outline);
        if (!outline.ok) throw new Error(`The starting outline of ${id}: ${outline.error}`);
        return this.log.seed(id, toStored({ ...city, outline: outline.value }, STARTING_SPEEDS));
      }),
    );
  }

  async cityAt(position: LatLng): Promise<City | undefined> {
    let best: Territory | undefined;
    for (const { view } of (await this.log.latest()).values()) {
      if ((!best || view.outranks(best)) && view.contains(position)) best = view;
    }
    return best?.city;
  }

  /** Whether the city's own outline holds the position, even where a smaller city wins it. */
  async contains(id: string, position: LatLng): Promise<boolean> {
    return (await this.log.latest()).get(id)?.view.contains(position) ?? false;
  }

  async get(id: string): Promise<City | undefined> {
    return (await this.log.latest()).get(id)?.view.city;
  }

  /** By name. */
  async all(): Promise<City[]> {
    return [...(await this.log.latest()).values()]
      .map(({ view }) => view.city)
      .sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id));
  }

  async save(id: string, payload: CityPayload, by: string): Promise<City> {
    const saved = await this.log.save(id, {
      by,
      expected: payload.version,
      value: (before) => toStored(payload, payload.speeds ?? before?.speeds ?? STARTING_SPEEDS),
    });
    return saved.city;
  }

  history(id: string, query: ChangesQuery): Promise<Page<Step<CitySummary>>> {
    return this.log.history(id, query, 'outline');
  }
}
