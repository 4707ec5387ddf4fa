import { mkdirSync } from 'node:fs';
import { LIMITS } from '@frp/core';
import { startServer } from '../../../testing/server';
import { ImportedPlacesWriter } from '../src/places/imported-places';

const MAKATI = { lat: 14.5547, lng: 121.0244 };

let server;
let customer;
const search = async (q, as = customer) =>
  (
    await as
      .get('/places')
      .query({ q, ...MAKATI })
      .expect(200)
  ).body;

beforeAll(async () => {
  server = await startServer();
  customer = await server.user();
});

afterAll(() => server.stop());

test.each([
  ['paranaque', 'Parañaque'],
  ['las pinas', 'Las Piñas'],
  ['PARAÑAQUE', 'Parañaque'],
])('%s is found, and shown with its ñ', async (typed, name) => {
  expect((await search(typed)).items[0]).toEqual({
    name,
    area: 'Metro Manila',
    kind: 'town',
    lat: expect.any(Number),
    lng: expect.any(Number),
    needsPin: true,
  });
});

test("the driver's part of a query comes back as a note", async () => {
  const { items, note } = await search('Blk 5 Lot 12 sta ana');
  expect(items[0]).toMatchObject({ name: 'Santa Ana', area: 'Manila' });
  expect(note).toBe('Blk 5 Lot 12');
});

test.each(['', '   ', '.*', '(((', '{"$ne": 1}', '__proto__', '🏍️', '\u0000'])(
  '%j is only text, and finds no long list',
  async (typed) => {
    expect((await search(typed)).items.length).toBeLessThanOrEqual(10);
  },
);

test.each([
  ['/places', 'q'],
  ['/places?q=a&q=b', 'q'],
  [`/places?q=${'a'.repeat(LIMITS.searchChars + 1)}`, 'q'],
  ['/places?q=moa&lat=14.5', 'lng'],
  ['/places?q=moa&lat=north&lng=121', 'lat'],
  ['/places/reverse?lat=14.5', 'lng'],
  ['/places/reverse?lat=91&lng=121', 'lat'],
  ['/places/reverse?lat=0&lng=0', 'lat'],
])('bad input names its field (%#)', async (route, field) => {
  const { body } = await customer.get(route).expect(422);
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('reverse geocoding labels the pin without moving it', async () => {
  const pin = { lat: 14.6195123456, lng: 121.0525654321 };
  const { body } = await customer.get('/places/reverse').query(pin).expect(200);
  expect(body).toEqual({
    ...pin,
    text: expect.stringMatching(/Cubao, Quezon City$/),
    served: true,
  });
});

test('a position abroad gets a label, and is not served', async () => {
  const { body } = await customer.get('/places/reverse?lat=25.2&lng=55.3').expect(200);
  expect(body).toMatchObject({ text: expect.stringContaining('25.20000'), served: false });
});

test('an import is searched from the next start', async () => {
  const { dataDir, mapDir } = server.settings;
  mkdirSync(mapDir);
  const writer = new ImportedPlacesWriter(mapDir);
  writer.add({ tags: { amenity: 'cafe', name: 'Kapihang Zyxa' }, line: [MAKATI] });
  await writer.finish();
  expect((await search('zyxa')).items).toEqual([]);

  const next = await startServer({ env: { DATA_DIR: dataDir }, sameDataAs: server });
  const { items } = await search('zyxa', customer.on(next)).finally(() => next.stop());
  expect(items).toEqual([expect.objectContaining({ name: 'Kapihang Zyxa', kind: 'food' })]);
});
