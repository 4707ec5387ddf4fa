import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';
import { AccountsModule } from '../accounts/accounts.module';
import { DriversModule } from '../drivers/drivers.module';
import { PaymentsModule } from '../payments/payments.module';
import { QuotesModule } from '../quotes/quotes.module';
import { ActiveOrders } from './active-orders';
import { AdminOrdersController } from './admin-orders.controller';
import { BookingService } from './booking.service';
import { OrderLifecycle } from './order-lifecycle';
import { OrderLists } from './order-lists';
import { OrderOffers } from './order-offers';
import { OrderStore } from './order-store';
import { OrdersController } from './orders.controller';
import { OrdersService } from './orders.service';
import { ORDER_MODEL, OrderSchema } from './schemas/order.schema';

@Module({
  imports: [
    AccountsModule,
    DriversModule,
    PaymentsModule,
    QuotesModule,
    MongooseModule.forFeature([{ name: ORDER_MODEL, schema: OrderSchema }]),
  ],
  controllers: [AdminOrdersController, OrdersController],
  providers: [
    ActiveOrders,
    BookingService,
    OrderLifecycle,
    OrderLists,
    OrderOffers,
    OrderStore,
    OrdersService,
  ],
  exports: [ActiveOrders, OrderLists, OrderOffers, OrdersService],
})
export class OrdersModule {}
