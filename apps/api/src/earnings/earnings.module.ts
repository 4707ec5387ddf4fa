import { Module } from '@nestjs/common';
import { CitiesModule } from '../cities/cities.module';
import { OrdersModule } from '../orders/orders.module';
import { EarningsController } from './earnings.controller';
import { EarningsService } from './earnings.service';

@Module({
  imports: [CitiesModule, OrdersModule],
  controllers: [EarningsController],
  providers: [EarningsService],
})
export class EarningsModule {}
