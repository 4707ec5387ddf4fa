import { setRates } from '../testing/fares';
import { KITCHEN, openRestaurant, orderFood, phonePhoto } from '../testing/food';
import { CUBAO, northOf, readOrder } from '../testing/trips';
import { expect, test } from './support/fixtures';
import { inspect } from './support/looks';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const tap = (page, name) => button(page, name).click();
const text = (page, words) => page.getByText(words, { exact: true }).filter({ visible: true });
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function choosePhoto(page, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add photo')]);
  await chooser.setFiles(file);
}

async function choosePlace(page, search, result) {
  await page.getByLabel('Search for a place').fill(search);
  await page.getByRole('button', { name: result }).first().click();
}

test('acceptance check 2: an approved partner’s ₱150 item shows to a customer within 7 km', async ({
  server,
  phone,
}) => {
  const owner = await server.user('restaurant', { pending: true });
  const partner = await phone({ as: owner });
  await expect(partner.getByText('Pending approval')).toBeVisible();
  await inspect(partner, 'partner-pending');

  await tap(partner, 'Set up your store');
  await tap(partner, 'Save store');
  await expect(partner.getByText('Set the pin, so that')).toBeVisible();
  await inspect(partner, 'store-errors');
  await partner.getByLabel('Store name').fill('Kusina sa Kanto');
  await tap(partner, /Set the pin/);
  await choosePlace(partner, 'megamall', /^SM Megamall/);
  await partner.getByLabel('Opens').fill('6am');
  await partner.getByLabel('Closes').fill('6:00 AM');
  const photo = { name: 'IMG_1.jpg', mimeType: 'image/jpeg', buffer: await phonePhoto() };
  await choosePhoto(partner, photo);
  await tap(partner, 'Save store');
  await expect(partner.getByRole('switch', { name: 'Open for orders' })).toBeChecked();
  await inspect(partner, 'store');

  const customer = await phone({ as: await server.user(), at: CUBAO });
  await tap(customer, /Food/);
  await expect(customer.getByText('No restaurants near you yet.')).toBeVisible();
  await inspect(customer, 'restaurants-empty');

  const { body: store } = await owner.get('/store');
  await (await server.user('admin')).post(`/admin/restaurants/${store.id}/approve`).expect(200);
  await openTab(partner, 'Orders');
  await expect(partner.getByText('No new orders')).toBeVisible();

  await openTab(partner, 'Menu');
  await tap(partner, 'Add category');
  await partner.getByLabel('Category name').fill('Ulam');
  await inspect(partner, 'category-editor');
  await tap(partner, 'Save category');
  await tap(partner, 'Add item to Ulam');
  await partner.getByLabel('Item name').fill('Chicken Adobo');
  await partner.getByLabel('Price').fill('₱150');
  await choosePhoto(partner, {
    name: 'menu.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('x'),
  });
  await expect(partner.getByText('That file is not a picture')).toBeVisible();
  await choosePhoto(partner, photo);
  await inspect(partner, 'item-editor');
  await tap(partner, 'Save item');
  await expect(partner.getByText('New item')).toBeHidden();
  await expect(partner.getByRole('switch', { name: 'Chicken Adobo available' })).toBeChecked();
  await inspect(partner, 'menu-editor');

  await customer.reload();
  await tap(customer, /Kusina sa Kanto/);
  await expect(button(customer, 'Add Chicken Adobo')).toBeEnabled();
  await expect(text(customer, '₱150')).toBeVisible();
  const shown = customer.locator('img[src*="/api/photos/"]').last();
  await expect(shown).toHaveJSProperty('naturalHeight', 480);
});

test('acceptance check 3: an item from a second restaurant offers to clear the cart', async ({
  server,
  phone,
}) => {
  await Promise.all([
    openRestaurant(server, { name: 'Kusina' }),
    openRestaurant(server, { name: 'Ihawan', dishes: { Inasal: 16_900 } }),
    openRestaurant(server, { name: 'Lugawan', open: false, at: CUBAO }),
  ]);
  const page = await phone({ as: await server.user(), at: CUBAO, path: '/restaurants' });
  await expect(button(page, /Open|Closed/).last()).toHaveText(/Lugawan.*Closed/);
  await inspect(page, 'restaurants');
  await tap(page, /^Kusina/);
  await tap(page, 'Add Adobo');
  await tap(page, 'Add one Adobo');
  await inspect(page, 'menu');

  await page.goto('/restaurants');
  await page.getByLabel('Search restaurants').fill('ihaw');
  await expect(button(page, /^Kusina/)).toBeHidden();
  await tap(page, /^Ihawan/);
  await tap(page, 'Add Inasal');
  await expect(page.getByText('Your cart has items from Kusina')).toBeVisible();
  await inspect(page, 'clear-cart');
  await tap(page, 'Keep my cart');
  await expect(button(page, 'View cart, 2 items, ₱300')).toBeVisible();
  await tap(page, 'Add Inasal');
  await tap(page, 'Clear cart and add');
  await expect(button(page, 'View cart, 1 item, ₱169')).toBeVisible();
});

test('acceptance check 5: a cash order passes every state, and the driver collects ₱309.90', async ({
  server,
  phone,
}) => {
  server.fixRoute({ distanceM: 2340, durationS: 420 });
  const [kitchen] = await Promise.all([
    openRestaurant(server),
    setRates(await server.user('admin')),
  ]);
  const path = `/restaurants/${kitchen.store.id}`;
  const customer = await phone({ as: await server.user(), at: CUBAO, path });
  const partner = await phone({ as: kitchen });
  const driver = await phone({ as: await server.user('driver'), at: northOf(KITCHEN, 300) });
  await driver.getByRole('switch', { name: 'Online' }).click();

  await tap(customer, 'Add Lumpia');
  await tap(customer, /View cart/);
  await tap(customer, 'Add one Lumpia');
  await tap(customer, 'Add one Lumpia');
  await customer.getByLabel('Note (optional)').fill('Extra sauce, please');
  await expect(customer.getByRole('list', { name: /price/i })).toHaveText(
    /₱256\.50.*₱53\.40.*₱309\.90/,
  );
  await inspect(customer, 'checkout');
  const chime = partner.waitForRequest(/new-order.*\.wav/);
  await tap(customer, /Place order.*₱309\.90/);

  await chime;
  await expect(partner.getByText('Extra sauce, please')).toBeVisible();
  await inspect(partner, 'board-new');
  await tap(partner, 'Accept');
  await tap(driver, 'Accept');
  await tap(driver, 'Arrived');
  await expect(button(driver, 'Picked up')).toBeDisabled();
  await expect(partner.getByText(/At your store/)).toBeInViewport();
  await inspect(partner, 'board-preparing');
  await tap(partner, 'Mark ready');
  await expect(partner.getByRole('radio', { name: 'Ready (1)' })).toBeChecked();

  await tap(driver, 'Picked up');
  await expect(text(driver, 'Collect ₱309.90 cash')).toBeVisible();
  await tap(driver, 'Delivered');
  await tap(driver, 'Cash collected');
  await expect(driver.getByText('You earned ₱53.40.')).toBeVisible();

  const reached = ['Placed', 'Accepted', 'Preparing', 'Ready', 'Picked up', 'Delivered'];
  await expect(customer.getByRole('list', { name: 'Progress' }).getByRole('listitem')).toHaveText(
    reached.map((state) => new RegExp(`${state}\\d+:\\d\\d`)),
  );
  await expect(partner.getByText('Extra sauce, please')).toBeHidden();
});

test('with location denied the address is typed, and a refused cart is kept', async ({
  server,
  phone,
}) => {
  const kitchen = await openRestaurant(server);
  const page = await phone({ as: await server.user(), path: '/restaurants' });
  await expect(button(page, 'Type an address')).toBeVisible();
  await inspect(page, 'restaurants-no-location');
  await tap(page, 'Type an address');
  await choosePlace(page, 'megamall', /^SM Megamall/);
  await tap(page, /^Test Kitchen/);
  await tap(page, 'Add Adobo');
  await tap(page, 'Add Lumpia');
  await tap(page, /View cart/);
  await expect(button(page, /Place order/)).toBeEnabled();

  const [adobo, lumpia] = kitchen.items.map(({ id }) => `/store/items/${id}`);
  await kitchen.patch(adobo, { available: false }).expect(200);
  await kitchen.patch(lumpia, { priceCentavos: 9000 }).expect(200);
  await tap(page, /Place order/);
  await expect(text(page, 'Lumpia now costs ₱90, not ₱85.50.')).toBeVisible();
  await inspect(page, 'checkout-refused');
  await tap(page, 'Remove Adobo');
  await tap(page, /Place order/);
  await expect(page).toHaveURL(/\/orders\//);
  const { items } = (await kitchen.get('/orders')).body;
  expect(items).toMatchObject([{ subtotalCentavos: 9000 }]);
});

test('a rejection needs a reason, which the customer gets', async ({ server, phone }) => {
  const [kitchen, customer] = await Promise.all([openRestaurant(server), server.user()]);
  const order = await orderFood(customer, kitchen);
  const partner = await phone({ as: kitchen });
  await tap(partner, 'Reject');
  await tap(partner, 'Reject order');
  await expect(partner.getByText('Choose or type a reason.')).toBeVisible();
  await inspect(partner, 'reject');
  await tap(partner, 'The kitchen is too busy');
  await tap(partner, 'Reject order');
  await expect(partner.getByText('No new orders')).toBeVisible();
  expect(await readOrder(customer, order)).toMatchObject({
    status: 'cancelled',
    cancelReason: expect.stringContaining('The kitchen is too busy'),
  });
});
