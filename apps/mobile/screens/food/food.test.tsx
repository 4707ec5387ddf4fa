import { lineOf } from '@frp/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { aRestaurant, HOME, serveRestaurants } from '@/test/food';
import { anOrder, serveOrders } from '@/test/orders';
import { renderApp, signInAs } from '@/test/render';
import { server } from '@/test/server';

let kusina, ihawan, user, orders;

beforeEach(async () => {
  kusina = aRestaurant('Kusina', { Adobo: 15_000, Lumpia: 8550 });
  ihawan = aRestaurant('Ihawan', { Inasal: 16_900 });
  serveRestaurants(kusina, ihawan);
  orders = serveOrders();
  user = await signInAs();
});

const button = (name) => screen.findByRole('button', { name });
const press = async (name) => fireEvent.press(await button(name));
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function checkOut() {
  const [adobo, lumpia] = kusina.menu.items;
  const lines = [lineOf(adobo, 1), lineOf(lumpia, 3)];
  const cart = { restaurant: kusina.store, lines, note: 'Green gate', dropoff: HOME };
  return renderApp('/checkout', { user, state: { cart } });
}

test('the cart survives a restart, and gives way to another restaurant only when asked', async () => {
  const app = await renderApp(`/restaurants/${kusina.store.id}`, { user });
  await press('Add Lumpia');
  await press('Add one Lumpia');
  await pass(100);
  app.unmount();

  await renderApp(`/restaurants/${ihawan.store.id}`);
  await press('Add Inasal');
  await press('Keep my cart');
  expect(await button('View cart, 2 items, ₱171')).toBeOnTheScreen();
  await press('Add Inasal');
  await press('Clear cart and add');
  expect(await button('View cart, 1 item, ₱169')).toBeOnTheScreen();
});

test('nothing sold out, and nothing from a closed restaurant, can be added', async () => {
  kusina.menu.items[0].available = false;
  kusina.store.openNow = false;
  await renderApp(`/restaurants/${kusina.store.id}`, { user });
  expect(await button('Add Lumpia')).toBeDisabled();
  expect(screen.getByText('Sold out')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Adobo' })).toBeNull();
});

test('an order sends its quote and note but no price, and only then empties the cart', async () => {
  server.on('POST /orders', ({ body }) =>
    orders.keep(anOrder({ id: body.quoteId, type: 'food', status: 'placed', customerId: user.id })),
  );
  await checkOut();
  await press(/^₱459.90$/);
  await screen.findByText('Waiting for the restaurant to accept your order.');
  expect(server.requests('POST /orders').map(({ body }) => body)).toEqual([
    { quoteId: expect.any(String), paymentMethod: 'cash', note: 'Green gate' },
  ]);
  act(() => router.push('/checkout'));
  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
});

test('an item that sold out after the quote is named, and the rest can still be ordered', async () => {
  await checkOut();
  await button(/₱459.90/);
  kusina.menu.items[0].available = false;
  server.failNext('POST /orders', 'menu_changed', { message: 'Adobo is sold out.' });
  await press(/Place order/);

  await button('Remove Adobo');
  expect(screen.getAllByText('Adobo is sold out.')).not.toHaveLength(0);
  expect(await button(/Place order/)).toBeDisabled();
  await press('Remove Adobo');
  expect(await button(/^₱309.90$/)).toBeEnabled();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Green gate');
});

test('a price that rose after the quote is shown on its line and needs a new tap', async () => {
  await checkOut();
  await button(/₱459.90/);
  kusina.menu.items[0].priceCentavos = 16_000;
  server.failNext('POST /orders', 'menu_changed');
  await press(/Place order/);

  expect(await button(/^₱469.90$/)).toBeEnabled();
  expect(screen.getByText('Adobo now costs ₱160, not ₱150.')).toBeOnTheScreen();
  expect(server.requests('POST /orders')).toHaveLength(1);
});

test('a restaurant that has closed is named, and the cart is kept for a retry', async () => {
  server.failNext('POST /quotes', 'restaurant_closed', { message: 'Kusina is closed right now.' });
  await checkOut();
  await screen.findByText('Kusina is closed right now.');
  await press('Retry');
  expect(await button(/^₱459.90$/)).toBeEnabled();
});

test('the fee is quoted again after ten minutes', async () => {
  await checkOut();
  await button(/₱459.90/);
  await pass(590_000);
  expect(server.requests('POST /quotes')).toHaveLength(1);
  await pass(11_000);
  await waitFor(() => expect(server.requests('POST /quotes')).toHaveLength(2));
});
