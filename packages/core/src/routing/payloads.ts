import type { LatLng } from '../basics/geo';
import { VEHICLE_TYPES, type VehicleType } from '../fares/models';
import { Field, integer, oneOf, OptionalField, positionPair, spelledOut } from '../input';
import { BASEMAP_MAX_ZOOM } from './basemap';

export class RouteQuery {
  @Field(positionPair) from!: LatLng;
  @Field(positionPair) to!: LatLng;
  @OptionalField(oneOf(VEHICLE_TYPES)) vehicleType?: VehicleType;
}

const tileIndex = spelledOut(integer(0, 2 ** BASEMAP_MAX_ZOOM - 1));

export class TileAddress {
  @Field(spelledOut(integer(0, BASEMAP_MAX_ZOOM))) z!: number;
  @Field(tileIndex) x!: number;
  @Field(tileIndex) y!: number;
}
