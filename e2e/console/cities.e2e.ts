import { cityAround, LEGAZPI, squareAround } from '../../testing/cities';
import { CUBAO, northOf, quoteTrip } from '../../testing/trips';
import { button, expect, review, row, test } from './support';

const upload = (page, text) =>
  page.getByLabel('Choose a GeoJSON file').setInputFiles({
    name: 'area.geojson',
    mimeType: 'application/geo+json',
    buffer: Buffer.from(text),
  });

const saved = async (admin, id) =>
  (await admin.get('/cities')).body.items.find((city) => city.id === id);

test('a city made from a town and a radius is drawn, then takes bookings', async ({
  open,
  server,
}) => {
  const page = await open('cities/new/');
  await button(page, 'Add city').click();
  await expect(page.getByText('Choose a town and a radius')).toBeVisible();
  await page.getByRole('textbox', { name: 'Town' }).fill('legazpi');
  await page
    .getByRole('button', { name: /Legazpi.*Albay/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Radius' }).fill('10 km');
  await expect(page.getByRole('application', { name: /314 km²/ })).toBeVisible();
  await expect(page.locator('.drawn-outline')).toBeVisible();
  await review(page, 'new-city');
  await button(page, 'Add city').click();
  await expect(page.getByRole('heading', { name: /Legazpi/ })).toBeVisible();

  const quote = await quoteTrip(await server.user(), {
    pickup: LEGAZPI,
    dropoff: northOf(LEGAZPI, 2000),
  });
  expect([quote.city, quote.options.length]).toEqual([expect.stringMatching(/^legazpi/), 2]);
});

test('bad files name their cause, and a good one is added with no fares', async ({
  open,
  admin,
}) => {
  const page = await open('cities/new/');
  await page.getByRole('tab', { name: 'GeoJSON' }).click();
  for (const [text, cause] of [
    ['', 'is empty'],
    ['<?xml version="1.0"?><kml/>', 'such as KML'],
    ['{"type": "Polygon", "coordinates": [[', 'not valid JSON'],
    [JSON.stringify(squareAround({ lat: 1_450_000, lng: 580_000 }, 900)), 'projected system'],
    [JSON.stringify(squareAround({ lat: 121, lng: 14 }, 0.1)), 'are swapped'],
  ]) {
    await upload(page, text);
    await expect(page.getByRole('alert').filter({ hasText: cause })).toBeVisible();
  }
  await review(page, 'bad-outline');

  const shapes = [
    squareAround(CUBAO, 0.01),
    squareAround(northOf(CUBAO, 4000), 0.01),
    { type: 'Point', coordinates: [121, 14] },
  ];
  const features = shapes.map((geometry) => ({ type: 'Feature', geometry }));
  await upload(page, `\ufeff${JSON.stringify({ type: 'FeatureCollection', features })}`);
  await expect(page.getByText('in 2 parts')).toBeVisible();
  await expect(page.getByText('One point or open line was left out')).toBeVisible();
  await expect(page.getByText('Overlaps Metro Manila. This outline is smaller')).toBeVisible();
  await page.getByLabel('City name').fill('Niño Town');
  await page
    .getByLabel('Fares and speeds to start with')
    .selectOption({ label: 'No fares yet: take no bookings' });
  await button(page, 'Add city').click();

  await expect(page.getByText('Motorbike is not offered here yet')).toBeVisible();
  await button(page, 'Save and offer').click();
  await expect(row(page, 'Version 1')).toContainText(admin.email);
  expect((await saved(admin, 'nino-town')).outline.coordinates).toHaveLength(2);
  expect((await admin.get('/fare-tables?city=nino-town')).body.items).toHaveLength(1);
});

test('adding a city never replaces one, even one added a moment ago', async ({ open, admin }) => {
  const page = await open('cities/new/');
  await page.getByRole('tab', { name: 'GeoJSON' }).click();
  await page.getByLabel('Or paste GeoJSON').fill(JSON.stringify(squareAround(LEGAZPI, 0.1)));
  await page.getByLabel('City name').fill('METRO  manila');
  await expect(page.getByText('Metro Manila already exists')).toBeVisible();

  await page.getByLabel('City name').fill('Albay');
  const theirs = await admin.put(
    '/admin/cities/albay',
    cityAround(LEGAZPI, 0.3, { name: 'Albay' }),
  );
  await button(page, 'Add city').click();
  await expect(page.getByText('Albay already exists')).toBeVisible();
  expect(await saved(admin, 'albay')).toEqual(theirs.body);
});

test("a city's outline is replaced after being drawn over the saved one", async ({
  open,
  admin,
}) => {
  const outline = squareAround(CUBAO, 0.08);
  const page = await open('cities/edit/?id=metro-manila&tab=area');
  await page.getByRole('tab', { name: 'GeoJSON' }).click();
  await upload(page, JSON.stringify(outline));
  await expect(page.getByText('Saved outline')).toBeVisible();
  await expect(page.locator('.drawn-outline')).toBeVisible();
  await review(page, 'area');
  await button(page, 'Save changes').click();
  await expect(row(page, 'Version 2')).toContainText(/Outline .* changed to 306 km²/);
  expect((await saved(admin, 'metro-manila')).outline).toEqual(outline);
});
