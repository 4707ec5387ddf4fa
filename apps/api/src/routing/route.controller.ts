import { RouteQuery, type Route } from '@frp/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Access } from '../common/access';
import { RouteService } from './route.service';

@Controller('route')
export class RouteController {
  constructor(private readonly routes: RouteService) {}

  @Get()
  @Access()
  route(@Query() { from, to, vehicleType = 'car' }: RouteQuery): Promise<Route> {
    return this.routes.route(from, to, vehicleType);
  }
}
