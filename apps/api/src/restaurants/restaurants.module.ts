import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';
import { AccountsModule } from '../accounts/accounts.module';
import { CitiesModule } from '../cities/cities.module';
import { PhotosModule } from '../photos/photos.module';
import { RestaurantDirectory } from './restaurant-directory';
import { RestaurantsController } from './restaurants.controller';
import { RestaurantsService } from './restaurants.service';
import { RestaurantRecord, RestaurantSchema } from './schemas/restaurant.schema';
import { RestaurantRevision, RestaurantRevisionSchema } from './schemas/revision.schema';
import { StoreController } from './store.controller';

@Module({
  imports: [
    MongooseModule.forFeature([
      { name: RestaurantRecord.name, schema: RestaurantSchema },
      { name: RestaurantRevision.name, schema: RestaurantRevisionSchema },
    ]),
    AccountsModule,
    CitiesModule,
    PhotosModule,
  ],
  controllers: [RestaurantsController, StoreController],
  providers: [RestaurantDirectory, RestaurantsService],
  exports: [RestaurantsService],
})
export class RestaurantsModule {}
