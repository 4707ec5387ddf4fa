import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { eventually } from './server';

export const CUBAO = { text: 'Araneta City, Cubao', lat: 14.6207, lng: 121.0532 };
export const ORTIGAS = { text: 'SM Megamall, Mandaluyong', lat: 14.585, lng: 121.0566 };
export const RECIPIENT = { name: 'Test Recipient', mobile: '+639171234567' };

export const northOf = (point, metres) => ({ ...point, lat: point.lat + metres / 111_195.08 });

/**
 * A socket to `server`, signed in as `user` if one is given. `frames` holds all that it received;
 * `next` takes the first frame not yet taken that has this event and passes `test`.
 */
export async function openSocket(server, user = undefined) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
  const frames = [];
  const taken = new Set();
  socket.on('message', (text) => frames.push(JSON.parse(text.toString())));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const send = (event, data = {}) => socket.send(JSON.stringify({ event, data }));
  const received = (event) => frames.filter((f) => f.event === event).map(({ data }) => data);
  async function next(event, test = (data) => Boolean(data)) {
    const signal = AbortSignal.timeout(15_000);
    for (;;) {
      const frame = frames.find((f) => f.event === event && !taken.has(f) && test(f.data));
      if (frame) return taken.add(frame) && frame.data;
      await once(socket, 'message', { signal }).catch(() => {
        throw new Error(`No ${event} came, only: ${frames.map((f) => f.event).join(', ')}`);
      });
    }
  }
  /** Settles once the server has dealt with every frame sent so far. */
  async function flush() {
    send('ping');
    await next('pong');
  }

  if (user) {
    send('auth', { token: user.token() });
    await next('auth.ok');
  }
  return { raw: socket, frames, closed, send, received, next, flush, close: () => socket.close() };
}

export const takeStep = (user, order, step, more = {}) =>
  user.post(`/orders/${order.id}/steps`, { stepId: randomUUID(), step, ...more });

export const readOrder = async (user, order) =>
  (await user.get(`/orders/${order.id}`).expect(200)).body;

/** Waits until the order has these values, and gives it. */
export const orderBecomes = (user, order, values) =>
  eventually(async () => {
    const latest = await readOrder(user, order);
    for (const [field, value] of Object.entries(values)) {
      if (latest[field] !== value) throw new Error(`${field} is ${latest[field]}, not ${value}`);
    }
    return latest;
  });

/** An approved driver, online at `at`, with a signed-in `socket`. */
export async function onlineDriver(server, { at = northOf(CUBAO, 500), ...details } = {}) {
  const driver = await server.user('driver', details);
  const socket = await openSocket(server, driver);
  await driver.put('/drivers/me/online', { online: true, lat: at.lat, lng: at.lng }).expect(200);

  async function ping({ lat, lng } = at) {
    socket.send('driver.location', { lat, lng, heading: 90, at: new Date().toISOString() });
    await socket.flush();
  }
  const offerFor = (order) => socket.next('job.offer', ({ orderId }) => orderId === order.id);
  /** Answers an offer, and gives whether the job is now this driver's. */
  async function answer({ offerId }, accept) {
    socket.send('job.response', { offerId, accept });
    return (await socket.next('job.closed', (closed) => closed.offerId === offerId)).assigned;
  }
  async function accept(order) {
    if (!(await answer(await offerFor(order), true))) throw new Error('The job was not assigned');
    return readOrder(driver, order);
  }
  const goOffline = () => driver.put('/drivers/me/online', { online: false }).expect(200);
  return { ...driver, socket, ping, offerFor, answer, accept, goOffline };
}

export async function quoteTrip(
  customer,
  { type = 'ride', pickup = CUBAO, dropoff = ORTIGAS } = {},
) {
  return (await customer.post('/quotes', { type, pickup, dropoff }).expect(201)).body;
}

/** The body that books `quote` for cash, whatever its type: a motorbike, or a Document. */
export const bookingOf = (quote, choices = {}) => ({
  quoteId: quote.id,
  paymentMethod: 'cash',
  vehicleType: 'motorbike',
  parcelSize: 'document',
  recipient: RECIPIENT,
  description: 'Signed contract',
  ...choices,
});

/** Quotes and books a ride or a parcel. */
export async function book(customer, { type, pickup, dropoff, ...choices } = {}) {
  const quote = await quoteTrip(customer, { type, pickup, dropoff });
  return (await customer.post('/orders', bookingOf(quote, choices)).expect(201)).body;
}

const STEPS_TO = {
  driver_assigned: [],
  arrived: ['arrived'],
  in_progress: ['arrived', 'picked_up'],
  completed: ['arrived', 'picked_up', 'completed'],
  picked_up: ['picked_up'],
  delivered: ['picked_up', 'completed'],
};

/** Has `driver` accept a waiting order (food must be ready) and take it as far as `status`. */
export async function driveTo(status, driver, order) {
  let latest = await driver.accept(order);
  if (status === 'arriving') {
    await driver.ping();
    return orderBecomes(driver, order, { status });
  }
  for (const step of STEPS_TO[status]) {
    latest = (await takeStep(driver, order, step).expect(200)).body;
  }
  return latest;
}

export const setGateway = (admin, mode) =>
  admin.put('/admin/payment-gateway', { mode }).expect(200);

/** What the local gateway did for an order, as `[kind, centavos]` pairs. */
export async function movementsOf(server, { id }) {
  const charge = await server.db.collection('charges').findOne({ _id: id });
  return (charge?.movements ?? []).map(({ kind, centavos }) => [kind, centavos]);
}
