import { isBlocked, type User } from '@frp/core';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { OnAccountChanged } from '../accounts/account-events';
import { AccountsService } from '../accounts/accounts.service';
import { AddressesService } from '../accounts/addresses.service';
import { ResetsService } from '../auth/resets.service';
import { ChatService } from '../chat/chat.service';
import { Sweeper } from '../common/sweeper';
import { DriversService } from '../drivers/drivers.service';
import { MenusService } from '../menus/menus.service';
import { OrdersService } from '../orders/orders.service';
import { QuotesService } from '../quotes/quotes.service';
import { RestaurantsService } from '../restaurants/restaurants.service';

const SWEEP_MS = 1000;

/** Winds down a blocked account's orders, and erases a deleted one once it has none under way. */
@Injectable()
export class DeletionService implements OnApplicationBootstrap {
  constructor(
    private readonly accounts: AccountsService,
    private readonly addresses: AddressesService,
    private readonly resets: ResetsService,
    private readonly chat: ChatService,
    private readonly drivers: DriversService,
    private readonly menus: MenusService,
    private readonly orders: OrdersService,
    private readonly quotes: QuotesService,
    private readonly restaurants: RestaurantsService,
    private readonly sweeper: Sweeper,
  ) {}

  onApplicationBootstrap(): void {
    this.sweeper.every('deletion', SWEEP_MS, async () => {
      await Promise.all((await this.accounts.windingDown()).map((user) => this.finish(user)));
    });
  }

  @OnAccountChanged()
  async windDown(user: User): Promise<void> {
    if (isBlocked(user)) await this.orders.windDown(user);
  }

  /** Safe to repeat, and the mark comes off last, so a crash midway leaves nothing behind. */
  private async finish(user: User): Promise<void> {
    await this.windDown(user);
    if (user.status === 'deletion_requested') {
      if (await this.orders.hasActive(user)) return;
      await this.erase(user);
    }
    await this.accounts.woundDown(user);
  }

  /** Chat and menus are found through orders and the store, so they go before those. */
  private async erase(user: User): Promise<void> {
    await this.chat.erase(user);
    await this.orders.erase(user);
    const byOwner = [this.quotes, this.drivers, this.menus, this.restaurants];
    for (const holder of [...byOwner, this.addresses, this.resets, this.accounts]) {
      await holder.erase(user.id);
    }
  }
}
