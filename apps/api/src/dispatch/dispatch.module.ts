import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { DriversModule } from '../drivers/drivers.module';
import { OrdersModule } from '../orders/orders.module';
import { DispatchService } from './dispatch.service';
import { Dispatcher } from './dispatcher';

@Module({
  imports: [AccountsModule, DriversModule, OrdersModule],
  providers: [Dispatcher, DispatchService],
  exports: [DispatchService],
})
export class DispatchModule {}
