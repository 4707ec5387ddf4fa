import { PageQuery, type Earnings } from '@frp/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Access, Caller, type Principal } from '../common/access';
import { EarningsService } from './earnings.service';

@Controller('earnings')
export class EarningsController {
  constructor(private readonly earnings: EarningsService) {}

  @Get()
  @Access('driver')
  list(@Caller() caller: Principal, @Query() query: PageQuery): Promise<Earnings> {
    return this.earnings.of(caller, query);
  }
}
