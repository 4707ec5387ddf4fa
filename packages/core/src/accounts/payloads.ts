import { LIMITS } from '../basics/limits';
import { VEHICLE_TYPES, type VehicleType } from '../fares/models';
import * as rule from '../input';
import { Field, FieldWhen, OptionalField, SearchPageQuery } from '../input';
import { SIGN_UP_ROLES, USER_STATUSES, type SignUpRole, type UserStatus } from './models';

const forDrivers = ({ role }: Record<string, unknown>): boolean => role === 'driver';

export class SignUpPayload {
  @Field(rule.personName) name!: string;
  @Field(rule.mobile) mobile!: string;
  @Field(rule.email) email!: string;
  @Field(rule.newPassword) password!: string;
  @Field(rule.oneOf(SIGN_UP_ROLES)) role!: SignUpRole;
  @FieldWhen(forDrivers, rule.oneOf(VEHICLE_TYPES)) vehicleType?: VehicleType;
  @FieldWhen(forDrivers, rule.plate) plate?: string;
}

export class ResetPayload {
  @Field(rule.login) login!: string;
}

export class SignInPayload extends ResetPayload {
  @Field(rule.password) password!: string;
}

export class ResetConfirmPayload extends ResetPayload {
  @Field(rule.resetCode) code!: string;
  @Field(rule.newPassword) password!: string;
}

export class RefreshPayload {
  @Field(rule.text({ max: 200 })) refreshToken!: string;
}

export class ProfilePayload {
  @OptionalField(rule.personName) name?: string;
  @OptionalField(rule.mobile) mobile?: string;
  @OptionalField(rule.email) email?: string;
  @OptionalField(rule.oneOf(VEHICLE_TYPES)) vehicleType?: VehicleType;
  @OptionalField(rule.plate) plate?: string;
}

const addressLabel = rule.text({ max: LIMITS.nameChars });

export class AddressPayload {
  @Field(addressLabel) label!: string;
  @Field(rule.placeText) text!: string;
  @Field(rule.latitude) lat!: number;
  @Field(rule.longitude) lng!: number;
}

export class AddressChangePayload {
  @OptionalField(addressLabel) label?: string;
  @OptionalField(rule.placeText) text?: string;
  @OptionalField(rule.latitude) lat?: number;
  @OptionalField(rule.longitude) lng?: number;
}

export class UsersQuery extends SearchPageQuery {
  @OptionalField(rule.oneOf(USER_STATUSES)) status?: UserStatus;
}
