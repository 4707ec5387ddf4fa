import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';
import type { Types } from 'mongoose';

/** One sign-in on one device. */
@Schema({ collection: 'sessions', versionKey: false })
export class SessionRecord {
  _id!: Types.ObjectId;
  @Prop({ required: true, index: true }) userId!: string;
  /** Of the newest refresh token, and of the one before it in case that reply was lost. */
  @Prop({ type: [String], index: true }) tokenHashes!: string[];
  @Prop({ index: true, sparse: true }) endedAt?: Date;
  @Prop({ required: true, expires: 0 }) expiresAt!: Date;
}

export const SessionSchema = SchemaFactory.createForClass(SessionRecord);
