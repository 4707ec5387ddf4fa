import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';
import { CitiesModule } from '../cities/cities.module';
import { DriversModule } from '../drivers/drivers.module';
import { FaresModule } from '../fares/fares.module';
import { MenusModule } from '../menus/menus.module';
import { RestaurantsModule } from '../restaurants/restaurants.module';
import { RoutingModule } from '../routing/routing.module';
import { QuotePricer } from './quote-pricer';
import { QuotesController } from './quotes.controller';
import { QuotesService } from './quotes.service';
import { QuoteRecord, QuoteSchema } from './schemas/quote.schema';

@Module({
  imports: [
    CitiesModule,
    DriversModule,
    FaresModule,
    MenusModule,
    RestaurantsModule,
    RoutingModule,
    MongooseModule.forFeature([{ name: QuoteRecord.name, schema: QuoteSchema }]),
  ],
  controllers: [QuotesController],
  providers: [QuotePricer, QuotesService],
  exports: [QuotesService],
})
export class QuotesModule {}
