import { Module } from '@nestjs/common';
import { CitiesModule } from '../cities/cities.module';
import { LiveMap } from './live-map';
import { RoadsService } from './roads.service';
import { RouteController } from './route.controller';
import { RouteService } from './route.service';

@Module({
  imports: [CitiesModule],
  controllers: [RouteController],
  providers: [LiveMap, RoadsService, RouteService],
  exports: [LiveMap, RouteService],
})
export class RoutingModule {}
