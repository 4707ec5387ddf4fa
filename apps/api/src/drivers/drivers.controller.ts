import { OnlinePayload, type Driver } from '@frp/core';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { Access, Caller, type Principal } from '../common/access';
import { DriversService } from './drivers.service';

@Controller('drivers/me')
export class DriversController {
  constructor(private readonly drivers: DriversService) {}

  @Get()
  @Access('driver')
  get(@Caller() caller: Principal): Promise<Driver> {
    return this.drivers.get(caller.id);
  }

  @Put('online')
  @Access('driver')
  setOnline(@Caller() caller: Principal, @Body() payload: OnlinePayload): Promise<Driver> {
    return this.drivers.setOnline(caller.id, payload);
  }
}
