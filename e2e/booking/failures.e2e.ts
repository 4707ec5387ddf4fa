import { Failure } from '@frp/api';
import { ROUND_RATES, setRates } from '../../testing/fares';
import { movementsOf, setGateway } from '../../testing/trips';
import { inspect } from '../support/looks';
import { bookButton, button, choose, expect, FIVE_KM, gate, ordersOf, picker, save } from './steps';
import { stored, test, tile, tracked, WORK, writeNote } from './steps';

async function rideToWork(open, payment = 'Cash') {
  const page = await open('/');
  await button(page, /^Work/).click();
  await tile(page, payment).click();
  return page;
}

test('too far: says the limit, and offers another drop-off', async ({ open, customer }) => {
  await save(customer, { label: 'Lolo', text: 'Tagaytay', lat: 14.1153, lng: 120.9621 });
  const page = await open('/ride');
  await button(page, /^Lolo/).click();
  await expect(page.getByRole('alert')).toContainText('within 30 km');
  await expect(bookButton(page)).toBeDisabled();
  await inspect(page, 'ride-too-far');

  await button(page, 'Change drop-off').click();
  await button(picker(page), /^Work/).click();
  await expect(bookButton(page)).toBeEnabled();
});

test('not served: names the end at fault', async ({ open, customer }) => {
  await save(customer, { label: 'Tita', text: 'Malolos', lat: 14.8433, lng: 120.8114 });
  await save(customer, { label: 'Tito', text: 'Bocaue', lat: 14.7983, lng: 120.9261 });
  const page = await open('/ride');
  await button(page, /^Tito/).click();
  await expect(page.getByRole('alert')).toContainText('This drop-off is not served');
  await choose(page, 'Pickup', 'Tita');
  await expect(page.getByRole('alert')).toContainText('This pickup is not served');
  await expect(button(page, 'Change pickup')).toBeVisible();
  await inspect(page, 'ride-not-served');
});

test('in the water: opens the pin where it stands, to move it', async ({ server, open }) => {
  server.fixRoute((_from, to) => {
    if (to.lng === WORK.lng) throw Failure.onField('off_road', 'dropoff');
    return FIVE_KM;
  });
  const page = await rideToWork(open);
  await expect(page.getByRole('alert')).toContainText('No road at the drop-off');
  await inspect(page, 'ride-off-road');

  await button(page, 'Move the pin').click();
  await expect(button(page, 'Confirm this spot')).toBeEnabled();
  const moved = page.waitForResponse('**/api/places/reverse*');
  await picker(page).getByRole('application').press('ArrowRight');
  await moved;
  await button(page, 'Confirm this spot').click();
  await expect(bookButton(page)).toHaveText('Book Motorbike · Cash₱110');
});

test('no route: says so, and cannot be booked', async ({ server, open }) => {
  server.fixRoute(() => Promise.reject(new Failure('no_route')));
  const page = await rideToWork(open);
  await expect(page.getByRole('alert')).toContainText('No road joins these two places.');
  await expect(bookButton(page)).toBeDisabled();
  await inspect(page, 'ride-no-route');
});

test('a route failure offers Retry', async ({ server, open }) => {
  server.fixRoute(() => Promise.reject(new Failure('route_unavailable')));
  const page = await rideToWork(open);
  await expect(page.getByRole('alert')).toContainText('could not work out the route');
  await expect(bookButton(page)).toBeDisabled();
  await inspect(page, 'ride-route-failed');

  server.fixRoute(FIVE_KM);
  await button(page, 'Retry').click();
  await expect(bookButton(page)).toHaveText('Book Motorbike · Cash₱110');
});

test('offline: no booking, and the price comes by itself afterwards', async ({ open }) => {
  const page = await rideToWork(open);
  await expect(bookButton(page)).toBeEnabled();
  await page.context().setOffline(true);
  await expect(page.getByText('You can book once you are back online.')).toBeVisible();
  await expect(bookButton(page)).toBeDisabled();
  await inspect(page, 'ride-offline');

  await choose(page, 'Drop-off', 'Home');
  await expect(page.getByText(/as soon as you are back online/)).toBeVisible();
  await expect(page.getByText('₱')).toHaveCount(0);
  await inspect(page, 'ride-offline-unpriced');
  await page.context().setOffline(false);
  await expect(bookButton(page)).toBeEnabled();
});

test('acceptance check 7: a decline makes no order, and one tap pays cash', async ({
  server,
  open,
  customer,
}) => {
  server.fixRoute(FIVE_KM);
  const page = await rideToWork(open, 'Online');
  await writeNote(page, 'Red gate');
  await bookButton(page).click();
  await expect(page.getByRole('alert')).toContainText('declined');
  expect(await ordersOf(customer)).toEqual([]);
  await inspect(page, 'ride-declined');

  await button(page, /^Pay cash instead/).click();
  const order = await tracked(page, customer);
  expect(order).toMatchObject({ paymentMethod: 'cash', totalCentavos: 11000, note: 'Red gate' });
});

test('three taps on a slow link, with the reply lost, make one order and one hold', async ({
  server,
  open,
  admin,
  customer,
}) => {
  await setGateway(admin, 'approve');
  const page = await rideToWork(open, 'Online');
  const slow = gate();
  await page.route('**/api/orders', async (route) => {
    await slow.opened;
    await route.fetch();
    await route.abort();
  });
  await bookButton(page).click({ clickCount: 3 });
  slow.open();

  const order = await tracked(page, customer);
  expect(await ordersOf(customer)).toMatchObject([{ id: order.id }]);
  expect(await movementsOf(server, order)).toHaveLength(1);
});

test('a lost reply leads to its order after a restart, once the price has run out', async ({
  server,
  open,
  customer,
}) => {
  const page = await rideToWork(open);
  await page.route('**/api/orders', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await page.route(/\/api\/orders[/?]/, (route) => route.abort());
  await page.routeWebSocket('**/ws', () => {});
  await stored(page, WORK.text);
  await page.reload();
  await bookButton(page).click();
  await expect(page.getByText(/We have not heard back/)).toBeVisible();
  await inspect(page, 'ride-unanswered');
  const [made] = await ordersOf(customer);

  await page.goto('/');
  await expect(page.getByText('Your last ride booking is not confirmed.')).toBeVisible();
  await button(page, 'Check it').click();
  await expect(button(page, /^Try again/)).toBeEnabled();
  server.clock.advance(601);
  await button(page, /^Try again/).click();
  expect((await tracked(page, customer)).id).toBe(made.id);
  expect(await ordersOf(customer)).toHaveLength(1);
});

test.describe('when no driver is found', () => {
  async function giveUp(server, open, customer, payment) {
    server.fixRoute(FIVE_KM);
    const page = await rideToWork(open, payment);
    await writeNote(page, 'Red gate');
    await bookButton(page).click();
    const order = await tracked(page, customer);
    await expect(button(page, 'Cancel order')).toBeVisible();
    await expect(button(page, 'Retry')).toHaveCount(0);
    server.clock.advance(180);
    await expect(button(page, 'Retry')).toBeVisible();
    return { page, order };
  }

  test('acceptance check 6: after 3 minutes it is no_driver, with Retry', async ({
    server,
    open,
    customer,
  }) => {
    const { page } = await giveUp(server, open, customer, 'Cash');
    expect(await ordersOf(customer)).toMatchObject([{ status: 'no_driver' }]);
    await inspect(page, 'no-driver');
  });

  test('Retry tapped twice makes one fresh search, and the old hold is released', async ({
    server,
    open,
    admin,
    customer,
  }) => {
    await setGateway(admin, 'approve');
    const { page, order } = await giveUp(server, open, customer, 'Online');
    const slow = gate();
    server.fixRoute(() => slow.opened.then(() => FIVE_KM));
    await button(page, 'Retry').dblclick();
    slow.open();
    await expect(page).not.toHaveURL(new RegExp(order.id));

    const again = { retryOf: order.id, status: 'searching', note: 'Red gate' };
    await expect
      .poll(() => ordersOf(customer))
      .toMatchObject([
        { ...again, paymentStatus: 'pending' },
        { id: order.id, paymentStatus: 'refunded' },
      ]);
    server.clock.advance(120);
    await expect(button(page, 'Cancel order')).toBeVisible();
    server.clock.advance(60);
    await expect(button(page, 'Retry')).toBeVisible();
  });

  test('Retry at another price waits for a tap', async ({ server, open, admin, customer }) => {
    const { page, order } = await giveUp(server, open, customer, 'Cash');
    await setRates(admin, { ...ROUND_RATES, baseCentavos: 5000 });
    await button(page, 'Retry').click();
    await expect(page.getByText('The price has changed from ₱110 to ₱120.')).toBeVisible();
    await inspect(page, 'no-driver-new-price');
    expect(await ordersOf(customer)).toHaveLength(1);

    await button(page, /^Search again/).click();
    await expect(page).not.toHaveURL(new RegExp(order.id));
    expect(await tracked(page, customer)).toMatchObject({ totalCentavos: 12000 });
  });
});
