/** Gives each official town a position, and each other GeoNames place its town. */
import { getAllProvinces } from '@aivangogh/ph-address';
import { straightLineM, type LatLng } from '@frp/core';
import { distance as editDistance } from 'fastest-levenshtein';
import { addressOf, FAME, type Entry } from '../apps/api/src/places/entry';
import { nameKey } from '../apps/api/src/places/text/fold';
import {
  CAPITAL_REGION,
  nearest,
  type Airport,
  type Located,
  type Municipality,
  type Province,
} from './gazetteer-sources';

interface Town extends LatLng {
  label: string;
  entry: Entry;
  barangays: Municipality['barangays'];
}

interface Settled {
  name: string;
  towns: Town[];
  villages: Entry[];
}

const BARANGAY_REACH_M = 30_000;
const SAME_PLACE_M = 5_000;
const PROVINCE_NAMES = getAllProvinces().map(({ name }) => `${name} `);

/** People say "Makati" but "Cebu City", since Cebu is also a province. */
function spokenName(official: string): string {
  const short = official.replace(/ City$/, '');
  return PROVINCE_NAMES.some((name) => name.startsWith(`${short} `)) ? official : short;
}

function fameOf({ name, independent }: Municipality): number {
  if (independent) return FAME.national;
  return name.includes('City') ? FAME.citywide : FAME.local;
}

function middle(points: readonly LatLng[]): LatLng | undefined {
  const mean = (axis: keyof LatLng): number =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  // The mean itself may be at sea.
  return nearest({ lat: mean('lat'), lng: mean('lng') }, points);
}

/** The GeoNames rows that could be this town: by its name, else by another spelling of it. */
function rowsFor(town: Municipality, { places, municipalities }: Province): Located[] {
  const key = nameKey(town.name);
  const exact = places.filter((place) => place.key === key);
  if (exact.length > 0) return exact;
  return places.filter(
    (place) =>
      key.length > 5 &&
      editDistance(place.key, key) <= (key.length > 7 ? 2 : 1) &&
      !municipalities.some((m) => m.barangays.has(place.key) || nameKey(m.name) === place.key),
  );
}

export function settle(province: Province): Settled {
  const { name: provinceName, municipalities, places } = province;
  const taken = new Set<Located>();
  const towns = municipalities.flatMap((town): Town[] => {
    const ownVillages = places.filter((place) =>
      municipalities.every((m) => m.barangays.has(place.key) === (m === town)),
    );
    const around = middle(ownVillages);
    const rows = rowsFor(town, province);
    const row = around ? nearest(around, rows) : rows[0];
    // Without a row of its own, a town stands at the middle one of its villages.
    const at = row ?? around;
    if (!at) return [];
    rows
      .filter((twin) => straightLineM(twin, at) < SAME_PLACE_M)
      .forEach((twin) => taken.add(twin));
    const name = spokenName(town.name);
    const standsAlone = provinceName === CAPITAL_REGION.name || name.endsWith(' City');
    const label = standsAlone ? name : `${name}, ${provinceName}`;
    const { lat, lng } = at;
    const entry: Entry = {
      name,
      area: provinceName,
      kind: 'town',
      lat,
      lng,
      needsPin: true,
      fame: fameOf(town),
      town: label,
      aliases: row && row.key !== nameKey(name) ? [row.name] : undefined,
    };
    return [{ label, lat, lng, entry, barangays: town.barangays }];
  });
  const villages = places
    .filter((place) => !taken.has(place))
    .map(({ name, key, lat, lng }): Entry => {
      const owners = towns.filter(
        (town) => town.barangays.has(key) && straightLineM(town, { lat, lng }) < BARANGAY_REACH_M,
      );
      const owner = nearest({ lat, lng }, owners);
      return {
        name: owner?.barangays.get(key) ?? name,
        area: addressOf(owner?.label, provinceName),
        kind: 'district',
        lat,
        lng,
        needsPin: true,
        fame: FAME.none,
        town: owner?.label,
        provisional: true,
      };
    });
  return { name: provinceName, towns, villages };
}

export function provinceEntries(provinces: readonly Settled[]): Entry[] {
  return provinces.flatMap(({ name, towns }): Entry[] => {
    const at = middle(towns);
    if (!at || name === CAPITAL_REGION.name) return [];
    const { lat, lng } = at;
    return [
      {
        name,
        area: 'Province',
        region: true,
        kind: 'town',
        lat,
        lng,
        needsPin: true,
        fame: FAME.citywide,
      },
    ];
  });
}

/** An airport's position is its runway, so the customer pins the terminal. */
export function airportEntries(airports: readonly Airport[], towns: readonly Town[]): Entry[] {
  return airports.map(({ name, code, serves, lat, lng }) => ({
    name,
    area: nearest({ lat, lng }, towns)?.label ?? serves,
    kind: 'airport',
    lat,
    lng,
    needsPin: true,
    fame: FAME.citywide,
    provisional: true,
    aliases: [...(code ? [code] : []), ...(serves ? [`${serves} Airport`] : [])],
  }));
}
