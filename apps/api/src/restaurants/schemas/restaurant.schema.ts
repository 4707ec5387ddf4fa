import type { OpeningHours, UserStatus } from '@frp/core';
import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';
import type { Types } from 'mongoose';

@Schema({ collection: 'restaurants', versionKey: false })
export class RestaurantRecord {
  _id!: Types.ObjectId;
  @Prop({ required: true, unique: true }) ownerId!: string;
  /** A copy of the owner's: the store is approved while it is `active`. */
  @Prop({ type: String, required: true }) ownerStatus!: UserStatus;
  @Prop() name!: string;
  @Prop({ type: String, default: null }) photoUrl!: string | null;
  @Prop() addressText!: string;
  @Prop() lat!: number;
  @Prop() lng!: number;
  @Prop() open!: boolean;
  @Prop({ type: Object }) hours!: OpeningHours[];
  /** Rises with each write to any restaurant, in the order of their commits. */
  @Prop({ required: true, index: true }) revision!: number;
  /** The emptied record stays, so that every server learns that the store is gone. */
  @Prop() erased?: true;
}

export const RestaurantSchema = SchemaFactory.createForClass(RestaurantRecord).index({
  ownerStatus: 1,
  _id: -1,
});
