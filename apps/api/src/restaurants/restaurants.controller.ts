import { RestaurantsQuery, UsersQuery } from '@frp/core';
import type { NearbyRestaurant, Page, Restaurant, ReviewedRestaurant } from '@frp/core';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { Access, Caller, type Principal } from '../common/access';
import { IdPipe } from '../common/id.pipe';
import { RestaurantsService } from './restaurants.service';

@Controller()
export class RestaurantsController {
  constructor(private readonly restaurants: RestaurantsService) {}

  @Get('restaurants')
  @Access()
  near(@Query() query: RestaurantsQuery): Promise<Page<NearbyRestaurant>> {
    return this.restaurants.near(query);
  }

  @Get('restaurants/:id')
  @Access()
  read(@Caller() caller: Principal, @Param('id', IdPipe) id: string): Promise<Restaurant> {
    return this.restaurants.get(id, caller);
  }

  @Get('admin/restaurants')
  @Access('admin')
  forReview(@Query() query: UsersQuery): Promise<Page<ReviewedRestaurant>> {
    return this.restaurants.forReview(query);
  }
}
