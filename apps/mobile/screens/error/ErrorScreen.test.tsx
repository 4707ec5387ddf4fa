import { fireEvent, screen } from '@testing-library/react-native';
import { crashReporter } from '@/services/crash';
import { renderApp, signInAs } from '@/test/render';
import { server } from '@/test/server';
import { serveOrders } from '@/test/orders';

test('a screen that throws is reported, and Try again brings the app back signed in', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const recordError = jest.spyOn(crashReporter, 'recordError');
  server.on('GET /drivers/me', () => ({ online: false }));
  server.on('GET /earnings', () => ({ items: [null] }));
  await renderApp('/driver/earnings', { user: await signInAs({ role: 'driver' }) });
  await screen.findByText('Something went wrong');
  expect(recordError).toHaveBeenCalledWith(expect.any(TypeError));

  serveOrders();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Today’s earnings')).toBeOnTheScreen();
});
