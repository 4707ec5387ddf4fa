import {
  accept,
  cityName,
  COUNTRY,
  refuse,
  STARTING_RATES,
  type City,
  type FareTable,
  type Reader,
} from '@frp/core';
import type { NewCity } from '../api/cities';
import type { FieldRule, Rules } from '../editing/draft';
import { CITIES } from '../strings/cities';
import { idFromName } from './city-id';
import { AREA_RULES, parseOutline, type AreaFields } from './fields';

/** Neither can be a city's id, which is what the other choices are. */
export const START_WITH = { startingRates: ':starting', noFares: ':none' } as const;

export type NewCityFields = AreaFields & Record<'startWith', string>;

export const BLANK_CITY: NewCityFields = {
  name: '',
  timeZone: COUNTRY.timeZone,
  outline: '',
  startWith: START_WITH.startingRates,
};

const newName: Reader<string> = (input) => {
  const name = cityName(input);
  return name.ok && idFromName(name.value) === '' ? refuse(CITIES.nameUnusable) : name;
};

const asChosen = (label: string): FieldRule<string> => ({
  label,
  read: (input) => accept(String(input)),
  typed: String,
  shown: String,
});

export const NEW_CITY_RULES: Rules<NewCityFields> = {
  // An emptied name is the blank form again, and no edit to be kept.
  name: { ...AREA_RULES.name, read: (input) => (input === '' ? accept('') : newName(input)) },
  timeZone: AREA_RULES.timeZone,
  outline: asChosen(CITIES.outline),
  startWith: asChosen(CITIES.startWith),
};

export function toNewCity(
  { name, timeZone, outline, startWith }: NewCityFields,
  cities: City[],
  tables: FareTable[],
): NewCity {
  const copied = tables
    .filter(({ city }) => city === startWith)
    .map((table) => [table.vehicleType, table] as const);
  return {
    id: idFromName(name),
    name,
    timeZone,
    outline: parseOutline(outline),
    speeds: cities.find(({ id }) => id === startWith)?.speeds,
    rates: startWith === START_WITH.startingRates ? STARTING_RATES : Object.fromEntries(copied),
  };
}
