import type { Message } from '@frp/core';
import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';

@Schema({ collection: 'messages', versionKey: false })
export class MessageRecord {
  /** A sort key, so that ids run in the order of sending. */
  @Prop(String) _id!: string;
  @Prop(String) orderId!: string;
  @Prop(String) senderId!: string;
  /** The customer and the driver of the time: a later driver does not read it. */
  @Prop([String]) parties!: string[];
  @Prop(String) text!: string;
  @Prop(Date) sentAt!: Date;
  @Prop(String) messageId?: string;
}

export const MessageSchema = SchemaFactory.createForClass(MessageRecord)
  .index({ parties: 1, orderId: 1, _id: 1 })
  .index(
    { orderId: 1, senderId: 1, messageId: 1 },
    { unique: true, partialFilterExpression: { messageId: { $exists: true } } },
  );

export const toMessage = (record: MessageRecord): Message => ({
  id: record._id,
  orderId: record.orderId,
  senderId: record.senderId,
  text: record.text,
  sentAt: record.sentAt.toISOString(),
  messageId: record.messageId,
});
