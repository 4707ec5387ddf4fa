import type { Address } from '@frp/core';
import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';
import type { Types } from 'mongoose';

@Schema({ collection: 'addresses', versionKey: false })
export class AddressRecord {
  _id!: Types.ObjectId;
  @Prop({ required: true, index: true }) userId!: string;
  @Prop({ required: true }) label!: string;
  @Prop({ required: true }) text!: string;
  @Prop({ required: true }) lat!: number;
  @Prop({ required: true }) lng!: number;
}

export const AddressSchema = SchemaFactory.createForClass(AddressRecord);

export const toAddress = ({ _id, userId, label, text, lat, lng }: AddressRecord): Address => ({
  id: _id.toHexString(),
  userId,
  label,
  text,
  lat,
  lng,
});
