import { ROUND_RATES, setRates } from '../../testing/fares';
import { openRestaurant, orderFood } from '../../testing/food';
import { inspect } from '../support/looks';
import { bookButton, button, CUBAO, expect, fillParcel, FIVE_KM, test, tile } from './steps';
import { formEmptied, tracked, writeNote } from './steps';

const cancel = async (customer, { id }) =>
  expect((await customer.post(`/orders/${id}/cancel`)).ok).toBe(true);

test('an empty History leads to a first ride', async ({ open }) => {
  const page = await open('/history');
  await expect(page.getByText('No past orders yet')).toBeVisible();
  await inspect(page, 'history-empty');
  await button(page, 'Book a ride').click();
  await expect(page).toHaveURL(/\/ride$/);
});

test('5,001 m is ₱111 on the quote, the job card, the cash to collect and History', async ({
  server,
  open,
  phone,
}) => {
  server.fixRoute({ distanceM: 5001, durationS: 600 });
  const driver = await phone({ as: await server.user('driver'), at: CUBAO });
  await driver.getByRole('switch').click();
  await expect(driver.getByText('Waiting for a job')).toBeVisible();

  const page = await open('/');
  await button(page, /^Work/).click();
  await expect(bookButton(page)).toHaveText('Book Motorbike · Cash₱111');
  await bookButton(page).click();
  await expect(driver.getByText('₱111')).toBeVisible();
  for (const step of ['Accept', 'Arrived', 'Picked up']) await button(driver, step).click();
  await expect(driver.getByText('Collect ₱111 cash')).toBeVisible();
  await button(driver, 'Completed').click();
  await button(driver, 'Cash collected').click();
  await expect(page.getByText(/You have arrived/)).toBeVisible();

  await page.goto('/history');
  await expect(button(page, /^Motorbike ride/)).toContainText('₱111');
  await inspect(page, 'history');
  await button(page, /^Motorbike ride/).click();
  await expect(page.getByRole('listitem')).toHaveText([
    'Base fare₱40',
    'Distance5.001 km × ₱10 per km₱50.01',
    'Time10 min × ₱2 per min₱20',
    'RoundingUp to the next ₱1₱0.99',
    'Total₱111',
  ]);
  await expect(page.getByText('Cash · Paid to the driver')).toBeVisible();
  await inspect(page, 'receipt-ride');
});

test('Book again fills in a ride at today’s price, and the receipt keeps the old', async ({
  server,
  open,
  admin,
  customer,
}) => {
  server.fixRoute(FIVE_KM);
  const page = await open('/');
  await button(page, /^Work/).click();
  await tile(page, 'Car').click();
  await writeNote(page, 'Red gate');
  await bookButton(page).click();
  const first = await tracked(page, customer);
  await cancel(customer, first);
  await setRates(admin, { ...ROUND_RATES, perKmCentavos: 1200 });

  await formEmptied(page, 'ride');
  await page.goto(`/receipt/${first.id}`);
  await expect(page.getByText('5 km × ₱10 per km')).toBeVisible();
  await expect(page.getByText('Cash · Not charged')).toBeVisible();
  await button(page, 'Book again').click();
  await expect(bookButton(page)).toHaveText('Book Car · Cash₱120');
  await bookButton(page).click();
  const { pickup, dropoff, note } = first;
  expect(await tracked(page, customer)).toMatchObject({
    pickup,
    dropoff,
    note,
    status: 'searching',
  });
});

test('Book again fills in a parcel with its size, recipient and contents', async ({
  open,
  customer,
}) => {
  const page = await open('/parcel');
  await button(page, /^Work/).click();
  await tile(page, 'Small').click();
  await fillParcel(page);
  await bookButton(page).click();
  const first = await tracked(page, customer);
  await cancel(customer, first);

  await formEmptied(page, 'parcel');
  await page.goto('/history');
  await button(page, /^Parcel/).click();
  await expect(page.getByText('Ate Baby · +63 917 123 4567')).toBeVisible();
  await inspect(page, 'receipt-parcel');
  await button(page, 'Book again').click();
  await bookButton(page).click();
  const again = await tracked(page, customer);
  const { recipient, description } = first;
  expect(again).toMatchObject({ recipient, description, parcelSize: 'small', status: 'searching' });
});

test('a food receipt lists its dishes, and Book again refills the cart', async ({
  server,
  open,
  customer,
}) => {
  server.fixRoute({ distanceM: 2340, durationS: 400 });
  const restaurant = await openRestaurant(server, { dishes: { Adobo: 8550 } });
  const lines = [{ menuItemId: restaurant.items[0].id, qty: 3 }];
  const order = await orderFood(customer, restaurant, { lines });
  await cancel(customer, order);

  const page = await open(`/receipt/${order.id}`);
  await expect(page.getByText('3 × Adobo')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([
    'Subtotal₱256.50',
    'Delivery fee₱30 + 2.34 km × ₱10 per km₱53.40',
    'Total₱309.90',
  ]);
  await inspect(page, 'receipt-food');
  await button(page, /again/).click();
  await expect(button(page, /^Place order/)).toContainText('₱309.90');
});
