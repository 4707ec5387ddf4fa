import { LIMITS } from '../basics/limits';
import * as rule from '../input';
import { Field, OptionalField, type Reader } from '../input';
import { FARE_WORDS } from '../wording/fares';
import { VEHICLE_TYPES, type Outline, type Rates, type VehicleType } from './models';
import { outline } from './outline';
import { speedKmh } from './speeds';

export const CITY_ID_CHARS = 60;

export const cityId: Reader<string> = rule.matching(
  new RegExp(`^(?=.{1,${CITY_ID_CHARS}}$)[a-z\\d]+(?:[-_][a-z\\d]+)*$`),
  FARE_WORDS.notCityId(CITY_ID_CHARS),
);

export const cityName: Reader<string> = rule.text({ max: LIMITS.nameChars });

export const timeZone: Reader<string> = (input) => {
  if (typeof input !== 'string') return rule.refuse(FARE_WORDS.notTimeZone);
  try {
    new Intl.DateTimeFormat('en', { timeZone: input.trim() });
    return rule.accept(input.trim());
  } catch {
    return rule.refuse(FARE_WORDS.notTimeZone);
  }
};

/** The version to send for something that must not exist yet. */
export const NO_VERSION = 0;

const version = rule.integer(NO_VERSION, 1_000_000_000);
const rate = rule.centavos(0, LIMITS.rateMaxCentavos);

export class CityKey {
  @Field(cityId) city!: string;
}

export class FareTableKey extends CityKey {
  @Field(rule.oneOf(VEHICLE_TYPES)) vehicleType!: VehicleType;
}

export class FareTablesQuery {
  @OptionalField(cityId) city?: string;
}

/** A page of a history, newest first, where the cursor is the last version seen. */
export class ChangesQuery {
  @OptionalField(rule.spelledOut(version)) cursor?: number;
  @OptionalField(rule.pageSize) limit?: number;
}

class SurchargePayload {
  @Field(rate) document!: number;
  @Field(rate) small!: number;
}

export class FareTablePayload implements Rates {
  @Field(rate) baseCentavos!: number;
  @Field(rate) perKmCentavos!: number;
  @Field(rate) perMinCentavos!: number;
  @Field(rate) minCentavos!: number;
  @Field(rule.nested(SurchargePayload)) parcelSurcharge!: SurchargePayload;
  @Field(rate) foodDeliveryBaseCentavos!: number;
  @OptionalField(version) version?: number;
}

class VehicleSpeedsPayload {
  @Field(speedKmh) usualKmh!: number;
  @Field(speedKmh) rushKmh!: number;
}

class SpeedsPayload {
  @Field(rule.nested(VehicleSpeedsPayload)) motorbike!: VehicleSpeedsPayload;
  @Field(rule.nested(VehicleSpeedsPayload)) car!: VehicleSpeedsPayload;
}

export class CityPayload {
  @Field(cityName) name!: string;
  @Field(timeZone) timeZone!: string;
  @Field(outline) outline!: Outline;
  @OptionalField(rule.nested(SpeedsPayload)) speeds?: SpeedsPayload;
  @OptionalField(version) version?: number;
}
