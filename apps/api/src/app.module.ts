import { Module, type DynamicModule } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module';
import { ApprovalsModule } from './approvals/approvals.module';
import { AuthModule } from './auth/auth.module';
import { BasemapModule } from './basemap/basemap.module';
import { ChatModule } from './chat/chat.module';
import { CitiesModule } from './cities/cities.module';
import { DeletionModule } from './deletion/deletion.module';
import { DispatchModule } from './dispatch/dispatch.module';
import { DriversModule } from './drivers/drivers.module';
import { EarningsModule } from './earnings/earnings.module';
import { FaresModule } from './fares/fares.module';
import { HealthModule } from './health/health.module';
import { MenusModule } from './menus/menus.module';
import { OrdersModule } from './orders/orders.module';
import { PaymentsModule } from './payments/payments.module';
import { PhotosModule } from './photos/photos.module';
import { PlacesModule } from './places/places.module';
import { QuotesModule } from './quotes/quotes.module';
import { RealtimeModule } from './realtime/realtime.module';
import { RestaurantsModule } from './restaurants/restaurants.module';
import { RoutingModule } from './routing/routing.module';
import { TrackingModule } from './tracking/tracking.module';
import { CommonModule } from './common/common.module';
import type { Settings } from './common/settings';
import { databaseModule } from './database/connection';

@Module({
  imports: [
    AccountsModule,
    ApprovalsModule,
    AuthModule,
    BasemapModule,
    ChatModule,
    CitiesModule,
    DeletionModule,
    DispatchModule,
    DriversModule,
    EarningsModule,
    FaresModule,
    HealthModule,
    MenusModule,
    OrdersModule,
    PaymentsModule,
    PhotosModule,
    PlacesModule,
    QuotesModule,
    RealtimeModule,
    RestaurantsModule,
    RoutingModule,
    TrackingModule,
  ],
})
export class AppModule {
  static on(settings: Settings, databaseUri: string): DynamicModule {
    return {
      module: AppModule,
      imports: [CommonModule.with(settings), databaseModule(databaseUri)],
    };
  }
}
