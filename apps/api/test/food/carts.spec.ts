import { setRates } from '../../../../testing/fares';
import { openRestaurant, orderFood, quoteFood } from '../../../../testing/food';
import { startServer } from '../../../../testing/server';
import { takeStep } from '../../../../testing/trips';

let server, customer, partner, adobo, lumpia;

beforeAll(async () => {
  server = await startServer();
  server.fixRoute({ distanceM: 2340, durationS: 420 });
  await setRates(await server.user('admin'));
});
beforeEach(async () => {
  [customer, partner] = await Promise.all([server.user(), openRestaurant(server)]);
  [adobo, lumpia] = partner.items;
});
afterAll(() => server.stop());

const of = ({ id }, qty = 1) => ({ menuItemId: id, qty });

it('prices 3 × ₱85.50 over 2,340 m at ₱256.50 plus ₱53.40, by the menu and not the phone', async () => {
  const lines = [{ ...of(lumpia, 2), priceCentavos: 1 }, of(lumpia)];
  expect(await orderFood(customer, partner, { lines })).toMatchObject({
    items: [{ menuItemId: lumpia.id, name: 'Lumpia', priceCentavos: 8550, qty: 3 }],
    subtotalCentavos: 25_650,
    feeCentavos: 5340,
    totalCentavos: 30_990,
  });
});

it('refuses an empty cart, an impossible quantity and another restaurant’s item, naming each', async () => {
  const [foreign] = (await openRestaurant(server)).items;
  const carts = [
    [[], 'items'],
    ...[0, -1, 1.5, 100, 1e21, '2'].map((qty) => [[of(adobo, qty)], 'items.0.qty']),
    [[of(adobo, 99), of(adobo)], 'items.1.qty'],
    [[of(adobo), of(foreign)], 'items.1.menuItemId'],
  ];
  for (const [lines, field] of carts) {
    const { body } = await quoteFood(customer, partner, lines).expect(422);
    expect(Object.keys(body.fields)).toEqual([field]);
  }
});

const change = (item, changes) => partner.patch(`/store/items/${item.id}`, changes).expect(200);

describe.each([
  ['sells out', () => change(lumpia, { available: false }), 'menu_changed', 'Lumpia is sold out.'],
  [
    'changes price',
    () => change(lumpia, { priceCentavos: 9000 }),
    'menu_changed',
    'Lumpia now costs ₱90, not ₱85.50.',
  ],
  [
    'is deleted',
    () => partner.delete(`/store/items/${lumpia.id}`).expect(204),
    'menu_changed',
    'Lumpia is no longer on the menu.',
  ],
  [
    'has its store closed',
    () => partner.patch('/store', { open: false }).expect(200),
    'restaurant_closed',
    'Test Kitchen is closed right now.',
  ],
])('an item that %s after the quote', (_, happen, code, message) => {
  it('makes no order, and the refusal says why', async () => {
    const { body: quote } = await quoteFood(customer, partner, [of(adobo), of(lumpia)]).expect(201);
    await happen();
    const booking = { quoteId: quote.id, paymentMethod: 'cash' };
    const { body } = await customer.post('/orders', booking).expect(409);
    expect(body).toMatchObject({ code, message });
    expect((await customer.get('/orders')).body.items).toEqual([]);
  });
});

it('quotes no sold-out item, but does quote the rest of the menu', async () => {
  await change(lumpia, { available: false });
  const { body } = await quoteFood(customer, partner, [of(adobo), of(lumpia)]).expect(409);
  expect(body.fields).toEqual({ 'items.1': 'Lumpia is sold out.' });
  await quoteFood(customer, partner, [of(adobo)]).expect(201);
});

it('lets no partner see or answer another’s order', async () => {
  const [order, rival] = await Promise.all([orderFood(customer, partner), openRestaurant(server)]);
  await rival.get(`/orders/${order.id}`).expect(404);
  await takeStep(rival, order, 'accept').expect(404);
  await takeStep(rival, order, 'reject', { reason: 'Mine now' }).expect(404);
  expect((await rival.get('/orders')).body.items).toEqual([]);
  expect((await partner.get('/orders')).body.items).toMatchObject([{ status: 'placed' }]);
});
