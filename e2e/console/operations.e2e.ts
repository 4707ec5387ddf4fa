import { book, CUBAO, driveTo, onlineDriver, readOrder } from '../../testing/trips';
import { button, expect, review, row, signInToConsole, test } from './support';

test('only an administrator signs in, apart from the app, and the menu works on a phone', async ({
  phone,
  server,
  admin,
}) => {
  const page = await phone({ path: '/admin/drivers/', viewport: { width: 390, height: 844 } });
  await signInToConsole(page, { ...admin, password: 'wrong-password1' });
  await expect(page.getByText('do not match')).toBeVisible();
  await signInToConsole(page, await server.user());
  await expect(page.getByText('not an administrator')).toBeVisible();
  await review(page, 'sign-in');

  await page.evaluate(() => localStorage.setItem('kept-by-the-app', 'yes'));
  await signInToConsole(page, admin);
  await expect(page.getByText('No drivers yet')).toBeVisible();
  await button(page, 'Open menu').click();
  await review(page, 'menu');
  await page.getByRole('link', { name: 'Active orders' }).click();
  await expect(page.getByText('No active orders')).toBeVisible();
  await page.goto('/admin/no-such-page/');
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['kept-by-the-app']);
});

test('requests that meet a 401 together share one refresh; a refused refresh signs out', async ({
  open,
  server,
}) => {
  const page = await open('payments/');
  await expect(page.getByRole('switch')).toBeVisible();
  let refreshes = 0;
  page.on('request', (request) => (refreshes += Number(request.url().endsWith('/auth/refresh'))));
  server.clock.advance(1000);
  await page.getByRole('link', { name: 'Cities and fares' }).click();
  await expect(row(page, 'Davao')).toBeVisible();
  expect(refreshes).toBe(1);

  server.clock.advance(61 * 86_400);
  await page.getByRole('link', { name: 'Drivers' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('drivers are paged, searched, approved and suspended', async ({ open, server }) => {
  const name = 'Niño <b>(Peña)</b>';
  const driver = await server.user('driver', { pending: true, name });
  for (let n = 0; n < 10; n++)
    await server.user('driver', { pending: n % 3 === 0, vehicleType: n % 2 ? 'car' : 'motorbike' });
  const page = await open('drivers/');
  await expect(page.getByRole('row')).toHaveCount(11);
  await review(page, 'drivers');
  await button(page, 'Next').click();
  await expect(row(page, name)).toContainText('Waiting');
  await page.getByRole('searchbox').fill('(peñ');
  await expect(page.getByRole('navigation', { name: 'Pages' })).toBeHidden();

  await button(page, `Approve: ${name}`).click();
  await expect(row(page, name)).toContainText('Approved');
  expect((await driver.get('/me')).body.status).toBe('active');
  await button(page, `Suspend: ${name}`).click();
  await review(page, 'suspend');
  await button(page, 'Suspend').click();
  await expect(row(page, name)).toContainText('Suspended');
  expect((await driver.get('/me')).ok).toBe(false);
  await page.getByLabel('Status').selectOption('Waiting');
  await expect(page.getByText('Nothing matches')).toBeVisible();
});

test('an approved restaurant appears to customers', async ({ open, server }) => {
  const { text: addressText, lat, lng } = CUBAO;
  const [owner, customer] = [
    await server.user('restaurant', { pending: true }),
    await server.user(),
  ];
  const hours = [{ day: 1, from: '08:00', to: '17:00' }];
  await owner
    .put('/store', { name: 'Test Lugawan', addressText, lat, lng, open: true, hours })
    .expect(200);
  const page = await open('restaurants/');
  await expect(row(page, 'Test Lugawan')).toContainText(owner.email);
  await review(page, 'restaurants');
  await button(page, 'Approve: Test Lugawan').click();
  await expect(row(page, 'Test Lugawan')).toContainText('Approved');
  expect((await customer.get(`/restaurants?lat=${lat}&lng=${lng}`)).body.items).toHaveLength(1);
});

test('a code made in the console resets the password', async ({ open, server }) => {
  const { email: login, name } = await server.user();
  await server.anonymous.post('/auth/reset', { login });
  const page = await open('resets/');
  await button(page, `Make a code: ${name}`).click();
  const code = await page
    .getByRole('dialog')
    .getByText(/^\d{6}$/)
    .textContent();
  await review(page, 'reset');
  const reply = await server.anonymous.post('/auth/reset/confirm', {
    login,
    code,
    password: 'saging2go',
  });
  expect(reply.body.user.email).toBe(login);
});

test('a deletion that waits on a flagged ride ends once the ride is cancelled', async ({
  open,
  server,
  admin,
}) => {
  const [customer, driver] = [await server.user(), await onlineDriver(server)];
  const order = await book(customer);
  await driveTo('in_progress', driver, order);
  await customer.post('/me/deletion');

  const page = await open('deletions/');
  await expect(row(page, customer.email)).toContainText('Waiting for orders');
  await review(page, 'deletions');
  await page.getByRole('link', { name: 'Active orders' }).click();
  await expect(page.getByRole('img', { name: 'Flagged' })).toBeVisible();
  await review(page, 'orders');
  await page.getByRole('button', { name: /^Cancel: Ride/ }).click();
  await button(page, 'Cancel order').click();
  await expect(page.getByText('This is required')).toBeVisible();
  await page.getByLabel('Reason').fill('Flooded road');
  await button(page, 'Cancel order').click();
  await expect(page.getByText('No active orders')).toBeVisible();
  expect((await readOrder(admin, order)).status).toBe('cancelled');

  await page.getByRole('link', { name: 'Deletion requests' }).click();
  await expect(row(page, 'Deleted account')).toContainText('Erased', { timeout: 30_000 });
  driver.socket.close();
});

test('the gateway switch survives a failed load, and sets the mode', async ({ open, admin }) => {
  const page = await open('');
  await page.route('**/payment-gateway', (route) => route.abort(), { times: 2 });
  await page.getByRole('link', { name: 'Online payments' }).click();
  await button(page, 'Try again').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await review(page, 'payments');
  expect((await admin.get('/admin/payment-gateway')).body.mode).toBe('approve');
});
