import { STARTING_RATES, STARTING_SPEEDS } from '@frp/core';
import { cityAround, LEGAZPI, squareAround } from '../../../testing/cities';
import { ROUND_RATES } from '../../../testing/fares';
import { startServer } from '../../../testing/server';
import { bookingOf, CUBAO, northOf, quoteTrip } from '../../../testing/trips';
import { CitiesService } from '../src/cities/cities.service';
import { FaresService } from '../src/fares/fares.service';

const CAR = '/admin/fare-tables/metro-manila/car';
let server, second, admin, customer;

beforeEach(async () => {
  server = await startServer();
  second = await startServer({ sameDataAs: server });
  [admin, customer] = [await server.user('admin'), await server.user()];
});
afterEach(() => Promise.all([server.stop(), second.stop()]));

const items = async (user, route) => (await user.get(route).expect(200)).body.items;
const carTable = async (user) => (await items(user, '/fare-tables?city=metro-manila'))[1];
const withBase = (baseCentavos, version?) => ({ ...ROUND_RATES, baseCentavos, version });

describe('fare tables', () => {
  test('servers that seed at once make one first version, and a restart undoes no edit', async () => {
    await server.db.collection('fare_table_versions').deleteMany({});
    await server.db.collection('city_versions').deleteMany({});
    const seed = () =>
      Promise.all(
        [server, second].flatMap(({ app }) =>
          [CitiesService, FaresService].map((service) => app.get(service).onModuleInit()),
        ),
      );
    await seed();
    expect(await server.db.collection('city_versions').countDocuments()).toBe(3);
    expect(await server.db.collection('fare_table_versions').countDocuments()).toBe(6);

    await admin.put(CAR, ROUND_RATES).expect(200);
    await seed();
    expect(await items(customer, '/fare-tables?city=metro-manila')).toMatchObject([
      { city: 'metro-manila', vehicleType: 'motorbike', version: 1, ...STARTING_RATES.motorbike },
      { city: 'metro-manila', vehicleType: 'car', version: 2, ...ROUND_RATES },
    ]);
  });

  test('of rival edits from one version one wins, and every loser can read it at once', async () => {
    for (let version = 1; version <= 8; version++) {
      const tries = await Promise.all(
        [server, second, server, second].map(async (target, n) => {
          const reply = await admin.on(target).put(CAR, withBase(version * 100 + n, version));
          return { reply, next: await carTable(admin.on(target)) };
        }),
      );
      expect(tries.map(({ reply }) => reply.status).sort()).toEqual([200, 409, 409, 409]);
      const won = tries.find(({ reply }) => reply.ok).reply.body;
      for (const { next } of tries) expect(next).toEqual(won);
    }
    expect(await items(admin, `${CAR}/changes`)).toHaveLength(9);
  });

  test('edits with no version all land, each recorded against the one before', async () => {
    await Promise.all(
      [1, 2, 3, 4].map((n) =>
        admin
          .on(n % 2 ? server : second)
          .put(CAR, withBase(n))
          .expect(200),
      ),
    );
    const first = (await admin.get(`${CAR}/changes?limit=3`)).body;
    const rest = (await admin.get(`${CAR}/changes?limit=3&cursor=${first.nextCursor}`)).body;
    const changes = [...first.items, ...rest.items];
    expect(rest.nextCursor).toBeUndefined();
    expect(changes.map(({ version }) => version)).toEqual([5, 4, 3, 2, 1]);
    expect(changes.map(({ before }) => before)).toEqual([
      ...changes.slice(1).map(({ after }) => after),
      null,
    ]);
    expect(changes.map(({ by }) => by?.email)).toEqual([...Array(4).fill(admin.email), undefined]);
  });

  test('an edit prices the very next quote on another server, and leaves a live quote alone', async () => {
    second.fixRoute({ distanceM: 5000, durationS: 600 });
    const earlier = await quoteTrip(customer.on(second));
    for (const base of [4000, 5000, 6000, 7000]) {
      const busy = setInterval(() => second.app.get(FaresService).tablesFor('metro-manila'), 5);
      await admin.put(CAR, withBase(base)).expect(200);
      clearInterval(busy);
      expect((await quoteTrip(customer.on(second))).options[1].totalCentavos).toBe(base + 7000);
    }
    const order = await customer
      .post('/orders', bookingOf(earlier, { vehicleType: 'car' }))
      .expect(201);
    expect(order.body.totalCentavos).toBe(14_000);
  });

  test('bad input names its field, and writes nothing', async () => {
    for (const [route, body, field] of [
      [CAR, withBase(-1), 'baseCentavos'],
      [CAR, withBase(40.5), 'baseCentavos'],
      [CAR, withBase({ $gt: 0 }), 'baseCentavos'],
      [CAR, withBase(1, '1'), 'version'],
      [CAR, { ...ROUND_RATES, parcelSurcharge: { document: 0 } }, 'parcelSurcharge.small'],
      ['/admin/fare-tables/metro-manila/jeepney', ROUND_RATES, 'vehicleType'],
    ]) {
      expect(Object.keys((await admin.put(route, body).expect(422)).body.fields)).toEqual([field]);
    }
    await admin.put('/admin/fare-tables/nowhere/car', ROUND_RATES).expect(404);
    await customer.put(CAR, ROUND_RATES).expect(403);
    expect(await server.db.collection('fare_table_versions').countDocuments()).toBe(6);
  });
});

describe('cities', () => {
  const cityAt = async (position) => (await second.app.get(CitiesService).cityAt(position))?.id;

  test('the smaller outline wins an overlap, whichever came first, and a hole belongs to neither', async () => {
    const holed = squareAround(LEGAZPI, 0.2);
    holed.coordinates.push(...squareAround(northOf(LEGAZPI, 15_000), 0.01).coordinates);
    expect(await cityAt(LEGAZPI)).toBeUndefined();
    await admin.put('/admin/cities/small', cityAround(LEGAZPI, 0.02)).expect(200);
    await admin.put('/admin/cities/big', cityAround(LEGAZPI, 0, { outline: holed })).expect(200);
    await admin.put('/admin/cities/cubao', cityAround(CUBAO, 0.01)).expect(200);

    const spots = [
      LEGAZPI,
      northOf(LEGAZPI, 8000),
      northOf(LEGAZPI, 15_000),
      CUBAO,
      northOf(CUBAO, 3000),
    ];
    expect(await Promise.all(spots.map(cityAt))).toEqual([
      'small',
      'big',
      undefined,
      'cubao',
      'metro-manila',
    ]);
    expect(await second.app.get(CitiesService).contains('metro-manila', CUBAO)).toBe(true);
  });

  test('a city sent as new never replaces one that exists', async () => {
    const before = await items(customer, '/cities');
    const refused = await admin
      .put('/admin/cities/davao', cityAround(LEGAZPI, 0.1, { version: 0 }))
      .expect(409);
    expect(refused.body.code).toBe('stale_version');
    expect(await items(customer, '/cities')).toEqual(before);
  });

  test('an edit without speeds keeps them, and the history carries no outline', async () => {
    const route = '/admin/cities/legazpi';
    const speeds = { ...STARTING_SPEEDS, car: { usualKmh: 30, rushKmh: 24.5 } };
    await admin.put(route, cityAround(LEGAZPI, 0.1, { speeds })).expect(200);
    const renamed = await admin
      .put(route, cityAround(LEGAZPI, 0.1, { name: '$name <b>' }))
      .expect(200);
    expect(renamed.body).toMatchObject({ id: 'legazpi', name: '$name <b>', speeds, version: 2 });
    const [{ before, after, by }] = await items(admin, `${route}/changes`);
    expect(after).toEqual({ ...before, name: '$name <b>' });
    expect([after.outline, by.id]).toEqual([undefined, admin.id]);
  });

  test('an outline of 50,000 points, inside a Feature with awkward properties, is served', async () => {
    const ring = Array.from({ length: 49_999 }, (_, n) => {
      const angle = (2 * Math.PI * n) / 49_999;
      return [LEGAZPI.lng + 0.1 * Math.cos(angle), LEGAZPI.lat + 0.1 * Math.sin(angle)];
    });
    const outline = {
      type: 'Feature',
      properties: { constructor: 'x' },
      geometry: { type: 'Polygon', coordinates: [ring] },
    };
    await admin.put('/admin/cities/legazpi', cityAround(LEGAZPI, 0, { outline })).expect(200);
    expect(await cityAt(LEGAZPI)).toBe('legazpi');
  });

  test('a bad city is refused on the field at fault, with the cause', async () => {
    const swapped = squareAround({ lat: LEGAZPI.lng, lng: LEGAZPI.lat }, 0.1);
    const body = {
      name: ' ',
      timeZone: 'Manila',
      outline: swapped,
      speeds: { ...STARTING_SPEEDS, car: { usualKmh: 0, rushKmh: 16 } },
    };
    expect((await admin.put('/admin/cities/legazpi', body).expect(422)).body.fields).toEqual({
      name: expect.any(String),
      timeZone: expect.stringContaining('Asia/Manila'),
      outline: expect.stringContaining('swapped'),
      'speeds.car.usualKmh': expect.any(String),
    });
    await admin.put('/admin/cities/Not%20An%20Id', cityAround(LEGAZPI, 0.1)).expect(422);
    expect(await items(customer, '/cities')).toHaveLength(3);
  });
});
