import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ACCOUNT, ADDRESSES } from '@/strings/account';
import { COMMON } from '@/strings/common';
import { accounts, addresses } from '@/test/accountRoutes';
import { device, setOnline } from '@/test/device';
import { renderApp, signInAs } from '@/test/render';
import { server } from '@/test/server';

const press = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
const signInButton = () => screen.findByRole('button', { name: 'Sign in' });
const stored = () => AsyncStorage.getItem('persist:app');

async function open(url, details = {}, state?) {
  const user = await signInAs({ name: 'Niño Peña', ...details });
  return renderApp(url, { user, state });
}

describe('guards', () => {
  test.each(['/account', '/profile', '/driver', '/partner/account'])(
    'signed out, %s leads to Sign in',
    async (url) => {
      const app = await renderApp(url);
      expect(app.getPathname()).toBe('/sign-in');
    },
  );

  test.each([
    ['customer', '/driver/earnings', '/'],
    ['customer', '/sign-in', '/'],
    ['driver', '/history', '/driver'],
    ['restaurant', '/', '/partner'],
  ])('a %s who opens %s lands on %s', async (role, url, home) => {
    const app = await open(url, { role });
    expect(app.getPathname()).toBe(home);
  });

  test("Back from a page opened by a link leads to the role's home", async () => {
    const app = await open('/profile', { role: 'restaurant' });
    press('Back');
    await waitFor(() => expect(app.getPathname()).toBe('/partner'));
  });
});

describe('signing out', () => {
  test('clears the device even with no connection', async () => {
    await open('/account');
    act(() => setOnline(false));
    expect(screen.getByText(COMMON.offlineBanner)).toBeOnTheScreen();
    press('Sign out');
    press('Sign out');
    expect(await signInButton()).toBeOnTheScreen();
    await waitFor(async () => expect(await stored()).not.toContain('Niño'));
    expect(device.keychain.size).toBe(0);
  });

  test('warns a driver whose steps have not been sent', async () => {
    setOnline(false);
    const entries = [{ kind: 'step', id: 'a', orderId: 'b', step: 'picked_up' }];
    await open('/driver/account', { role: 'driver' }, { outbox: { entries } });
    press('Sign out');
    expect(screen.getByText(ACCOUNT.unsentSteps)).toBeOnTheScreen();
  });

  test('happens by itself when the refresh is refused', async () => {
    const user = await signInAs();
    server.accessTokens.clear();
    server.refreshTokens.clear();
    await renderApp('/account', { user });
    expect(await signInButton()).toBeOnTheScreen();
  });
});

test('a deletion request that fails says so and leaves the user signed in', async () => {
  await open('/account');
  server.failNext('POST /me/deletion', 'timeout');
  press(ACCOUNT.deletion);
  press(ACCOUNT.deletionConfirm);
  await screen.findByText(COMMON.timeout);
  expect(device.keychain.size).toBe(1);

  press(ACCOUNT.deletionConfirm);
  await screen.findByText(ACCOUNT.deletionRequested);
  expect(device.keychain.size).toBe(0);
});

describe('the profile', () => {
  test('shows on Account once saved', async () => {
    await open('/account');
    press(ACCOUNT.profile);
    fireEvent.changeText(screen.getByLabelText('Mobile number'), '0918-765-4321');
    press('Save');
    expect(await screen.findByText('+63 918 765 4321')).toBeOnTheScreen();
  });

  test('asks before typed changes are lost', async () => {
    const app = await open('/account');
    press(ACCOUNT.profile);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Jun');
    act(() => router.back());
    press(COMMON.keepEditing);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jun');
    press('Back');
    press(COMMON.discard);
    expect(app.getPathname()).toBe('/account');
    expect(accounts[0].user.name).toBe('Niño Peña');
  });

  test('tells a driver that a new plate needs approval again', async () => {
    await open('/profile', { role: 'driver' });
    expect(screen.queryByText(ACCOUNT.approvalAgain)).toBeNull();
    fireEvent.changeText(screen.getByLabelText('Plate number'), 'XYZ 987');
    expect(await screen.findByText(ACCOUNT.approvalAgain)).toBeOnTheScreen();
  });
});

test('a saved address keeps its pin when renamed, and can be removed', async () => {
  const pin = { lat: 14.5547, lng: 121.0244 };
  addresses.push({ id: '1', userId: '1', label: 'Work', text: 'Ayala Avenue', ...pin });
  await open('/addresses');
  fireEvent.press(await screen.findByText('Work'));
  fireEvent.changeText(screen.getByLabelText(ADDRESSES.label), 'Office');
  press('Save');
  await screen.findByText('Office');
  expect(addresses).toMatchObject([{ label: 'Office', ...pin }]);

  press(ADDRESSES.removeOne('Office'));
  fireEvent.press(screen.getByText(ADDRESSES.remove));
  await screen.findByText(ADDRESSES.emptyTitle);
});
