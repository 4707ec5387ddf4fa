import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';

@Schema({ collection: 'resets', versionKey: false })
export class ResetRecord {
  /** The user's id: an account has one reset at a time. */
  @Prop() _id!: string;
  @Prop({ required: true, expires: '7d' }) requestedAt!: Date;
  /** An administrator has to give this one's code. */
  @Prop({ required: true }) waiting!: boolean;
  @Prop() codeHash?: string;
  @Prop() codeExpiresAt?: Date;
  @Prop() tries?: number;
}

export const ResetSchema = SchemaFactory.createForClass(ResetRecord);
