import { PingsPayload } from '@frp/core';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { Access, Caller, type Principal } from '../common/access';
import { TrackingService } from './tracking.service';

@Controller('drivers/me/locations')
export class TrackingController {
  constructor(private readonly tracking: TrackingService) {}

  @Post()
  @HttpCode(204)
  @Access('driver')
  record(@Caller() caller: Principal, @Body() { pings }: PingsPayload): Promise<void> {
    return this.tracking.record(caller.id, pings);
  }
}
