import { Logger } from '@nestjs/common';
import { eventually } from '../../../../testing/server';
import {
  book,
  bookingOf,
  driveTo,
  movementsOf,
  onlineDriver,
  orderBecomes,
  quoteTrip,
  takeStep,
} from '../../../../testing/trips';
import { OrderStore } from '../../src/orders/order-store';
import { PaymentGateway } from '../../src/payments/payment-gateway';
import { useWorld } from './world';

const world = useWorld();
let customer;
beforeEach(async () => {
  customer = await world.server.user();
  jest.spyOn(Logger.prototype, 'error').mockImplementation();
});

const online = { paymentMethod: 'online' };
const gateway = () => world.server.app.get(PaymentGateway);

/** Books online, and fails between the authorisation and the order. */
async function strandHold(quote, choices = {}) {
  jest
    .spyOn(world.server.app.get(OrderStore), 'insert')
    .mockRejectedValueOnce(new Error('Cut off'));
  await customer.post('/orders', bookingOf(quote, { ...online, ...choices })).expect(500);
}

test('a new system declines until an administrator says otherwise, which a customer cannot', async () => {
  await world.server.db.collection('gatewaysettings').deleteMany({});
  await customer.put('/admin/payment-gateway', { mode: 'approve' }).expect(403);
  expect((await world.admin.get('/admin/payment-gateway')).body).toEqual({ mode: 'decline' });
  await customer.post('/orders', bookingOf(await quoteTrip(customer), online)).expect(402);
});

test('a hold with no order, or with a cash order, is released once its quote has lapsed; a live one is kept', async () => {
  const live = await driveTo(
    'in_progress',
    await onlineDriver(world.server),
    await book(customer, online),
  );
  const [abandoned, paidInCash] = [
    await quoteTrip(customer, { type: 'parcel' }),
    await quoteTrip(customer, { type: 'parcel' }),
  ];
  await strandHold(abandoned);
  await strandHold(paidInCash);
  await customer.post('/orders', bookingOf(paidInCash)).expect(201);

  world.server.clock.advance(661);
  await eventually(async () =>
    expect(await world.server.db.collection('holds').countDocuments()).toBe(0),
  );
  for (const quote of [abandoned, paidInCash]) {
    expect(await movementsOf(world.server, quote)).toEqual([
      ['authorised', 11000],
      ['released', 0],
    ]);
  }
  expect(await movementsOf(world.server, live)).toEqual([['authorised', 11000]]);
});

test.each([
  ['document', 'small', 13000],
  ['small', 'document', 11000],
])(
  'a hold made for %s and then booked as %s captures what was booked',
  async (first, parcelSize, total) => {
    const quote = await quoteTrip(customer, { type: 'parcel' });
    await strandHold(quote, { parcelSize: first });
    await customer.post('/orders', bookingOf(quote, { ...online, parcelSize })).expect(201);
    const done = await driveTo('completed', await onlineDriver(world.server), quote);
    expect(done.paymentStatus).toBe('paid');
    expect((await movementsOf(world.server, quote)).slice(1)).toEqual([['captured', total]]);
  },
);

test.each([
  ['never reaches the gateway', () => Promise.resolve()],
  ['is made but its reply is lost', (capture) => capture()],
])('a capture that %s is finished by the sweep, once', async (_, attempt) => {
  const driver = await onlineDriver(world.server);
  const order = await driveTo('in_progress', driver, await book(customer, online));
  const capture = gateway().capture.bind(gateway(), order.id, 11000);
  jest.spyOn(gateway(), 'capture').mockImplementationOnce(async () => {
    await attempt(capture);
    throw new Error('Timed out');
  });
  const { body } = await takeStep(driver, order, 'completed').expect(200);
  expect(body).toMatchObject({ status: 'completed', paymentStatus: 'pending' });

  world.server.clock.advance(5);
  await orderBecomes(customer, order, { paymentStatus: 'paid' });
  expect(await movementsOf(world.server, order)).toEqual([
    ['authorised', 11000],
    ['captured', 11000],
  ]);
});

test('a capture that the gateway refuses leaves the payment failed, not pending for ever', async () => {
  const order = await book(customer, online);
  await gateway().release(order.id);
  const done = await driveTo('completed', await onlineDriver(world.server), order);
  expect(done.paymentStatus).toBe('failed');
});
