import { LIMITS } from '../basics/limits';
import * as rule from '../input';
import { Field, OptionalField } from '../input';
import { FOOD_WORDS } from '../wording/food';
import { MENU_LIMITS } from './limits';
import { clockTime } from './time-of-day';

export const menuName = rule.text({ max: LIMITS.nameChars });
export const itemDescription = rule.text({ max: MENU_LIMITS.descriptionChars, mayBeEmpty: true });
export const typedItemPrice = rule.typedAmount(LIMITS.itemMinCentavos, LIMITS.itemMaxCentavos);
const itemPrice = rule.centavos(LIMITS.itemMinCentavos, LIMITS.itemMaxCentavos);
const sortOrder = rule.integer(0, MENU_LIMITS.sortMax);

export class RestaurantsQuery {
  @Field(rule.spelledOut(rule.latitude)) lat!: number;
  @Field(rule.spelledOut(rule.longitude)) lng!: number;
  @OptionalField(rule.searchText) q?: string;
  @OptionalField(rule.matching(/^\d{1,6}-[0-9a-f]{24}$/, FOOD_WORDS.notCursor)) cursor?: string;
  @OptionalField(rule.pageSize) limit?: number;
}

export class OpeningHoursPayload {
  @Field(rule.integer(0, 6)) day!: number;
  @Field(clockTime) from!: string;
  @Field(clockTime) to!: string;
}

export class StoreOpenPayload {
  @Field(rule.flag) open!: boolean;
}

export class StorePayload extends StoreOpenPayload {
  @Field(menuName) name!: string;
  @Field(rule.placeText) addressText!: string;
  @Field(rule.latitude) lat!: number;
  @Field(rule.longitude) lng!: number;
  @Field(rule.listOf(rule.nested(OpeningHoursPayload), 0, MENU_LIMITS.openingPeriods))
  hours!: OpeningHoursPayload[];
}

export class CategoryPayload {
  @Field(menuName) name!: string;
  /** Left out, the category goes last. */
  @OptionalField(sortOrder) sort?: number;
}

export class CategoryChangePayload {
  @OptionalField(menuName) name?: string;
  @OptionalField(sortOrder) sort?: number;
}

export class ItemPayload {
  @Field(rule.id) categoryId!: string;
  @Field(menuName) name!: string;
  @OptionalField(itemDescription) description?: string;
  @Field(itemPrice) priceCentavos!: number;
  @OptionalField(rule.flag) available?: boolean;
}

export class ItemChangePayload {
  @OptionalField(rule.id) categoryId?: string;
  @OptionalField(menuName) name?: string;
  @OptionalField(itemDescription) description?: string;
  @OptionalField(itemPrice) priceCentavos?: number;
  @OptionalField(rule.flag) available?: boolean;
}
