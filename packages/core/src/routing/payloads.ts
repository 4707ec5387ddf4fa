import type { LatLng } from '../basics/geo';
import { VEHICLE_TYPES, type VehicleType } from '../fares/models';
import { Field, oneOf, OptionalField, positionPair } from '../input';

export class RouteQuery {
  @Field(positionPair) from!: LatLng;
  @Field(positionPair) to!: LatLng;
  @OptionalField(oneOf(VEHICLE_TYPES)) vehicleType?: VehicleType;
}
