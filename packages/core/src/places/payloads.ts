import { searchText } from '../input/paging';
import { Field, OptionalField } from '../input/payload';
import { latitude, longitude } from '../input/position';
import { spelledOut } from '../input/readers';

export class PositionQuery {
  @Field(spelledOut(latitude)) lat!: number;
  @Field(spelledOut(longitude)) lng!: number;
}

export class PlaceSearchQuery {
  @Field(searchText) q!: string;
  @OptionalField(spelledOut(latitude)) lat?: number;
  @OptionalField(spelledOut(longitude)) lng?: number;
}
