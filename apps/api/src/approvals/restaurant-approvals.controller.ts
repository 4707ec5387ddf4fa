import type { ReviewedRestaurant } from '@frp/core';
import { Controller, HttpCode, Param, Post } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service';
import { Access } from '../common/access';
import { IdPipe } from '../common/id.pipe';
import { RestaurantsService } from '../restaurants/restaurants.service';

@Controller('admin/restaurants')
@Access('admin')
export class RestaurantApprovalsController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly restaurants: RestaurantsService,
  ) {}

  @Post(':id/approve')
  @HttpCode(200)
  async approve(@Param('id', IdPipe) id: string): Promise<ReviewedRestaurant> {
    await this.accounts.approve((await this.restaurants.reviewed(id)).ownerId);
    return this.restaurants.reviewed(id);
  }

  @Post(':id/suspend')
  @HttpCode(200)
  async suspend(@Param('id', IdPipe) id: string): Promise<ReviewedRestaurant> {
    await this.accounts.suspend((await this.restaurants.reviewed(id)).ownerId);
    return this.restaurants.reviewed(id);
  }
}
