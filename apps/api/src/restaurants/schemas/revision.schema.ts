import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';

/** One record: the last revision given to a restaurant. */
@Schema({ collection: 'restaurantRevisions', versionKey: false })
export class RestaurantRevision {
  @Prop() _id!: string;
  @Prop() last!: number;
}

export const RestaurantRevisionSchema = SchemaFactory.createForClass(RestaurantRevision);
