import { mongo } from 'mongoose';
import { ServerProcess } from '../../../../bench/faults/server-process';
import { eventually, startServer } from '../../../../testing/server';
import {
  book,
  driveTo,
  movementsOf,
  onlineDriver,
  orderBecomes,
  readOrder,
  setGateway,
  takeStep,
} from '../../../../testing/trips';

jest.setTimeout(180_000);

let server, client, db, customer, driver, spare;

/** The accounts are made in process; everything after that happens on a real process. */
beforeEach(async () => {
  const maker = await startServer();
  await setGateway(await maker.user('admin'), 'approve');
  const accounts = [await maker.user(), await maker.user('driver'), await maker.user('driver')];
  await maker.stop();
  server = await ServerProcess.on(maker.uri);
  client = new mongo.MongoClient(maker.uri);
  db = client.db();
  [customer, driver, spare] = accounts.map((account) => ({ ...account, ...account.on(server) }));
});
afterEach(() => Promise.all([server.kill(), client.close()]));

const goOnline = (account) => onlineDriver({ url: server.url, user: async () => account });

test('killed mid-offer, the server comes back with the offer open and its deadline running', async () => {
  const order = await book(customer);
  const offer = await (await goOnline(driver)).offerFor(order);
  await server.kill();
  await server.start();

  const next = await goOnline(spare);
  const passedOn = await eventually(() => next.offerFor(order), 40_000);
  expect(Date.parse(passedOn.expiresAt) - Date.parse(offer.expiresAt)).toBeGreaterThanOrEqual(
    20_000,
  );
  expect(await next.answer(passedOn, true)).toBe(true);
  await (await goOnline(driver)).accept(await book(customer, { type: 'parcel' }));
});

test('killed mid-trip and again mid-capture, the trip is intact and is captured once', async () => {
  const booked = await book(customer, { paymentMethod: 'online' });
  const order = await driveTo('in_progress', await goOnline(driver), booked);
  await server.kill();
  await server.start();
  expect(await readOrder(driver, order)).toMatchObject({
    version: order.version,
    timeline: order.timeline,
  });

  // An open transaction on the charge stalls the capture, so the kill lands in the middle of it.
  const session = client.startSession();
  session.startTransaction();
  await db
    .collection('charges')
    .updateOne({ _id: order.id }, { $set: { stalled: true } }, { session });
  const cutOff = takeStep(driver, order, 'completed', { stepId: 'done' }).catch((error) => error);
  await orderBecomes(customer, order, { status: 'completed', paymentStatus: 'pending' });
  await server.kill();
  expect(await cutOff).toHaveProperty('code', 'ECONNRESET');
  await session.endSession();
  await server.start();

  await orderBecomes(customer, order, { paymentStatus: 'paid' });
  await takeStep(driver, order, 'completed', { stepId: 'done' }).expect(200);
  const total = order.totalCentavos;
  expect(await movementsOf({ db }, order)).toEqual([
    ['authorised', total],
    ['captured', total],
  ]);
  await (await goOnline(driver)).accept(await book(customer));
});
