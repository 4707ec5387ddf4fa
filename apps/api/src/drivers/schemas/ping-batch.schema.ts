import { LIMITS } from '@frp/core';
import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';
import type { Position } from './driver.schema';

export interface Ping extends Position {
  driverId: string;
}

/** The pings that one server took in a few milliseconds. One insert carries them to the others. */
@Schema({ collection: 'pingbatches', versionKey: false })
export class PingBatch {
  @Prop(String) _id!: string;
  @Prop({ type: Date, expires: LIMITS.positionFreshS }) storedAt!: Date;
  @Prop({ type: [Object], default: undefined }) pings!: Ping[];
}

export const PingBatchSchema = SchemaFactory.createForClass(PingBatch);
