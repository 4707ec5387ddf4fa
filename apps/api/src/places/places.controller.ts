import {
  PlaceSearchQuery,
  position,
  PositionQuery,
  type LabelledPoint,
  type LatLng,
  type PlaceResults,
} from '@frp/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Access } from '../common/access';
import { Failure } from '../common/failure';
import { PlacesService } from './places.service';

/** Refuses half a position, and (0, 0). */
function positionOf({ lat, lng }: Partial<LatLng>): LatLng {
  const reading = position({ lat, lng });
  if (reading.ok) return reading.value;
  throw Failure.onField('invalid', lng === undefined ? 'lng' : 'lat', reading.error);
}

@Controller('places')
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get()
  @Access()
  search(@Query() query: PlaceSearchQuery): PlaceResults {
    const anywhere = query.lat === undefined && query.lng === undefined;
    return this.places.search(query.q, anywhere ? undefined : positionOf(query));
  }

  @Get('reverse')
  @Access()
  reverse(@Query() query: PositionQuery): Promise<LabelledPoint> {
    return this.places.reverse(positionOf(query));
  }
}
