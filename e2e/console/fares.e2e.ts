import { button, expect, review, row, test } from './support';

const MANILA = 'cities/edit/?id=metro-manila';
const tables = async (admin) => (await admin.get('/fare-tables?city=metro-manila')).body.items;

test('rates typed as people write pesos are previewed, saved and recorded', async ({
  open,
  admin,
}) => {
  const page = await open('');
  await expect(row(page, 'Metro Manila')).toContainText('₱45 + ₱15/km + ₱2/min');
  await review(page, 'cities');
  await page.getByRole('link', { name: 'Edit Metro Manila' }).click();

  await page.getByLabel('Base fare').fill('12,50');
  await page.getByLabel('Per kilometre').fill('1250');
  await expect(page.getByText('This could be read two ways')).toBeVisible();
  await expect(page.getByText('would move by more than half')).toBeVisible();
  await button(page, 'Save changes').click();
  await expect(page.getByLabel('Base fare')).toBeFocused();

  await page.getByLabel('Base fare').fill('Php 40');
  await page.getByLabel('Per kilometre').fill('₱12.5');
  await expect(row(page, 'Ride, 5 km').getByRole('cell')).toHaveText([
    '₱80',
    '₱103',
    '+₱23 +28.8%',
  ]);
  await expect(
    page.getByRole('img', { name: /Now: .* ₱330 at 30 km. New: .* ₱415 at/ }),
  ).toBeVisible();
  await review(page, 'rates');
  expect((await tables(admin))[0].version).toBe(1);

  await button(page, 'Save changes').click();
  await expect(row(page, 'Version 2')).toContainText(admin.email);
  await expect(row(page, 'Version 2')).toContainText('Per kilometre ₱10 changed to ₱12.50');
  await expect(button(page, 'Save changes')).toBeHidden();
  expect((await tables(admin))[0]).toMatchObject({ baseCentavos: 4000, perKmCentavos: 1250 });
});

test('the second of two administrators overwrites nothing and loses nothing', async ({
  open,
  server,
  admin,
}) => {
  const other = await server.user('admin');
  const [mine, theirs] = [await open(MANILA), await open(MANILA, other)];
  await mine.getByLabel('Base fare').fill('35');
  await theirs.getByLabel('Base fare').fill('33');
  await theirs.getByLabel('Minimum fare').fill('60');
  await button(theirs, 'Save changes').click();
  await expect(row(theirs, 'Version 2')).toBeVisible();

  await button(mine, 'Save changes').click();
  const conflict = mine.getByRole('status').filter({ hasText: 'Someone else saved this' });
  await expect(conflict).toContainText(other.email);
  await expect(conflict).toContainText('Base fare ₱30 changed to ₱33 (yours: ₱35)');
  await expect(mine.getByLabel('Base fare')).toHaveValue('35');
  await review(mine, 'conflict');
  expect((await tables(admin))[0]).toMatchObject({ baseCentavos: 3300, version: 2 });

  await button(mine, 'Keep my edit on top of theirs').click();
  await button(mine, 'Save changes').click();
  await expect(row(mine, 'Version 3')).toBeVisible();
  expect((await tables(admin))[0]).toMatchObject({ baseCentavos: 3500, minCentavos: 6000 });
});

test('an edit outlives other pages and a failed save, and a lost reply saves it once', async ({
  open,
  admin,
}) => {
  const page = await open(MANILA);
  await page.getByLabel('Base fare').fill('35');
  await page.getByRole('link', { name: 'Drivers' }).click();
  await expect(page.getByRole('heading', { name: 'Drivers' })).toBeVisible();
  await page.goBack();
  await button(page, 'Sign out').click();
  await button(page, 'Stay signed in').click();

  await page.route('**/motorbike', (route) => route.abort(), { times: 1 });
  await button(page, 'Save changes').click();
  await expect(page.getByText('The server did not answer')).toBeVisible();
  await expect(page.getByLabel('Base fare')).toHaveValue('35');

  await page.route('**/motorbike', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Save changes').click();
  await expect(row(page, 'Version 2')).toBeVisible();
  await expect(button(page, 'Save changes')).toBeHidden();
  expect((await tables(admin))[0]).toMatchObject({ baseCentavos: 3500, version: 2 });
});

test("new speeds show their effect on fares, and keep someone else's renaming", async ({
  open,
  admin,
}) => {
  const manila = async () =>
    (await admin.get('/cities')).body.items.find(({ id }) => id === 'metro-manila');
  const page = await open(MANILA);
  await page.getByRole('tab', { name: 'Speeds' }).click();
  await page.getByLabel('Car, weekday rush').fill('12 km/h');
  await expect(row(page, 'Car, 10 km, rush').getByRole('cell')).toHaveText([
    '₱270',
    '₱295',
    '+₱25 +9.3%',
  ]);
  await review(page, 'speeds');

  await admin.put('/admin/cities/metro-manila', { ...(await manila()), name: 'NCR' }).expect(200);
  await button(page, 'Save changes').click();
  await expect(page.getByText('Your edit is not saved yet')).toBeVisible();
  await button(page, 'Save changes').click();
  await expect(row(page, 'Version 3')).toContainText('16 km/h changed to 12 km/h');
  expect(await manila()).toMatchObject({ name: 'NCR', speeds: { car: { rushKmh: 12 } } });
});
