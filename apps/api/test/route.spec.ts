import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { straightLineM } from '@frp/core';
import { decode } from '@mapbox/polyline';
import { corner, IN_THE_LAKE, islandCorner, Sketch, testTown } from '../../../testing/roads';
import { startServer } from '../../../testing/server';
import { importMap } from '../src/map-import/import-map';
import { RoadEngine } from '../src/routing/road-engine';

const CUBAO = { lat: 14.6195, lng: 121.0511 };
const MANILA_BAY = { lat: 14.55, lng: 120.95 };
const CEBU = { lat: 10.3157, lng: 123.8854 };
const MACTAN = { lat: 10.3075, lng: 123.979 };
const BAGUIO = { lat: 16.4023, lng: 120.596 };
const WEDNESDAY_NOON = '2027-01-06T12:00:00+08:00';

const pair = ({ lat, lng }) => `${lat},${lng}`;
const blocks = (...corners) =>
  corners.slice(1).reduce((metres, next, i) => metres + straightLineM(corners[i], next), 0);
const about = (metres) => ({ asymmetricMatch: (actual) => Math.abs(actual / metres - 1) < 0.01 });

async function open(env = {}) {
  const server = await startServer({ env });
  server.clock.set(WEDNESDAY_NOON);
  const customer = await server.user();
  const ask = (from, to, vehicleType = 'car') =>
    customer.get('/route').query({ from: pair(from), to: pair(to), vehicleType });
  return { ...server, customer, ask, route: async (...args) => (await ask(...args)).body };
}

describe('with no roads imported', () => {
  let server;
  beforeAll(async () => (server = await open()));
  afterAll(() => server.stop());

  test('a route is a labelled estimate, drawn from end to end', async () => {
    const route = await server.route(corner(0, 0), CUBAO);
    expect(route).toMatchObject({
      source: 'estimate',
      distanceM: Math.round(straightLineM(corner(0, 0), CUBAO) * 1.47),
    });
    expect(decode(route.polyline)).toEqual([
      [14.55, 121.01],
      [CUBAO.lat, CUBAO.lng],
    ]);
  });

  test.each([
    ['2027-01-06T06:59:00+08:00', 'car', 21],
    ['2027-01-06T07:00:00+08:00', 'car', 16],
    ['2027-01-06T10:00:00+08:00', 'car', 21],
    ['2027-01-08T19:59:00+08:00', 'car', 16],
    ['2027-01-08T19:59:00+08:00', 'motorbike', 22],
    ['2027-01-09T08:00:00+08:00', 'car', 21],
    ['2027-01-09T08:00:00+08:00', 'motorbike', 26],
  ])("at %s a %s goes at the city's %d km/h", async (time, vehicleType, kmh) => {
    server.clock.set(time);
    const { distanceM, durationS } = await server.route(corner(0, 0), CUBAO, vehicleType);
    expect(durationS).toBe(Math.round((distanceM * 3.6) / kmh));
  });

  test('never estimates across the sea or from outside every city', async () => {
    const refusal = (field) => ({ code: 'not_served', fields: { [field]: expect.any(String) } });
    expect(await server.route(CUBAO, CEBU)).toMatchObject(refusal('dropoff'));
    expect(await server.route(CUBAO, MANILA_BAY)).toMatchObject(refusal('dropoff'));
    expect(await server.route(BAGUIO, CUBAO)).toMatchObject(refusal('pickup'));
    expect(await server.route(CEBU, MACTAN)).toMatchObject({ source: 'estimate' });
  });

  test('bad input names its field', async () => {
    const { body } = await server.customer
      .get('/route?from=0,0&to=14.5&vehicleType=jeep')
      .expect(422);
    expect(Object.keys(body.fields)).toEqual(['from', 'to', 'vehicleType']);
  });
});

describe('with roads imported', () => {
  const dataDir = fs.mkdtempSync(join(tmpdir(), 'frp-roads-'));
  const mapDir = join(dataDir, 'map');
  const load = (sketch) =>
    importMap([sketch.save(join(dataDir, 'a.osm.pbf'))], { mapDir }, () => {});
  let server;

  beforeAll(async () => {
    await load(testTown());
    server = await open({ DATA_DIR: dataDir });
  });
  afterAll(async () => {
    await server.stop();
    fs.rmSync(dataDir, { recursive: true });
  });

  test.each(['car', 'motorbike'])('a %s goes round a one-way street', async (vehicleType) => {
    const along = await server.route(corner(2, 2), corner(5, 2), vehicleType);
    expect(along).toMatchObject({
      source: 'roads',
      distanceM: about(blocks(corner(2, 2), corner(5, 2))),
    });
    const against = await server.route(corner(5, 2), corner(2, 2), vehicleType);
    expect(against.distanceM).toBeGreaterThan(along.distanceM + 800);
    const line = decode(against.polyline);
    expect([line[0], line.at(-1)]).toEqual([
      [14.558, 121.03],
      [14.558, 121.018],
    ]);
  });

  test.each(['car', 'motorbike'])(
    'a %s keeps off a toll road, even from beside it',
    async (vehicleType) => {
      const { distanceM } = await server.route(corner(0, 0), corner(8, 8), vehicleType);
      expect(distanceM).toEqual(about(blocks(corner(0, 0), corner(8, 0), corner(8, 8))));
      const beside = await server.route(corner(6.5, 6.5), corner(8, 8), vehicleType);
      expect(beside.distanceM).toBeGreaterThan(blocks(corner(6.5, 6.5), corner(8, 8)) * 1.15);
    },
  );

  test('a car takes a free expressway, and a motorbike never does', async () => {
    const [from, to] = [corner(0, 8), corner(8, 0)];
    expect((await server.route(from, to, 'car')).distanceM).toEqual(about(blocks(from, to)));
    expect((await server.route(from, to, 'motorbike')).distanceM).toEqual(
      about(blocks(from, corner(0, 0), to)),
    );
    const fromOnIt = await server.route(corner(1.5, 6.5), to, 'motorbike');
    expect(fromOnIt.distanceM).toBeGreaterThan(blocks(corner(1.5, 6.5), to) * 1.3);
  });

  test('an island that only a ferry reaches is no_route', async () => {
    expect((await server.ask(corner(1, 1), islandCorner(1, 1)).expect(422)).body.code).toBe(
      'no_route',
    );
  });

  test("a street that the extract's edge cut off is no island, and gets the estimate", async () => {
    expect((await server.route(corner(4, 4), corner(2.5, -1.5))).source).toBe('estimate');
  });

  test('roads beyond every city still give a route', async () => {
    expect((await server.route(islandCorner(0, 0), islandCorner(2, 0))).source).toBe('roads');
  });

  test.each([
    ['the bay', 'dropoff', corner(1, 1), MANILA_BAY],
    ['the bay', 'pickup', MANILA_BAY, corner(1, 1)],
    ['a lake within the city', 'dropoff', corner(1, 1), IN_THE_LAKE],
    ['a lake, going to a missing district,', 'pickup', IN_THE_LAKE, CUBAO],
  ])('a pin in %s is off_road on the %s', async (_where, field, from, to) => {
    const { body } = await server.ask(from, to).expect(422);
    expect(body).toMatchObject({ code: 'off_road', fields: { [field]: expect.any(String) } });
  });

  test('ground that the extract lacks gets the estimate, however near its edge', async () => {
    expect((await server.route(corner(1, 1), CUBAO)).source).toBe('estimate');
    expect((await server.route(corner(1, 1), corner(4, 9.3))).source).toBe('estimate');
    expect((await server.route(CEBU, MACTAN)).source).toBe('estimate');
  });

  test("a trip takes the city's time, but never less than an empty road's", async () => {
    const slow = await server.route(corner(1, 1), corner(1, 3));
    expect(slow.durationS).toBe(Math.round((slow.distanceM * 3.6) / 21));

    const admin = await server.user('admin');
    const { items } = (await admin.get('/cities')).body;
    const fast = { usualKmh: 80, rushKmh: 80 };
    const city = {
      ...items.find(({ id }) => id === 'metro-manila'),
      speeds: { car: fast, motorbike: fast },
    };
    await admin.put('/admin/cities/metro-manila', city).expect(200);
    const { distanceM, durationS } = await server.route(corner(1, 1), corner(1, 3));
    expect(durationS).toBeLessThan(slow.durationS);
    expect(durationS).toBeGreaterThan((distanceM * 3.6) / 60);
  });

  test('an engine that fails is route_unavailable, never a quiet estimate', async () => {
    jest.spyOn(RoadEngine.prototype, 'route').mockRejectedValueOnce(new Error('out of memory'));
    expect((await server.ask(corner(1, 1), corner(3, 3)).expect(503)).body.code).toBe(
      'route_unavailable',
    );
  });

  test('a new import leaves a running server on its old roads, and serves from the next start', async () => {
    const shortcut = new Sketch();
    shortcut.way([corner(1, 1), corner(3, 3)], { highway: 'primary' });
    await load(shortcut);
    const distance = async (from) => (await from.route(corner(1, 1), corner(3, 3))).distanceM;

    // Enough at once that every thread of the pool has to read the graph.
    const old = await Promise.all(Array.from({ length: 12 }, () => distance(server)));
    expect(old).toEqual(Array(12).fill(about(blocks(corner(1, 1), corner(3, 1), corner(3, 3)))));
    const restarted = await open({ DATA_DIR: dataDir });
    expect(await distance(restarted)).toEqual(about(blocks(corner(1, 1), corner(3, 3))));
    await restarted.stop();
  });

  test('a graph that has lost its files is route_unavailable, and only where it was needed', async () => {
    fs.rmSync(join(mapDir, 'graph'), { recursive: true });
    const damaged = await open({ DATA_DIR: dataDir });
    expect((await damaged.route(corner(1, 1), corner(3, 3))).code).toBe('route_unavailable');
    expect((await damaged.route(CEBU, MACTAN)).source).toBe('estimate');
    await damaged.stop();
  });
});
