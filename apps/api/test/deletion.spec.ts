import { eventually, startServer } from '../../../testing/server';
import { book, CUBAO, driveTo, onlineDriver } from '../../../testing/trips';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

async function everythingStored() {
  const collections = await server.db.collections();
  return JSON.stringify(await Promise.all(collections.map((c) => c.find().toArray())));
}

test('after deletion no collection holds a detail of either party, and the total stays', async () => {
  const [customer, admin] = [await server.user(), await server.user('admin')];
  const driver = await onlineDriver(server, { at: CUBAO });
  await customer.post('/me/addresses', { ...CUBAO, label: 'Bahay ni Lola' }).expect(201);
  const order = await book(customer, { type: 'parcel', note: 'green gate' });
  await driveTo('completed', driver, order);

  for (const person of [customer, driver]) {
    await person.post('/me/deletion').expect(200);
    await person.get('/me').expect(401);
  }
  const details = [customer, driver].flatMap(({ name, email, mobile }) => [name, email, mobile]);
  details.push(
    driver.plate,
    'Bahay ni Lola',
    'green gate',
    CUBAO.text,
    order.recipient.mobile,
    order.polyline,
  );
  await eventually(async () => {
    const stored = await everythingStored();
    expect(details.filter((detail) => stored.includes(JSON.stringify(detail)))).toEqual([]);
  });
  expect((await admin.get(`/orders/${order.id}`)).body.totalCentavos).toBe(order.totalCentavos);
});
