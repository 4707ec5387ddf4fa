import { screen } from '@testing-library/react-native';
import { crashReporter } from '@/services/crash';
import { press } from '@/test/driving';
import { anOrder, serveOrders } from '@/test/orders';
import { renderApp, signInAs } from '@/test/render';
import { server } from '@/test/server';

test('a screen that always throws is reported, and Try again leads home, still signed in', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const recordError = jest.spyOn(crashReporter, 'recordError');
  const user = await signInAs({ role: 'driver' });
  const broken = anOrder({ driverId: user.id, status: 'completed', paymentStatus: 'paid' });
  serveOrders(broken);
  server.on('GET /orders/:id/messages', () => ({ items: [{ id: '1', sentAt: 'not a time' }] }));
  await renderApp(`/chat/${broken.id}`, { user });
  await screen.findByText('Something went wrong');
  expect(recordError).toHaveBeenCalledWith(expect.objectContaining({ name: 'RangeError' }));

  await press('Try again');
  expect(await screen.findByRole('switch', { name: 'Online' })).toBeOnTheScreen();
});
