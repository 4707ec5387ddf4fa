import type { LatLng, VehicleType } from '@frp/core';
import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';

export interface Position extends LatLng {
  heading: number;
  at: Date;
}

/** Indexed by id alone: every ping rewrites it, and nearness is answered by the driver map. */
@Schema({ collection: 'drivers', versionKey: false })
export class DriverRecord {
  /** The user's id. */
  @Prop(String) _id!: string;
  @Prop(String) vehicleType!: VehicleType;
  @Prop(String) plate!: string;
  @Prop(Boolean) approved!: boolean;
  @Prop({ type: Boolean, default: false }) online!: boolean;
  @Prop({ type: Object }) position?: Position;
}

export const DriverSchema = SchemaFactory.createForClass(DriverRecord);
