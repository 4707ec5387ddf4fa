import {
  book,
  CUBAO,
  northOf,
  onlineDriver,
  openSocket,
  orderBecomes,
  readOrder,
} from '../../../../testing/trips';
import { useWorld } from './world';

const world = useWorld();
let customer;
beforeEach(async () => void (customer = await world.server.user()));

const driverAt = (metres, details = {}) =>
  onlineDriver(world.server, { at: northOf(CUBAO, metres), ...details });

test('offers go one at a time, nearest first, past a decline and a timeout, and never come back', async () => {
  const [far, near, middle] = await Promise.all(
    [3000, 400, 1500].map((metres) => driverAt(metres)),
  );
  const order = await book(customer);
  const first = await near.offerFor(order);
  expect(first).toMatchObject({
    type: 'ride',
    pickup: CUBAO,
    pickupDistanceM: 400,
    fareCentavos: 11000,
  });
  expect(middle.socket.received('job.offer')).toEqual([]);
  expect(await near.answer(first, false)).toBe(false);

  const second = await middle.offerFor(order);
  world.server.clock.advance(20);
  expect(await middle.answer(second, true)).toBe(false);

  const assigned = await far.accept(order);
  expect(assigned).toMatchObject({ status: 'driver_assigned', driverId: far.id });
  expect([near, middle].map(({ socket }) => socket.received('job.offer').length)).toEqual([1, 1]);
});

test('nearer drivers are passed over if stale, offline, busy or in the wrong vehicle', async () => {
  const stale = await driverAt(100);
  world.server.clock.advance(60);
  const busy = await driverAt(200);
  await busy.accept(await book(await world.server.user()));
  const [car, offline, fit] = [
    await driverAt(300, { vehicleType: 'car' }),
    await driverAt(400),
    await driverAt(5000),
  ];
  await offline.goOffline();

  await fit.offerFor(await book(customer, { type: 'parcel' }));
  const offers = [stale, busy, car, offline].map(
    ({ socket }) => socket.received('job.offer').length,
  );
  expect(offers).toEqual([0, 1, 0, 0]);
});

test('a driver who comes into range late in the search gets the offer', async () => {
  const driver = await driverAt(5001);
  const order = await book(customer);
  world.server.clock.advance(160);
  await driver.ping(northOf(CUBAO, 4900));
  expect((await driver.offerFor(order)).pickupDistanceM).toBe(4900);
});

test('after three minutes the search ends, and the offer still open with it', async () => {
  const order = await book(customer);
  world.server.clock.advance(165);
  const driver = await driverAt(500);
  const offer = await driver.offerFor(order);
  world.server.clock.advance(15);
  await orderBecomes(customer, order, { status: 'no_driver' });
  expect(await driver.answer(offer, true)).toBe(false);
  await driver.accept(await book(customer));
});

test('going offline passes an open offer on at once', async () => {
  const [near, far] = [await driverAt(100), await driverAt(900)];
  const order = await book(customer);
  await near.offerFor(order);
  await near.goOffline();
  await far.accept(order);
});

test('a driver who reconnects sees the offer again, and a repeated accept is told that it won', async () => {
  const driver = await driverAt(100);
  const order = await book(customer);
  const offer = await driver.offerFor(order);
  world.server.clock.advance(8);
  const again = await (await openSocket(world.server, driver)).next('job.offer');
  expect(again.offerId).toBe(offer.offerId);
  expect(again.validForS).toBeLessThanOrEqual(12);

  expect([await driver.answer(offer, true), await driver.answer(offer, true)]).toEqual([
    true,
    true,
  ]);
  expect((await readOrder(customer, order)).version).toBe(2);
});

test('a driver awaiting approval cannot go online, and a change of vehicle takes one offline', async () => {
  const pending = await world.server.user('driver', { pending: true });
  const refused = await pending.put('/drivers/me/online', { online: true }).expect(403);
  expect(refused.body.code).toBe('not_approved');
  expect((await pending.get('/drivers/me')).body).toMatchObject({
    approved: false,
    online: false,
    lat: null,
  });

  const driver = await driverAt(100);
  const offer = await driver.offerFor(await book(customer));
  await driver.patch('/me', { vehicleType: 'car' }).expect(200);
  expect((await driver.get('/drivers/me')).body).toMatchObject({ approved: false, online: false });
  expect(await driver.answer(offer, true)).toBe(false);
});

test.each([
  ['lng', { online: true, lat: 14.6 }],
  ['lat', { online: true, lat: 0, lng: 0 }],
  ['online', { online: 'yes' }],
])('going online with a bad %s names it', async (field, body) => {
  const driver = await world.server.user('driver');
  const refused = await driver.put('/drivers/me/online', body).expect(422);
  expect(Object.keys(refused.body.fields)).toEqual([field]);
});
