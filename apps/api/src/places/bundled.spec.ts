import { join } from 'node:path';
import { PLACE_KINDS } from '@frp/core';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { Areas } from './areas';
import { bundledEntries, readLandmarks } from './bundled';
import { readJson } from './data-files';
import { Gazetteer } from './gazetteer';

const cities = readJson<{ id; outline }[]>(join(__dirname, '../../data/cities.json'));
const cityAt = ({ lat, lng }) =>
  cities.find(({ outline }) => booleanPointInPolygon([lng, lat], outline))?.id;

const landmarks = readLandmarks().filter(({ kind }) => kind !== 'town');
const entries = bundledEntries();

test('at least 300 districts and landmarks are listed, all inside a starting city', () => {
  expect(landmarks.filter(({ kind }) => kind !== 'street').length).toBeGreaterThanOrEqual(300);
  expect(landmarks.filter((landmark) => !cityAt(landmark))).toEqual([]);
  expect(landmarks.filter(({ kind }) => !PLACE_KINDS.includes(kind))).toEqual([]);
});

test('only a checked position is priced without a pin', () => {
  const checked = new Set(landmarks.filter((l) => l.checked).map(({ name, lat }) => name + lat));
  const direct = entries.filter(({ needsPin }) => !needsPin);
  expect(direct.length).toBeGreaterThan(300);
  expect(direct.filter(({ name, lat }) => !checked.has(name + lat))).toEqual([]);
});

test('every listed place is among the first three for its own name and town', () => {
  const lost = landmarks.filter(({ name, town, lat, lng }) => {
    const { items } = Gazetteer.bundled().search(`${name}, ${town}`, { lat, lng });
    return !items.slice(0, 3).some((place) => place.name === name);
  });
  expect(lost.map(({ name }) => name)).toEqual([]);
});

test('towns have their province and proper spelling, and none is listed twice', () => {
  const towns = entries.filter(({ kind }) => kind === 'town').map((t) => `${t.name}, ${t.area}`);
  expect(towns.length).toBeGreaterThan(1500);
  expect(new Set(towns).size).toBe(towns.length);
  expect(towns).toEqual(
    expect.arrayContaining([
      'Dasmariñas, Cavite',
      'Peñablanca, Cagayan',
      'Iloilo City, Iloilo',
      'Naga, Camarines Sur',
      'Naga, Cebu',
      'Tagum, Davao del Norte',
    ]),
  );
});

test.each([
  ['Mactan airport', 10.3145, 123.9775, 'metro-cebu'],
  ['Mall of Asia', 14.5352, 120.9822, 'metro-manila'],
  ['Toril', 7.018, 125.497, 'davao'],
  ['Manila Bay', 14.55, 120.93, undefined],
  ['Laguna de Bay', 14.45, 121.1, undefined],
  ['Cebu harbour', 10.285, 123.912, undefined],
  ['Samal', 7.1, 125.69, undefined],
  ['Antipolo', 14.587, 121.176, undefined],
])('the starting outlines place %s', (_name, lat, lng, city) => {
  expect(cityAt({ lat, lng })).toBe(city);
});

test('a position is in the town whose outline holds it, not the one whose centre is nearest', () => {
  const areas = new Areas(entries);
  expect(areas.areaAt({ lat: 14.551, lng: 121.047 })).toBe('Bonifacio Global City, Taguig');
  expect(areas.townAt({ lat: 14.757, lng: 121.044 })).toBe('Caloocan');
});
