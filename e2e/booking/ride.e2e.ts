import { ROUND_RATES, setRates } from '../../testing/fares';
import { setGateway } from '../../testing/trips';
import { inspect } from '../support/looks';
import { bookButton, button, choose, CUBAO, expect, FIVE_KM, gate, HOME, ordersOf } from './steps';
import { formEmptied, test, tile, tracked, watchQuotes, WORK, writeNote } from './steps';

test('acceptance check 4: 5 km and 10 minutes show ₱110', async ({ server, admin, open }) => {
  server.fixRoute(FIVE_KM);
  const dearer = { ...ROUND_RATES, perKmCentavos: 1500 };
  await admin.put('/admin/fare-tables/metro-manila/car', dearer).expect(200);
  const driver = await server.user('driver');
  await driver.put('/drivers/me/online', { online: true, lat: 14.625, lng: 121.05 }).expect(200);

  const page = await open('/ride');
  await expect(button(page, /^Work/)).toBeVisible();
  await inspect(page, 'ride-empty');
  await button(page, /^Work/).click();
  await expect(tile(page, 'Motorbike')).toHaveAccessibleName(
    /₱110, 1 seat · 10 min, Pickup in \d+ min$/,
  );
  await expect(tile(page, 'Car')).toHaveAccessibleName(/₱135, 4 seats · 10 min, No drivers nearby/);
  await expect(bookButton(page)).toHaveText('Book Motorbike · Cash₱110');
  await expect(page.getByText('Price held for 10 min')).toBeVisible();
  await inspect(page, 'ride-priced');

  await tile(page, 'Car').click();
  await expect(bookButton(page)).toHaveText('Book Car · Cash₱135');
  await button(page, 'Price details').click();
  await expect(page.getByRole('listitem')).toHaveText([
    'Base fare₱40',
    'Distance5 km × ₱15 per km₱75',
    'Time10 min × ₱2 per min₱20',
    'Total₱135',
  ]);
  await inspect(page, 'ride-breakdown');
});

test('three taps book a ride, with the vehicle and payment of last time', async ({
  open,
  admin,
  customer,
}) => {
  await setGateway(admin, 'approve');
  const page = await open('/');
  await expect(button(page, /^Work/)).toBeVisible();
  await inspect(page, 'home');
  await button(page, /^Home/).click();
  await tile(page, 'Car').click();
  await expect(tile(page, 'Online')).toContainText('Test payment');
  await tile(page, 'Online').click();
  await bookButton(page).click();
  await customer.post(`/orders/${(await tracked(page, customer)).id}/cancel`);
  await formEmptied(page, 'ride');
  await page.goto('/');

  await button(page, /^Ride$/).click();
  await button(page, /^Work/).click();
  await bookButton(page).click();
  expect(await tracked(page, customer)).toMatchObject({
    vehicleType: 'car',
    paymentMethod: 'online',
    pickup: { lat: CUBAO.lat, lng: CUBAO.lng },
    dropoff: { text: WORK.text },
  });
});

test('without roads the route is called an estimate', async ({ open }) => {
  const page = await open('/ride');
  await button(page, /^Work/).click();
  await expect(page.getByText(/^Estimate · \d/)).toBeVisible();
  await button(page, 'Price details').click();
  await expect(page.getByText(/The distance is an estimate/)).toBeVisible();
});

test('nothing moves when the fares arrive', async ({ server, open }) => {
  const slow = gate();
  server.fixRoute(() => slow.opened.then(() => FIVE_KM));
  const page = await open('/ride');
  await expect(button(page, /^Pickup/)).toContainText('Current location');
  await button(page, /^Work/).click();
  await expect(page.getByText('Getting your price…')).toBeVisible();
  await expect(bookButton(page)).toBeDisabled();
  const parts = [tile(page, 'Motorbike'), tile(page, 'Car'), tile(page, 'Cash'), bookButton(page)];
  const boxes = () => Promise.all(parts.map((part) => part.boundingBox()));
  const before = await boxes();

  slow.open();
  await expect(bookButton(page)).toBeEnabled();
  expect(await boxes()).toEqual(before);
});

test('a late answer for an earlier destination is never shown', async ({ server, open }) => {
  const [first, second] = [gate(), gate()];
  server.fixRoute((_from, to) =>
    to.lat === WORK.lat
      ? first.opened.then(() => FIVE_KM)
      : second.opened.then(() => ({ distanceM: 8000, durationS: 1200 })),
  );
  const page = await open('/ride');
  await expect(button(page, /^Pickup/)).toContainText('Current location');
  await button(page, /^Work/).click();
  await choose(page, 'Drop-off', 'Home');
  await expect(button(page, `Drop-off: ${HOME.text}`)).toBeVisible();
  await expect(bookButton(page)).toBeDisabled();
  await inspect(page, 'ride-loading');

  second.open();
  await expect(bookButton(page)).toHaveText('Book Motorbike · Cash₱160');
  const late = page.waitForResponse('**/api/quotes');
  first.open();
  await (await late).finished();
  await tile(page, 'Car').click();
  await expect(bookButton(page)).toHaveText('Book Car · Cash₱160');
  await expect(page.getByText('₱110')).toHaveCount(0);
});

test('swapping the ends prices the way back', async ({ open }) => {
  const page = await open('/ride');
  await button(page, /^Work/).click();
  await expect(bookButton(page)).toBeEnabled();
  const asked = watchQuotes(page);
  await button(page, 'Swap pickup and drop-off').click();
  await expect(button(page, `Pickup: ${WORK.text}`)).toBeVisible();
  await expect(bookButton(page)).toBeEnabled();
  expect(asked).toMatchObject([{ pickup: { lat: WORK.lat }, dropoff: { lat: CUBAO.lat } }]);
});

test.describe('with the phone’s clock 15 minutes fast', () => {
  async function quoted(server, open) {
    server.fixRoute(FIVE_KM);
    const page = await open('/');
    await page.clock.setSystemTime(Date.now() + 15 * 60_000);
    await button(page, /^Work/).click();
    await writeNote(page, 'Red gate');
    await expect(page.getByText('Price held for 10 min')).toBeVisible();
    return page;
  }
  /** Puts the server this far past the expiry of its only quote, just as the booking arrives. */
  async function bookAt(page, server, seconds) {
    const { expiresAt } = await server.db.collection('quotes').findOne();
    const arrive = (route) => {
      server.clock.set(expiresAt.getTime() + seconds * 1000);
      return route.continue();
    };
    await page.route('**/api/orders', arrive, { times: 1 });
    await bookButton(page).click();
  }

  test('a booking in the last second is accepted', async ({ server, open, customer }) => {
    const page = await quoted(server, open);
    await bookAt(page, server, -1);
    expect(await tracked(page, customer)).toMatchObject({ totalCentavos: 11000 });
  });

  test('one a second late is quoted again, with the form kept', async ({
    server,
    open,
    customer,
  }) => {
    const page = await quoted(server, open);
    await bookAt(page, server, 1);
    await expect(page.getByText(/That price had run out/)).toBeVisible();
    expect(await ordersOf(customer)).toEqual([]);
    await inspect(page, 'ride-renewed');

    await bookButton(page).click();
    expect(await tracked(page, customer)).toMatchObject({ totalCentavos: 11000, note: 'Red gate' });
  });

  test('a changed price is pointed out and needs a new tap', async ({
    server,
    open,
    admin,
    customer,
  }) => {
    const page = await quoted(server, open);
    await setRates(admin, { ...ROUND_RATES, baseCentavos: 5500 });
    await bookAt(page, server, 1);
    await expect(page.getByText('The price has changed from ₱110 to ₱125.')).toBeVisible();
    expect(await ordersOf(customer)).toEqual([]);
    await inspect(page, 'ride-price-changed');

    await bookButton(page).click();
    expect(await tracked(page, customer)).toMatchObject({ totalCentavos: 12500 });
  });
});

test('a second ride is refused, with a way to the first', async ({ open, customer }) => {
  const page = await open('/');
  await button(page, /^Work/).click();
  await bookButton(page).click();
  const first = await tracked(page, customer);
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Active orders' })).toBeVisible();
  await inspect(page, 'home-active');

  await button(page, /^Home/).click();
  await bookButton(page).click();
  await expect(page.getByText('You already have a ride under way.')).toBeVisible();
  await inspect(page, 'ride-in-progress');
  await button(page, 'View that ride').click();
  expect((await tracked(page, customer)).id).toBe(first.id);
});
