import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { AuthModule } from '../auth/auth.module';
import { ChatModule } from '../chat/chat.module';
import { DriversModule } from '../drivers/drivers.module';
import { MenusModule } from '../menus/menus.module';
import { OrdersModule } from '../orders/orders.module';
import { QuotesModule } from '../quotes/quotes.module';
import { RestaurantsModule } from '../restaurants/restaurants.module';
import { DeletionController } from './deletion.controller';
import { DeletionService } from './deletion.service';

@Module({
  imports: [
    AccountsModule,
    AuthModule,
    ChatModule,
    DriversModule,
    MenusModule,
    OrdersModule,
    QuotesModule,
    RestaurantsModule,
  ],
  controllers: [DeletionController],
  providers: [DeletionService],
})
export class DeletionModule {}
