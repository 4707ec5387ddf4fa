import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';

export interface Movement {
  kind: 'authorised' | 'captured' | 'released';
  /** Nothing for a release. */
  centavos: number;
}

/** The local gateway's own books, which a vendor would keep on its side. */
@Schema({ collection: 'charges', versionKey: false })
export class ChargeRecord {
  /** The order's id. */
  @Prop(String) _id!: string;
  @Prop(String) state!: Movement['kind'];
  @Prop(Number) heldCentavos!: number;
  @Prop({ type: [Object], default: undefined }) movements!: Movement[];
}

export const ChargeSchema = SchemaFactory.createForClass(ChargeRecord);
