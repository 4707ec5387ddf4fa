import type { CartLinePayload, Menu, MenuItem, OrderItem } from '@frp/core';
import { Injectable } from '@nestjs/common';
import type { Principal } from '../common/access';
import { PhotosService } from '../photos/photos.service';
import { RestaurantsService } from '../restaurants/restaurants.service';
import { confirmLines, priceLines } from './cart-check';
import { attachPhoto, found, type MenuEdit } from './menu-edits';
import { MenuShelf } from './menu-shelf';

@Injectable()
export class MenusService {
  constructor(
    private readonly shelf: MenuShelf,
    private readonly restaurants: RestaurantsService,
    private readonly photos: PhotosService,
  ) {}

  async json(restaurantId: string, viewer: Principal): Promise<Buffer> {
    await this.restaurants.visible(restaurantId, viewer);
    return (await this.shelf.read(restaurantId)).json;
  }

  async priceCart(restaurantId: string, cart: readonly CartLinePayload[]): Promise<OrderItem[]> {
    return priceLines((await this.shelf.read(restaurantId)).menu, cart);
  }

  async confirmCart(restaurantId: string, lines: readonly OrderItem[]): Promise<void> {
    confirmLines((await this.shelf.read(restaurantId)).menu, lines);
  }

  async own(ownerId: string): Promise<Menu> {
    const { id } = await this.restaurants.own(ownerId);
    return (await this.shelf.read(id)).menu;
  }

  async edit<T>(ownerId: string, edit: MenuEdit<T>): Promise<T> {
    const { id } = await this.restaurants.own(ownerId);
    return this.shelf.edit(id, (menu) => edit(menu, id));
  }

  /** Makes an edit that removes items, and then removes their photos. */
  async remove(ownerId: string, removal: MenuEdit<MenuItem[]>): Promise<void> {
    const removed = await this.edit(ownerId, removal);
    await this.photos.remove(removed.map(({ photoUrl }) => photoUrl));
  }

  async setPhoto(ownerId: string, itemId: string, bytes: Buffer | null): Promise<MenuItem> {
    await this.photos.replace(bytes && { ownerId, use: 'item', bytes }, (photoUrl) =>
      this.edit(ownerId, attachPhoto(itemId, photoUrl)),
    );
    return found((await this.own(ownerId)).items, itemId);
  }

  async erase(ownerId: string): Promise<void> {
    if (!(await this.restaurants.ofOwner(ownerId))) return;
    await this.remove(ownerId, (menu) => {
      menu.categories = [];
      return menu.items.splice(0);
    });
  }
}
