import {
  book,
  driveTo,
  onlineDriver,
  ORTIGAS,
  readOrder,
  takeStep,
} from '../../../../testing/trips';
import { OrdersService } from '../../src/orders/orders.service';
import { openKitchen, useWorld } from './world';

const world = useWorld();
let customer, driver, orders;
beforeEach(async () => {
  [customer, driver] = [await world.server.user(), await onlineDriver(world.server)];
  orders = world.server.app.get(OrdersService);
});

const seen = (order) => readOrder(world.admin, order);

test("a customer's waiting order is cancelled, and one under way is flagged, once, to administrators only", async () => {
  const riding = await driveTo('in_progress', driver, await book(customer));
  const waiting = await book(customer, { type: 'parcel', paymentMethod: 'online' });
  await orders.windDown(customer);
  await orders.windDown(customer);
  expect(await seen(waiting)).toMatchObject({ status: 'cancelled', paymentStatus: 'refunded' });
  expect(await seen(riding)).toMatchObject({
    flag: expect.stringContaining('customer'),
    version: riding.version + 1,
  });
  expect(await readOrder(driver, riding)).not.toHaveProperty('flag');

  expect(await orders.hasActive(customer)).toBe(true);
  await takeStep(driver, riding, 'completed').expect(200);
  expect(await orders.hasActive(customer)).toBe(false);
});

test.each([
  ['arrived', { status: 'searching', driverId: null }],
  ['in_progress', { status: 'in_progress', flag: expect.stringContaining('driver') }],
])("a driver's job at %s is not left stranded", async (status, outcome) => {
  const order = await driveTo(status, driver, await book(customer));
  await orders.windDown(driver);
  expect(await seen(order)).toMatchObject(outcome);
});

test("a store's orders are cancelled until they have been picked up", async () => {
  const kitchen = await openKitchen(world.server);
  const leaving = await driveTo(
    'picked_up',
    driver,
    await kitchen.cook(await kitchen.order(customer)),
  );
  const cooked = await kitchen.cook(await kitchen.order(customer));
  await orders.windDown(kitchen.partner);
  expect([(await seen(leaving)).status, (await seen(cooked)).status]).toEqual([
    'picked_up',
    'cancelled',
  ]);
});

test("erasing a driver spares the customer's history; erasing the customer leaves only amounts", async () => {
  const order = await driveTo(
    'completed',
    driver,
    await book(customer, { type: 'parcel', note: 'Blue gate' }),
  );
  const stored = async () =>
    JSON.stringify(await world.server.db.collection('orders').findOne({ _id: order.id }));
  await orders.erase(driver);
  for (const detail of [driver.name, driver.mobile, driver.plate])
    expect(await stored()).not.toContain(detail);
  expect((await seen(order)).dropoff).toEqual(ORTIGAS);

  await orders.erase(customer);
  const details = [
    customer.name,
    customer.mobile,
    'Blue gate',
    'Recipient',
    'contract',
    'Cubao',
    '121.05',
  ];
  for (const detail of details) expect(await stored()).not.toContain(detail);
  expect(await seen(order)).toMatchObject({
    polyline: '',
    totalCentavos: 11000,
    createdAt: order.createdAt,
  });
});
