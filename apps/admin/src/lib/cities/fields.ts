import { accept, cityName, timeZone, type City, type CitySummary, type Outline } from '@frp/core';
import { area } from '@turf/area';
import { differences, type Difference, type Rules } from '../editing/draft';
import { SPEED_RULES, toSpeedFields } from '../fares/fields';
import { CITIES } from '../strings/cities';

type NameFields = Pick<City, 'name' | 'timeZone'>;

/** The outline is JSON, so that it compares by value like every other field. */
export type AreaFields = NameFields & Record<'outline', string>;

export const parseOutline = (json: string): Outline => JSON.parse(json) as Outline;

const NAME_RULES: Rules<NameFields> = {
  name: { label: CITIES.name, read: cityName, typed: String, shown: String },
  timeZone: { label: CITIES.timeZone, read: timeZone, typed: String, shown: String },
};

export const AREA_RULES: Rules<AreaFields> = {
  ...NAME_RULES,
  outline: {
    label: CITIES.outline,
    // Only the outline picker writes this field, and it hands over checked outlines alone.
    read: (json) => accept(String(json)),
    typed: String,
    shown: (json) => CITIES.area(area(parseOutline(json))),
  },
};

export function cityDifferences(before: CitySummary | null, after: CitySummary): Difference[] {
  const [from, to] = [before ? CITIES.area(before.areaM2) : undefined, CITIES.area(after.areaM2)];
  const outline = {
    name: 'outline',
    label: CITIES.outline,
    from,
    to: from === to ? CITIES.redrawn(after.areaM2) : to,
  };
  return [
    ...differences<NameFields>(NAME_RULES, before, after),
    ...(before?.outlineDigest === after.outlineDigest ? [] : [outline]),
    ...differences(
      SPEED_RULES,
      before && toSpeedFields(before.speeds),
      toSpeedFields(after.speeds),
    ),
  ];
}
