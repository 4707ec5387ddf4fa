import {
  book,
  CUBAO,
  driveTo,
  movementsOf,
  northOf,
  onlineDriver,
  openSocket,
  readOrder,
  RECIPIENT,
  takeStep,
} from '../../../../testing/trips';
import { statusesOf, useWorld } from './world';

const world = useWorld();
let customer, driver;
beforeEach(async () => {
  customer = await world.server.user();
  driver = await onlineDriver(world.server);
});

const earnings = async (query = '') => (await driver.get(`/earnings${query}`).expect(200)).body;

test('one metre over 5 km is ₱111 on the job card, the cash to collect, History and earnings', async () => {
  world.server.fixRoute({ distanceM: 5001, durationS: 600 });
  const order = await book(customer);
  const arriving = await driveTo('arriving', driver, order);
  expect(driver.socket.received('job.offer')).toMatchObject([{ fareCentavos: 11100 }]);
  expect(arriving).toMatchObject({ totalCentavos: 11100, paymentStatus: 'cash_due' });

  world.server.fixRoute({ distanceM: 9000, durationS: 1800 });
  for (const step of ['arrived', 'picked_up', 'completed', 'cash_collected']) {
    await takeStep(driver, order, step).expect(200);
  }
  const [past] = (await customer.get('/orders')).body.items;
  expect(past).toMatchObject({ totalCentavos: 11100, paymentStatus: 'cash_collected', version: 7 });
  expect(statusesOf(past)).toEqual([
    'searching',
    'driver_assigned',
    'arriving',
    'arrived',
    'in_progress',
    'completed',
  ]);
  expect((await earnings()).today).toEqual({ centavos: 11100, jobs: 1 });
});

test('Arrived before any position records "arriving" too, and a position from before accepting does not', async () => {
  const order = await driveTo('driver_assigned', driver, await book(customer));
  const pings = [{ ...northOf(CUBAO, 300), ageMs: 30_000 }];
  await driver.post('/drivers/me/locations', { pings }).expect(204);
  const { body } = await takeStep(driver, order, 'arrived').expect(200);
  expect(statusesOf(body).slice(2)).toEqual(['arriving', 'arrived']);
  expect(body.version).toBe(order.version + 1);
});

test('cancelling is refused with a reason once a driver is on the way, and is safe to repeat before', async () => {
  const order = await driveTo('arriving', driver, await book(customer));
  const { body } = await customer.post(`/orders/${order.id}/cancel`).expect(409);
  expect(body).toMatchObject({
    code: 'cannot_cancel',
    message: expect.stringContaining('driver has accepted'),
  });

  const parcel = await book(customer, { type: 'parcel' });
  const cancel = async () => (await customer.post(`/orders/${parcel.id}/cancel`).expect(200)).body;
  expect(await cancel()).toEqual(await cancel());
});

test("a repeated step changes nothing, and one out of turn or not the caller's is refused", async () => {
  const order = await driveTo(
    'driver_assigned',
    driver,
    await book(customer, { paymentMethod: 'online' }),
  );
  expect((await takeStep(driver, order, 'completed').expect(409)).body.code).toBe('wrong_state');
  await takeStep(driver, order, 'accept').expect(403);
  await takeStep(await world.server.user('driver'), order, 'arrived').expect(404);

  await takeStep(driver, order, 'arrived', { stepId: 'once' }).expect(200);
  await takeStep(driver, order, 'cash_collected').expect(409);
  const { body: moved } = await takeStep(driver, order, 'picked_up').expect(200);
  expect((await takeStep(driver, order, 'arrived', { stepId: 'once' }).expect(200)).body).toEqual(
    moved,
  );
});

test('a job handed back searches again at the same price, and its old driver learns nothing more', async () => {
  const order = await driveTo('arrived', driver, await book(customer, { type: 'parcel' }));
  await takeStep(driver, order, 'cash_collected').expect(200);
  const { body } = await takeStep(driver, order, 'hand_back', { stepId: 'back' }).expect(200);
  expect(body).toMatchObject({
    status: 'searching',
    totalCentavos: 11000,
    paymentStatus: 'cash_due',
    driverArrivedAt: null,
  });
  await driver.socket.next('order.status', ({ driverId }) => driverId === null);

  await (await onlineDriver(world.server, { at: northOf(CUBAO, 3000) })).accept(order);
  const repeat = await takeStep(driver, order, 'hand_back', { stepId: 'back' }).expect(200);
  expect(repeat.body).toMatchObject({
    driver: null,
    customer: { mobile: null },
    recipient: { mobile: '' },
  });
  await driver.get(`/orders/${order.id}`).expect(404);
  expect(driver.socket.received('job.offer')).toHaveLength(1);
});

describe('every end frees the driver and settles the payment', () => {
  const ENDS = {
    completion: async (order) => {
      await takeStep(driver, order, 'picked_up');
      return takeStep(driver, order, 'completed').expect(200);
    },
    'a no-show': async (order) => {
      world.server.clock.advance(280);
      await takeStep(driver, order, 'no_show').expect(409);
      world.server.clock.advance(20);
      return takeStep(driver, order, 'no_show').expect(200);
    },
    "an administrator's cancel": ({ id }) =>
      world.admin.post(`/admin/orders/${id}/cancel`, { reason: 'Road flooded' }).expect(200),
  };
  test.each([
    ['completion', 'paid', ['captured', 11000]],
    ['a no-show', 'refunded', ['released', 0]],
    ["an administrator's cancel", 'refunded', ['released', 0]],
  ])('%s', async (end, paymentStatus, movement) => {
    const order = await driveTo(
      'arrived',
      driver,
      await book(customer, { paymentMethod: 'online' }),
    );
    expect((await ENDS[end](order)).body.paymentStatus).toBe(paymentStatus);
    expect(await movementsOf(world.server, order)).toEqual([['authorised', 11000], movement]);
    await driver.ping();
    await driver.accept(await book(customer));
  });
});

test("numbers and the driver's position are shared only while the order is active", async () => {
  const socket = await openSocket(world.server, customer);
  const order = await driveTo('in_progress', driver, await book(customer, { type: 'parcel' }));
  expect(order).toMatchObject({ customer: { mobile: customer.mobile }, recipient: RECIPIENT });
  const { lat, lng } = northOf(CUBAO, 50);
  await driver.ping({ lat, lng });
  expect(await socket.next('driver.location', (ping) => ping.lat === lat)).toMatchObject({
    orderId: order.id,
    lng,
    heading: 90,
  });
  expect((await readOrder(customer, order)).driver).toMatchObject({
    mobile: driver.mobile,
    location: { lat, lng },
  });

  const { body: ended } = await takeStep(driver, order, 'completed').expect(200);
  expect(ended).toMatchObject({ customer: { mobile: null }, recipient: { mobile: '' } });
  await socket.next('order.status', ({ status }) => status === 'completed');
  await driver.ping(northOf(CUBAO, 4000));
  const seen = await readOrder(customer, order);
  expect(seen.driver).toEqual({
    name: driver.name,
    mobile: null,
    vehicleType: 'motorbike',
    plate: driver.plate,
  });
  expect(seen.recipient).toEqual(RECIPIENT);

  // The next offer proves that the last ping has been through this server.
  const next = await book(await world.server.user(), { pickup: northOf(CUBAO, 8000) });
  await driver.offerFor(next);
  expect(socket.received('driver.location').at(-1).lat).toBe(lat);
});

test('queued positions are dated by their age, and an old one never replaces a newer', async () => {
  const [older, newer] = [northOf(CUBAO, 700), northOf(CUBAO, 900)];
  const send = (...pings) => driver.post('/drivers/me/locations', { pings });
  world.server.clock.advance(120);
  await send(
    { ...older, ageMs: 50_000 },
    { ...newer, ageMs: 40_000, at: '2099-01-01T00:00:00Z' },
  ).expect(204);
  await send({ ...older, ageMs: 100_000 }).expect(204);
  const { body } = await driver.get('/drivers/me');
  expect(body.lat).toBe(newer.lat);
  expect(world.server.clock.now() - new Date(body.lastSeen)).toBeGreaterThanOrEqual(40_000);
  expect(Object.keys((await send(older, { lat: 91, lng: 0 }).expect(422)).body.fields)).toContain(
    'pings.1.lat',
  );
});

test("a job done at one in the morning in Manila counts in that day's earnings, not the one before", async () => {
  async function jobAt(time) {
    world.server.clock.set(time);
    driver = await onlineDriverAgain();
    return driveTo('completed', driver, await book(customer));
  }
  const account = driver;
  const onlineDriverAgain = () => onlineDriver({ ...world.server, user: async () => account });
  const evening = await jobAt('2037-01-08T15:00Z');
  const night = await jobAt('2037-01-08T17:00Z');

  world.server.clock.set('2037-01-09T15:50Z');
  const first = await earnings('?limit=1');
  expect(first).toMatchObject({
    today: { centavos: 11000, jobs: 1 },
    total: { centavos: 22000, jobs: 2 },
  });
  expect(first.items).toMatchObject([{ orderId: night.id, earnedCentavos: 11000 }]);
  expect((await earnings(`?cursor=${first.nextCursor}`)).items).toMatchObject([
    { orderId: evening.id },
  ]);
  world.server.clock.set('2037-01-09T16:00Z');
  expect((await earnings()).today).toEqual({ centavos: 0, jobs: 0 });
});
