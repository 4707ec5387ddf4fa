import { Module } from '@nestjs/common';
import { CitiesModule } from '../cities/cities.module';
import { PlacesModule } from '../places/places.module';
import { RoutingModule } from '../routing/routing.module';
import { BasemapController } from './basemap.controller';
import { BasemapService } from './basemap.service';

@Module({
  imports: [CitiesModule, PlacesModule, RoutingModule],
  controllers: [BasemapController],
  providers: [BasemapService],
})
export class BasemapModule {}
