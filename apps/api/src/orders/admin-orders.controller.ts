import { AdminCancelPayload, SearchPageQuery, type Order, type Page } from '@frp/core';
import { Body, Controller, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { Access, Caller, type Principal } from '../common/access';
import { IdPipe } from '../common/id.pipe';
import { OrderLists } from './order-lists';
import { OrdersService } from './orders.service';

@Controller('admin/orders')
@Access('admin')
export class AdminOrdersController {
  constructor(
    private readonly orders: OrdersService,
    private readonly lists: OrderLists,
  ) {}

  @Get()
  list(@Caller() caller: Principal, @Query() query: SearchPageQuery): Promise<Page<Order>> {
    return this.lists.active(caller, query);
  }

  @Post(':id/cancel')
  @HttpCode(200)
  cancel(
    @Caller() caller: Principal,
    @Param('id', IdPipe) id: string,
    @Body() { reason }: AdminCancelPayload,
  ): Promise<Order> {
    return this.orders.cancelAsAdmin(caller, id, reason);
  }
}
