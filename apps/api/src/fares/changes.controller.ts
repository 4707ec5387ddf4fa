import {
  ChangesQuery,
  CityKey,
  FareTableKey,
  type Change,
  type CitySummary,
  type Page,
  type Rates,
} from '@frp/core';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service';
import { CitiesService } from '../cities/cities.service';
import type { Step } from '../cities/version-log';
import { Access } from '../common/access';
import { FaresService } from './fares.service';

/** Who changed what, and when. */
@Controller('admin')
export class ChangesController {
  constructor(
    private readonly cities: CitiesService,
    private readonly fares: FaresService,
    private readonly accounts: AccountsService,
  ) {}

  @Get('cities/:city/changes')
  @Access('admin')
  async ofCity(
    @Param() { city }: CityKey,
    @Query() query: ChangesQuery,
  ): Promise<Page<Change<CitySummary>>> {
    return this.withAuthors(await this.cities.history(city, query));
  }

  @Get('fare-tables/:city/:vehicleType/changes')
  @Access('admin')
  async ofTable(
    @Param() key: FareTableKey,
    @Query() query: ChangesQuery,
  ): Promise<Page<Change<Rates>>> {
    return this.withAuthors(await this.fares.history(key, query));
  }

  /** The log holds only ids, so an erased account leaves no name behind in it. */
  private async withAuthors<T>(page: Page<Step<T>>): Promise<Page<Change<T>>> {
    const users = await this.accounts.getMany(page.items.flatMap(({ by }) => by ?? []));
    const authors = users.map(({ id, name, email }) => ({ id, name, email }));
    const items = page.items.map(({ version, at, by, before, value }) => ({
      version,
      at: at.toISOString(),
      by: authors.find(({ id }) => id === by) ?? null,
      before,
      after: value,
    }));
    return { ...page, items };
  }
}
