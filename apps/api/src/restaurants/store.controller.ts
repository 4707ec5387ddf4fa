import { StoreOpenPayload, StorePayload, type Restaurant } from '@frp/core';
import { Body, Controller, Delete, Get, Patch, Put, UseInterceptors } from '@nestjs/common';
import { Access, Caller, type Principal } from '../common/access';
import { Photo, PhotoUpload } from '../photos/photo-upload';
import { RestaurantsService } from './restaurants.service';

/** No route here takes a store's id, so a partner can reach only their own. */
@Controller('store')
@Access('restaurant')
export class StoreController {
  constructor(private readonly restaurants: RestaurantsService) {}

  @Get()
  read(@Caller() owner: Principal): Promise<Restaurant> {
    return this.restaurants.own(owner.id);
  }

  @Put()
  save(@Caller() owner: Principal, @Body() store: StorePayload): Promise<Restaurant> {
    return this.restaurants.save(owner.id, store);
  }

  @Patch()
  setOpen(@Caller() owner: Principal, @Body() { open }: StoreOpenPayload): Promise<Restaurant> {
    return this.restaurants.setOpen(owner.id, open);
  }

  @Put('photo')
  @UseInterceptors(PhotoUpload)
  setPhoto(@Caller() owner: Principal, @Photo() photo: Buffer): Promise<Restaurant> {
    return this.restaurants.setPhoto(owner.id, photo);
  }

  @Delete('photo')
  removePhoto(@Caller() owner: Principal): Promise<Restaurant> {
    return this.restaurants.setPhoto(owner.id, null);
  }
}
