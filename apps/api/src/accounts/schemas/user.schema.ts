import type { Role, User, UserStatus, VehicleType } from '@frp/core';
import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';
import type { Types } from 'mongoose';

@Schema({ collection: 'users', versionKey: false })
export class UserRecord {
  _id!: Types.ObjectId;
  @Prop({ type: String, required: true }) role!: Role;
  @Prop({ type: String, required: true }) status!: UserStatus;
  @Prop({ required: true }) name!: string;
  @Prop({ unique: true, sparse: true }) mobile?: string;
  @Prop({ unique: true, sparse: true }) email?: string;
  @Prop() passwordHash?: string;
  @Prop({ type: String }) vehicleType?: VehicleType;
  @Prop() plate?: string;
  @Prop({ required: true }) createdAt!: Date;
  @Prop() deletionRequestedAt?: Date;
  @Prop() erasedAt?: Date;
  /** Set with a suspension or deletion request, until its orders have been dealt with. */
  @Prop({ index: true, sparse: true }) windingDown?: true;
}

export const UserSchema = SchemaFactory.createForClass(UserRecord)
  .index({ role: 1, _id: -1 })
  .index({ status: 1, _id: -1 });

export const toUser = (record: UserRecord): User => ({
  id: record._id.toHexString(),
  role: record.role,
  name: record.name,
  mobile: record.mobile ?? '',
  email: record.email ?? '',
  status: record.status,
  createdAt: record.createdAt.toISOString(),
  vehicleType: record.vehicleType,
  plate: record.plate,
  deletionRequestedAt: record.deletionRequestedAt?.toISOString(),
  erasedAt: record.erasedAt?.toISOString(),
});
