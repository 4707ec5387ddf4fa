import { CITY_ID_CHARS, type City } from '@frp/core';

/** `Las Piñas` gives `las-pinas`. Empty for a name with no Latin letter or digit. */
export const idFromName = (name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^a-z\d]+/g, '-')
    .slice(0, CITY_ID_CHARS)
    .replace(/^-|-$/g, '');

/** The city that already has this name, or the id that it would get. */
export function cityNamed(name: string, cities: City[]): City | undefined {
  const id = idFromName(name);
  return id === ''
    ? undefined
    : cities.find((city) => city.id === id || idFromName(city.name) === id);
}
