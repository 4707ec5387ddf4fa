import {
  FareTableKey,
  FareTablePayload,
  FareTablesQuery,
  type FareTable,
  type Page,
} from '@frp/core';
import { Body, Controller, Get, Param, Put, Query } from '@nestjs/common';
import { Access, Caller, type Principal } from '../common/access';
import { FaresService } from './fares.service';

@Controller()
export class FaresController {
  constructor(private readonly fares: FaresService) {}

  @Get('fare-tables')
  @Access()
  async list(@Query() { city }: FareTablesQuery): Promise<Page<FareTable>> {
    return { items: await (city ? this.fares.tablesFor(city) : this.fares.all()) };
  }

  @Put('admin/fare-tables/:city/:vehicleType')
  @Access('admin')
  save(
    @Param() key: FareTableKey,
    @Body() payload: FareTablePayload,
    @Caller() caller: Principal,
  ): Promise<FareTable> {
    return this.fares.save(key, payload, caller.id);
  }
}
