import { inspect } from '../support/looks';
import { bookButton, button, choose, CUBAO, expect, picker, search, test } from './steps';
import { tracked, watchQuotes, WORK } from './steps';

const withinCubao = { lat: CUBAO.lat, lng: CUBAO.lng };

/** Picks a result, confirming its pin where the search asks for one. */
async function pickResult(page, name) {
  const answer = await page.waitForResponse('**/api/places?*');
  const { needsPin } = (await answer.json()).items.find((place) => place.name === name);
  await button(picker(page), new RegExp(`^${name}`))
    .first()
    .click();
  if (needsPin) await button(page, 'Confirm this spot').click();
}

test('a new customer searches from Home, and the place is recent afterwards', async ({
  server,
  phone,
}) => {
  const page = await phone({ as: await server.user(), at: CUBAO });
  await expect(page.getByText(/Places you go to or save/)).toBeVisible();
  await inspect(page, 'home-new');
  await button(page, 'Where to?').click();
  await expect(page.getByLabel('Search for a place')).toBeFocused();
  await page.getByLabel('Search for a place').fill('megamall');
  await pickResult(page, 'SM Megamall');
  await expect(bookButton(page)).toBeEnabled();
  await button(page, 'Back').click();
  await expect(button(page, /^SM Megamall/)).toBeVisible();
});

test('a block and lot typed with the place go to the driver', async ({ open, customer }) => {
  const page = await open('/ride');
  await search(page, 'Drop-off', 'Blk 5 Lot 12 Kapitolyo');
  await expect(page.getByText(/“Blk 5 Lot 12” goes with the address/)).toBeVisible();
  await inspect(page, 'picker-note');
  await button(picker(page), /^Kapitolyo/)
    .first()
    .click();
  await expect(button(page, 'Note for the driver: Blk 5 Lot 12')).toBeVisible();
  await bookButton(page).click();
  expect((await tracked(page, customer)).note).toBe('Blk 5 Lot 12');
});

test('a town is too vague to price, so it opens the pin there', async ({ open }) => {
  const page = await open('/ride');
  const asked = watchQuotes(page);
  await search(page, 'Drop-off', 'paranaque');
  await expect(button(picker(page), /^Parañaque/).first()).toBeVisible();
  await inspect(page, 'picker-results');
  await button(picker(page), /^Parañaque/)
    .first()
    .click();
  await expect(button(page, 'Confirm this spot')).toBeEnabled();
  await inspect(page, 'picker-pin');
  expect(asked).toEqual([]);

  await button(page, 'Confirm this spot').click();
  await expect(bookButton(page)).toBeEnabled();
  expect(asked[0].dropoff.text).toContain('Parañaque');
});

test('a map moved several times makes one quote, for where it came to rest', async ({ open }) => {
  const page = await open('/ride');
  await expect(button(page, /^Pickup/)).toContainText('Current location');
  const asked = watchQuotes(page);
  await choose(page, 'Drop-off', 'Choose on map');
  const map = picker(page).getByRole('application');
  const labelled = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname.endsWith('/reverse')) labelled.push(Number(searchParams.get('lat')));
  });
  const { x, y, width, height } = await map.boundingBox();
  for (let drags = 0; drags < 3; drags++) {
    await page.mouse.move(x + width / 3, y + height * 0.7);
    await page.mouse.down();
    await page.mouse.move(x + width / 3, y + height * 0.3, { steps: 3 });
    await page.mouse.up();
  }
  await expect.poll(() => labelled.at(-1)).toBeLessThan(CUBAO.lat - 0.003);
  await button(page, 'Confirm this spot').click();
  await expect(bookButton(page)).toBeEnabled();
  expect(asked).toMatchObject([{ dropoff: { lat: labelled.at(-1) } }]);
});

test('back to the current location from a far mall: all of it describes Cubao', async ({
  open,
  customer,
}) => {
  const page = await open('/ride');
  await button(page, /^Work/).click();
  await search(page, 'Pickup', 'moa');
  await pickResult(page, 'SM Mall of Asia');
  await expect(button(page, /^Pickup: SM Mall of Asia/)).toBeVisible();
  await expect(bookButton(page)).toBeEnabled();

  await choose(page, 'Pickup', 'Use current location');
  const { text } = (await customer.get('/places/reverse').query(withinCubao)).body;
  await expect(button(page, `Pickup: ${text}`)).toBeVisible();
  await bookButton(page).click();
  const order = await tracked(page, customer);
  expect(order.pickup).toEqual({ text, ...withinCubao });
  expect(order.distanceM).toBeLessThan(8000);
});

test('a pin is saved under a name, and is then offered before typing', async ({
  open,
  customer,
}) => {
  const page = await open('/ride');
  await expect(button(page, /^Pickup/)).toContainText('Current location');
  await choose(page, 'Drop-off', 'Choose on map');
  await button(page, /^Save /).click();
  await button(page, 'Save place').click();
  await expect(page.getByRole('alert')).toHaveText('This is required.');
  await button(page, 'School').click();
  await inspect(page, 'picker-save');
  await button(page, 'Save place').click();
  await expect(page.getByRole('img', { name: 'Saved as School' })).toBeVisible();
  const { items } = (await customer.get('/me/addresses')).body;
  expect(items).toContainEqual(expect.objectContaining({ label: 'School', ...withinCubao }));

  await button(picker(page), 'Back').click();
  await expect(button(picker(page), /^School/)).toBeVisible();
  await inspect(page, 'picker-known');
});

test('a search with no result, or no answer, says what to do next', async ({ open }) => {
  const page = await open('/ride');
  await page.route('**/api/places?*', (route) => route.abort(), { times: 1 });
  await search(page, 'Drop-off', 'zzqqxx');
  await button(picker(page), 'Retry').click();
  await expect(page.getByText('Nothing found for “zzqqxx”')).toBeVisible();
  await inspect(page, 'picker-nothing');
  await button(page, 'Choose on map').click();
  await expect(button(page, 'Confirm this spot')).toBeVisible();
});

for (const [name, at, reason] of [
  ['denied', undefined, /Location is off/],
  ['far from any city', { lat: 25.2, lng: 55.27 }, /outside the cities we serve/],
]) {
  test(`with location ${name}, the screens say why and typing works`, async ({ open }) => {
    const page = await open('/', { at });
    await expect(page.getByText(reason)).toBeVisible();
    await inspect(page, `home-${name.split(' ')[0]}`);
    await button(page, /^Work/).click();
    await expect(page.getByRole('status').filter({ hasText: reason })).toBeVisible();
    await expect(button(page, 'Choose a pickup')).toBeVisible();
    await inspect(page, `ride-${name.split(' ')[0]}`);

    await search(page, 'Pickup', 'moa');
    await pickResult(page, 'SM Mall of Asia');
    await expect(button(page, `Drop-off: ${WORK.text}`)).toBeVisible();
    await expect(bookButton(page)).toBeEnabled();
  });
}

test('with location slow, the screen says so and a saved pickup works', async ({ open }) => {
  const page = await open('/');
  await page.addInitScript(() => (navigator.geolocation.watchPosition = () => 0));
  await page.goto('/ride');
  await button(page, /^Work/).click();
  await expect(page.getByRole('status').filter({ hasText: 'taking a while' })).toBeVisible();
  await button(page, /^Home/).click();
  await expect(bookButton(page)).toBeEnabled();
});
