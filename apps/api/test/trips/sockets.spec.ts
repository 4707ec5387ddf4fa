import { startServer } from '../../../../testing/server';
import {
  book,
  CUBAO,
  driveTo,
  northOf,
  onlineDriver,
  openSocket,
  takeStep,
} from '../../../../testing/trips';
import { useWorld } from './world';

const world = useWorld();
let other, customer;
beforeAll(
  async () =>
    void (other = await startServer({ sameDataAs: world.server, env: { RATE_LIMITS: 'on' } })),
);
afterAll(() => other.stop());
beforeEach(async () => void (customer = await world.server.user()));

test("a customer on one server follows a driver on another, and a stranger's socket hears nothing", async () => {
  const socket = await openSocket(world.server, customer);
  const stranger = await openSocket(world.server, await world.server.user());
  const driver = await onlineDriver(other);
  const order = await driver.accept(await book(customer));
  await socket.next('order.status', ({ status }) => status === 'driver_assigned');

  const { lat, lng } = northOf(CUBAO, 250);
  await driver.ping({ lat, lng });
  expect(await socket.next('driver.location', (ping) => ping.lat === lat)).toMatchObject({
    orderId: order.id,
    lng,
  });
  await socket.next('order.status', ({ status }) => status === 'arriving');
  await stranger.flush();
  expect(stranger.frames.map(({ event }) => event)).toEqual(['auth.ok', 'pong']);
});

test.each([
  ['a frame before auth', 'ping', {}],
  ['a forged token', 'auth', { token: 'not.a.token' }],
  ['a token that is not text', 'auth', { token: { $ne: null } }],
])('%s closes the socket', async (_, event, data) => {
  const socket = await openSocket(world.server);
  socket.send(event, data);
  expect(await socket.closed).toBe(4401);
});

test('a socket closes when its token runs out, unless it was given a new one', async () => {
  const [lapsing, renewed] = [
    await openSocket(world.server, customer),
    await openSocket(world.server, customer),
  ];
  world.server.clock.advance(800);
  renewed.send('auth', { token: customer.token() });
  expect((await renewed.next('auth.ok')).validForS).toBeGreaterThan(800);
  world.server.clock.advance(101);
  expect(await lapsing.closed).toBe(4401);
  await renewed.flush();
});

test('signing out on one server closes the socket on another', async () => {
  const socket = await openSocket(other, customer);
  await world.server.anonymous.post('/auth/logout', { refreshToken: customer.refreshToken });
  expect(await socket.closed).toBe(4401);
});

test("a socket that signs in as someone else stops getting the first account's orders", async () => {
  const [socket, witness] = [
    await openSocket(world.server, customer),
    await openSocket(world.server, customer),
  ];
  socket.send('auth', { token: (await world.server.user()).token() });
  await socket.next('auth.ok');
  await book(customer);
  await witness.next('order.status');
  await socket.flush();
  expect(socket.received('order.status')).toEqual([]);
});

test('bad frames are refused with the cause, and the socket lives on', async () => {
  const { socket } = await onlineDriver(world.server);
  for (const text of ['{', 'null', '[]', '{"event":"constructor"}']) socket.raw.send(text);
  socket.send('driver.location', { lat: 0, lng: 0 });
  socket.send('driver.location', { ...CUBAO, heading: 'north' });
  socket.send('job.response', { offerId: { $gt: '' }, accept: true });
  await socket.flush();
  const fields = socket.received('failure').map((failure) => Object.keys(failure.fields)[0]);
  expect(fields).toEqual(['event', 'event', 'event', 'event', 'lat', 'heading', 'offerId']);

  const passenger = await openSocket(world.server, customer);
  passenger.send('driver.location', CUBAO);
  expect(await passenger.next('failure')).toMatchObject({
    code: 'forbidden',
    event: 'driver.location',
  });
});

test('a frame that is too large, or a flood of small ones, closes the socket', async () => {
  const [large, flood] = [await openSocket(other, customer), await openSocket(other, customer)];
  large.send('ping', { padding: 'x'.repeat(5000) });
  for (let n = 0; n < 1000; n++) flood.send('ping');
  expect([await large.closed, await flood.closed]).toEqual([1009, 4429]);
});

describe('chat', () => {
  const say = (user, { id }, text, messageId = undefined) =>
    user.post(`/orders/${id}/messages`, { text, messageId });
  const history = async (user, { id }, query = '') =>
    (await user.get(`/orders/${id}/messages${query}`).expect(200)).body;

  test('a message sent twice is stored and delivered once, to the other party only', async () => {
    const [socket, driver] = [await openSocket(world.server, customer), await onlineDriver(other)];
    const order = await driveTo('in_progress', driver, await book(customer));
    const tap = () => say(customer, order, 'Sa <b>gate</b> 2 po', 'm1').expect(201);
    const [{ body: sent }, { body: again }] = await Promise.all([tap(), tap()]);
    expect(again).toEqual(sent);
    await say(customer, order, 'Salamat').expect(201);
    await driver.socket.next('message.new', ({ text }) => text === 'Salamat');
    expect(driver.socket.received('message.new').slice(0, -1)).toEqual([sent]);

    await say(driver, order, 'Opo').expect(201);
    expect((await socket.next('message.new')).text).toBe('Opo');
    const first = await history(driver, order, '?limit=2');
    const rest = await history(driver, order, `?cursor=${first.nextCursor}`);
    expect([...first.items, ...rest.items].map(({ text }) => text)).toEqual([
      sent.text,
      'Salamat',
      'Opo',
    ]);

    await takeStep(driver, order, 'completed').expect(200);
    await say(customer, order, 'Too late').expect(409);
    expect((await tap()).body).toEqual(sent);
  });

  test('it is shut to strangers, before there is a driver, and to the next driver', async () => {
    const order = await book(customer);
    await say(customer, order, 'Anyone?').expect(409);
    const first = await onlineDriver(world.server);
    await first.accept(order);
    await say(customer, order, 'For the first driver').expect(201);
    const stranger = await world.server.user();
    await say(stranger, order, 'Hello').expect(404);
    await stranger.get(`/orders/${order.id}/messages`).expect(404);

    await takeStep(first, order, 'hand_back').expect(200);
    const second = await onlineDriver(world.server);
    await second.accept(order);
    expect((await history(second, order)).items).toEqual([]);
    expect((await history(customer, order)).items).toHaveLength(1);
  });
});
