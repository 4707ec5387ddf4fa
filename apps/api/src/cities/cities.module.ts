import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';
import { CitiesController } from './cities.controller';
import { CitiesService } from './cities.service';
import { CITY_VERSION, CityVersionSchema } from './schemas/city.schema';

@Module({
  imports: [MongooseModule.forFeature([{ name: CITY_VERSION, schema: CityVersionSchema }])],
  controllers: [CitiesController],
  providers: [CitiesService],
  exports: [CitiesService],
})
export class CitiesModule {}
