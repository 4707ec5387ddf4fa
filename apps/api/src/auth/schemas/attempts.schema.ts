import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';

@Schema({ collection: 'attempts', versionKey: false })
export class AttemptsRecord {
  @Prop() _id!: string;
  @Prop({ required: true }) count!: number;
  @Prop({ required: true, expires: 0 }) expiresAt!: Date;
}

export const AttemptsSchema = SchemaFactory.createForClass(AttemptsRecord);
