import { Types } from 'mongoose';
import { startServer } from '../../../../testing/server';
import {
  book,
  bookingOf,
  movementsOf,
  onlineDriver,
  openSocket,
  quoteTrip,
  readOrder,
  takeStep,
} from '../../../../testing/trips';
import { OrderOffers } from '../../src/orders/order-offers';
import { times, useWorld } from './world';

const ROUNDS = 50;
jest.setTimeout(180_000);

const world = useWorld();
let servers;
beforeAll(
  async () => void (servers = [world.server, await startServer({ sameDataAs: world.server })]),
);
afterAll(() => servers[1].stop());

const orders = () => world.server.db.collection('orders');
const end = ({ id }) =>
  world.admin.post(`/admin/orders/${id}/cancel`, { reason: 'Next round' }).expect(200);

/** What a server's dispatcher does, as if its picture had singled out this driver for this order. */
function offerFrom(server, order, driver) {
  const id = new Types.ObjectId().toHexString();
  const offer = { id, driverId: driver.id, pickupDistanceM: 1, expiresAt: server.clock.after(20) };
  const opened = server.app
    .get(OrderOffers)
    .open([{ order: { _id: order.id, version: 1 }, offer }]);
  return opened.then(() => id);
}

async function accepts(socket, offerId) {
  socket.send('job.response', { offerId, accept: true });
  return (await socket.next('job.closed', (closed) => closed.offerId === offerId)).assigned;
}

test('two drivers for one order: one gets it', async () => {
  const customer = await world.server.user();
  const drivers = await times(2, () => world.server.user('driver'));
  const sockets = await times(2, (n) => openSocket(servers[n], drivers[n]));
  for (let round = 0; round < ROUNDS; round++) {
    const order = await book(customer);
    const won = await times(2, async (n) =>
      accepts(sockets[n], await offerFrom(servers[n], order, drivers[n])),
    );
    expect(won.toSorted()).toEqual([false, true]);
    expect((await readOrder(customer, order)).driverId).toBe(drivers[won.indexOf(true)].id);
    await end(order);
  }
});

test('one driver for two orders: one is theirs', async () => {
  const [customer, driver] = [await world.server.user(), await world.server.user('driver')];
  const sockets = await times(2, (n) => openSocket(servers[n], driver));
  for (let round = 0; round < ROUNDS; round++) {
    const pair = await times(2, () => book(customer, { type: 'parcel' }));
    const won = await times(2, async (n) =>
      accepts(sockets[n], await offerFrom(servers[n], pair[n], driver)),
    );
    expect(won.toSorted()).toEqual([false, true]);
    expect(await orders().countDocuments({ driverId: driver.id, active: true })).toBe(1);
    await Promise.all(pair.map(end));
  }
});

test('cancel against accept: one wins, and the other is told', async () => {
  const [customer, driver] = [await world.server.user(), await onlineDriver(servers[1])];
  for (let round = 0; round < ROUNDS; round++) {
    await driver.ping();
    const order = await book(customer, { paymentMethod: 'online' });
    const offer = await driver.offerFor(order);
    // A frame outruns a request, so the accept is held back by a different amount each round.
    const lag = new Promise((resolve) => setTimeout(resolve, round % 10));
    const [cancel, assigned] = await Promise.all([
      customer.post(`/orders/${order.id}/cancel`),
      lag.then(() => driver.answer(offer, true)),
    ]);
    expect(cancel.status).toBe(assigned ? 409 : 200);
    expect(await readOrder(customer, order)).toMatchObject(
      assigned
        ? { status: 'driver_assigned', driverId: driver.id, paymentStatus: 'pending' }
        : { status: 'cancelled', driverId: null, paymentStatus: 'refunded' },
    );
    if (assigned) await end(order);
  }
});

test('one quote booked ten times at once: one order and one hold', async () => {
  const customer = await world.server.user();
  for (let round = 1; round <= ROUNDS; round++) {
    const quote = await quoteTrip(customer);
    const booking = bookingOf(quote, { paymentMethod: 'online' });
    const replies = await times(10, (n) => customer.on(servers[n % 2]).post('/orders', booking));
    expect(replies.map(({ status, body }) => [status, body.id])).toEqual(
      Array(10).fill([201, quote.id]),
    );
    expect(await orders().countDocuments({ customerId: customer.id })).toBe(round);
    expect(await movementsOf(world.server, quote)).toEqual([['authorised', 11000]]);
    await end(quote);
  }
});

test('two rides booked at once from two quotes: one is taken', async () => {
  const customer = await world.server.user();
  for (let round = 0; round < 10; round++) {
    const quotes = await times(2, () => quoteTrip(customer));
    const replies = await times(2, (n) =>
      customer.on(servers[n]).post('/orders', bookingOf(quotes[n])),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
    await end(replies.find(({ ok }) => ok).body);
  }
});

test('one step sent five times at once is taken once, and captures once', async () => {
  const [customer, driver] = [await world.server.user(), await onlineDriver(world.server)];
  const order = await driver.accept(await book(customer, { paymentMethod: 'online' }));
  for (const step of ['arrived', 'picked_up', 'completed']) {
    await times(5, (n) =>
      takeStep(driver.on(servers[n % 2]), order, step, { stepId: step }).expect(200),
    );
  }
  expect((await readOrder(customer, order)).timeline).toHaveLength(6);
  expect(await movementsOf(world.server, order)).toEqual([
    ['authorised', 11000],
    ['captured', 11000],
  ]);
});
