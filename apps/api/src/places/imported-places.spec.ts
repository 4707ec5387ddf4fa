import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIMITS, straightLineM } from '@frp/core';
import { Gazetteer } from './gazetteer';
import { ImportedPlacesWriter } from './imported-places';

/** Made-up streets on a grid of about 110 m in Legazpi, where nothing but the town is bundled. */
const at = (east, north) => ({ lat: 13.14 + north / 1000, lng: 123.74 + east / 1000 });
const way = (tags, ...line) => ({ tags, line });
const street = (name, ...line) => way({ highway: 'residential', name }, ...line);
const building = (tags, east, north) =>
  way(tags, at(east, north), at(east + 0.3, north), at(east + 0.3, north + 0.3), at(east, north));

const MOA_ON_THE_MAP = { lat: 14.5361, lng: 120.9831 };
const FEATURES = [
  way({ place: 'quarter', name: 'Bitano' }, at(1, 1)),
  way({ place: 'city', name: 'Legazpi' }, at(0, 0)),
  street('Mabolo Street', at(0, 0), at(1, 0)),
  street('Mabolo St.', at(1, 0), at(3, 0)),
  street('Mabolo Street', at(-28, 5), at(-27, 5)),
  way(
    { highway: 'primary', name: 'Pili Avenue', old_name: 'Calle Real' },
    at(1, -9),
    at(1, 0),
    at(1, 9),
  ),
  street('Sili Street', at(5, 5), at(6, 5)),
  way({ amenity: 'fast_food', name: 'Jollibee' }, at(2.1, 0.2)),
  building({ building: 'yes', name: 'Jollibee' }, 2, 0.1),
  way({ amenity: 'fast_food', name: 'Jollibee' }, at(1.2, 4)),
  way({ amenity: 'fast_food', name: 'Jollibee' }, at(1.2, 8)),
  way({ amenity: 'school', name: 'PeÃ±a Academy' }, at(0.5, 8)),
  way({ shop: 'convenience', name: '7-Eleven' }, at(5.5, 5.1)),
  way({ shop: 'bakery', name: '<b>Tinapay</b> & "Co"' }, at(8, 8)),
  way({ shop: 'bakery', name: 'Ensaymada '.repeat(40) }, at(9, 9)),
  way({ amenity: 'university', name: 'Mayon University' }, at(10, 10), at(20, 20)),
  way({ shop: 'mall', name: 'Mall of Asia' }, MOA_ON_THE_MAP),
  way({ shop: 'mall', name: 'SM Megamall' }, { lat: 14.5845, lng: 121.057 }),
  way({ shop: 'beauty', name: 'Aura' }, { lat: 14.55, lng: 121.05 }),
];

let dir;
let gazetteer;
const search = (typed, near = at(0, 0)) => gazetteer.search(typed, near).items;
const named = (typed, name) => search(typed).filter((place) => place.name === name);

beforeAll(async () => {
  dir = mkdtempSync(join(tmpdir(), 'places-'));
  const writer = new ImportedPlacesWriter(dir);
  FEATURES.forEach((feature) => writer.add(feature));
  await writer.finish();
  gazetteer = Gazetteer.withImport(dir);
});

afterAll(() => rmSync(dir, { recursive: true }));

test.each([
  [{ highway: 'residential' }, false],
  [{ highway: 'proposed', name: 'Future Road' }, false],
  [{ highway: 'bus_stop', name: 'Ayala' }, false],
  [{ amenity: 'atm', name: 'BDO' }, false],
  [{ waterway: 'river', name: 'Yawa' }, false],
  [{ amenity: 'bank', name: 'BDO' }, true],
])('whether %j is a place', (tags, wanted) => {
  expect(ImportedPlacesWriter.wants(tags)).toBe(wanted);
});

test('the ways of a street are one row, and a namesake in the next town is another', () => {
  expect(named('mabolo st', 'Mabolo Street').map(({ area }) => area)).toEqual([
    'Bitano, Legazpi, Albay',
    'Daraga, Albay',
  ]);
});

test('a short street is priced directly; a long one and wide grounds need a pin', () => {
  expect(search('mabolo')[0].needsPin).toBe(false);
  expect(search('calle real')[0]).toMatchObject({ name: 'Pili Avenue', needsPin: true });
  expect(search('mayon univ')[0]).toMatchObject({ name: 'Mayon University', needsPin: true });
});

test('a shop drawn as a point and a building is one row, and its branches read differently', () => {
  expect(named('jabee', 'Jollibee').map(({ kind, area }) => [kind, area])).toEqual([
    ['food', 'Mabolo Street, Bitano, Legazpi, Albay'],
    ['food', 'Pili Avenue, Bitano, Legazpi, Albay'],
    ['food', 'Near Peña Academy, Pili Avenue, Bitano, Legazpi, Albay'],
  ]);
  expect(search('jollibee pili')[0].area).toContain('Pili Avenue');
});

test.each(['7-11', '711', 'seven eleven'])('%s finds 7-Eleven', (typed) => {
  expect(search(typed)[0].name).toBe('7-Eleven');
});

test('a junction is found where its streets cross, and priced directly', () => {
  const [junction] = search('Mabolo cor. Pili');
  expect(junction).toMatchObject({ name: 'Mabolo Street corner Pili Avenue', needsPin: false });
  expect(straightLineM(junction, at(1, 0))).toBeLessThan(3);
});

test('streets that never meet give no junction, only a pin step', () => {
  const found = search('Mabolo corner Sili');
  expect(found.length).toBeGreaterThan(0);
  expect(found.filter(({ name, needsPin }) => name.includes('corner Sili') || !needsPin)).toEqual(
    [],
  );
});

test('an imported place replaces an unchecked one and takes over its nicknames', () => {
  expect(named('MOA', 'SM Mall of Asia')).toEqual([
    expect.objectContaining({ ...MOA_ON_THE_MAP, needsPin: false }),
  ]);
});

test('a checked place and a bundled town are not doubled', () => {
  expect(named('megamall', 'SM Megamall')).toHaveLength(1);
  expect(named('legazpi', 'Legazpi')).toHaveLength(1);
});

test("a shop that shares a mall's nickname does not move the mall", () => {
  const [mall] = named('SM Aura', 'SM Aura Premier');
  expect(mall).toEqual(Gazetteer.bundled().search('SM Aura').items[0]);
});

test.each([
  [at(2.1, 0.2), 'Jollibee, Mabolo Street, Bitano, Legazpi, Albay'],
  [at(2.9, 0), 'Mabolo Street near Jollibee, Bitano, Legazpi, Albay'],
  [at(1.1, -5), 'Pili Avenue, Bitano, Legazpi, Albay'],
])('%j is described by its street', (position, label) => {
  expect(gazetteer.describe(position)).toBe(label);
});

test('odd names stay text, and no label is too long to book with', () => {
  expect(search('tinapay')[0].name).toBe('<b>Tinapay</b> & "Co"');
  expect(gazetteer.describe(at(9, 9)).length).toBeLessThanOrEqual(LIMITS.placeTextChars);
});

test('an extract with nothing named leaves the bundled places working', async () => {
  const empty = mkdtempSync(join(dir, 'empty-'));
  expect(await new ImportedPlacesWriter(empty).finish()).toBe(0);
  expect(Gazetteer.withImport(empty).search('BGC').items[0].name).toBe('Bonifacio Global City');
});
