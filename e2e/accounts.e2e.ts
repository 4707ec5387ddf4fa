import { SMTPServer } from 'smtp-server';
import { expect, signIn, test } from './support/fixtures';
import { inspect } from './support/looks';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const field = (page, label) => page.getByRole('textbox', { name: label, exact: true });
const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));
const accountTab = (page) => page.getByRole('tab', { name: 'Account' });

const PERSON = {
  Name: 'Niño Peña',
  'Mobile number': '09171234567',
  'E-mail': 'nino@example.com',
  Password: 'kalye1234',
};

async function fill(page, values) {
  for (const [label, text] of Object.entries(values)) await field(page, label).fill(text);
}

async function signOut(page) {
  await accountTab(page).click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

test('acceptance check 1: a 7-character password is refused inline and makes no account', async ({
  phone,
  server,
}) => {
  const page = await phone();
  await expect(button(page, 'Sign in')).toBeVisible();
  await inspect(page, 'sign-in');
  await button(page, 'Create an account').click();
  await fill(page, { ...PERSON, Password: 'abc1234' });
  await button(page, 'Sign up').click();

  await expect(field(page, 'Password')).toHaveAccessibleDescription('Use at least 8 characters.');
  await expect(page.getByText('Use at least 8 characters.')).toBeInViewport();
  await inspect(page, 'sign-up-refused');
  expect(await server.db.collection('users').countDocuments({ role: 'customer' })).toBe(0);
});

test('a number typed with its 0 after +63 signs in later in the international form', async ({
  phone,
  server,
}) => {
  const page = await phone({ path: '/sign-up' });
  await fill(page, PERSON);
  await button(page, 'Sign up').click();
  await signOut(page);

  await fill(page, { 'Mobile number or e-mail': '+63 917 123 4567', Password: PERSON.Password });
  await button(page, 'Sign in').click();
  await accountTab(page).click();
  await expect(page.getByText('+63 917 123 4567')).toBeVisible();
  await inspect(page, 'account');
  const customers = await server.db.collection('users').find({ role: 'customer' }).toArray();
  expect(customers).toMatchObject([{ mobile: '+639171234567', name: 'Niño Peña' }]);
});

test('a driver signs up past a taken e-mail, waits, and sees the approval arrive', async ({
  phone,
  server,
}) => {
  const [taken, admin] = [await server.user(), await server.user('admin')];
  const page = await phone({ path: '/sign-up' });
  await page.getByRole('radio', { name: 'Driver' }).click();
  await fill(page, { ...PERSON, 'E-mail': taken.email, 'Plate number': 'abc 1234' });
  await button(page, 'Sign up').click();
  await expect(field(page, 'E-mail')).toHaveAccessibleDescription(/already has an account/);
  await inspect(page, 'sign-up-driver');

  await fill(page, { 'E-mail': PERSON['E-mail'] });
  await button(page, 'Sign up').click();
  await accountTab(page).click();
  await expect(page.getByText('Motorbike · ABC1234')).toBeVisible();
  await inspect(page, 'account-pending');

  const { _id } = await server.db.collection('users').findOne({ plate: 'ABC1234' });
  await admin.post(`/admin/drivers/${_id}/approve`);
  await expect(page.getByText('Approved', { exact: true })).toBeVisible({ timeout: 15_000 });
});

test('offline, the banner shows and the typed form is kept for a retry', async ({ phone }) => {
  const page = await phone({ path: '/sign-up' });
  await fill(page, PERSON);
  await page.context().setOffline(true);
  await expect(page.getByText('You are offline').last()).toBeVisible();
  await button(page, 'Sign up').click();
  await expect(page.getByText('We could not reach the server')).toBeVisible();
  await inspect(page, 'sign-up-offline');

  await page.context().setOffline(false);
  await expect(page.getByText('You are offline')).toHaveCount(0);
  await button(page, 'Sign up').click();
  await expect(accountTab(page)).toBeVisible();
});

test('acceptance check 11: a user who requests deletion is signed out and cannot order', async ({
  phone,
  server,
}) => {
  const customer = await server.user();
  const page = await phone({ as: customer, path: '/account' });
  await button(page, 'Request data deletion').click();
  await inspect(page, 'deletion');
  await button(page, 'Delete my data').click();

  await expect(page.getByText('Data deletion requested')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect([401, 403]).toContain((await customer.post('/orders', {})).status);
  await page.goto('/ride');
  await fill(page, { 'Mobile number or e-mail': customer.email, Password: customer.password });
  await button(page, 'Sign in').click();
  await expect(page.getByText(/do not match|being deleted/)).toBeVisible();
});

test('signing out clears the device, ends the sign-in, and closes other tabs', async ({
  phone,
  server,
}) => {
  const customer = await server.user('customer', { name: 'Niño Peña' });
  const page = await phone({ as: customer, path: '/addresses' });
  await expect(page.getByText('No saved addresses yet')).toBeVisible();
  await inspect(page, 'addresses-empty');
  await button(page, 'Add an address').click();
  await field(page, 'Search for a place').fill('megamall');
  await page
    .getByRole('button', { name: /^SM Megamall/ })
    .first()
    .click();
  await fill(page, { 'Name it': 'Work' });
  await inspect(page, 'address');
  await button(page, 'Save').click();
  await expect(button(page, 'Remove Work')).toBeVisible();
  await inspect(page, 'addresses');
  expect(await stored(page)).toMatch(/Megamall/);

  const { refreshToken } = JSON.parse(await page.evaluate(() => localStorage.tokens));
  const otherTab = await page.context().newPage();
  await otherTab.goto('/account');
  await expect(otherTab.getByText('Niño Peña').last()).toBeVisible();
  await button(page, 'Back').click();
  await signOut(page);

  await expect.poll(() => stored(page)).not.toMatch(/Megamall|Niño|example\.com|Token/);
  await expect(button(otherTab, 'Sign in')).toBeVisible();
  await server.anonymous.post('/auth/refresh', { refreshToken }).expect(401);
});

test('an expired token is renewed once, unseen, and a profile edit is saved', async ({
  phone,
  server,
}) => {
  const page = await phone({ as: await server.user(), path: '/account' });
  await button(page, 'Edit profile').click();
  await fill(page, { Name: 'Ma. Cristina Sta. Ana' });
  await inspect(page, 'profile');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  const refreshes = [];
  page.on('request', (request) => request.url().endsWith('/refresh') && refreshes.push(request));
  server.clock.advance(16 * 60);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Ma. Cristina Sta. Ana' })).toBeVisible();
  expect(refreshes).toHaveLength(1);
});

async function askForCode(phone, user) {
  const page = await phone();
  await button(page, 'Forgot your password?').click();
  await fill(page, { 'Mobile number or e-mail': user.email });
  await button(page, 'Get a code').click();
  return page;
}

async function expectCodeSetsPassword(page, user, code) {
  await fill(page, { '6-digit code': code, 'New password': 'bago12345' });
  await button(page, 'Set new password').click();
  await signOut(page);
  await signIn(page, { ...user, password: 'bago12345' });
  await expect(accountTab(page)).toBeVisible();
}

test('with no mail server, a password is reset by a code from an administrator', async ({
  phone,
  server,
}) => {
  const [customer, admin] = [await server.user(), await server.user('admin')];
  const page = await askForCode(phone, customer);
  await expect(page.getByText('our staff will phone')).toBeVisible();
  await fill(page, { '6-digit code': '000000', 'New password': 'bago12345' });
  await button(page, 'Set new password').click();
  await expect(field(page, '6-digit code')).toHaveAccessibleDescription(/wrong or has run out/);
  await inspect(page, 'reset');

  const [waiting] = (await admin.get('/admin/resets')).body.items;
  const { code } = (await admin.post(`/admin/resets/${waiting.id}/code`)).body;
  await expectCodeSetsPassword(page, customer, code);
});

const withMail = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  mail: async ({}, use) => {
    const inbox = [];
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, _session, done) =>
        stream.on('data', (chunk) => inbox.push(String(chunk))).on('end', done),
    });
    await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
    await use({ inbox, url: `smtp://127.0.0.1:${smtp.server.address().port}` });
    smtp.close();
  },
  serverEnv: ({ mail }, use) => use({ SMTP_URL: mail.url }),
});

withMail('a password is reset by an e-mailed code', async ({ phone, server, mail }) => {
  const customer = await server.user();
  const page = await askForCode(phone, customer);
  await expect(page.getByText('we have e-mailed it a code')).toBeVisible();
  const code = () => /code is (\d{6})/.exec(mail.inbox.join(''))?.[1];
  await expect.poll(code).toBeDefined();
  await expectCodeSetsPassword(page, customer, code());
});
