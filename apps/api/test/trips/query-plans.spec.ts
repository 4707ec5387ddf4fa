import { eventually } from '../../../../testing/server';
import {
  book,
  bookingOf,
  CUBAO,
  driveTo,
  onlineDriver,
  orderBecomes,
  ORTIGAS,
  takeStep,
} from '../../../../testing/trips';
import { openKitchen, useWorld } from './world';

const world = useWorld();

/** A few rows that each server reads whole and keeps. */
const READ_WHOLE = ['cities', 'faretables'];

async function useEveryHotRoute({ server, admin }, kitchen) {
  const [customer, driver] = [await server.user(), await onlineDriver(server)];
  const login = { login: customer.mobile, password: customer.password };
  const { body: session } = await server.anonymous.post('/auth/login', login).expect(200);
  await server.anonymous.post('/auth/refresh', { refreshToken: session.refreshToken }).expect(200);

  const here = `lat=${CUBAO.lat}&lng=${CUBAO.lng}`;
  const ends = `from=${CUBAO.lat},${CUBAO.lng}&to=${ORTIGAS.lat},${ORTIGAS.lng}`;
  for (const route of [
    '/me',
    '/me/addresses',
    '/fare-tables?city=metro-manila',
    `/places?q=cubao&${here}`,
    `/places/reverse?${here}`,
    `/route?${ends}&vehicleType=car`,
    `/restaurants?${here}`,
    `/restaurants?${here}&q=eatery`,
    `/restaurants/${kitchen.dish.restaurantId}`,
    `/restaurants/${kitchen.dish.restaurantId}/menu`,
  ]) {
    await customer.get(route).expect(200);
  }

  const ride = await driveTo('arriving', driver, await book(customer, { paymentMethod: 'online' }));
  await customer.post('/orders', bookingOf(ride)).expect(201);
  await customer.get(`/orders/${ride.id}`).expect(200);
  await customer
    .post(`/orders/${ride.id}/messages`, { text: 'Gate 2', messageId: 'm' })
    .expect(201);
  await customer
    .post(`/orders/${ride.id}/messages`, { text: 'Gate 2', messageId: 'm' })
    .expect(201);
  await driver.get(`/orders/${ride.id}/messages`).expect(200);
  for (const step of ['arrived', 'picked_up', 'completed'])
    await takeStep(driver, ride, step).expect(200);
  await driveTo('delivered', driver, await kitchen.cook(await kitchen.order(customer)));

  const declined = await book(customer, { type: 'parcel', paymentMethod: 'online' });
  await driver.answer(await driver.offerFor(declined), false);
  await driver.goOffline();
  server.clock.advance(700);
  await orderBecomes(customer, declined, { paymentStatus: 'refunded' });
  await book(customer, { type: 'parcel', paymentMethod: 'online', retryOf: declined.id });

  for (const user of [customer, driver, kitchen.partner]) {
    for (const query of ['', '?active=true', '?active=false', `?cursor=${'f'.repeat(24)}`]) {
      await user.get(`/orders${query}`).expect(200);
    }
  }
  for (const route of ['/drivers/me', '/earnings']) await driver.get(route).expect(200);
  for (const route of ['/store', '/store/menu']) await kitchen.partner.get(route).expect(200);
  await admin.get('/admin/orders?q=test').expect(200);
}

test('no hot route or background sweep scans a collection, or sorts orders in memory', async () => {
  const { db } = world.server;
  const kitchen = await openKitchen(world.server);
  await db.createCollection('system.profile', { capped: true, size: 64 * 1024 * 1024 });
  await db.command({ profile: 2 });
  await useEveryHotRoute(world, kitchen);
  const profile = db.collection('system.profile');
  await eventually(async () =>
    expect(await profile.findOne({ ns: /\.holds$/, op: 'remove' })).toBeTruthy(),
  );
  await db.command({ profile: 0 });

  // A change stream reads the oplog in order, which the profiler also calls a scan.
  const queries = await profile
    .find({
      planSummary: { $exists: true },
      op: { $ne: 'getmore' },
      ns: { $not: /system\.profile$/ },
    })
    .toArray();
  const collectionOf = ({ ns }) => ns.slice(db.databaseName.length + 1);
  expect([...new Set(queries.map(collectionOf))]).toEqual(
    expect.arrayContaining(['users', 'quotes', 'orders', 'drivers', 'messages', 'restaurants']),
  );
  const isSlow = (query) =>
    query.planSummary.includes('COLLSCAN') ||
    (query.hasSortStage && collectionOf(query) === 'orders');
  const slow = queries.filter(
    (query) => isSlow(query) && !READ_WHOLE.includes(collectionOf(query)),
  );
  expect(slow.map((query) => `${collectionOf(query)} ${JSON.stringify(query.command)}`)).toEqual(
    [],
  );
});
