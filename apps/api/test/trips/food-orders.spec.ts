import { storeOf } from '../../../../testing/food';
import {
  CUBAO,
  driveTo,
  movementsOf,
  northOf,
  onlineDriver,
  openSocket,
  orderBecomes,
  takeStep,
} from '../../../../testing/trips';
import { openKitchen, statusesOf, useWorld } from './world';

const world = useWorld();
let customer, kitchen;
beforeEach(async () => {
  customer = await world.server.user();
  kitchen = await openKitchen(world.server);
});

const online = { paymentMethod: 'online' };
const released = { status: 'cancelled', paymentStatus: 'refunded' };

test('3 × ₱85.50 over 2,340 m is ₱309.90 to collect and ₱53.40 earned, through every state', async () => {
  world.server.fixRoute({ distanceM: 2340, durationS: 400 });
  const [board, driver] = [
    await openSocket(world.server, kitchen.partner),
    await onlineDriver(world.server),
  ];
  const order = await kitchen.order(customer);
  expect(order).toMatchObject({ subtotalCentavos: 25650, feeCentavos: 5340, totalCentavos: 30990 });
  expect(await board.next('order.status')).toMatchObject({ id: order.id, status: 'placed' });
  expect(driver.socket.received('job.offer')).toEqual([]);

  await takeStep(kitchen.partner, order, 'accept').expect(200);
  await customer.post(`/orders/${order.id}/cancel`).expect(409);
  expect(await driver.accept(order)).toMatchObject({ status: 'preparing', driverId: driver.id });
  expect((await takeStep(driver, order, 'arrived').expect(200)).body.status).toBe('preparing');
  await takeStep(driver, order, 'picked_up').expect(409);
  await takeStep(driver, order, 'ready').expect(403);
  await takeStep(kitchen.partner, order, 'ready').expect(200);
  for (const step of ['picked_up', 'cash_collected'])
    await takeStep(driver, order, step).expect(200);
  await takeStep(kitchen.partner, order, 'reject').expect(409);

  const { body } = await takeStep(driver, order, 'completed').expect(200);
  expect(statusesOf(body)).toEqual([
    'placed',
    'accepted',
    'preparing',
    'ready',
    'picked_up',
    'delivered',
  ]);
  expect((await driver.get('/earnings')).body.today.centavos).toBe(5340);
});

test('the eatery next door delivers, and one beyond 7 km does not', async () => {
  await kitchen.quote(customer, northOf(CUBAO, 20)).expect(201);
  await kitchen.quote(customer, northOf(CUBAO, 7000)).expect(201);
  expect((await kitchen.quote(customer, northOf(CUBAO, 7001)).expect(422)).body.code).toBe(
    'too_far',
  );
});

test('a price change or a closing after the quote refuses the order, but not a repeat of one placed', async () => {
  const place = ({ id }) => customer.post('/orders', { quoteId: id, ...online });
  const placed = await kitchen.order(customer, online);
  const { body: quote } = await kitchen.quote(customer);
  await kitchen.partner
    .patch(`/store/items/${kitchen.dish.id}`, { priceCentavos: 9000 })
    .expect(200);
  expect((await place(quote).expect(409)).body.code).toBe('menu_changed');
  await kitchen.partner.put('/store', storeOf({ open: false })).expect(200);
  expect((await place(quote).expect(409)).body.code).toBe('restaurant_closed');
  expect(await movementsOf(world.server, quote)).toEqual([]);
  await place(placed).expect(201);
});

test('unanswered for five minutes an order cancels itself, while an accepted one waits on', async () => {
  const [accepted, ignored] = [
    await kitchen.order(customer),
    await kitchen.order(customer, online),
  ];
  await takeStep(kitchen.partner, accepted, 'accept').expect(200);
  world.server.clock.advance(300);
  expect((await orderBecomes(customer, ignored, released)).cancelReason).toContain(
    'did not answer',
  );
  await orderBecomes(customer, accepted, { status: 'preparing' });
});

test('ready for fifteen minutes, food with no driver is cancelled and food with one is not', async () => {
  const driver = await onlineDriver(world.server);
  const taken = await driver.accept(await kitchen.cook(await kitchen.order(customer)));
  const stranded = await kitchen.cook(await kitchen.order(customer, online));
  world.server.clock.advance(900);
  expect((await orderBecomes(customer, stranded, released)).cancelReason).toContain('No driver');

  const { body } = await takeStep(driver, taken, 'hand_back').expect(200);
  expect(body).toMatchObject({ status: 'ready', driverId: null });
  await driveTo('delivered', await onlineDriver(world.server), taken);
});

test('an offer made while the food cooks survives "ready", and a rejection frees its driver', async () => {
  const driver = await onlineDriver(world.server);
  const order = await kitchen.order(customer, online);
  await takeStep(kitchen.partner, order, 'accept').expect(200);
  const offer = await driver.offerFor(order);
  await takeStep(kitchen.partner, order, 'ready').expect(200);
  expect(await driver.answer(offer, true)).toBe(true);

  const { body } = await takeStep(kitchen.partner, order, 'reject', {
    reason: 'Out of rice',
  }).expect(200);
  expect(body).toMatchObject({ ...released, cancelReason: 'Out of rice' });
  await driver.accept(await kitchen.cook(await kitchen.order(customer)));
});

test("a partner cannot see or answer another store's order", async () => {
  const order = await kitchen.order(customer);
  const rival = await world.server.user('restaurant');
  await rival.get(`/orders/${order.id}`).expect(404);
  await takeStep(rival, order, 'reject').expect(404);
  expect((await kitchen.partner.get('/orders?active=true')).body.items).toMatchObject([
    { id: order.id },
  ]);
});
