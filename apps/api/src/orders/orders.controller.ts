import { OrderPayload, OrdersQuery, StepPayload, type Order, type Page } from '@frp/core';
import { Body, Controller, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { Access, Caller, type Principal } from '../common/access';
import { IdPipe } from '../common/id.pipe';
import { BookingService } from './booking.service';
import { OrderLists } from './order-lists';
import { OrdersService } from './orders.service';

@Controller('orders')
export class OrdersController {
  constructor(
    private readonly orders: OrdersService,
    private readonly booking: BookingService,
    private readonly lists: OrderLists,
  ) {}

  @Post()
  @Access('customer')
  place(@Caller() caller: Principal, @Body() payload: OrderPayload): Promise<Order> {
    return this.booking.place(caller, payload);
  }

  @Get()
  @Access()
  list(@Caller() caller: Principal, @Query() query: OrdersQuery): Promise<Page<Order>> {
    return this.lists.own(caller, query);
  }

  @Get(':id')
  @Access()
  get(@Caller() caller: Principal, @Param('id', IdPipe) id: string): Promise<Order> {
    return this.orders.getWithLocation(caller, id);
  }

  @Post(':id/cancel')
  @HttpCode(200)
  @Access('customer')
  cancel(@Caller() caller: Principal, @Param('id', IdPipe) id: string): Promise<Order> {
    return this.orders.cancel(caller, id);
  }

  @Post(':id/steps')
  @HttpCode(200)
  @Access('driver', 'restaurant')
  step(
    @Caller() caller: Principal,
    @Param('id', IdPipe) id: string,
    @Body() payload: StepPayload,
  ): Promise<Order> {
    return this.orders.step(caller, id, payload);
  }
}
