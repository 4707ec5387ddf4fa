import { CityKey, CityPayload, type City, type Page } from '@frp/core';
import { Body, Controller, Get, Param, Put } from '@nestjs/common';
import { Access, Caller, type Principal } from '../common/access';
import { CitiesService } from './cities.service';

@Controller()
export class CitiesController {
  constructor(private readonly cities: CitiesService) {}

  @Get('cities')
  @Access()
  async list(): Promise<Page<City>> {
    return { items: await this.cities.all() };
  }

  @Put('admin/cities/:city')
  @Access('admin')
  save(
    @Param() { city }: CityKey,
    @Body() payload: CityPayload,
    @Caller() caller: Principal,
  ): Promise<City> {
    return this.cities.save(city, payload, caller.id);
  }
}
