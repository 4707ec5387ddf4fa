import { setRates } from '../testing/fares';
import {
  book,
  CUBAO,
  driveTo,
  movementsOf,
  northOf,
  onlineDriver,
  orderBecomes,
  readOrder,
  setGateway,
} from '../testing/trips';
import { expect, test } from './support/fixtures';
import { inspect } from './support/looks';

const NEARBY = northOf(CUBAO, 1200);

const button = (page, name) => page.getByRole('button', { name, exact: true });
const headline = (page, name) => page.getByRole('heading', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

test.beforeEach(async ({ server }) => {
  await setRates(await server.user('admin'));
  server.fixRoute({ distanceM: 5001, durationS: 600 });
});

/** A driver who is online and a customer who has just booked, each in a browser of their own. */
async function offered({ server, phone }, booking = {}) {
  const driver = await server.user('driver', { name: 'Test Driver', plate: 'ABC1234' });
  const customer = await server.user('customer', { name: 'Test Customer' });
  const [driving, waiting] = await Promise.all([
    phone({ as: driver, at: NEARBY }),
    phone({ as: customer }),
  ]);
  await driving.getByRole('switch', { name: 'Online' }).click();
  await expect(driving.getByText('Waiting for a job')).toBeVisible();
  const order = await book(customer, booking);
  await waiting.goto(`/orders/${order.id}`);
  return { driver, customer, driving, waiting, order };
}

async function accepted(fixtures, booking = {}) {
  const trip = await offered(fixtures, booking);
  await button(trip.driving, 'Accept').click();
  await expect(headline(trip.waiting, 'Driver arriving')).toBeVisible();
  return trip;
}

test('a cash ride runs from the offer to the earnings, followed by its customer', async ({
  server,
  phone,
}) => {
  const { driving, waiting } = await offered({ server, phone }, { note: 'Blue umbrella' });
  const offer = driving.getByRole('dialog', { name: 'New job: Ride' });
  await expect(offer).toContainText('₱111');
  await expect(offer).toContainText('Pickup 1.2 km away');
  await button(driving, 'Accept').click();
  await expect(driving.getByText('Collect ₱111 cash')).toBeVisible();
  await expect(driving.getByText('Blue umbrella')).toBeVisible();
  await expect(waiting.getByText('Motorbike · ABC1234')).toBeVisible();

  const marker = waiting.getByLabel('Driver on a motorbike');
  const gapToPickup = async () => {
    const [driver, pickup] = await Promise.all(
      [marker, waiting.getByLabel('Pickup', { exact: true })].map((pin) => pin.boundingBox()),
    );
    return pickup.y - driver.y;
  };
  await expect(marker).toBeVisible();
  await expect.poll(gapToPickup).toBeGreaterThan(15);
  await inspect(waiting, 'tracking-arriving');
  await inspect(driving, 'job-pickup');
  await driving.context().setGeolocation({ latitude: CUBAO.lat, longitude: CUBAO.lng });
  await expect.poll(gapToPickup).toBeLessThan(5);

  await button(driving, 'Arrived').click();
  await expect(headline(waiting, 'Driver arrived')).toBeVisible();
  await button(driving, 'Picked up').click();
  await expect(headline(waiting, 'On the way')).toBeVisible();
  await inspect(driving, 'job-dropoff');
  await button(driving, 'Completed').click();
  await expect(headline(waiting, 'Completed')).toBeVisible();
  await expect(waiting.getByRole('listitem', { name: /, \d/ })).toHaveCount(6);
  await inspect(waiting, 'tracking-completed');

  // Cash that is still owed keeps the job open across a restart.
  await driving.goto('/');
  await expect(driving.getByText('Collect ₱111 cash')).toBeVisible();
  await inspect(driving, 'job-cash-due');
  await button(driving, 'Cash collected').click();
  await button(driving, 'Back to jobs').click();
  await expect(shown(driving, '1 job')).toBeVisible();
  await inspect(driving, 'driver-online');
  await driving.getByRole('tab', { name: 'Earnings' }).click();
  await expect(driving.getByRole('button', { name: /₱111 · Ride.*SM Megamall/ })).toBeVisible();
  await inspect(driving, 'earnings');

  await button(waiting, 'View receipt').click();
  await expect(waiting).toHaveURL(/\/receipt\//);
});

test('a parcel paid online is carried with chat both ways, and charged once', async ({
  server,
  phone,
}) => {
  await setGateway(await server.user('admin'), 'approve');
  const booking = { type: 'parcel', parcelSize: 'small', paymentMethod: 'online' };
  const { driving, waiting, order } = await accepted({ server, phone }, booking);
  await expect(driving.getByText('There is no cash to collect')).toBeVisible();
  await expect(button(driving, 'Call Test Recipient')).toBeVisible();
  await expect(driving.getByText('Signed contract')).toBeVisible();
  await inspect(driving, 'job-parcel');

  const markup = 'Gate 2, <b>tapat ng</b> bakery';
  await button(waiting, 'Chat with Test Driver').click();
  await inspect(waiting, 'chat-empty');
  await waiting.getByLabel('Message').fill(markup);
  await button(waiting, 'Send').click();
  await driving.getByRole('alert').getByText('New message').click();
  await expect(driving.getByRole('log').getByText(markup)).toHaveCount(1);
  await driving.getByLabel('Message').fill('Papunta na po');
  await driving.keyboard.press('Enter');
  await expect(waiting.getByRole('log').getByText('Papunta na po')).toHaveCount(1);
  await inspect(waiting, 'chat');
  await waiting.reload();
  await expect(waiting.getByRole('log').getByText(/Gate 2|Papunta/)).toHaveCount(2);

  await button(driving, 'Back').click();
  for (const step of ['Arrived', 'Picked up', 'Delivered']) await button(driving, step).click();
  await expect(driving.getByText('You earned ₱131.')).toBeVisible();
  await expect(waiting.getByText('This chat is closed')).toBeVisible();
  await expect
    .poll(async () => (await movementsOf(server, order)).map(([, centavos]) => centavos))
    .toEqual([13100, 13100]);
});

test('acceptance check 8: cancelling a ride that is arriving is refused with a message', async ({
  server,
  phone,
}) => {
  const [customer, driver] = await Promise.all([server.user(), onlineDriver(server)]);
  const order = await driveTo('arriving', driver, await book(customer));
  const page = await phone({ as: customer, path: `/orders/${order.id}` });
  await expect(headline(page, 'Driver arriving')).toBeVisible();
  await button(page, 'Cancel order').click();
  await expect(page.getByRole('alert')).toContainText('can no longer be cancelled');
  expect((await readOrder(customer, order)).status).toBe('arriving');
});

test('acceptance check 9: Picked up, marked offline, reaches the customer after reconnect', async ({
  server,
  phone,
}) => {
  const { driving, waiting, customer, order } = await accepted({ server, phone });
  await button(driving, 'Arrived').click();
  await expect(headline(waiting, 'Driver arrived')).toBeVisible();

  await driving.context().setOffline(true);
  await button(driving, 'Picked up').click();
  await expect(shown(driving, 'waiting to be sent: Picked up')).toBeVisible();
  await inspect(driving, 'job-offline');
  await expect(waiting.getByText(/Last known position at \d/)).toBeVisible({ timeout: 40_000 });
  await expect(headline(waiting, 'Driver arrived')).toBeVisible();

  await driving.context().setOffline(false);
  await expect(headline(waiting, 'On the way')).toBeVisible();
  await expect(driving.getByText('waiting to be sent')).toHaveCount(0);
  await expect(waiting.getByText('Last known position')).toBeHidden();
  const { timeline } = await readOrder(customer, order);
  expect(timeline.filter(({ status }) => status === 'in_progress')).toHaveLength(1);
});

test('a queued step survives the app being reopened while the server is out of reach', async ({
  server,
  phone,
}) => {
  const { driving, waiting } = await accepted({ server, phone });
  await driving.route('**/api/**', (route) => route.abort());
  await button(driving, 'Arrived').click();
  await expect(shown(driving, 'waiting to be sent: Arrived')).toBeVisible();
  await driving.goto('/');
  await expect(button(driving, 'Picked up')).toBeVisible();
  await driving.unroute('**/api/**');
  await expect(headline(waiting, 'Driver arrived')).toBeVisible({ timeout: 40_000 });
});

test('a Cancel tapped offline never shows as cancelled, and is refused once a driver accepts', async ({
  server,
  phone,
}) => {
  const customer = await server.user();
  const order = await book(customer);
  const page = await phone({ as: customer, path: `/orders/${order.id}` });
  await expect(headline(page, 'Finding a driver')).toBeVisible();
  await inspect(page, 'tracking-searching');

  await page.context().setOffline(true);
  await button(page, 'Cancel order').click();
  await button(page, 'Yes, cancel').click();
  await expect(page.getByText('could not confirm the cancellation')).toBeVisible();
  await inspect(page, 'cancel-offline');
  await expect(page.getByText('Cancelled', { exact: true })).toHaveCount(0);
  const driver = await onlineDriver(server);
  await driveTo('arriving', driver, order);

  await page.context().setOffline(false);
  await expect(page.getByText(driver.name)).toBeVisible();
  await button(page, 'Yes, cancel').click();
  await expect(page.getByText('can no longer be cancelled')).toBeVisible();
  await button(page, 'Keep order').click();
  await expect(page.getByText('Cancelled', { exact: true })).toHaveCount(0);
  expect((await readOrder(customer, order)).status).toBe('arriving');

  await page.context().setOffline(true);
  await expect(shown(page, 'You are offline')).toBeVisible({ timeout: 40_000 });
  await expect(page.getByText(/Last known position at \d/)).toBeVisible();
  await inspect(page, 'tracking-offline');
});

test('a no-show is refused before five minutes and taken after, past an expired token', async ({
  server,
  phone,
}) => {
  const { driving, waiting } = await accepted({ server, phone });
  const markNoShow = async () => {
    await button(driving, 'No-show').click();
    await button(driving, 'Yes, end the job').click();
  };
  await button(driving, 'Arrived').click();
  await markNoShow();
  await expect(shown(driving, /Wait 5 minutes/)).toBeVisible();
  await inspect(driving, 'job-refused');
  await button(driving, 'Dismiss').click();

  server.clock.advance(16 * 60);
  await markNoShow();
  await expect(driving.getByText('This job was cancelled')).toBeVisible();
  await expect(headline(waiting, 'Cancelled')).toBeVisible({ timeout: 40_000 });
  await inspect(waiting, 'tracking-cancelled');
});

test('a job that is handed back is searched for again', async ({ server, phone }) => {
  const { driving, waiting } = await accepted({ server, phone });
  await button(driving, 'Hand back').click();
  await button(driving, 'Yes, hand back').click();
  await expect(headline(waiting, 'Finding a driver')).toBeVisible();
  await expect(waiting.getByText('Test Driver')).toBeHidden();
  await button(driving, 'Back to jobs').click();
  await expect(driving.getByText('Waiting for a job')).toBeVisible();
});

test('an offer shows on any tab of a phone whose clock is wrong, and Decline passes it on', async ({
  server,
  phone,
}) => {
  const [driver, customer] = await Promise.all([server.user('driver'), server.user()]);
  const page = await phone({ as: driver, at: NEARBY });
  await page.clock.setSystemTime(Date.now() + 15 * 60_000);
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByText('Waiting for a job')).toBeVisible();
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expect(page.getByText('No completed jobs yet')).toBeVisible();
  await inspect(page, 'earnings-empty');
  const farther = await onlineDriver(server, { at: northOf(CUBAO, 3000) });

  const order = await book(customer);
  await expect(page.getByRole('timer')).toHaveText(/^(1\d|20) s$/);
  await inspect(page, 'offer');
  await button(page, 'Decline').click();
  await farther.accept(order);
  await orderBecomes(customer, order, { driverId: farther.id });
});

test('a new driver waits for approval, then cannot go online without location', async ({
  server,
  phone,
}) => {
  const driver = await server.user('driver', { pending: true });
  const page = await phone({ as: driver });
  await expect(page.getByText('Pending approval')).toBeVisible();
  await inspect(page, 'driver-pending');

  await (await server.user('admin')).post(`/admin/drivers/${driver.id}/approve`).expect(200);
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByText('Jobs need your location')).toBeVisible();
  await inspect(page, 'driver-denied');
  expect((await driver.get('/drivers/me').expect(200)).body.online).toBe(false);
});
