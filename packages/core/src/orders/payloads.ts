import type { Point } from '../basics/geo';
import { LIMITS } from '../basics/limits';
import { PARCEL_SIZES, VEHICLE_TYPES, type ParcelSize, type VehicleType } from '../fares/models';
import * as rule from '../input';
import { Field, FieldWhen, OptionalField, PageQuery } from '../input';
import {
  GATEWAY_MODES,
  ORDER_TYPES,
  PAYMENT_METHODS,
  type GatewayMode,
  type OrderType,
  type PaymentMethod,
} from './models';
import { STEPS, type Step } from './steps';

const forFood = ({ type }: Record<string, unknown>): boolean => type === 'food';
const forTrips = (fields: Record<string, unknown>): boolean => !forFood(fields);

export const orderNote = rule.text({ max: LIMITS.noteChars, mayBeEmpty: true, multiline: true });
export const parcelDescription = rule.text({ max: LIMITS.noteChars });

export class CartLinePayload {
  @Field(rule.id) menuItemId!: string;
  @Field(rule.integer(1, LIMITS.itemMaxQty)) qty!: number;
}

export class QuotePayload {
  @Field(rule.oneOf(ORDER_TYPES)) type!: OrderType;
  @FieldWhen(forTrips, rule.point) pickup?: Point;
  @Field(rule.point) dropoff!: Point;
  @FieldWhen(forFood, rule.id) restaurantId?: string;
  @FieldWhen(forFood, rule.listOf(rule.nested(CartLinePayload), 1, LIMITS.cartLines))
  items?: CartLinePayload[];
}

export class RecipientPayload {
  @Field(rule.personName) name!: string;
  @Field(rule.mobile) mobile!: string;
}

/** Which of the optional fields are required depends on the quote's type. */
export class OrderPayload {
  @Field(rule.id) quoteId!: string;
  @Field(rule.oneOf(PAYMENT_METHODS)) paymentMethod!: PaymentMethod;
  @OptionalField(orderNote) note?: string;
  @OptionalField(rule.id) retryOf?: string;
  @OptionalField(rule.oneOf(VEHICLE_TYPES)) vehicleType?: VehicleType;
  @OptionalField(rule.oneOf(PARCEL_SIZES)) parcelSize?: ParcelSize;
  @OptionalField(rule.nested(RecipientPayload)) recipient?: RecipientPayload;
  @OptionalField(parcelDescription) description?: string;
}

export class OrdersQuery extends PageQuery {
  @OptionalField(rule.spelledOut(rule.flag)) active?: boolean;
}

export class StepPayload {
  @Field(rule.clientId) stepId!: string;
  @Field(rule.oneOf(STEPS)) step!: Step;
  @OptionalField(orderNote) reason?: string;
}

export class AdminCancelPayload {
  @Field(rule.text({ max: LIMITS.noteChars })) reason!: string;
}

export class GatewayPayload {
  @Field(rule.oneOf(GATEWAY_MODES)) mode!: GatewayMode;
}

export class OnlinePayload {
  @Field(rule.flag) online!: boolean;
  @OptionalField(rule.latitude) lat?: number;
  @OptionalField(rule.longitude) lng?: number;
}

export class JobResponsePayload {
  @Field(rule.id) offerId!: string;
  @Field(rule.flag) accept!: boolean;
}

export class MessagePayload {
  @Field(rule.text({ max: LIMITS.messageChars, multiline: true })) text!: string;
  @OptionalField(rule.clientId) messageId?: string;
}
