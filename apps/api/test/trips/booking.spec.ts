import {
  book,
  bookingOf,
  movementsOf,
  orderBecomes,
  quoteTrip,
  setGateway,
} from '../../../../testing/trips';
import { times, useWorld } from './world';

const world = useWorld();
let customer;
beforeEach(async () => void (customer = await world.server.user()));

const ownOrders = async (query = '') => (await customer.get(`/orders${query}`).expect(200)).body;
const online = { paymentMethod: 'online' };

test('an order takes its id and price from the quote, and ignores a price that is sent', async () => {
  const quote = await quoteTrip(customer);
  const sent = bookingOf(quote, { vehicleType: 'car', totalCentavos: 1, note: '<b>$where</b>' });
  const { body } = await customer.post('/orders', sent).expect(201);
  expect(body).toMatchObject({
    id: quote.id,
    version: 1,
    status: 'searching',
    vehicleType: 'car',
    totalCentavos: 11000,
    feeCentavos: 11000,
    paymentStatus: 'cash_due',
    note: '<b>$where</b>',
    recipient: null,
    driver: null,
  });
});

test('a parcel names every field that it lacks, and stores the number as typed at home', async () => {
  const quote = await quoteTrip(customer, { type: 'parcel' });
  const bare = await customer
    .post('/orders', { quoteId: quote.id, paymentMethod: 'cash' })
    .expect(422);
  expect(Object.keys(bare.body.fields)).toEqual(['parcelSize', 'recipient', 'description']);

  const recipient = { name: 'c/o guard', mobile: '0917 123 4567' };
  const { body } = await customer.post(
    '/orders',
    bookingOf(quote, { parcelSize: 'small', recipient }),
  );
  expect(body).toMatchObject({ totalCentavos: 13000, recipient: { mobile: '+639171234567' } });
});

test("a quote holds for ten minutes by the server's clock, and its order outlives that", async () => {
  const [first, second] = await times(2, () => quoteTrip(customer, { type: 'parcel' }));
  world.server.clock.advance(590);
  await customer.post('/orders', bookingOf(first)).expect(201);
  world.server.clock.advance(11);
  const late = await customer.post('/orders', bookingOf(second)).expect(409);
  expect(late.body.code).toBe('quote_expired');
  expect((await customer.post('/orders', bookingOf(first)).expect(201)).body.id).toBe(first.id);
});

test('three taps paid online make one order and one authorisation', async () => {
  const quote = await quoteTrip(customer);
  const tap = () => customer.post('/orders', bookingOf(quote, online)).expect(201);
  const replies = [...(await times(2, tap)), await tap()];
  expect(replies.map(({ body }) => body.id)).toEqual([quote.id, quote.id, quote.id]);
  expect((await ownOrders()).items).toHaveLength(1);
  expect(await movementsOf(world.server, quote)).toEqual([['authorised', 11000]]);
});

test('a declined payment makes no order, and the same quote can be booked with cash', async () => {
  await setGateway(world.admin, 'decline');
  const quote = await quoteTrip(customer);
  const declined = await customer.post('/orders', bookingOf(quote, online)).expect(402);
  expect(declined.body.code).toBe('payment_declined');
  expect((await ownOrders()).items).toEqual([]);
  await customer.post('/orders', bookingOf(quote)).expect(201);
});

test('a second ride is refused without a hold, while a parcel may go alongside', async () => {
  await book(customer);
  const quote = await quoteTrip(customer);
  for (const paymentMethod of ['cash', 'online']) {
    const { body } = await customer
      .post('/orders', bookingOf(quote, { paymentMethod }))
      .expect(409);
    expect(body.code).toBe('ride_in_progress');
  }
  expect(await movementsOf(world.server, quote)).toEqual([]);
  await book(customer, { type: 'parcel' });
});

test.each(['ride', 'parcel'])('Retry tapped twice on a %s makes one fresh search', async (type) => {
  const old = await book(customer, { type, ...online });
  const early = await customer.post(
    '/orders',
    bookingOf(await quoteTrip(customer, { type }), { retryOf: old.id }),
  );
  expect(Object.keys(early.body.fields)).toEqual(['retryOf']);
  world.server.clock.advance(180);
  await orderBecomes(customer, old, { status: 'no_driver', paymentStatus: 'refunded' });
  expect(await movementsOf(world.server, old)).toEqual([
    ['authorised', 11000],
    ['released', 0],
  ]);

  const [retry, again] = await times(2, () => book(customer, { type, ...online, retryOf: old.id }));
  expect(again.id).toBe(retry.id);
  expect((await ownOrders('?active=true')).items.map(({ id }) => id)).toEqual([retry.id]);
  const { dueAt } = await world.server.db.collection('orders').findOne({ _id: retry.id });
  expect(dueAt - new Date(retry.createdAt)).toBe(180_000);
});

test("nobody books, reads, cancels or retries another's quote or order", async () => {
  const stranger = await world.server.user();
  const quote = await quoteTrip(customer);
  await stranger.post('/orders', bookingOf(quote)).expect(404);
  await customer.post('/orders', bookingOf(quote)).expect(201);
  await stranger.post('/orders', bookingOf(quote)).expect(404);
  await stranger.post(`/orders/${quote.id}/cancel`).expect(404);
  for (const other of [
    stranger,
    await world.server.user('driver'),
    await world.server.user('restaurant'),
  ]) {
    await other.get(`/orders/${quote.id}`).expect(404);
    expect((await other.get('/orders').expect(200)).body.items).toEqual([]);
  }
  await world.admin.get(`/orders/${quote.id}`).expect(200);

  world.server.clock.advance(180);
  await orderBecomes(customer, quote, { status: 'no_driver' });
  await book(customer, { retryOf: quote.id });
  await stranger
    .post('/orders', bookingOf(await quoteTrip(stranger), { retryOf: quote.id }))
    .expect(422);
});

test('history runs by the time of booking, not of quoting, and pages without gaps', async () => {
  const quotes = [];
  for (let n = 0; n < 5; n++) quotes.push(await quoteTrip(customer, { type: 'parcel' }));
  for (const quote of quotes.toReversed()) await customer.post('/orders', bookingOf(quote));
  await customer.post(`/orders/${quotes[1].id}/cancel`).expect(200);

  const first = await ownOrders('?limit=3');
  const rest = await ownOrders(`?limit=3&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(quotes.map(({ id }) => id));
  expect(rest.nextCursor).toBeUndefined();
  expect((await ownOrders('?active=false')).items).toMatchObject([{ id: quotes[1].id }]);
});

test("the console's search finds active orders by name or number, and takes patterns as text", async () => {
  const order = await book(customer);
  await book(await world.server.user('customer', { name: 'Somebody Else' }));
  const found = async (q) =>
    (await world.admin.get(`/admin/orders?q=${encodeURIComponent(q)}`)).body.items.map(
      ({ id }) => id,
    );
  expect(await found(customer.name.toUpperCase())).toEqual([order.id]);
  expect(await found(customer.mobile.replace('+63', '0'))).toEqual([order.id]);
  expect(await found('.*')).toEqual([]);
});
