import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';

/** An authorisation that no order is yet known to own. Written before the gateway is asked. */
@Schema({ collection: 'holds', versionKey: false })
export class HoldRecord {
  /** The id that its order has, or would have had. */
  @Prop(String) _id!: string;
  @Prop({ type: Date, index: true }) reviewAt!: Date;
}

export const HoldSchema = SchemaFactory.createForClass(HoldRecord);
