import { CategoryChangePayload, CategoryPayload, ItemChangePayload, ItemPayload } from '@frp/core';
import type { Menu, MenuCategory, MenuItem } from '@frp/core';
import { Body, Controller, Delete, Get, HttpCode, Param, Patch } from '@nestjs/common';
import { Post, Put, UseInterceptors } from '@nestjs/common';
import { Access, Caller, type Principal } from '../common/access';
import { IdPipe } from '../common/id.pipe';
import { Photo, PhotoUpload } from '../photos/photo-upload';
import * as edits from './menu-edits';
import { MenusService } from './menus.service';

/** Ids are looked up in the caller's own menu, so another's are simply not found. */
@Controller('store')
@Access('restaurant')
export class OwnMenuController {
  constructor(private readonly menus: MenusService) {}

  @Get('menu')
  read(@Caller() owner: Principal): Promise<Menu> {
    return this.menus.own(owner.id);
  }

  @Post('categories')
  addCategory(
    @Caller() owner: Principal,
    @Body() category: CategoryPayload,
  ): Promise<MenuCategory> {
    return this.menus.edit(owner.id, edits.addCategory(category));
  }

  @Patch('categories/:id')
  changeCategory(
    @Caller() owner: Principal,
    @Param('id', IdPipe) id: string,
    @Body() changes: CategoryChangePayload,
  ): Promise<MenuCategory> {
    return this.menus.edit(owner.id, edits.changeCategory(id, changes));
  }

  @Delete('categories/:id')
  @HttpCode(204)
  removeCategory(@Caller() owner: Principal, @Param('id', IdPipe) id: string): Promise<void> {
    return this.menus.remove(owner.id, edits.removeCategory(id));
  }

  @Post('items')
  addItem(@Caller() owner: Principal, @Body() item: ItemPayload): Promise<MenuItem> {
    return this.menus.edit(owner.id, edits.addItem(item));
  }

  @Patch('items/:id')
  changeItem(
    @Caller() owner: Principal,
    @Param('id', IdPipe) id: string,
    @Body() changes: ItemChangePayload,
  ): Promise<MenuItem> {
    return this.menus.edit(owner.id, edits.changeItem(id, changes));
  }

  @Delete('items/:id')
  @HttpCode(204)
  removeItem(@Caller() owner: Principal, @Param('id', IdPipe) id: string): Promise<void> {
    return this.menus.remove(owner.id, edits.removeItem(id));
  }

  @Put('items/:id/photo')
  @UseInterceptors(PhotoUpload)
  setPhoto(
    @Caller() owner: Principal,
    @Param('id', IdPipe) id: string,
    @Photo() photo: Buffer,
  ): Promise<MenuItem> {
    return this.menus.setPhoto(owner.id, id, photo);
  }

  @Delete('items/:id/photo')
  removePhoto(@Caller() owner: Principal, @Param('id', IdPipe) id: string): Promise<MenuItem> {
    return this.menus.setPhoto(owner.id, id, null);
  }
}
