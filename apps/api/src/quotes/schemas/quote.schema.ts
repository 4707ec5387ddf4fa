import type { OrderItem, OrderType, Point, QuoteOption } from '@frp/core';
import { Prop, Schema, SchemaFactory } from '@nestjs/mongoose';

/** A lapsed quote is kept this long, so that booking it is told "expired" and not "not found". */
const KEEP_EXPIRED_S = 24 * 60 * 60;

export interface QuotedRestaurant {
  id: string;
  ownerId: string;
  name: string;
}

@Schema({ collection: 'quotes', versionKey: false })
export class QuoteRecord {
  @Prop(String) _id!: string;
  @Prop({ type: String, index: true }) customerId!: string;
  @Prop(String) type!: OrderType;
  @Prop(String) city!: string;
  @Prop({ type: Object }) pickup!: Point;
  @Prop({ type: Object }) dropoff!: Point;
  @Prop({ type: [Object], default: undefined }) options!: QuoteOption[];
  @Prop({ type: Object }) restaurant?: QuotedRestaurant;
  @Prop({ type: [Object], default: undefined }) items?: OrderItem[];
  @Prop({ type: Date, expires: KEEP_EXPIRED_S }) expiresAt!: Date;
}

export const QuoteSchema = SchemaFactory.createForClass(QuoteRecord).index(
  { 'restaurant.ownerId': 1 },
  { sparse: true },
);
