import { ACCOUNT_WORDS, FAILURE_WORDS, INPUT_WORDS } from '@frp/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AUTH } from '@/strings/auth';
import { COMMON } from '@/strings/common';
import { accounts, addUser, PASSWORD } from '@/test/accountRoutes';
import { device } from '@/test/device';
import { renderApp } from '@/test/render';
import { server } from '@/test/server';

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

const DETAILS = {
  Name: 'Niño Peña',
  'Mobile number': '09171234567',
  'E-mail': 'nino@example.com',
  Password: PASSWORD,
};

describe('signing up', () => {
  test('acceptance check 1: a 7-character password is refused inline and makes no account', async () => {
    await renderApp('/sign-up');
    fill({ ...DETAILS, Password: 'abc1234' });
    press('Sign up');
    expect(await screen.findByText(INPUT_WORDS.passwordShort)).toBeOnTheScreen();
    expect(server.requests('POST /auth/signup')).toEqual([]);
  });

  test("the server's 422 stands beside its field", async () => {
    addUser({ mobile: '+639171234567' });
    await renderApp('/sign-up');
    fill(DETAILS);
    press('Sign up');
    await screen.findByText(ACCOUNT_WORDS.mobileTaken);
    expect(screen.getByHintText(ACCOUNT_WORDS.mobileTaken)).toHaveDisplayValue('09171234567');
  });

  test('a timeout keeps the form, and the same tap then works', async () => {
    const app = await renderApp('/sign-up');
    server.failNext('POST /auth/signup', 'timeout');
    fill(DETAILS);
    press('Sign up');
    await screen.findByText(COMMON.timeout);
    press('Sign up');
    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(accounts[0].user).toMatchObject({ name: 'Niño Peña', mobile: '+639171234567' });
  });

  test('taps on a slow link send one request', async () => {
    await renderApp('/sign-up');
    server.holdNext('POST /auth/signup');
    fill(DETAILS);
    press('Sign up');
    press('Sign up');
    await waitFor(() => expect(server.requests('POST /auth/signup')).toHaveLength(1));
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await jest.advanceTimersByTimeAsync(100);
    expect(server.requests('POST /auth/signup')).toHaveLength(1);
  });

  test('a driver must give a plate, and lands pending', async () => {
    const app = await renderApp('/sign-up');
    press('Driver', 'radio');
    fill(DETAILS);
    press('Sign up');
    await screen.findByText(INPUT_WORDS.plateInvalid);
    press('Car', 'radio');
    fill({ 'Plate number': 'abc 1234' });
    press('Sign up');
    await waitFor(() => expect(app.getPathname()).toBe('/driver'));
    expect(accounts[0].user).toMatchObject({ vehicleType: 'car', plate: 'ABC1234' });
  });

  test('the password can be shown and hidden', async () => {
    await renderApp('/sign-up');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    press('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('signing in', () => {
  async function signIn(user, password = PASSWORD) {
    const app = await renderApp('/');
    fill({ [AUTH.login]: user.email, Password: password });
    press('Sign in');
    return app;
  }

  test.each([
    ['customer', '/'],
    ['driver', '/driver'],
    ['restaurant', '/partner'],
  ])('a %s lands on %s, with the tokens in the keychain', async (role, home) => {
    const app = await signIn(addUser({ role }));
    await screen.findByText('Account');
    expect(app.getPathname()).toBe(home);
    expect(device.keychain.size).toBe(1);
  });

  test('a wrong password is said so, and is not taken for an expired token', async () => {
    await signIn(addUser(), 'wrong1234');
    await screen.findByText(FAILURE_WORDS.wrong_credentials);
    expect(server.requests('POST /auth/refresh')).toEqual([]);
  });

  test("an administrator is sent to the console and their tokens aren't kept", async () => {
    await signIn(addUser({ role: 'admin' }));
    await screen.findByText(AUTH.consoleOnly);
    expect(device.keychain.size).toBe(0);
  });
});
