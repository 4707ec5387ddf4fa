import type { LatLng, VehicleType } from '@frp/core';
import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';

export interface Position extends LatLng {
  heading: number;
  at: Date;
}

@Schema({ collection: 'drivers', versionKey: false })
export class DriverRecord {
  /** The user's id. */
  @Prop(String) _id!: string;
  @Prop(String) vehicleType!: VehicleType;
  @Prop(String) plate!: string;
  @Prop(Boolean) approved!: boolean;
  @Prop({ type: Boolean, default: false }) online!: boolean;
  /** Up to a minute behind the latest ping. */
  @Prop({ type: Object }) position?: Position;
}

export const DriverSchema = SchemaFactory.createForClass(DriverRecord);
