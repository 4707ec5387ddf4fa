import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { DriverApprovalsController } from './driver-approvals.controller';
import { RestaurantsModule } from '../restaurants/restaurants.module';
import { RestaurantApprovalsController } from './restaurant-approvals.controller';

@Module({
  imports: [AccountsModule, RestaurantsModule],
  controllers: [DriverApprovalsController, RestaurantApprovalsController],
})
export class ApprovalsModule {}
